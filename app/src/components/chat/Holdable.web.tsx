import type { KeyboardEvent, ReactElement, SyntheticEvent } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { HOLD_MS, holdStyles, type HoldableProps } from './hold';

/**
 * Offers its actions on a long press, a right-click or Enter. In a browser the gesture library is
 * slow to attach to a view, which would hold up the frame that shows a sent message.
 */
export function Holdable({ onHold, style, children }: HoldableProps): ReactElement {
  const take = (event: SyntheticEvent): void => {
    event.preventDefault();
    onHold();
  };
  const otherWays = {
    onContextMenu: take,
    onKeyDown: (event: KeyboardEvent) => event.key === 'Enter' && take(event),
  };
  return (
    <Pressable
      {...otherWays}
      delayLongPress={HOLD_MS}
      onLongPress={() => onHold()}
      // A browser would turn the lifted finger into a click on the sheet that has opened under it.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      style={({ pressed }) => [style, styles.unselectable, pressed && holdStyles.touched]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ unselectable: { userSelect: 'none', cursor: 'auto' } });
