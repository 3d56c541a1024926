import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { LEADERS } from '../rules/rights';
import { addresses } from './addresses';
import { day, flag } from './fields';
import { tabChoice, tabReading } from './fileReading';
import type { RouteTable } from './route';

export const dateOrder = z.enum(['dmy', 'mdy']);
export type DateOrder = z.output<typeof dateOrder>;

/** Someone whom a row may be: a person of the school, or the person of another row. */
const candidate = z.object({
  /** What to answer with: a person's id, or a row's `key`. */
  id: z.string(),
  /** Where another row's person stands. Null for someone who is here already. */
  row: z.object({ tab: z.int(), line: z.int() }).nullable(),
  fullName: z.string(),
  birthDate: day.nullable(),
  phone: z.string().nullable(),
  classNames: z.array(z.string()),
  archived: z.boolean(),
});
export type ImportCandidate = z.output<typeof candidate>;

/** What a row says that its person's record does not. */
const change = z.object({
  /** What to choose it by. */
  key: z.string(),
  field: z.enum(['fullName', 'birthDate', 'phone', 'class']),
  /** The stored detail. For a class, the classes that they are in, and stay in. */
  from: z.string().nullable(),
  to: z.string(),
  /** It replaces a detail, or leads back to a class that they left, so it is made only if chosen. */
  isOptional: z.boolean(),
  isMade: z.boolean(),
});
export type ImportChange = z.output<typeof change>;

const importRow = z.object({
  /** What to answer its doubt by. */
  key: z.string(),
  /** Its tab's place in `tabs`. */
  tab: z.int(),
  /** Where the row stands in its tab, from 1. */
  line: z.int(),
  /** A doubtful row is `new` until it is answered. */
  status: z.enum(['new', 'existing', 'problem']),
  fullName: z.string(),
  birthDate: day.nullable(),
  phone: z.string().nullable(),
  classNames: z.array(z.string()),
  /** The cause of a problem, or what was left out of a row that is otherwise fine. */
  notes: z.array(z.string()),
  /** Who else it may be. `answer` is a candidate's id, `new`, or null while nobody has said. */
  doubt: z.object({ candidates: z.array(candidate), answer: z.string().nullable() }).optional(),
  changes: z.array(change).optional(),
});
export type ImportRow = z.output<typeof importRow>;

const importResult = z.object({
  committed: z.boolean(),
  /** Of rows. */
  counts: z.record(importRow.shape.status, z.int()),
  /** How many of the people who are here already get a detail or a class. */
  updated: z.int(),
  newClasses: z.array(z.string()),
  /** Headers of the columns that were not read. */
  ignoredColumns: z.array(z.string()),
  tabs: z.array(tabReading),
  /** A date that reads two ways, while no `dateOrder` is given. */
  ambiguousDate: z.string().nullable(),
  rows: z.array(importRow),
  /** A digest of what would be stored. */
  plan: z.string(),
  /** An earlier request stored this very commit. The rest describes the school after it. */
  repeated: z.boolean().optional(),
});
export type ImportResult = z.output<typeof importResult>;

const importChoices = z
  .object({
    dateOrder,
    /** By the tab's place, from 0. */
    tabs: z.record(z.string(), tabChoice),
    /** By a row's `key`: a candidate's id, or `new`. */
    rows: z.record(z.string(), z.string()),
    /** For the other doubts. `same` answers those that have one candidate. */
    otherRows: z.enum(['same', 'new']),
    /** By an optional change's `key`: whether to make it. */
    changes: z.record(z.string(), z.boolean()),
    /** For the other optional changes: replaces details, or leads back to classes. */
    otherChanges: z.object({ details: z.boolean(), classes: z.boolean() }).partial(),
  })
  .partial();
export type ImportChoices = z.output<typeof importChoices>;

/** Room for a choice on every row. */
const CHOICES_BYTES = 3_000_000;
const BASE64_GROWTH = 1.4;

export const peopleFileRoutes = {
  importPeople: {
    ...addresses.importPeople,
    summary:
      'Previews a CSV or XLSX file of people. With commit=true, stores all of it or nothing. A file that raises a question is stored through /people/import/review.',
    who: LEADERS,
    query: z.object({
      commit: flag.default('false'),
      dateOrder: dateOrder.optional(),
      /** Stores the other rows of a file that has problem rows. */
      skipProblems: flag.default('false'),
    }),
    bodyBytes: LIMITS.peopleFileBytes,
    answer: importResult,
  },
  reviewImport: {
    ...addresses.reviewImport,
    summary:
      "Previews a file of people with the user's choices. With commit, stores exactly that preview, but for its problem rows, or nothing.",
    who: LEADERS,
    body: z.object({
      /** The file's bytes, in base64. */
      file: z.base64(),
      choices: importChoices.default({}),
      /** The preview's `plan`, and an id of the caller's by which a repeat is known. */
      commit: z.object({ id: z.uuid(), plan: z.string().regex(/^[\w-]{1,100}$/) }).optional(),
    }),
    bodyBytes: LIMITS.peopleFileBytes * BASE64_GROWTH + CHOICES_BYTES,
    answer: importResult,
  },
  exportPeople: {
    ...addresses.exportPeople,
    summary: 'Everyone, as a CSV that Excel opens in the language of the request',
    who: LEADERS,
    answer: z.string(),
  },
} as const satisfies RouteTable;
