import { changesNothing, type Suggestion } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemainingSuggestions, useSuggestion } from '../../hooks/assist/suggestion';
import { languageName } from '../../lib/languages';
import { AppText, Banner, Button, Column, Pill, Row } from '../ui';
import { EngineFailure } from './EngineFailure';

interface SuggestButtonProps {
  text: string;
  /** The text's likely languages, most likely first. */
  langCodes: readonly string[];
  /** Called only with a text that differs from `text`. */
  onSuggestion: (corrected: string) => void;
}

export function SuggestButton({ text, langCodes, onSuggestion }: SuggestButtonProps): ReactElement {
  const { t } = useTranslation();
  const remaining = useRemainingSuggestions();
  const { mutate, data, variables, error, isPending } = useSuggestion(langCodes);
  const onSuccess = ({ corrected }: Suggestion): void => {
    if (!changesNothing(text, corrected)) onSuggestion(corrected);
  };
  return (
    <Column>
      <Row wrap>
        <Button
          size="small"
          variant="tinted"
          icon="sparkles"
          label={t('assist.suggest.action')}
          busy={isPending}
          disabled={text.trim() === ''}
          onPress={() => mutate(text, { onSuccess })}
        />
        {remaining !== undefined && (
          <AppText variant="small" tone="soft">
            {t('assist.suggest.remaining', { count: remaining })}
          </AppText>
        )}
      </Row>
      {error && <EngineFailure title={t('assist.suggest.unavailable')} error={error} />}
      {data && (
        <Banner
          tone="neutral"
          message={t(
            changesNothing(variables, data.corrected) ? 'assist.suggest.none' : 'assist.suggest.made',
          )}
        />
      )}
      {data?.checked === 'spelling' && (
        <Row wrap>
          <Pill tone="amber" label={t('assist.suggest.spellingOnly')} />
          <AppText variant="caption" tone="soft">
            {t('assist.suggest.noGrammar', { language: languageName(data.lang) })}
          </AppText>
        </Row>
      )}
    </Column>
  );
}
