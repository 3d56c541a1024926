import {
  alikeRequests,
  likeliest,
  mayBeSame,
  proposeLink,
  type PersonDetails,
  type Seen,
  type Suggestions,
} from '@sunday-school/core';
import type { Member } from '../../access/gate';
import { findPeople } from '../../access/people';
import { wholeList } from '../../db/paging';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import { findMatches } from '../people/matches';
import { namesOf } from '../people/nameIndex';
import { readMember } from './records';

/** Whom an applicant may be: among the school's people, and among the others who wait. */
export async function suggest(db: Db, secretary: Member, id: string): Promise<Suggestions> {
  const { displayName, birthDate } = await readMember(db, secretary.schoolKey, id);
  const people = await namesOf(db, secretary);
  const matches = await findMatches(db, secretary, { name: displayName ?? '', birthDate });
  const waiting = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.key', 'memberships.userKey')
    .select(['memberships.id as membershipId', 'displayName as name', 'email', 'birthDate'])
    .where('schoolKey', '=', secretary.schoolKey)
    .where('status', '=', 'pending')
    .orderBy('memberships.key')
    .execute();
  const request = waiting.find(({ membershipId }) => membershipId === id);
  const freeIds = matches.filter((one) => !one.hasAccount && !one.archived).map((one) => one.id);
  const free = await findPeople(db, secretary.schoolKey, freeIds);
  const idOf = new Map([...free.values()].map((one) => [one.key, one.id]));
  const alike = request ? alikeRequests(request, waiting) : [];
  // No other request bears on this one's proposal.
  const near = waiting.filter((one) => one === request || alike.some((it) => it.request === one));
  const proposal = request && proposeLink(request, near, people, ({ key }) => idOf.has(key));
  return {
    ...wholeList(matches),
    proposal: proposal === 'new' ? proposal : ((proposal && idOf.get(proposal.key)) ?? null),
    alike: alike.map(({ request: other, reasons }) => ({
      ...other,
      reasons,
    })),
    listedUpTo: people.items.reduce((last, { key }) => Math.max(last, key), 0),
  };
}

/** Refuses a new person who may be somebody listed since the secretary looked. */
export async function requireNoneListedSince(
  { db, schoolKey }: Write,
  { fullName: name, birthDate }: PersonDetails,
  { listedUpTo, personIds = [] }: Seen,
): Promise<void> {
  const since = await db
    .selectFrom('people')
    .select(['id', 'fullName', 'nameKey', 'birthDate'])
    .where('schoolKey', '=', schoolKey)
    .where('key', '>', listedUpTo)
    .where('mergedIntoKey', 'is', null)
    .where('erased', '=', 0)
    .execute();
  const unseen = since.filter(({ id }) => !personIds.includes(id));
  const match = likeliest({ name, birthDate }, unseen, Infinity).find(({ reasons }) =>
    mayBeSame(reasons),
  );
  if (match) throw new Refusal('listed_meanwhile', { name: match.candidate.fullName });
}
