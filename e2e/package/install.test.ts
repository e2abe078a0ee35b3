import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { root } from '../../scripts/workspace.js';
import { temporaryFolder } from '../../server/src/testing/databases';
import { liveALittle } from '../../server/src/testing/sample-life';
import { shown, startBrowser } from '../support/browser';
import { startServerProcess } from '../support/server-process';

const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, encoding: 'utf8', env: { ...process.env, NODE_ENV: undefined } }).trim();

const sources = {
  tarball: (folder) => join(folder, run(root, 'npm', 'pack', '--silent', '--pack-destination', folder)),
  'git URL': () => `git+${pathToFileURL(root).href}#${run(root, 'git', 'rev-parse', 'HEAD')}`,
};

test.each(Object.keys(sources))('installed from a %s, the command runs the main job', async (source) => {
  const folder = temporaryFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', sources[source](folder));
  const command = join(folder, 'node_modules/.bin/social-language-exchange');
  expect(run(folder, command, '--help')).toContain('Usage: social-language-exchange');

  // What npm leaves when onnxruntime's CUDA download fails.
  for (const optional of ['@huggingface/transformers', 'onnxruntime-node'])
    rmSync(join(folder, 'node_modules', optional), { recursive: true, force: true });
  const server = await startServerProcess({ DATA_DIR: join(folder, 'data'), MODEL_DOWNLOAD: '' }, command);
  onTestFinished(server.stop);
  const { learner, conversationId } = await liveALittle(server);
  expect((await learner.get('/expressions?q=cafe')).body.items).toMatchObject([
    { card: { intervalDays: 1 } },
  ]);
  const suggestion = await learner.post('/ai/correct', { text: 'I goed home', lang: 'en' });
  expect(suggestion.body.corrected).toBe('I went home');

  const browser = await startBrowser();
  onTestFinished(browser.stop);
  await shown(
    await browser.open(server, { user: learner, path: `chats/${conversationId}` }),
    'Irregular',
  ).waitFor();
});
