import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { SHEET_FIGURES } from '../rules/merge';
import { STAFF } from '../rules/rights';
import { problem } from '../text/problems';
import { addresses } from './addresses';
import { authorName, byId, day, id, instant, line, pageOf, paging } from './fields';
import { fullName } from './people';
import type { RouteTable } from './route';
import { epoch } from './server';
import { lesson } from './units';

export const headCount = z.int().min(0).max(LIMITS.headCount);
const counter = z.int().min(0).max(2_000_000_000);

const figures = {
  visitors: headCount,
  bibles: headCount,
  offeringCents: z.int().min(0).max(LIMITS.amountCents),
};

/** Made on the phone. The server applies each once, and echoes it. */
export const saveId = line(1, 100);

/**
 * The epoch in which a change's revisions were read. Those of another count as 0, since a restore
 * gives revisions out again. Missing means the first epoch.
 */
export const readInEpoch = epoch.optional();

/** Says to the server alone when and where it applied a change. Send it back after a restore. */
export const receipt = z.string().min(1).max(1_000_000);

/** In a receipt: milliseconds on the server's clock, which a phone's can put far in the past. */
export const moment = z.number().min(-1e15).max(1e13);

export const mark = z.object({ personId: id, present: z.boolean() });
export type Mark = z.output<typeof mark>;

export const placeInQueue = {
  queueId: line(1, 100).optional(),
  sequence: z.int().min(0).optional(),
};

/** When a change was made, and where it stands in its phone's queue. */
const origin = {
  /** The phone's clock when its user saved. */
  updatedAt: instant,
  saveId: saveId.optional(),
  /** The phone's clock at sending. With `updatedAt`, it gives the change's age. */
  sentAt: instant.optional(),
  /**
   * The revision that the author had on screen; 0 where they saw no sheet. Earlier saves and moves
   * from the same queue count as seen, so a phone need not guess the revisions that they will get.
   */
  baseRevision: counter.optional(),
  epoch: readInEpoch,
  ...placeInQueue,
};

export const sheetSave = z.object({
  ...origin,
  /** Send `present: false` for each row that the user unticked, also where it is absent already. */
  marks: z
    .array(mark)
    .max(LIMITS.marksPerSheet)
    .refine((marks) => {
      const said = new Map(marks.map(({ personId, present }) => [personId, present]));
      return marks.every(({ personId, present }) => said.get(personId) === present);
    }, problem('repeated'))
    .optional(),
  ...z.object(figures).partial().shape,
  /**
   * Saves the figures without taking the roll, and never undoes a roll that was taken. A save that
   * holds a mark or a newcomer takes the roll all the same.
   */
  figuresOnly: z.boolean().optional(),
  /**
   * People whom this save enrols from the sheet's date; with `fullName`, it creates them under
   * `personId`. Their marks go in `marks`: without one they are absent. The enrolment follows the
   * sheet when it is moved, and goes when it is deleted, unless they are marked on another. A former
   * student who only came on this day is no newcomer: mark them present.
   */
  newcomers: z
    .array(z.object({ personId: id, fullName: fullName.optional() }))
    .max(LIMITS.newcomersPerSave)
    .optional(),
  /**
   * By person id or figure: the revision on screen when that item was last touched, where it is
   * lower than `baseRevision`. A colleague's later value for it makes a disagreement.
   */
  seen: z.record(z.string().max(40), counter).optional(),
  /**
   * The author has looked at the notices (disagreements, revival, look-alikes) up to this revision.
   * With `figuresOnly` and no figure, the save does nothing else, and the revision stays.
   */
  reviewed: counter.optional(),
});
export type SheetSave = z.output<typeof sheetSave>;

export const sheetMove = z.object({
  ...origin,
  toClassId: id,
  toDate: day,
  /**
   * Joins it with a sheet that the target has: the later of each value stays, and differences become
   * disagreements. Without it, that is refused with `sheet_exists`.
   */
  onto: z.boolean().optional(),
  /** Moves it although others changed it after `baseRevision`, which is otherwise `sheet_changed`. */
  anyway: z.boolean().optional(),
});
export type SheetMove = z.output<typeof sheetMove>;

const place = z.object({ classId: id, className: z.string(), date: day });
export type SheetPlace = z.output<typeof place>;

/** A mark, as 1 or 0 with its person, or one of the sheet's numbers. */
const subject = {
  field: z.enum(['present', ...SHEET_FIGURES]),
  personId: id.nullable(),
  fullName: z.string().nullable(),
};

const side = z.object({ value: z.int(), by: authorName });
const disagreement = z.object({
  ...subject,
  /** The value that counts. */
  kept: side,
  other: side,
  /**
   * Of a mark: a taker really unticked this row. False where its absent side was only left unticked,
   * and for a figure. "Keep everyone's absentees" covers the rows where this is true.
   */
  unticked: z.boolean(),
});
export type Disagreement = z.output<typeof disagreement>;

/** Two newcomers, added without sight of each other, who are likely one. A merge keeps `intoPersonId`. */
const lookAlike = z.object({ personId: id, intoPersonId: id });
export type LookAlike = z.output<typeof lookAlike>;

/** What asks for a look. Each ends with a save's `reviewed`. */
const notices = {
  /**
   * One for each row or figure, as the caller is to see them: those that nobody has looked at, and
   * those where the caller's own value lost, until they look or someone sets it again knowingly.
   */
  disagreements: z.array(disagreement),
  /** A save that was made before the sheet was deleted has brought it back. */
  revived: z.boolean(),
  lookAlikes: z.array(lookAlike),
};

export const sheet = z.object({
  classId: id,
  date: day,
  /** Counts saves, moves, deletions and restorations; 0 before the first save. */
  revision: counter,
  /** Also true of a sheet that was moved away. */
  deleted: z.boolean(),
  /** Where it went, until someone starts another here. */
  movedTo: place.nullable(),
  /** Null until the first save, and while the sheet is deleted. */
  session: z
    .object({
      id,
      classId: id,
      date: day,
      ...figures,
      /** False while only figures were saved: the sheet is then in no rate, and nobody's absence. */
      taken: z.boolean(),
      takenBy: id,
      updatedAt: instant,
      revision: counter,
    })
    .nullable(),
  students: z.array(mark.extend({ fullName: z.string() })),
  ...notices,
});
export type Sheet = z.output<typeof sheet>;

const sheetEvent = z.object({
  revision: counter,
  /** A sheet that is moved takes its history along. */
  kind: z.enum(['save', 'delete', 'restore', 'moveOut', 'moveIn', 'putBack']),
  /** Of `moveOut`, where it went; of `moveIn`, where it came from. */
  place: place.optional(),
  /** Of `putBack`: the revision that was put back. */
  backTo: counter.optional(),
  /** Of a save that did not take the roll. */
  figuresOnly: z.boolean().optional(),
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

/** Everything that a phone needs to take a class's roll without a network. */
export const register = z.object({
  classId: id,
  /** Rises with the topics `attendance` and `units` of the class. */
  version: z.int(),
  /** Everyone who was ever enrolled, by name. */
  students: z.array(
    z.object({
      personId: id,
      fullName: z.string(),
      birthDate: day.nullable(),
      /** For `isOnRoll`. They may overlap, and one that ends before it starts covers no day. */
      spans: z.array(
        z.object({
          since: day.nullable(),
          until: day.nullable(),
          begunAt: z.int().optional(),
          endedAt: z.int().optional(),
          keptUntil: day.optional(),
        }),
      ),
      /** Their absences in a row on the rolls just before `completeFrom`. Left out where 0. */
      absencesBefore: z.int().optional(),
    }),
  ),
  /** The ids of its erased people and of those merged into them. Left out where there are none. */
  erased: z.array(id).optional(),
  /** The latest sheets, newest first, and then that of the `date` asked for, if it is older. */
  sheets: z.array(
    z.object({
      date: day,
      revision: counter,
      /** Also true of one that was moved away. A save that revives it finds the values below. */
      deleted: z.boolean(),
      movedTo: place.optional(),
      /** When its roll was first taken, in the server's milliseconds. Null: figures only. */
      takenAt: z.int().nullable(),
      ...figures,
      /** Positions in `students` of those with a present mark. */
      present: z.array(z.int()),
      /** Positions of those with an absent mark. Others on the roll are absent without one. */
      absent: z.array(z.int()),
      // Each notice is left out where there is none.
      ...z.object(notices).partial().shape,
    }),
  ),
  /** Sheets before this date are left out, but for the `date` asked for. Null where none is. */
  completeFrom: day.nullable(),
  /** The lessons within 13 weeks of today, and those of the `date` asked for, by date. */
  lessons: z.array(lesson.omit({ unitId: true })),
});
export type Register = z.output<typeof register>;

const sheetAddress = byId.extend({ date: day });

/** Marks that were not applied, since the person was never a student of the class. */
const skipped = z.array(mark);

/** The `receipt` is for a queue's `redo`, and is left out where nothing changed. */
const changedSheet = sheet.extend({ receipt: receipt.optional() });

/** A sheet in a list. Without `taken` it has figures only, and both counts are 0. */
const sheetSummary = {
  deleted: z.boolean(),
  taken: z.boolean(),
  present: z.int(),
  expected: z.int(),
};

export const studentAddition = z.object({
  saveId,
  personId: id,
  fullName: fullName.optional(),
  since: day,
});

export const attendanceRoutes = {
  getSheet: {
    ...addresses.getSheet,
    summary: "A class's sheet for a date, saved or not",
    who: STAFF,
    params: sheetAddress,
    answer: sheet,
  },
  saveSheet: {
    ...addresses.saveSheet,
    summary: 'Saves what is sent and leaves the rest. The latest save wins, mark by mark.',
    who: STAFF,
    params: sheetAddress,
    body: sheetSave,
    // A save that followed a move is answered with the old place, whose `movedTo` says so.
    answer: sheet.extend({ saveId, skipped }),
  },
  moveSheet: {
    ...addresses.moveSheet,
    summary: 'Moves a sheet to another date or class, and answers with it there',
    who: STAFF,
    params: sheetAddress,
    body: sheetMove.partial({ updatedAt: true }),
    answer: sheet.extend({ saveId, skipped }),
  },
  putBackSheet: {
    ...addresses.putBackSheet,
    summary: 'Makes a sheet what it was after an earlier revision, as a new revision',
    who: STAFF,
    params: sheetAddress,
    // With `baseRevision`, a sheet that has changed since is refused with `sheet_changed`.
    body: z.object({ revision: counter, baseRevision: counter.optional(), epoch: readInEpoch }),
    answer: changedSheet,
  },
  mergeNewcomers: {
    ...addresses.mergeNewcomers,
    summary: "Merges a pair of a sheet's lookAlikes into one person",
    who: STAFF,
    params: sheetAddress,
    body: lookAlike,
    answer: changedSheet,
  },
  deleteSheet: {
    ...addresses.deleteSheet,
    summary: 'Takes a sheet out of every count. It can be restored.',
    who: STAFF,
    params: sheetAddress,
    answer: changedSheet,
  },
  restoreSheet: {
    ...addresses.restoreSheet,
    summary: 'Brings a deleted sheet back',
    who: STAFF,
    params: sheetAddress,
    answer: changedSheet,
  },
  listSheetHistory: {
    ...addresses.listSheetHistory,
    summary: 'Who changed what on a sheet, newest first',
    who: STAFF,
    params: sheetAddress,
    query: z.object(paging),
    answer: pageOf(sheetEvent),
  },
  listSheets: {
    ...addresses.listSheets,
    summary: "A class's saved sheets, deleted ones included, newest first",
    who: STAFF,
    params: byId,
    query: z.object(paging),
    answer: pageOf(z.object({ date: day, ...sheetSummary, moved: z.boolean() })),
  },
  getDaySheets: {
    ...addresses.getDaySheets,
    summary: "The sheets of the caller's classes on one date",
    who: STAFF,
    params: z.object({ date: day }),
    answer: pageOf(
      z.object({
        classId: id,
        revision: counter,
        ...sheetSummary,
        /** It has a disagreement, a revival or look-alikes for the caller to look at. */
        flagged: z.boolean(),
      }),
    ),
  },
  listRegisterVersions: {
    ...addresses.listRegisterVersions,
    summary: "The current version of each of the caller's registers",
    who: STAFF,
    answer: pageOf(register.pick({ classId: true, version: true })),
  },
  listRegisters: {
    ...addresses.listRegisters,
    summary: 'Rosters and recent sheets, for use offline. classIds is separated by commas.',
    who: STAFF,
    query: z.object({
      classIds: z
        .string()
        .transform((ids) => ids.split(','))
        .pipe(z.array(id).max(LIMITS.registersPerRequest)),
      /** Each register then also holds this date's sheet, however old, if there is one. */
      date: day.optional(),
    }),
    answer: pageOf(register),
  },
  addStudent: {
    ...addresses.addStudent,
    summary: 'Enrols one person from a sheet. With fullName, it creates them under personId.',
    who: STAFF,
    params: byId,
    body: studentAddition,
    answer: register.extend({ saveId }),
  },
} as const satisfies RouteTable;
