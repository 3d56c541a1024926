import type { SheetSave } from '@sunday-school/core';
import type { Db } from '../../db/schema';
import { readDetail, type Forwarding } from './events';
import { findSheet, loadStudents, placeOfSheet, type Place, type SheetRow } from './sheets';
import { loadSurroundings, NO_SURROUNDINGS, type Surroundings } from './ranks';

/** The sheet that a save is for, with the save's revisions counted as that sheet counts them. */
export interface Destination {
  place: Place;
  sheet: SheetRow | undefined;
  around: Surroundings;
  save: SheetSave;
}

interface Course {
  /** Where the save has followed a move already: the revision that the sheet arrived in. */
  arrivedIn?: number;
  /** A move that is known to have taken its sheet away. */
  followsTurn?: number;
}

function translate(save: SheetSave, base: number, { first, shift, joined }: Forwarding): SheetSave {
  const there = (revision: number): number => (joined ? 0 : Math.max(revision, first - 1) + shift);
  const seen = Object.entries(save.seen ?? {}).map(([item, revision]) => [item, there(revision)]);
  return {
    ...save,
    baseRevision: save.baseRevision === undefined ? undefined : there(base),
    reviewed: save.reviewed === undefined ? undefined : there(save.reviewed),
    seen: Object.fromEntries(seen) as SheetSave['seen'],
  };
}

/** A roll of other people altogether is another teacher's, made for the class that it names. */
async function couldBelong(db: Db, from: Place, to: Place, save: SheetSave): Promise<boolean> {
  if (from.klass.key === to.klass.key || !save.marks?.length) return true;
  const students = new Set((await loadStudents(db, to.klass.key)).map((one) => one.personId));
  return save.marks.some(({ personId }) => students.has(personId));
}

/**
 * Follows a sheet that was moved before a save for it arrived. A save follows if its author had not
 * seen the move, and was working on that sheet or saved before the move was made.
 */
export async function findDestination(
  db: Db,
  place: Place,
  save: SheetSave,
  madeAt: number,
  { arrivedIn = 0, followsTurn }: Course = {},
): Promise<Destination> {
  const sheet = await findSheet(db, place);
  const around = sheet ? await loadSurroundings(db, sheet, save) : NO_SURROUNDINGS;
  const base = Math.max(save.baseRevision ?? 0, around.ownMove ?? 0);
  const known = Math.max(base, arrivedIn);
  const moves =
    sheet && around.repeat === null && (sheet.movedIn ?? 0) > known
      ? await db
          .selectFrom('sheetEvents')
          .select(['sheetKey', 'revision', 'rank', 'detail', 'turn'])
          .where('sheetKey', '=', sheet.key)
          .where('kind', '=', 'moveOut')
          .where('revision', '>', known)
          .orderBy('revision')
          .execute()
      : [];
  for (const move of moves) {
    const { forward, ...detail } = readDetail(move);
    if (!forward) continue;
    const to = await placeOfSheet(db, forward.sheetKey);
    const { queueId } = save;
    const isFollower = !!queueId && forward.followers.includes(queueId);
    const wasBefore = save.baseRevision === undefined ? madeAt < move.rank : madeAt <= move.rank;
    const follows =
      known >= forward.first ||
      isFollower ||
      move.turn === followsTurn ||
      (wasBefore && (await couldBelong(db, place, to, save)));
    if (!follows) continue;
    if (queueId && !isFollower) {
      const followers = [...forward.followers, queueId];
      await db
        .updateTable('sheetEvents')
        .set({ detail: JSON.stringify({ ...detail, forward: { ...forward, followers } }) })
        .where('sheetKey', '=', move.sheetKey)
        .where('revision', '=', move.revision)
        .execute();
    }
    return findDestination(db, to, translate(save, base, forward), madeAt, forward);
  }
  const baseRevision = save.baseRevision === undefined ? undefined : base;
  return { place, sheet, around, save: { ...save, baseRevision } };
}
