import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../lib/theme';
import { AppText } from './AppText';

interface NumberTileProps {
  value: string | number;
  label: string;
  tone: Tone;
}

/** One of a row of tinted figures. */
export function NumberTile({ value, label, tone }: NumberTileProps): ReactElement {
  const { tint } = useTheme().tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <AppText center variant="title" tone={tone} maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
      <AppText center variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
});
