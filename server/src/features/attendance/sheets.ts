import {
  isOnRoster,
  toInstant,
  type Day,
  type Disagreement,
  type Sheet,
  type Span,
} from '@sunday-school/core';
import { sql, type Selectable } from 'kysely';
import type { ClassRef } from '../../access/classes';
import type { Db, Tables } from '../../db/schema';
import { memberName, membershipId } from '../../db/sql';
import { readRoll } from './roll';

export interface Student {
  key: number;
  personId: string;
  fullName: string;
  birthDate: Day | null;
  spans: Span[];
}

/** Everyone who was ever enrolled in a class, by name. */
export async function loadStudents(db: Db, classKey: number): Promise<Student[]> {
  const { rows } = await sql<Omit<Student, 'spans'> & Span>`
    select p.key, p.id as "personId", p."fullName", p."birthDate", e.since, e.until
    from enrollments e join people p on p.key = e."personKey"
    where e."classKey" = ${classKey} order by p."nameKey", p.key`.execute(db);
  const students: Student[] = [];
  for (const { key, personId, fullName, birthDate, since, until } of rows) {
    const last = students.at(-1);
    if (last?.key === key) last.spans.push({ since, until });
    else students.push({ key, personId, fullName, birthDate, spans: [{ since, until }] });
  }
  return students;
}

export type SheetRow = Selectable<Tables['sheets']> & { takenBy: string };

export async function findSheet(
  db: Db,
  classKey: number,
  date: Day,
): Promise<SheetRow | undefined> {
  const { rows } = await sql<SheetRow>`select sheets.*, ${membershipId('takenByKey')} as "takenBy"
    from sheets where "classKey" = ${classKey} and date = ${date}`.execute(db);
  return rows[0];
}

async function loadDisagreements(db: Db, sheetKey: number): Promise<Disagreement[]> {
  type Row = Pick<Disagreement, 'field' | 'personId' | 'fullName'> &
    Record<'kept' | 'other', number> &
    Record<'keptBy' | 'otherBy', string | null>;
  const { rows } = await sql<Row>`
    select field, p.id as "personId", p."fullName", kept, other,
      ${memberName('keptByKey')} as "keptBy", ${memberName('otherByKey')} as "otherBy"
    from disputes left join people p on p.key = disputes."personKey"
    where "sheetKey" = ${sheetKey} order by field, p."nameKey"`.execute(db);
  return rows.map(({ kept, keptBy, other, otherBy, ...subject }) => ({
    ...subject,
    kept: { value: kept, by: keptBy },
    other: { value: other, by: otherBy },
  }));
}

export async function showSheet(
  db: Db,
  { id: classId }: ClassRef,
  date: Day,
  students: readonly Student[],
  row: SheetRow | undefined,
): Promise<Sheet> {
  const live = row?.deletedIn === null ? row : undefined;
  const marks = readRoll(live?.roll ?? '');
  const isPresent = (key: number): boolean => marks.get(key) === true;
  return {
    classId,
    date,
    revision: row?.revision ?? 0,
    deleted: row !== undefined && !live,
    session: live
      ? {
          id: live.id,
          classId,
          date,
          visitors: live.visitors,
          bibles: live.bibles,
          offeringCents: live.offeringCents,
          takenBy: live.takenBy,
          updatedAt: toInstant(live.updatedAt),
          revision: live.revision,
        }
      : null,
    students: students
      .filter(({ key, spans }) => isOnRoster(spans, date, isPresent(key)))
      .map(({ key, personId, fullName }) => ({ personId, fullName, present: isPresent(key) })),
    // It takes two saves to disagree.
    disagreements: live && live.revision > 1 ? await loadDisagreements(db, live.key) : [],
  };
}

export async function readSheet(db: Db, klass: ClassRef, date: Day): Promise<Sheet> {
  const students = await loadStudents(db, klass.key);
  return showSheet(db, klass, date, students, await findSheet(db, klass.key, date));
}
