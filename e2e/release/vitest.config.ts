import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['e2e/release/makeFixtures.ts'], testTimeout: 300_000 },
});
