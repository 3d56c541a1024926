import { createRequire } from 'node:module';

/** Expo's command line, to be run with Node from `app/`. */
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Nothing here needs an Expo account or Expo's servers. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
