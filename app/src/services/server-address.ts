import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'server';

const builtIn = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');

/** Whether this is a release that was built for a server without encryption. */
export const refusesBuiltInServer = builtIn !== '' && !__DEV__ && !/^https:\/\//i.test(builtIn);

/** The server that the app uses until its user chooses another. Empty if there is none. */
export const standardServerUrl: string = refusesBuiltInServer ? '' : builtIn;

export const mayChooseServer: boolean = true;

export async function readServerUrl(): Promise<string> {
  return (await AsyncStorage.getItem(KEY)) ?? standardServerUrl;
}

export function saveServerUrl(url: string): Promise<void> {
  // Nothing is stored for the standard server, so that a later build can move it.
  return url === standardServerUrl ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, url);
}
