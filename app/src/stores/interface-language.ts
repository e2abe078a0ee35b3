import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { currentLanguage, loadLanguage, i18n } from '../lib/i18n';
import {
  asInterfaceLanguage,
  bestInterfaceLanguage,
  interfaceLanguages,
  type InterfaceLanguage,
} from '../lib/interface-languages';
import { deviceLanguages } from '../services/device-languages';
import { applyLanguage } from '../services/direction';

export type LanguageSetting = InterfaceLanguage | 'device';

// It belongs to the device, so that the sign-in screen keeps it too.
const KEY = 'interface-language';

/** The setting is missing until the language for it has been shown. */
export const useLanguageStore = create<{ setting?: LanguageSetting }>(() => ({}));

function languageFor(setting: LanguageSetting): InterfaceLanguage {
  if (setting !== 'device') return setting;
  return bestInterfaceLanguage(deviceLanguages());
}

async function show(language: InterfaceLanguage): Promise<void> {
  if (language !== currentLanguage()) await i18n.changeLanguage(language);
  const { tag, direction } = interfaceLanguages[language];
  await applyLanguage(tag, direction);
}

/** Shows the remembered language, or the device's. If that fails, the app opens in the one that it has. */
export async function restoreLanguage(): Promise<void> {
  let setting: LanguageSetting = 'device';
  try {
    setting = asInterfaceLanguage(await AsyncStorage.getItem(KEY)) ?? 'device';
    await loadLanguage(languageFor(setting));
    await show(languageFor(setting));
  } catch (error) {
    console.warn('The interface language could not be restored', error);
  }
  useLanguageStore.setState({ setting });
}

/** Changes nothing if the language cannot be loaded or the choice cannot be stored. */
export async function chooseLanguage(setting: LanguageSetting): Promise<void> {
  await loadLanguage(languageFor(setting));
  await AsyncStorage.setItem(KEY, setting);
  useLanguageStore.setState({ setting });
  await show(languageFor(setting));
}
