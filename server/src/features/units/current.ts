import type { Day, SchoolClass } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';

type CurrentUnit = NonNullable<SchoolClass['currentUnit']>;

/**
 * By class key. Of the units that have started, the one whose last lesson is the latest, so that a
 * special Sunday does not hide its quarter. Before any has started, the first that will.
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
        (${units} and "startDate" <= ${today}
          order by (select date ${lessons} order by "index" desc limit 1) desc, key desc limit 1),
        (${units} order by "startDate", key limit 1))
      from classes where ${keyIn('classes.key', classKeys)})`.execute(db);
  return new Map(rows.map(({ classKey, ...unit }) => [classKey, unit]));
}
