import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { ROLES, STAFF } from '../rules/rights';
import { byId, day, done, editOf, id, line, pageOf, paging, view } from './fields';
import type { RouteTable } from './route';

export const LESSON_STATUSES = ['planned', 'done', 'skipped'] as const;

export const lessonForm = z.object({
  title: line(1, 120),
  date: day,
  status: z.enum(LESSON_STATUSES),
});

/** `index` counts from 1. */
const lesson = lessonForm.extend({ id, unitId: id, index: z.int() });
export type Lesson = z.output<typeof lesson>;

export const unitForm = z.object({
  title: line(1, 120),
  startDate: day,
  lessonCount: z.int().min(1).max(LIMITS.lessonsPerUnit),
});

const unitSummary = unitForm.extend({ id, classId: id, className: z.string(), doneCount: z.int() });
export type UnitSummary = z.output<typeof unitSummary>;

const unit = unitSummary.extend({ lessons: z.array(lesson) });
export type Unit = z.output<typeof unit>;

export const unitRoutes = {
  listUnits: {
    method: 'GET',
    path: '/units',
    summary: "The units of the caller's classes, latest first",
    who: ROLES,
    query: z.object({ classId: id.optional(), q: line(0, 120).optional(), ...view, ...paging }),
    answer: pageOf(unitSummary),
  },
  getUnit: {
    method: 'GET',
    path: '/units/:id',
    summary: 'A unit with its lessons',
    who: ROLES,
    params: byId,
    answer: unit,
  },
  createUnit: {
    method: 'POST',
    path: '/units',
    summary: 'Adds a unit with weekly lessons, once for each id',
    who: STAFF,
    body: unitForm.extend({ classId: id, id: id.optional() }),
    answer: unit,
  },
  updateUnit: {
    method: 'PATCH',
    path: '/units/:id',
    summary:
      'Edits a unit. A new start moves its planned lessons by as many days. Deleting a lesson that was worked on takes dropDoneLessons.',
    who: STAFF,
    params: byId,
    body: editOf(unitForm.extend({ dropDoneLessons: z.boolean() })),
    answer: unit,
  },
  deleteUnit: {
    method: 'DELETE',
    path: '/units/:id',
    summary: 'Deletes a unit and its lessons',
    who: STAFF,
    params: byId,
    answer: done,
  },
  updateLesson: {
    method: 'PATCH',
    path: '/lessons/:id',
    summary: "Changes a lesson's title, date or status",
    who: STAFF,
    params: byId,
    body: editOf(lessonForm),
    answer: lesson,
  },
} as const satisfies RouteTable;
