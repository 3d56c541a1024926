import type { Me } from '@sunday-school/core';
import { PRESET_SERVER } from '../constants/server';
import { readAllJson, readJson, removeAll, storage, writeJson } from '../kv';
import { draftPrefix } from './drafts';
import { entryPrefix, queuePrefix } from './outbox/queue';
import { journalPrefix, listRecords } from './outbox/records';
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
  /** Only of an account that was signed out with something unsent, or with a journal. */
  email?: string;
  /** With `email`: the epoch in which the server last knew the account. */
  epoch?: string;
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
  /** Queued changes and unsaved drafts, and the journal of another epoch. */
  count: number;
}

/** The accounts of a server for which this phone holds something unsent. `epoch` is the server's. */
export async function unsentByAccount(server: string, epoch?: string): Promise<Unsent[]> {
  const [known, keys] = await Promise.all([knownAccounts(), storage.keys('')]);
  const all = known
    .filter((one) => one.server === server)
    .map(async ({ account, email, epoch: last = '' }) => {
      const records = await listRecords({ account, storage });
      const forgotten = records.filter((record) => record.epoch !== (epoch ?? last));
      return { email, count: countIn(keys, account) + forgotten.length };
    });
  return (await Promise.all(all)).filter(({ count }) => count > 0);
}

/**
 * This user's earlier accounts, which a restore has taken from the server. Within one epoch, an
 * address gets a new account only once the old one is erased.
 */
export async function lostAccountsOf(server: string, { user, epoch }: Me): Promise<string[]> {
  return (await knownAccounts())
    .filter((one) => one.server === server && one.email === user.email && one.userId !== user.id)
    .filter((one) => (one.epoch ?? '') !== epoch)
    .map(({ account }) => account);
}

/** How many queued changes and unsaved drafts this phone holds for a server, whoever made them. */
export async function countUnsent(server: string): Promise<number> {
  return (await unsentByAccount(server)).reduce((sum, { count }) => sum + count, 0);
}

/** At sign-out, keeps the e-mail of an account that leaves something behind, and of no other. */
export async function noteSignOut(account: string, me: Me | undefined): Promise<void> {
  const known = await readJson<Known>(PREFIX + account);
  if (!known) return;
  const keys = await storage.keys('');
  const leavesSome =
    countIn(keys, account) > 0 || keys.some((key) => key.startsWith(journalPrefix(account)));
  const { email, epoch }: Partial<Known> = !leavesSome ? {} : me ? { ...me.user, ...me } : known;
  if (email !== known.email || epoch !== known.epoch)
    await writeJson(PREFIX + account, { ...known, email, epoch });
}

/** Holds the join code that the account last typed, which the server sends to leaders only. */
export const typedCodeKey = (account: string): string => `typedCode:${account}`;

export async function forgetAccount(account: string): Promise<void> {
  await Promise.all(
    [queuePrefix, journalPrefix, draftPrefix, inboxPrefix].map((of) => removeAll(of(account))),
  );
  await storage.removeMany([typedCodeKey(account), PREFIX + account]);
}
