import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { SHEET_FIGURES } from '../rules/merge';
import { STAFF } from '../rules/rights';
import { problem } from '../text/problems';
import { authorName, byId, day, id, instant, line, pageOf, paging } from './fields';
import { fullName } from './people';
import type { RouteTable } from './route';

export const headCount = z.int().min(0).max(LIMITS.headCount);
const counter = z.int().min(0).max(2_000_000_000);

const figures = {
  visitors: headCount,
  bibles: headCount,
  offeringCents: z.int().min(0).max(LIMITS.amountCents),
};

/** Made on the phone. The server applies each once, and echoes it. */
export const saveId = line(1, 100);

const mark = z.object({ personId: id, present: z.boolean() });

const sheetSave = z.object({
  updatedAt: instant,
  marks: z
    .array(mark)
    .max(LIMITS.marksPerSheet)
    .refine((marks) => {
      const said = new Map(marks.map(({ personId, present }) => [personId, present]));
      return marks.every(({ personId, present }) => said.get(personId) === present);
    }, problem('repeated'))
    .optional(),
  ...z.object(figures).partial().shape,
  saveId: saveId.optional(),
  /** The phone's clock at sending. With `updatedAt`, it gives the save's age. */
  sentAt: instant.optional(),
  /** The revision that the author had on screen; 0 where they saw no sheet. */
  baseRevision: counter.optional(),
  queueId: line(1, 100).optional(),
  sequence: z.int().min(0).optional(),
});
export type SheetSave = z.output<typeof sheetSave>;

/** A mark, as 1 or 0 with its person, or one of the sheet's numbers. */
const subject = {
  field: z.enum(['present', ...SHEET_FIGURES]),
  personId: id.nullable(),
  fullName: z.string().nullable(),
};

const side = z.object({ value: z.int(), by: authorName });
const disagreement = z.object({ ...subject, kept: side, other: side });
export type Disagreement = z.output<typeof disagreement>;

export const sheet = z.object({
  classId: id,
  date: day,
  /** Counts saves, deletions and restorations; 0 before the first save. */
  revision: counter,
  deleted: z.boolean(),
  /** Null until the first save, and while the sheet is deleted. */
  session: z
    .object({
      id,
      classId: id,
      date: day,
      ...figures,
      takenBy: id,
      updatedAt: instant,
      revision: counter,
    })
    .nullable(),
  students: z.array(mark.extend({ fullName: z.string() })),
  disagreements: z.array(disagreement),
});
export type Sheet = z.output<typeof sheet>;

const sheetEvent = z.object({
  revision: counter,
  kind: z.enum(['save', 'delete', 'restore']),
  by: authorName,
  madeAt: instant,
  receivedAt: instant,
  changes: z.array(
    z.object({
      ...subject,
      value: z.int(),
      /** The value held before; null where nobody had set one. */
      was: z.int().nullable(),
      /** False where a later save had already set it. */
      applied: z.boolean(),
      disputed: z.boolean(),
    }),
  ),
});
export type SheetEvent = z.output<typeof sheetEvent>;

/** Enough for a row's dots and for correcting the last two months offline. */
export const SHEETS_IN_REGISTER = 8;

/** Everything that a phone needs to take a class's roll without a network. */
export const register = z.object({
  classId: id,
  version: z.int(),
  /** Everyone who was ever enrolled, by name. */
  students: z.array(
    z.object({
      personId: id,
      fullName: z.string(),
      birthDate: day.nullable(),
      spans: z.array(z.object({ since: day.nullable(), until: day.nullable() })),
    }),
  ),
  /** The latest sheets, newest first. */
  sheets: z.array(
    z.object({
      date: day,
      revision: counter,
      deleted: z.boolean(),
      ...figures,
      /** Positions in `students`. */
      present: z.array(z.int()),
    }),
  ),
  /** Sheets before this date are left out. Null where none is. */
  completeFrom: day.nullable(),
});
export type Register = z.output<typeof register>;

const sheetAddress = byId.extend({ date: day });

export const attendanceRoutes = {
  getSheet: {
    method: 'GET',
    path: '/classes/:id/attendance/:date',
    summary: "A class's sheet for a date, saved or not",
    who: STAFF,
    params: sheetAddress,
    answer: sheet,
  },
  saveSheet: {
    method: 'PUT',
    path: '/classes/:id/attendance/:date',
    summary: 'Saves what is sent and leaves the rest. The latest save wins, mark by mark.',
    who: STAFF,
    params: sheetAddress,
    body: sheetSave,
    answer: sheet.extend({
      saveId,
      /** Marks that were not applied, since the person was never a student of the class. */
      skipped: z.array(mark),
    }),
  },
  deleteSheet: {
    method: 'DELETE',
    path: '/classes/:id/attendance/:date',
    summary: 'Takes a sheet out of every count. It can be restored.',
    who: STAFF,
    params: sheetAddress,
    answer: sheet,
  },
  restoreSheet: {
    method: 'POST',
    path: '/classes/:id/attendance/:date/restore',
    summary: 'Brings a deleted sheet back',
    who: STAFF,
    params: sheetAddress,
    answer: sheet,
  },
  listSheetHistory: {
    method: 'GET',
    path: '/classes/:id/attendance/:date/history',
    summary: 'Who changed what on a sheet, newest first',
    who: STAFF,
    params: sheetAddress,
    query: z.object(paging),
    answer: pageOf(sheetEvent),
  },
  listSheets: {
    method: 'GET',
    path: '/classes/:id/attendance',
    summary: "A class's saved sheets, deleted ones included, newest first",
    who: STAFF,
    params: byId,
    query: z.object(paging),
    answer: pageOf(
      z.object({ date: day, deleted: z.boolean(), present: z.int(), expected: z.int() }),
    ),
  },
  getDaySheets: {
    method: 'GET',
    path: '/attendance/:date',
    summary: "The sheets of the caller's classes on one date",
    who: STAFF,
    params: z.object({ date: day }),
    answer: pageOf(
      z.object({
        classId: id,
        revision: counter,
        deleted: z.boolean(),
        present: z.int(),
        expected: z.int(),
      }),
    ),
  },
  listRegisterVersions: {
    method: 'GET',
    path: '/registers/versions',
    summary: "The current version of each of the caller's registers",
    who: STAFF,
    answer: pageOf(register.pick({ classId: true, version: true })),
  },
  listRegisters: {
    method: 'GET',
    path: '/registers',
    summary: 'Rosters and recent sheets, for use offline. classIds is separated by commas.',
    who: STAFF,
    query: z.object({
      classIds: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(id).max(LIMITS.registersPerRequest)),
    }),
    answer: pageOf(register),
  },
  addStudent: {
    method: 'POST',
    path: '/classes/:id/students',
    summary: 'Enrols one person from a sheet. With fullName, it creates them under personId.',
    who: STAFF,
    params: byId,
    body: z.object({ saveId, personId: id, fullName: fullName.optional(), since: day }),
    answer: register.extend({ saveId }),
  },
} as const satisfies RouteTable;
