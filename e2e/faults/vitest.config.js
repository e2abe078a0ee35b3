import { defineConfig } from 'vitest/config';

// The full form, which takes minutes. `npm test` runs the same files in their short form.
export default defineConfig({
  test: { include: ['e2e/faults/*.test.ts'], env: { FAULT_FORM: 'full' }, hookTimeout: 120_000 },
});
