import { randomUUID } from 'node:crypto';
import {
  addDays,
  day,
  titlesOf,
  type Day,
  type Lesson,
  type LessonTitle,
  type Page,
  type Period,
  type Unit,
  type UnitSummary,
  type View,
} from '@sunday-school/core';
import { sql } from 'kysely';
import { inView } from '../../access/classes';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db } from '../../db/schema';
import { insertAll, matchesWords } from '../../db/sql';
import { InvalidInput, permitted } from '../../support/refusal';
import type { Say } from '../../support/words';

type UnitRow = UnitSummary & { key: number };

export function listUnits(
  db: Db,
  member: Member,
  {
    id,
    classId,
    q,
    as,
    ...page
  }: PageRequest & { id?: string; classId?: string; q?: string; as?: View },
): Promise<Page<UnitRow>> {
  const lessons = sql`select count(*) from lessons where "unitKey" = units.key`;
  let rows = db
    .selectFrom('units')
    .innerJoin('classes', 'classes.key', 'units.classKey')
    .select([
      'units.key',
      'units.id',
      'title',
      'startDate',
      'classes.id as classId',
      'name as className',
    ])
    .select([
      sql<number>`(${lessons})`.as('lessonCount'),
      sql<number>`(${lessons} and status = 'done')`.as('doneCount'),
    ])
    .where(inView(member, 'units', as))
    .where(sql<boolean>`(${matchesWords('titleKey', q)} or ${matchesWords('nameKey', q)})`);
  if (id) rows = rows.where('units.id', '=', id);
  if (classId) rows = rows.where('classes.id', '=', classId);
  return readPage(
    rows,
    page,
    { by: { startDate: 'text', 'units.key': 'number' }, descending: true },
    (found) => found,
  );
}

export async function ownUnit(db: Db, member: Member, id: string): Promise<UnitRow> {
  return permitted((await listUnits(db, member, { id, as: 'staff', limit: 1 })).items[0]);
}

export async function readUnit(db: Db, member: Member, id: string): Promise<Unit> {
  return withLessons(db, await ownUnit(db, member, id));
}

export async function withLessons(db: Db, { key, ...unit }: UnitRow): Promise<Unit> {
  const lessons = await db
    .selectFrom('lessons')
    .select(['id', 'index', 'title', 'date', 'status'])
    .where('unitKey', '=', key)
    .orderBy('index')
    .execute();
  return {
    ...unit,
    lessons: lessons.map((lesson): Lesson => ({ ...lesson, unitId: unit.id })),
    lessonTitles: titlesOf(lessons),
  };
}

/** The part of a period from a unit's first lesson to its last. It may end before it starts. */
export async function unitPeriod(db: Db, unitKey: number, { from, to }: Period): Promise<Period> {
  const { first, last } = await db
    .selectFrom('lessons')
    .select([db.fn.min<Day>('date').as('first'), db.fn.max<Day>('date').as('last')])
    .where('unitKey', '=', unitKey)
    .executeTakeFirstOrThrow();
  return { from: first > from ? first : from, to: last < to ? last : to };
}

/** A lesson's date, `count` days on. It must stay a date that a user could have given. */
export function lessonDay(date: Day, count: number): Day {
  const moved = addDays(date, count);
  if (!day.safeParse(moved).success) throw new InvalidInput({ startDate: { key: 'date' } });
  return moved;
}

/** No title is dropped for want of a lesson. */
export function requireLessonsFor(titles: LessonTitle[], lessonCount: number): void {
  const limit = Math.max(...titles.map(({ index }) => index));
  if (limit > lessonCount) throw new InvalidInput({ lessonCount: { key: 'titlesPastEnd', limit } });
}

/** A lesson that is not among the `titles` is stored with its number as its title. */
export const titleToStore = (index: number, titles: LessonTitle[], say: Say): string =>
  titles.find((one) => one.index === index)?.title || say('term.lesson', { number: index });

export type NewLesson = Pick<Lesson, 'index' | 'title' | 'date'>;

/** Lessons numbered from `first` to `last`, a week apart from `date` on. */
export function weeklyLessons(
  { first, last, date }: { first: number; last: number; date: Day },
  titles: LessonTitle[],
  say: Say,
): NewLesson[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, week) => ({
    index: first + week,
    title: titleToStore(first + week, titles, say),
    date: lessonDay(date, 7 * week),
  }));
}

export function addLessons(db: Db, unitKey: number, lessons: NewLesson[]): Promise<void> {
  const status = 'planned' as const;
  const rows = lessons.map((lesson) => ({ ...lesson, id: randomUUID(), unitKey, status }));
  return insertAll(db, 'lessons', rows);
}
