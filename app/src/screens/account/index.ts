import { TimeZoneFollower } from '../../components/account/TimeZoneFollower';
import type { Feature } from '../../navigation/feature';
import { EditProfileScreen } from './EditProfileScreen';
import { PrivacyScreen, RulesScreen } from './PolicyScreens';
import { SettingsScreen } from './SettingsScreen';

export const accountFeature: Feature = {
  tabs: { Settings: SettingsScreen },
  screens: {
    EditProfile: { component: EditProfileScreen, title: 'account.editProfile', path: 'settings/profile' },
    Privacy: { component: PrivacyScreen, title: 'account.policies.privacy.title', path: 'privacy' },
    Rules: { component: RulesScreen, title: 'account.policies.rules.title', path: 'rules' },
  },
  Background: TimeZoneFollower,
};
