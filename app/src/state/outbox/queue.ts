import { toInstant, type Mark, type QueueResult } from '@sunday-school/core';
import { parseJson } from '../../kv/json';
import type { Parts } from '../parts';
import {
  SKIPPED_MARKS,
  sortable,
  type Contents,
  type Entry,
  type NewEntry,
  type QueuedChange,
  type StoredEntry,
} from './entries';
import { ENTRY_FORMAT, storedEntry, storedHead } from './format';

/** The queue in storage, which tabs share. Each step starts from what storage holds. */
export interface Queue {
  /** Resolves once the entry is in storage. */
  add(entry: NewEntry): Promise<void>;
  /** Gives an entry its id and its place in this phone's sequence, without storing it. */
  stamp(entry: NewEntry): Promise<StoredEntry>;
  load(): Promise<Contents>;
  /** Takes out what the server applied, and parks what it did not. `results` are in the order of `sent`. */
  settle(sent: Entry[], results: Omit<QueueResult, 'saveId'>[]): Promise<void>;
  retry(key: string, change?: QueuedChange): Promise<void>;
  /** Puts a parked entry back in line as another save, made at the same time. */
  replace(key: string, entry: NewEntry): Promise<void>;
  /** Rewrites a class's entries that came back from the journal. */
  amendReplays(classId: string, change: (entry: StoredEntry) => StoredEntry): Promise<void>;
  discard(key: string): Promise<void>;
}

export const queuePrefix = (account: string): string => `outbox:${account}:`;
export const entryPrefix = (account: string): string => `${queuePrefix(account)}entry:`;
/** It sorts before any digit, so replays go before all that waits. */
export const replayPrefix = (account: string): string => `${entryPrefix(account)}-`;

/** With the epoch in it, a later replay cannot overwrite marks that an earlier one left parked. */
export const replayKey = (
  account: string,
  { order, epoch, saveId }: { order: number; epoch: string; saveId: string },
): string => `${replayPrefix(account)}${sortable(order)}:${epoch}:${saveId}`;

/** The marks that an entry could not apply, as a save of their own where the sheet is. */
function leftOver({ change, classId, className }: Entry, skipped: Mark[]): NewEntry | undefined {
  const marks = Object.fromEntries(skipped.map(({ personId, present }) => [personId, present]));
  if (change.kind === 'redo') {
    const save = { kind: 'sheet', date: change.date, baseRevision: 0, edits: { marks } } as const;
    return { classId, className, change: save };
  }
  if (change.kind !== 'sheet' && change.kind !== 'move') return undefined;
  const roll = change.roll?.flatMap((row) => {
    const present = marks[row.personId];
    return present === undefined ? [] : [{ ...row, present }];
  });
  const { date, baseRevision, seen, ...place } =
    change.kind === 'move'
      ? { ...change.to, baseRevision: 0, seen: undefined }
      : {
          classId,
          className,
          date: change.date,
          baseRevision: change.baseRevision,
          seen: change.seen,
        };
  return { ...place, change: { kind: 'sheet', date, baseRevision, seen, edits: { marks }, roll } };
}

export function createQueue(
  {
    account,
    storage,
    lock,
    newId,
    now,
  }: Pick<Parts, 'account' | 'storage' | 'lock' | 'newId' | 'now'>,
  show: (contents: Contents) => void,
): Queue {
  const headKey = `${queuePrefix(account)}head`;
  /** What each key held when it was last read. A text that has not changed is not parsed again. */
  let known = new Map<string, { text: string; entry?: Entry }>();
  let shown: Contents | undefined;

  const editing = <T>(work: () => Promise<T>): Promise<T> =>
    lock(`${queuePrefix(account)}edit`, work);

  function note(key: string, text: string | null): Entry | undefined {
    if (text === null) return void known.delete(key);
    if (known.get(key)?.text !== text) {
      const { data } = storedEntry.safeParse(parseJson(text));
      known.set(key, { text, entry: data && { ...data, key } });
    }
    return known.get(key)?.entry;
  }

  /** Shows what is known, if that has changed. */
  function publish(): Contents {
    const keys = [...known.keys()].sort();
    const next = {
      entries: keys.flatMap((key) => known.get(key)?.entry ?? []),
      unreadable: keys.filter((key) => !known.get(key)?.entry),
    };
    const same = (a: unknown[], b: unknown[]): boolean =>
      a.length === b.length && a.every((item, index) => item === b[index]);
    if (shown && same(shown.entries, next.entries) && same(shown.unreadable, next.unreadable))
      return shown;
    show((shown = next));
    return next;
  }

  async function write(key: string, stored: StoredEntry): Promise<void> {
    const text = JSON.stringify(storedEntry.parse(stored));
    await storage.write(key, text);
    note(key, text);
  }

  /** Changes an entry that is still there; the user or another tab may have discarded it. */
  async function amend(key: string, change: (entry: Entry) => Partial<StoredEntry>): Promise<void> {
    const entry = note(key, await storage.read(key));
    if (entry) await write(key, { ...entry, ...change(entry) });
  }

  const asNew = (): Partial<StoredEntry> => ({
    format: ENTRY_FORMAT,
    saveId: newId(),
    receipt: undefined,
    order: undefined,
  });

  async function remove(keys: string[]): Promise<void> {
    await storage.removeMany(keys);
    for (const key of keys) known.delete(key);
  }

  async function stamp(entry: NewEntry): Promise<StoredEntry> {
    const head = storedHead.safeParse(parseJson(await storage.read(headKey))).data;
    const { queueId, next: sequence } = head ?? {
      queueId: newId(),
      next: Math.max(0, ...(shown?.entries ?? []).map((other) => other.sequence)) + 1,
    };
    // The counter moves first: a kill before the entry is stored skips a number and never reuses one.
    await storage.write(headKey, JSON.stringify({ queueId, next: sequence + 1 }));
    const updatedAt = toInstant(now());
    return { format: ENTRY_FORMAT, saveId: newId(), queueId, sequence, updatedAt, ...entry };
  }

  /** The mirror is updated once, however much `work` changes and wherever it fails. */
  const changing = (work: () => Promise<void>): Promise<void> =>
    editing(() => work().finally(publish));

  return {
    load: () =>
      editing(async () => {
        const keys = await storage.keys(entryPrefix(account));
        // One that cannot be read must cost no other.
        const texts = await storage
          .readMany(keys)
          .catch(() => Promise.all(keys.map((key) => storage.read(key).catch(() => ''))));
        const present = new Set(keys);
        known = new Map([...known].filter(([key]) => present.has(key)));
        keys.forEach((key, index) => note(key, texts[index] ?? null));
        return publish();
      }),

    stamp: (entry) => editing(() => stamp(entry)),
    add: (entry) =>
      changing(async () => {
        const stored = await stamp(entry);
        await write(`${entryPrefix(account)}${sortable(stored.sequence)}:${stored.saveId}`, stored);
      }),

    settle: (sent, results) =>
      changing(async () => {
        const outcomes = sent.map((entry, index) => {
          const { error, skipped } = results[index] ?? {};
          return { entry, error, rest: skipped && leftOver(entry, skipped) };
        });
        // Removing comes first, since it makes the room that parking may need.
        await remove(
          outcomes.flatMap(({ entry, error, rest }) => (error || rest ? [] : entry.key)),
        );
        for (const { entry, error, rest } of outcomes) {
          if (error) await amend(entry.key, () => ({ parked: error }));
          // One write turns the entry into what is left of it, so a kill loses neither part.
          else if (rest)
            await amend(entry.key, () => ({
              ...rest,
              ...asNew(),
              // What a replay leaves keeps its first rank.
              receipt: entry.receipt,
              parked: { code: SKIPPED_MARKS, message: '' },
            }));
        }
      }),

    retry: (key, change) =>
      changing(() =>
        // One that is in line already may be on its way, and must stay what the server gets.
        amend(key, ({ parked }) =>
          parked ? { parked: undefined, ...(change && { change, format: ENTRY_FORMAT }) } : {},
        ),
      ),
    replace: (key, entry) =>
      changing(() =>
        amend(key, ({ parked }) => (parked ? { ...entry, ...asNew(), parked: undefined } : {})),
      ),
    amendReplays: (classId, change) =>
      changing(async () => {
        for (const key of await storage.keys(replayPrefix(account))) {
          if (known.get(key)?.entry?.classId !== classId) continue;
          await amend(key, change);
        }
      }),
    discard: (key) => changing(() => remove([key])),
  };
}
