import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, themed, type Tone } from '../../lib/theme';
import { AppText, Column } from '../ui';

interface CaptionedProps {
  caption: string;
  tone?: Tone;
  children: ReactNode;
}

/** A block of a card's back under a small label. */
export function Captioned({ caption, tone = 'neutral', children }: CaptionedProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.block}>
      <AppText bold variant="caption" tone={tone}>
        {caption}
      </AppText>
      {children}
    </Column>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    block: {
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: radius.sm,
      backgroundColor: colors.sunken,
    },
  }),
);
