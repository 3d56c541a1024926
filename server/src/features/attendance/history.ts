import { toInstant, type Day, type Page, type SheetEvent } from '@sunday-school/core';
import type { ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db, Tables } from '../../db/schema';
import { keyIn, memberName } from '../../db/sql';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { findSheet } from './sheets';

export type Field = Tables['disputes']['field'];

/** One item of a history row's `changes`. A sheet keeps one for each mark, so it is terse. */
export type StoredChange = [
  /** A mark's person key, or the name of a number. */
  subject: number | Exclude<Field, 'present'>,
  value: number,
  was: number | null,
  /** 1 where it lost to a later save, plus 2 where it was a disagreement. */
  outcome: number,
];

export const OVERRULED = 1;
export const DISPUTED = 2;

export function readHistory(
  db: Db,
  classKey: number,
  date: Day,
  page: PageRequest,
): Promise<Page<SheetEvent>> {
  const events = db
    .selectFrom('sheetEvents')
    .innerJoin('sheets', 'sheets.key', 'sheetEvents.sheetKey')
    .select(['sheetEvents.revision', 'kind', 'rank', 'receivedAt', 'changes'])
    .select(memberName('byKey').as('by'))
    .where('classKey', '=', classKey)
    .where('date', '=', date);
  const order = { by: { 'sheetEvents.revision': 'number' }, descending: true } as const;
  return readPage(events, page, order, async (rows) => {
    const parsed = rows.map((row) => ({
      ...row,
      changes: JSON.parse(row.changes) as StoredChange[],
    }));
    const subjects = new Set(parsed.flatMap(({ changes }) => changes.map(([subject]) => subject)));
    const people = await db
      .selectFrom('people')
      .select(['key', 'id', 'fullName'])
      .where(
        keyIn(
          'key',
          [...subjects].filter((subject) => typeof subject === 'number'),
        ),
      )
      .execute();
    const byKey = new Map<unknown, (typeof people)[number]>(people.map((one) => [one.key, one]));
    return parsed.map(({ rank, receivedAt, changes, ...event }) => ({
      ...event,
      madeAt: toInstant(rank),
      receivedAt: toInstant(receivedAt),
      changes: changes.map(([subject, value, was, outcome]) => ({
        field: typeof subject === 'number' ? ('present' as const) : subject,
        personId: byKey.get(subject)?.id ?? null,
        fullName: byKey.get(subject)?.fullName ?? null,
        value,
        was,
        applied: !(outcome & OVERRULED),
        disputed: !!(outcome & DISPUTED),
      })),
    }));
  });
}

/** Deletes or restores a sheet. Its marks stay as they are; a repeat changes nothing. */
export async function setSheetDeleted(
  { db, now, changed }: Write,
  member: Member,
  klass: ClassRef,
  date: Day,
  deleted: boolean,
): Promise<void> {
  const sheet = await findSheet(db, klass.key, date);
  if (!sheet) throw new Refusal('no_sheet');
  if (deleted === (sheet.deletedIn !== null)) return;
  const revision = sheet.revision + 1;
  await db
    .updateTable('sheets')
    .set({ revision, deletedIn: deleted ? revision : null })
    .where('key', '=', sheet.key)
    .execute();
  await db
    .insertInto('sheetEvents')
    .values({
      sheetKey: sheet.key,
      revision,
      kind: deleted ? 'delete' : 'restore',
      byKey: member.key,
      rank: now,
      peakRank: db
        .selectFrom('sheetEvents')
        .select('peakRank')
        .where('sheetKey', '=', sheet.key)
        .where('revision', '=', sheet.revision),
      receivedAt: now,
      changes: '[]',
      skipped: '[]',
    })
    .execute();
  changed('attendance', klass.id);
}
