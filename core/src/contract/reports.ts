import { z } from 'zod';
import { ROLES, STAFF } from '../rules/rights';
import { counts, day, id, pageOf, period } from './fields';
import { classAttendance } from './people';
import type { RouteTable } from './route';

const reportRow = z.object({ id, name: z.string(), ...counts });
export type ReportRow = z.output<typeof reportRow>;

export const reportRoutes = {
  getAttendanceReport: {
    method: 'GET',
    path: '/reports/attendance',
    summary: 'Attendance over a period, by class or by student, in order of name',
    who: STAFF,
    query: period.safeExtend({ by: z.enum(['class', 'student']), classId: id.optional() }),
    answer: z.object({ rows: z.array(reportRow), ...counts }),
  },
  getDashboard: {
    method: 'GET',
    path: '/dashboard',
    summary: "The charts, the ranking and the totals of the caller's classes over a period",
    who: STAFF,
    query: period.safeExtend({ unitId: id.optional() }),
    answer: z.object({
      byClass: z.array(reportRow),
      byDate: z.array(z.object({ date: day, ...counts })),
      top: z.array(reportRow),
      totals: z.object({ enrolled: z.int(), visitors: z.int(), offeringCents: z.int() }),
    }),
  },
  getMyAttendance: {
    method: 'GET',
    path: '/me/attendance',
    summary: "The caller's own attendance in each class that they attend, past ones included",
    who: ROLES,
    answer: pageOf(classAttendance),
  },
} as const satisfies RouteTable;
