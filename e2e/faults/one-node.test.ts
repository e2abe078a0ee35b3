import { onTestFinished, test } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { form } from './script';
import { nodeSettings, restart, runTrial } from './trial';

test(
  'one node on the embedded database loses, doubles and reorders nothing through faults',
  async () => {
    const node = await startServerProcess(nodeSettings);
    onTestFinished(node.stop);
    await runTrial('One node', [node], {
      'server stops (SIGTERM)': () => restart(node, 'SIGTERM'),
      'server kills (SIGKILL)': () => restart(node, 'SIGKILL'),
    });
  },
  form.timeoutMs,
);
