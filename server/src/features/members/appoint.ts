import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { BY_OPERATOR, recordDecision } from '../history/decisions';
import { activeMembershipOf, addPerson } from '../people/records';
import { isOpen, openMembership, ownMembership, type MembershipRow } from './records';
import { changeMembership } from './standing';

/** The person that an ended membership had, if they are still listed and have no other account. */
async function formerPerson(
  db: Db,
  { personKey }: MembershipRow,
): Promise<{ key: number } | undefined> {
  if (personKey === null || (await activeMembershipOf(db, personKey))) return undefined;
  return db
    .selectFrom('people')
    .select('key')
    .where('key', '=', personKey)
    .where('archived', '=', 0)
    .where('mergedIntoKey', 'is', null)
    .where('eraseAt', 'is', null)
    .executeTakeFirst();
}

/** Makes an account secretary on the operator's word, whatever became of its `latest` membership. */
export async function appointSecretary(
  write: Write,
  user: { key: number; displayName: string },
  latest: MembershipRow,
): Promise<void> {
  const { db, schoolKey } = write;
  const role = 'secretary';
  if (latest.status === 'active') {
    await changeMembership(write, latest, { role });
    return recordDecision(write, BY_OPERATOR, {
      kind: 'roleChanged',
      membershipKey: latest.key,
      role,
    });
  }
  const id = isOpen(latest)
    ? latest.id
    : await openMembership(write, user.key, { role, status: 'pending' });
  const request = await ownMembership(db, schoolKey, id);
  const { key: personKey } =
    (await formerPerson(db, latest)) ??
    (await addPerson(write, { fullName: user.displayName }, ''));
  await changeMembership(write, request, { role, status: 'active', personKey });
  write.changed('me', latest.id);
  await recordDecision(write, BY_OPERATOR, {
    kind: 'approved',
    membershipKey: request.key,
    role,
    personKey,
  });
}
