import { DAY, JOURNAL_DAYS } from '@sunday-school/core';
import { bytesOf } from '../../kv/room';
import { StorageFull } from '../cache';
import type { Parts } from '../parts';
import type { StoredEntry } from './entries';
import { replayKey, replayPrefix } from './queue';
import { journalPrefix, keyOf, listRecords, pack, unpack, type Filed } from './records';

/** Five weeks of 80 classes of 25 fit, also where each character takes two bytes. */
const MOST_BYTES = 2_200_000;

/** What the server has acknowledged, kept in case a restore makes it forget. Tabs share it. */
export interface Journal {
  list(): Promise<Filed[]>;
  /** Keeps each once, in this order, as acknowledged in `epoch`. */
  keep(entries: StoredEntry[], epoch: string): Promise<void>;
  /**
   * Moves what another epoch acknowledged to the front of the queue, as far as there is room. Gives
   * how many there were, and the first that is left.
   */
  requeue(epoch: string): Promise<{ count: number; left?: Filed }>;
  /** Moves what is stored under other keys to the queue, behind its replays and before the rest. */
  takeOver(entries: (StoredEntry & { key: string })[]): Promise<void>;
  /** Rewrites a class's records. Undefined removes one. */
  amend(classId: string, change: (entry: StoredEntry) => StoredEntry | undefined): Promise<void>;
  drop(which: (record: Filed) => boolean): Promise<void>;
  /** Either clock may be wrong or jump, so a record is old only once both say so. */
  isOld(record: Filed): boolean;
  /** Gives up the oldest of what the server has in this epoch, but for `spared`. False where there is none. */
  shed(epoch: string | undefined, spared?: StoredEntry[]): Promise<boolean>;
}

export function createJournal(
  parts: Pick<Parts, 'account' | 'storage' | 'lock' | 'now' | 'serverNow'>,
): Journal {
  const { account, storage, now, serverNow = now } = parts;
  const list = (): Promise<Filed[]> => listRecords(parts);
  const remove = (records: Filed[]): Promise<void> =>
    storage.removeMany(records.map(({ key }) => key));
  const serially = <T>(work: () => Promise<T>): Promise<T> =>
    parts.lock(journalPrefix(account), work);
  const dayOf = (time: number): number => Math.floor(time / DAY);

  /** Replays count too: they come back under the order that they had. */
  async function lastOrder(records: Filed[]): Promise<number> {
    const prefix = replayPrefix(account);
    const queued = (await storage.keys(prefix)).map((key) => parseInt(key.slice(prefix.length)));
    return Math.max(records.at(-1)?.order ?? 0, ...queued);
  }

  function overBound(records: Filed[], added: number): Filed[] {
    let excess = records.reduce((sum, { bytes }) => sum + bytes, added) - MOST_BYTES;
    return records.filter(({ bytes }) => (excess -= bytes) + bytes > 0);
  }

  return {
    list,
    keep: (entries, epoch) =>
      serially(async () => {
        const all = await list();
        const records = all.filter((record) => record.epoch === epoch);
        const kept = new Set(records.map(({ saveId }) => saveId));
        const days = { phoneDay: dayOf(now()), serverDay: dayOf(serverNow()) };
        let last = await lastOrder(all);
        let added = 0;
        const texts = new Map<string, string>();
        for (const entry of entries) {
          if (kept.has(entry.saveId)) continue;
          const { saveId, classId, order = ++last } = entry;
          const text = pack({ ...entry, order });
          const label = { order, epoch, classId, saveId, ...days, bytes: bytesOf(text) };
          label.bytes += bytesOf(keyOf(account, label));
          texts.set(keyOf(account, label), text);
          kept.add(saveId);
          added += label.bytes;
        }
        await remove(overBound(records, added));
        // None may still be under way once the turn is over.
        const writes = [...texts].map(([key, text]) => storage.write(key, text));
        await Promise.allSettled(writes);
        await Promise.all(writes);
      }),

    requeue: (epoch) =>
      serially(async () => {
        const forgotten = (await list()).filter((record) => record.epoch !== epoch);
        const count = forgotten.length;
        for (const record of forgotten) {
          const text = await storage.read(record.key);
          if (text === null) continue;
          const entry = unpack(text);
          try {
            // The queue lists what cannot be read.
            await storage.write(replayKey(account, record), entry ? JSON.stringify(entry) : text);
          } catch (error) {
            if (error instanceof StorageFull) return { count, left: record };
            throw error;
          }
          await storage.remove(record.key);
        }
        return { count };
      }),

    takeOver: (entries) =>
      serially(async () => {
        let last = await lastOrder(await list());
        for (const { key, parked, ...entry } of entries) {
          // Another tab may have been first.
          if ((await storage.read(key)) === null) continue;
          const place = { order: ++last, epoch: '', saveId: entry.saveId };
          await storage.write(replayKey(account, place), JSON.stringify({ ...entry, order: last }));
          await storage.remove(key);
        }
      }),

    amend: (classId, change) =>
      serially(async () => {
        const keys = (await list()).flatMap((one) => (one.classId === classId ? one.key : []));
        const texts = await storage.readMany(keys);
        for (const [index, key] of keys.entries()) {
          const entry = unpack(texts[index]);
          if (!entry) continue;
          const next = change(entry);
          if (!next) await storage.remove(key);
          else if (pack(next) !== pack(entry)) await storage.write(key, pack(next));
        }
      }),

    drop: (which) => serially(async () => remove((await list()).filter(which))),

    isOld: ({ phoneDay, serverDay }) =>
      Math.abs(dayOf(now()) - phoneDay) > JOURNAL_DAYS &&
      Math.abs(dayOf(serverNow()) - serverDay) > JOURNAL_DAYS,

    // It takes no turn, since a write within one may be what needs the room.
    async shed(epoch, spared = []) {
      const ids = new Set(spared.map(({ saveId }) => saveId));
      const records = (await list()).filter((one) => one.epoch === epoch && !ids.has(one.saveId));
      await remove(records.slice(0, Math.ceil(records.length / 8)));
      return records.length > 0;
    },
  };
}
