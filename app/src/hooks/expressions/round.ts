import type { Expression, Grade } from '@sle/core';
import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { queueGrade } from '../../lib/expressions/grades';
import { toast } from '../../stores/overlays';
import { useSession } from '../account';

const ROUND_SIZE = 20;

interface Answer {
  expression: Expression;
  grade: Grade;
}

interface Round {
  /** The card to grade, missing once all have been. */
  current: Expression | undefined;
  /** The next card that was graded Again, to be seen once more without a grade. */
  secondLook: Expression | undefined;
  given: Grade[];
  total: number;
  busy: boolean;
  grade: (expression: Expression, grade: Grade) => void;
  finishSecondLook: () => void;
  startNext: () => void;
}

/** Works through the first cards of a queue that drops each card as it is graded. */
export function useRound(waiting: readonly Expression[]): Round {
  const { t } = useTranslation();
  const session = useSession();
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [secondLooks, setSecondLooks] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: ({ expression, grade }: Answer) => queueGrade(session, expression.card.id, grade),
    onSuccess: (_, answer) => setAnswers((earlier) => [...earlier, answer]),
    onError: () => toast(t('common.notStored')),
  });
  return {
    current: answers.length < ROUND_SIZE ? waiting[0] : undefined,
    secondLook: answers.filter(({ grade }) => grade === 'again')[secondLooks]?.expression,
    given: answers.map(({ grade }) => grade),
    total: Math.min(ROUND_SIZE, answers.length + waiting.length),
    busy: isPending,
    grade(expression, grade) {
      if (isPending) return;
      // Not every device can vibrate.
      selectionAsync().catch(() => undefined);
      mutate({ expression, grade });
    },
    finishSecondLook: () => setSecondLooks(secondLooks + 1),
    startNext() {
      setAnswers([]);
      setSecondLooks(0);
    },
  };
}
