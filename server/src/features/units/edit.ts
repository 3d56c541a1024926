import { addDays, daysBetween, fold, LANGUAGES, type Lesson, type Unit } from '@sunday-school/core';
import { noteDeleted } from '../../db/repeats';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { speaker, type Say } from '../../support/words';
import { addLessons, lessonDay } from './records';

type Edit = Partial<Pick<Unit, 'title' | 'startDate' | 'lessonCount'>> & {
  dropDoneLessons?: boolean;
};

/** Whether somebody gave it a title, a date or a status. */
function isWorkedOn({ index, title, date, status }: Lesson, { lessons }: Unit): boolean {
  const titles = LANGUAGES.map((language) => speaker(language)('term.lesson', { number: index }));
  const before = lessons[index - 2]?.date ?? date;
  return status !== 'planned' || !titles.includes(title) || daysBetween(before, date) !== 7;
}

export async function editUnit(
  write: Write,
  key: number,
  before: Unit,
  edit: Edit,
  say: Say,
): Promise<void> {
  const { db } = write;
  const { title, startDate, lessonCount } = { ...before, ...edit };
  const dropped = before.lessons.slice(lessonCount);
  const lost = dropped.filter((lesson) => isWorkedOn(lesson, before));
  if (lost.length > 0 && !edit.dropDoneLessons) {
    throw new Refusal('drops_done_lessons', {
      lessons: lost.map((lesson) => lesson.title).join(', '),
    });
  }
  await db
    .updateTable('units')
    .set({ title, titleKey: fold(title), startDate })
    .where('key', '=', key)
    .execute();
  await db
    .deleteFrom('lessons')
    .where('unitKey', '=', key)
    .where('index', '>', lessonCount)
    .execute();
  await noteDeleted(write, ...dropped.map(({ id }) => id));
  const shift = daysBetween(before.startDate, startDate);
  let lastDate = startDate;
  for (const { id, date, status } of before.lessons.slice(0, lessonCount)) {
    lastDate = status === 'planned' ? lessonDay(date, shift) : date;
    if (lastDate !== date)
      await db.updateTable('lessons').set({ date: lastDate }).where('id', '=', id).execute();
  }
  const added = { first: before.lessonCount + 1, last: lessonCount, date: addDays(lastDate, 7) };
  await addLessons(db, key, added, say);
  write.changed('units', before.classId);
}
