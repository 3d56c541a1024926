import { addDays, type Day, type SchoolClass } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';

type CurrentUnit = NonNullable<SchoolClass['currentUnit']>;

/** The longest unit, with some Sundays off. One that started earlier is over. */
const LONGEST_UNIT_DAYS = 60 * 7;

/**
 * By class key. Of the units that started lately, the one that ends last, so that a special Sunday
 * does not hide its quarter. Without one, the next to start.
 */
export async function currentUnits(
  db: Db,
  classKeys: number[],
  today: Day,
): Promise<Map<number, CurrentUnit>> {
  const lessons = sql`from lessons where "unitKey" = units.key`;
  const units = sql`select key from units where "classKey" = classes.key`;
  const { rows } = await sql<CurrentUnit & { classKey: number }>`
    select "classKey", title, (select count(*) ${lessons}) as "lessonCount",
      (select count(*) ${lessons} and status = 'done') as "doneCount"
    from units where key in (
      select coalesce(
        (${units} and "startDate" between ${addDays(today, -LONGEST_UNIT_DAYS)} and ${today}
          order by (select date ${lessons} order by "index" desc limit 1) desc, key desc limit 1),
        (${units} and "startDate" > ${today} order by "startDate", key limit 1))
      from classes where ${keyIn('classes.key', classKeys)})`.execute(db);
  return new Map(rows.map(({ classKey, ...unit }) => [classKey, unit]));
}
