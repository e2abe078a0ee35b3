import type { Expression } from '@sle/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { languageName } from '../../lib/languages';
import { size, space, themed } from '../../lib/theme';
import { AppText, Card, Pill, Row, UserText } from '../ui';
import { PlayButton } from './PlayButton';

interface FlipCardProps {
  expression: Expression;
  flipped: boolean;
  onFlip: () => void;
}

const FLIP_MS = 260;
const LONG_TEXT = 80;

/** Only the side in view is drawn, so that a screen reader cannot give the answer away. */
export function FlipCard({ expression, flipped, onFlip }: FlipCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, reading, meaning, example, langCode } = expression;
  const angle = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));
  const shownSide = useRef(flipped);
  useEffect(() => {
    if (shownSide.current === flipped) return;
    shownSide.current = flipped;
    const edgeOn = withTiming(flipped ? -90 : 90, { duration: 0 });
    angle.set(withSequence(edgeOn, withTiming(0, { duration: FLIP_MS })));
  }, [angle, flipped]);
  return (
    <Animated.View style={[styles.frame, turning]}>
      <Card onPress={onFlip} style={styles.face}>
        <UserText center variant={text.length > LONG_TEXT ? 'subtitle' : 'display'}>
          {text}
        </UserText>
        {flipped ? (
          <>
            {reading ? (
              <UserText center tone="soft">
                {reading}
              </UserText>
            ) : null}
            <View style={styles.rule} />
            <UserText center variant="subtitle" tone="brand">
              {meaning}
            </UserText>
            {example ? (
              <UserText center tone="soft">
                {example}
              </UserText>
            ) : null}
          </>
        ) : (
          <AppText center variant="small" tone="soft">
            {t('expressions.review.flipHint')}
          </AppText>
        )}
      </Card>
      <Row style={styles.corners}>
        <Pill tone="brand" label={languageName(langCode)} />
        <PlayButton expression={expression} />
      </Row>
    </Animated.View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    frame: { flexGrow: 1 },
    face: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: space.lg,
      paddingVertical: size.target + space.lg,
    },
    rule: {
      alignSelf: 'center',
      width: space.xxl,
      height: 2,
      marginVertical: space.sm,
      backgroundColor: colors.border,
    },
    corners: {
      position: 'absolute',
      top: space.md,
      start: space.md,
      end: space.md,
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
  }),
);
