import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { failedWith } from '../api/failure';
import { removeAll, storage } from '../kv';
import { bytesOf } from '../kv/room';
import { ESSENTIAL, freshnessOf, READS, type ReadKey } from './reads';

/** Browsers hold 5.2 MB and Android 6 MB. The rest is left to the queue and the drafts. */
const MOST_BYTES = 4_000_000;
/** Android cannot read back an entry of more than about 2 MB. */
const LARGEST_ENTRY_BYTES = 1_800_000;
/** How many of the answers that are merely nice to have, such as single sheets, are kept. */
const MOST_EXTRAS = 60;
const TICK_MS = 30_000;
const MEMORY_MS = 5 * 60_000;

/** Raise it when a kept answer changes its shape. The cache is then fetched anew. */
const FORMAT = 1;

interface Kept {
  format: number;
  key: ReadKey;
  data: unknown;
  at: number;
}

/** Each is read by itself, so that one which cannot be read costs no other. */
async function readKept(name: string): Promise<{ name: string; value?: Kept; size: number }> {
  try {
    const text = (await storage.read(name)) ?? '';
    return { name, value: JSON.parse(text) as Kept, size: bytesOf(name) + bytesOf(text) };
  } catch {
    return { name, size: 0 };
  }
}

export class StorageFull extends Error {
  override name = 'StorageFull';
}

/** The server's answers for one account: in memory, and those worth it on disk, each by itself. */
export interface ServerCache {
  client: QueryClient;
  /** Resolves once all that was put in so far is on disk, or has failed to get there. */
  flushed(): Promise<unknown>;
  /** Runs a write that matters more than the cache. If storage is full, the cache makes way. */
  makingRoom(write: () => Promise<void>): Promise<void>;
  /** Drops answers from memory and disk. Screens that show them fetch again. */
  forget(which: (key: readonly unknown[]) => boolean): void;
  /** Stops keeping answers, and removes those on disk. */
  wipe(): Promise<void>;
}

export async function openCache(account: string): Promise<ServerCache> {
  const prefix = `cache:${account}:`;
  const onDisk = new Map<string, { size: number; worth: number; at: number }>();
  let writes: Promise<unknown> = Promise.resolve();
  const inTurn = (write: () => Promise<void>): void =>
    void (writes = writes.then(write).catch(() => undefined));

  const queryCache: QueryCache = new QueryCache({
    onError(error, query) {
      // What the user may no longer see must not stay on the screen.
      if (!failedWith(error, 'forbidden')) return;
      query.setState({ data: undefined });
      drop(prefix + query.queryHash);
    },
  });
  const client = new QueryClient({
    queryCache,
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
    const { keep: kept, ticks } = freshnessOf([name]);
    if (kept) client.setQueryDefaults([name], { gcTime: Infinity });
    if (ticks) client.setQueryDefaults([name], { staleTime: 0, refetchInterval: TICK_MS });
  }

  function drop(name: string): void {
    if (onDisk.delete(name)) inTurn(() => storage.remove(name));
  }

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

  function keep({ queryKey, queryHash, state }: Query): void {
    const { keep: worth } = freshnessOf(queryKey);
    if (!worth) return;
    const name = prefix + queryHash;
    const text = JSON.stringify({
      format: FORMAT,
      key: queryKey,
      data: state.data,
      at: state.dataUpdatedAt,
    });
    const size = bytesOf(name) + bytesOf(text);
    if (size > LARGEST_ENTRY_BYTES) return drop(name);
    onDisk.set(name, { size, worth, at: state.dataUpdatedAt });
    // Room is made first, so that the cache is never over its bound, even between two writes.
    trim();
    if (onDisk.has(name)) inTurn(() => storage.write(name, text));
  }

  const names = await storage.keys(prefix).catch(() => []);
  for (const { name, value, size } of await Promise.all(names.map(readKept))) {
    const worth = value?.format === FORMAT && freshnessOf(value.key)?.keep;
    if (worth) {
      client.setQueryData(value.key, value.data, { updatedAt: value.at });
      onDisk.set(name, { size, worth, at: value.at });
    } else {
      inTurn(() => storage.remove(name));
    }
  }
  trim();
  // However recent it looks by this phone's clock, what comes from disk is checked again.
  void client.invalidateQueries({ refetchType: 'none' });

  const stopKeeping = queryCache.subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') keep(event.query as Query);
  });

  return {
    client,
    flushed: () => writes,
    makingRoom: (write) =>
      write().catch(async () => {
        // The lesser answers go first, since the registers are what a teacher needs offline.
        for (const most of [2, ESSENTIAL - 1]) {
          for (const [name, { worth }] of onDisk) if (worth <= most) drop(name);
          await writes;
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
    forget(which) {
      const predicate = ({ queryKey }: Query): boolean => which(queryKey);
      for (const { queryHash } of queryCache.findAll({ predicate })) drop(prefix + queryHash);
      void client.resetQueries({ predicate });
    },
    async wipe() {
      stopKeeping();
      client.clear();
      await writes;
      await removeAll(prefix);
    },
  };
}
