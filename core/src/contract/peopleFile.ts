import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { LEADERS } from '../rules/rights';
import { day, flag } from './fields';
import type { RouteTable } from './route';

export const dateOrder = z.enum(['dmy', 'mdy']);
export type DateOrder = z.output<typeof dateOrder>;

const importRow = z.object({
  /** Where the row stands in the file, from 1. */
  line: z.int(),
  status: z.enum(['new', 'existing', 'problem']),
  fullName: z.string(),
  birthDate: day.nullable(),
  phone: z.string().nullable(),
  classNames: z.array(z.string()),
  /** The cause of a problem, or what was left out of a row that is otherwise fine. */
  notes: z.array(z.string()),
});
export type ImportRow = z.output<typeof importRow>;

const importResult = z.object({
  committed: z.boolean(),
  counts: z.record(importRow.shape.status, z.int()),
  newClasses: z.array(z.string()),
  /** Headers of the columns that were not read. */
  ignoredColumns: z.array(z.string()),
  rows: z.array(importRow),
});
export type ImportResult = z.output<typeof importResult>;

export const peopleFileRoutes = {
  importPeople: {
    method: 'POST',
    path: '/people/import',
    summary:
      'Previews a CSV or XLSX file of people. With commit=true, stores all of it or nothing.',
    who: LEADERS,
    query: z.object({
      commit: flag.default('false'),
      dateOrder: dateOrder.optional(),
      /** Stores the other rows of a file that has problem rows. */
      skipProblems: flag.default('false'),
    }),
    consumes: 'application/octet-stream',
    bodyBytes: LIMITS.peopleFileBytes,
    answer: importResult,
  },
  exportPeople: {
    method: 'GET',
    path: '/people/export',
    summary: 'Everyone, as a CSV that Excel opens in the language of the request',
    who: LEADERS,
    answer: z.string(),
    produces: 'text/csv',
  },
} as const satisfies RouteTable;
