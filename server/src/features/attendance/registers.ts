import { SHEETS_IN_REGISTER, type Register } from '@sunday-school/core';
import { inOwnClasses, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { readRoll } from './roll';
import { loadStudents } from './sheets';

export type RegisterVersion = Pick<Register, 'classId' | 'version'>;

/** A register's version is the revision at which its class's attendance last changed. */
export async function registerVersions(
  db: Db,
  member: Member,
  classIds?: string[],
): Promise<(RegisterVersion & { key: number })[]> {
  const rows = await db
    .selectFrom('classes')
    .leftJoin('changes', (join) =>
      join
        .onRef('changes.schoolKey', '=', 'classes.schoolKey')
        .on('topic', '=', 'attendance')
        .onRef('scope', '=', 'classes.id'),
    )
    .select(['classes.key', 'classes.id as classId', 'changes.revision'])
    .where(inOwnClasses(member, 'classes'))
    .where((eb) => (classIds ? eb('classes.id', 'in', classIds) : eb('archivedOn', 'is', null)))
    .execute();
  return rows.map(({ key, classId, revision }) => ({ key, classId, version: revision ?? 0 }));
}

export async function readRegister(
  db: Db,
  { key, classId, version }: RegisterVersion & Pick<ClassRef, 'key'>,
): Promise<Register> {
  const students = await loadStudents(db, key);
  const latest = await db
    .selectFrom('sheets')
    .select(['date', 'revision', 'deletedIn', 'visitors', 'bibles', 'offeringCents', 'roll'])
    .where('classKey', '=', key)
    .orderBy('date', 'desc')
    .limit(SHEETS_IN_REGISTER + 1)
    .execute();
  const sheets = latest.slice(0, SHEETS_IN_REGISTER).map(({ roll, deletedIn, ...sheet }) => {
    const marks = readRoll(roll);
    const present = students.flatMap((student, index) => (marks.get(student.key) ? [index] : []));
    return { ...sheet, deleted: deletedIn !== null, present, absent: [], takenAt: 0 };
  });
  return {
    classId,
    version,
    students: students.map(({ personId, fullName, birthDate, spans }) => ({
      personId,
      fullName,
      birthDate,
      spans,
    })),
    sheets,
    lessons: [],
    completeFrom: latest.length > sheets.length ? (sheets.at(-1)?.date ?? null) : null,
  };
}
