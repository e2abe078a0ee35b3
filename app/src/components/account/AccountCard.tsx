import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/account';
import { AppText, Card, Column, UserText } from '../ui';
import { SignOutButton } from './SignOutButton';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  return (
    <Card icon="key-outline" title={t('account.account')}>
      <Column gap="none">
        <AppText variant="small" tone="soft">
          {t('account.email')}
        </AppText>
        <UserText>{email}</UserText>
      </Column>
      <SignOutButton />
    </Card>
  );
}
