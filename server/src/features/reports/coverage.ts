import type { Period } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inOwnClasses, ownClass, ownClasses, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { enrolledBetween } from '../../db/sql';

/** What a report covers: the caller's classes, or one of them, over a period. */
export interface Coverage {
  period: Period;
  classes: ClassRef[];
  /** Admits the sheets of those classes, of any date. */
  sheets: Expression<SqlBool>;
  /** Admits the enrolments on some day of the period, in a class that was not archived before it. */
  enrolments: Expression<SqlBool>;
}

export async function coverageOf(
  db: Db,
  member: Member,
  period: Period,
  classId?: string,
): Promise<Coverage> {
  const { from, to } = period;
  const only = classId ? await ownClass(db, member, classId) : undefined;
  const running = sql`select key from classes
    where ${only ? sql`key = ${only.key}` : inOwnClasses(member, 'classes')}
      and ("archivedOn" is null or "archivedOn" >= ${from})`;
  return {
    period,
    classes: only ? [only] : await ownClasses(db, member),
    sheets: only ? sql`"classKey" = ${only.key}` : inOwnClasses(member, 'sheets'),
    enrolments:
      from <= to ? sql`"classKey" in (${running}) and ${enrolledBetween(from, to)}` : sql`1 = 0`,
  };
}
