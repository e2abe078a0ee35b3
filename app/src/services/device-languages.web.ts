import { useSyncExternalStore } from 'react';

// expo-localization would also work out each language's number format, which slows the start.
export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}

function subscribe(listener: () => void): () => void {
  addEventListener('languagechange', listener);
  return () => removeEventListener('languagechange', listener);
}

export function useDeviceLanguagesKey(): string {
  return useSyncExternalStore(subscribe, () => deviceLanguages().join());
}
