import {
  addDays,
  daysBetween,
  fold,
  ownTitleOf,
  wordLesson,
  type Lesson,
  type Unit,
} from '@sunday-school/core';
import { noteDeleted } from '../../db/repeats';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import type { Say } from '../../support/words';
import { addLessons, lessonDay, requireLessonsFor, titleToStore, weeklyLessons } from './records';

type Edit = Partial<Pick<Unit, 'title' | 'startDate' | 'lessonCount' | 'lessonTitles'>> & {
  dropDoneLessons?: boolean;
};

/** Whether somebody gave it a title, a date or a status. */
function isWorkedOn({ index, title, date, status }: Lesson, { lessons }: Unit): boolean {
  const before = lessons[index - 2]?.date ?? date;
  return status !== 'planned' || !!ownTitleOf({ index, title }) || daysBetween(before, date) !== 7;
}

export async function editUnit(
  write: Write,
  key: number,
  before: Unit,
  edit: Edit,
  say: Say,
): Promise<void> {
  const { db } = write;
  const { title, startDate, lessonCount, lessonTitles } = { ...before, ...edit };
  requireLessonsFor(edit.lessonTitles ?? [], lessonCount);
  const dropped = before.lessons.slice(lessonCount);
  const lost = dropped.filter((lesson) => isWorkedOn(lesson, before));
  if (lost.length > 0 && !edit.dropDoneLessons) {
    throw new Refusal('drops_done_lessons', {
      lessons: lost.map((lesson) => wordLesson(lesson, say)).join('; '),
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
  for (const lesson of before.lessons.slice(0, lessonCount)) {
    const date = lesson.status === 'planned' ? lessonDay(lesson.date, shift) : lesson.date;
    const title = edit.lessonTitles ? titleToStore(lesson.index, lessonTitles, say) : lesson.title;
    if (date !== lesson.date || title !== lesson.title)
      await db.updateTable('lessons').set({ date, title }).where('id', '=', lesson.id).execute();
    lastDate = date;
  }
  const added = { first: before.lessonCount + 1, last: lessonCount, date: addDays(lastDate, 7) };
  await addLessons(db, key, weeklyLessons(added, lessonTitles, say));
  write.changed('units', before.classId);
}
