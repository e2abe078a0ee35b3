import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileDetails } from '../../components/discover/ProfileDetails';
import { EmptyState, Loaded, Page } from '../../components/ui';
import { usePublicProfile } from '../../hooks/discover/profile';
import type { ScreenProps } from '../../navigation/routes';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const query = usePublicProfile(route.params.userId);
  const leave = {
    label: t('discover.backToDiscover'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
  };
  return (
    <Page onRefresh={query.refetch}>
      <Loaded query={query}>
        {(profile) =>
          profile ? (
            <ProfileDetails profile={profile} />
          ) : (
            <EmptyState
              icon="person-outline"
              tone="neutral"
              title={t('discover.unavailable')}
              action={leave}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
