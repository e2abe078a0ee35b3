import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { filesIn, root } from './workspace.js';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/**
 * Writes a copy of the icon font with only the icons whose names the app's source has in quotes.
 * @returns {Promise<string>} its path
 */
export async function trimIconFont() {
  const require = createRequire(join(root, 'app/'));
  const source = filesIn('app/src')
    .map((file) => readFileSync(join(root, file), 'utf8'))
    .join();
  const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  const glyphs = Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`))
    .filter(([name]) => quoted.has(name))
    .map(([, codePoint]) => String.fromCodePoint(codePoint));
  const font = readFileSync(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`));
  const folder = join(root, 'app/node_modules/icon-font');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const path = join(folder, 'Ionicons.ttf');
  writeFileSync(path, await require('subset-font')(font, glyphs.join('')));
  return path;
}
