import { z } from 'zod';
import { ROLES, STAFF } from '../rules/rights';
import { addresses } from './addresses';
import { counts, day, id, pageOf, period } from './fields';
import { classAttendance } from './people';
import type { RouteTable } from './route';

const reportRow = z.object({ id, name: z.string(), ...counts });
export type ReportRow = z.output<typeof reportRow>;

const classFigures = z
  .object({ enrolled: z.int(), visitors: z.int(), bibles: z.int(), offeringCents: z.int() })
  .partial().shape;

const periodReport = z.object({
  rows: z.array(reportRow.extend({ ...classFigures, classNames: z.array(z.string()).optional() })),
  ...counts,
  ...classFigures,
  peoplePresent: z.int().optional(),
});
export type PeriodReport = z.output<typeof periodReport>;

const dashboard = z.object({
  byClass: z.array(reportRow),
  byDate: z.array(z.object({ date: day, ...counts })),
  top: z.array(reportRow),
  totals: z.object({ enrolled: z.int(), visitors: z.int(), offeringCents: z.int() }),
});
export type Dashboard = z.output<typeof dashboard>;

export const reportRoutes = {
  getAttendanceReport: {
    ...addresses.getAttendanceReport,
    summary:
      "Attendance over a period, in order of name. By student, a row has classNames. By class, a row and the whole have enrolled, visitors, bibles and offeringCents; the whole's enrolled and peoplePresent count each person once.",
    who: STAFF,
    query: period.safeExtend({ by: z.enum(['class', 'student']), classId: id.optional() }),
    answer: periodReport,
  },
  getDashboard: {
    ...addresses.getDashboard,
    summary: "The charts, the ranking and the totals of the caller's classes over a period",
    who: STAFF,
    query: period.safeExtend({ unitId: id.optional() }),
    answer: dashboard,
  },
  getMyAttendance: {
    ...addresses.getMyAttendance,
    summary: "The caller's own attendance in each class that they attend, past ones included",
    who: ROLES,
    answer: pageOf(classAttendance),
  },
} as const satisfies RouteTable;
