import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const POINTS_ALONG_THE_TEXT = /-(forward|back|undo)|^send/;

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const mirrored = POINTS_ALONG_THE_TEXT.test(name) && i18n.dir() === 'rtl';
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.softText}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
