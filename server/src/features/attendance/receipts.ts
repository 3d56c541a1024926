import { epoch, moment, saveId, sheetSave } from '@sunday-school/core';
import { z } from 'zod';
import type { Db } from '../../db/schema';
import { readReceipt } from '../../support/receipts';
import type { Place } from './sheets';
import { address, addressOf, people, turnsAt, turnShape } from './turns';

/** How a save was applied the first time. */
const firstTime = z.object({
  rank: moment,
  receivedAt: moment.int(),
  rollAt: moment.int().nullable(),
  epoch,
  /** The last turn of its sheet by then. */
  turn: moment.int().nullable(),
  /** Where that was, unless it is where the save was sent. */
  place: address.optional(),
  /** When the enrolment of its newcomers began. */
  begunAt: moment.int().optional(),
  /** Its first receipt was lost, so `rank` is only the time at which it was made. */
  isEstimate: z.boolean().optional(),
});
export type FirstTime = z.output<typeof firstTime>;

const sheetReceipt = z.object({
  first: firstTime.optional(),
  /** What a put-back set. */
  version: sheetSave
    .pick({ visitors: true, bibles: true, offeringCents: true })
    .extend({ saveId, present: people, absent: people })
    .optional(),
  /** The last turns up to the change, oldest first, for a server that lost its ledger too. */
  turns: z.array(turnShape).max(10).optional(),
});
export type SheetReceipt = z.output<typeof sheetReceipt>;

const TURNS_OF_A_PLACE = 3;

export const readSheetReceipt = (text: string): SheetReceipt => readReceipt(sheetReceipt, text);

/** The receipt of a change to these places, whose last turn by then was at `upTo`. */
export async function receiptOf(
  db: Db,
  places: Place[],
  upTo: number | null,
  change: Omit<SheetReceipt, 'turns'> = {},
): Promise<string> {
  if (upTo === null) return JSON.stringify(change);
  const turns = new Map<string, z.output<typeof turnShape>>();
  for (const place of places) {
    const own = (await turnsAt(db, addressOf(place))).filter(({ at }) => at <= upTo);
    for (const { saves: _, ...turn } of own.slice(-TURNS_OF_A_PLACE))
      turns.set(turn.classId + turn.date + turn.at, turn);
  }
  return JSON.stringify({ ...change, turns: [...turns.values()].sort((a, b) => a.at - b.at) });
}
