import { holds, LEADERS, type Day, type Observation, type Page } from '@sunday-school/core';
import { randomUUID } from 'node:crypto';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inOwnClasses, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { findPeople } from '../../access/people';
import { noteInLedger, readNote } from '../../db/ledger';
import { readPage, type PageRequest } from '../../db/paging';
import { noteDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import { memberName, membershipId } from '../../db/sql';
import { firstTime, type Write } from '../../db/write';
import { permitted, Refusal } from '../../support/refusal';
import { addQueuedPerson } from '../people/queued';
import { unhide } from '../people/withdrawn';

export type Klass = Pick<ClassRef, 'key' | 'id'>;
export type Fields = { date: Day; text: string; personId?: string | null };

function readObservations(
  db: Db,
  page: PageRequest,
  which: Expression<SqlBool>,
): Promise<Page<Observation>> {
  const rows = db
    .selectFrom('observations')
    .innerJoin('classes', 'classes.key', 'observations.classKey')
    .leftJoin('people', 'people.key', 'observations.personKey')
    .select([
      'observations.id',
      'saveId',
      'date',
      'text',
      'contact',
      'classes.id as classId',
      'people.id as personId',
      'fullName as personName',
    ])
    .select([membershipId('authorKey').as('authorId'), memberName('authorKey').as('authorName')])
    .where(which);
  const order = { by: { date: 'text', 'observations.key': 'number' }, descending: true } as const;
  return readPage(rows, page, order, (found) =>
    found.map((row) => ({ ...row, contact: !!row.contact })),
  );
}

export const listObservations = (
  db: Db,
  klass: Klass,
  page: PageRequest,
): Promise<Page<Observation>> => readObservations(db, page, sql`"classKey" = ${klass.key}`);

export const listObservationsAbout = (
  db: Db,
  member: Member,
  personKey: number,
  page: PageRequest,
): Promise<Page<Observation>> =>
  readObservations(
    db,
    page,
    sql`"personKey" = ${personKey} and ${inOwnClasses(member, 'observations')}`,
  );

export async function findObservation(
  db: Db,
  klass: Klass,
  saveId: string,
): Promise<Observation | undefined> {
  const which = sql<SqlBool>`"classKey" = ${klass.key} and "saveId" = ${saveId}`;
  return (await readObservations(db, { limit: 1 }, which)).items[0];
}

/** A contact also shows among the absentees of the person's other classes. */
function announce(
  write: Write,
  { classId, contact }: { classId: string; contact?: boolean },
): void {
  write.changed('observations', contact ? undefined : classId);
}

export const mayChange = (member: Member, { authorId }: Observation): boolean =>
  authorId === member.id || holds(member.role, LEADERS);

function requireNotFuture(member: Member, date: Day): void {
  if (date > member.today) throw new Refusal('observation_in_future');
}

async function personKeyOf(
  write: Write,
  personId: string | null | undefined,
): Promise<number | null> {
  if (!personId) return null;
  await unhide(write, { ids: [personId] });
  await addQueuedPerson(write, { personId });
  return permitted((await findPeople(write.db, write.schoolKey, [personId])).get(personId)).key;
}

export async function addObservation(
  write: Write,
  member: Member,
  klass: Klass,
  { saveId, personId, date, text, contact }: Fields & { saveId: string; contact?: boolean },
): Promise<void> {
  if (!(await firstTime(write, saveId)) || (await isBuried(write.db, member, saveId))) return;
  requireNotFuture(member, date);
  await write.db
    .insertInto('observations')
    .values({
      id: randomUUID(),
      schoolKey: write.schoolKey,
      classKey: klass.key,
      personKey: await personKeyOf(write, personId),
      authorKey: member.key,
      saveId,
      date,
      text,
      contact: contact ? 1 : 0,
    })
    .execute();
  announce(write, { classId: klass.id, contact });
}

export async function storeFields(
  write: Write,
  member: Member,
  stored: Observation,
  { date = stored.date, text = stored.text, personId }: Partial<Fields>,
  edits: string,
): Promise<void> {
  if (date !== stored.date) requireNotFuture(member, date);
  const personKey = personId === undefined ? undefined : await personKeyOf(write, personId);
  await write.db
    .updateTable('observations')
    .set({ date, text, personKey, edits })
    .where('id', '=', stored.id)
    .execute();
  announce(write, stored);
}

export async function removeObservation(
  write: Write,
  { id, ...where }: Pick<Observation, 'id' | 'classId'> & { contact?: boolean },
): Promise<void> {
  await write.db.deleteFrom('observations').where('id', '=', id).execute();
  await noteDeleted(write, id);
  announce(write, where);
}

/** The ledger's subject for a deleted observation, which neither a backup nor a phone brings back. */
export const tombstoneOf = (schoolId: string, saveId: string): string => `${schoolId} ${saveId}`;

export function buryObservation({ db, now }: Write, member: Member, saveId: string): Promise<void> {
  const subject = tombstoneOf(member.schoolId, saveId);
  return noteInLedger(db, { kind: 'observation', subject, value: 'deleted' }, now);
}

export async function isBuried(db: Db, member: Member, saveId: string): Promise<boolean> {
  return !!(await readNote(db, 'observation', tombstoneOf(member.schoolId, saveId)));
}
