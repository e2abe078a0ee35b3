import { countCharacters } from '@sle/core';
import { useState, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontSize, radius, size, space, themed, useTheme } from '../../lib/theme';
import { useAnnouncement } from './announcement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface InputProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, as in a search box. */
  labelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing is never cut off: the form's schema refuses what is too long. */
  maxCharacters?: number;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  labelHidden,
  icon,
  hint,
  error,
  maxCharacters,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const used = maxCharacters === undefined ? 0 : countCharacters(rest.value ?? '');
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!labelHidden && (
        <AppText bold variant="small">
          {label}
        </AppText>
      )}
      <Row
        style={[
          styles.box,
          focused && styles.focused,
          error !== undefined && styles.invalid,
          focused && error !== undefined && styles.focusedInvalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.softText}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
      </Row>
      {(note !== undefined || maxCharacters !== undefined) && (
        <Row style={styles.foot}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="small"
            tone={error ? 'red' : 'soft'}
            style={styles.note}
          >
            {note}
          </AppText>
          {maxCharacters !== undefined && (
            <AppText variant="small" tone={used > maxCharacters ? 'red' : 'soft'}>
              {t('common.counter', { used, max: maxCharacters })}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

interface FormInputProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An `Input` bound to a text field of a form. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormInputProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const useStyles = themed(({ colors, tones }) =>
  StyleSheet.create({
    box: {
      minHeight: size.input,
      paddingHorizontal: 12,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    invalid: { borderColor: tones.red.solid },
    focusedInvalid: { boxShadow: `0 0 0 1px ${tones.red.solid}` },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      fontSize: fontSize.md,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
    foot: { alignItems: 'flex-start', gap: space.md },
    note: { flex: 1 },
  }),
);
