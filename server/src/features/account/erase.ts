import { randomUUID } from 'node:crypto';
import { fold, type Day } from '@sunday-school/core';
import type { PersonRow } from '../../access/people';
import { forgetTries } from '../../access/throttle';
import type { Db, Tables } from '../../db/schema';
import { insertAll } from '../../db/sql';
import type { Write } from '../../db/write';
import { digest } from '../../support/secrets';
import { readUser } from '../auth/accounts';
import { editPerson } from '../people/edit';

/** Notes an erasure by a digest of the id, which names nobody once the row is gone. */
async function recordErasure(
  db: Db,
  kind: Tables['erasures']['kind'],
  subjectId: string,
  now: number,
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('erasures')
    .values({ id, kind, subjectHash: digest(subjectId), erasedAt: now })
    .execute();
  return id;
}

/**
 * Erases an account whose membership has ended: its sessions, tokens, answers and what it told the
 * secretary. The memberships stay, empty, as the author of what the user wrote.
 */
export async function eraseUser(db: Db, userKey: number, now: number): Promise<string> {
  const user = await readUser(db, userKey);
  const theirs = db.selectFrom('memberships').select('key').where('userKey', '=', userKey);
  await db
    .updateTable('submissions')
    .set({ answers: null, score: null, membershipKey: null })
    .where('membershipKey', 'in', theirs)
    .execute();
  await db
    .updateTable('decisions')
    .set({ personKey: null })
    .where('membershipKey', 'in', theirs)
    .execute();
  await db
    .updateTable('memberships')
    .set({
      userKey: null,
      personKey: null,
      searchKey: '',
      rejectReason: null,
      birthDate: null,
      note: null,
    })
    .where('userKey', '=', userKey)
    .execute();
  await forgetTries(db, { signInAccount: user.email, joinAccount: userKey });
  const sessions = await db
    .deleteFrom('sessions')
    .where('userKey', '=', userKey)
    .returning('tokenHash')
    .execute();
  await insertAll(
    db,
    'erasures',
    sessions
      .map(({ tokenHash }) => digest(tokenHash))
      .map((id) => ({
        id,
        kind: 'session' as const,
        subjectHash: id,
        erasedAt: now,
      })),
  );
  await db.deleteFrom('users').where('key', '=', userKey).execute();
  return recordErasure(db, 'user', user.id, now);
}

export async function eraseSchool(
  db: Db,
  school: { key: number; id: string },
  now: number,
): Promise<void> {
  await db.deleteFrom('schools').where('key', '=', school.key).execute();
  await recordErasure(db, 'school', school.id, now);
}

export async function wasErased(
  db: Db,
  kind: Tables['erasures']['kind'],
  id: string,
): Promise<boolean> {
  const notes = db.selectFrom('erasures').select('id').where('kind', '=', kind);
  return !!(await notes.where('subjectHash', '=', digest(id)).executeTakeFirst());
}

/** Erases a person's details, and those of everyone merged into them. Their marks still count. */
export async function erasePerson(
  write: Write,
  person: PersonRow,
  standIn: string,
  today: Day,
): Promise<void> {
  const blank = { fullName: standIn, birthDate: null, phone: null };
  await editPerson(write, person, { ...blank, archived: true }, today);
  await write.db
    .updateTable('people')
    .set({ erased: 1, eraseAt: null })
    .where('key', '=', person.key)
    .execute();
  const merged = await write.db
    .updateTable('people')
    .set({ ...blank, nameKey: fold(standIn), erased: 1 })
    .where('schoolKey', '=', write.schoolKey)
    .where('mergedIntoKey', '=', person.key)
    .returning('id')
    .execute();
  for (const { id } of [person, ...merged]) await recordErasure(write.db, 'person', id, write.now);
  write.changed('observations');
}
