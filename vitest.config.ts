import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts', 'e2e/simulation/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
