import { matchTermsOf } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOwnProfile } from '../../hooks/account';
import { countFilters, type MatchFilters } from '../../hooks/discover/filters';
import { languageName } from '../../lib/languages';
import { space, themed } from '../../lib/theme';
import { LanguagePicker } from '../languages/LanguagePicker';
import { Chip } from '../ui';
import { FilterSheet } from './FilterSheet';

interface FilterBarProps {
  filters: MatchFilters;
  onChange: (filters: MatchFilters) => void;
}

/** The languages that the user is learning are one tap away, and any other is two. */
export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const [sheetOpen, setSheetOpen] = useState(false);
  const { learning } = matchTermsOf(useOwnProfile());
  const { lang, online = false, ...inSheet } = filters;
  const count = countFilters(inSheet);
  const codes = lang && !learning.includes(lang) ? [lang, ...learning] : learning;
  return (
    <View role="group" aria-label={t('discover.filters')} style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        <Chip
          role="button"
          icon="options-outline"
          label={count > 0 ? t('discover.filtersOn', { number: count }) : t('discover.filters')}
          selected={count > 0}
          onPress={() => setSheetOpen(true)}
        />
        <Chip
          label={t('discover.onlineNow')}
          selected={online}
          onPress={() => onChange({ ...filters, online: !online })}
        />
        {codes.map((code) => (
          <Chip
            key={code}
            label={t('discover.speaksLanguage', { language: languageName(code) })}
            selected={code === lang}
            onPress={() => onChange({ ...filters, lang: code === lang ? undefined : code })}
          />
        ))}
        <Chip
          role="button"
          icon="search"
          label={t('discover.otherLanguage')}
          onPress={() => setPicking(true)}
        />
      </ScrollView>
      {sheetOpen && <FilterSheet filters={filters} onChange={onChange} onClose={() => setSheetOpen(false)} />}
      {picking && (
        <LanguagePicker
          onPick={(code) => onChange({ ...filters, lang: code })}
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
