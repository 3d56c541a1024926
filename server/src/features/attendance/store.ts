import { randomUUID } from 'node:crypto';
import { SHEET_FIGURES, type SheetFigure } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { valuesOf } from '../../db/sql';
import type { Write } from '../../db/write';
import { CLEARED, type StoredChange } from './events';
import { takeRoll } from '../rolls/packed';
import type { Place, SheetRow, Student } from './sheets';
import type { HeldValues } from './ranks';

/** A row at revision 0, for a first save or move to fill. */
export async function addBlankSheet(
  { db, schoolKey, now }: Write,
  member: Pick<Member, 'key' | 'id'>,
  { klass, date }: Place,
): Promise<SheetRow> {
  const { rows } = await sql<
    Omit<SheetRow, 'takenBy'>
  >`insert into sheets (id, "schoolKey", "classKey", date,
      present, expected, visitors, bibles, "offeringCents", roll, revision, "figureRevisions",
      "takenByKey", "updatedAt")
    values (${randomUUID()}, ${schoolKey}, ${klass.key}, ${date}, 0, 0, 0, 0, 0, '', 0, '{}',
      ${member.key}, ${now}) returning *`.execute(db);
  return { takenBy: member.id, ...rows[0]! };
}

/** Empties a deleted sheet, so that another can start in its place. Its history stays. */
export async function clearSheet(db: Db, sheet: SheetRow): Promise<SheetRow> {
  for (const table of ['marks', 'disagreements', 'newcomers'] as const) {
    await db.deleteFrom(table).where('sheetKey', '=', sheet.key).execute();
  }
  return { ...sheet, figureRevisions: '{}', takenAt: null, beganIn: sheet.revision + 1 };
}

const CHANGING = [
  ...(['roll', 'present', 'expected', ...SHEET_FIGURES, 'figureRevisions', 'revision'] as const),
  ...(['takenAt', 'beganIn', 'deletedIn', 'revivedIn', 'takenByKey', 'updatedAt'] as const),
];
const CHANGING_NAMES = sql.raw(CHANGING.map((column) => `"${column}"`).join());

/** Stores a sheet as it is to count, with those of its marks that were set after revision `since`. */
export async function storeSheet(
  { db }: Write,
  sheet: SheetRow,
  students: readonly Student[],
  held: HeldValues,
  since: number,
): Promise<SheetRow> {
  const figures = <T>(pick: (figure: SheetFigure) => T): Record<SheetFigure, T> =>
    Object.fromEntries(SHEET_FIGURES.map((one) => [one, pick(one)])) as Record<SheetFigure, T>;
  const stored: SheetRow = {
    ...sheet,
    ...takeRoll(students, sheet, (personKey) => held.get(personKey)?.value),
    ...figures((figure) => held.get(figure)?.value ?? 0),
    figureRevisions: JSON.stringify(figures((figure) => held.get(figure)?.revision)),
    deletedIn: null,
  };
  const values = sql.join(CHANGING.map((column) => stored[column]));
  await sql`update sheets set (${CHANGING_NAMES}) = (${values}) where key = ${sheet.key}`.execute(
    db,
  );

  const marks = [];
  for (const [subject, { value, revision }] of held) {
    if (typeof subject === 'number' && revision > since)
      marks.push([sheet.key, subject, value, revision]);
  }
  if (marks.length > 0) {
    await sql`insert into marks ("sheetKey", "personKey", present, revision) ${valuesOf(marks)}
      on conflict ("sheetKey", "personKey")
      do update set present = excluded.present, revision = excluded.revision`.execute(db);
  }
  return stored;
}

/** The changes of a history row that starts over: every value, so that it is a whole version. */
export function wholeVersion(before: HeldValues, after: HeldValues): string {
  const changes = [...new Set([...after.keys(), ...before.keys()])].map((subject): StoredChange => [
    subject,
    after.get(subject)?.value ?? 0,
    before.get(subject)?.value ?? null,
    after.has(subject) ? 0 : CLEARED,
  ]);
  return JSON.stringify(changes);
}
