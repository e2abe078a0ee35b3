import { useDeckUpkeep } from '../../hooks/decks/decks';

export function DecksBackground(): null {
  useDeckUpkeep();
  return null;
}
