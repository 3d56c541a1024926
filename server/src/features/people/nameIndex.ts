import { compareKeys, indexNames, type Candidate, type NameIndex } from '@sunday-school/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { keyIn, keysInPieces } from '../../db/sql';
import { yieldThread } from '../../support/thread';

export interface Listed extends Candidate {
  key: number;
  archived: number;
}

interface Held {
  revision: number | undefined;
  index: Promise<NameIndex<Listed>>;
}

/** Of all schools together. A larger school is indexed for each request. */
const MOST_PEOPLE_HELD = 60_000;
/** Also the longest that an erased name stays in memory. */
const HELD_MS = 10 * 60_000;

const held = new WeakMap<Db, LRUCache<string, Held>>();

function schoolsIn(db: Db): LRUCache<string, Held> {
  const schools =
    held.get(db) ??
    new LRUCache<string, Held>({
      maxSize: MOST_PEOPLE_HELD,
      ttl: HELD_MS,
      ttlAutopurge: true,
    });
  held.set(db, schools);
  return schools;
}

export const byName = (a: Pick<Listed, 'nameKey' | 'key'>, b: Listed): number =>
  compareKeys(a.nameKey, b.nameKey) || a.key - b.key;

async function readNames(db: Db, schoolKey: number): Promise<NameIndex<Listed>> {
  const everyone = db
    .selectFrom('people')
    .select('key')
    .where('schoolKey', '=', schoolKey)
    .where('mergedIntoKey', 'is', null)
    // Only the archived can be erased, and the index alone answers for the others.
    .where((eb) => eb.or([eb('archived', '=', 0), eb('erased', '=', 0)]));
  const listed = db.selectFrom('people').select(['key', 'nameKey', 'birthDate', 'archived']);
  const people: Listed[] = [];
  for (const keys of await keysInPieces(everyone))
    people.push(...(await listed.where(keyIn('key', keys)).execute()));
  people.sort((a, b) => a.archived - b.archived || byName(a, b));
  await yieldThread();
  const index = indexNames(people, ({ nameKey }) => nameKey);
  await yieldThread();
  return index;
}

/**
 * The names of a school's people, the archived last and the erased left out. Each call asks the
 * database when `people` last changed, so it is exact whichever process wrote. It is not for use
 * inside a write.
 */
export async function namesOf(db: Db, { schoolKey, schoolId }: Member): Promise<NameIndex<Listed>> {
  // The revision is read first: rows that are newer than it are only read once more.
  const { rows } = await sql<{ revision: number }>`select revision from changes
    where "schoolKey" = ${schoolKey} and topic = 'people' and scope = ''`.execute(db);
  const revision = rows[0]?.revision;
  const schools = schoolsIn(db);
  const known = schools.get(schoolId);
  if (known && known.revision === revision) return known.index;
  // A screen of requests asks several times at once, and all wait for one reading.
  const entry = { revision, index: readNames(db, schoolKey) };
  schools.set(schoolId, entry, { size: 1 });
  try {
    const index = await entry.index;
    if (schools.peek(schoolId) === entry)
      schools.set(schoolId, { ...entry }, { size: index.items.length + 50 });
    return index;
  } catch (error) {
    schools.delete(schoolId);
    throw error;
  }
}
