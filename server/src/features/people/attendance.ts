import {
  endedBefore,
  isEmptySpan,
  withRate,
  type ClassAttendance,
  type Day,
  type Page,
  type PersonMark,
} from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db } from '../../db/schema';
import { rollHas } from '../rolls/packed';
import { classesOf } from '../enrollments/enrol';

const RECENT_MARKS = 8;

/** A person's attendance in each class that they are in or have marks in. */
export async function attendanceOf(
  db: Db,
  personKey: number,
  today: Day,
): Promise<ClassAttendance[]> {
  const spans = await db
    .selectFrom('enrollments')
    .select(['classKey', 'since', 'until'])
    .where('personKey', '=', personKey)
    .execute();
  const [came, missed] = [rollHas(personKey, true), rollHas(personKey, false)];
  const result: ClassAttendance[] = [];
  for (const { key, id, name, archivedOn } of await classesOf(db, personKey)) {
    const { rows } = await sql<{ date: Day; present: boolean | number }>`
      select date, ${came} as present from sheets
      where "classKey" = ${key} and "deletedIn" is null and (${came} or ${missed})
      order by date desc`.execute(db);
    const marks = rows.map(({ date, present }) => ({ date, present: Boolean(present) }));
    const enrolled =
      !archivedOn &&
      spans.some(
        (span) => span.classKey === key && !isEmptySpan(span) && !endedBefore(span, today),
      );
    if (!enrolled && marks.length === 0) continue;
    const tally = { present: marks.filter((mark) => mark.present).length, expected: marks.length };
    result.push({
      classId: id,
      name,
      enrolled,
      ...withRate(tally),
      recent: marks.slice(0, RECENT_MARKS),
    });
  }
  return result;
}

/** A person's marks in some classes: unless said otherwise, in those that the member runs. */
export function listMarks(
  db: Db,
  member: Member,
  personKey: number,
  page: PageRequest,
  inClasses: Expression<SqlBool> = inOwnClasses(member, 'classes'),
): Promise<Page<PersonMark>> {
  const [came, missed] = [rollHas(personKey, true), rollHas(personKey, false)];
  const rolls = db
    .selectFrom('classes')
    .innerJoin('sheets', 'sheets.classKey', 'classes.key')
    .select(['date', 'classes.id as classId', 'name as className', came.as('present')])
    .where(
      'classes.key',
      'in',
      db.selectFrom('enrollments').select('classKey').where('personKey', '=', personKey),
    )
    .where(inClasses)
    .where('deletedIn', 'is', null)
    .where(sql<boolean>`(${came} or ${missed})`);
  const order = { by: { date: 'text', 'classes.key': 'number' }, descending: true } as const;
  return readPage(rolls, page, order, (rows) =>
    rows.map((row) => ({ ...row, present: Boolean(row.present) })),
  );
}
