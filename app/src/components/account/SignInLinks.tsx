import { policyNames, type PolicyName } from '@sle/core';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hostOf } from '../../lib/session/servers';
import { mayChooseServer } from '../../services/server-address';
import { useAccountStore } from '../../stores/account';
import { AppText, Button, Column, Row } from '../ui';

export type SidePage = PolicyName | 'server';

export function SignInLinks({ onOpen }: { onOpen: (page: SidePage) => void }): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useAccountStore((state) => state.serverUrl);
  // A token that is on its way must arrive while its server is still the chosen one.
  const signingIn = useIsMutating() > 0;
  return (
    <Column gap="none">
      <Row wrap gap="none" style={styles.links}>
        {policyNames.map((name) => (
          <Button
            key={name}
            variant="ghost"
            size="small"
            label={t(`account.policies.${name}.link`)}
            onPress={() => onOpen(name)}
          />
        ))}
      </Row>
      {mayChooseServer && (
        <>
          <Button
            variant="ghost"
            size="small"
            label={t('account.server.change')}
            disabled={signingIn}
            onPress={() => onOpen('server')}
          />
          <AppText center variant="caption" tone="soft">
            {t('account.server.current', { host: hostOf(serverUrl) })}
          </AppText>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
