import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size as sizes, space, useTheme, type Theme } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Variant = 'primary' | 'tinted' | 'outline' | 'ghost' | 'danger' | 'inverse';

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: Variant;
  size?: 'small' | 'regular' | 'pill';
  icon?: IconName;
  busy?: boolean;
}

function paint(
  { colors, tones }: Theme,
  variant: Variant,
  disabled: boolean,
): { fill?: string; ink: string; edge?: string } {
  if (disabled) return { fill: variant === 'ghost' ? undefined : colors.border, ink: colors.softText };
  return {
    primary: { fill: colors.brandFill, ink: colors.onFill },
    tinted: { fill: tones.brand.tint, ink: tones.brand.text },
    outline: { fill: colors.surface, ink: colors.text, edge: colors.border },
    ghost: { ink: tones.brand.text },
    danger: { fill: colors.dangerFill, ink: colors.onFill },
    inverse: { fill: colors.onFill, ink: colors.brandFill },
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { fill, ink, edge = 'transparent' } = paint(useTheme(), variant, Boolean(disabled));
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[size], { backgroundColor: fill, borderColor: edge }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <AppText
        bold
        center
        variant={size === 'small' ? 'small' : 'body'}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: Variant;
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  disabled,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const { fill, ink } = paint(useTheme(), variant, Boolean(disabled));
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      style={[styles.round, { backgroundColor: fill }, style]}
      {...rest}
    >
      <Icon name={icon} size={22} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1.5,
    paddingVertical: space.xs,
  },
  small: { borderRadius: radius.md, paddingHorizontal: 12 },
  regular: { borderRadius: radius.md, paddingHorizontal: space.md },
  pill: { borderRadius: radius.full, paddingHorizontal: space.xl, minHeight: sizes.input },
  label: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
