import { addDays, holds, LEADERS, readWallTime, type Day } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Member } from '../../access/gate';
import { noteDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';

/** The author of the announcement in scope may send it, as they stand now. */
export const authorMaySend = sql<SqlBool>`exists (select 1 from memberships author
  where author.key = announcements."authorKey" and author.status = 'active'
    and (author.role in (${sql.join(LEADERS)}) or exists (select 1 from "classTeachers" taught
      where taught."membershipKey" = author.key and taught."classKey" = announcements."classKey")))`;

/** Drops the school's scheduled announcements whose authors have lost the right to send them. */
export async function dropUnsendable(write: Write): Promise<void> {
  const dropped = await write.db
    .deleteFrom('announcements')
    .where('schoolKey', '=', write.schoolKey)
    .where('sentIn', 'is', null)
    .where(sql<SqlBool>`not ${authorMaySend}`)
    .returning('id')
    .execute();
  await noteDeleted(write, ...dropped.map(({ id }) => id));
  if (dropped.length > 0) write.changed('scheduled');
}

export const sentTo = (member: Member): Expression<SqlBool> => sql`exists (select 1 from recipients
  where "announcementKey" = announcements.key and "membershipKey" = ${member.key})`;

/** For each of a member's enrolments, that the announcement in scope went to its class while it lasted. */
async function whileEnrolled(db: Db, member: Member): Promise<Expression<SqlBool>[]> {
  const enrolments = await db
    .selectFrom('enrollments')
    .innerJoin('schools', (join) => join.on('schools.key', '=', member.schoolKey))
    .select(['classKey', 'since', 'until', 'timeZone'])
    .where('personKey', '=', member.personKey)
    .execute();
  return enrolments.map(({ classKey, since, until, timeZone }) => {
    const startOf = (day: Day): number => readWallTime(timeZone, `${day}T00:00`).instant;
    return sql`(announcements."classKey" = ${classKey} and "sendAt" >= ${since ? startOf(since) : 0}
      and "sendAt" < ${until ? startOf(addDays(until, 1)) : Number.MAX_SAFE_INTEGER})`;
  });
}

/**
 * Leaders see all that was sent. Others see what they wrote or received and, however late they
 * joined, the school's, those of the classes that they teach, and their own class's while enrolled.
 * A reminder is in the feed of those whom it reminded, and in no other.
 */
export async function inFeed(db: Db, member: Member): Promise<Expression<SqlBool>> {
  const sent = sql<SqlBool>`"sentIn" is not null and ("reminderFor" is null or ${sentTo(member)})`;
  if (holds(member.role, LEADERS)) return sent;
  const reasons = [
    sql`announcements."classKey" is null`,
    sql`"authorKey" = ${member.key}`,
    sentTo(member),
    sql`announcements."classKey" in (select "classKey" from "classTeachers"
      where "membershipKey" = ${member.key})`,
    ...(await whileEnrolled(db, member)),
  ];
  return sql`${sent} and (${sql.join(reasons, sql` or `)})`;
}
