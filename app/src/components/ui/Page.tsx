import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../lib/theme';
import { KeyboardAwareScrollView } from '../../services/keyboard';

/** The padding that keeps the end of a page or list clear of the home bar. Inside a tab, the tab bar does that. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return space.md + (useContext(BottomTabBarHeightContext) === undefined ? bottom : 0);
}

/** `refreshing` and `onRefresh` for a list, spinning only for a refresh that the user asked for. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    const stop = (): void => setRefreshing(false);
    void Promise.resolve(refresh?.()).then(stop, stop);
  };
  return { refreshing, onRefresh };
}

interface PageProps {
  onRefresh?: () => Promise<unknown>;
  /** For a page with no control on it, which a keyboard could otherwise not scroll. */
  focusable?: boolean;
  /** The height of a footer that rides on the keyboard. */
  footerHeight?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function Page({
  onRefresh,
  focusable,
  footerHeight = 0,
  contentStyle,
  children,
}: PageProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const pull = usePullToRefresh(onRefresh);
  return (
    <KeyboardAwareScrollView
      focusable={focusable}
      bottomOffset={space.xxl + footerHeight}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, padding: space.md } });
