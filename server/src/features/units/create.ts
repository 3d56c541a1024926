import {
  addDays,
  daysBetween,
  fold,
  type Answer,
  type Received,
  type routes,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import type { Say } from '../../support/words';
import { createForClasses } from '../copies/createForClasses';
import {
  addLessons,
  lessonDay,
  readUnit,
  requireLessonsFor,
  titleToStore,
  weeklyLessons,
  type NewLesson,
} from './records';

type Request = Received<typeof routes.createUnit>['body'];

/** A copy keeps its original's gaps, such as a Sunday without a lesson. */
async function planLessons(
  db: Db,
  caller: Member,
  { startDate, lessonCount, lessonTitles = [], datesFrom }: Request,
  say: Say,
): Promise<NewLesson[]> {
  requireLessonsFor(lessonTitles, lessonCount);
  const original = datesFrom ? await readUnit(db, caller, datesFrom) : { startDate, lessons: [] };
  const shift = daysBetween(original.startDate, startDate);
  const copied = original.lessons.slice(0, lessonCount).map(({ index, date }) => ({
    index,
    title: titleToStore(index, lessonTitles, say),
    date: lessonDay(date, shift),
  }));
  const last = copied.at(-1);
  const date = last ? addDays(last.date, 7) : startDate;
  const rest = { first: copied.length + 1, last: lessonCount, date };
  return [...copied, ...weeklyLessons(rest, lessonTitles, say)];
}

export async function createUnit(
  write: Write,
  caller: Member,
  body: Request,
  say: Say,
): Promise<Answer<typeof routes.createUnit>> {
  const { db, schoolKey } = write;
  const { title, startDate } = body;
  let lessons: NewLesson[] | undefined;
  return createForClasses(write, caller, {
    table: 'units',
    body,
    isDouble: sql`"titleKey" = ${fold(title)} and "startDate" = ${startDate}`,
    read: (id) => readUnit(db, caller, id),
    async insert(id, classKey) {
      // A repeat does not come here, so it needs no original, which may have been deleted since.
      lessons ??= await planLessons(db, caller, body, say);
      const created = await db
        .insertInto('units')
        .values({ id, schoolKey, classKey, title, titleKey: fold(title), startDate })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('key')
        .executeTakeFirst();
      if (created) await addLessons(db, created.key, lessons);
      return created;
    },
  });
}
