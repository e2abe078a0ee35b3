import { chatLimits, directionOf } from '@sle/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { useComposer } from '../../hooks/chat/composer';
import { fontSize, size, space, themed, useTheme } from '../../lib/theme';
import { AppText, Column, IconButton, Row, useAnnouncement } from '../ui';
import { Openers } from './Openers';

interface ComposerProps {
  conversationId: string;
  /** Given while the chat is empty, to offer ways to start it. */
  partnerToGreet?: string;
  onQueued: () => void;
}

const ON_WEB = Platform.OS === 'web';
// Safari ends a composition before it reports the key, and marks that key only by this code.
const IME_KEY_CODE = 229;
// A browser would move the focus to the button, which closes a phone's keyboard after every message.
const KEEPS_FOCUS: object = ON_WEB ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

/** Enter sends in a browser, unless it has Shift or confirms a word in an input method. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  return ON_WEB && key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;
}

export const Composer = memo(function Composer({
  conversationId,
  partnerToGreet,
  onQueued,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const { text, setText, used, error, canSend, send } = useComposer(conversationId, onQueued);
  useAnnouncement(error);
  // On a small phone, the openers would push the field behind the keyboard.
  const offersOpeners = partnerToGreet !== undefined && text === '' && !focused;
  return (
    <Column gap="xs">
      {offersOpeners && <Openers partnerId={partnerToGreet} onPick={setText} />}
      {(used !== undefined || error !== undefined) && (
        <Row>
          <AppText role="alert" variant="small" tone="red" style={styles.error}>
            {error}
          </AppText>
          {used !== undefined && (
            <AppText variant="small" tone={error ? 'red' : 'soft'}>
              {t('common.counter', { used, max: chatLimits.message })}
            </AppText>
          )}
        </Row>
      )}
      <Row style={styles.line}>
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.softText}
          value={text}
          onChangeText={setText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            void send();
          }}
          style={[styles.input, focused && styles.focused, { writingDirection: directionOf(text) }]}
        />
        <View {...KEEPS_FOCUS}>
          <IconButton
            icon="send"
            variant="primary"
            label={t('chat.send')}
            disabled={!canSend}
            onPress={() => void send()}
          />
        </View>
      </Row>
    </Column>
  );
});

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    line: { alignItems: 'flex-end' },
    error: { flex: 1 },
    input: {
      flex: 1,
      minHeight: size.target,
      maxHeight: 132,
      paddingHorizontal: space.md,
      paddingVertical: 10,
      borderRadius: size.target / 2,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.page,
      color: colors.text,
      fontSize: fontSize.md,
      lineHeight: 22,
      outlineStyle: 'solid',
      outlineWidth: 0,
      // A phone's field grows with its text; a browser's has to be told to.
      ...(ON_WEB && { fieldSizing: 'content' }),
    },
    focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  }),
);
