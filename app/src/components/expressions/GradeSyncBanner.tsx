import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnected, useOutboxEntries, useSession } from '../../hooks/account';
import { gradeEntries } from '../../lib/expressions/grades';
import { describeProblem } from '../../lib/i18n';
import { toast } from '../../stores/overlays';
import { Banner } from '../ui';

/** Tells of grades that the server refused, or that wait for a connection. */
export function GradeSyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const connected = useConnected();
  const entries = gradeEntries(useOutboxEntries());
  const refused = entries.filter(({ state }) => state === 'failed');
  const problem = refused[0]?.problem;

  if (problem) {
    const retry = (): void => {
      Promise.all(refused.map(({ id }) => outbox.retry(id))).catch(() => toast(t('common.notStored')));
    };
    const message = t('expressions.review.refused', { count: refused.length, why: describeProblem(problem) });
    return (
      <Banner
        tone="red"
        icon="alert-circle"
        message={message}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (connected || entries.length === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      message={t('expressions.review.unsent', { count: entries.length })}
    />
  );
}
