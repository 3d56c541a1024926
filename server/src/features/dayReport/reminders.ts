import { randomUUID } from 'node:crypto';
import { groupBy, toInstant, type Day, type Reminded, type Reminder } from '@sunday-school/core';
import { sql } from 'kysely';
import { inOwnClasses, type ClassRef } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { memberName } from '../../db/sql';
import type { Write } from '../../db/write';
import { send, teachersBut } from '../announcements/delivery';
import { findSheet, type Place } from '../attendance/sheets';

/* A reminder is an announcement that names a date, and goes to its class's teachers alone. */

type Sent = Pick<Reminder, 'classId' | 'by'> & { sendAt: number; teacher: string | null };

export async function remindersOn(db: Db, member: Member, date: Day): Promise<Reminder[]> {
  const { rows } = await sql<Sent>`select classes.id as "classId", "sendAt",
      ${memberName('authorKey')} as "by", ${memberName('recipients.membershipKey')} as teacher
    from announcements join classes on classes.key = announcements."classKey"
      join recipients on "announcementKey" = announcements.key
    where announcements."schoolKey" = ${member.schoolKey} and "reminderFor" = ${date}
      and ${inOwnClasses(member, 'announcements')}
    order by announcements."classKey", recipients."membershipKey"`.execute(db);
  return [...groupBy(rows, ({ classId }) => classId)].map(([classId, sent]) => ({
    classId,
    sentAt: toInstant(sent[0]!.sendAt),
    by: sent[0]!.by,
    to: sent.map(({ teacher }) => teacher),
  }));
}

interface Sender {
  member: Member;
  relays: boolean;
  word(klass: ClassRef): { title: string; body: string };
}

async function remindClass(
  write: Write,
  { member, relays, word }: Sender,
  { klass, date }: Place,
): Promise<Reminded['outcome']> {
  const { db, schoolKey, now } = write;
  const sheet = await findSheet(db, { klass, date });
  if (klass.archivedOn || (sheet?.deletedIn === null && sheet.takenAt !== null)) return 'needless';
  if ((await teachersBut(klass.key, member.key).execute(db)).rows.length === 0) return 'nobody';
  const made = await db
    .insertInto('announcements')
    .values({
      ...word(klass),
      id: randomUUID(),
      schoolKey,
      classKey: klass.key,
      reminderFor: date,
      authorKey: member.key,
      sendAt: now,
      relayTries: 0,
      relayed: 0,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  if (!made) return 'sentBefore';
  await send(write, made.key, relays);
  return 'sent';
}

export async function remind(
  write: Write,
  sender: Sender,
  classes: readonly ClassRef[],
  date: Day,
): Promise<Reminded[]> {
  const outcomes = [];
  for (const klass of classes) {
    const outcome = await remindClass(write, sender, { klass, date });
    outcomes.push({ classId: klass.id, className: klass.name, outcome });
  }
  const reminders = await remindersOn(write.db, sender.member, date);
  const reached = new Map(reminders.map(({ classId, to }) => [classId, to]));
  return outcomes.map((one) => ({ ...one, to: reached.get(one.classId) ?? [] }));
}
