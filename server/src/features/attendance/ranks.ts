import {
  dateSave,
  SHEET_FIGURES,
  type Claim,
  type Neighbours,
  type SheetSave,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import type { SheetEventRow, Subject } from './events';
import type { SheetRow } from './sheets';

export type Held = Claim & { byKey: number };
export type HeldValues = Map<Subject, Held>;
/** What the values of one save share. */
export type Stamp = Omit<Held, 'value'>;

/** When a change was made, on the server's clock. */
export function madeAtOf(
  now: number,
  { updatedAt, sentAt }: Pick<SheetSave, 'updatedAt' | 'sentAt'>,
): number {
  return dateSave(
    now,
    Date.parse(updatedAt),
    sentAt === undefined ? undefined : Date.parse(sentAt),
  );
}

export const sourceOf = (queueId: string | null | undefined, byKey: number): string =>
  queueId ? `queue:${queueId}` : `member:${byKey}`;

/** `sourceOf` the history row in scope. */
const SOURCE = sql`coalesce('queue:' || "queueId", 'member:' || "byKey")`;

/** Each value that somebody set on a sheet, with the save that set it. */
export async function loadHeld(db: Db, sheet: SheetRow): Promise<HeldValues> {
  const { rows: marks } = await sql<{ subject: Subject; value: number; revision: number }>`
    select "personKey" as subject, present as value, revision from marks
    where "sheetKey" = ${sheet.key}`.execute(db);
  const figureRevisions = JSON.parse(sheet.figureRevisions) as Record<string, number>;
  for (const subject of SHEET_FIGURES) {
    const revision = figureRevisions[subject];
    if (revision) marks.push({ subject, value: sheet[subject], revision });
  }
  const { rows } = await sql<
    Pick<Held, 'revision' | 'rank' | 'byKey'> & { queueId: string | null }
  >`
    select revision, rank, "byKey", "queueId" from "sheetEvents" where "sheetKey" = ${sheet.key}
    and ${keyIn('revision', new Set(marks.map(({ revision }) => revision)))}`.execute(db);
  const saves = new Map(rows.map((save) => [save.revision, save]));
  const held = new Map<Subject, Held>();
  for (const { subject, value, revision } of marks) {
    const { rank = 0, byKey = 0, queueId } = saves.get(revision) ?? {};
    held.set(subject, { value, revision, rank, byKey, source: sourceOf(queueId, byKey) });
  }
  return held;
}

export interface Surroundings extends Neighbours {
  /** The highest rank on the sheet. */
  peak: number | null;
  /** When the sheet was deleted, if it is. */
  deletedAt: number | null;
  /** Where this `saveId` was applied before: the marks that it skipped then, as JSON. */
  repeat: string | null;
  /** The last move from or to here that came earlier in the same queue, which its author has seen. */
  ownMove: number | null;
  /** When the place last took a turn. */
  turn: number | null;
}

export const NO_SURROUNDINGS: Surroundings = {
  seen: null,
  earlier: null,
  later: null,
  peak: null,
  deletedAt: null,
  repeat: null,
  ownMove: null,
  turn: null,
};

/** Where an arriving save stands among those that a sheet already has. */
export async function loadSurroundings(
  db: Db,
  sheet: SheetRow,
  {
    saveId,
    queueId,
    sequence,
    baseRevision = 0,
  }: Pick<SheetSave, 'saveId' | 'queueId' | 'sequence' | 'baseRevision'>,
): Promise<Surroundings> {
  const from = sql`from "sheetEvents" where "sheetKey" = ${sheet.key}`;
  const queue = sql`select rank ${from} and "queueId" = ${queueId ?? null}`;
  const { rows } = await sql<Surroundings>`select
    (select "peakRank" ${from} and revision = ${Math.min(baseRevision, sheet.revision)}) as seen,
    (select "peakRank" ${from} and revision = ${sheet.revision}) as peak,
    (select turn ${from} and revision = ${sheet.revision}) as turn,
    (select rank ${from} and revision = ${sheet.deletedIn}) as "deletedAt",
    (select skipped ${from} and "saveId" = ${saveId ?? null}) as repeat,
    (select max(revision) ${from} and "queueId" = ${queueId ?? null}
      and sequence < ${sequence ?? null} and kind <> 'save') as "ownMove",
    (${queue} and sequence < ${sequence ?? null} order by sequence desc limit 1) as earlier,
    (${queue} and sequence > ${sequence ?? null} order by sequence limit 1) as later`.execute(db);
  return rows[0] ?? NO_SURROUNDINGS;
}

export type Unseen = Pick<SheetEventRow, 'revision' | 'kind' | 'byKey' | 'rollAt' | 'changes'>;

/** What others did to a sheet after a revision, oldest first. */
export async function loadUnseen(
  db: Db,
  sheet: SheetRow,
  seen: number,
  source: string,
): Promise<Unseen[]> {
  if (seen >= sheet.revision) return [];
  const { rows } = await sql<Unseen>`select revision, kind, "byKey", "rollAt", changes
    from "sheetEvents" where "sheetKey" = ${sheet.key}
    and revision > ${Math.max(seen, sheet.beganIn - 1)} and ${SOURCE} <> ${source}
    order by revision`.execute(db);
  return rows;
}

export async function hasTakenRollSince(
  db: Db,
  sheet: SheetRow,
  seen: number,
  source: string,
): Promise<boolean> {
  const { rows } = await sql`select 1 from "sheetEvents" where "sheetKey" = ${sheet.key}
    and revision > ${Math.max(seen, sheet.beganIn - 1)} and ${SOURCE} = ${source}
    and kind = 'save' and "rollAt" is not null limit 1`.execute(db);
  return rows.length > 0;
}
