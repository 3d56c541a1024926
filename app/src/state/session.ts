import { create } from 'zustand';
import { call, checkServer, wire } from '../api/client';
import { failedWith, Failure } from '../api/failure';
import { PRESET_SERVER } from '../constants/server';
import { reportError } from '../device/crashReports';
import { translate } from '../i18n';
import { readJson, storage, writeJson } from '../kv';
import { onOutsideChange } from '../kv/sharing';
import { createLock } from '../kv/turns';
import { isTrusted } from '../utils/links';
import { accountOf, forgetAccount, giveUnownedToPreset } from './accounts';
import { openCache, type ServerCache } from './cache';
import { onBetterChance } from './contact';
import { openDrafts, type DraftKeeper } from './drafts';
import { openOutbox, type Outbox } from './outbox';
import { queuePrefix } from './outbox/queue';
import { flash } from './prompts';
import { loadServer } from './server';

interface Credentials {
  server: string;
  token: string;
  /** The name under which the user's queue, drafts and cache are stored. */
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
  keepInTouch();
}

/** Ends the session and drops the school's data. The queue and the drafts stay for that account. */
async function close(failed: boolean): Promise<void> {
  const session = current();
  if (!session) return;
  useSession.setState({ session: undefined, failed });
  session.outbox.close();
  await session.cache.wipe().catch(reportError);
}

function keepInTouch(): void {
  const session = current();
  if (!session) return;
  session.outbox.nudge();
  // The banner shows what this finds.
  checkServer(session.server).catch(() => undefined);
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
    await (await openCache(stored.account)).wipe();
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
  return inTurn('session', async () => {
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
  await writeJson(KEY, { server, token, account: await accountOf({ server, userId }) });
  await resumeSession();
}

export async function signOut(): Promise<void> {
  const session = current();
  await storage.remove(KEY);
  if (session)
    await storage.write(REVOKED_PREFIX + session.token, session.server).catch(reportError);
  await resumeSession();
}

/** The server has ended this token. Of an erased account, the phone then keeps nothing. */
function end(token: string, isErased: boolean): Promise<void> {
  return inTurn('session', async () => {
    const session = current();
    if (token !== session?.token) return;
    await storage.remove(KEY).catch(reportError);
    await close(!isErased);
    if (!isErased) return;
    await forgetAccount(session.account).catch(reportError);
    flash(translate('refusal.account_erased'));
  });
}

export async function eraseAccount({ token }: Session, eraseSchool: boolean): Promise<void> {
  await call('requestDeletion', { body: { eraseSchool } }).catch((error: unknown) => {
    // An earlier try worked, and only its answer was lost.
    if (!failedWith(error, 'account_erased')) throw error;
  });
  await end(token, true);
}

wire({ caller: current, onSignedOut: (token, isErased) => void end(token, isErased) });

onBetterChance(() => {
  keepInTouch();
  revokeOldTokens().catch(reportError);
});

onOutsideChange((key) => {
  const session = current();
  if (key === KEY) resumeSession().catch(reportError);
  else if (session && key.startsWith(queuePrefix(session.account)))
    session.outbox.load().then(session.outbox.nudge, reportError);
  else session?.drafts.reread(key).catch(reportError);
});
