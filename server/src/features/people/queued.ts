import { dayIn } from '@sunday-school/core';
import { ownPerson, type PersonRow } from '../../access/people';
import { readNote } from '../../db/ledger';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { digest } from '../../support/secrets';
import { pauseEnrolments } from '../enrollments/enrol';
import { erasePerson } from './erasure';
import { insertPerson } from './records';

/* After a restore, a phone may bring a person whom only the ledger remembers. */

export async function erasedAt(db: Db, personId: string): Promise<number | undefined> {
  const note = await readNote(db, 'erased', digest(personId));
  return note?.value === 'person' ? note.version : undefined;
}

/**
 * Creates a person under a phone's id, and gives their key; nothing where the id is taken or there is
 * no name. Someone who was erased becomes the nameless stand-in, and an erasure that is due stays so.
 */
export async function addQueuedPerson(
  write: Write,
  { personId, fullName }: { personId: string; fullName?: string },
): Promise<number | undefined> {
  const { db, schoolKey } = write;
  const erased = await erasedAt(db, personId);
  if (!erased && !fullName) return undefined;
  const details = { fullName: erased ? '' : (fullName ?? '') };
  if (!(await insertPerson(write, personId, details, ''))) return undefined;
  const person = await ownPerson(db, schoolKey, personId);
  if (erased) await erasePerson({ ...write, now: erased }, person);
  const eraseAt = erased ? 0 : Number((await readNote(db, 'eraseAt', personId))?.value);
  if (eraseAt) await db.updateTable('people').set({ eraseAt }).where('id', '=', personId).execute();
  return person.key;
}

/** Ends the enrolments that an erased person has just been given, as their erasure did. */
export async function endAtErasure(write: Write, { id, key }: PersonRow): Promise<void> {
  const { timeZone } = await write.db
    .selectFrom('schools')
    .select('timeZone')
    .where('key', '=', write.schoolKey)
    .executeTakeFirstOrThrow();
  const now = Math.min(write.now, (await erasedAt(write.db, id)) ?? write.now);
  await pauseEnrolments({ ...write, now }, key, dayIn(timeZone, now));
}
