// Serves the sample school on the local network, and starts Expo so that Expo Go can open the app.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { SIGNED_IN_PATH } from '@sunday-school/core';
import { untilStopped } from '../server/src/cli/serve';
import { isLoopback } from '../server/src/support/settings';
import { EXPO_CLI, EXPO_ENV } from './expo';
import { explain, startTrial } from './sample/trial';

const ownAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
const host =
  process.env.HOST ??
  ownAddress ??
  explain(new Error('This computer is on no network. Join the Wi-Fi of the phone.'));
const expoPort = process.env.EXPO_PORT ?? '8081';

// Expo Go on an iPhone opens only the projects of the account that it is signed in to, and the
// command line uses its account only while it may go online.
const online = { ...EXPO_ENV, EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '0' };
const signedIn =
  spawnSync(process.execPath, [EXPO_CLI, 'whoami'], { cwd: 'app', env: online, timeout: 20_000 })
    .status === 0;

const stopped = untilStopped();
const phoneTrial = { redirectUri: `exp://${host}:${expoPort}/--/${SIGNED_IN_PATH}` };
const server = await startTrial({ host, phoneTrial }).catch(explain);
console.log('\nThis trial uses plain HTTP. Type no real password or personal detail into it.\n');
console.log(
  signedIn
    ? 'On an iPhone, sign in to Expo Go with the same Expo account as this computer.\n'
    : 'Android needs no account. For an iPhone, run `npx expo login` first, with the account of its Expo Go.\n',
);

const expo = spawn(
  process.execPath,
  [EXPO_CLI, 'start', '--go', '--port', expoPort, ...(isLoopback(host) ? ['--localhost'] : [])],
  {
    cwd: 'app',
    env: {
      ...(signedIn ? online : EXPO_ENV),
      SERVER_URL: server.url,
      PHONE_TRIAL: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    stdio: 'inherit',
  },
);
await Promise.race([stopped, once(expo, 'exit')]);
expo.kill();
await server.stop();
