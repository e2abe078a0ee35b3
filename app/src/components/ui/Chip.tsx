import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, themed, useTheme } from '../../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends Omit<TappableProps, 'children' | 'role'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'checkbox' | 'radio' | 'button';
}

/** An option that is switched by pressing it. */
export function Chip({
  label,
  selected = false,
  icon,
  role = 'checkbox',
  style,
  ...rest
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, style]}
      {...rest}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={selected ? tones.brand.text : undefined} />}
        <AppText variant="small" bold={selected} tone={selected ? 'brand' : undefined} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** Leaves the label to screen readers, where a heading already says it. */
  labelHidden?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, as chips. */
export function Choice<Value>({
  label,
  labelHidden,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {!labelHidden && (
        <AppText bold variant="small">
          {label}
        </AppText>
      )}
      <Row wrap gap="none" role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themed(({ colors, tones }) =>
  StyleSheet.create({
    target: { justifyContent: 'center', maxWidth: '100%' },
    chip: {
      justifyContent: 'center',
      minHeight: 36,
      paddingHorizontal: 12,
      borderRadius: radius.full,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
    label: { flexShrink: 1 },
    options: { columnGap: 6 },
  }),
);
