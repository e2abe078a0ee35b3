import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useTheme, type Tone } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small label that cannot be pressed. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText bold variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', borderRadius: radius.full, paddingHorizontal: 10, paddingVertical: 4 },
  label: { flexShrink: 1 },
});
