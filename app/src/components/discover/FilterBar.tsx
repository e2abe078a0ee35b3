import { matchTermsOf } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOwnProfile } from '../../hooks/account';
import type { MatchFilters } from '../../hooks/discover/matches';
import { languageName } from '../../lib/languages';
import { space, themed } from '../../lib/theme';
import { LanguagePicker } from '../languages/LanguagePicker';
import { Chip } from '../ui';

interface FilterBarProps {
  filters: MatchFilters;
  onChange: (filters: MatchFilters) => void;
}

/** The languages that the user is learning are one tap away, and any other is two. */
export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const { learning } = matchTermsOf(useOwnProfile());
  const { lang, online = false } = filters;
  const codes = lang && !learning.includes(lang) ? [lang, ...learning] : learning;
  return (
    <View role="group" aria-label={t('discover.filters')} style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip
          label={t('discover.onlineNow')}
          selected={online}
          onPress={() => onChange({ lang, online: !online })}
        />
        {codes.map((code) => (
          <Chip
            key={code}
            label={t('discover.speaksLanguage', { language: languageName(code) })}
            selected={code === lang}
            onPress={() => onChange({ online, lang: code === lang ? undefined : code })}
          />
        ))}
        <Chip
          role="button"
          icon="search"
          label={t('discover.otherLanguage')}
          onPress={() => setPicking(true)}
        />
      </ScrollView>
      {picking && (
        <LanguagePicker
          onPick={(code) => onChange({ online, lang: code })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.border },
    chips: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  }),
);
