import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedCards } from '../../components/lists/PagedCards';
import { EmptyState } from '../../components/ui';
import { EntryCard } from '../../components/writing/EntryCard';
import { useEntries } from '../../hooks/writing/entries';
import type { ScreenProps } from '../../navigation/routes';

export function EntryListScreen({
  route,
}: ScreenProps<'WritingHistory'> | ScreenProps<'PartnerWriting'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = route.name === 'WritingHistory';
  return (
    <PagedCards
      query={useEntries(own ? 'history' : 'ofPartners')}
      keyOf={({ id }) => id}
      renderCard={(entry) => (
        <EntryCard entry={entry} onPress={() => navigation.navigate('WritingEntry', { entryId: entry.id })} />
      )}
      empty={
        <EmptyState
          icon="create-outline"
          title={t(own ? 'writing.historyEmpty' : 'writing.partnersEmpty')}
          message={t(own ? 'writing.historyHint' : 'writing.partnersHint')}
        />
      }
    />
  );
}
