import { randomUUID } from 'node:crypto';
import { chunks, fold } from '@sunday-school/core';
import { bit } from '../../db/schema';
import type { Someone } from './identify';
import { pack, type Packed } from './packed';
import type { ImportPlan } from './plan';
import type { KnownPerson } from './snapshot';

/** A person's place in `Orders.keys`. */
type Slot = number;

/** What a plan stores, worked out so far that little is left to do while the write lock is held. */
export interface Orders {
  /** The key of each person of the file, or 0 for a new one. */
  keys: Int32Array;
  /** Those who are new or have new details. */
  people: Packed<[Slot, Omit<KnownPerson, 'key' | 'erased' | 'mergedIntoKey'>][]>[];
  /** Digests of rows that led to someone else before. */
  forgotten: Packed<string[]>[];
  digests: Packed<[string, Slot][]>[];
  /** A class without a `key` is new. */
  intakes: { id: string; key?: number; name: string; people: Slot[] }[];
}

const ROWS_IN_PIECE = 125;

const inPieces = <T>(rows: T[]): Packed<T[]>[] => chunks(rows, ROWS_IN_PIECE).map(pack);

export function ordersOf({ outcomes, intakes, known }: ImportPlan): Orders {
  const slots = new Map(outcomes.map(({ who }, slot) => [who, slot]));
  const slotOf = (who: Someone): Slot => slots.get(who) ?? -1;
  // An index takes its entries much faster in order. The same goes for the digests.
  const ids = outcomes.map(() => randomUUID()).sort();
  const people = outcomes.flatMap(({ who, details, archived, hasNewDetails }, slot) => {
    if (who.stored && !hasNewDetails) return [];
    const id = who.stored?.id ?? ids[slot]!;
    const row = { id, ...details, nameKey: fold(details.fullName), archived: bit(archived) };
    return [[slot, row] satisfies [Slot, unknown]];
  });
  const latest = new Map<string, Someone>();
  for (const { who } of outcomes) {
    for (const { digest, idDigest } of who.lines) {
      latest.set(digest, who);
      if (idDigest) latest.set(idDigest, who);
    }
  }
  const fresh = [...latest]
    .filter(([digest, { stored }]) => !stored || known.imported.get(digest) !== stored.key)
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return {
    keys: Int32Array.from(outcomes, ({ who }) => who.stored?.key ?? 0),
    people: inPieces(people),
    forgotten: inPieces(fresh.map(([digest]) => digest).filter((one) => known.imported.has(one))),
    digests: inPieces(fresh.map(([digest, who]): [string, Slot] => [digest, slotOf(who)])),
    intakes: intakes.map(({ klass, name, people }) => ({
      id: klass?.id ?? randomUUID(),
      key: klass?.key,
      name,
      people: people.map(slotOf),
    })),
  };
}

/** Rather more than a row takes besides its name, with its digests and index entries. */
const BYTES = { person: 500, enrolment: 250, klass: 500 };

export function bytesOf({ outcomes, intakes }: ImportPlan): number {
  let bytes = 0;
  for (const { who, details, hasNewDetails } of outcomes)
    if (!who.stored || hasNewDetails)
      bytes += BYTES.person + 2 * Buffer.byteLength(details.fullName);
  for (const { klass, people } of intakes)
    bytes += (klass ? 0 : BYTES.klass) + people.length * BYTES.enrolment;
  return bytes;
}
