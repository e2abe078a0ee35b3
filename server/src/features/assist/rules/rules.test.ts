import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../../testing/databases';
import { bundledDictionaries } from './dictionaries';
import proofread from './proofread.worker';

const dictionaries = temporaryFolder();
const suggest = (lang: string, text: string) => proofread({ text, lang, dictionaries });

test.each([
  ['en', 'I goed home', 'I went home'],
  ['en', 'She has never goed there', 'She has never gone there'],
  ['en', '😀😀 We eated a apple, Yuki', '😀😀 We ate an apple, Yuki'],
  ['en', 'Thanks for your mesage', 'Thanks for your message'],
  ['en', 'i want learn english becuase im hapy', "I want to learn English because I'm happy"],
  ['en', 'He dont like it', "He doesn't like it"],
  ['en', 'He don’t like it, and I’m sad', "He doesn't like it, and I’m sad"],
  ['en', 'She sayed that he studyed and tryed', 'She said that he studied and tried'],
  ['en', 'Recieve my freind at https://exmple.com/teh', 'Receive my friend at https://exmple.com/teh'],
  ['es', 'Tambien hablo espanol con los ninos de Nunez', 'También hablo español con los niños de Nunez'],
  ['es', 'Es una pelicula interesnte 👩‍👩‍👧', 'Es una película interesante 👩‍👩‍👧'],
  ['fr', "Je parle francais à l'ecole", "Je parle français à l'école"],
  ['pt', 'Eu gosto de voce', 'Eu gosto de você'],
  ['tr', 'tesekkurler', 'teşekkürler'],
])('%s: "%s" becomes "%s"', async (lang, text, corrected) => {
  expect(await suggest(lang, text)).toBe(corrected);
});

test.each([
  ['en', 'Yuki and Siobhan met Xiaoming. Tomasz was late.'],
  ['en', 'My favourite colour is grey, and my favorite color is gray'],
  ['en', 'omg haha, ok... it is very very good and sooo cheap lol'],
  ['en', 'We had takoyaki, rice and tea'],
  ['en', 'Ask @teh_freind or freind@exmple.es, or see exmple.com/recieve #mesage'],
  ['en', 'My name is yuki'],
  ['en', 'I met Mr. Peirce and Dr. Recieve'],
  ['ru', 'Я говорю́ по-ру́сски'],
  ['es', 'Hola a tod@s, compañer@s'],
  ['es', 'Jose y Yuki viven en Guanajuato jajaja 🇲🇽'],
  ['es', 'Camila canta. Lauren baila. Alexis tiene fans.'],
  ['es', 'Maria tiene 3 gatos. Mira www.espanol.es/pelicula'],
  ['es', 'Esta\u0301 aqui\u0301'],
])('%s: "%s" is left alone', async (lang, text) => {
  expect(await suggest(lang, text)).toBe(text);
});

test('every bundled dictionary is installed', async () => {
  for (const lang of bundledDictionaries) {
    expect((await import(`dictionary-${lang}`)).default.dic.length).toBeGreaterThan(100_000);
  }
});

test("a language has no checker until the operator's folder has its dictionary", async () => {
  expect(await suggest('de', 'sehr schon')).toBeNull();
  writeFileSync(join(dictionaries, 'de.aff'), 'SET UTF-8\nTRY eshrcnö\n');
  writeFileSync(join(dictionaries, 'de.dic'), '2\nsehr\nschön\n');
  expect(await suggest('de', 'sehr schon')).toBe('sehr schön');
});
