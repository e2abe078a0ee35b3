import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerChoice } from '../../hooks/server-choice';
import { describeError } from '../../lib/i18n';
import { hostOf } from '../../lib/session/servers';
import { refusesBuiltInServer, standardServerUrl } from '../../services/server-address';
import { useAccountStore } from '../../stores/account';
import { Banner, Button, Input } from '../ui';
import { WelcomePage } from './WelcomePage';

export function ServerStep({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const current = useAccountStore((state) => state.serverUrl);
  const [typed, setTyped] = useState('');
  const { choose, chooseStandard, forgetError, busy, error } = useServerChoice(onClose);
  return (
    <WelcomePage title={t('account.server.title')}>
      {refusesBuiltInServer && !current && <Banner tone="amber" message={t('reasons.server_not_https')} />}
      <Input
        label={t('account.server.address')}
        hint={t('account.server.hint')}
        error={error ? describeError(error) : undefined}
        icon="server-outline"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          forgetError();
        }}
        onSubmitEditing={() => choose(typed)}
      />
      <Button label={t('account.server.use')} busy={busy} onPress={() => choose(typed)} />
      {standardServerUrl !== '' && standardServerUrl !== current && (
        <Button
          variant="tinted"
          label={t('account.server.useStandard', { host: hostOf(standardServerUrl) })}
          disabled={busy}
          onPress={chooseStandard}
        />
      )}
      {current !== '' && <Button variant="ghost" label={t('common.cancel')} onPress={onClose} />}
    </WelcomePage>
  );
}
