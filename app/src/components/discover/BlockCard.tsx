import type { Block } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnblock } from '../../hooks/discover/blocks';
import { formatDay } from '../../lib/dates';
import { Avatar } from '../people/Avatar';
import { AppText, Button, Card, Column, ErrorBanner, Row, UserText } from '../ui';

export function BlockCard({ block: { userId, displayName, createdAt } }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const name = displayName ?? t('common.deletedUser');
  const { run, busy, error } = useUnblock(userId, name);
  return (
    <Card>
      <Row gap="md">
        <Avatar person={displayName === null ? null : { userId, displayName }} />
        <Column grow gap="none">
          <UserText bold>{name}</UserText>
          <AppText variant="small" tone="soft">
            {t('discover.blockedOn', { day: formatDay(createdAt) })}
          </AppText>
        </Column>
        <Button
          variant="outline"
          size="small"
          label={t('discover.unblock')}
          aria-label={t('discover.unblockName', { name })}
          busy={busy}
          onPress={run}
        />
      </Row>
      <ErrorBanner error={error} />
    </Card>
  );
}
