import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** The outermost view, which follows gestures and the keyboard for everything inside it. */
export function InputRoot({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <GestureHandlerRootView style={style}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
