import { takesRoll, type Mark, type SheetSave } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import type { Write } from '../../db/write';
import { InvalidInput, permitted, Refusal } from '../../support/refusal';
import { moveSheet, type Move, type Moved } from './move';
import { readSheetReceipt, receiptOf, type FirstTime } from './receipts';
import { replaySave } from './replay';
import { catchUp, findPlace } from './retake';
import { saveSheet, type Saved } from './save';
import { findSheet, type Place } from './sheets';
import { loadSurroundings, madeAtOf } from './ranks';
import { addressOf, isAt, turnsAt, turnsFrom, type Turn } from './turns';

/* A change arrives as new, as made before a restore, or as a replay. */

/**
 * Revisions of another epoch count as 0. The turns alone still tell whether their author had seen the
 * sheet deleted or moved, and if they were working on a sheet, which move took that away.
 */
async function sightAcrossEpochs(
  { db, now }: Write,
  member: Member,
  place: Place,
  sent: SheetSave,
  turns: Turn[],
): Promise<{ save: SheetSave; followsTurn?: number }> {
  const { baseRevision: base, epoch = '' } = sent;
  const save = { ...sent, seen: undefined, reviewed: undefined };
  if (!base) return { save };
  const leavings = turns.filter(
    (turn) => isAt(turn, addressOf(place)) && (turn.kind === 'delete' || turn.move),
  );
  const seen = leavings.findLast((turn) =>
    turn.epoch === epoch
      ? turn.revision <= base
      : epoch !== '' && turn.epoch !== member.epoch && turn.at < madeAtOf(now, sent),
  );
  const { revision } = await db
    .selectFrom('sheetEvents')
    .select((eb) => eb.fn.min<number | null>('revision').as('revision'))
    .where('sheetKey', '=', (await findSheet(db, place))?.key ?? 0)
    .where('turn', '=', seen?.at ?? 0)
    .executeTakeFirstOrThrow();
  const sawNoSheet = seen && (seen.epoch !== epoch || seen.revision === base);
  const next = leavings.find(({ at, move }) => move && at > (seen?.at ?? 0));
  return {
    save: { ...save, baseRevision: revision ?? 0 },
    followsTurn: sawNoSheet ? undefined : next?.at,
  };
}

/** A turn may list a save that the restore took away, and whose phone never got its receipt. */
async function estimateFirstTime(
  write: Write,
  sent: SheetSave,
  turns: Turn[],
): Promise<FirstTime | undefined> {
  const next = turns.find(({ saves }) => saves?.includes(sent.saveId ?? ''));
  const place = next && (await findPlace(write, next));
  if (!next || !place) return undefined;
  const sheet = await findSheet(write.db, place);
  if (sheet && (await loadSurroundings(write.db, sheet, sent)).repeat !== null) return undefined;
  const before = (await turnsAt(write.db, next)).findLast(({ at }) => at < next.at);
  const madeAt = Math.min(madeAtOf(write.now, sent), next.at);
  return {
    ...{ rank: madeAt, receivedAt: madeAt, rollAt: takesRoll(sent) ? madeAt : null },
    ...{ epoch: next.epoch, turn: before?.at ?? null, place: addressOf(place) },
  };
}

export async function takeSave(
  write: Write,
  member: Member,
  place: Place,
  sent: SheetSave & { receipt?: string },
): Promise<Saved> {
  const { receipt, saveId = '', epoch = '' } = sent;
  if (receipt) {
    const { first, turns } = readSheetReceipt(receipt);
    if (!first) throw new InvalidInput({ receipt: { key: 'invalid' } });
    await catchUp(write, member, turns);
    return { ...(await replaySave(write, member, place, { ...sent, saveId }, first)), receipt };
  }
  if (epoch === member.epoch) return saveSheet(write, member, place, sent);

  const turns = await turnsFrom(write.db, addressOf(place));
  const first = await estimateFirstTime(write, sent, turns);
  if (first) {
    const estimate = { ...first, isEstimate: true };
    const saved = await replaySave(write, member, place, { ...sent, saveId }, estimate);
    return { ...saved, receipt: await receiptOf(write.db, [], null, { first: estimate }) };
  }
  const { save, followsTurn } = await sightAcrossEpochs(write, member, place, sent, turns);
  return saveSheet(write, member, place, save, followsTurn);
}

export async function takeMove(
  write: Write,
  member: Member,
  from: Place,
  to: Place,
  { receipt, ...move }: Move & { receipt?: string },
): Promise<Moved> {
  const { saveId = '', epoch = '', baseRevision } = move;
  if (receipt) {
    if (await catchUp(write, member, readSheetReceipt(receipt).turns))
      return { saveId, skipped: [], receipt };
    if (!move.anyway) throw new Refusal('sheet_changed');
  }
  const seen = epoch === member.epoch ? baseRevision : baseRevision && 0;
  return moveSheet(write, member, from, to, { ...move, baseRevision: seen });
}

/** Does again what a route did to a sheet, and gives the marks that could not be set. */
export async function redoSheet(write: Write, member: Member, receipt: string): Promise<Mark[]> {
  const { turns, first, version } = readSheetReceipt(receipt);
  const turn = turns?.at(-1);
  if (!turn) throw new InvalidInput({ receipt: { key: 'invalid' } });
  const place = permitted(await findPlace(write, turn, member));
  const stands = await catchUp(write, member, turns);
  if (first && version) {
    const { present, absent, ...figures } = version;
    const marks = [
      ...present.map((personId) => ({ personId, present: true })),
      ...absent.map((personId) => ({ personId, present: false })),
    ];
    return (await replaySave(write, member, place, { ...figures, marks }, first)).skipped;
  }
  // A later turn has settled it. Later saves have not, so its author is asked to look.
  if (!stands && (await turnsAt(write.db, turn, turn.at)).length === 0)
    throw new Refusal('sheet_changed');
  return [];
}
