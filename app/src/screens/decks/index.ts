import { DecksBackground } from '../../components/decks/DecksBackground';
import type { Feature } from '../../navigation/feature';
import { DeckScreen } from './DeckScreen';
import { DecksScreen } from './DecksScreen';

export const decksFeature: Feature = {
  screens: {
    Decks: { component: DecksScreen, title: 'decks.title', path: 'decks' },
    Deck: { component: DeckScreen, title: 'decks.title', path: 'decks/:langCode/:theme' },
  },
  Background: DecksBackground,
};
