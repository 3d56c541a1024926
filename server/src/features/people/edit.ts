import { fold, holds, LEADERS, type Day, type PersonDetails } from '@sunday-school/core';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import { ownPerson, requireUnerased, type PersonRow } from '../../access/people';
import { bit } from '../../db/schema';
import { enrolledBetween } from '../../db/sql';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { classesOf, pauseEnrolments, resumeEnrolments } from '../enrollments/enrol';
import { requireNoAccount, requirePastBirth } from './records';

type Edit = Partial<PersonDetails> & { archived?: boolean };

/** A teacher may not end, or take up again, an enrolment in a class that is not theirs. */
async function requireOnlyOwnClasses(
  { db }: Write,
  member: Member,
  person: PersonRow,
): Promise<void> {
  if (holds(member.role, LEADERS)) return;
  const elsewhere = await db
    .selectFrom('enrollments')
    .innerJoin('classes', 'classes.key', 'enrollments.classKey')
    .select('classes.key')
    .where('personKey', '=', person.key)
    .where('archivedOn', 'is', null)
    .where((eb) => eb.or([enrolledBetween(member.today), eb('paused', '=', 1)]))
    .where((eb) => eb.not(inOwnClasses(member, 'classes')))
    .executeTakeFirst();
  if (elsewhere) throw new Refusal('person_in_other_class', { name: person.fullName });
}

export async function editPerson(
  write: Write,
  person: PersonRow,
  { archived = person.archived === 1, ...details }: Edit,
  today: Day,
): Promise<void> {
  const { db, changed } = write;
  requireUnerased(person);
  requirePastBirth(details.birthDate, today);
  if (archived && !person.archived) {
    await requireNoAccount(db, person);
    await pauseEnrolments(write, person.key, today);
  } else if (!archived && person.archived) {
    await resumeEnrolments(write, person.key, today);
  }
  await db
    .updateTable('people')
    .set({
      ...details,
      nameKey: fold(details.fullName ?? person.fullName),
      archived: bit(archived),
    })
    .where('key', '=', person.key)
    .execute();
  changed('people');
  changed('members');
  for (const { id } of await classesOf(db, person.key)) changed('attendance', id);
}

export async function editPersonAs(
  write: Write,
  member: Member,
  id: string,
  edit: Edit,
): Promise<void> {
  const person = await ownPerson(write.db, write.schoolKey, id);
  if (edit.archived === !person.archived) await requireOnlyOwnClasses(write, member, person);
  await editPerson(write, person, edit, member.today);
}
