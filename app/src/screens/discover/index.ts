import type { Feature } from '../../navigation/feature';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DiscoverScreen } from './DiscoverScreen';
import { ProfileScreen } from './ProfileScreen';

export const discoverFeature: Feature = {
  tabs: { Discover: DiscoverScreen },
  screens: {
    Profile: { component: ProfileScreen, title: 'discover.profile', path: 'users/:userId' },
    BlockedUsers: { component: BlockedUsersScreen, title: 'discover.blockedUsers', path: 'settings/blocked' },
  },
};
