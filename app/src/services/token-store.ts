import * as SecureStore from 'expo-secure-store';
import { standardServerUrl } from './server-address';

const KEY = 'token';
// Readable while the phone is locked, and never restored onto another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * The token is stored with the server that issued it, because an iPhone's keychain outlives an
 * uninstall and the choice of server does not. One stored alone is the standard server's.
 */
export async function readToken(serverUrl: string): Promise<string | null> {
  // Android rejects a value that its keystore can no longer decrypt. Signing in again replaces it.
  const stored = await SecureStore.getItemAsync(KEY, options).catch(() => null);
  const [token, issuer = standardServerUrl] = stored?.split(' ') ?? [];
  return token && serverUrl && issuer === serverUrl ? token : null;
}

export function saveToken(serverUrl: string, token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, `${token} ${serverUrl}`, options);
}

export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, options);
