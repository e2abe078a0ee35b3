import { splitCharacters } from '@sle/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, themed, useTheme, type Tone } from '../../lib/theme';
import { Icon } from '../ui';
import { Photo } from './Photo';

interface AvatarProps {
  /** Null for someone who is gone. */
  person: { userId: string; displayName: string; avatarUrl?: string | null; online?: boolean } | null;
  size?: number;
}

const TONES: Tone[] = ['brand', 'blue', 'green', 'amber', 'purple'];

function initials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => splitCharacters(word)[0]?.toUpperCase()).join('');
}

/** Decoration: the name and online state are always in text beside it. */
export function Avatar({ person, size = 48 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const tone = person ? TONES[parseInt(person.userId.slice(0, 4), 16) % TONES.length] : undefined;
  const { tint, text } = useTheme().tones[tone ?? 'neutral'];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      {person ? (
        <Text allowFontScaling={false} style={[styles.initials, { color: text, fontSize: size * 0.38 }]}>
          {initials(person.displayName)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} />
      )}
      {/* The key keeps a recycled row from showing the last person's photo. */}
      {person?.avatarUrl ? <Photo key={person.avatarUrl} path={person.avatarUrl} /> : null}
      {person?.online && <View style={styles.online} />}
    </View>
  );
}

const useStyles = themed(({ colors, tones }) =>
  StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
    initials: { fontWeight: '700' },
    online: {
      position: 'absolute',
      bottom: 0,
      end: 0,
      width: 14,
      height: 14,
      borderRadius: radius.full,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: tones.green.solid,
    },
  }),
);
