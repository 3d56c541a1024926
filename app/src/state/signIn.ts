import { create } from 'zustand';
import { checkServer } from '../api/client';
import { failedWith } from '../api/failure';
import { newAttempt, redeem, signInPageFor, type Attempt } from '../api/signIn';
import {
  openedAddress,
  openSignInPage,
  restoreAddress,
  returnAddress,
} from '../device/signInWindow';
import { readJson, removeAll, writeJson } from '../kv';
import { createLock } from '../kv/lock';
import { queryOf } from '../utils/links';
import { useInvitation } from './invitation';
import { useServer } from './server';
import { startSession, useSession } from './session';

/** It is stored, since a browser leaves the app for the trip, and Android may end it meanwhile. */
interface Trip extends Attempt {
  joinCode?: string;
  address?: string;
}

const PREFIX = 'signIn:';

export const useSignIn = create<{ steps: number; otherIssuer: boolean }>(() => ({
  steps: 0,
  otherIssuer: false,
}));

const serially = createLock();

/** Shows the screen as busy while `work` runs, and as failed if it throws. */
async function step(work: () => Promise<void>): Promise<void> {
  useSession.setState({ failed: false });
  useSignIn.setState(({ steps }) => ({ steps: steps + 1, otherIssuer: false }));
  await work().catch((error: unknown) => {
    useSession.setState({ failed: true });
    useSignIn.setState({ otherIssuer: failedWith(error, 'otherIssuer') });
  });
  useSignIn.setState(({ steps }) => ({ steps: steps - 1 }));
}

export const isSignInAnswer = (url: string): boolean => url.startsWith(`${returnAddress()}?`);

/** Android hands the same answer over twice: to the call that opened the browser, and as a link. */
export function finishSignIn(url: string): Promise<void> {
  return step(() =>
    serially('finish', async () => {
      if (useSession.getState().session) return;
      const answer = queryOf(url);
      const trip = await readJson<Trip>(PREFIX + answer.get('state'));
      restoreAddress(trip?.address);
      if (!trip || trip.server !== useServer.getState().server)
        throw new Error('The sign-in page answered another request');
      if (trip.joinCode) useInvitation.setState({ code: trip.joinCode });
      const { token, user } = await redeem(trip, answer);
      await removeAll(PREFIX);
      await startSession(trip.server, token, user.id);
    }),
  );
}

export function signIn(server: string): Promise<void> {
  return step(async () => {
    // The browser could only show its own error page, and Android cannot close it again.
    await checkServer(server);
    const joinCode = useInvitation.getState().code;
    const trip: Trip = { ...newAttempt(server), joinCode, address: openedAddress() };
    await writeJson(PREFIX + trip.state, trip);
    const returned = await openSignInPage(await signInPageFor(trip, returnAddress()));
    if (returned) await finishSignIn(returned);
  });
}
