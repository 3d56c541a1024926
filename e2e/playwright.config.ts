import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/programs';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), channel: 'chromium', actionTimeout: 15_000 },
});
