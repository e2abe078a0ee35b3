import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../lib/i18n';
import { useDeviceLanguagesKey } from '../../services/device-languages';
import { directionProps } from '../../services/direction';
import { restoreLanguage, useLanguageStore } from '../../stores/interface-language';
import { InterfaceDirection } from '../ui/direction';

/** Shows the app once its language is loaded, and follows the device when that changes language. */
export function InterfaceLanguage({ children }: { children: ReactNode }): ReactElement | null {
  const direction = useTranslation(undefined, { i18n }).i18n.dir();
  const ready = useLanguageStore(({ setting }) => setting !== undefined);
  const preferred = useDeviceLanguagesKey();
  useEffect(() => void restoreLanguage(), [preferred]);
  if (!ready) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <InterfaceDirection value={direction}>
        <View {...directionProps(direction, styles.fill)}>{children}</View>
      </InterfaceDirection>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
