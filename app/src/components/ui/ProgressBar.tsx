import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, themed } from '../../lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: radius.full, backgroundColor: colors.border, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.brand },
  }),
);
