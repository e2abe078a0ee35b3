import { useNavigation } from '@react-navigation/native';
import type { Expression } from '@sle/core';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { languageName } from '../../lib/languages';
import { size, space } from '../../lib/theme';
import { AppText, Card, IconButton, Pill, Row, UserText } from '../ui';
import { CardBack } from './CardBack';
import { PlayButton } from './PlayButton';

interface FlipCardProps {
  expression: Expression;
  flipped: boolean;
  /** The answer so far, or undefined when answers are not typed. */
  typed: string | undefined;
  onFlip: () => void;
}

const FLIP_MS = 260;
const LONG_TEXT = 40;

/** Only the side in view is drawn, so that a screen reader cannot give the answer away. */
export function FlipCard({ expression, flipped, typed, onFlip }: FlipCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const angle = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));
  const shownSide = useRef(flipped);
  useLayoutEffect(() => {
    if (shownSide.current === flipped) return;
    shownSide.current = flipped;
    const edgeOn = withTiming(flipped ? -90 : 90, { duration: 0 });
    angle.set(withSequence(edgeOn, withTiming(0, { duration: FLIP_MS })));
  }, [angle, flipped]);

  const isAsking = typed !== undefined && !flipped;
  // When typing, a card from a correction asks for the corrected sentence, which Play would give away.
  const mistake = isAsking ? expression.correction?.original : undefined;
  const front = mistake ?? expression.text;
  const hint = expression.correction ? 'expressions.correction.hint' : 'expressions.review.flipHint';
  return (
    <Animated.View style={[isAsking ? styles.aboveKeyboard : styles.frame, turning]}>
      <Card onPress={onFlip} style={styles.face} testID="review-card">
        <UserText center variant={front.length > LONG_TEXT ? 'subtitle' : 'display'}>
          {front}
        </UserText>
        {flipped ? (
          <CardBack expression={expression} typed={typed ?? ''} />
        ) : (
          <AppText center variant="small" tone="soft">
            {t(mistake === undefined ? hint : 'expressions.typing.fixHint')}
          </AppText>
        )}
      </Card>
      <Row style={styles.corners}>
        <Row grow wrap gap="xs" style={styles.pills}>
          <Pill tone="brand" label={languageName(expression.langCode)} />
          {expression.card.intervalDays === 0 && <Pill tone="purple" label={t('expressions.review.new')} />}
        </Row>
        {flipped && (
          <IconButton
            icon="create-outline"
            label={t('expressions.edit', { text: expression.text })}
            onPress={() => navigation.navigate('ExpressionEditor', { expressionId: expression.id })}
          />
        )}
        {mistake === undefined && <PlayButton expression={expression} />}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  aboveKeyboard: { minHeight: 200 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: size.target + space.lg,
    paddingBottom: space.lg,
  },
  corners: {
    position: 'absolute',
    top: space.md,
    start: space.md,
    end: space.md,
    minHeight: size.target,
    pointerEvents: 'box-none',
  },
  pills: { pointerEvents: 'none' },
});
