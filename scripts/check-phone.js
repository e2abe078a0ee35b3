// Shows, without a phone or its SDK, that the app bundles and that its native projects can be generated.
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoEnv, root, runTool } from './workspace.js';

const scratch = mkdtempSync(join(tmpdir(), 'sle-phone-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
const env = { ...expoEnv, CI: '1' };

function exportBundles() {
  // React Native ships its Hermes compiler for Linux on x64 only.
  const canCompile = process.platform !== 'linux' || process.arch === 'x64';
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const options = ['--output-dir', join(scratch, 'bundles'), ...(canCompile ? [] : ['--no-bytecode'])];
  runTool('expo/bin/cli', ['export', ...platforms, ...options, ...process.argv.slice(2)], {
    cwd: 'app',
    env,
  });
}

/** Works on a copy, because `expo prebuild` rewrites package.json. */
function generateNativeProjects() {
  for (const path of ['package.json', 'app/package.json', 'app/app.config.js', 'app/assets']) {
    cpSync(join(root, path), join(scratch, path), { recursive: true });
  }
  for (const path of ['node_modules', 'app/node_modules']) {
    if (existsSync(join(root, path))) symlinkSync(join(root, path), join(scratch, path), 'junction');
  }
  runTool('expo/bin/cli', ['prebuild', '--no-install'], { cwd: join(scratch, 'app'), env });
}

generateNativeProjects();
exportBundles();
