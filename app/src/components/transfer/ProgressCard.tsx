import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportRun } from '../../hooks/transfer/run';
import { AppText, Button, Card, ProgressBar } from '../ui';

export function ProgressCard({ run: { fraction, rows, stop } }: { run: ImportRun }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="download-outline" title={t('transfer.progress.title')}>
      <ProgressBar fraction={fraction} label={t('transfer.progress.title')} />
      <AppText tone="soft">
        {rows ? t('transfer.progress.saved', rows) : t('transfer.progress.sending')}
      </AppText>
      <Button variant="outline" label={t('transfer.progress.stop')} onPress={stop} />
    </Card>
  );
}
