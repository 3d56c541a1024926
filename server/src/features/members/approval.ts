import type { Day, LinkConsents, Received, routes } from '@sunday-school/core';
import type { Member } from '../../access/gate';
import { ownPerson, type PersonRow } from '../../access/people';
import type { Db } from '../../db/schema';
import type { Write } from '../../db/write';
import { Refusal } from '../../support/refusal';
import type { Say } from '../../support/words';
import { enrol, openClass, requireUnarchived } from '../enrollments/enrol';
import { editPerson } from '../people/edit';
import { requireLinkable } from '../people/erasure';
import { activeMembershipOf, addPerson } from '../people/records';
import { listDecisions, recordDecision } from '../history/decisions';
import { ownMembership, type MembershipRow } from './records';
import { changeMembership, endMembership } from './standing';
import { requireNoneListedSince } from './suggestions';

/** A request that is still waiting. Of one that is not, the refusal says who decided what. */
export async function pendingRequest(
  { db, schoolKey }: Write,
  id: string,
  say: Say,
): Promise<MembershipRow> {
  const request = await ownMembership(db, schoolKey, id);
  if (request.status === 'pending') return request;
  if (request.status === 'removed') throw new Refusal('membership_ended');
  const { items } = await listDecisions(db, schoolKey, { limit: 500 }, say, request.key);
  // The oldest decision answered the request, but for a link that the operator issued before it.
  const decision = items.filter(({ kind }) => kind !== 'passwordLink').at(-1);
  throw new Refusal(request.status === 'active' ? 'already_approved' : 'already_rejected', {
    by: decision?.by ?? say('term.removedUser'),
    role: say(`term.${decision?.role ?? request.role}`),
    name: decision?.personName ?? '',
    // A rejection that was carried over a restore has no reason.
    reason: request.rejectReason ? `: ${request.rejectReason}` : '',
  });
}

type Linkable = PersonRow & { holder?: MembershipRow };

/** A person who has no account, or only the one that `replaces` names. */
export async function unlinkedPerson(
  db: Db,
  schoolKey: number,
  id: string,
  replaces?: string,
): Promise<Linkable> {
  const person = await ownPerson(db, schoolKey, id);
  const holder = await activeMembershipOf(db, person.key);
  if (!holder) return person;
  if (holder.id !== replaces) throw new Refusal('person_linked', { name: person.fullName });
  return { ...person, holder: await ownMembership(db, schoolKey, holder.id) };
}

/** Readies a person for an account, as far as the secretary has agreed to what that takes. */
export async function readyForLink(
  write: Write,
  person: PersonRow,
  { restore, keepDetails }: LinkConsents,
  today: Day,
): Promise<void> {
  await requireLinkable(write, person, keepDetails);
  if (!restore) requireUnarchived(person);
  if (person.archived) await editPerson(write, person, { archived: false }, today);
}

async function assign(
  { db, changed }: Write,
  membershipKey: number,
  classKeys: number[],
): Promise<void> {
  for (const classKey of new Set(classKeys)) {
    await db.insertInto('classTeachers').values({ membershipKey, classKey }).execute();
    changed('classes');
  }
}

export async function approve(
  write: Write,
  secretary: Member,
  request: MembershipRow,
  {
    role,
    personId = '',
    newPerson,
    classIds = [],
    replacesMembershipId,
    seen,
    ...consents
  }: Received<typeof routes.approveMembership>['body'],
): Promise<void> {
  const { db } = write;
  if (newPerson && seen) await requireNoneListedSince(write, newPerson, seen);
  const person: Linkable = newPerson
    ? await addPerson(write, newPerson, secretary.today)
    : await unlinkedPerson(db, write.schoolKey, personId, replacesMembershipId);
  await readyForLink(write, person, consents, secretary.today);
  const classes = [];
  for (const id of classIds) classes.push(await openClass(db, secretary, id));
  const taught = await db
    .selectFrom('classTeachers')
    .select('classKey')
    .where('membershipKey', '=', person.holder?.key ?? 0)
    .execute();

  // The newcomer is admitted before the old account goes, so that a secretary can replace their own.
  await changeMembership(write, request, { status: 'active', role });
  if (person.holder) await endMembership(write, person.holder, secretary.key);
  await db
    .updateTable('memberships')
    .set({ personKey: person.key })
    .where('key', '=', request.key)
    .execute();

  if (role === 'student') {
    for (const klass of classes) await enrol(write, klass, [person.key], secretary.today);
  } else {
    await assign(write, request.key, [
      ...classes.map(({ key }) => key),
      ...taught.map(({ classKey }) => classKey),
    ]);
  }
  await recordDecision(write, secretary.key, {
    kind: 'approved',
    membershipKey: request.key,
    role,
    personKey: person.key,
  });
}
