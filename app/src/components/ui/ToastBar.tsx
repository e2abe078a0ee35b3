import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, themed } from '../../lib/theme';
import { KeyboardStickyView } from '../../services/keyboard';
import { useOverlayStore } from '../../stores/overlays';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Tappable } from './Tappable';

const SHOWN_MS = { plain: 3500, withAction: 8000 };
// Clear of the tab bar, a chat's composer and the grade buttons.
const LIFT = 88;

const dismiss = (): void => useOverlayStore.setState({ toast: undefined });

/** Shows what `toast` was last given. */
export function ToastBar(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    dismiss();
    toast?.action?.onPress();
  };

  return (
    <KeyboardStickyView
      role="status"
      offset={{ opened: bottom }}
      style={[styles.place, { bottom: bottom + LIFT }]}
    >
      {toast && (
        <Row style={styles.bar}>
          <AppText variant="small" tone="onFill" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Tappable onPress={act} style={styles.action}>
              <AppText bold center variant="small" style={styles.actionLabel}>
                {toast.action.label}
              </AppText>
            </Tappable>
          )}
        </Row>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = themed(({ colors, shadow }) =>
  StyleSheet.create({
    place: { position: 'absolute', start: space.md, end: space.md, pointerEvents: 'box-none' },
    bar: {
      minHeight: size.target,
      paddingHorizontal: space.md,
      borderRadius: radius.md,
      backgroundColor: colors.toast,
      boxShadow: shadow,
      pointerEvents: 'box-none',
    },
    message: { flex: 1, paddingVertical: space.sm },
    action: { justifyContent: 'center' },
    actionLabel: { color: colors.softOnFill, textDecorationLine: 'underline' },
  }),
);
