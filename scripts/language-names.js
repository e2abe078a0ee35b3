// Writes the catalogue's language names in each interface language, from the CLDR data in Node.
// They ship as data because Hermes has no Intl.DisplayNames.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './workspace.js';

const strings = join(root, 'app/src/constants/strings');
/** @type {{ code: string }[]} */
const catalog = JSON.parse(readFileSync(join(root, 'core/src/catalog/languages.json'), 'utf8'));

for (const folder of readdirSync(strings, { withFileTypes: true })) {
  if (!folder.isDirectory() || folder.name === 'en') continue;
  const names = new Intl.DisplayNames(folder.name, { type: 'language', fallback: 'none' });
  const capitalised = catalog.map(({ code }) => [
    code,
    names.of(code)?.replace(/^./u, (first) => first.toUpperCase()),
  ]);
  const text = JSON.stringify(Object.fromEntries(capitalised), null, 2);
  writeFileSync(join(strings, folder.name, 'language-names.json'), `${text}\n`);
}
