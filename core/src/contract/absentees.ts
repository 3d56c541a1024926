import { z } from 'zod';
import { ABSENCES_TO_FLAG } from '../rules/rate';
import { STAFF } from '../rules/rights';
import { addresses } from './addresses';
import { authorName, day, id, pageOf } from './fields';
import type { RouteTable } from './route';

const absentee = z.object({
  personId: id,
  fullName: z.string(),
  phone: z.string().nullable(),
  /** The dates on which the caller's classes missed them, since they last came to any class. */
  absences: z.int(),
  /** The first of those dates. */
  absentSince: day,
  /** When they last came to one of the caller's classes; null if they never did. */
  lastPresent: day.nullable(),
  /** Those of the caller's classes in which they are enrolled today. */
  classes: z.array(z.object({ id, name: z.string() })),
  /** The latest note of contact from `absentSince` on, whichever class it was written in. */
  contact: z.object({ date: day, authorName }).nullable(),
});
export type Absentee = z.output<typeof absentee>;

export const absenteeRoutes = {
  listAbsentees: {
    ...addresses.listAbsentees,
    summary:
      "The students of the caller's classes who have stopped coming, longest run first. A date counts once, and coming to any class ends the run.",
    who: STAFF,
    query: z.object({
      classId: id.optional(),
      atLeast: z.coerce.number<number>().int().min(1).default(ABSENCES_TO_FLAG),
    }),
    answer: pageOf(absentee),
  },
} as const satisfies RouteTable;
