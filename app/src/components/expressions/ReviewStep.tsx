import type { Expression } from '@sle/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShortcuts } from '../../hooks/expressions/shortcuts';
import { Button } from '../ui';
import { FlipCard } from './FlipCard';

interface ReviewStepProps {
  expression: Expression;
  /** The ways to go on, shown once the answer has been seen. */
  children: ReactNode;
}

export function ReviewStep({ expression, children }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [flips, setFlips] = useState(0);
  const flip = (): void => setFlips(flips + 1);
  useShortcuts({ ' ': flip });
  return (
    <>
      <FlipCard expression={expression} flipped={flips % 2 === 1} onFlip={flip} />
      <View style={styles.controls}>
        {flips === 0 ? (
          <Button size="pill" label={t('expressions.review.showAnswer')} onPress={flip} />
        ) : (
          children
        )}
      </View>
    </>
  );
}

// As tall as the grades, so that the card keeps its size when they appear.
const styles = StyleSheet.create({ controls: { minHeight: 92, justifyContent: 'flex-end' } });
