import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { temporaryFolder } from '../../testing/databases';
import { readPolicies } from './policies';

const folder = temporaryFolder();
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(content) {
  const path = join(folder, 'policy.txt');
  writeFileSync(path, content);
  return path;
}

test("a file's headings divide it, and the other policy stays the app's own", () => {
  const RULES_FILE = fileWith('\ufeffWelcome.\r\n\r\n# In class\r\nOne.\r\n\r\n#2 is <b>text</b>\r\n## Last');
  expect(readPolicies({ RULES_FILE })).toEqual({
    privacy: null,
    rules: [
      { title: null, text: 'Welcome.' },
      { title: 'In class', text: 'One.\n\n#2 is <b>text</b>' },
      { title: 'Last', text: '' },
    ],
  });
});

test.each([
  ['missing', () => join(folder, 'none.txt')],
  ['empty', () => fileWith(' \n')],
  ['too large', () => fileWith('a'.repeat(100_001))],
  ['not UTF-8', () => fileWith(Buffer.from('año', 'latin1'))],
])('a file that is %s stops the server from starting', (_, path) => {
  expect(() => readPolicies({ PRIVACY_FILE: path() })).toThrow(/^PRIVACY_FILE: Name a UTF-8 text file/);
});
