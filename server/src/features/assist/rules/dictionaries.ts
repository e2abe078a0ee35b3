import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { foldForSearch } from '@sle/core';
import { loadModule, type Hunspell, type HunspellFactory } from 'hunspell-asm';
import { LRUCache } from 'lru-cache';

/** Each has a `dictionary-<code>` package that is offered under a licence other than the GPL. */
export const bundledDictionaries = ['ca', 'da', 'el', 'es', 'fr', 'nl', 'pl', 'pt', 'ro', 'ru', 'sv', 'tr'];

export interface Dictionary extends Pick<Hunspell, 'spell' | 'suggest' | 'dispose'> {
  /** The language's accented letters, by their plain form. */
  accents: Map<string, string[]>;
  /** Whether the word has an entry of its own, in this very case. */
  lists(word: string): boolean;
}

const loaded = new LRUCache<string, Dictionary>({ max: 6, dispose: (dictionary) => dictionary.dispose() });
let factory: Promise<HunspellFactory> | undefined;

async function readFiles(
  lang: string,
  folder: string,
): Promise<Record<'aff' | 'dic', Uint8Array> | undefined> {
  const [aff, dic] = [join(folder, `${lang}.aff`), join(folder, `${lang}.dic`)];
  if (existsSync(aff)) return { aff: await readFile(aff), dic: await readFile(dic) };
  const name = `dictionary-${lang}`;
  return bundledDictionaries.includes(lang) ? (await import(name)).default : undefined;
}

/** An affix file's TRY line is the language's alphabet, commonest letter first. */
function accentsIn(aff: Uint8Array): Dictionary['accents'] {
  const alphabet = /^TRY\s+(\S+)/m.exec(new TextDecoder().decode(aff))?.[1] ?? '';
  const accents = new Map<string, string[]>();
  for (const letter of new Set(alphabet.match(/\p{Ll}/gu))) {
    const plain = foldForSearch(letter);
    if (plain !== letter) accents.set(plain, [...(accents.get(plain) ?? []), letter]);
  }
  return accents;
}

/** `<lang>.aff` and `<lang>.dic` in the folder come before a bundled dictionary. */
export async function openDictionary(lang: string, folder: string): Promise<Dictionary | undefined> {
  if (loaded.has(lang)) return loaded.get(lang);
  const files = await readFiles(lang, folder);
  if (!files) return undefined;
  const hunspell = await (factory ??= loadModule({ timeout: 60_000 }));
  const paths = [hunspell.mountBuffer(files.aff), hunspell.mountBuffer(files.dic)] as const;
  const entries = Buffer.from(files.dic.buffer, files.dic.byteOffset, files.dic.byteLength);
  const dictionary: Dictionary = {
    ...hunspell.create(...paths),
    accents: accentsIn(files.aff),
    lists: (word) => [...'/\n\r\t '].some((end) => entries.includes(`\n${word}${end}`)),
  };
  for (const path of paths) hunspell.unmount(path);
  loaded.set(lang, dictionary);
  return dictionary;
}
