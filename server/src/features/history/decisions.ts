import { toInstant, type Decision, type Page } from '@sunday-school/core';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db, Tables } from '../../db/schema';
import { memberName } from '../../db/sql';
import type { Write } from '../../db/write';
import type { Say } from '../../support/words';

type Details = Pick<
  Tables['decisions'],
  'membershipKey' | 'role' | 'personKey' | 'mergedPersonKey'
>;

/** In the place of a membership's key, for what a command did. */
export const BY_OPERATOR = -1;
/** No membership has this key, so a history names a removed user. */
export const BY_NOBODY = 0;

/** The history holds keys and no names, so erasing an account or a person erases them here too. */
export async function recordDecision(
  { db, schoolKey, now, changed }: Write,
  byKey: number,
  decision: Partial<Details> & Pick<Decision, 'kind'>,
): Promise<void> {
  await db
    .insertInto('decisions')
    .values({ ...decision, schoolKey, byKey, at: now })
    .execute();
  changed('members');
}

export function listDecisions(
  db: Db,
  schoolKey: number,
  page: PageRequest,
  say: Say,
  membershipKey?: number,
): Promise<Page<Decision>> {
  let rows = db
    .selectFrom('decisions')
    .leftJoin('memberships', 'memberships.key', 'decisions.membershipKey')
    .leftJoin('users', 'users.key', 'memberships.userKey')
    .leftJoin('people', 'people.key', 'decisions.personKey')
    .leftJoin('people as merged', 'merged.key', 'decisions.mergedPersonKey')
    .select((eb) => [
      'decisions.key',
      'kind',
      'at',
      'byKey',
      'decisions.role',
      'people.fullName as personName',
      'rejectReason as reason',
      eb.fn.coalesce('merged.fullName', 'displayName').as('subject'),
      memberName('byKey').as('by'),
    ])
    .where('decisions.schoolKey', '=', schoolKey);
  if (membershipKey) rows = rows.where('membershipKey', '=', membershipKey);
  return readPage(rows, page, { by: { 'decisions.key': 'number' }, descending: true }, (found) =>
    found.map(({ key, at, byKey, ...decision }) => ({
      ...decision,
      id: String(key),
      at: toInstant(at),
      ...(byKey === BY_OPERATOR && { by: say('term.operator'), byOperator: true }),
    })),
  );
}
