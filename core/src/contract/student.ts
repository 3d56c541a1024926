import { z } from 'zod';
import { ROLES } from '../rules/rights';
import { addresses } from './addresses';
import { byId, day, id, pageOf, paging } from './fields';
import { personMark } from './people';
import type { RouteTable } from './route';
import { testSummary } from './tests';
import { lesson } from './units';

/** It looks ahead, so that a phone without signal can still tell what is next and what is open. */
const agenda = z.object({
  /** The school's date when this was answered. */
  today: day,
  /** The next few planned lessons of each class that the caller attends, earliest first. */
  lessons: z.array(lesson.extend({ unitTitle: z.string(), classId: id, className: z.string() })),
  /** The open and upcoming tests that the caller has not answered, the first to close first. */
  tests: z.array(
    testSummary.pick({ id: true, className: true, title: true, opensAt: true, closesAt: true }),
  ),
  unseenAnnouncements: z.int(),
});
export type Agenda = z.output<typeof agenda>;

export const studentRoutes = {
  getMyAgenda: {
    ...addresses.getMyAgenda,
    summary: "The caller's next lessons, unanswered tests and count of unseen announcements",
    who: ROLES,
    answer: agenda,
  },
  listMyMarks: {
    ...addresses.listMyMarks,
    summary:
      "The caller's own mark on each roll of a class that they attend or attended, newest first",
    who: ROLES,
    params: byId,
    query: z.object(paging),
    answer: pageOf(personMark),
  },
} as const satisfies RouteTable;
