import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['e2e/engines/*.test.ts'],
    reporters: 'verbose',
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
});
