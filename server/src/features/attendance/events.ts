import type { SheetFigure, SheetPlace } from '@sunday-school/core';
import { sql, type Selectable } from 'kysely';
import type { Db, Tables } from '../../db/schema';

/* The stored form of a sheet's history. */

export type SheetEventRow = Selectable<Tables['sheetEvents']>;

/** A mark's person key, or the name of a number. */
export type Subject = number | SheetFigure;

/** One item of a history row's `changes`. A sheet keeps one for each mark, so it is terse. */
export type StoredChange = [
  subject: Subject,
  value: number,
  was: number | null,
  /** The sum of the flags below. */
  outcome: number,
];

/** It lost to a later save. */
export const OVERRULED = 1;
export const DISPUTED = 2;
/** Not set any more, by a row that starts over. */
export const CLEARED = 4;

export const readChanges = ({ changes }: Pick<SheetEventRow, 'changes'>): StoredChange[] =>
  JSON.parse(changes) as StoredChange[];

/** How a save for a sheet's old place is led to its new one. */
export interface Forwarding {
  sheetKey: number;
  /** The first revision that went along, and what was added to each. */
  first: number;
  shift: number;
  /** The revision that it arrived in. */
  arrivedIn: number;
  /** It joined a sheet that was there, which nobody at the old place has seen. */
  joined: boolean;
  /** The queues that are known to be working on the sheet that was moved. */
  followers: string[];
}

export interface EventDetail {
  place?: SheetPlace;
  backTo?: number;
  forward?: Forwarding;
}

export const readDetail = ({ detail }: Pick<SheetEventRow, 'detail'>): EventDetail =>
  JSON.parse(detail ?? '{}') as EventDetail;

type Essentials = 'sheetKey' | 'revision' | 'kind' | 'rank' | 'receivedAt';
export type NewEvent = Pick<SheetEventRow, Essentials> & Partial<SheetEventRow>;

export async function addEvent(
  db: Db,
  by: { key: number; epoch: string },
  event: NewEvent,
): Promise<void> {
  const { sheetKey, revision, rank } = event;
  const peak = sql`select "peakRank" from "sheetEvents"
    where "sheetKey" = ${sheetKey} and revision = ${revision - 1} and "peakRank" > ${rank}`;
  await sql`insert into "sheetEvents" ("sheetKey", revision, kind, "byKey", "saveId", "queueId",
      sequence, rank, "peakRank", "receivedAt", changes, skipped, "rollAt", "startsOver", detail,
      epoch, turn)
    values (${sheetKey}, ${revision}, ${event.kind}, ${by.key}, ${event.saveId ?? null},
      ${event.queueId ?? null}, ${event.sequence ?? null}, ${rank}, coalesce((${peak}), ${rank}),
      ${event.receivedAt}, ${event.changes ?? '[]'}, ${event.skipped ?? '[]'},
      ${event.rollAt ?? null}, ${event.startsOver ?? 0}, ${event.detail ?? null},
      ${by.epoch}, ${event.turn ?? null})`.execute(db);
}
