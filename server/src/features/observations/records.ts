import { holds, LEADERS, type Day, type Observation, type Page } from '@sunday-school/core';
import { randomUUID } from 'node:crypto';
import type { ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { findPeople } from '../../access/people';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db } from '../../db/schema';
import { memberName, membershipId } from '../../db/sql';
import { firstTime, type Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { permitted, Refusal } from '../../support/refusal';
import { unhide } from '../people/withdrawn';

type Klass = Pick<ClassRef, 'key' | 'id'>;
type Fields = { date: Day; text: string; personId?: string | null };
type Edit = Partial<Fields> & { was?: Record<string, unknown> };

export function listObservations(
  db: Db,
  klass: Klass,
  page: PageRequest,
  saveId?: string,
): Promise<Page<Observation>> {
  let rows = db
    .selectFrom('observations')
    .leftJoin('people', 'people.key', 'observations.personKey')
    .select([
      'observations.id',
      'saveId',
      'date',
      'text',
      'people.id as personId',
      'fullName as personName',
    ])
    .select([membershipId('authorKey').as('authorId'), memberName('authorKey').as('authorName')])
    .where('classKey', '=', klass.key);
  if (saveId) rows = rows.where('saveId', '=', saveId);
  const order = { by: { date: 'text', 'observations.key': 'number' }, descending: true } as const;
  return readPage(rows, page, order, (found) =>
    found.map((row) => ({ ...row, classId: klass.id })),
  );
}

export async function findObservation(
  db: Db,
  klass: Klass,
  saveId: string,
): Promise<Observation | undefined> {
  return (await listObservations(db, klass, { limit: 1 }, saveId)).items[0];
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
  return permitted((await findPeople(write.db, write.schoolKey, [personId])).get(personId)).key;
}

export async function addObservation(
  write: Write,
  member: Member,
  klass: Klass,
  { saveId, personId, date, text }: Fields & { saveId: string },
): Promise<void> {
  if (!(await firstTime(write, saveId))) return;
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
    })
    .execute();
  write.changed('observations', klass.id);
}

export async function editObservation(
  write: Write,
  member: Member,
  stored: Observation,
  edit: Edit,
): Promise<void> {
  const { date = stored.date, text = stored.text, personId } = requireNoClash(stored, edit);
  if (date !== stored.date) requireNotFuture(member, date);
  const personKey = personId === undefined ? undefined : await personKeyOf(write, personId);
  await write.db
    .updateTable('observations')
    .set({ date, text, personKey })
    .where('id', '=', stored.id)
    .execute();
  write.changed('observations', stored.classId);
}

export async function editQueuedObservation(
  write: Write,
  member: Member,
  klass: Klass,
  { saveId, of, ...edit }: Edit & { saveId: string; of: string },
): Promise<void> {
  if (!(await firstTime(write, saveId))) return;
  const stored = await findObservation(write.db, klass, of);
  if (!stored) throw new Refusal('no_observation');
  if (!mayChange(member, stored)) throw new Refusal('not_the_author');
  await editObservation(write, member, stored, edit);
}
