import { skipReasons, type ImportReport } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../lib/i18n';
import { AppText, Card, Column, NumberTile, Row } from '../ui';

const LISTED_ROWS = 100;

export function ReportCard({
  report: { added, duplicates, skipped },
}: {
  report: ImportReport;
}): ReactElement {
  const { t } = useTranslation();
  const groups = skipReasons
    .map((reason) => ({
      reason,
      rows: skipped.filter((skip) => skip.reason === reason).map(({ row }) => row),
    }))
    .filter(({ rows }) => rows.length > 0);
  return (
    <Card icon="checkmark-circle-outline" title={t('transfer.report.title')}>
      <Row role="status">
        <NumberTile tone="green" value={formatNumber(added)} label={t('transfer.report.added')} />
        <NumberTile tone="blue" value={formatNumber(duplicates)} label={t('transfer.report.duplicates')} />
        <NumberTile tone="amber" value={formatNumber(skipped.length)} label={t('transfer.report.skipped')} />
      </Row>
      {duplicates > 0 && (
        <AppText variant="small" tone="soft">
          {t('transfer.report.duplicatesNote')}
        </AppText>
      )}
      {groups.map(({ reason, rows }) => (
        <Column key={reason} gap="none">
          <AppText bold>{t(`transfer.skipReasons.${reason}`)}</AppText>
          <AppText variant="small" tone="soft">
            {t('transfer.report.rows', {
              count: rows.length,
              rows: rows.slice(0, LISTED_ROWS).join(t('transfer.preview.listSeparator')),
            })}
          </AppText>
          {rows.length > LISTED_ROWS && (
            <AppText variant="small" tone="soft">
              {t('transfer.report.more', { count: rows.length - LISTED_ROWS })}
            </AppText>
          )}
        </Column>
      ))}
      {groups.length > 0 && (
        <AppText variant="small" tone="soft">
          {t('transfer.report.skippedNote')}
        </AppText>
      )}
    </Card>
  );
}
