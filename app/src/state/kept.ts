import type { Storage } from '../kv';
import { parseJson } from '../kv/json';
import { bytesOf } from '../kv/room';
import { fromFirstFormat } from './keptFirstFormat';
import type { Parts } from './parts';
import { freshnessOf, type ReadKey } from './reads';

/*
 * The stored form of the cache. Raise the format when a kept answer changes its shape, and carry the
 * old one over: a phone may be upgraded where it cannot fetch anything.
 */
const FORMAT = 2;

export interface Kept {
  /** Whose answer it is. The first format names none: its answers are those of the stored user. */
  standing?: string;
  key: ReadKey;
  data: unknown;
  at: number;
}

/** What is stored under a name. Without `kept`, it is of no use. */
export interface Found {
  name: string;
  size: number;
  kept?: Kept;
}

export const cachePrefix = (account: string): string => `cache:${account}:`;

export const writeKept = (kept: Kept): string => JSON.stringify({ format: FORMAT, ...kept });

/** Each is read by itself, so that one which cannot be read costs no other. */
async function read(storage: Storage, name: string): Promise<Found & { format?: number }> {
  const text = (await storage.read(name).catch(() => null)) ?? '';
  const stored = parseJson<Kept & { format: number }>(text);
  const kept = Array.isArray(stored?.key) && stored.data ? stored : undefined;
  return { name, size: bytesOf(name) + bytesOf(text), kept, format: kept?.format };
}

const usable = ({ name, size, kept }: Found, isReadable: boolean): Found => ({
  name,
  size,
  kept: isReadable && kept && freshnessOf(kept.key)?.keep ? kept : undefined,
});

export async function readKept(storage: Storage, name: string): Promise<Found> {
  const found = await read(storage, name);
  return usable(found, found.format === FORMAT);
}

export async function readAllKept({
  account,
  storage,
}: Pick<Parts, 'account' | 'storage'>): Promise<Found[]> {
  const names = await storage.keys(cachePrefix(account));
  const all = await Promise.all(names.map((name) => read(storage, name)));
  const carry = fromFirstFormat(all.flatMap(({ format, kept }) => (format === 1 && kept) || []));
  return all.map(({ format, ...found }) =>
    format === 1 && found.kept
      ? usable({ ...found, kept: carry(found.kept) }, true)
      : usable(found, format === FORMAT),
  );
}
