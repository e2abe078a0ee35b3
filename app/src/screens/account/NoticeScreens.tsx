import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { WelcomePage } from '../../components/account/WelcomePage';
import { AppText, ErrorBanner } from '../../components/ui';
import { useMe } from '../../hooks/account';
import { formatDateTime } from '../../lib/dates';
import { noConnection } from '../../lib/problems';
import { restoreSession } from '../../lib/session/lifecycle';

export function UnreachableScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WelcomePage title={t('common.loadFailed')}>
      <ErrorBanner error={noConnection()} onRetry={() => void restoreSession()} />
    </WelcomePage>
  );
}

export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation();
  const { suspendedUntil } = useMe();
  return (
    <WelcomePage title={t('errors.suspended')}>
      {suspendedUntil && (
        <AppText center>
          {t('account.suspendedUntil', {
            date: formatDateTime(suspendedUntil, { dateStyle: 'medium', timeStyle: 'short' }),
          })}
        </AppText>
      )}
      <SignOutButton />
    </WelcomePage>
  );
}
