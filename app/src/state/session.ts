import type { Me } from '@sunday-school/core';
import { create } from 'zustand';
import { call, checkServer, wire } from '../api/client';
import { failedWith, Failure } from '../api/failure';
import { PRESET_SERVER } from '../constants/server';
import { reportError } from '../device/crashReports';
import { translate } from '../i18n';
import { readJson, removeAll, storage, writeJson } from '../kv';
import { onOutsideChange } from '../kv/sharing';
import { createLock } from '../kv/lock';
import { isTrusted } from '../utils/links';
import {
  accountOf,
  forgetAccount,
  giveUnownedToPreset,
  lostAccountsOf,
  noteSignOut,
} from './accounts';
import { ME, type ServerCache } from './cache';
import { onBetterChance } from './contact';
import { openCopy, type Copy } from './copy';
import { useDrafts } from './drafts';
import { cachePrefix } from './kept';
import { useOutbox } from './outbox';
import { partsOf } from './phone';
import { flash } from './prompts';
import { loadServer } from './server';

interface Credentials {
  server: string;
  token: string;
  /** The name under which the user's queue, drafts and cache are stored. */
  account: string;
}

/** A signed-in user, with all that the phone holds for them. */
export interface Session extends Credentials, Omit<Copy, 'cache'> {
  /** With a new standing, the session is replaced by one with another cache. */
  cache: ServerCache;
}

const KEY = 'session';
/** Between two sessions: the server of the last, and its epoch then. */
const LAST_KEY = 'lastSession';
const REVOKED_PREFIX = 'revoke:';

/** `failed` is true after a sign-in that did not work, and `ended` once a token has stopped working. */
export const useSession = create<{ session?: Session; failed: boolean | 'ended' }>(() => ({
  failed: false,
}));

const serially = createLock();
const current = (): Session | undefined => useSession.getState().session;
const userOf = ({ cache }: Session): Me | undefined => cache.client.getQueryData(ME);

async function open(credentials: Credentials): Promise<void> {
  const show = (): void =>
    useSession.setState({
      session: { ...credentials, ...copy, cache: copy.cache() },
      failed: false,
    });
  const copy = await openCopy(partsOf(credentials), {
    outbox: useOutbox,
    drafts: useDrafts,
    onNewCache: show,
  });
  show();
  checkOwnServer();
  await storage.remove(LAST_KEY).catch(reportError);
}

export async function lastEpochAt(server: string): Promise<string | undefined> {
  const last = await readJson<{ server: string; epoch?: string }>(LAST_KEY);
  return last?.server === server ? last.epoch : undefined;
}

/** Ends the session and drops the school's data. Its queue, journal and drafts stay. */
async function close(failed: false | 'ended'): Promise<void> {
  const session = current();
  if (!session) return;
  const { account, server, cache } = session;
  await noteSignOut(account, userOf(session)).catch(reportError);
  await writeJson(LAST_KEY, { server, epoch: cache.epoch }).catch(reportError);
  useSession.setState({ session: undefined, failed });
  await session.close().catch(reportError);
}

/** The banner shows what this finds. */
function checkOwnServer(): void {
  const session = current();
  if (session) checkServer(session.server).catch(() => undefined);
}

/** Tells each server of sign-outs that were made without a network. */
async function revokeOldTokens(): Promise<void> {
  for (const key of await storage.keys(REVOKED_PREFIX)) {
    const token = key.slice(REVOKED_PREFIX.length);
    const server = (await storage.read(key)) || PRESET_SERVER;
    const gone =
      !server ||
      (await call('signOut', {}, { caller: { server, token } }).then(
        () => true,
        (error: unknown) => error instanceof Failure && error.kind === 'signedOut',
      ));
    if (gone) await storage.remove(key);
  }
}

/** A token whose server is not known, or no longer trusted, is dropped with the school's data. */
async function readCredentials(): Promise<Credentials | undefined> {
  const stored = await readJson<Omit<Credentials, 'server'> & { server?: string }>(KEY);
  if (!stored) return undefined;
  const { server = PRESET_SERVER } = stored;
  if (!server || !isTrusted(server)) {
    await removeAll(cachePrefix(stored.account));
    await storage.remove(KEY);
    return undefined;
  }
  const credentials = { ...stored, server };
  // Release 0.1.0 named no server. On a full disk this is tried again at the next start.
  if (!stored.server) {
    await accountOf({ server, userId: stored.account })
      .then(() => writeJson(KEY, credentials))
      .catch(reportError);
  }
  return credentials;
}

/** Makes the session the one that storage holds: at start, and when another tab changes it. */
export function resumeSession(): Promise<void> {
  return serially('session', async () => {
    await giveUnownedToPreset().catch(reportError);
    const stored = await readCredentials();
    const isOther = stored?.token !== current()?.token;
    if (isOther) await close(false);
    await loadServer(stored?.server);
    if (isOther && stored) await open(stored);
    revokeOldTokens().catch(reportError);
  });
}

export async function startSession(server: string, token: string, userId: string): Promise<void> {
  const account = await accountOf({ server, userId });
  // What an earlier sign-in left may be from before a restore.
  await removeAll(cachePrefix(account));
  await writeJson(KEY, { server, token, account });
  await resumeSession();
}

export async function signOut(): Promise<void> {
  const session = current();
  await session?.outbox.forgetJournal();
  await storage.remove(KEY);
  if (session)
    await storage.write(REVOKED_PREFIX + session.token, session.server).catch(reportError);
  await resumeSession();
}

async function forgetUser({ server, account }: Session, me: Me | undefined): Promise<void> {
  const lost = me ? await lostAccountsOf(server, me) : [];
  await Promise.all([account, ...lost].map(forgetAccount));
}

/** The server has ended this token. Of an erased account, the phone then keeps nothing. */
function end(token: string, isErased: boolean): Promise<void> {
  return serially('session', async () => {
    const session = current();
    if (token !== session?.token) return;
    const me = userOf(session);
    await close(!isErased && 'ended');
    if (isErased) {
      await forgetUser(session, me).catch(reportError);
      flash(translate('refusal.account_erased'));
    }
    // The token goes last, so that after a kill the server's refusal brings all this about again.
    if ((await readJson<Credentials>(KEY))?.token === token)
      await storage.remove(KEY).catch(reportError);
  });
}

export async function eraseAccount(
  { token }: Session,
  body: { eraseSchool: boolean; erasePerson: boolean },
): Promise<void> {
  await call('requestDeletion', { body }).catch((error: unknown) => {
    // An earlier try worked, and only its answer was lost.
    if (!failedWith(error, 'account_erased')) throw error;
  });
  await end(token, true);
}

wire({ caller: current, onSignedOut: (token, isErased) => void end(token, isErased) });

onBetterChance(() => {
  checkOwnServer();
  revokeOldTokens().catch(reportError);
});

onOutsideChange((key) => {
  (key === KEY ? resumeSession() : current()?.hear(key))?.catch(reportError);
});
