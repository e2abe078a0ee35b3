import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/discover/FilterBar';
import { MatchCard } from '../../components/discover/MatchCard';
import { PagedCards } from '../../components/discover/PagedCards';
import { Column, EmptyState } from '../../components/ui';
import { useMatches, type MatchFilters } from '../../hooks/discover/matches';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useState<MatchFilters>({});
  const matches = useMatches(filters);

  const wayOn =
    filters.lang || filters.online
      ? { action: { label: t('discover.clearFilters'), onPress: () => setFilters({}) } }
      : {
          message: t('discover.nobodyElse'),
          action: { label: t('discover.refresh'), onPress: () => void matches.refetch() },
        };

  return (
    <Column grow gap="none">
      <FilterBar filters={filters} onChange={setFilters} />
      <PagedCards
        // New filters start from the top.
        key={JSON.stringify(filters)}
        query={matches}
        keyOf={({ profile }) => profile.userId}
        renderCard={(match) => (
          <MatchCard
            match={match}
            onPress={() => navigation.navigate('Profile', { userId: match.profile.userId })}
          />
        )}
        empty={<EmptyState icon="people-outline" title={t('discover.empty')} {...wayOn} />}
      />
    </Column>
  );
}
