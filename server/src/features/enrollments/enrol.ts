import { addDays, isEmptySpan, type Day, type Span } from '@sunday-school/core';
import { ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { InvalidInput, Refusal } from '../../support/refusal';
import { newEnrolment, reshapeClass, type Enrolment } from './reshape';

type Klass = Pick<ClassRef, 'key' | 'id'>;

async function hasSheet(db: Db, classKey: number, date?: Day): Promise<boolean> {
  let sheets = db
    .selectFrom('sheets')
    .select('key')
    .where('classKey', '=', classKey)
    .where('deletedIn', 'is', null);
  if (date) sheets = sheets.where('date', '=', date);
  return (await sheets.limit(1).executeTakeFirst()) !== undefined;
}

/** One of the member's classes that can take new students. */
export async function openClass(db: Db, member: Member, id: string): Promise<ClassRef> {
  const klass = await ownClass(db, member, id);
  if (klass.archivedOn) throw new Refusal('class_archived');
  return klass;
}

export function requireUnarchived(person: Pick<PersonRow, 'archived' | 'fullName'>): void {
  if (person.archived) throw new Refusal('person_archived', { name: person.fullName });
}

/**
 * Enrols people. Without a `since` they start today; while the class has no sheet they get an open
 * start, so that a new school can enter its paper rolls.
 */
export async function enrol(
  write: Write,
  klass: Klass,
  personKeys: readonly number[],
  today: Day,
  dates: Partial<Span> = {},
): Promise<void> {
  const { since = (await hasSheet(write.db, klass.key)) ? today : null, until = null } = dates;
  if (isEmptySpan({ since, until })) throw new InvalidInput({ until: { key: 'endBeforeStart' } });
  await reshapeClass(write, klass, (all) => [
    ...all,
    ...personKeys.map((key) => newEnrolment(key, { since, until })),
  ]);
}

/** The enrolment, ended on `last` at the latest. */
export function endedBy(enrolment: Enrolment, last: Day): Enrolment {
  return enrolment.until !== null && enrolment.until <= last
    ? enrolment
    : { ...enrolment, until: last };
}

/** Every class that a person was ever enrolled in. */
export function classesOf(db: Db, personKey: number): Promise<ClassRef[]> {
  return db
    .selectFrom('classes')
    .select(['key', 'id', 'name', 'archivedOn'])
    .where(
      'key',
      'in',
      db.selectFrom('enrollments').select('classKey').where('personKey', '=', personKey),
    )
    .orderBy('nameKey')
    .execute();
}

/** Archiving ends a person's enrolments yesterday or, where today's sheet is saved, today. */
export async function pauseEnrolments(write: Write, personKey: number, today: Day): Promise<void> {
  for (const klass of await classesOf(write.db, personKey)) {
    const last = (await hasSheet(write.db, klass.key, today)) ? today : addDays(today, -1);
    await reshapeClass(write, klass, (all) =>
      all.map((one) => {
        const ended = one.personKey === personKey && !isEmptySpan(one) ? endedBy(one, last) : one;
        return ended === one ? one : { ...ended, paused: 1, pausedUntil: one.until };
      }),
    );
  }
}

/** Restoring takes up from today what archiving ended, so the gap is not counted. */
export async function resumeEnrolments(write: Write, personKey: number, today: Day): Promise<void> {
  for (const klass of await classesOf(write.db, personKey)) {
    await reshapeClass(write, klass, (all) =>
      all.flatMap((one): Enrolment[] => {
        if (one.personKey !== personKey || !one.paused) return [one];
        const since = one.since !== null && one.since > today ? one.since : today;
        return [
          { ...one, paused: 0, pausedUntil: null },
          newEnrolment(personKey, { since, until: one.pausedUntil }),
        ];
      }),
    );
  }
}
