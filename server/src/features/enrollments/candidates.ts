import { addDays, JUST_MOVED_DAYS, type Day, type MoveCandidate } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { enrolledBetween } from '../../db/sql';

/** A class's students of today, with what keeps each from being moved twice. */
export async function moveCandidates(
  db: Db,
  classKey: number,
  today: Day,
): Promise<MoveCandidate[]> {
  const nextMove = sql<Day | null>`(select min(later."movedInOn") from enrollments later
    where later."personKey" = enrollments."personKey" and later."movedInOn" > enrollments.until)`;
  const students = await db
    .selectFrom('enrollments')
    .innerJoin('people', 'people.key', 'enrollments.personKey')
    .select(['people.id as personId', 'fullName', 'birthDate', 'movedInOn', nextMove.as('movesOn')])
    .where('classKey', '=', classKey)
    .where(enrolledBetween(today, today))
    .orderBy('nameKey')
    .orderBy('people.key')
    .execute();
  const lately = addDays(today, -JUST_MOVED_DAYS);
  return students.map(({ movedInOn, ...student }) => ({
    ...student,
    justMovedIn: movedInOn !== null && movedInOn >= lately,
  }));
}
