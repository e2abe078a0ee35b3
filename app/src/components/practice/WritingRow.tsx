import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguagesLearned } from '../../hooks/decks/decks';
import { useWritingPrompt, useWritingStatus } from '../../hooks/writing/prompt';
import { size, space, useTheme } from '../../lib/theme';
import { AppText, Column, Icon, Pill, Row, Tappable, UserText } from '../ui';

/** The way into Daily writing, with today's prompt in the first language being learned. */
export function WritingRow({ today }: { today: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const [langCode = 'en'] = useLanguagesLearned();
  const { data } = useWritingPrompt(langCode);
  // Offline, the last prompt seen may be an earlier day's.
  const prompt = data && (today === undefined || data.localDate >= today) ? data : undefined;
  const unread = useWritingStatus()?.unreadCorrections ?? 0;
  return (
    <Tappable style={styles.row} onPress={() => navigate('Writing', { langCode })}>
      <Icon name="create-outline" size={22} color={colors.brand} />
      <Column grow gap="none">
        <AppText>{t('practice.writing')}</AppText>
        <UserText variant="small" tone="soft">
          {prompt?.text ?? t('practice.writingHint')}
        </UserText>
        {(prompt?.entry || unread > 0) && (
          <Row wrap style={styles.pills}>
            {prompt?.entry && <Pill tone="green" icon="checkmark" label={t('practice.written')} />}
            {unread > 0 && <Pill tone="brand" label={t('practice.newCorrections', { count: unread })} />}
          </Row>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: size.target + space.xs },
  pills: { marginTop: space.xs },
});
