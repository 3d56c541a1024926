import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['e2e/install/*.test.ts'], hookTimeout: 120_000 } });
