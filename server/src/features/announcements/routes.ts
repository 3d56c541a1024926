import { randomUUID } from 'node:crypto';
import {
  holds,
  LEADERS,
  routes,
  STAFF,
  toInstant,
  type Announcement,
  type Page,
} from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inOwnClasses, ownClass } from '../../access/classes';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db } from '../../db/schema';
import { memberName } from '../../db/sql';
import { permitted, Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { send, sendDue } from './delivery';
import { relayDue } from './relay';

const EVERY_SECOND = '* * * * * *';
/** After a long time away, a phone is told of the latest few; the feed has the rest. */
const MOST_IN_INBOX = 10;

const sentTo = (member: Member): Expression<SqlBool> => sql`exists (select 1 from recipients
  where "announcementKey" = announcements.key and "membershipKey" = ${member.key})`;

/** Leaders see all that was sent. Others see what reached them, and what they wrote. */
const inFeed = (member: Member): Expression<SqlBool> =>
  holds(member.role, LEADERS)
    ? sql`"sentIn" is not null`
    : sql`"sentIn" is not null and ("authorKey" = ${member.key} or ${sentTo(member)})`;

function listAnnouncements(
  db: Db,
  member: Member,
  page: PageRequest,
  which: Expression<SqlBool>,
): Promise<Page<Announcement>> {
  const rows = db
    .selectFrom('announcements')
    .leftJoin('classes', 'classes.key', 'announcements.classKey')
    .select(['announcements.id', 'title', 'body', 'sendAt', 'sentIn'])
    .select([
      'classes.id as classId',
      'name as className',
      memberName('authorKey').as('authorName'),
    ])
    .where('announcements.schoolKey', '=', member.schoolKey)
    .where(which);
  const order = {
    by: { sendAt: 'number', 'announcements.key': 'number' },
    descending: true,
  } as const;
  return readPage(rows, page, order, (found) =>
    found.map(({ sendAt, sentIn, ...row }) => ({
      ...row,
      schoolId: member.schoolId,
      sendAt: toInstant(sendAt),
      sent: sentIn !== null,
    })),
  );
}

async function ownAnnouncement(db: Db, member: Member, id: string): Promise<Announcement> {
  const which = sql<boolean>`announcements.id = ${id} and ${inOwnClasses(member, 'announcements')}`;
  return permitted((await listAnnouncements(db, member, { limit: 1 }, which)).items[0]);
}

export const announcements: Feature = (host) => {
  const { serve, write, every, db, connection, settings } = host;

  every(EVERY_SECOND, 'announcements', (now) => sendDue(host, now));
  every(EVERY_SECOND, 'relay', (now) => relayDue(host, now));

  serve(routes.listAnnouncements, async ({ caller, query }) => {
    if (query.scheduled === 'false') return listAnnouncements(db, caller, query, inFeed(caller));
    permitted(holds(caller.role, STAFF));
    const waiting = sql<boolean>`"sentIn" is null and ${inOwnClasses(caller, 'announcements')}`;
    return listAnnouncements(db, caller, query, waiting);
  });

  serve(routes.getInbox, async ({ caller, query: { after } }) => {
    const { rows } = await sql<
      Pick<Announcement, 'id' | 'title' | 'body'> & { sentIn: number; relayed: number | boolean }
    >`
      select id, title, body, "sentIn", (relayed = 1 and exists (
        select 1 from "deviceTokens" where "sessionHash" = ${caller.sessionHash})) as relayed
      from announcements
      where "schoolKey" = ${caller.schoolKey} and "sentIn" > ${after ?? 0}
        and "authorKey" <> ${caller.key} and ${sentTo(caller)}
      order by "sentIn" desc limit ${MOST_IN_INBOX}`.execute(db);
    const messages = rows.map(({ id, title, body, relayed }) => ({
      id,
      title,
      body,
      relayed: Boolean(relayed),
    }));
    return {
      position: rows[0]?.sentIn ?? after ?? 0,
      messages: after === undefined ? [] : messages.reverse(),
    };
  });

  serve(
    routes.createAnnouncement,
    ({ caller, body: { id = randomUUID(), classId, title, body, ...time } }) =>
      write(caller, async (tx) => {
        permitted(classId || holds(caller.role, LEADERS));
        const classKey = classId ? (await ownClass(tx.db, caller, classId)).key : null;
        const sendAt = Math.max(tx.now, time.sendAt ? Date.parse(time.sendAt) : 0);
        const created = await tx.db
          .insertInto('announcements')
          .values({
            id,
            schoolKey: tx.schoolKey,
            classKey,
            title,
            body,
            authorKey: caller.key,
            sendAt,
            relayTries: 0,
            relayed: 0,
          })
          .onConflict((conflict) => conflict.column('id').doNothing())
          .returning('key')
          .executeTakeFirst();
        if (created && sendAt === tx.now) await send(tx, created.key, !!settings.relay);
        else tx.changed('scheduled', classId ?? undefined);
        return ownAnnouncement(tx.db, caller, id);
      }),
  );

  serve(routes.cancelAnnouncement, ({ caller, params }) =>
    write(caller, async (tx) => {
      const { sent, classId } = await ownAnnouncement(tx.db, caller, params.id);
      if (sent) throw new Refusal('already_sent');
      await tx.db.deleteFrom('announcements').where('id', '=', params.id).execute();
      tx.changed('scheduled', classId ?? undefined);
      return {};
    }),
  );

  // A token follows whoever signed in on its phone last, and ends with that session.
  serve(routes.registerDevice, async ({ caller: { sessionHash, key }, body }) => {
    await connection.transact(async (trx) => {
      await trx.deleteFrom('deviceTokens').where('sessionHash', '=', sessionHash).execute();
      const holder = { sessionHash, membershipKey: key, platform: body.platform };
      await trx
        .insertInto('deviceTokens')
        .values({ ...holder, token: body.token })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
        .execute();
    });
    return body;
  });

  serve(routes.unregisterDevice, async ({ caller }) => {
    await db.deleteFrom('deviceTokens').where('sessionHash', '=', caller.sessionHash).execute();
    return {};
  });
};
