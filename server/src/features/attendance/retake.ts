import { lastSheetDay } from '@sunday-school/core';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import { findPeople } from '../../access/people';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { NO_DAYS } from '../enrollments/parts';
import { newEnrolment, reshapeClass } from '../enrollments/reshape';
import { BY_NOBODY } from '../history/decisions';
import { addEvent } from './events';
import { mergeAgain } from './lookAlikes';
import { relocate } from './move';
import { findSheet, isMoved, type Place, type SheetRow } from './sheets';
import { loadHeld } from './ranks';
import { addBlankSheet, clearSheet, storeSheet } from './store';
import {
  isAt,
  keepTurn,
  keyOfMember,
  markTurn,
  turnsAt,
  type Address,
  type Author,
  type Turn,
} from './turns';
import { markDeleted, storeVersion } from './undo';

/* Taking a turn again, on a database that has lost it, and perhaps the sheet's saves as well. */

/** Undefined where the school has no such class or, given a member, where it is not theirs. */
export async function findPlace(
  { db, schoolKey }: Write,
  { classId, date }: Address,
  member?: Member,
): Promise<Place | undefined> {
  let classes = db
    .selectFrom('classes')
    .select(['key', 'id', 'name', 'archivedOn'])
    .where('id', '=', classId)
    .where('schoolKey', '=', schoolKey);
  if (member) classes = classes.where(inOwnClasses(member, 'classes'));
  const klass = await classes.executeTakeFirst();
  return klass && { klass, date };
}

async function blankSheet(write: Write, by: Author, place: Place): Promise<SheetRow> {
  const sheet = await findSheet(write.db, place);
  if (sheet) return storeSheet(write, await clearSheet(write.db, sheet), [], new Map(), 0);
  // A sheet needs a taker. Until its saves name one, an unknown author's is the school's founder.
  const founder = write.db
    .selectFrom('memberships')
    .select(['key', 'id'])
    .where('schoolKey', '=', write.schoolKey)
    .orderBy('key')
    .limit(1);
  const taker = by.key === BY_NOBODY ? await founder.executeTakeFirstOrThrow() : by;
  return addBlankSheet(write, taker, place);
}

/** The sheet that a turn found. Where its saves are yet to come back, a blank one waits for them. */
async function liveSheet(write: Write, by: Author, place: Place): Promise<SheetRow> {
  const sheet = await findSheet(write.db, place);
  if (!sheet || isMoved(sheet)) return blankSheet(write, by, place);
  return sheet.deletedIn === null ? sheet : markDeleted(write, by, place, sheet, false);
}

async function deleteIfLive(write: Write, by: Author, place: Place): Promise<void> {
  const sheet = await findSheet(write.db, place);
  if (sheet?.deletedIn === null) await markDeleted(write, by, place, sheet, true);
}

async function startOver(write: Write, by: Author, place: Place): Promise<void> {
  const { db, now } = write;
  await deleteIfLive(write, by, place);
  const blank = await blankSheet(write, by, place);
  const revision = blank.revision + 1;
  const next = { ...blank, revision, updatedAt: now };
  await storeSheet(write, next, [], new Map(), 0);
  const made = { kind: 'save', startsOver: 1, rank: now, receivedAt: now } as const;
  await addEvent(db, by, { ...made, sheetKey: blank.key, revision });
}

async function keysOf({ db, schoolKey }: Write, ids: string[] = []): Promise<Set<unknown>> {
  return new Set([...(await findPeople(db, schoolKey, ids)).values()].map(({ key }) => key));
}

async function moveAgain(
  write: Write,
  by: Author,
  from: Place | undefined,
  to: Place | undefined,
  { clears, ...move }: NonNullable<Turn['move']>,
  dropped: Set<unknown>,
): Promise<void> {
  if (!from) return to && clears ? startOver(write, by, to) : undefined;
  const source = await liveSheet(write, by, from);
  if (!to) {
    // Its new class was lost, and it does not belong in the old one. Its history stays there.
    const { key, revision: movedIn } = await markDeleted(write, by, from, source, true);
    const moved = { movedIn, movedToKey: null };
    await write.db.updateTable('sheets').set(moved).where('key', '=', key).execute();
    return;
  }
  if (clears) await deleteIfLive(write, by, to);
  if (from.klass.key !== to.klass.key) {
    // A mark that went along must do so again, also where its enrolment was lost.
    const marked = [...(await loadHeld(write.db, source)).keys()]
      .filter((subject) => typeof subject === 'number')
      .filter((key) => !dropped.has(key));
    await reshapeClass(write, to.klass, (all) => [
      ...all,
      ...marked.map((key) => newEnrolment(key, NO_DAYS)),
    ]);
  }
  await relocate(write, by, [from, source], to, { ...move, rank: Math.min(move.rank, write.now) });
}

/** The values that a put-back set are not in the ledger, and come back as a save. */
async function putBackAgain(write: Write, by: Author, place: Place, turn: Turn): Promise<void> {
  const sheet = await liveSheet(write, by, place);
  const dropped = await keysOf(write, turn.dropped);
  const held = await loadHeld(write.db, sheet);
  const after = new Map([...held].filter(([subject]) => !dropped.has(subject)));
  const takenAt = turn.untaken ? null : sheet.takenAt;
  await storeVersion(write, by, place, sheet, { held, after, takenAt }, { rank: write.now });
}

/** Takes a turn as of its own time. Either of its classes may be missing. */
export async function retakeTurn(present: Write, turn: Turn): Promise<void> {
  const write = { ...present, now: Math.min(turn.at, present.now) };
  const by = { key: await keyOfMember(write, turn.by), id: turn.by, epoch: turn.epoch };
  const { kind, move, pair } = turn;
  const place = await findPlace(write, turn);
  const to = move && (await findPlace(write, move.to));
  if (move) await moveAgain(write, by, place, to, move, await keysOf(write, turn.dropped));
  else if (!place) return;
  else if (pair) await mergeAgain(write, place, turn);
  else if (kind === 'clear') await startOver(write, by, place);
  else if (kind === 'putBack') await putBackAgain(write, by, place, turn);
  else {
    const found = await findSheet(write.db, place);
    const sheet = found && !isMoved(found) ? found : await blankSheet(write, by, place);
    if (sheet !== found || (kind === 'delete') === (sheet.deletedIn === null))
      await markDeleted(write, by, place, sheet, kind === 'delete');
  }
  const places = [place, to].filter((one) => !!one);
  await markTurn(write.db, turn, places);
  for (const { klass } of places) write.changed('attendance', klass.id);
}

async function hasWorkSince(db: Db, place: Place, at: number): Promise<boolean> {
  const later = await db
    .selectFrom('sheetEvents')
    .select('revision')
    .where('sheetKey', '=', (await findSheet(db, place))?.key ?? 0)
    .where('receivedAt', '>', at)
    .executeTakeFirst();
  return !!later;
}

/**
 * Takes a turn that a receipt tells of, if the ledger lacks it, the member may take it, and it undoes
 * nothing that came after it. Says whether the turn stands.
 */
async function catchUpWith(write: Write, member: Member, turn: Turn): Promise<boolean> {
  const { db } = write;
  if (turn.move && isAt(turn, turn.move.to)) return false;
  const addresses = turn.move ? [turn, turn.move.to] : [turn];
  for (const address of addresses) {
    const [next] = await turnsAt(db, address, turn.at - 1);
    if (next) return next.at === turn.at;
    const place = await findPlace(write, address, member);
    if (!place || place.date > lastSheetDay(member.today)) return false;
    const takesAway = address === turn ? turn.kind !== 'restore' && !turn.pair : turn.move?.clears;
    if (takesAway && (await hasWorkSince(db, place, turn.at))) return false;
  }
  const told = { ...turn, by: turn.by === member.id ? member.id : '', isHearsay: true };
  await retakeTurn(write, told);
  await keepTurn(write, told);
  return true;
}

/** Says whether the last of them stands. */
export async function catchUp(write: Write, member: Member, turns: Turn[] = []): Promise<boolean> {
  let stands = true;
  for (const turn of turns) stands = await catchUpWith(write, member, turn);
  return stands;
}
