import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { HOLD_MS, holdStyles, type HoldableProps } from './hold';

/** Offers its actions on a long press or a screen reader's action. */
export function Holdable({ onHold, style, children }: HoldableProps): ReactElement {
  const { t } = useTranslation();
  const [touched, setTouched] = useState(false);
  const hold = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .runOnJS(true)
    .onBegin(() => setTouched(true))
    .onStart(() => onHold())
    .onFinalize(() => setTouched(false));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        accessibilityActions={[{ name: 'longpress', label: t('chat.actions') }]}
        onAccessibilityAction={() => onHold()}
        collapsable={false}
        style={[style, touched && holdStyles.touched]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
