import { z } from 'zod';
import { CONTESTS, DAY_STATUSES } from '../rules/dayReport';
import { LIMITS } from '../rules/limits';
import { LEADERS, STAFF } from '../rules/rights';
import { addresses } from './addresses';
import { authorName, day, id, instant } from './fields';
import type { RouteTable } from './route';

/** Null where it was not reported. */
const count = z.int().nullable();

const counts = {
  /** The people on the rolls that were taken, each once. */
  enrolled: count,
  present: count,
  absent: count,
  visitors: count,
  /** Present plus visitors. */
  attending: count,
  bibles: count,
  offeringCents: count,
  /** Pools the marks, so someone on two rolls counts on each. */
  rate: z.number().nullable(),
};

const totals = z.object({ ...counts, rolls: z.int() });

const reminder = z.object({
  classId: id,
  sentAt: instant,
  by: authorName,
  to: z.array(authorName),
});
export type Reminder = z.output<typeof reminder>;

/**
 * `sentBefore`: by anyone, for this class and date. `nobody`: it has no teacher but the caller.
 * `needless`: its roll is taken, or it is archived.
 */
export const REMINDER_OUTCOMES = ['sent', 'sentBefore', 'nobody', 'needless'] as const;

const reminded = z.object({
  classId: id,
  className: z.string(),
  outcome: z.enum(REMINDER_OUTCOMES),
  to: reminder.shape.to,
});
export type Reminded = z.output<typeof reminded>;

const onDate = z.object({ date: day });

export const dayReportRoutes = {
  getDayReport: {
    ...addresses.getDayReport,
    summary:
      "One date's figures for the caller's classes, beside those of the previous roll's date",
    who: STAFF,
    params: onDate,
    answer: z.object({
      date: day,
      /** By name. An archived class is among them only if it has a sheet. */
      classes: z.array(z.object({ id, name: z.string(), status: z.enum(DAY_STATUSES), ...counts })),
      totals,
      previous: totals.extend({ date: day }).nullable(),
      leaders: z.array(
        z.object({ by: z.enum(CONTESTS), value: z.number(), classIds: z.array(id) }),
      ),
      reminders: z.array(reminder),
    }),
  },
  remindTeachers: {
    ...addresses.remindTeachers,
    summary: 'Asks the teachers of these classes for the roll, once for each class and date',
    who: LEADERS,
    params: onDate,
    body: z.object({ classIds: z.array(id).min(1).max(LIMITS.classesPerReminder) }),
    answer: z.object({ classes: z.array(reminded) }),
  },
} as const satisfies RouteTable;
