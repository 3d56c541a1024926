import {
  isOnRoll,
  toInstant,
  type Day,
  type Sheet,
  type SheetPlace,
  type Span,
} from '@sunday-school/core';
import { sql, type Selectable } from 'kysely';
import type { ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db, Tables } from '../../db/schema';
import { membershipId } from '../../db/sql';
import type { Write } from '../../db/write';
import { readParts, type Part } from '../enrollments/parts';
import { loadNotices, NO_NOTICES } from './notices';
import { readRoll } from '../rolls/packed';

/** Where a sheet is, or could be. */
export interface Place {
  klass: ClassRef;
  date: Day;
}

export interface Student {
  key: number;
  personId: string;
  fullName: string;
  birthDate: Day | null;
  spans: Part[];
}

/** Everyone who was ever enrolled in a class, by name. */
export async function loadStudents(db: Db, classKey: number): Promise<Student[]> {
  const { rows } = await sql<Omit<Student, 'spans'> & Span & { parts: string | null }>`
    select p.key, p.id as "personId", p."fullName", p."birthDate", e.since, e.until, e.parts
    from enrollments e join people p on p.key = e."personKey"
    where e."classKey" = ${classKey} order by p."nameKey", p.key`.execute(db);
  const students: Student[] = [];
  for (const row of rows) {
    const { key, personId, fullName, birthDate } = row;
    const last = students.at(-1);
    if (last?.key === key) last.spans.push(...readParts(row));
    else students.push({ key, personId, fullName, birthDate, spans: readParts(row) });
  }
  return students;
}

/** The same, read once for all the saves of a backlog. */
export async function studentsIn({ db, rosters }: Write, classKey: number): Promise<Student[]> {
  if (!rosters.has(classKey)) rosters.set(classKey, await loadStudents(db, classKey));
  return rosters.get(classKey) as Student[];
}

export type SheetRow = Selectable<Tables['sheets']> & { takenBy: string };

export async function findSheet(db: Db, { klass, date }: Place): Promise<SheetRow | undefined> {
  const { rows } = await sql<SheetRow>`select sheets.*, ${membershipId('takenByKey')} as "takenBy"
    from sheets where "classKey" = ${klass.key} and date = ${date}`.execute(db);
  return rows[0];
}

type Removal = Pick<SheetRow, 'deletedIn' | 'movedIn'>;

/** Whether it was moved away, and nobody has started another in its place. */
export const isMoved = ({ deletedIn, movedIn }: Removal): boolean =>
  deletedIn !== null && deletedIn === movedIn;

export async function placeOfSheet(db: Db, sheetKey: number): Promise<Place> {
  const { date, ...klass } = await db
    .selectFrom('sheets')
    .innerJoin('classes', 'classes.key', 'sheets.classKey')
    .select(['date', 'classes.key', 'classes.id', 'name', 'archivedOn'])
    .where('sheets.key', '=', sheetKey)
    .executeTakeFirstOrThrow();
  return { klass, date };
}

export const showPlace = ({ klass, date }: Place): SheetPlace => ({
  classId: klass.id,
  className: klass.name,
  date,
});

export async function movedTo(
  db: Db,
  sheet: Removal & Pick<SheetRow, 'movedToKey'>,
): Promise<SheetPlace | undefined> {
  if (!isMoved(sheet) || sheet.movedToKey === null) return undefined;
  return showPlace(await placeOfSheet(db, sheet.movedToKey));
}

export async function showSheet(
  db: Db,
  member: Member,
  { klass: { id: classId }, date }: Place,
  students: readonly Student[],
  row: SheetRow | undefined,
): Promise<Sheet> {
  const live = row?.deletedIn === null ? row : undefined;
  const taken = !!live && live.takenAt !== null;
  const marks = readRoll(live?.roll ?? '');
  const notices = live && (await loadNotices(db, member, [live])).get(live.key);
  return {
    classId,
    date,
    revision: row?.revision ?? 0,
    deleted: row !== undefined && !live,
    movedTo: (row && (await movedTo(db, row))) ?? null,
    session: live
      ? {
          id: live.id,
          classId,
          date,
          visitors: live.visitors,
          bibles: live.bibles,
          offeringCents: live.offeringCents,
          taken,
          takenBy: live.takenBy,
          updatedAt: toInstant(live.updatedAt),
          revision: live.revision,
        }
      : null,
    students: students
      .filter(({ key, spans }) =>
        taken ? marks.has(key) : isOnRoll(spans, { date, takenAt: null }, undefined),
      )
      .map(({ key, personId, fullName }) => ({ personId, fullName, present: !!marks.get(key) })),
    ...NO_NOTICES,
    ...notices,
  };
}

export async function readSheet(db: Db, member: Member, place: Place): Promise<Sheet> {
  const students = await loadStudents(db, place.klass.key);
  return showSheet(db, member, place, students, await findSheet(db, place));
}
