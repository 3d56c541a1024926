import { randomUUID } from 'node:crypto';
import { lastSheetDay, type Mark, type SheetMove } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import { bit, type Db } from '../../db/schema';
import { insertAll, keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { InvalidInput, Refusal } from '../../support/refusal';
import { loadDisputes, updateDisputes, weighValues } from './disputes';
import {
  addEvent,
  readChanges,
  readDetail,
  type EventDetail,
  type Forwarding,
  type SheetEventRow,
  type Subject,
} from './events';
import { carryNewcomers } from './newcomers';
import { receiptOf } from './receipts';
import { findSheet, isMoved, loadStudents, showPlace, type Place, type SheetRow } from './sheets';
import {
  loadHeld,
  loadSurroundings,
  loadUnseen,
  madeAtOf,
  sourceOf,
  type HeldValues,
} from './ranks';
import { addBlankSheet, clearSheet, storeSheet, wholeVersion } from './store';
import { addressOf, idsOf, noteTurn, turnsAt, type Author } from './turns';

export type Move = Omit<SheetMove, 'updatedAt' | 'toClassId' | 'toDate'> & { updatedAt?: string };

export interface Moved {
  saveId: string;
  skipped: Mark[];
  receipt: string;
}

/**
 * Appends a sheet's history to the target's, so that each value keeps its rank and its author, and
 * gives the queues that had a part in it.
 */
async function copyHistory(
  db: Db,
  source: SheetRow,
  target: SheetRow,
  shift: number,
  goesAlong: (subject: Subject) => boolean,
): Promise<string[]> {
  const from = (sheetKey: number, revision: number): Promise<SheetEventRow[]> =>
    db
      .selectFrom('sheetEvents')
      .selectAll()
      .where('sheetKey', '=', sheetKey)
      .where('revision', '>=', revision)
      .orderBy('revision')
      .execute();
  const events = await from(source.key, source.beganIn);
  const [last] = await from(target.key, target.revision);
  await insertAll(
    db,
    'sheetEvents',
    events.map((event, index) => {
      const { backTo, place } = readDetail(event);
      return {
        ...event,
        sheetKey: target.key,
        revision: event.revision + shift,
        // A repeat is known where it was first applied, before it would follow the move.
        saveId: null,
        turn: null,
        peakRank: Math.max(event.peakRank, last?.peakRank ?? 0),
        changes: JSON.stringify(readChanges(event).filter(([subject]) => goesAlong(subject))),
        skipped: '[]',
        startsOver: bit(index === 0 || event.startsOver === 1),
        detail: event.detail && JSON.stringify({ place, backTo: backTo && backTo + shift }),
      };
    }),
  );
  return [...new Set(events.flatMap(({ queueId }) => queueId ?? []))];
}

async function marksLeftBehind(db: Db, left: HeldValues): Promise<Mark[]> {
  const keys = [...left.keys()].filter((subject) => typeof subject === 'number');
  const people = await db
    .selectFrom('people')
    .select(['key', 'id'])
    .where(keyIn('key', keys))
    .orderBy('nameKey')
    .execute();
  return people.map(({ key, id }) => ({ personId: id, present: left.get(key)?.value === 1 }));
}

/** Puts the source's newcomers, history, values and disagreements on the target. */
async function fillTarget(
  write: Write,
  [from, source]: [Place, SheetRow],
  [to, target]: [Place, SheetRow],
  joined: boolean,
): Promise<{ forward: Forwarding; left: HeldValues; changes: string; takenAt: number | null }> {
  const { db } = write;
  const shift = target.revision - (source.beganIn - 1);
  const arrivedIn = source.revision + shift + 1;
  await carryNewcomers(
    write,
    { ...from, sheetKey: source.key },
    { ...to, sheetKey: target.key },
    shift,
  );
  const students = await loadStudents(db, to.klass.key);
  const keys = new Set(students.map(({ key }) => key));
  const goesAlong = (subject: Subject): boolean => typeof subject !== 'number' || keys.has(subject);

  const held: HeldValues = joined ? await loadHeld(db, target) : new Map();
  const arriving: HeldValues = new Map();
  const left: HeldValues = new Map();
  for (const [subject, claim] of await loadHeld(db, source)) {
    (goesAlong(subject) ? arriving : left).set(subject, {
      ...claim,
      revision: claim.revision + shift,
    });
  }
  const followers = await copyHistory(db, source, target, shift, goesAlong);
  const { after, disputes } = weighValues(held, arriving, () => 0, arrivedIn);
  const carried = (await loadDisputes(db, source.key)).map((one) => ({
    ...one,
    revision: one.revision + shift,
  }));
  await updateDisputes(db, target.key, after, [...carried, ...disputes], () => false);

  const times = [source.takenAt, target.takenAt].filter((at) => at !== null);
  const takenAt = times.length > 0 ? Math.min(...times) : null;
  const { takenByKey, updatedAt } = joined && target.updatedAt > source.updatedAt ? target : source;
  const next = { ...target, revision: arrivedIn, takenAt, takenByKey, updatedAt };
  await storeSheet(write, next, students, after, target.revision);
  return {
    forward: { sheetKey: target.key, first: source.beganIn, shift, arrivedIn, joined, followers },
    left,
    changes: wholeVersion(held, after),
    takenAt,
  };
}

/** The old place stays behind as a deleted sheet that says where it went. */
export async function relocate(
  write: Write,
  by: Author,
  [from, source]: [Place, SheetRow],
  to: Place,
  {
    saveId,
    queueId,
    sequence,
    rank,
  }: Pick<Move, 'saveId' | 'queueId' | 'sequence'> & { rank: number },
): Promise<{ skipped: Mark[]; left: Subject[] }> {
  const { db, now, changed } = write;
  const existing = await findSheet(db, to);
  const joined = existing?.deletedIn === null;
  let target = existing ?? (await addBlankSheet(write, by, to));
  if (!joined) target = await clearSheet(db, target);
  const revision = source.revision + 1;
  await db
    .updateTable('sheets')
    .set({
      revision,
      deletedIn: revision,
      movedIn: revision,
      movedToKey: target.key,
      revivedIn: null,
    })
    .where('key', '=', source.key)
    .execute();
  const { forward, left, changes, takenAt } = await fillTarget(
    write,
    [from, source],
    [to, target],
    joined,
  );

  const skipped = await marksLeftBehind(db, left);
  const event = { queueId, sequence, rank, receivedAt: now };
  await addEvent(db, by, {
    ...event,
    kind: 'moveOut',
    sheetKey: source.key,
    revision,
    saveId,
    skipped: JSON.stringify(skipped),
    detail: JSON.stringify({ place: showPlace(to), forward } satisfies EventDetail),
  });
  await addEvent(db, by, {
    ...event,
    kind: 'moveIn',
    sheetKey: target.key,
    revision: forward.arrivedIn,
    changes,
    startsOver: 1,
    rollAt: takenAt,
    detail: JSON.stringify({ place: showPlace(from) } satisfies EventDetail),
  });
  changed('attendance', from.klass.id);
  changed('attendance', to.klass.id);
  return { skipped, left: [...left.keys()] };
}

/** Moves a sheet, once. */
export async function moveSheet(
  write: Write,
  member: Member,
  from: Place,
  to: Place,
  move: Move,
): Promise<Moved> {
  const { db, now } = write;
  const { saveId = randomUUID(), queueId, sequence, baseRevision, updatedAt, sentAt } = move;
  if (to.date > lastSheetDay(member.today)) throw new Refusal('sheet_in_future');
  if (from.klass.key === to.klass.key && from.date === to.date)
    throw new InvalidInput({ toDate: { key: 'invalid' } });
  const source = await findSheet(db, from);
  if (!source) throw new Refusal('no_sheet');
  const { repeat, ownMove, turn: lastTurn } = await loadSurroundings(db, source, move);
  if (repeat !== null) {
    const turn = (await turnsAt(db, addressOf(from))).find((one) => one.move?.saveId === saveId);
    const receipt = await receiptOf(db, [from, to], turn?.at ?? null);
    return { saveId, skipped: JSON.parse(repeat) as Mark[], receipt };
  }

  const existing = await findSheet(db, to);
  if (isMoved(source) && source.movedToKey === existing?.key)
    return { saveId, skipped: [], receipt: await receiptOf(db, [from, to], lastTurn) };
  if (source.deletedIn !== null) throw new Refusal(isMoved(source) ? 'sheet_moved' : 'no_sheet');
  if (baseRevision !== undefined && !move.anyway) {
    const seen = Math.max(baseRevision, ownMove ?? 0);
    const unseen = await loadUnseen(db, source, seen, sourceOf(queueId, member.key));
    if (unseen.length > 0) throw new Refusal('sheet_changed');
  }
  const joined = existing?.deletedIn === null;
  if (joined && !move.onto) throw new Refusal('sheet_exists');

  const rank = updatedAt ? madeAtOf(now, { updatedAt, sentAt }) : now;
  const origin = { saveId, queueId, sequence, rank };
  const { skipped, left } = await relocate(write, member, [from, source], to, origin);
  const at = await noteTurn(write, member, [from, to], {
    kind: 'move',
    move: { ...origin, to: addressOf(to), clears: !!existing && !joined && !isMoved(existing) },
    dropped: await idsOf(write, left),
  });
  return { saveId, skipped, receipt: await receiptOf(db, [from, to], at) };
}
