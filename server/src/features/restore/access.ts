import type { MembershipStatus, Role } from '@sunday-school/core';
import { sql } from 'kysely';
import type { LedgerKind } from '../../db/ledger';
import { bit, type Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { dropUnsendable } from '../announcements/rights';
import { readUser } from '../auth/accounts';
import { BY_OPERATOR, recordDecision } from '../history/decisions';
import type { MembershipRow } from '../members/records';
import { relink } from '../members/relink';
import { changeMembership } from '../members/standing';
import { activeMembershipOf, addPerson } from '../people/records';

/** What the ledger says of a subject, if that is later than the backup. */
export type Since = (kind: LedgerKind, subject: string) => string | null | undefined;

export async function carryPasswords(db: Db, since: Since): Promise<void> {
  for (const { key, id } of await db.selectFrom('users').select(['key', 'id']).execute()) {
    const passwordHash = since('password', id) ?? undefined;
    const linkUsedIn = since('linkUsed', id);
    if (passwordHash !== undefined || linkUsedIn !== undefined)
      await db
        .updateTable('users')
        .set({ passwordHash, linkUsedIn })
        .where('key', '=', key)
        .execute();
  }
}

export function openMemberships({ db, schoolKey }: Write): Promise<MembershipRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('schoolKey', '=', schoolKey)
    .where('status', 'in', ['pending', 'active'])
    .where('userKey', 'is not', null)
    .execute();
}

/** An approval is not carried over, since the backup may lack the person and the classes. */
export async function carryMembership(
  write: Write,
  member: MembershipRow,
  noted: string,
): Promise<void> {
  const [status, role, isCurrent] = noted.split(' ') as [MembershipStatus, Role, string];
  const about = { membershipKey: member.key, role };
  if (status === 'removed' || status === 'rejected') {
    await changeMembership(write, member, { status, isCurrent: bit(isCurrent === '1') });
    await recordDecision(write, BY_OPERATOR, { ...about, kind: status });
  } else if (member.status === 'active' && role !== member.role) {
    await changeMembership(write, member, { role });
    await recordDecision(write, BY_OPERATOR, { ...about, kind: 'roleChanged' });
  }
}

/** An account whose right person the backup lacks gets one under its own name. */
export async function carryLinks(write: Write, since: Since): Promise<void> {
  const { db } = write;
  const relinked = (await openMemberships(write)).filter(
    ({ id, status }) => status === 'active' && since('link', id),
  );
  // Two accounts may have swapped their people.
  for (const { key } of relinked)
    await db.updateTable('memberships').set({ personKey: null }).where('key', '=', key).execute();
  for (const member of relinked) {
    const listed = await db
      .selectFrom('people')
      .select('key')
      .where('id', '=', since('link', member.id) ?? '')
      .where('mergedIntoKey', 'is', null)
      .where('archived', '=', 0)
      .executeTakeFirst();
    const { displayName: fullName } = await readUser(db, member.userKey ?? 0);
    const isFree = listed && !(await activeMembershipOf(db, listed.key));
    const person = isFree ? listed : await addPerson(write, { fullName }, '');
    await relink(write, { key: BY_OPERATOR }, member, person.key);
  }
}

/** Takes away the classes that were taken away since. */
export async function carryTeachers(write: Write, since: Since): Promise<void> {
  const { db, schoolKey } = write;
  const assignments = await db
    .selectFrom('classTeachers')
    .innerJoin('classes', 'classes.key', 'classTeachers.classKey')
    .innerJoin('memberships', 'memberships.key', 'classTeachers.membershipKey')
    .select(['classKey', 'membershipKey', 'classes.id as classId', 'memberships.id as memberId'])
    .where('classes.schoolKey', '=', schoolKey)
    .execute();
  for (const { classId, memberId, ...keys } of assignments) {
    const teachers = since('teachers', classId);
    if (teachers !== undefined && !teachers?.includes(memberId))
      await db
        .deleteFrom('classTeachers')
        .where((eb) => eb.and(keys))
        .execute();
  }
  await dropUnsendable(write);
}

export async function carryJoinCode({ db }: Write, id: string, since: Since): Promise<void> {
  const joinCode = since('joinCode', id);
  if (joinCode) await sql`update schools set "joinCode" = ${joinCode} where id = ${id}`.execute(db);
}
