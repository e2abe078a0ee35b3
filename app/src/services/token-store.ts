import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// Readable while the phone is locked, and never restored onto another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, options);
export const saveToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options);
export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, options);
