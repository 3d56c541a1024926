import { create } from 'zustand';
import { call, wire } from '../api/client';
import { Failure } from '../api/failure';
import { signInOnServerPage } from '../api/signIn';
import { reportError } from '../device/crashReports';
import { readJson, removeAll, storage, writeJson } from '../kv';
import { onOutsideChange } from '../kv/sharing';
import { createLock } from '../kv/turns';
import { openCache, type ServerCache } from './cache';
import { onBetterChance } from './contact';
import { draftPrefix, openDrafts, type DraftKeeper } from './drafts';
import { openOutbox, type Outbox } from './outbox';
import { queuePrefix } from './outbox/queue';
import { inboxPrefix } from './push/inbox';

interface Credentials {
  token: string;
  /** The user's id, under which their queue, drafts and cache are stored. */
  account: string;
}

/** A signed-in user, with all that the phone holds for them. */
export interface Session extends Credentials {
  cache: ServerCache;
  outbox: Outbox;
  drafts: DraftKeeper;
}

const KEY = 'session';
const REVOKED_PREFIX = 'revoke:';

/** `failed` is true after a sign-in that did not work, or a token that stopped working. */
export const useSession = create<{ session?: Session; failed: boolean }>(() => ({ failed: false }));

const inTurn = createLock();
const current = (): Session | undefined => useSession.getState().session;

async function open(credentials: Credentials): Promise<void> {
  const cache = await openCache(credentials.account);
  const outbox = openOutbox(credentials, cache);
  const [drafts] = await Promise.all([
    openDrafts(credentials.account, cache),
    outbox.load().catch(reportError),
  ]);
  useSession.setState({ session: { ...credentials, cache, outbox, drafts }, failed: false });
  outbox.nudge();
}

/** Ends the session and drops the school's data. The queue and the drafts stay for that account. */
async function close(failed: boolean): Promise<void> {
  const session = current();
  useSession.setState({ session: undefined, failed });
  session?.outbox.close();
  await session?.cache.wipe().catch(reportError);
}

/** Tells the server of sign-outs that were made without a network. */
async function revokeOldTokens(): Promise<void> {
  for (const key of await storage.keys(REVOKED_PREFIX)) {
    const token = key.slice(REVOKED_PREFIX.length);
    const gone = await call('signOut', {}, { token }).then(
      () => true,
      (error: unknown) => error instanceof Failure && error.kind === 'signedOut',
    );
    if (gone) await storage.remove(key);
  }
}

/** Makes the session the one that storage holds: at start, and when another tab changes it. */
export function resumeSession(): Promise<void> {
  return inTurn('session', async () => {
    const stored = await readJson<Credentials>(KEY);
    if (stored?.token !== current()?.token) {
      await close(false);
      if (stored) await open(stored);
    }
    revokeOldTokens().catch(reportError);
  });
}

export async function signIn(): Promise<void> {
  useSession.setState({ failed: false });
  try {
    const answer = await signInOnServerPage();
    if (!answer) return;
    await writeJson(KEY, { token: answer.token, account: answer.user.id });
    await resumeSession();
  } catch {
    useSession.setState({ failed: true });
  }
}

export async function signOut(): Promise<void> {
  const token = current()?.token;
  await storage.remove(KEY);
  if (token) await storage.write(REVOKED_PREFIX + token, '').catch(reportError);
  await resumeSession();
}

/** Erases the account on the server, and then all that this phone holds for it. */
export async function eraseAccount({ account }: Session, eraseSchool: boolean): Promise<void> {
  await call('requestDeletion', { body: { eraseSchool } });
  await signOut();
  useSession.setState({ failed: false });
  await Promise.all(
    [queuePrefix(account), draftPrefix(account), inboxPrefix(account)].map(removeAll),
  );
}

wire({
  token: () => current()?.token,
  onSignedOut(token) {
    void inTurn('session', async () => {
      if (token !== current()?.token) return;
      await storage.remove(KEY).catch(reportError);
      await close(true);
    });
  },
});

onBetterChance(() => {
  current()?.outbox.nudge();
  revokeOldTokens().catch(reportError);
});

onOutsideChange((key) => {
  const session = current();
  if (key === KEY) resumeSession().catch(reportError);
  else if (session && key.startsWith(queuePrefix(session.account)))
    session.outbox.load().then(session.outbox.nudge, reportError);
  else session?.drafts.reread(key).catch(reportError);
});
