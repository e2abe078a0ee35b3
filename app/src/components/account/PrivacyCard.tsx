import { useNavigation } from '@react-navigation/native';
import { routes } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile, useProfileChange, useSavePreferences } from '../../hooks/account';
import { confirm } from '../../stores/overlays';
import { ChatPreferences } from '../discover/ChatPreferences';
import { Card, ErrorBanner, ListRow, SwitchRow } from '../ui';
import { TeenSafetyNote } from './TeenSafetyNote';

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const save = useSavePreferences();
  const adulthood = useProfileChange(({ api }) => api(routes.people.confirmAdulthood));
  const confirmAdulthood = async (): Promise<void> => {
    if (
      await confirm({
        title: t('account.turned18'),
        message: t('account.turned18Message'),
        action: t('account.yes'),
      })
    )
      adulthood.mutate();
  };
  return (
    <>
      {profile.ageGroup === 'teen' && <TeenSafetyNote />}
      <Card icon="shield-checkmark-outline" title={t('account.privacy')}>
        <ChatPreferences />
        <SwitchRow
          label={t('account.hideFromDiscover')}
          value={profile.hiddenFromDiscover}
          onChange={(hiddenFromDiscover) => save.mutate({ hiddenFromDiscover })}
        />
        <SwitchRow
          label={t('account.hidePresence')}
          detail={t('account.hidePresenceDetail')}
          value={profile.hidesPresence}
          onChange={(hidesPresence) => save.mutate({ hidesPresence })}
        />
        <ListRow label={t('account.blockedUsers')} onPress={() => navigation.navigate('BlockedUsers')} />
        {profile.mayConfirmAdulthood && (
          <ListRow label={t('account.turned18')} onPress={() => void confirmAdulthood()} />
        )}
        <ErrorBanner error={save.error ?? adulthood.error} />
      </Card>
    </>
  );
}
