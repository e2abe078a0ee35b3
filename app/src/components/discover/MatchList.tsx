import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countFilters, type MatchFilters } from '../../hooks/discover/filters';
import { useMatches } from '../../hooks/discover/matches';
import { EmptyState } from '../ui';
import { MatchCard } from './MatchCard';
import { PagedCards } from '../lists/PagedCards';

interface MatchListProps {
  filters: MatchFilters;
  onClearFilters: () => void;
}

export function MatchList({ filters, onClearFilters }: MatchListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = useMatches(filters);
  const nextStep =
    countFilters(filters) > 0
      ? { action: { label: t('discover.clearFilters'), onPress: onClearFilters } }
      : {
          message: t('discover.nobodyElse'),
          action: { label: t('discover.refresh'), onPress: () => void matches.refetch() },
        };
  return (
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
      empty={<EmptyState icon="people-outline" title={t('discover.empty')} {...nextStep} />}
    />
  );
}
