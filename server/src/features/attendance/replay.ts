import { lastSheetDay, rankSave, type Mark } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { withdrawNewcomers } from './newcomers';
import { reviewNotices } from './notices';
import { keepOutOfSight, readmit } from './readmit';
import type { FirstTime } from './receipts';
import { findPlace } from './retake';
import { openSheet, type Saved } from './save';
import { findSheet, isMoved, type Place, type SheetRow } from './sheets';
import { loadSurroundings, NO_SURROUNDINGS, sourceOf } from './ranks';
import { addressOf, isAt, turnsAt, turnsFrom, type Turn } from './turns';
import { hasValues, storeSave, type Save } from './values';

/* A save that was applied once, and that a restore may have taken away. */

/** Less than any step between two ranks. */
const HAIR = 1 / 2048;

/** What became of the sheet that a save was applied to. */
interface Fate {
  place: Place;
  /** Its turns since. */
  passed: Turn[];
  /** Where nothing is left to apply: the marks that were skipped. */
  settled?: Mark[];
}

/** A save may have followed a move to a class that is not its author's, and to no other of those. */
async function firstPlace(
  write: Write,
  member: Member,
  sentTo: Place,
  { place: address }: FirstTime,
): Promise<Place> {
  if (!address) return sentTo;
  const turns = await turnsFrom(write.db, addressOf(sentTo));
  const isLedThere = turns.some(({ move }) => move && isAt(move.to, address));
  const place = await findPlace(write, address, isLedThere ? undefined : member);
  if (!place) throw new Refusal('sheet_moved');
  return place;
}

async function findFate(
  write: Write,
  place: Place,
  saveId: string,
  since: number,
  passed: Turn[] = [],
): Promise<Fate> {
  const sheet = await findSheet(write.db, place);
  const { repeat } = sheet ? await loadSurroundings(write.db, sheet, { saveId }) : NO_SURROUNDINGS;
  if (repeat !== null) return { place, passed, settled: JSON.parse(repeat) as Mark[] };
  for (const turn of await turnsAt(write.db, addressOf(place), since)) {
    const isOwn = isAt(turn, addressOf(place));
    // It was deleted, and another sheet has taken its place.
    if (isOwn ? turn.kind === 'clear' : turn.move?.clears) return { place, passed, settled: [] };
    if (!isOwn) continue;
    passed.push(turn);
    if (!turn.move) continue;
    const to = await findPlace(write, turn.move.to);
    if (!to) throw new Refusal('sheet_moved');
    return findFate(write, to, saveId, turn.at, passed);
  }
  return { place, passed };
}

/**
 * A replay was weighed against the saves of its own time already, so it counts as having seen all
 * that a sheet holds, up to the first save that was made while it was missing.
 */
async function findFooting(
  db: Db,
  { epoch }: Member,
  sheet: SheetRow,
  first: FirstTime,
): Promise<{ baseRevision: number; rank: number; isLatest: boolean }> {
  const saves = await db
    .selectFrom('sheetEvents')
    .select(['revision', 'rank', 'receivedAt', 'epoch'])
    .where('sheetKey', '=', sheet.key)
    .where('revision', '>=', sheet.beganIn)
    .where('kind', 'in', ['save', 'putBack'])
    .where((eb) => eb.or([eb('rollAt', 'is not', null), eb('changes', '<>', '[]')]))
    .orderBy('revision')
    .execute();
  const cameLater = (one: { receivedAt: number }): boolean => one.receivedAt > first.receivedAt;
  const unmet = saves.find(
    (one) => one.epoch !== first.epoch && (one.epoch === epoch || cameLater(one)),
  );
  const losesTie = saves.some((one) => one.rank === first.rank && cameLater(one));
  const rank = losesTie ? first.rank - HAIR : first.rank;
  return {
    baseRevision: unmet ? unmet.revision - 1 : sheet.revision,
    rank,
    isLatest: saves.every((one) => one.rank <= rank),
  };
}

/** Its times as the receipt has them, but none later than now. */
function notAfter(now: number, first: FirstTime): FirstTime {
  return {
    ...first,
    // A rank may stand a little above its time.
    rank: first.rank < now + 1 ? first.rank : now,
    receivedAt: Math.min(first.receivedAt, now),
    rollAt: first.rollAt === null ? null : Math.min(first.rollAt, now),
  };
}

/** Sets the values, less those that a later turn took off. A deleted sheet stays deleted. */
async function applyAgain(
  write: Write,
  member: Member,
  { place, passed }: Fate,
  sent: Save,
  first: FirstTime,
): Promise<Mark[]> {
  const { db } = write;
  const sheet = await findSheet(db, place);
  const afresh = !!sheet && isMoved(sheet);
  const before = await openSheet(write, member, { sheet, place }, afresh);
  const { baseRevision, rank, isLatest } = await findFooting(db, member, before, first);
  const around = await loadSurroundings(db, before, { ...sent, baseRevision: 0 });
  const stamp = {
    rank: first.isEstimate ? rankSave(rank, around) : rank,
    revision: before.revision + 1,
    byKey: member.key,
    source: sourceOf(sent.queueId, member.key),
  };
  const dropped = new Set(passed.flatMap((turn) => turn.dropped ?? []));
  const marks = sent.marks?.filter(({ personId }) => !dropped.has(personId));
  const save = { ...sent, marks, baseRevision, seen: undefined };
  const admitted = await readmit(write, member, { place, passed }, before, save, stamp, first);
  const { skipped } = await storeSave(write, { ...member, epoch: first.epoch }, save, {
    ...{ place, before, afresh, stamp, isLatest },
    admitted: dropped.size > 0 ? [] : admitted,
    rollAt: passed.some(({ untaken }) => untaken) ? null : first.rollAt,
    receivedAt: first.receivedAt,
    turn: around.turn,
  });
  if (sheet && !afresh && sheet.deletedIn !== null) {
    const { deletedIn, revivedIn, key } = sheet;
    await db.updateTable('sheets').set({ deletedIn, revivedIn }).where('key', '=', key).execute();
    await withdrawNewcomers(write, place, key);
  }
  return skipped;
}

/** Applies a save as it was applied the first time, to wherever its sheet has gone since. */
export async function replaySave(
  write: Write,
  member: Member,
  sentTo: Place,
  save: Save,
  first: FirstTime,
): Promise<Omit<Saved, 'receipt'>> {
  const { saveId, reviewed } = save;
  const start = await firstPlace(write, member, sentTo, first);
  if (start.date > lastSheetDay(member.today)) throw new Refusal('sheet_in_future');
  const fate = await findFate(write, start, saveId, first.turn ?? 0);
  const { place, settled } = fate;
  if (settled) {
    await keepOutOfSight(write, save.newcomers);
    const isSent = ({ personId }: Mark): boolean =>
      !!save.marks?.some((mark) => mark.personId === personId);
    return { saveId, place, skipped: settled.filter(isSent) };
  }
  const sheet = reviewed === undefined ? undefined : await findSheet(write.db, place);
  if (sheet && reviewed) {
    const { baseRevision } = await findFooting(write.db, member, sheet, first);
    await reviewNotices(write.db, member, sheet, Math.min(reviewed, baseRevision));
    write.changed('attendance', place.klass.id);
  }
  if (!hasValues(save)) return { saveId, place, skipped: [] };
  const skipped = await applyAgain(write, member, fate, save, notAfter(write.now, first));
  return { saveId, place, skipped };
}
