import { z } from 'zod';
import { LEADERS, ROLES, SECRETARY, STAFF, type Role } from '../rules/rights';
import { addresses } from './addresses';
import { id } from './fields';
import type { RouteTable } from './route';

/**
 * What can change, and who hears of it. A change to one class reaches only those of them who may
 * see that class. A topic without an audience reaches one membership, whatever its status.
 */
export const TOPIC_AUDIENCE = {
  me: [],
  inbox: [],
  school: ROLES,
  members: SECRETARY,
  staff: LEADERS,
  people: STAFF,
  classes: ROLES,
  attendance: ROLES,
  observations: STAFF,
  units: ROLES,
  tests: ROLES,
  results: STAFF,
  announcements: ROLES,
  scheduled: STAFF,
  finance: SECRETARY,
} as const satisfies Record<string, readonly Role[]>;

export type Topic = keyof typeof TOPIC_AUDIENCE;

const change = z.object({
  topic: z.enum(Object.keys(TOPIC_AUDIENCE) as Topic[]),
  classId: id.optional(),
});
export type Change = z.output<typeof change>;

/** How long the server holds a poll that has nothing to say: under the client's 15 s. */
const POLL_SECONDS = 12;

export const changeRoutes = {
  pollChanges: {
    ...addresses.pollChanges,
    summary: 'Waits for changes after a cursor. Without one, it answers at once with every topic.',
    who: 'account',
    query: z.object({
      cursor: z.string().max(100).optional(),
      wait: z.coerce.number<number>().min(0).max(POLL_SECONDS).default(POLL_SECONDS),
    }),
    answer: z.object({ cursor: z.string(), changes: z.array(change) }),
  },
} as const satisfies RouteTable;
