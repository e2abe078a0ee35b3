import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui';
import { DeleteAccount } from './DeleteAccount';
import { ExportData } from './ExportData';

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="folder-outline" title={t('account.data.title')}>
      <ExportData />
      <DeleteAccount />
    </Card>
  );
}
