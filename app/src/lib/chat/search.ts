import { foldForSearch, splitCharacters, type Message } from '@sle/core';

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const CHARACTERS_BEFORE = 24;

/** The held messages that the server's search would find, newest first. */
export function searchHeld(messages: Message[], sought: string): Message[] {
  const folded = foldForSearch(sought.trim());
  return messages.filter(({ text }) => foldForSearch(text).includes(folded)).reverse();
}

/** A text from shortly before its first match, cut between whole characters. */
export function snippetOf(text: string, sought: string): Snippet {
  const characters = splitCharacters(text.replace(/\s+/g, ' '));
  // Folding changes lengths (ß is ss), so each folded unit remembers the character it came from.
  const folded = characters.map(foldForSearch);
  const origins = folded.flatMap((units, index) => Array<number>(units.length).fill(index));
  const needle = foldForSearch(sought.trim());
  const at = folded.join('').indexOf(needle);
  const [start, last] = [origins[at], origins[at + needle.length - 1]];
  if (start === undefined || last === undefined) return { before: '', match: '', after: characters.join('') };
  const from = Math.max(0, start - CHARACTERS_BEFORE);
  return {
    before: (from > 0 ? '…' : '') + characters.slice(from, start).join(''),
    match: characters.slice(start, last + 1).join(''),
    after: characters.slice(last + 1).join(''),
  };
}
