import { useNavigation } from '@react-navigation/native';
import type { WritingEntry } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/account';
import { languageName } from '../../lib/languages';
import { InlineCorrection } from '../corrections/InlineCorrection';
import { MakeCardButton } from '../corrections/MakeCardButton';
import { AppText, IconButton, Row } from '../ui';

export function EntryCorrections({ entry }: { entry: WritingEntry }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  return entry.corrections.map((correction) => {
    const { id, authorId, authorName: name, checked } = correction;
    if (authorId === userId)
      return <InlineCorrection key={id} correction={correction} title={t('corrections.yours')} />;
    const report = (): void =>
      navigation.navigate('Report', {
        targetType: 'writing',
        targetId: entry.id,
        userId: authorId,
        correctionId: id,
      });
    return (
      <InlineCorrection
        key={id}
        correction={correction}
        title={name === null ? t('writing.byAi') : t('corrections.by', { name })}
      >
        {checked && (
          <AppText variant="caption" tone="soft">
            {t('writing.aiCaution')}
          </AppText>
        )}
        {checked === 'spelling' && (
          <AppText variant="caption" tone="amber">
            {t('assist.suggest.noGrammar', { language: languageName(entry.langCode) })}
          </AppText>
        )}
        <Row style={styles.actions}>
          <MakeCardButton correction={correction} langCode={entry.langCode} />
          {!checked && (
            <IconButton icon="flag-outline" label={t('writing.reportCorrection')} onPress={report} />
          )}
        </Row>
      </InlineCorrection>
    );
  });
}

const styles = StyleSheet.create({ actions: { justifyContent: 'space-between' } });
