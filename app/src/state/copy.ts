import type { Me } from '@sunday-school/core';
import type { StoreApi } from 'zustand';
import type { Storage } from '../kv';
import { ME, openCache, standingOf, type ServerCache } from './cache';
import { draftPrefix, openDrafts, type DraftKeeper, type DraftsShown } from './drafts';
import { cachePrefix } from './kept';
import { followChanges, type OnChanges } from './liveUpdates';
import { EMPTY_OUTBOX, type Outbox, type OutboxShown } from './outbox';
import { isWaiting, type Entry, type NewEntry } from './outbox/entries';
import { createJournal } from './outbox/journal';
import { createQueue, entryPrefix } from './outbox/queue';
import { createRecovery, shedding } from './outbox/recovery';
import type { Parts } from './parts';
import { keepTrying } from './retrying';
import { heldRegister, serveLists } from './registers';
import { createWriter, type Writer } from './writer';

/** All that a phone holds of its user's school, and what keeps it current. */
export interface Copy extends Pick<Writer, 'watch' | 'checkClass'> {
  /** The cache of the present standing. */
  cache(): ServerCache;
  outbox: Outbox;
  drafts: DraftKeeper;
  /**
   * After a change that was made online: resolves once the class's register is current. It also
   * resolves if the register cannot be fetched now, since the change itself was made.
   */
  refreshClass(classId: string): Promise<void>;
  /** Makes another account's entries this one's, and sends them. */
  takeOver(entries: Entry[]): Promise<void>;
  /** Follows the server's changes into the present cache. Returns how to stop. */
  follow(onChanges: OnChanges): () => void;
  /** Takes up what another tab did under this storage key. */
  hear(key: string): Promise<void>;
  /** Drops the school's data. The queue, the journal and the drafts stay in storage. */
  close(): Promise<void>;
}

/** Where the copy shows itself. */
export interface Mirrors {
  outbox: StoreApi<OutboxShown>;
  drafts: StoreApi<DraftsShown>;
  onNewCache(): void;
}

export async function openCopy(parts: Parts, mirrors: Mirrors): Promise<Copy> {
  const { account, storage, after } = parts;
  let cache = await openCache(parts);
  let open = true;
  const show = (shown: Partial<OutboxShown>): void => void (open && mirrors.outbox.setState(shown));

  // What the user did matters more than what the server can send again, and what is unsent most.
  const writing = (write: Storage['write']): Parts => ({
    ...parts,
    storage: { ...storage, write },
  });
  const overCache = writing((key, text) => cache.makingRoom(() => storage.write(key, text)));
  const journal = createJournal(overCache);
  const own = writing((key, text) =>
    shedding(
      () => journal.shed(cache.epoch),
      () => overCache.storage.write(key, text),
    ),
  );
  const queue = createQueue(own, show);
  const [drafts] = await Promise.all([
    openDrafts(own, mirrors.drafts, () => cache.epoch),
    // The writer's first turn reads it again.
    queue.load().catch(() => undefined),
  ]);
  const recovery = createRecovery(
    parts,
    queue,
    journal,
    () => cache,
    (resent) => show({ resent }),
  );
  const writer = createWriter(
    parts,
    queue,
    recovery,
    () => cache,
    (stuck) => stuck !== mirrors.outbox.getState().stuck && show({ stuck }),
  );

  function prepare({ client, standing }: ServerCache): void {
    serveLists(client, parts.call);
    const stop = client.getQueryCache().subscribe((event) => {
      if (!open || event.type !== 'updated' || event.query.queryKey[0] !== ME[0]) return;
      const me = event.query.state.data as Me | undefined;
      if (!me) return;
      const isFetched = event.action.type === 'success' && !event.action.manual;
      const isNews = isFetched && recovery.learn(me.epoch);
      if (standingOf(me) === standing) return void (isNews && writer.wake());
      stop();
      prepare((cache = cache.succeed(me)));
      drafts.recheck();
      writer.restart();
      mirrors.onNewCache();
    });
  }
  prepare(cache);
  writer.nudge();

  // Another tab that clears a batch tells of each entry, and one look sees them all.
  const reload = keepTrying(
    async () => {
      if ((await queue.load()).entries.some(isWaiting)) writer.nudge();
      return true;
    },
    { after },
  );
  const stops = [
    reload.stop,
    writer.stop,
    parts.onBetterChance(writer.nudge),
    // A tab that the browser suspends must not keep the others from their turn.
    parts.onLeaving(writer.giveWay),
  ];

  /** Whom an observation is about. */
  function subjectOf({ classId, change }: NewEntry): NewEntry['about'] {
    if (change.kind !== 'observation') return undefined;
    const students = heldRegister(cache.client, classId)?.students;
    return students?.find(({ personId }) => personId === change.personId);
  }

  async function takeUp(name: string): Promise<void> {
    const { client, standing, reread } = cache;
    const kept = await reread(name, writer.mayTakeUp);
    if (kept?.key[0] === 'register') writer.recheck();
    else if (kept && kept.standing !== standing) void client.invalidateQueries({ queryKey: ME });
  }

  return {
    cache: () => cache,
    drafts,
    outbox: {
      add: (entry) =>
        queue
          .add({ epoch: cache.epoch || undefined, about: subjectOf(entry), ...entry })
          .then(writer.nudge),
      retry: (key, change) => queue.retry(key, change).then(writer.nudge),
      replace: (key, entry) => queue.replace(key, entry).then(writer.nudge),
      // The change itself was made, so what storage refuses now is left to the writer's tries.
      record: (takeBack) => recovery.record(takeBack).catch(writer.wake),
      hasJournal: async () => (await journal.list()).length > 0,
      forgetJournal: recovery.forget,
      discard: queue.discard,
      nudge: writer.nudge,
      drain: writer.drain,
    },
    takeOver: (entries) => journal.takeOver(entries).finally(reload.nudge),
    watch: writer.watch,
    checkClass: writer.checkClass,
    refreshClass: (classId) => writer.checkClass(classId).catch(() => undefined),
    follow: (onChanges) => followChanges(parts, cache.client, writer.recheck, onChanges),
    async hear(key) {
      if (key.startsWith(entryPrefix(account))) reload.nudge();
      else if (key.startsWith(draftPrefix(account))) await drafts.reread(key);
      else if (key.startsWith(cachePrefix(account))) await takeUp(key);
    },
    close() {
      show(EMPTY_OUTBOX);
      open = false;
      stops.forEach((stop) => stop());
      return cache.wipe();
    },
  };
}
