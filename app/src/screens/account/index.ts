import { TimeZoneFollower } from '../../components/account/TimeZoneFollower';
import type { Feature } from '../../navigation/feature';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountFeature: Feature = {
  tabs: { Settings: SettingsScreen },
  screens: {
    EditProfile: { component: EditProfileScreen, title: 'account.editProfile', path: 'settings/profile' },
  },
  Background: TimeZoneFollower,
};
