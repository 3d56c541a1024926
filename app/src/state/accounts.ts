import { PRESET_SERVER } from '../constants/server';
import { readAllJson, removeAll, storage, writeJson } from '../kv';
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

const PREFIX = 'account:';

async function knownAccounts(): Promise<(Partial<Owner> & { account: string })[]> {
  const stored = await readAllJson<Owner>(PREFIX);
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

/** How many queued changes and unsaved drafts this phone holds for a server, whoever made them. */
export async function countUnsent(server: string): Promise<number> {
  const prefixes = (await knownAccounts())
    .filter((one) => one.server === server)
    .flatMap(({ account }) => [entryPrefix(account), draftPrefix(account)]);
  const keys = await storage.keys('');
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix))).length;
}

export async function forgetAccount(account: string): Promise<void> {
  await Promise.all(
    [queuePrefix(account), draftPrefix(account), inboxPrefix(account)].map(removeAll),
  );
  await storage.remove(PREFIX + account);
}
