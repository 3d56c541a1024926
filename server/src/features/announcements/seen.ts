import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { permitted } from '../../support/refusal';
import { sentTo } from './rights';

/** Only what was sent to a member is news to them, so a newcomer starts with none. */
export const unseenBy = (member: Member): RawBuilder<SqlBool> => sql`(
  "sentIn" > (select "announcementsSeenIn" from memberships where key = ${member.key})
  and "authorKey" <> ${member.key} and ${sentTo(member)})`;

export async function countUnseen(db: Db, member: Member): Promise<number> {
  const { count } = await db
    .selectFrom('announcements')
    .select(db.fn.countAll<number>().as('count'))
    .where('schoolKey', '=', member.schoolKey)
    .where(unseenBy(member))
    .executeTakeFirstOrThrow();
  return count;
}

/** Notes that a member has seen an announcement and all before it, and tells their other devices. */
export async function markSeen({ db, changed }: Write, member: Member, id: string): Promise<void> {
  const received = await db
    .selectFrom('announcements')
    .select('sentIn')
    .where('id', '=', id)
    .where(sentTo(member))
    .executeTakeFirst();
  const sentIn = permitted(received?.sentIn);
  const moved = await db
    .updateTable('memberships')
    .set({ announcementsSeenIn: sentIn })
    .where('key', '=', member.key)
    .where('announcementsSeenIn', '<', sentIn)
    .returning('key')
    .executeTakeFirst();
  if (moved) changed('inbox', member.id);
}
