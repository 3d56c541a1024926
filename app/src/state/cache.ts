import type { Me } from '@sunday-school/core';
import { hashKey, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { failedWith } from '../api/failure';
import { bytesOf } from '../kv/room';
import { cachePrefix, readAllKept, readKept, writeKept, type Found, type Kept } from './kept';
import type { Parts } from './parts';
import { ESSENTIAL, freshnessOf, READS, type ReadKey } from './reads';

/** Browsers hold 5.2 MB and Android 6 MB. The rest is left to the queue and the drafts. */
const MOST_BYTES = 4_000_000;
/** Android cannot read back an entry of more than about 2 MB. */
const LARGEST_ENTRY_BYTES = 1_800_000;
/** How many of the answers that are merely nice to have, such as a day's list, are kept. */
const MOST_EXTRAS = 60;
const TICK_MS = 30_000;
const MEMORY_MS = 5 * 60_000;

export const ME: ReadKey = ['getMe'];
/** Until the server has said who the user is. */
export const UNKNOWN_STANDING = 'unknown';

export class StorageFull extends Error {
  override name = 'StorageFull';
}

/** What a user may see depends on this, and on nothing else of their membership. A restore changes it too. */
export function standingOf(me: Me | undefined): string {
  if (!me) return UNKNOWN_STANDING;
  const since = me.epoch ? ` ${me.epoch}` : '';
  if (!me.membership) return `none${since}`;
  const { id, status, role, personId } = me.membership;
  return `${id} ${status} ${role} ${personId}${since}`;
}

/**
 * The server's answers for one account in one standing: in memory, and those worth it on disk, each by
 * itself. A new standing gets a new cache, so a late answer lands in one that has been thrown away.
 */
export interface ServerCache {
  client: QueryClient;
  standing: string;
  /** The epoch of its revisions. Undefined until the server has said who the user is. */
  epoch?: string;
  /** Resolves once all that was put in so far is on disk, or has failed to get there. */
  flushed(): Promise<unknown>;
  /** Runs a write that matters more than the cache. If storage is full, the cache makes way. */
  makingRoom(write: () => Promise<void>): Promise<void>;
  /** Stores again what made way, and whatever storage refused. */
  refill(): Promise<unknown>;
  /** Drops answers from memory and disk. Screens that show them fetch again. */
  forget(which: (query: Query) => boolean): void;
  /** Takes up what another tab stored under this name, if `wanted` agrees. Gives what it found. */
  reread(name: string, wanted: (kept: Kept) => boolean): Promise<Kept | undefined>;
  /** Throws this cache away, on disk too, for an empty one of the new standing. */
  succeed(me: Me): ServerCache;
  /** Throws this cache away, and removes all of the account's answers from disk. */
  wipe(): Promise<void>;
}

type Disk = Pick<Parts, 'account' | 'storage'>;

function createClient(onForbidden: (query: Query) => void): QueryClient {
  const client = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (failedWith(error, 'forbidden')) onForbidden(query as Query);
      },
    }),
    defaultOptions: {
      // The network's own state is only a hint, so every request is tried.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
        gcTime: MEMORY_MS,
        refetchOnWindowFocus: false,
      },
    },
  });
  for (const name of Object.keys(READS)) {
    const { keep, ticks } = freshnessOf([name]);
    if (keep) client.setQueryDefaults([name], { gcTime: Infinity });
    if (ticks) client.setQueryDefaults([name], { staleTime: 0, refetchInterval: TICK_MS });
  }
  return client;
}

/** It removes from disk all that is not `found`, once the `earlier` cache's writes have ended. */
function createCache(
  disk: Disk,
  user: Me | undefined,
  found: Required<Found>[],
  earlier: Promise<unknown> = Promise.resolve(),
): ServerCache {
  const { storage } = disk;
  const standing = standingOf(user);
  const prefix = cachePrefix(disk.account);
  const onDisk = new Map<string, { size: number; worth: number; at: number }>();
  /** What storage has refused so far: a text to write, or null to remove. */
  const owed = new Map<string, string | null>();
  const madeWay = new Set<string>();
  let open = true;
  let isSwept = false;
  let adopting = false;
  let diskWork: Promise<unknown> = earlier;

  function serially<T>(work: () => Promise<T>): Promise<T> {
    const result = diskWork.then(work);
    diskWork = result.catch(() => undefined);
    return result;
  }

  const pay = (name: string): void =>
    void serially(async () => {
      const text = owed.get(name);
      if (text === undefined) return;
      await (text === null ? storage.remove(name) : storage.write(name, text));
      if (owed.get(name) === text) owed.delete(name);
    }).catch(() => undefined);

  const sweep = (): void =>
    void serially(async () => {
      if (isSwept || !open) return;
      await storage.removeMany((await storage.keys(prefix)).filter((name) => !onDisk.has(name)));
      isSwept = true;
    }).catch(() => undefined);

  function store(name: string, text: string | null): void {
    owed.set(name, text);
    pay(name);
  }

  function drop(name: string): void {
    if (onDisk.delete(name)) store(name, null);
  }

  // What the user may no longer see must not stay on the screen.
  const client = createClient((query) => {
    query.setState({ data: undefined });
    drop(prefix + query.queryHash);
  });
  const queryCache = client.getQueryCache();

  function trim(): void {
    const entries = [...onDisk];
    let size = entries.reduce((sum, [, entry]) => sum + entry.size, 0);
    let extras = entries.filter(([, { worth }]) => worth === 1).length;
    if (size <= MOST_BYTES && extras <= MOST_EXTRAS) return;
    for (const [name, entry] of entries.sort(([, a], [, b]) => a.worth - b.worth || a.at - b.at)) {
      if (entry.worth === ESSENTIAL || (size <= MOST_BYTES && extras <= MOST_EXTRAS)) return;
      drop(name);
      size -= entry.size;
      extras--;
    }
  }

  function keep({ queryKey, queryHash, state: { data, dataUpdatedAt: at } }: Query): void {
    const { keep: worth } = freshnessOf(queryKey);
    if (!worth || !open || adopting) return;
    const name = prefix + queryHash;
    const text = writeKept({ standing, key: queryKey as ReadKey, data, at });
    const size = bytesOf(name) + bytesOf(text);
    if (size > LARGEST_ENTRY_BYTES) return drop(name);
    onDisk.set(name, { size, worth, at });
    // Room is made first, so that the cache is never over its bound, even between two writes.
    trim();
    if (onDisk.has(name)) store(name, text);
  }

  function adopt({ name, size, kept: { key, data, at } }: Required<Found>): void {
    adopting = true;
    client.setQueryData(key, data, { updatedAt: at });
    adopting = false;
    onDisk.set(name, { size, worth: freshnessOf(key).keep ?? 0, at });
  }

  function close(): void {
    open = false;
    onDisk.clear();
    owed.clear();
    client.clear();
  }

  found.forEach(adopt);
  sweep();
  trim();
  // What was carried over from the first format is stored as it is now.
  for (const { name, kept } of found) {
    const query = queryCache.get(hashKey(kept.key));
    if (!kept.standing && query && onDisk.has(name)) keep(query as Query);
  }
  // However recent it looks by this phone's clock, what comes from disk is checked again.
  void client.invalidateQueries({ refetchType: 'none' });
  queryCache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const query = event.query as Query;
    // The answer that ends this standing is the next cache's to keep.
    if (query.queryHash !== hashKey(ME) || standingOf(query.state.data as Me) === standing)
      keep(query);
  });

  return {
    client,
    standing,
    // What release 0.1.0 kept names none.
    epoch: user && (user.epoch ?? ''),
    flushed: () => diskWork,
    refill() {
      sweep();
      for (const name of owed.keys()) pay(name);
      for (const name of madeWay) {
        const query = queryCache.get(name.slice(prefix.length));
        if (query?.state.data !== undefined && !onDisk.has(name)) keep(query as Query);
      }
      madeWay.clear();
      return diskWork;
    },
    makingRoom: (write) =>
      write().catch(async () => {
        // The lesser answers go first, since the registers are what a teacher needs offline.
        for (const most of [2, ESSENTIAL - 1]) {
          for (const [name, { worth }] of onDisk) {
            if (worth > most) continue;
            drop(name);
            madeWay.add(name);
          }
          await diskWork;
          if (
            await write().then(
              () => true,
              () => false,
            )
          )
            return;
        }
        throw new StorageFull();
      }),
    forget(predicate) {
      for (const { queryHash } of queryCache.findAll({ predicate })) drop(prefix + queryHash);
      void client.resetQueries({ predicate });
    },
    reread: (name, wanted) =>
      serially(async () => {
        const { size, kept } = await readKept(storage, name);
        // What this tab has yet to store is later than what it has just read.
        if (open && kept?.standing === standing && !owed.has(name) && wanted(kept))
          adopt({ name, size, kept });
        return kept;
      }),
    succeed(me) {
      close();
      const cache = createCache(disk, me, [], diskWork);
      cache.client.setQueryData(ME, me);
      return cache;
    },
    wipe() {
      close();
      return serially(async () => storage.removeMany(await storage.keys(prefix)));
    },
  };
}

/** The cache of the standing that the phone last knew. Whatever else is stored is removed. */
export async function openCache(disk: Disk): Promise<ServerCache> {
  const found = await readAllKept(disk).catch((): Found[] => []);
  const me = found.find(({ kept }) => kept?.key[0] === ME[0])?.kept?.data as Me | undefined;
  const standing = standingOf(me);
  const isOwn = (one: Found): one is Required<Found> =>
    !!one.kept && (one.kept.standing ?? standing) === standing;
  return createCache(disk, me, found.filter(isOwn));
}
