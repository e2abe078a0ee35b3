import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { screens } from './features';
import type { StackParams } from './routes';

const tabPaths = { Discover: '', Chats: 'chats', Rooms: 'rooms', Practice: 'practice', Settings: 'settings' };

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: tabPaths },
      ...Object.fromEntries(screens.map(([name, { path }]) => [name, path])),
    },
  },
  getPathFromState: (state, config) =>
    getPathFromState(state, config)
      .replace(/\?.*/, '')
      .replace(/^\/app$/, '/app/'),
};
