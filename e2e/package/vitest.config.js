import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because each install takes minutes and needs the package registry.
export default defineConfig({
  test: {
    include: ['e2e/package/*.test.ts'],
    testTimeout: 900_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true },
  },
});
