import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';
import { screens } from './features';
import type { StackParams } from './routes';

const tabPaths = { Discover: '', Chats: 'chats', Rooms: 'rooms', Practice: 'practice', Settings: 'settings' };

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  // Unlike the default, it also holds a link that came during sign-in, and it can be cleared once followed.
  getInitialURL: getLinkingURL,
  // The sign-in flow reads the OAuth return address, which Android also delivers as a link.
  filter: (url) => !url.startsWith(createURL('oauth')),
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: tabPaths },
      ...Object.fromEntries(screens.map(([name, { path }]) => [name, path])),
    },
  },
  getStateFromPath(path, config) {
    // The library drops the root's slash, which would put the address outside the service worker's scope.
    if (path === '/app') return undefined;
    // Only what a path names reaches a screen, so a link cannot hand it parameters of the wrong shape.
    return getStateFromPath(path.replace(/[?#].*/, ''), config);
  },
  getPathFromState: (state, config) =>
    getPathFromState(state, config)
      .replace(/\?.*/, '')
      .replace(/^\/app$/, '/app/'),
};
