import { groupBy } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { enrolledBetween, keyIn } from '../../db/sql';

/** Joins enrolments that have not ended to the open classes that the member may see. */
const current = (member: Member): Expression<SqlBool> => sql`classes.key = enrollments."classKey"
  and "archivedOn" is null and ${enrolledBetween(member.today)} and ${inOwnClasses(member, 'classes')}`;

/** Holds for a row of `people` who is in such a class. */
export const isInClass = (member: Member): Expression<SqlBool> =>
  sql`(people.key in (select "personKey" from classes cross join enrollments where ${current(member)}))`;

/** The names of those classes for each of these people. One who is in none is left out. */
export async function classNamesOf(
  db: Db,
  member: Member,
  keys: number[],
): Promise<Map<number, string[]>> {
  // A cross join makes SQLite start from these people, and not from every class of the school.
  const { rows } = await sql<{ personKey: number; name: string }>`
    select distinct "personKey", name, "nameKey" from enrollments cross join classes
    where ${current(member)} and ${keyIn('personKey', keys)} order by "nameKey"`.execute(db);
  const byPerson = groupBy(rows, ({ personKey }) => personKey);
  return new Map([...byPerson].map(([key, own]) => [key, own.map(({ name }) => name)]));
}
