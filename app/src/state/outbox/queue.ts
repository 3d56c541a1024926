import { toInstant } from '@sunday-school/core';
import type { z } from 'zod';
import { Failure } from '../../api/failure';
import type { Storage } from '../../kv';
import type { Lock } from '../../kv/turns';
import {
  isWaiting,
  storedEntry,
  storedHead,
  type Contents,
  type Entry,
  type NewEntry,
  type StoredEntry,
} from './entries';
import { deliveryOf, type Delivery, type Receipt } from './requests';

/** All that the queue touches. It holds nothing in memory that storage does not. */
export interface QueueParts {
  account: string;
  storage: Storage;
  lock: Lock;
  newId(): string;
  now(): number;
  send(delivery: Delivery): Promise<Receipt>;
  /** Puts the server's answer where screens will find it, before the entry goes. */
  keepReceipt(entry: Entry, receipt: Receipt): Promise<void>;
  show(contents: Contents): void;
}

export interface Queue {
  /** Resolves once the entry is in storage. */
  add(entry: NewEntry): Promise<void>;
  load(): Promise<Contents>;
  /** Sends what waits, in order. False where something is left that is worth another try. */
  drain(): Promise<boolean>;
  retry(key: string): Promise<void>;
  discard(key: string): Promise<void>;
}

/** The code under which marks that the server could not apply are parked. */
export const SKIPPED_MARKS = 'skipped_marks';

export const queuePrefix = (account: string): string => `outbox:${account}:`;
export const entryPrefix = (account: string): string => `${queuePrefix(account)}entry:`;

function parse<S extends z.ZodType>(schema: S, text: string | null): z.output<S> | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

export function createQueue({
  account,
  storage,
  lock,
  newId,
  now,
  send,
  keepReceipt,
  show,
}: QueueParts): Queue {
  const headKey = `${queuePrefix(account)}head`;
  let shown: Contents = { entries: [], unreadable: [] };

  const editing = <T>(work: () => Promise<T>): Promise<T> =>
    lock(`${queuePrefix(account)}edit`, work);
  const instant = (): string => toInstant(now());

  async function read(key: string): Promise<Entry | 'gone' | 'unreadable'> {
    const text = await storage.read(key).catch(() => '');
    if (text === null) return 'gone';
    const stored = parse(storedEntry, text);
    return stored ? { ...stored, key } : 'unreadable';
  }

  /** Writes or removes one entry, and then shows that. */
  async function put(key: string, stored: StoredEntry | null): Promise<void> {
    await (stored ? storage.write(key, JSON.stringify(stored)) : storage.remove(key));
    const others = shown.entries.filter((entry) => entry.key !== key);
    const entries = stored
      ? [...others, { ...stored, key }].sort((a, b) => (a.key < b.key ? -1 : 1))
      : others;
    show((shown = { entries, unreadable: shown.unreadable.filter((other) => other !== key) }));
  }

  /** Changes an entry that is still there; the user or another tab may have discarded it. */
  const amend = (key: string, change: Partial<StoredEntry>): Promise<void> =>
    editing(async () => {
      const entry = await read(key);
      if (typeof entry === 'object') await put(key, storedEntry.parse({ ...entry, ...change }));
    });

  const discard = (key: string): Promise<void> => editing(() => put(key, null));

  const load = (): Promise<Contents> =>
    editing(async () => {
      const keys = (await storage.keys(entryPrefix(account))).sort();
      const found = await Promise.all(keys.map(read));
      const entries = found.filter((entry) => typeof entry === 'object');
      show(
        (shown = { entries, unreadable: keys.filter((_, index) => found[index] === 'unreadable') }),
      );
      return shown;
    });

  const add = (entry: NewEntry): Promise<void> =>
    editing(async () => {
      const { queueId, next: sequence } = parse(storedHead, await storage.read(headKey)) ?? {
        queueId: newId(),
        next: Math.max(0, ...shown.entries.map((other) => other.sequence)) + 1,
      };
      // The counter moves first: a kill between the two writes skips a number and never reuses one.
      await storage.write(headKey, JSON.stringify({ queueId, next: sequence + 1 }));
      const saveId = newId();
      const key = `${entryPrefix(account)}${String(sequence).padStart(10, '0')}:${saveId}`;
      await put(key, { format: 1, saveId, queueId, sequence, updatedAt: instant(), ...entry });
    });

  /** Throws where the entry must wait for another try, and so must those behind it. */
  async function deliver(entry: Entry): Promise<void> {
    let receipt: Receipt;
    try {
      receipt = await send(deliveryOf(entry, instant()));
    } catch (error) {
      if (!(error instanceof Failure && error.kind === 'refused' && error.answer)) throw error;
      return amend(entry.key, { parked: error.answer });
    }
    if (receipt.saveId !== entry.saveId) throw new Failure('offline');
    await keepReceipt(entry, receipt);
    if (entry.change.kind !== 'sheet' || !('skipped' in receipt) || receipt.skipped.length === 0)
      return discard(entry.key);
    // One write turns the entry into what is left of it, so a kill loses neither part.
    const marks = Object.fromEntries(
      receipt.skipped.map(({ personId, present }) => [personId, present]),
    );
    return amend(entry.key, {
      saveId: newId(),
      change: { ...entry.change, edits: { marks } },
      parked: { code: SKIPPED_MARKS, message: '' },
    });
  }

  async function sendWaiting(): Promise<void> {
    const waiting = (await load()).entries.filter(isWaiting);
    for (const { key } of waiting) {
      const entry = await read(key);
      if (typeof entry === 'object' && isWaiting(entry)) await deliver(entry);
    }
    if (waiting.length > 0) await sendWaiting();
  }

  return {
    add,
    load,
    discard,
    retry: (key) => amend(key, { parked: undefined }),
    drain: () =>
      lock(`${queuePrefix(account)}send`, sendWaiting).then(
        () => true,
        () => false,
      ),
  };
}
