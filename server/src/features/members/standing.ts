import type { Updateable } from 'kysely';
import type { Tables } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { dropUnsendable } from '../announcements/rights';
import { recordDecision } from '../history/decisions';
import type { MembershipRow } from './records';

/**
 * Changes a membership, and takes away whatever its new role or status no longer allows. The
 * database itself refuses to leave a school without a secretary.
 */
export async function changeMembership(
  write: Write,
  before: MembershipRow,
  change: Updateable<Tables['memberships']>,
): Promise<void> {
  const { db, schoolKey, changed } = write;
  try {
    await db.updateTable('memberships').set(change).where('key', '=', before.key).execute();
  } catch (error) {
    throw (error as Error).message === 'last_secretary' ? new Refusal('last_secretary') : error;
  }
  const { role = before.role, status = before.status } = change;
  const ended = status !== 'active';
  if (ended || role === 'student') {
    await db.deleteFrom('classTeachers').where('membershipKey', '=', before.key).execute();
  }
  if (ended) await db.deleteFrom('deviceTokens').where('membershipKey', '=', before.key).execute();
  if (before.status === 'active' && (ended || role !== before.role)) {
    // A link opens the account to whoever holds it, and a secretary may hold anybody's.
    const holders = db.selectFrom('memberships').select('key').where('schoolKey', '=', schoolKey);
    await db
      .deleteFrom('passwordLinks')
      .where('membershipKey', 'in', before.role === 'secretary' ? holders : [before.key])
      .execute();
    await dropUnsendable(write);
    changed('classes');
  }
  changed('me', before.id);
  for (const topic of ['members', 'staff', 'people'] as const) changed(topic);
}

/** Ends a request or a membership. Someone who ends their own goes back to choosing a school. */
export async function endMembership(
  write: Write,
  target: MembershipRow,
  byKey: number,
): Promise<void> {
  const own = target.key === byKey;
  await changeMembership(write, target, { status: 'removed', isCurrent: own ? 0 : 1 });
  await recordDecision(write, byKey, {
    kind: !own ? 'removed' : target.status === 'pending' ? 'cancelled' : 'left',
    membershipKey: target.key,
    role: target.role,
    personKey: target.personKey,
  });
}
