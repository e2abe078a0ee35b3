import type { AuditEntry } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '../../lib/safety/moments';
import { AppText, Card, Column } from '../ui';

export function LogCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const deleted = t('common.deletedUser');
  return (
    <Card>
      <Column gap="none">
        <AppText>{t(`safety.done.${entry.action}`, { name: entry.displayName ?? deleted })}</AppText>
        <AppText variant="small" tone="soft">
          {t('safety.log.by', {
            moderator: entry.moderatorEmail ?? deleted,
            date: formatMoment(entry.createdAt),
          })}
        </AppText>
      </Column>
    </Card>
  );
}
