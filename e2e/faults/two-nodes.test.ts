import { setTimeout } from 'node:timers/promises';
import { onTestFinished, test } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { startPostgres, startRedis } from '../support/services';
import { form } from './script';
import { nodeSettings, restart, runTrial } from './trial';

const AWAY_MS = 1500;

async function takeAway(service, stop = service.halt) {
  await stop();
  await setTimeout(AWAY_MS);
  await service.resume();
}

test(
  'two nodes on PostgreSQL and Redis lose, double and reorder nothing through faults',
  async () => {
    const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
    for (const service of [postgres, redis]) onTestFinished(service.stop);
    const shared = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, APP_SECRET: 'the same on both nodes' };
    const nodes = await Promise.all([0, 1].map(() => startServerProcess({ ...shared, ...nodeSettings })));
    for (const node of nodes) onTestFinished(node.stop);

    let kills = 0;
    await runTrial('Two nodes', nodes, {
      'node stops (SIGTERM)': () => restart(nodes[kills % 2], 'SIGTERM'),
      'node kills (SIGKILL)': () => restart(nodes[++kills % 2], 'SIGKILL'),
      'PostgreSQL restarts': () => takeAway(postgres),
      'PostgreSQL crashes': () => takeAway(postgres, postgres.crash),
      'Redis restarts': () => takeAway(redis),
    });
  },
  form.timeoutMs,
);
