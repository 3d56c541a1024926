import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { LEADERS, ROLES, STAFF } from '../rules/rights';
import { isEmptySpan } from '../rules/spans';
import { problem } from '../text/problems';
import { addresses } from './addresses';
import {
  byId,
  day,
  done,
  editOf,
  flag,
  id,
  line,
  optional,
  pageOf,
  paging,
  view,
  was,
} from './fields';
import type { RouteTable } from './route';

const schoolClass = z.object({
  id,
  schoolId: id,
  name: z.string(),
  ageGroup: z.string(),
  room: z.string().nullable(),
  archived: z.boolean(),
  archivedOn: day.optional(),
  /** Students are sent no teachers and no count. */
  teacherMembershipIds: z.array(id),
  teacherNames: z.array(z.string()),
  /** In the order of the names. */
  teacherPhones: z.array(z.string().nullable()).optional(),
  studentCount: z.int().optional(),
  /** For staff: of the units started in the past 60 weeks, the one that ends last, or else the next. */
  currentUnit: z.object({ title: z.string(), lessonCount: z.int(), doneCount: z.int() }).optional(),
});
export type SchoolClass = z.output<typeof schoolClass>;

/** In a create: each of these classes gets a copy of its own, and the answer has them in `copies`. */
export const otherClassIds = z
  .array(id)
  .max(LIMITS.classesAtOnce - 1)
  .optional();

export const classForm = z.object({
  name: line(1, 80),
  ageGroup: line(0, 40),
  room: optional(line(1, 40)),
  teacherMembershipIds: z.array(id).max(50).optional(),
});

export const enrollment = z.object({
  id,
  classId: id,
  personId: id,
  fullName: z.string(),
  birthDate: day.nullable(),
  /** Both ends count; null is an open end. */
  since: day.nullable(),
  until: day.nullable(),
});
export type Enrollment = z.output<typeof enrollment>;

export const enrollmentDates = z
  .object({ since: optional(day), until: optional(day) })
  .refine(
    ({ since = null, until = null }) => !isEmptySpan({ since, until }),
    problem('endBeforeStart', { field: 'until' }),
  );

const personIds = z.array(id).min(1).max(LIMITS.peoplePerEnrolment);

export const enrolForm = enrollmentDates.safeExtend({ personIds });
/** Without a `date` they move now, and no roll that was taken changes. */
export const moveForm = z.object({ personIds, toClassId: id, date: optional(day) });

/**
 * Where the change would alter the counts of saved sheets, it stores nothing and is refused with
 * `recounts_sheets`, whose message names them. Send it again without this, under the same `id`.
 */
const askFirst = z.boolean().optional();

export const classRoutes = {
  listClasses: {
    ...addresses.listClasses,
    summary: 'The classes that the caller may see, by name',
    who: ROLES,
    query: z.object({
      q: line(0, 80).optional(),
      archived: z.enum([...flag.options, 'any']).default('false'),
      ...paging,
    }),
    answer: pageOf(schoolClass),
  },
  getClass: {
    ...addresses.getClass,
    summary: 'One class that the caller runs or attends',
    who: ROLES,
    params: byId,
    query: z.object(view),
    answer: schoolClass,
  },
  createClass: {
    ...addresses.createClass,
    summary: 'Adds a class, once for each id. A teacher who adds one becomes its teacher.',
    who: STAFF,
    body: classForm.extend({ id: id.optional() }),
    answer: schoolClass,
  },
  updateClass: {
    ...addresses.updateClass,
    summary: 'Edits, archives or restores a class. A teacher cannot change its teachers.',
    who: STAFF,
    params: byId,
    body: editOf(classForm.extend({ archived: z.boolean() })),
    answer: schoolClass,
  },
  listStaff: {
    ...addresses.listStaff,
    summary: 'The members who can be assigned to a class',
    who: LEADERS,
    query: z.object(paging),
    answer: pageOf(z.object({ id, name: z.string(), role: z.enum(ROLES) })),
  },
  listEnrollments: {
    ...addresses.listEnrollments,
    summary: "A class's past, present and future enrolments, by name",
    who: STAFF,
    params: byId,
    query: z.object(paging),
    answer: pageOf(enrollment),
  },
  enroll: {
    ...addresses.enroll,
    summary:
      'Enrols people. Without since: from today or, until the class has a sheet, from any date, and on no roll that was taken already.',
    who: STAFF,
    params: byId,
    body: enrolForm.safeExtend({ id: id.optional(), askFirst }),
    answer: pageOf(enrollment),
  },
  updateEnrollment: {
    ...addresses.updateEnrollment,
    summary: "Changes an enrolment's dates, and recounts the sheets that they cover",
    who: STAFF,
    params: byId,
    body: enrollmentDates.safeExtend({ was, askFirst }),
    answer: enrollment,
  },
  deleteEnrollment: {
    ...addresses.deleteEnrollment,
    summary: 'Takes back an enrolment made by mistake, and recounts',
    who: STAFF,
    params: byId,
    query: z.object({ askFirst: flag.optional() }),
    answer: done,
  },
  moveStudents: {
    ...addresses.moveStudents,
    summary: 'Moves students to another class from a date on or, without one, from the next roll',
    who: STAFF,
    params: byId,
    body: moveForm.extend({ id: id.optional(), askFirst }),
    answer: pageOf(enrollment),
  },
} as const satisfies RouteTable;
