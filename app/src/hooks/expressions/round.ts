import type { Expression, Grade } from '@sle/core';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queueChange, queueGrade } from '../../lib/expressions/changes';
import { collectionOf } from '../../lib/expressions/collection';
import type { Workload } from '../../lib/expressions/due';
import { toast } from '../../stores/overlays';
import { useSession } from '../account';

const ROUND_SIZE = 20;

interface Answer {
  expression: Expression;
  grade: Grade;
  /** Resolves once the grade is stored on the device. */
  gradeId: Promise<string>;
}

export interface Round {
  /** The card to grade, missing once all have been. */
  current: Expression | undefined;
  /** The next card that was graded Again, to be seen once more without a grade. */
  secondLook: Expression | undefined;
  given: Grade[];
  total: number;
  /** The due cards that this round has not graded. */
  stillDue: number;
  grade: (expression: Expression, grade: Grade) => void;
  /** Takes back the last grade, and then the one before. Missing when there is none. */
  undo: (() => void) | undefined;
  finishSecondLook: () => void;
  startNext: () => void;
}

/** Works through the first due cards. The next one shows at once, and comes back if its grade cannot be stored. */
export function useRound({ items, dueCount }: Workload): Round {
  const { t } = useTranslation();
  const session = useSession();
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [secondLooks, setSecondLooks] = useState(0);
  const undone = useRef(new WeakSet<Answer>());
  const gradedAfter = useRef<Answer[]>(undefined);
  const answered = new Set(answers.map(({ expression }) => expression.id));
  const waiting = items.filter(({ id }) => !answered.has(id));
  const last = answers.at(-1);
  const missed = answers.filter(({ grade }) => grade === 'again')[secondLooks]?.expression;
  const forget = (answer: Answer): void => setAnswers((all) => all.filter((other) => other !== answer));

  async function undo(answer: Answer): Promise<void> {
    if (undone.current.has(answer)) return;
    undone.current.add(answer);
    try {
      const { expression, grade, gradeId } = answer;
      await queueChange(session, 'undoGrade', { card: expression.card, grade, gradeId: await gradeId });
      forget(answer);
      setSecondLooks(0);
    } catch {
      undone.current.delete(answer);
      toast(t('common.notStored'));
    }
  }

  return {
    current: answers.length < ROUND_SIZE ? waiting[0] : undefined,
    // With any edit made since it was graded, but under the same id, which a sync would change.
    secondLook: missed && { ...(collectionOf(session).view()?.find(missed.id) ?? missed), id: missed.id },
    given: answers.map(({ grade }) => grade),
    total: Math.min(ROUND_SIZE, answers.length + waiting.length),
    stillDue: dueCount - (items.length - waiting.length),
    grade(expression, grade) {
      // A second press can come before the next card is drawn.
      if (gradedAfter.current === answers) return;
      gradedAfter.current = answers;
      // Not every device can vibrate.
      impactAsync(grade === 'again' ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light).catch(
        () => undefined,
      );
      const answer = { expression, grade, gradeId: queueGrade(session, expression.id, grade) };
      setAnswers([...answers, answer]);
      answer.gradeId.catch(() => {
        forget(answer);
        toast(t('common.notStored'));
      });
    },
    undo: last && (() => void undo(last)),
    finishSecondLook: () => setSecondLooks(secondLooks + 1),
    startNext() {
      setAnswers([]);
      setSecondLooks(0);
    },
  };
}
