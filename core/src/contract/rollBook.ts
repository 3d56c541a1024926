import { z } from 'zod';
import { STAFF } from '../rules/rights';
import { addresses } from './addresses';
import { byId, counts, day, id, period } from './fields';
import type { RouteTable } from './route';

/* A roll book is what users call a class's register. `Register` is a phone's copy of a class. */

export const BOOK_MARKS = { present: 'P', absent: 'A', notOnRoll: '-' } as const;

const totals = { ...counts, visitors: z.int(), bibles: z.int(), offeringCents: z.int() };

const rollBook = z.object({
  /** Oldest first. One that is not `taken` has figures only. */
  dates: z.array(z.object({ date: day, taken: z.boolean(), ...totals })),
  /** By name: whoever is on one of the rolls, or was enrolled on a day of the period. */
  students: z.array(
    z.object({
      personId: id,
      fullName: z.string(),
      birthDate: day.nullable(),
      marks: z.string().describe('A letter for each date: P present, A absent, - not on that roll'),
      ...counts,
    }),
  ),
  ...totals,
});
export type RollBook = z.output<typeof rollBook>;

export const rollBookRoutes = {
  getRollBook: {
    ...addresses.getRollBook,
    summary: "Each student's mark on each of a class's sheets over a period, with totals",
    who: STAFF,
    params: byId,
    query: period,
    answer: rollBook,
  },
} as const satisfies RouteTable;
