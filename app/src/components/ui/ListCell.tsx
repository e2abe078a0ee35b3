import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * A `CellRendererComponent` for a FlashList that can shrink. On the web a layout event arrives
 * late, and FlashList throws if it is for an index that has gone by then.
 */
export function ListCell({
  onLayout,
  style,
  ref,
  children,
}: ComponentPropsWithRef<typeof View>): ReactElement {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => current.current?.(event)}>
      {children}
    </View>
  );
}
