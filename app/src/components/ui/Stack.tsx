import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../lib/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...rest }: StackProps): ReactElement {
  return <View style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
