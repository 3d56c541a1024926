import type { Me } from '@sunday-school/core';
import { Failure } from '../../api/failure';
import { createLock } from '../../kv/lock';
import { ME, StorageFull, type ServerCache } from '../cache';
import type { Parts } from '../parts';
import { heldRegister, isRollTaker } from '../registers';
import {
  awaitedPeople,
  predatesRestore,
  type ChangeOf,
  type Entry,
  type NewEntry,
  type StoredEntry,
} from './entries';
import { observationOf, withoutMarks, withoutPeople } from './forgetting';
import type { Journal } from './journal';
import type { Queue } from './queue';
import type { Filed } from './records';
import type { Receipt } from './sender';

/** Something that was taken back online, with the server's receipt if it changed anything. */
export interface TakeBack extends Pick<NewEntry, 'classId' | 'className'> {
  change: ChangeOf<'redo'>;
  receipt?: string;
}

/** When entries go into the journal, come out of it again, and are forgotten. */
export interface Recovery {
  /**
   * The server has named its epoch. A restore ends every sign-in, so this one never has another.
   * True the first time.
   */
  learn(epoch: string): boolean;
  /** The queue, and those of it that may go now. After a restore, the journal is put first. */
  lineUp(): Promise<{ entries: Entry[]; waiting: Entry[] }>;
  /** Moves what the server applied from the queue to the journal, and parks the rest. */
  settle(receipt: Pick<Receipt, 'sent' | 'results'>): Promise<void>;
  record(takeBack: TakeBack): Promise<void>;
  /** The classes that the journal holds something of. */
  classes(): Promise<string[]>;
  /** Forgets these classes, what is old, and the people whom the registers list as erased. */
  tidy(lost: string[]): Promise<void>;
  /**
   * Phones come back in any order, so an entry may name a newcomer whom another has yet to bring
   * back. This puts those in line whose people are there now, and says whether there were any.
   */
  resume(): Promise<boolean>;
  /** Forgets everything if the server says that the user takes no rolls. */
  checkMembership(signal: AbortSignal): Promise<void>;
  /** Forgets everything but what a restore has made the only copy. */
  forget(): Promise<void>;
}

/** A sign-out waits this long to hear whether the server was restored. */
const BRIEF_MS = 3_000;

/** Runs a write for which the journal's oldest records make way. */
export async function shedding(
  shed: () => Promise<boolean>,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (!(error instanceof StorageFull && (await shed()))) throw error;
    await shedding(shed, write);
  }
}

export function createRecovery(
  { call, after }: Pick<Parts, 'call' | 'after'>,
  queue: Queue,
  journal: Journal,
  cacheNow: () => ServerCache,
  onReplay: (count: number) => void,
): Recovery {
  let epoch: string | undefined;
  let isRequeued = false;
  let isTold = false;
  /** For each class, the erased people that its records are known to be rid of. */
  const scrubbed = new Map<string, string>();
  /** For each parked entry, the people with whom it was last tried, so that it is not tried for ever. */
  const tried = new Map<string, string>();
  const unrecorded = new Set<TakeBack>();
  const serially = createLock();

  async function askServer(signal?: AbortSignal): Promise<Me> {
    const me = await call('getMe', undefined, { signal });
    // Whatever else answers in the server's place knows no user.
    if (!me.user) throw new Failure('offline');
    epoch = me.epoch;
    const { client, epoch: cached = epoch } = cacheNow();
    if (cached !== epoch) client.setQueryData(ME, me);
    return me;
  }

  /** What is on disk may be from an earlier sign-in, so only the server's word counts. */
  const sureEpoch = async (): Promise<string> => epoch ?? (await askServer()).epoch;

  async function keep(entries: StoredEntry[], now: string): Promise<void> {
    for (const { classId } of entries) scrubbed.delete(classId);
    await shedding(
      () => journal.shed(now, entries),
      () => journal.keep(entries, now),
    );
  }

  async function scrub(classIds: string[]): Promise<void> {
    for (const classId of new Set(classIds)) {
      const erased = heldRegister(cacheNow().client, classId)?.erased;
      if (!erased || scrubbed.get(classId) === erased.join()) continue;
      await journal.amend(classId, (entry) => withoutPeople(entry, erased));
      await queue.amendReplays(classId, (entry) => withoutPeople(entry, erased));
      scrubbed.set(classId, erased.join());
    }
  }

  const recordAll = (): Promise<void> =>
    serially('record', async () => {
      for (const takeBack of unrecorded) {
        const { receipt, ...made } = takeBack;
        const { of } = made.change;
        const now = epoch ?? cacheNow().epoch ?? '';
        if (of)
          await journal.amend(made.classId, (one) => (observationOf(one) === of ? undefined : one));
        if (receipt)
          await keep([{ ...(await queue.stamp({ ...made, epoch: now })), receipt }], now);
        unrecorded.delete(takeBack);
      }
    });

  const classes = async (): Promise<string[]> => [
    ...new Set((await journal.list()).map(({ classId }) => classId)),
  ];

  async function lineUp(): ReturnType<Recovery['lineUp']> {
    // A storage that stays full must not hold up the sending that would empty it.
    await recordAll().catch(() => undefined);
    const known = epoch;
    const { count = 0, left = undefined } =
      known === undefined || isRequeued ? {} : await journal.requeue(known);
    isRequeued = known !== undefined && !left;
    if (count > 0 && !isTold) onReplay(count);
    isTold ||= count > 0;
    const { entries } = await queue.load();
    const waiting = entries.filter(({ parked }) => !parked);
    if (known === undefined && waiting.length > 0) return sureEpoch().then(lineUp);
    if (!left) return { entries, waiting };
    // Where not one replay fits, only sending the newer entries can make room.
    const earlier = waiting.filter(({ order = Infinity }) => order < left.order);
    return { entries, waiting: earlier.length > 0 ? earlier : waiting };
  }

  return {
    learn(named) {
      const isNews = epoch !== named;
      epoch = named;
      return isNews;
    },
    lineUp,
    classes,

    async settle({ sent, results }) {
      const now = await sureEpoch();
      const applied = sent.flatMap((entry, index) => {
        const { error, skipped, receipt = entry.receipt } = results[index] ?? {};
        return error ? [] : { ...withoutMarks(entry, skipped), receipt };
      });
      const fits = (): Promise<boolean> =>
        keep(applied, now).then(
          () => true,
          (error: unknown) => (error instanceof StorageFull ? false : Promise.reject(error)),
        );
      // The journal comes first, so a kill loses nothing, unless the queue itself fills the storage.
      const isKept = await fits();
      await queue.settle(sent, results);
      if (!isKept) await fits();
      await scrub(applied.map(({ classId }) => classId));
    },

    record(takeBack) {
      unrecorded.add(takeBack);
      return recordAll();
    },

    async tidy(lost) {
      const records = await journal.list();
      const isSpent = (record: Filed): boolean =>
        lost.includes(record.classId) || journal.isOld(record);
      if (records.some(isSpent)) {
        const now = await sureEpoch();
        await journal.drop((record) => record.epoch === now && isSpent(record));
      }
      const { entries } = await queue.load();
      await scrub([...records, ...entries].map(({ classId }) => classId));
    },

    async resume() {
      const { client, epoch: now } = cacheNow();
      let isAny = false;
      for (const entry of now ? (await queue.load()).entries : []) {
        const students = heldRegister(client, entry.classId)?.students ?? [];
        const back = awaitedPeople(entry)
          .filter((id) => students.some(({ personId }) => personId === id))
          .join();
        if (!back || !predatesRestore(entry, now) || tried.get(entry.key) === back) continue;
        await queue.retry(entry.key);
        tried.set(entry.key, back);
        isAny = true;
      }
      return isAny;
    },

    async checkMembership(signal) {
      if (!(await journal.list()).some((record) => record.epoch === epoch)) return;
      // The cache may not have heard yet of an approval that let these entries through.
      if (!isRollTaker(await askServer(signal)))
        await journal.drop((record) => record.epoch === epoch);
    },

    async forget() {
      if ((await journal.list()).length === 0) return;
      const asking = new AbortController();
      const stop = after(BRIEF_MS, () => asking.abort());
      const health = await call('health', undefined, { signal: asking.signal })
        .catch(() => undefined)
        .finally(stop);
      const latest = health?.epoch ?? epoch ?? cacheNow().epoch;
      await journal.drop((record) => record.epoch === latest);
    },
  };
}
