import { holds, LEADERS, type Day } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db/schema';
import { enrolledBetween } from '../db/sql';
import { permitted } from '../support/refusal';
import type { Member } from './gate';

type ClassTable = 'classes' | 'sheets' | 'observations' | 'units' | 'tests' | 'announcements';

/**
 * Limits a table to the classes that a member may see: all of the school's for a leader, those
 * that they teach for a teacher, and those that they have not left for a student.
 */
export function inOwnClasses(member: Member, table: ClassTable): Expression<SqlBool> {
  if (holds(member.role, LEADERS))
    return sql`${sql.ref(`${table}.schoolKey`)} = ${member.schoolKey}`;
  const own =
    member.role === 'teacher'
      ? sql`select "classKey" from "classTeachers" where "membershipKey" = ${member.key}`
      : sql`select "classKey" from enrollments
          where "personKey" = ${member.personKey} and ${enrolledBetween(member.today)}`;
  return sql`${sql.ref(table === 'classes' ? 'classes.key' : `${table}.classKey`)} in (${own})`;
}

export interface ClassRef {
  key: number;
  id: string;
  name: string;
  archivedOn: Day | null;
}

export async function ownClass(db: Db, member: Member, id: string): Promise<ClassRef> {
  const { rows } = await sql<ClassRef>`select key, id, name, "archivedOn" from classes
    where id = ${id} and ${inOwnClasses(member, 'classes')}`.execute(db);
  return permitted(rows[0]);
}

export function ownClasses(db: Db, member: Member): Promise<ClassRef[]> {
  return db
    .selectFrom('classes')
    .select(['key', 'id', 'name', 'archivedOn'])
    .where(inOwnClasses(member, 'classes'))
    .orderBy('nameKey')
    .orderBy('key')
    .execute();
}
