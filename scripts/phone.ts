// Serves the sample school on the local network, and starts Expo so that Expo Go can open the app.
import { spawn } from 'node:child_process';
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

const stopped = untilStopped();
const phoneTrial = { redirectUri: `exp://${host}:${expoPort}/--/${SIGNED_IN_PATH}` };
const server = await startTrial({ host, phoneTrial }).catch(explain);
console.log('\nThis trial uses plain HTTP. Type no real password or personal detail into it.\n');

const expo = spawn(
  process.execPath,
  [EXPO_CLI, 'start', '--go', '--port', expoPort, ...(isLoopback(host) ? ['--localhost'] : [])],
  {
    cwd: 'app',
    env: {
      ...EXPO_ENV,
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
