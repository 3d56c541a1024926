import {
  DAY,
  dayIn,
  holds,
  type Callers,
  type Day,
  type MembershipStatus,
  type Role,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { Refusal } from '../support/refusal';
import { digest } from '../support/secrets';

/** A session ends after this long without use: more than any summer break. */
export const SESSION_IDLE_LIMIT = 400 * DAY;

/** An account's place in a school. Routes that name roles get one only while it is active. */
export interface Member {
  key: number;
  id: string;
  role: Role;
  status: MembershipStatus;
  personKey: number | null;
  schoolKey: number;
  schoolId: string;
  /** The date at the school. */
  today: Day;
  sessionHash: string;
  /** The database's, which a restore changes. */
  epoch: string;
}

export interface Account {
  userKey: number;
  sessionHash: string;
  membership: Member | null;
}

export type Caller = Account | Member;

type SessionRow = Omit<Member, 'key' | 'today' | 'sessionHash'> & {
  key: number | null;
  timeZone: string;
  userKey: number;
  usedAt: number;
};

async function authenticate(db: Db, header: string | undefined, now: number): Promise<Account> {
  const token = /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];
  if (!token) throw new Refusal('signed_out');
  const sessionHash = digest(token);
  const { rows } = await sql<SessionRow>`
    select t."userKey", t."usedAt", m.key, m.id, m.role, m.status, m."personKey", m."schoolKey",
      s.id as "schoolId", s."timeZone", (select epoch from installation) as epoch
    from sessions t
    left join memberships m on m."userKey" = t."userKey" and m."isCurrent" = 1
    left join schools s on s.key = m."schoolKey"
    where t."tokenHash" = ${sessionHash}`.execute(db);
  if (!rows[0]) {
    const erased = await db
      .selectFrom('erasures')
      .select('id')
      .where('id', '=', digest(sessionHash))
      .executeTakeFirst();
    throw new Refusal(erased ? 'account_erased' : 'signed_out');
  }
  if (now - rows[0].usedAt > SESSION_IDLE_LIMIT) throw new Refusal('signed_out');
  const { userKey, usedAt, key, timeZone, ...place } = rows[0];
  if (now - usedAt > DAY) {
    // Reading must go on working while the disk is full, and the next request tries this again.
    await db
      .updateTable('sessions')
      .set({ usedAt: now })
      .where('tokenHash', '=', sessionHash)
      .execute()
      .catch(() => undefined);
  }
  const membership =
    key === null ? null : { key, sessionHash, today: dayIn(timeZone, now), ...place };
  return { userKey, sessionHash, membership };
}

export type CallerOf<Who extends Callers> = Who extends 'anyone'
  ? null
  : Who extends 'account'
    ? Account
    : Member;

/** The one gate. It lets through only whom a route names, as they stand at this request. */
export async function admit(
  db: Db,
  who: Callers,
  authorization: string | undefined,
  now: number,
): Promise<CallerOf<Callers>> {
  if (who === 'anyone') return null;
  const account = await authenticate(db, authorization, now);
  if (who === 'account') return account;
  const { membership } = account;
  if (membership?.status === 'active' && holds(membership.role, who)) return membership;
  throw new Refusal('forbidden');
}
