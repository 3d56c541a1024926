import { holds, LEADERS, type Day, type View } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db/schema';
import { enrolledBetween } from '../db/sql';
import { permitted } from '../support/refusal';
import type { Member } from './gate';

type ClassTable = 'classes' | 'sheets' | 'observations' | 'units' | 'tests' | 'announcements';

const classKeyIn = (table: ClassTable): Expression<number> =>
  sql.ref(table === 'classes' ? 'classes.key' : `${table}.classKey`);

export const taughtBy = (member: Member): Expression<number> =>
  sql`select "classKey" from "classTeachers" where "membershipKey" = ${member.key}`;

/** Limits a table to the classes in which a member is enrolled, up to `last`, and does not teach. */
export const inAttendedClasses = (
  member: Member,
  table: ClassTable,
  last?: Day,
): Expression<SqlBool> => sql`${classKeyIn(table)} in (select "classKey" from enrollments
  where "personKey" = ${member.personKey} and ${enrolledBetween(member.today, last)}
    and "classKey" not in (${taughtBy(member)}))`;

/** Limits a table to the classes that a member runs: the school's for a leader, or those that they teach. */
export const inOwnClasses = (member: Member, table: ClassTable): Expression<SqlBool> =>
  holds(member.role, LEADERS)
    ? sql`${sql.ref(`${table}.schoolKey`)} = ${member.schoolKey}`
    : sql`${classKeyIn(table)} in (${taughtBy(member)})`;

/** Limits a table to the classes of one view or, without one, of either. */
export function inView(member: Member, table: ClassTable, view?: View): Expression<SqlBool> {
  if (view === 'student') return inAttendedClasses(member, table);
  if (view === 'staff' || holds(member.role, LEADERS)) return inOwnClasses(member, table);
  return sql`(${inOwnClasses(member, table)} or ${inAttendedClasses(member, table)})`;
}

export interface ClassRef {
  key: number;
  id: string;
  name: string;
  archivedOn: Day | null;
}

export async function classInView(
  db: Db,
  member: Member,
  id: string,
  view?: View,
): Promise<ClassRef> {
  const { rows } = await sql<ClassRef>`select key, id, name, "archivedOn" from classes
    where id = ${id} and ${inView(member, 'classes', view)}`.execute(db);
  return permitted(rows[0]);
}

export const ownClass = (db: Db, member: Member, id: string): Promise<ClassRef> =>
  classInView(db, member, id, 'staff');

export function classesInView(db: Db, member: Member, view?: View): Promise<ClassRef[]> {
  return db
    .selectFrom('classes')
    .select(['key', 'id', 'name', 'archivedOn'])
    .where(inView(member, 'classes', view))
    .orderBy('nameKey')
    .orderBy('key')
    .execute();
}

export const ownClasses = (db: Db, member: Member): Promise<ClassRef[]> =>
  classesInView(db, member, 'staff');
