import { addDays, isEmptySpan, type Day, type Span } from '@sunday-school/core';
import { ownClass, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { findPeople, requireUnerased, type PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { InvalidInput, permitted, Refusal } from '../../support/refusal';
import type { Recount } from '../rolls/recount';
import { beginByDefault, endByDefault } from './defaults';
import { endPart, type DefaultEnd } from './parts';
import { newEnrolment, reshapeClass, type Enrolment } from './reshape';

type Klass = Pick<ClassRef, 'key' | 'id'>;

async function hasSheet(db: Db, classKey: number): Promise<boolean> {
  const sheet = await db
    .selectFrom('sheets')
    .select('key')
    .where('classKey', '=', classKey)
    .where('deletedIn', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return sheet !== undefined;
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

export async function enrollable({ db, schoolKey }: Write, ids: string[]): Promise<PersonRow[]> {
  const found = await findPeople(db, schoolKey, ids);
  const people = ids.map((id) => permitted(found.get(id)));
  people.forEach(requireUnerased);
  people.forEach(requireUnarchived);
  return people;
}

/** Enrols people over a span. With `at`, it is done by default then, and changes no earlier roll. */
export async function enrolOver(
  write: Write,
  klass: Klass,
  personKeys: readonly number[],
  { movedInOn = null, ...span }: Span & Partial<Pick<Enrolment, 'movedInOn'>>,
  at?: number,
): Promise<Recount[]> {
  if (isEmptySpan(span)) throw new InvalidInput({ until: { key: 'endBeforeStart' } });
  const reach = { classKey: klass.key, from: span.since };
  const part =
    at === undefined
      ? span
      : { ...span, begunAt: await beginByDefault(write, reach, personKeys, at) };
  return reshapeClass(write, klass, (all) => [
    ...all,
    ...personKeys.map((key) => ({ ...newEnrolment(key, part), movedInOn })),
  ]);
}

/**
 * Enrols people. Without a `since` they start now; while the class has no sheet they get an open
 * start, so that a new school can enter its paper rolls.
 */
export async function enrol(
  write: Write,
  klass: Klass,
  personKeys: readonly number[],
  today: Day,
  { since, until = null }: Partial<Span> = {},
): Promise<Recount[]> {
  if (since !== undefined) return enrolOver(write, klass, personKeys, { since, until });
  const start = (await hasSheet(write.db, klass.key)) ? today : null;
  return enrolOver(write, klass, personKeys, { since: start, until }, write.now);
}

/** The enrolment, ended on `last` at the latest. */
export function endedBy(one: Enrolment, last: Day, byDefault?: DefaultEnd): Enrolment {
  const until = one.until !== null && one.until <= last ? one.until : last;
  return { ...one, until, parts: one.parts.map((part) => endPart(part, last, byDefault)) };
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

/** Archiving ends a person's enrolments now. */
export async function pauseEnrolments(write: Write, personKey: number, today: Day): Promise<void> {
  for (const klass of await classesOf(write.db, personKey)) {
    const ending = await endByDefault(write, klass.key, today);
    await reshapeClass(write, klass, (all) =>
      all.map((one) => {
        if (one.personKey !== personKey || isEmptySpan(one)) return one;
        const ended = endedBy(one, addDays(today, -1), ending);
        return ended.until === one.until ? one : { ...ended, paused: 1, pausedUntil: one.until };
      }),
    );
  }
}

/** Restoring takes up from now what archiving ended, so the gap is not counted. */
export async function resumeEnrolments(write: Write, personKey: number, today: Day): Promise<void> {
  for (const klass of await classesOf(write.db, personKey)) {
    const begunAt = await beginByDefault(write, { classKey: klass.key, from: today }, [personKey]);
    await reshapeClass(write, klass, (all) =>
      all.flatMap((one): Enrolment[] => {
        if (one.personKey !== personKey || !one.paused) return [one];
        const since = one.since !== null && one.since > today ? one.since : today;
        return [
          { ...one, paused: 0, pausedUntil: null },
          {
            ...newEnrolment(personKey, { since, until: one.pausedUntil, begunAt }),
            movedInOn: one.movedInOn,
          },
        ];
      }),
    );
  }
}
