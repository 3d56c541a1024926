import { randomUUID } from 'node:crypto';
import {
  fold,
  toInstant,
  type MemberRecord,
  type Membership,
  type MembershipStatus,
  type Page,
  type Role,
} from '@sunday-school/core';
import { sql, type Insertable, type Selectable } from 'kysely';
import { readPage, type Order, type PageRequest } from '../../db/paging';
import type { Db, Tables } from '../../db/schema';
import { isUniqueViolation, keyIn, matchesWords } from '../../db/sql';
import type { Write } from '../../db/write';
import { permitted, Refusal } from '../../support/refusal';
import { readUser } from '../auth/accounts';

export type MembershipRow = Selectable<Tables['memberships']>;

export const isOpen = ({ status }: { status: MembershipStatus }): boolean =>
  status === 'pending' || status === 'active';

export const searchKeyOf = (user: { displayName: string; email: string }): string =>
  fold(`${user.displayName} ${user.email}`);

export async function ownMembership(db: Db, schoolKey: number, id: string): Promise<MembershipRow> {
  return permitted(
    await db
      .selectFrom('memberships')
      .selectAll()
      .where('id', '=', id)
      .where('schoolKey', '=', schoolKey)
      .executeTakeFirst(),
  );
}

export function currentMembership(db: Db, userKey: number): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userKey', '=', userKey)
    .where('isCurrent', '=', 1)
    .executeTakeFirst();
}

/** Also one that its user left or cancelled. */
export function latestMembership(db: Db, userKey: number): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userKey', '=', userKey)
    .orderBy('key', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Gives an account a new membership. It may hold only one that is pending or active. */
export async function openMembership(
  { db, schoolKey, now, changed }: Write,
  userKey: number,
  details: Pick<
    Insertable<Tables['memberships']>,
    'role' | 'status' | 'personKey' | 'birthDate' | 'note'
  >,
): Promise<string> {
  const id = randomUUID();
  const searchKey = searchKeyOf(await readUser(db, userKey));
  await db
    .updateTable('memberships')
    .set({ isCurrent: 0 })
    .where('userKey', '=', userKey)
    .where('status', 'in', ['rejected', 'removed'])
    .execute();
  try {
    await db
      .insertInto('memberships')
      .values({ ...details, id, schoolKey, userKey, searchKey, isCurrent: 1, requestedAt: now })
      .execute();
  } catch (error) {
    throw isUniqueViolation(error) ? new Refusal('already_in_school') : error;
  }
  changed('members');
  changed('me', id);
  return id;
}

/** How each account's last rejected or ended membership in the school came out. */
async function earlierOutcomes(
  db: Db,
  schoolKey: number,
  userKeys: number[],
): Promise<Map<number | null, MemberRecord['earlier']>> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('decisions', 'decisions.membershipKey', 'memberships.key')
    .select(['userKey', 'kind', 'rejectReason as reason', 'at'])
    .where(keyIn('userKey', userKeys))
    .where('memberships.schoolKey', '=', schoolKey)
    // A cancelled request is no outcome, and must not hide a rejection before it.
    .where('kind', 'in', ['rejected', 'removed', 'left'])
    .orderBy('decisions.key')
    .execute();
  return new Map(
    rows.map(({ userKey, at, ...outcome }) => [userKey, { ...outcome, at: toInstant(at) }]),
  );
}

interface Filter {
  id?: string;
  status?: MembershipStatus;
  role?: Role;
  q?: string;
}

export function listMembers(
  db: Db,
  schoolKey: number,
  { id, status, role, q, ...page }: Filter & PageRequest,
): Promise<Page<MemberRecord>> {
  let rows = db
    .selectFrom('memberships')
    .innerJoin('schools', 'schools.key', 'memberships.schoolKey')
    .leftJoin('users', 'users.key', 'memberships.userKey')
    .leftJoin('people', 'people.key', 'memberships.personKey')
    .select(['memberships.id', 'schools.id as schoolId', 'users.id as userId', 'userKey'])
    .select(['displayName', 'email', 'people.id as personId', 'fullName as personName'])
    .select(['role', 'status', 'rejectReason', 'requestedAt', 'memberships.birthDate', 'note'])
    .where('memberships.schoolKey', '=', schoolKey);
  if (id) rows = rows.where('memberships.id', '=', id);
  if (status) rows = rows.where('status', '=', status);
  if (role) rows = rows.where('role', '=', role);
  if (q)
    rows = rows.where(
      sql<boolean>`(${matchesWords('searchKey', q)} or ${matchesWords('nameKey', q)})`,
    );
  // An active member is shown by their person's name, and anyone else by their account's.
  const name = status === 'active' ? 'nameKey' : 'searchKey';
  const first: Order['by'] = status === 'pending' ? {} : { [name]: 'text' };
  const by: Order['by'] = { ...first, 'memberships.key': 'number' };
  return readPage(rows, page, { by }, async (found) => {
    const waiting = found.flatMap((row) =>
      row.status === 'pending' && row.userKey ? [row.userKey] : [],
    );
    const earlier = waiting.length > 0 ? await earlierOutcomes(db, schoolKey, waiting) : undefined;
    return found.map(({ userKey, requestedAt, ...row }) => ({
      ...row,
      requestedAt: toInstant(requestedAt),
      earlier: (row.status === 'pending' && earlier?.get(userKey)) || null,
    }));
  });
}

export async function readMember(db: Db, schoolKey: number, id: string): Promise<MemberRecord> {
  return permitted((await listMembers(db, schoolKey, { id, limit: 1 })).items[0]);
}

/** A membership as its own user sees it. */
export async function readMembership(db: Db, schoolKey: number, id: string): Promise<Membership> {
  const { personName: _, earlier: __, ...membership } = await readMember(db, schoolKey, id);
  return membership;
}
