import { z } from 'zod';
import { readLessonList } from '../rules/lessonList';
import type { LessonTitle } from '../rules/lessons';
import { LIMITS } from '../rules/limits';
import { ROLES, STAFF } from '../rules/rights';
import { check, problem } from '../text/problems';
import { addresses } from './addresses';
import { otherClassIds } from './classes';
import { byId, day, done, editOf, id, line, pageOf, paging, view } from './fields';
import type { RouteTable } from './route';

export const LESSON_STATUSES = ['planned', 'done', 'skipped'] as const;

export const lessonForm = z.object({
  /** An empty one is stored as the lesson's number, in the caller's language. */
  title: line(0, 120),
  date: day,
  status: z.enum(LESSON_STATUSES),
});

/** `index` counts from 1. */
export const lesson = lessonForm.extend({ id, unitId: id, index: z.int() });
export type Lesson = z.output<typeof lesson>;

/** The lessons that have a title of their own. Every other is known by its number alone. */
const lessonTitles = z
  .array(z.object({ index: z.int().min(1).max(LIMITS.lessonsPerUnit), title: line(1, 120) }))
  .max(LIMITS.lessonsPerUnit)
  .superRefine((all, context) => {
    const seen = new Set<number>();
    for (const { index } of all) {
      if (seen.has(index))
        return context.addIssue({ code: 'custom', ...problem('lessonTwice', { limit: index }) });
      seen.add(index);
    }
  });

/** Reads a text field as `lessonTitles`. What is wrong with any line is the field's problem. */
export function typedLessonTitles(lessonCount: number): z.ZodType<LessonTitle[], string> {
  return z.string().transform((text, context) => {
    const titles = readLessonList(text, lessonCount);
    const [params] = titles.some(({ index }) => index > LIMITS.lessonsPerUnit)
      ? [{ key: 'tooMany', limit: LIMITS.lessonsPerUnit }]
      : Object.values(check(lessonTitles, titles).problems ?? {});
    if (params) context.addIssue({ code: 'custom', params });
    return titles;
  });
}

export const unitForm = z.object({
  title: line(1, 120),
  startDate: day,
  lessonCount: z.int().min(1).max(LIMITS.lessonsPerUnit),
});

const unitSummary = unitForm.extend({ id, classId: id, className: z.string(), doneCount: z.int() });
export type UnitSummary = z.output<typeof unitSummary>;

const unit = unitSummary.extend({ lessons: z.array(lesson), lessonTitles });
export type Unit = z.output<typeof unit>;

export const unitRoutes = {
  listUnits: {
    ...addresses.listUnits,
    summary: "The units of the caller's classes, latest first",
    who: ROLES,
    query: z.object({ classId: id.optional(), q: line(0, 120).optional(), ...view, ...paging }),
    answer: pageOf(unitSummary),
  },
  getUnit: {
    ...addresses.getUnit,
    summary: 'A unit with its lessons',
    who: ROLES,
    params: byId,
    answer: unit,
  },
  createUnit: {
    ...addresses.createUnit,
    summary:
      'Adds a unit to all the named classes or to none, once for each id. Its lessons are weekly, or spaced like those of the unit datesFrom.',
    who: STAFF,
    body: unitForm.extend({
      id: id.optional(),
      classId: id,
      otherClassIds,
      lessonTitles: lessonTitles.optional(),
      datesFrom: id.optional(),
    }),
    answer: unit.extend({ copies: z.array(unit).optional() }),
  },
  updateUnit: {
    ...addresses.updateUnit,
    summary:
      'Edits a unit. A new start moves its planned lessons by as many days. Deleting a lesson that was worked on takes dropDoneLessons.',
    who: STAFF,
    params: byId,
    body: editOf(unitForm.extend({ lessonTitles, dropDoneLessons: z.boolean() })),
    answer: unit,
  },
  deleteUnit: {
    ...addresses.deleteUnit,
    summary: 'Deletes a unit and its lessons',
    who: STAFF,
    params: byId,
    answer: done,
  },
  updateLesson: {
    ...addresses.updateLesson,
    summary: "Changes a lesson's title, date or status",
    who: STAFF,
    params: byId,
    body: editOf(lessonForm),
    answer: lesson,
  },
} as const satisfies RouteTable;
