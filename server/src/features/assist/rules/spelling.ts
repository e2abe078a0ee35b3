import { startsSentence, WORD, type Edit } from '../edits';
import { VERBATIM } from '../verbatim';
import type { Dictionary } from './dictionaries';
import { CAPITALISED, isDeliberate, likeliestSpelling } from './likeness';

// Hunspell takes up to a third of a second to suggest for one word.
const MAX_SEARCHES = 20;
const MAX_ACCENTED_FORMS = 500;
const MAX_WORD_LENGTH = 40;

/** Learners often type without accents, which Hunspell's own search restores only one at a time, if at all. */
function withAccents(word: string, { accents, spell }: Dictionary): string | undefined {
  const forms = [{ form: word, from: 0 }];
  for (const { form, from } of forms) {
    if (spell(form)) return form;
    for (let index = from; index < form.length && forms.length < MAX_ACCENTED_FORMS; index++) {
      for (const letter of accents.get(form.charAt(index)) ?? []) {
        forms.push({ form: form.slice(0, index) + letter + form.slice(index + 1), from: index + 1 });
      }
    }
  }
  return undefined;
}

export function spellingEdits(text: string, dictionary: Dictionary): Edit[] {
  let searches = 0;
  function respell(word: string): string | undefined {
    const fixed =
      withAccents(word, dictionary) ??
      (searches++ < MAX_SEARCHES ? likeliestSpelling(word, dictionary.suggest(word)) : undefined);
    // What the dictionary lists with a capital is a name, which its bearer may spell otherwise.
    return fixed && CAPITALISED.test(word) && dictionary.lists(fixed) ? undefined : fixed;
  }

  const prose = text.replace(VERBATIM, (found) => ' '.repeat(found.length));
  return [...prose.matchAll(WORD)].flatMap(({ 0: typed, index }) => {
    const word = typed.normalize('NFC');
    const isName = CAPITALISED.test(word) && !startsSentence(prose, index);
    if (isName || word.length > MAX_WORD_LENGTH || isDeliberate(word) || dictionary.spell(word)) return [];
    const fixed = respell(word)?.replaceAll('’', word.includes("'") ? "'" : '’');
    return fixed ? { start: index, end: index + typed.length, text: fixed } : [];
  });
}
