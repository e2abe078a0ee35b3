import { useNavigation } from '@react-navigation/native';
import { AI_AUTHOR, type WritingEntry } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiCorrection, useChangeEntry, useMarkRead } from '../../hooks/writing/entries';
import { languageName } from '../../lib/languages';
import { EngineFailure } from '../assist/EngineFailure';
import { Banner, Button, Card, ErrorBanner, ListRow, SwitchRow } from '../ui';

export function OwnEntryActions({ entry, askAi }: { entry: WritingEntry; askAi: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ai = useAiCorrection(entry.id, askAi);
  const change = useChangeEntry(entry.id);
  useMarkRead(entry);
  const hasAi = entry.corrections.some(({ authorId }) => authorId === AI_AUTHOR);
  const foundNothing = !hasAi && ai.data?.text === entry.text;
  return (
    <>
      {ai.error && !hasAi && <EngineFailure title={t('writing.aiFailed')} error={ai.error} />}
      {foundNothing && <Banner tone="neutral" message={t('writing.aiFoundNothing')} />}
      {foundNothing && ai.data?.checked === 'spelling' && (
        <Banner
          tone="amber"
          message={t('assist.suggest.noGrammar', { language: languageName(entry.langCode) })}
        />
      )}
      {!hasAi && !foundNothing && (
        <Button
          variant="tinted"
          icon="sparkles"
          label={t('writing.askAi')}
          busy={ai.isPending}
          onPress={() => ai.mutate()}
        />
      )}
      <Card>
        <SwitchRow
          icon="people-outline"
          label={t('writing.publish')}
          detail={t('writing.publishDetail')}
          value={entry.visibility === 'partners'}
          disabled={change.isPending}
          onChange={(publish) => change.mutate({ visibility: publish ? 'partners' : 'private' })}
        />
        {entry.editable && (
          <ListRow
            icon="pencil-outline"
            label={t('writing.edit')}
            onPress={() => navigation.navigate('WritingEditor', { entryId: entry.id })}
          />
        )}
      </Card>
      <ErrorBanner error={change.error} />
    </>
  );
}
