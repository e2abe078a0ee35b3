import type { Expression, Grade } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui';
import { FlipCard } from './FlipCard';
import { GradeButtons } from './GradeButtons';

interface ReviewStepProps {
  expression: Expression;
  busy: boolean;
  onGrade: (grade: Grade) => void;
}

/** One card of a round. It can be graded once its answer has been seen. */
export function ReviewStep({ expression, busy, onGrade }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [flips, setFlips] = useState(0);
  const flip = (): void => setFlips(flips + 1);
  return (
    <>
      <FlipCard expression={expression} flipped={flips % 2 === 1} onFlip={flip} />
      <View style={styles.controls}>
        {flips === 0 ? (
          <Button size="pill" label={t('expressions.review.showAnswer')} onPress={flip} />
        ) : (
          <GradeButtons card={expression.card} disabled={busy} onGrade={onGrade} />
        )}
      </View>
    </>
  );
}

// As tall as the grades, so that the card keeps its size when they appear.
const styles = StyleSheet.create({ controls: { minHeight: 92, justifyContent: 'flex-end' } });
