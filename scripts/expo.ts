import { createRequire } from 'node:module';

/** Expo's command line, to be run with Node from `app/`. */
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Needs no Expo account or server, and takes no setting that is meant for a phone build. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  SERVER_URL: '',
};
