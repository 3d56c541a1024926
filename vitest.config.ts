import { configDefaults, defineConfig } from 'vitest/config';

/** These never open PostgreSQL, so a run on it would only repeat them. */
const WITHOUT_POSTGRES = ['server/test/{backupAge,fileReading*,sqlite}.test.ts'];

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts', 'e2e/simulation/*.test.ts'],
    exclude: [
      ...configDefaults.exclude,
      ...(process.env.TEST_DATABASE_URL ? WITHOUT_POSTGRES : []),
    ],
    maxWorkers: '100%',
    isolate: false,
    setupFiles: 'server/test/support/freshModules.ts',
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
