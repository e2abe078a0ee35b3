import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themed, useTheme } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tappable } from './Tappable';

interface CardProps {
  title?: string;
  icon?: IconName;
  /** Makes the whole card one button, which then must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, icon, onPress, style, testID, children }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame testID={testID} style={[styles.card, style]} {...(onPress && { onPress })}>
      {title !== undefined && (
        <Row>
          {icon && <Icon name={icon} color={colors.brand} />}
          <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </AppText>
        </Row>
      )}
      {children}
    </Frame>
  );
}

const useStyles = themed(({ colors, shadow }) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: space.md,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadow,
    },
    title: { flexShrink: 1 },
  }),
);
