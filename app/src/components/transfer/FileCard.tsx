import { isTemporary, languagesOfKind } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../hooks/account';
import type { ImportPlan } from '../../hooks/transfer/plan';
import { problemOf } from '../../lib/problems';
import { LanguageChoice } from '../languages/LanguageChoice';
import { AppText, Banner, Card, ErrorBanner, SwitchRow } from '../ui';
import { EncodingRow } from './EncodingRow';

export function FileCard({ name, plan }: { name: string; plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const learning = languagesOfKind(useOwnProfile().languages, 'learning');
  const { options, roles, change } = plan;
  const { data, error, isFetching, refetch } = plan.preview;
  const problem = error ? problemOf(error) : undefined;
  const encoding = options.encoding ?? data?.encoding ?? undefined;
  const needsEncoding = problem?.reason === 'unknown_encoding';
  return (
    <Card icon="document-text-outline" title={name}>
      {(isFetching || data) && (
        <AppText role="status" tone="soft">
          {data && !isFetching
            ? t('transfer.preview.rows', { count: data.rows })
            : t('transfer.preview.reading')}
        </AppText>
      )}
      <ErrorBanner error={error} onRetry={problem && isTemporary(problem.code) ? refetch : undefined} />
      {(data || needsEncoding) && (
        <LanguageChoice
          suggested={learning.map(({ langCode }) => langCode)}
          value={options.lang}
          onChange={(lang) => change({ lang })}
        />
      )}
      {roles.includes('language') && (
        <AppText variant="small" tone="soft">
          {t('transfer.preview.languageColumn')}
        </AppText>
      )}
      {data && (
        <SwitchRow
          label={t('transfer.preview.header')}
          detail={data.headerRow ? t('transfer.preview.headerAt', { row: data.headerRow }) : undefined}
          value={data.headerRow !== null}
          onChange={(on) => change({ header: on ? 'yes' : 'no' })}
        />
      )}
      {(encoding || needsEncoding) && (
        <EncodingRow value={encoding} onChange={(chosen) => change({ encoding: chosen })} />
      )}
      {data?.encoding && <Banner tone="amber" message={t('transfer.preview.encodingCheck')} />}
    </Card>
  );
}
