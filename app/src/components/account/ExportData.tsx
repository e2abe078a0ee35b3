import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useExportData } from '../../hooks/safety/own-data';
import { ErrorBanner, ListRow } from '../ui';

export function ExportData(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useExportData();
  return (
    <>
      <ListRow
        icon="download-outline"
        label={t('account.data.export')}
        disabled={isPending}
        aria-busy={isPending}
        trailing={isPending ? <ActivityIndicator aria-hidden /> : null}
        onPress={() => mutate()}
      />
      <ErrorBanner error={error} onRetry={() => mutate()} />
    </>
  );
}
