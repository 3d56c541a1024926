import { randomUUID } from 'node:crypto';
import { fingerprint, isSameValue } from '@sunday-school/core';
import { Conflict, Refusal } from '../support/refusal';
import { digest } from '../support/secrets';
import type { Db, Tables } from './schema';
import type { Write } from './write';

/* A request whose answer was lost comes again, perhaps corrected. Its `id` tells which it repeats. */

type Memory = Omit<Tables['repeats'], 'schoolKey' | 'id'>;

function digestOf(fields: object): string {
  const given = Object.entries(fields).filter(([, value]) => value != null);
  return digest(given.map(([name, value]) => name + fingerprint(value)).join());
}

function recall(db: Db, schoolKey: number, id: string): Promise<Memory | undefined> {
  return db
    .selectFrom('repeats')
    .select(['byKey', 'requests', 'outcome', 'deleted'])
    .where('schoolKey', '=', schoolKey)
    .where('id', '=', id)
    .executeTakeFirst();
}

async function remember({ db, schoolKey }: Write, ids: string[], memory: Memory): Promise<void> {
  if (ids.length === 0) return;
  await db
    .insertInto('repeats')
    .values(ids.map((id) => ({ ...memory, schoolKey, id })))
    .onConflict((conflict) => conflict.columns(['schoolKey', 'id']).doUpdateSet(memory))
    .execute();
}

export interface Creation<Stored> {
  id: string | undefined;
  /** The request without its id. */
  request: object;
  /** Gives nothing where the id is taken already. */
  insert(id: string): Promise<unknown>;
  /** Refuses a record that the caller may not see. */
  read(id: string): Promise<Stored>;
  /** Makes the record what this request says, as if it had come first. */
  replace(stored: Stored): Promise<unknown>;
  /** Whether it has reached others, and can no longer be corrected. */
  isOut?(stored: Stored): boolean;
}

/**
 * Creates a record once. The same request again changes nothing. Another replaces the record while
 * that is still the caller's alone, and is otherwise refused with what is stored.
 */
export async function createOnce<Stored extends object>(
  write: Write,
  caller: { key: number },
  { id: given, request, insert, read, replace, isOut }: Creation<Stored>,
): Promise<Stored> {
  const id = given ?? randomUUID();
  const known = given ? await recall(write.db, write.schoolKey, id) : undefined;
  if (known?.deleted) throw new Refusal('deleted_meanwhile');
  const asked = digestOf(request);
  const earlier = known?.requests.split(' ') ?? [];

  if (known || !(await insert(id))) {
    const stored = await read(id);
    const holdsIt = Object.entries(request).every(([name, value]) =>
      isSameValue(stored[name as keyof Stored], value),
    );
    if (known ? asked === earlier.at(-1) : holdsIt) return stored;
    // A request that was corrected since may be a stray copy, which must not undo the correction.
    const mayReplace =
      known?.byKey === caller.key &&
      known.outcome === digestOf(stored) &&
      !earlier.includes(asked) &&
      !isOut?.(stored);
    if (!mayReplace) throw new Conflict('stored_differently', stored);
    await replace(stored);
  }
  const stored = await read(id);
  await remember(write, given ? [id] : [], {
    byKey: caller.key,
    requests: [...earlier, asked].join(' '),
    outcome: digestOf(stored),
    deleted: 0,
  });
  return stored;
}

/** Does what makes no record of its own once. Another request under its id is refused with the first. */
export async function doOnce(
  write: Write,
  caller: { key: number },
  { id, ...request }: { id?: string },
  work: () => Promise<unknown>,
): Promise<void> {
  const known = id ? await recall(write.db, write.schoolKey, id) : undefined;
  const requests = digestOf(request);
  if (known?.requests === requests) return;
  if (known) {
    const isOwn = known.byKey === caller.key && known.outcome.startsWith('{');
    throw new Conflict('stored_differently', isOwn ? JSON.parse(known.outcome) : undefined);
  }
  await work();
  const outcome = JSON.stringify(request);
  await remember(write, id ? [id] : [], { byKey: caller.key, requests, outcome, deleted: 0 });
}

/** Keeps that records were deleted, so that a late request neither revives them nor reads as forbidden. */
export function noteDeleted(write: Write, ...ids: string[]): Promise<void> {
  return remember(write, ids, { byKey: 0, requests: '', outcome: '', deleted: 1 });
}

export async function wasDeleted(db: Db, schoolKey: number, id: string): Promise<boolean> {
  return !!(await recall(db, schoolKey, id))?.deleted;
}

/** A digest of a name and a birth date could be guessed, so it goes when they do. */
export async function forgetRequests({ db, schoolKey }: Write, id: string): Promise<void> {
  await db.deleteFrom('repeats').where('schoolKey', '=', schoolKey).where('id', '=', id).execute();
}
