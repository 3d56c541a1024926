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
import { createOnce, noteDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import { memberName } from '../../db/sql';
import { permitted, Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { send, sendDue } from './delivery';
import { relayDue } from './relay';
import { authorMaySend, inFeed, sentTo } from './rights';
import { markSeen, unseenBy } from './seen';

const EVERY_SECOND = '* * * * * *';
/** After a long time away, a phone is told of the latest few; the feed has the rest. */
const MOST_IN_INBOX = 10;

function listAnnouncements(
  db: Db,
  member: Member,
  page: PageRequest,
  which: Expression<SqlBool>,
): Promise<Page<Announcement>> {
  const rows = db
    .selectFrom('announcements')
    .leftJoin('classes', 'classes.key', 'announcements.classKey')
    .select(['announcements.id', 'title', 'body', 'sendAt', 'sentIn', 'authorKey', 'reminderFor'])
    .select([
      'classes.id as classId',
      'name as className',
      memberName('authorKey').as('authorName'),
      unseenBy(member).as('unseen'),
    ])
    .where('announcements.schoolKey', '=', member.schoolKey)
    .where(which);
  const order = {
    by: { sendAt: 'number', 'announcements.key': 'number' },
    descending: true,
  } as const;
  return readPage(rows, page, order, (found) =>
    found.map(({ sendAt, sentIn, authorKey, ...row }) => ({
      ...row,
      schoolId: member.schoolId,
      sendAt: toInstant(sendAt),
      sent: sentIn !== null,
      unseen: Boolean(row.unseen),
      mayCancel: sentIn === null && (authorKey === member.key || holds(member.role, LEADERS)),
    })),
  );
}

async function ownAnnouncement(db: Db, member: Member, id: string): Promise<Announcement> {
  const which = sql<boolean>`announcements.id = ${id} and ${inOwnClasses(member, 'announcements')}`;
  return permitted((await listAnnouncements(db, member, { limit: 1 }, which)).items[0]);
}

export const announcements: Feature = (host) => {
  const { serve, write, every, db, connectionOf, settings } = host;

  every(EVERY_SECOND, 'announcements', (now) => sendDue(host, now));
  every(EVERY_SECOND, 'relay', (now) => relayDue(host, now));

  serve(routes.listAnnouncements, async ({ caller, query }) => {
    if (query.scheduled === 'false')
      return listAnnouncements(db, caller, query, await inFeed(db, caller));
    permitted(holds(caller.role, STAFF));
    const waiting = sql<boolean>`"sentIn" is null and ${authorMaySend}
      and ${inOwnClasses(caller, 'announcements')}`;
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

  serve(routes.createAnnouncement, ({ caller, body: { id, ...request } }) =>
    write(caller, async (tx) => {
      const { classId, title, body } = request;
      permitted(classId || holds(caller.role, LEADERS));
      const classKey = classId ? (await ownClass(tx.db, caller, classId)).key : null;
      const sendAt = Math.max(tx.now, request.sendAt ? Date.parse(request.sendAt) : 0);
      const content = { classKey, title, body, sendAt };
      async function dispatch(row: { key: number } | undefined): Promise<boolean> {
        if (row && sendAt === tx.now) await send(tx, row.key, !!settings.relay);
        else if (row) tx.changed('scheduled', classId ?? undefined);
        return !!row;
      }
      return createOnce(tx, caller, {
        id,
        request,
        read: (id) => ownAnnouncement(tx.db, caller, id),
        insert: (id) =>
          tx.db
            .insertInto('announcements')
            .values({
              ...content,
              id,
              schoolKey: tx.schoolKey,
              authorKey: caller.key,
              relayTries: 0,
              relayed: 0,
            })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('key')
            .executeTakeFirst()
            .then(dispatch),
        isOut: ({ sent }) => sent,
        replace(stored) {
          tx.changed('scheduled', stored.classId ?? undefined);
          return tx.db
            .updateTable('announcements')
            .set(content)
            .where('id', '=', stored.id)
            .returning('key')
            .executeTakeFirst()
            .then(dispatch);
        },
      });
    }),
  );

  serve(routes.cancelAnnouncement, ({ caller, params }) =>
    write(caller, async (tx) => {
      const { sent, mayCancel, classId } = await ownAnnouncement(tx.db, caller, params.id);
      if (sent) throw new Refusal('already_sent');
      if (!mayCancel) throw new Refusal('not_your_announcement');
      await tx.db.deleteFrom('announcements').where('id', '=', params.id).execute();
      await noteDeleted(tx, params.id);
      tx.changed('scheduled', classId ?? undefined);
      return {};
    }),
  );

  serve(routes.markAnnouncementSeen, async ({ caller, params }) => {
    await write(caller, (tx) => markSeen(tx, caller, params.id));
    return {};
  });

  // A token follows whoever signed in on its phone last, and ends with that session.
  serve(routes.registerDevice, async ({ caller, body }) => {
    const { sessionHash, key } = caller;
    await write(caller, async (tx) => {
      await tx.db.deleteFrom('deviceTokens').where('sessionHash', '=', sessionHash).execute();
      const holder = { sessionHash, membershipKey: key, platform: body.platform };
      await tx.db
        .insertInto('deviceTokens')
        .values({ ...holder, token: body.token })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
        .execute();
    });
    return body;
  });

  serve(routes.unregisterDevice, async ({ caller }) => {
    await connectionOf(caller).transact((trx) =>
      trx.deleteFrom('deviceTokens').where('sessionHash', '=', caller.sessionHash).execute(),
    );
    return {};
  });
};
