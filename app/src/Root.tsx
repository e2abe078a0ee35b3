import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './components/ui/ConfirmDialog';
import { ToastBar } from './components/ui/ToastBar';
import { i18n } from './lib/i18n';
import { size, themed } from './lib/theme';
import { AccountGate } from './navigation/AccountGate';

export function Root(): ReactElement {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.window}>
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          <View style={styles.column}>
            <SafeAreaProvider>
              <AccountGate />
              <ToastBar />
              <ConfirmDialog />
            </SafeAreaProvider>
          </View>
        </KeyboardProvider>
      </I18nextProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    window: { flex: 1, backgroundColor: colors.sunken },
    column: {
      flex: 1,
      width: '100%',
      maxWidth: size.column,
      alignSelf: 'center',
      backgroundColor: colors.page,
    },
  }),
);
