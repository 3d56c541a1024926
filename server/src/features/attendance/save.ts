import { randomUUID } from 'node:crypto';
import { lastSheetDay, rankSave, takesRoll, type Mark, type SheetSave } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { findDestination, type Destination } from './forward';
import { admitNewcomers, bringBackNewcomers, withdrawnAmong } from './newcomers';
import { reviewNotices } from './notices';
import { receiptOf, type FirstTime } from './receipts';
import { isMoved, studentsIn, type Place, type SheetRow, type Student } from './sheets';
import { madeAtOf, sourceOf, type Stamp } from './ranks';
import { addBlankSheet, clearSheet } from './store';
import { addressOf, noteTurn } from './turns';
import { hasValues, storeSave, type Stored } from './values';

export interface Saved extends Stored {
  saveId: string;
  receipt: string;
  /** Where it was applied, which after a move is not where it was sent. */
  place: Place;
}

/**
 * Whoever saw the sheet deleted saw it blank, and must not inherit its marks. Any other save was
 * made for the sheet as it stood, and revives it.
 */
function startsOver({ sheet, around, save }: Destination, rank: number): boolean {
  if (!sheet || sheet.deletedIn === null) return false;
  if (isMoved(sheet)) return true;
  return save.baseRevision === undefined
    ? rank >= (around.deletedAt ?? 0)
    : save.baseRevision >= sheet.deletedIn;
}

/** The row that a save applies to: as it stands, new, emptied or revived. */
export async function openSheet(
  write: Write,
  member: Member,
  { sheet, place }: Pick<Destination, 'sheet' | 'place'>,
  afresh: boolean,
): Promise<SheetRow> {
  if (!sheet) return addBlankSheet(write, member, place);
  if (afresh) return clearSheet(write.db, sheet);
  if (sheet.deletedIn === null) return sheet;
  await bringBackNewcomers(write, place, sheet);
  return { ...sheet, revivedIn: sheet.revision + 1 };
}

/** Enrols a save's newcomers, and gives their keys. */
async function enrolFrom(
  write: Write,
  member: Member,
  { place, save }: Destination,
  sheet: SheetRow,
  stamp: Stamp,
): Promise<number[]> {
  const students = await studentsIn(write, place.klass.key);
  const known = new Set(students.map(({ personId }) => personId));
  const strangers = (save.marks ?? []).filter((mark) => mark.present && !known.has(mark.personId));
  const wanted = [
    ...(save.newcomers ?? []),
    ...(await withdrawnAmong(write.db, place.klass.key, strangers)),
  ];
  if (wanted.length === 0) return [];
  const seen = wanted.map(({ personId }) => save.seen?.[personId] ?? save.baseRevision ?? 0);
  const by = { ...stamp, seen: Math.min(...seen) };
  return admitNewcomers(write, place, sheet, wanted, by);
}

/** When a save took the roll. One made this instant comes after all that is stored. */
function rollTime(now: number, madeAt: number, students: readonly Student[]): number {
  if (madeAt < now) return madeAt;
  return students
    .flatMap(({ spans }) => spans)
    .reduce((at, { begunAt = 0, endedAt = 0 }) => Math.max(at, begunAt, endedAt), now);
}

type Applied = Stored & { first: FirstTime };

async function applySave(
  write: Write,
  member: Member,
  destination: Destination,
  saveId: string,
  madeAt: number,
): Promise<Applied> {
  const { now } = write;
  const { place, sheet, around, save } = destination;
  const rank = rankSave(madeAt, around);
  const first: FirstTime = {
    rank,
    receivedAt: now,
    rollAt: null,
    epoch: member.epoch,
    turn: around.turn,
  };
  if (sheet && save.reviewed !== undefined) {
    sheet.revivedIn = await reviewNotices(write.db, member, sheet, save.reviewed);
    write.changed('attendance', place.klass.id);
  }
  if (!hasValues(save)) return { skipped: [], first };

  const afresh = startsOver(destination, rank);
  const before = await openSheet(write, member, destination, afresh);
  const revision = before.revision + 1;
  const stamp = { rank, revision, byKey: member.key, source: sourceOf(save.queueId, member.key) };
  const admitted = await enrolFrom(write, member, destination, before, stamp);
  if (takesRoll(save))
    first.rollAt = rollTime(now, madeAt, await studentsIn(write, place.klass.key));
  const isLatest = rank >= (around.peak ?? rank);
  const { rollAt, receivedAt, turn } = first;
  const landing = { place, before, afresh, stamp, isLatest, admitted, rollAt, receivedAt, turn };
  const stored = await storeSave(write, member, { ...save, saveId }, landing);
  if (sheet && sheet.deletedIn !== null && !isMoved(sheet))
    first.turn = await noteTurn(write, member, [place], { kind: afresh ? 'clear' : 'restore' });
  return { first, ...stored };
}

async function recallSave(db: Db, sheet: SheetRow, saveId: string): Promise<Applied> {
  const { skipped, ...first } = await db
    .selectFrom('sheetEvents')
    .select(['rank', 'receivedAt', 'rollAt', 'epoch', 'turn', 'skipped'])
    .where('sheetKey', '=', sheet.key)
    .where('saveId', '=', saveId)
    .executeTakeFirstOrThrow();
  return { skipped: JSON.parse(skipped) as Mark[], first };
}

async function whenEnrolled(
  write: Write,
  { place, save }: Destination,
): Promise<number | undefined> {
  const [newcomer] = save.newcomers ?? [];
  if (!newcomer) return undefined;
  const students = await studentsIn(write, place.klass.key);
  const { spans } = students.find(({ personId }) => personId === newcomer.personId) ?? {};
  return spans?.find(({ since, sheetKey }) => sheetKey && since === place.date)?.begunAt;
}

/** Applies one save, once, to the sheet that it was made for. */
export async function saveSheet(
  write: Write,
  member: Member,
  sentTo: Place,
  sent: SheetSave,
  followsTurn?: number,
): Promise<Saved> {
  if (sentTo.date > lastSheetDay(member.today)) throw new Refusal('sheet_in_future');
  const { saveId = randomUUID() } = sent;
  const madeAt = madeAtOf(write.now, sent);
  const destination = await findDestination(write.db, sentTo, sent, madeAt, { followsTurn });
  const { place, sheet, around } = destination;
  const { first, ...applied } =
    sheet && around.repeat !== null
      ? await recallSave(write.db, sheet, saveId)
      : await applySave(write, member, destination, saveId, madeAt);
  first.begunAt = await whenEnrolled(write, destination);
  if (place !== sentTo) first.place = addressOf(place);
  const receipt = await receiptOf(write.db, [place], first.turn, { first });
  return { saveId, place, receipt, ...applied };
}
