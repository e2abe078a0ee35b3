import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface HoldableProps {
  onHold: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const HOLD_MS = 350;

/** Offers its actions on a long press, a right-click, Enter, or a screen reader's action. */
export function Holdable({ onHold, style, children }: HoldableProps): ReactElement {
  const { t } = useTranslation();
  const [touched, setTouched] = useState(false);
  const hold = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .runOnJS(true)
    .onBegin(() => setTouched(true))
    .onStart(() => onHold())
    .onFinalize(() => setTouched(false));

  const take = (event: { preventDefault(): void }): void => {
    event.preventDefault();
    onHold();
  };
  const otherWays =
    Platform.OS === 'web'
      ? {
          tabIndex: 0 as const,
          onContextMenu: take,
          // A browser would turn the lifted finger into a click on the sheet that has opened under it.
          onTouchEnd: (event: GestureResponderEvent) => event.cancelable && event.preventDefault(),
          onKeyDown: (event: { key: string; preventDefault(): void }) => event.key === 'Enter' && take(event),
        }
      : {
          accessible: true,
          accessibilityActions: [{ name: 'longpress', label: t('chat.actions') }],
          onAccessibilityAction: () => onHold(),
        };

  return (
    <GestureDetector gesture={hold} touchAction="pan-y">
      <View collapsable={false} style={[style, touched && styles.touched]} {...otherWays}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ touched: { opacity: 0.8 } });
