import { randomUUID } from 'node:crypto';
import { fold, toInstant, type Day, type Person, type PersonDetails } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import { ownPerson, type PersonRow } from '../../access/people';
import { bit, type Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { InvalidInput, Refusal } from '../../support/refusal';

export const HAS_ACCOUNT = sql<boolean>`exists (select 1 from memberships
  where memberships."personKey" = people.key and memberships.status = 'active')`;

export type Shown = Pick<
  PersonRow,
  'id' | 'fullName' | 'birthDate' | 'phone' | 'archived' | 'erased' | 'eraseAt'
>;

export function showPerson({ schoolId, role }: Member, row: Shown, hasAccount: boolean): Person {
  const { id, fullName, birthDate, phone, archived, erased, eraseAt } = row;
  return {
    id,
    schoolId,
    fullName,
    birthDate,
    phone,
    archived: archived === 1,
    hasAccount,
    erased: erased === 1,
    eraseAt: role === 'secretary' && eraseAt !== null ? toInstant(eraseAt) : null,
  };
}

export function activeMembershipOf(
  db: Db,
  personKey: number,
): Promise<{ key: number; id: string } | undefined> {
  return db
    .selectFrom('memberships')
    .select(['key', 'id'])
    .where('personKey', '=', personKey)
    .where('status', '=', sql.lit('active'))
    .executeTakeFirst();
}

export async function readPerson(db: Db, member: Member, id: string): Promise<Person> {
  const row = await ownPerson(db, member.schoolKey, id);
  return showPerson(member, row, !!(await activeMembershipOf(db, row.key)));
}

export async function requireNoAccount(db: Db, person: PersonRow): Promise<void> {
  if (await activeMembershipOf(db, person.key)) {
    throw new Refusal('person_has_account', { name: person.fullName });
  }
}

export function requirePastBirth(birthDate: Day | null | undefined, today: Day): void {
  if (birthDate && birthDate > today) throw new InvalidInput({ birthDate: { key: 'future' } });
}

/** Adds a person or, where the id is one of the school's already, returns that one unchanged. */
export async function addPerson(
  write: Write,
  { id = randomUUID(), ...details }: NewPerson & { id?: string },
  today: Day,
): Promise<PersonRow> {
  await insertPerson(write, id, details, today);
  return ownPerson(write.db, write.schoolKey, id);
}

type NewPerson = PersonDetails & { archived?: boolean };

/** False where the id is taken. */
export async function insertPerson(
  { db, schoolKey, changed }: Write,
  id: string,
  { archived = false, ...details }: NewPerson,
  today: Day,
): Promise<boolean> {
  requirePastBirth(details.birthDate, today);
  const created = await db
    .insertInto('people')
    .values({
      ...details,
      id,
      schoolKey,
      nameKey: fold(details.fullName),
      archived: bit(archived),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('key')
    .executeTakeFirst();
  changed('people');
  return !!created;
}
