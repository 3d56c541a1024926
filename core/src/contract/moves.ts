import { z } from 'zod';
import { STAFF } from '../rules/rights';
import { addresses } from './addresses';
import { byId, day, id, pageOf } from './fields';
import type { RouteTable } from './route';

/** Long enough for every class of a school to move up a year. */
export const JUST_MOVED_DAYS = 28;

const moveCandidate = z.object({
  personId: id,
  fullName: z.string(),
  birthDate: day.nullable(),
  justMovedIn: z.boolean(),
  /** Their first day in another class, where that move is made already. */
  movesOn: day.nullable(),
});
export type MoveCandidate = z.output<typeof moveCandidate>;

export const moveRoutes = {
  listMoveCandidates: {
    ...addresses.listMoveCandidates,
    summary: `Today's students by name, saying who moved in within ${JUST_MOVED_DAYS} days and who is due to move on`,
    who: STAFF,
    params: byId,
    answer: pageOf(moveCandidate),
  },
} as const satisfies RouteTable;
