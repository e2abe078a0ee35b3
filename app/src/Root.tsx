import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { InterfaceLanguage } from './components/languages/InterfaceLanguage';
import { ConfirmDialog } from './components/ui/ConfirmDialog';
import { InputRoot } from './components/ui/InputRoot';
import { ToastBar } from './components/ui/ToastBar';
import { size, themed } from './lib/theme';
import { AccountGate } from './navigation/AccountGate';

export function Root(): ReactElement {
  const styles = useStyles();
  return (
    <InputRoot style={styles.window}>
      <InterfaceLanguage>
        <View style={styles.column}>
          <SafeAreaProvider>
            <AccountGate />
            <ToastBar />
            <ConfirmDialog />
          </SafeAreaProvider>
        </View>
      </InterfaceLanguage>
      <StatusBar style="auto" />
    </InputRoot>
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
