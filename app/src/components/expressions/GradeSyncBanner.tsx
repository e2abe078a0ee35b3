import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnected, useOutboxEntries, useSession } from '../../hooks/account';
import { changesIn } from '../../lib/expressions/changes';
import { describeProblem } from '../../lib/i18n';
import { toast } from '../../stores/overlays';
import { Banner, Button, Column, Row } from '../ui';

/** Tells of grades and other changes to expressions that the server refused, or that wait for a connection. */
export function GradeSyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const connected = useConnected();
  const entries = useOutboxEntries();
  const refused = changesIn(entries, 'failed');
  const problem = refused[0]?.problem;

  if (problem) {
    const each = (action: 'retry' | 'remove'): void => {
      Promise.all(refused.map(({ id }) => outbox[action](id))).catch(() => toast(t('common.notStored')));
    };
    const message = t('expressions.sync.refused', { count: refused.length, why: describeProblem(problem) });
    return (
      <Column gap="xs">
        <Banner tone="red" icon="alert-circle" message={message} />
        <Row wrap>
          <Button size="small" variant="tinted" label={t('common.retry')} onPress={() => each('retry')} />
          <Button size="small" variant="ghost" label={t('common.discard')} onPress={() => each('remove')} />
        </Row>
      </Column>
    );
  }
  const count = changesIn(entries, 'pending').length;
  if (connected || count === 0) return null;
  return (
    <Banner tone="amber" icon="cloud-offline-outline" message={t('expressions.sync.unsent', { count })} />
  );
}
