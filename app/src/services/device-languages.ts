import { getLocales, useLocales } from 'expo-localization';

/** The tags of the device's languages, the most preferred first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** A text that changes when the device's languages do. */
export function useDeviceLanguagesKey(): string {
  return useLocales()
    .map(({ languageTag }) => languageTag)
    .join();
}
