import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { STAFF } from '../rules/rights';
import { addresses } from './addresses';
import {
  mark,
  placeInQueue,
  readInEpoch,
  receipt,
  register,
  saveId,
  sheetMove,
  sheetSave,
  studentAddition,
} from './attendance';
import { day, editOf, id, instant } from './fields';
import { newObservation, observationForm } from './observations';
import { errorAnswer, type RouteTable } from './route';

const common = {
  saveId,
  classId: id,
  epoch: readInEpoch,
  /** From the entry's earlier result. It makes this a replay, which keeps its first time and rank. */
  receipt: receipt.optional(),
};

/** Each kind is the body of its own route, with the class and date that its path would name. */
export const queueEntry = z.discriminatedUnion('kind', [
  sheetSave.omit({ sentAt: true }).extend({ kind: z.literal('sheet'), ...common, date: day }),
  sheetMove.omit({ sentAt: true }).extend({ kind: z.literal('move'), ...common, date: day }),
  studentAddition.extend({ kind: z.literal('student'), ...common, updatedAt: instant.optional() }),
  newObservation.extend({ kind: z.literal('observation'), ...common }),
  editOf(observationForm).extend({
    kind: z.literal('observationEdit'),
    ...common,
    /** The `saveId` of the observation, which a phone knows even while that one waits. */
    of: saveId,
  }),
  // Does again what a route of its own answered with this receipt.
  z.object({ kind: z.literal('redo'), ...common, ...placeInQueue, receipt }),
]);
/** What a phone sends. */
export type QueueEntry = z.input<typeof queueEntry>;

const queueResult = z.object({
  /** Empty for an entry that had none. */
  saveId: z.string(),
  /** Of a save or a move: marks of people outside the class. The rest was applied. Never empty. */
  skipped: z.array(mark).optional(),
  /** Of every entry that was applied. Keep it with the entry, in place of an earlier one. */
  receipt: receipt.optional(),
  /**
   * Nothing of the entry was stored. `forbidden` always means that the caller does not have its
   * class, or the class that it moves to; a malformed entry gets `invalid_input`.
   */
  error: errorAnswer.pick({ code: true, message: true }).optional(),
});
export type QueueResult = z.output<typeof queueResult>;

export const queueRoutes = {
  sendQueue: {
    ...addresses.sendQueue,
    summary: "Applies a phone's waiting changes in order, each once, and each with its own result",
    who: STAFF,
    body: z.object({
      /** The phone's clock at sending. */
      sentAt: instant,
      // One that is not a `queueEntry` is refused in its own result, and costs no other.
      entries: z.array(z.union([queueEntry, z.unknown()])).max(LIMITS.entriesPerRequest),
      /** As in `listRegisters`. */
      date: day.optional(),
    }),
    bodyBytes: LIMITS.queueBytes,
    answer: z.object({
      /** One for each entry, in their order. */
      results: z.array(queueResult),
      /** Of each class that an entry named or reached and that the caller may see, read afterwards. */
      registers: z.array(register),
    }),
  },
} as const satisfies RouteTable;
