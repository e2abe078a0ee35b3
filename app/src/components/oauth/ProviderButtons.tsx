import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOAuthSignIn } from '../../hooks/oauth';
import { Button, ErrorBanner } from '../ui';

/** One button for each provider that the server offers, which is usually none. */
export function ProviderButtons(): ReactElement {
  const { t } = useTranslation();
  const { providers, busy, error, begin } = useOAuthSignIn();
  return (
    <>
      <ErrorBanner error={error} />
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          variant="outline"
          icon="log-in-outline"
          label={t('common.continueWith', { name })}
          busy={busy}
          onPress={() => begin(id)}
        />
      ))}
    </>
  );
}
