import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/programs';

/** Set it low to see a failure sooner. */
const timeout = Number(process.env.WAIT_MS ?? 15_000);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout },
  reporter: 'list',
  use: { launchOptions: launchOptions(), channel: 'chromium', actionTimeout: timeout },
});
