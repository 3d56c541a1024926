import { dayIn } from '@sunday-school/core';
import { sql, type RawBuilder } from 'kysely';
import { enrolledBetween } from '../../db/sql';
import { OF_LIVE_SCHOOL, type Write } from '../../db/write';
import type { Host } from '../feature';
import { dropUnsendable } from './rights';

/** Whom a reminder goes to: a class's teachers, but for its author. */
export const teachersBut = (classKey: number | null, authorKey: number): RawBuilder<unknown> =>
  sql`select "membershipKey" from "classTeachers"
    where "classKey" = ${classKey} and "membershipKey" <> ${authorKey}`;

/**
 * Sends an announcement: fixes its audience as it stands now, and tells their open apps. It does
 * nothing to one that another process has sent, or whose author has just put it off.
 */
export async function send(
  { db, schoolKey, revision, now, changed }: Write,
  key: number,
  relays: boolean,
): Promise<void> {
  const claimed = await db
    .updateTable('announcements')
    .set({ sentIn: revision, relayDueAt: relays ? now : null })
    .where('key', '=', key)
    .where('sentIn', 'is', null)
    .where('sendAt', '<=', now)
    .returning(['classKey', 'authorKey', 'reminderFor'])
    .executeTakeFirst();
  if (!claimed) return;
  const { classKey, authorKey, reminderFor } = claimed;
  const { timeZone, classId } = await db
    .selectFrom('schools')
    .select([
      'timeZone',
      db.selectFrom('classes').select('id').where('key', '=', classKey).as('classId'),
    ])
    .where('key', '=', schoolKey)
    .executeTakeFirstOrThrow();
  const today = dayIn(timeZone, now);
  const inClass = reminderFor
    ? sql`and key in (${teachersBut(classKey, authorKey)})`
    : sql`and (key in (select "membershipKey" from "classTeachers" where "classKey" = ${classKey})
    or "personKey" in (select "personKey" from enrollments
      where "classKey" = ${classKey} and ${enrolledBetween(today, today)}))`;
  await sql`insert into recipients ("announcementKey", "membershipKey")
    select cast(${key} as integer), key from memberships
    where "schoolKey" = ${schoolKey} and status = 'active' ${classKey ? inClass : sql``}`.execute(
    db,
  );
  changed('announcements', classId ?? undefined);
  // Staff may sit in a class as students, and hear by class only of those that they teach.
  const guests = await db
    .selectFrom('recipients')
    .innerJoin('memberships', 'memberships.key', 'recipients.membershipKey')
    .select('id')
    .where('announcementKey', '=', classKey ? key : 0)
    .where('role', '=', 'teacher')
    .execute();
  for (const { id } of guests) changed('inbox', id);
}

export async function sendDue({ db, write, settings }: Host, now: number): Promise<void> {
  const due = await db
    .selectFrom('announcements')
    .select(['key', 'schoolKey'])
    .where('sentIn', 'is', null)
    .where('sendAt', '<=', now)
    .where(OF_LIVE_SCHOOL)
    .orderBy('sendAt')
    .limit(200)
    .execute();
  for (const announcement of due)
    await write(announcement, async (tx) => {
      await dropUnsendable(tx);
      await send(tx, announcement.key, !!settings.relay);
    });
}
