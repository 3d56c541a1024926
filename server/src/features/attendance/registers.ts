import {
  addDays,
  endedBefore,
  SHEETS_IN_REGISTER,
  type Day,
  type Register,
  type SheetFigure,
} from '@sunday-school/core';
import { sql, type RawBuilder } from 'kysely';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { joinedKeys, splitKeys } from '../../db/sql';
import { loadNotices } from './notices';
import { readRoll } from '../rolls/packed';
import { loadStudents, movedTo, type SheetRow, type Student } from './sheets';

export type RegisterVersion = Pick<Register, 'classId' | 'version'> & { key: number };

const LESSON_REACH_DAYS = 13 * 7;
/** Few runs of absences go further back. */
const FIRST_ROLLS = 8;

/** A register's version is the revision at which its class's attendance or lessons last changed. */
export async function registerVersions(
  db: Db,
  member: Member,
  classIds?: string[],
): Promise<RegisterVersion[]> {
  if (classIds?.length === 0) return [];
  const version = sql<number>`coalesce((select max(revision) from changes
    where changes."schoolKey" = classes."schoolKey" and topic in ('attendance', 'units')
      and scope = classes.id), 0)`;
  return db
    .selectFrom('classes')
    .select(['key', 'id as classId', version.as('version')])
    .where(inOwnClasses(member, 'classes'))
    .where((eb) => (classIds ? eb('id', 'in', classIds) : eb('archivedOn', 'is', null)))
    .execute();
}

/** Each student's absences in a row on the rolls before a date. It reads back until every run has ended. */
async function absencesBefore(
  db: Db,
  classKey: number,
  students: readonly Student[],
  date: Day,
): Promise<Map<number, number>> {
  const runs = new Map<number, number>();
  let open = students.filter(({ spans }) => spans.some((span) => !endedBefore(span, date)));
  let before = date;
  for (let limit = FIRST_ROLLS; open.length > 0; limit *= 4) {
    const { rows } = await sql<{ date: Day; roll: string }>`select date, roll from sheets
      where "classKey" = ${classKey} and date < ${before} and "deletedIn" is null
      order by date desc limit ${limit}`.execute(db);
    for (const sheet of rows) {
      if (open.length === 0) break;
      const roll = readRoll(sheet.roll);
      for (const { key } of open)
        if (roll.get(key) === false) runs.set(key, (runs.get(key) ?? 0) + 1);
      open = open.filter(({ key }) => !roll.get(key));
      before = sheet.date;
    }
    if (rows.length < limit) break;
  }
  return runs;
}

type StoredSheet = Pick<SheetRow, 'key' | 'date' | 'revision' | 'takenAt' | 'roll' | SheetFigure> &
  Pick<SheetRow, 'deletedIn' | 'movedIn' | 'movedToKey' | 'revivedIn'> & {
    /** Those whom somebody marked absent. */
    unticked: string | null;
  };

async function readSheets(
  db: Db,
  classKey: number,
  which: RawBuilder<unknown>,
): Promise<StoredSheet[]> {
  const { rows } = await sql<StoredSheet>`select key, date, revision, "takenAt", roll,
      visitors, bibles, "offeringCents", "deletedIn", "movedIn", "movedToKey", "revivedIn",
      (select ${joinedKeys('personKey')} from marks
        where "sheetKey" = sheets.key and marks.present = 0) as unticked
    from sheets where "classKey" = ${classKey} ${which}`.execute(db);
  return rows;
}

async function showSheets(
  db: Db,
  member: Member,
  students: readonly Student[],
  sheets: readonly StoredSheet[],
): Promise<Register['sheets']> {
  const notices = await loadNotices(db, member, sheets);
  const positions = (has: (key: number) => unknown): number[] =>
    students.map((_, index) => index).filter((index) => has(students[index]!.key));
  const shown: Register['sheets'] = [];
  for (const sheet of sheets) {
    const { date, revision, takenAt, visitors, bibles, offeringCents } = sheet;
    const roll = readRoll(sheet.roll);
    const absent = new Set(splitKeys(sheet.unticked));
    shown.push({
      date,
      revision,
      takenAt,
      visitors,
      bibles,
      offeringCents,
      deleted: sheet.deletedIn !== null,
      movedTo: await movedTo(db, sheet),
      present: positions((key) => roll.get(key)),
      absent: positions((key) => absent.has(key)),
      ...notices.get(sheet.key),
    });
  }
  return shown;
}

async function lessonsAround(
  db: Db,
  classKey: number,
  today: Day,
  date = today,
): Promise<Register['lessons']> {
  const [from, to] = [addDays(today, -LESSON_REACH_DAYS), addDays(today, LESSON_REACH_DAYS)];
  const { rows } = await sql<Register['lessons'][number]>`
    select l.id, l."index", l.title, l.date, l.status
    from units u join lessons l on l."unitKey" = u.key
    where u."classKey" = ${classKey} and (l.date between ${from} and ${to} or l.date = ${date})
    order by l.date, l.key`.execute(db);
  return rows;
}

/** Those who left with a deleted sheet are among them. */
async function erasedIn(db: Db, classKey: number): Promise<string[] | undefined> {
  const { rows } = await sql<{ id: string }>`select p.id from people p
    where p.erased = 1 and p."schoolKey" = (select "schoolKey" from classes where key = ${classKey})
    and coalesce(nullif(p."mergedIntoKey", 0), p.key) in (
      select "personKey" from enrollments where "classKey" = ${classKey} union all
      select "personKey" from observations where "classKey" = ${classKey} union all
      select "personKey" from newcomers n join sheets s on s.key = n."sheetKey"
        where s."classKey" = ${classKey})
    order by p.key`.execute(db);
  return rows.length > 0 ? rows.map(({ id }) => id) : undefined;
}

/** A class as a phone keeps it. It also holds the sheet of `date`, however old. */
export async function readRegister(
  db: Db,
  member: Member,
  { key, classId, version }: RegisterVersion,
  date?: Day,
): Promise<Register> {
  const students = await loadStudents(db, key);
  const latest = await readSheets(db, key, sql`order by date desc limit ${SHEETS_IN_REGISTER + 1}`);
  const sheets = latest.slice(0, SHEETS_IN_REGISTER);
  const completeFrom = latest.length > sheets.length ? (sheets.at(-1)?.date ?? null) : null;
  if (date && completeFrom && date < completeFrom)
    sheets.push(...(await readSheets(db, key, sql`and date = ${date}`)));
  const runs = completeFrom ? await absencesBefore(db, key, students, completeFrom) : undefined;
  return {
    classId,
    version,
    students: students.map(({ key: personKey, personId, fullName, birthDate, spans }) => ({
      personId,
      fullName,
      birthDate,
      spans: spans.map(({ sheetKey: _, ...span }) => span),
      absencesBefore: runs?.get(personKey),
    })),
    erased: await erasedIn(db, key),
    sheets: await showSheets(db, member, students, sheets),
    completeFrom,
    lessons: await lessonsAround(db, key, member.today, date),
  };
}

/** Versions are read first, so a register is never older than the version that it bears. */
export async function readRegisters(
  db: Db,
  member: Member,
  versions: readonly RegisterVersion[],
  date?: Day,
): Promise<Register[]> {
  const registers = [];
  for (const version of versions) registers.push(await readRegister(db, member, version, date));
  return registers;
}
