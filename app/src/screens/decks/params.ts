export interface DecksScreens {
  Decks: undefined;
}
