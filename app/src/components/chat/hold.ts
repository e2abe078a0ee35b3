import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

export interface HoldableProps {
  onHold: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const HOLD_MS = 350;

export const holdStyles = StyleSheet.create({ touched: { opacity: 0.8 } });
