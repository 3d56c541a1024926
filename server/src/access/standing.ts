import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { Caller, Member } from './gate';

/** The caller is no longer what the gate found. */
export class StandingChanged extends Error {}

const STANDING = ['key', 'role', 'status', 'personKey'] as const;

export const membershipOf = (caller: Caller): Member | null =>
  'userKey' in caller ? caller.membership : caller;

/** With `holdSession`, on PostgreSQL, whatever ends the session waits for this transaction. */
export async function requireSameStanding(
  db: Db,
  caller: Caller,
  holdSession = false,
): Promise<void> {
  const { rows } = await sql<Record<(typeof STANDING)[number], unknown>>`
    select m.key, m.role, m.status, m."personKey" from sessions t
    left join memberships m on m."userKey" = t."userKey" and m."isCurrent" = 1
    where t."tokenHash" = ${caller.sessionHash}
    ${sql.raw(holdSession ? 'for key share of t' : '')}`.execute(db);
  const [now, then] = [rows[0], membershipOf(caller)];
  if (!now || STANDING.some((field) => now[field] !== (then?.[field] ?? null)))
    throw new StandingChanged();
}
