import { PRESET_SERVER } from '../constants/server';
import { readAllJson, readJson, removeAll, storage, writeJson } from '../kv';
import { draftPrefix } from './drafts';
import { entryPrefix, queuePrefix } from './outbox/queue';
import { inboxPrefix } from './push/inbox';

/*
 * An account is one user of one server. Its queue, drafts and cache are stored under its name, which is
 * the user's id unless another server has a user of that id: any server can claim any id.
 */

interface Owner {
  server: string;
  userId: string;
}

interface Known extends Owner {
  /** Only of an account that was signed out with something unsent. */
  email?: string;
}

const PREFIX = 'account:';

async function knownAccounts(): Promise<(Partial<Known> & { account: string })[]> {
  const stored = await readAllJson<Known>(PREFIX);
  return stored.map(({ key, value }) => ({ ...value, account: key.slice(PREFIX.length) }));
}

/** The name of this user's account. The first server to sign in an id takes what names no server. */
export async function accountOf({ server, userId }: Owner): Promise<string> {
  const known = await knownAccounts();
  const own = known.find((one) => one.server === server && one.userId === userId);
  if (own) return own.account;
  const id = encodeURIComponent(userId);
  const isTaken = known.some(({ account }) => account === id);
  const account = isTaken ? `${encodeURIComponent(server)}@${id}` : id;
  await writeJson(PREFIX + account, { server, userId });
  return account;
}

/** Release 0.1.0 stored no server. What it left belongs to the preset, where there is one. */
export async function giveUnownedToPreset(): Promise<void> {
  if (!PRESET_SERVER) return;
  const keys = await storage.keys('');
  const accounts = new Set(keys.map((key) => /^(?:outbox|draft):([^:]+):/.exec(key)?.[1]));
  for (const userId of accounts) {
    if (userId && !keys.includes(PREFIX + userId))
      await accountOf({ server: PRESET_SERVER, userId });
  }
}

const countIn = (keys: string[], account: string): number =>
  keys.filter((key) => key.startsWith(entryPrefix(account)) || key.startsWith(draftPrefix(account)))
    .length;

export interface Unsent {
  /** Missing where the phone never learnt it, as for an account that 0.1.0 signed out. */
  email?: string;
  /** Queued changes and unsaved drafts. */
  count: number;
}

/** The accounts of a server for which this phone holds something unsent. */
export async function unsentByAccount(server: string): Promise<Unsent[]> {
  const [known, keys] = await Promise.all([knownAccounts(), storage.keys('')]);
  return known
    .filter((one) => one.server === server)
    .map(({ account, email }) => ({ email, count: countIn(keys, account) }))
    .filter(({ count }) => count > 0);
}

/** How many queued changes and unsaved drafts this phone holds for a server, whoever made them. */
export async function countUnsent(server: string): Promise<number> {
  return (await unsentByAccount(server)).reduce((sum, { count }) => sum + count, 0);
}

/** At sign-out, keeps the e-mail of an account that leaves something unsent, and of no other. */
export async function noteSignOut(account: string, email: string | undefined): Promise<void> {
  const known = await readJson<Known>(PREFIX + account);
  if (!known) return;
  const leavesSome = countIn(await storage.keys(''), account) > 0;
  const kept = leavesSome ? (email ?? known.email) : undefined;
  if (kept !== known.email) await writeJson(PREFIX + account, { ...known, email: kept });
}

/** Holds the join code that the account last typed, which the server sends to leaders only. */
export const typedCodeKey = (account: string): string => `typedCode:${account}`;

export async function forgetAccount(account: string): Promise<void> {
  await Promise.all(
    [queuePrefix(account), draftPrefix(account), inboxPrefix(account)].map(removeAll),
  );
  await storage.removeMany([typedCodeKey(account), PREFIX + account]);
}
