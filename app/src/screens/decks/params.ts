import type { DeckTheme } from '@sle/core';

export interface DecksScreens {
  Decks: undefined;
  Deck: { langCode: string; theme: DeckTheme };
}
