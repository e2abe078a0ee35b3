import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { languageName, searchLanguages } from '../../lib/languages';
import { size, space, themed } from '../../lib/theme';
import { KeyboardAvoidingView } from '../../services/keyboard';
import { AppText, EmptyState, IconButton, Input, ListRow, Row, UserText } from '../ui';

interface LanguagePickerProps {
  /** Codes to leave out. */
  except?: readonly string[];
  onPick: (code: string) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

/** The whole catalogue with a search box, open while it is mounted. */
export function LanguagePicker({ except = [], onPick, onClose }: LanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const pick = (code: string): void => {
    onPick(code);
    onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('languages.choose')}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View style={[styles.column, { paddingTop: top + space.sm, paddingBottom: bottom }]}>
          <Row>
            <AppText role="heading" variant="subtitle" style={styles.title}>
              {t('languages.choose')}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <Input
            labelHidden
            icon="search"
            label={t('languages.searchLabel')}
            placeholder={t('languages.searchHint')}
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <FlatList
            data={searchLanguages(typed).filter(({ code }) => !except.includes(code))}
            keyExtractor={({ code }) => code}
            initialNumToRender={20}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<EmptyState icon="search" title={t('languages.noneFound')} />}
            renderItem={({ item: { code, nativeName } }) => (
              <ListRow
                label={languageName(code)}
                trailing={
                  <UserText aria-hidden tone="soft">
                    {nativeName}
                  </UserText>
                }
                onPress={() => pick(code)}
              />
            )}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.surface },
    column: {
      flex: 1,
      gap: space.sm,
      width: '100%',
      maxWidth: size.column,
      alignSelf: 'center',
      paddingHorizontal: space.md,
    },
    title: { flex: 1 },
  }),
);
