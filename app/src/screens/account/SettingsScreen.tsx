import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyCard } from '../../components/account/PrivacyCard';
import { SignOutButton } from '../../components/account/SignOutButton';
import { LanguagePill } from '../../components/languages/LanguagePill';
import { Avatar } from '../../components/people/Avatar';
import { AppText, Button, Card, Column, Page, Row, UserText } from '../../components/ui';
import { useMe, useOwnProfile } from '../../hooks/account';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useMe();
  const profile = useOwnProfile();
  return (
    <Page>
      <Card icon="person-outline" title={t('account.profile')}>
        <Row gap="md">
          <Avatar person={profile} />
          <Column grow>
            <UserText variant="heading">{profile.displayName}</UserText>
          </Column>
        </Row>
        <Row wrap>
          {profile.languages.map((language) => (
            <LanguagePill key={`${language.kind} ${language.langCode}`} language={language} />
          ))}
        </Row>
        <Button
          variant="tinted"
          label={t('account.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <PrivacyCard />
      <Card icon="key-outline" title={t('account.account')}>
        <Column gap="none">
          <AppText variant="small" tone="soft">
            {t('account.email')}
          </AppText>
          <UserText>{email}</UserText>
        </Column>
        <SignOutButton />
      </Card>
      <AppText center variant="caption" tone="soft">
        {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Page>
  );
}
