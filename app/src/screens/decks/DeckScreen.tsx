import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeckRound } from '../../components/decks/DeckRound';
import { EmptyState, Loaded, Page } from '../../components/ui';
import { useDecks } from '../../hooks/decks/decks';
import type { ScreenProps } from '../../navigation/routes';

export function DeckScreen({ route, navigation }: ScreenProps<'Deck'>): ReactElement {
  const { t } = useTranslation();
  const { langCode, theme } = route.params;
  const decks = useDecks(langCode);
  const toDecks = { label: t('decks.title'), onPress: () => navigation.popTo('Decks') };
  return (
    <Page>
      <Loaded query={decks}>
        {({ items }) => {
          const deck = items.find((other) => other.theme === theme);
          return deck ? (
            <DeckRound key={deck.id} deck={deck} />
          ) : (
            <EmptyState icon="albums-outline" title={t('errors.not_found')} action={toDecks} />
          );
        }}
      </Loaded>
    </Page>
  );
}
