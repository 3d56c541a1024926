import { day, epoch, id, LIMITS, moment, placeInQueue, saveId } from '@sunday-school/core';
import { z } from 'zod';
import type { Member } from '../../access/gate';
import { noteInLedger } from '../../db/ledger';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { BY_NOBODY } from '../history/decisions';
import type { Subject } from './events';
import { findSheet, type Place } from './sheets';

/*
 * A turn is what happens to a sheet as a whole. Saves give the same sheet in any order and turns do
 * not, so the ledger keeps the turns, and a restore takes them again before any phone comes back.
 */

export const address = z.object({ classId: id, date: day });
export type Address = z.output<typeof address>;

export const people = z.array(id).max(2 * LIMITS.marksPerSheet);

export const turnShape = address.extend({
  /** `clear` starts a blank sheet in the place of a deleted one. */
  kind: z.enum(['delete', 'restore', 'clear', 'move', 'putBack', 'merge']),
  /** Follows the clock, and rises with each turn of its places. */
  at: moment.int().min(1),
  /** The author's membership; empty where that is not known. */
  by: z.string().max(40),
  /** The revision that it made, as its epoch counted them. */
  epoch,
  revision: z.int(),
  /** Of a move or a put-back: the people whose marks it took off the sheet. */
  dropped: people.optional(),
  /** Of a put-back to a version with figures only. */
  untaken: z.boolean().optional(),
  /** `clears` says that a deleted sheet had to make room. */
  move: z
    .object({ to: address, clears: z.boolean(), rank: moment, saveId, ...placeInQueue })
    .optional(),
  pair: z.object({ personId: id, intoPersonId: id }).optional(),
});

export type Turn = z.output<typeof turnShape> & {
  /** The saves since the turn before, whose phones may never have heard that they arrived. */
  saves?: string[];
  /** It is known from a receipt alone, which is no proof. */
  isHearsay?: boolean;
};

/** Whom a sheet's history names, and the epoch in which they acted. */
export type Author = Pick<Member, 'key' | 'id' | 'epoch'>;

export const addressOf = ({ klass, date }: Place): Address => ({ classId: klass.id, date });

export const isAt = (a: Address, b: Address): boolean =>
  a.classId === b.classId && a.date === b.date;

/** Gives every time the same number of digits, so that a place's subjects sort by it. */
const PADDING = 1e14;
const subjectOf = ({ classId, date }: Address, at: number): string =>
  `${classId} ${date} ${PADDING + at}`;

/** A place's turns after `since`, oldest first. Moves to it are among them. */
export async function turnsAt(db: Db, place: Address, since = 0): Promise<Turn[]> {
  const rows = await db
    .selectFrom('ledger')
    .select('value')
    .where('kind', '=', 'turn')
    .where('subject', '>', subjectOf(place, since))
    .where('subject', '<', subjectOf(place, PADDING))
    .orderBy('subject')
    .execute();
  return rows.map(({ value }) => JSON.parse(value ?? '') as Turn);
}

/** The turns of a place, and of each place to which its moves lead. */
export async function turnsFrom(db: Db, start: Address): Promise<Turn[]> {
  const places = [start];
  const found: Turn[] = [];
  for (const place of places) {
    for (const turn of await turnsAt(db, place)) {
      if (!isAt(turn, place)) continue;
      found.push(turn);
      const to = turn.move?.to;
      if (to && !places.some((one) => isAt(one, to))) places.push(to);
    }
  }
  return found.sort((a, b) => a.at - b.at);
}

/** Says in the places' histories that their latest row made this turn. */
export async function markTurn(db: Db, { kind, at }: Turn, places: Place[]): Promise<void> {
  if (kind === 'merge') return;
  for (const place of places) {
    const { key = 0, revision = 0 } = (await findSheet(db, place)) ?? {};
    await db
      .updateTable('sheetEvents')
      .set({ turn: at })
      .where('sheetKey', '=', key)
      .where('revision', '=', revision)
      .execute();
  }
}

export async function keepTurn({ db, now }: Write, turn: Turn): Promise<void> {
  const value = JSON.stringify(turn);
  for (const place of turn.move ? [turn, turn.move.to] : [turn])
    await noteInLedger(db, { kind: 'turn', subject: subjectOf(place, turn.at), value }, now);
}

/** Notes what was just done at a place, or from one to another, and gives its time. */
export async function noteTurn(
  write: Write,
  { id: by, epoch }: Author,
  places: [Place] | [Place, Place],
  what: Pick<Turn, 'kind' | 'dropped' | 'untaken' | 'move' | 'pair'>,
): Promise<number> {
  const { db } = write;
  let at = write.now;
  for (const place of places) {
    const last = (await turnsAt(db, addressOf(place), at - 1)).at(-1);
    if (last) at = last.at + 1;
  }
  const { key = 0, revision = 0 } = (await findSheet(db, places[0])) ?? {};
  const before = await db
    .selectFrom('sheetEvents')
    .select(['kind', 'saveId', 'turn'])
    .where('sheetKey', '=', key)
    .where('revision', '<', revision)
    .orderBy('revision', 'desc')
    .execute();
  const saves = before
    .filter(({ kind, turn }) => kind === 'save' && turn === before[0]?.turn)
    .flatMap(({ saveId }) => saveId ?? []);
  const turn = { ...addressOf(places[0]), ...what, at, by, epoch, revision, saves };
  await keepTurn(write, turn);
  await markTurn(db, turn, places);
  return at;
}

/** The ids of the people among a sheet's subjects, and the ids that were merged into them. */
export async function idsOf({ db, schoolKey }: Write, subjects: Subject[]): Promise<string[]> {
  const keys = subjects.filter((subject) => typeof subject === 'number');
  const people = await db
    .selectFrom('people')
    .select('id')
    .where('schoolKey', '=', schoolKey)
    .where((eb) => eb.or([keyIn('key', keys), keyIn('mergedIntoKey', keys)]))
    .execute();
  return people.map((person) => person.id);
}

export async function keyOfMember({ db, schoolKey }: Write, memberId: string): Promise<number> {
  const member = await db
    .selectFrom('memberships')
    .select('key')
    .where('id', '=', memberId)
    .where('schoolKey', '=', schoolKey)
    .executeTakeFirst();
  return member?.key ?? BY_NOBODY;
}
