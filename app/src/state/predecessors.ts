import { compareKeys, type Me } from '@sunday-school/core';
import { create } from 'zustand';
import { readAllJson, storage } from '../kv';
import { forgetAccount, lostAccountsOf } from './accounts';
import { draftPrefix } from './drafts';
import { sortable, type Entry } from './outbox/entries';
import { entryPrefix } from './outbox/queue';
import { journalPrefix, unpack } from './outbox/records';
import type { Session } from './session';

/* What this phone holds of the user's earlier accounts, which a restore made the server forget. */

interface Legacy {
  accounts: string[];
  /** Their journals and queues, in the order in which they are to be sent. */
  entries: Entry[];
  /** How many sheets have taps that were not saved. */
  unsaved: number;
}

export const NO_LEGACY: Legacy = { accounts: [], entries: [], unsaved: 0 };

/** Under the account that may see it, so that nobody who signs in later can. */
export const useLegacies = create<Record<string, Legacy | undefined>>(() => ({}));

async function entriesOf(account: string): Promise<Entry[]> {
  const prefixes = [journalPrefix(account), entryPrefix(account)];
  const keys = (await Promise.all(prefixes.map(storage.keys))).flat();
  const texts = await storage.readMany(keys);
  const placeOf = ({ order, key }: Entry): string => (order === undefined ? key : sortable(order));
  return keys
    .flatMap((key, index) => {
      const entry = unpack(texts[index]);
      return entry ? { ...entry, key } : [];
    })
    .sort((a, b) => compareKeys(placeOf(a), placeOf(b)));
}

export async function loadLegacy(session: Session, me: Me): Promise<void> {
  const accounts = await lostAccountsOf(session.server, me);
  const entries = (await Promise.all(accounts.map(entriesOf))).flat();
  const drafts = await Promise.all(
    accounts.map((one) => storage.keys(`${draftPrefix(one)}sheet:`)),
  );
  const legacy = { accounts, entries, unsaved: drafts.flat().length };
  useLegacies.setState({ [session.account]: legacy }, true);
}

export async function discardLegacy({ account }: Session): Promise<void> {
  for (const lost of useLegacies.getState()[account]?.accounts ?? []) await forgetAccount(lost);
  useLegacies.setState({}, true);
}

/** Makes it all the signed-in account's. A draft that this one has of its own stays. */
export async function acceptLegacy(session: Session): Promise<void> {
  for (const lost of useLegacies.getState()[session.account]?.accounts ?? []) {
    await session.takeOver(await entriesOf(lost));
    for (const { key, value } of await readAllJson(draftPrefix(lost))) {
      const own = draftPrefix(session.account) + key.slice(draftPrefix(lost).length);
      if (!value || (await storage.read(own))) continue;
      await storage.write(own, JSON.stringify(value));
      await session.hear(own);
    }
  }
  await discardLegacy(session);
}
