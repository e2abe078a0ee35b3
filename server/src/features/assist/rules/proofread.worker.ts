import { applyEdits } from '../edits';
import { openDictionary } from './dictionaries';
import { correctEnglish } from './english';
import { spellingEdits } from './spelling';

export interface Proofreading {
  text: string;
  lang: string;
  /** The folder of the operator's own dictionaries. */
  dictionaries: string;
}

/** Null for a language that has no dictionary. */
export default async function proofread({ text, lang, dictionaries }: Proofreading): Promise<string | null> {
  if (lang === 'en') return correctEnglish(text);
  const dictionary = await openDictionary(lang, dictionaries);
  return dictionary ? applyEdits(text, spellingEdits(text, dictionary), lang) : null;
}
