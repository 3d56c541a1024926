import type { QueueEntry, SheetFigure } from '@sunday-school/core';
import { z } from 'zod';

/*
 * The stored form of the queue. What a released app wrote must stay readable: a format only gains
 * kinds and optional fields, and its number is raised so that an older tab leaves those alone.
 */
export const ENTRY_FORMAT = 2;

const figures = {
  visitors: z.number().optional(),
  bibles: z.number().optional(),
  offeringCents: z.number().optional(),
} satisfies Record<SheetFigure, z.ZodType>;

/** The sheet as its author saw it. It is never sent, and outlives their access to the class. */
const roll = z
  .array(z.object({ personId: z.string(), fullName: z.string(), present: z.boolean() }))
  .optional();

const observation = z.object({
  date: z.string(),
  text: z.string(),
  personId: z.string().nullable(),
});

const kinds = {
  sheet: z.object({
    kind: z.literal('sheet'),
    date: z.string(),
    baseRevision: z.number(),
    edits: z.object({ marks: z.record(z.string(), z.boolean()), ...figures }),
    figuresOnly: z.boolean().optional(),
    /** `isNew` where the save also creates the person. */
    newcomers: z
      .array(z.object({ personId: z.string(), fullName: z.string(), isNew: z.boolean() }))
      .optional(),
    seen: z.record(z.string(), z.number()).optional(),
    reviewed: z.number().optional(),
    roll,
  }),
  move: z.object({
    kind: z.literal('move'),
    date: z.string(),
    baseRevision: z.number(),
    to: z.object({ classId: z.string(), className: z.string(), date: z.string() }),
    onto: z.boolean().optional(),
    anyway: z.boolean().optional(),
    roll,
  }),
  /** Only format 1 has it. A newcomer travels inside a save. */
  student: z.object({
    kind: z.literal('student'),
    date: z.string(),
    personId: z.string(),
    fullName: z.string(),
    isNew: z.boolean(),
  }),
  observation: observation.extend({
    kind: z.literal('observation'),
    contact: z.boolean().optional(),
  }),
  observationEdit: z.object({
    kind: z.literal('observationEdit'),
    /** The observation's `saveId` and, for showing, its date. */
    of: z.string(),
    date: z.string(),
    /** The fields that were changed, and what their author saw in them. */
    edits: observation.partial(),
    was: observation.partial().optional(),
  }),
  /** Something that was taken back online. It is in the queue only after a restore. */
  redo: z.object({
    kind: z.literal('redo'),
    action: z.enum([
      'deleteSheet',
      'restoreSheet',
      'putBackSheet',
      'mergeNewcomers',
      'deleteObservation',
    ]),
    date: z.string(),
    /** The `saveId` of the observation that was deleted. */
    of: z.string().optional(),
  }),
} satisfies Record<QueueEntry['kind'], z.ZodType>;

type Kind = (typeof kinds)[keyof typeof kinds];
const change = z.discriminatedUnion('kind', Object.values(kinds) as [Kind, ...Kind[]]);

export const storedEntry = z.object({
  format: z.literal([1, ENTRY_FORMAT]),
  saveId: z.string(),
  queueId: z.string(),
  sequence: z.number(),
  updatedAt: z.iso.datetime(),
  classId: z.string(),
  /** For the list of waiting changes, which may outlive the user's access to the class. */
  className: z.string(),
  change,
  /** Whom an observation is about, for that list too. */
  about: z.object({ personId: z.string(), fullName: z.string() }).optional(),
  /** The epoch that its revisions were read in. Missing before the first restore. */
  epoch: z.string().optional(),
  /** Of an entry that the server took before: its receipt, and its place in the journal. */
  receipt: z.string().optional(),
  order: z.number().optional(),
  /** Why the server refused it. A parked entry waits for the user, and the rest go on. */
  parked: z.object({ code: z.string(), message: z.string() }).optional(),
});

export const storedHead = z.object({ queueId: z.string(), next: z.number() });
