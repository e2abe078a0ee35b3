import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { programs } from './scripts/programs.js';

const project = (name, include, options = {}) => ({
  extends: true,
  test: { name, include: [include], ...options },
});

export default defineConfig({
  test: {
    allowOnly: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    maxWorkers: Math.min(4, availableParallelism()),
    setupFiles: ['e2e/support/seed-properties.ts'],
    projects: [
      project('core', 'core/src/**/*.test.ts'),
      project('device', 'app/src/**/*.test.ts'),
      project('server', 'server/src/**/*.test.ts'),
      project('processes', 'e2e/processes/**/*.test.ts'),
      programs.initdb &&
        project('postgres', 'server/src/**/*.test.ts', {
          env: { TEST_DATABASE: 'postgres' },
          globalSetup: ['e2e/support/postgres-setup.ts'],
        }),
      programs.chromium && project('browser', 'e2e/browser/**/*.test.ts'),
      programs.initdb && programs.redis && project('cluster', 'e2e/cluster/**/*.test.ts'),
      project('faults', `e2e/faults/${programs.initdb && programs.redis ? '*' : 'one-node'}.test.ts`),
    ].filter(Boolean),
  },
});
