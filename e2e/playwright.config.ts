import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, shellOptions } from '../scripts/programs';

/** Set it low to see a failure sooner. */
const timeout = Number(process.env.WAIT_MS ?? 15_000);

/** These need notifications or count a visit's bytes. */
const IN_WHOLE_BROWSER = /(acceptance|loading)\.spec\.ts/;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  // A percentage would also count the cores that a container may not use.
  workers: Math.min(availableParallelism(), 6),
  timeout: 180_000,
  expect: { timeout },
  reporter: 'list',
  use: { actionTimeout: timeout },
  projects: [
    {
      name: 'chromium',
      testMatch: IN_WHOLE_BROWSER,
      use: { launchOptions: launchOptions(), channel: 'chromium' },
    },
    { name: 'shell', testIgnore: IN_WHOLE_BROWSER, use: { launchOptions: shellOptions() } },
  ],
});
