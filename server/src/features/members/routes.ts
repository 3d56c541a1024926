import { dayIn, ROLES, routes, type Role } from '@sunday-school/core';
import { refundTry, spendTry } from '../../access/throttle';
import type { Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { permitted, Refusal } from '../../support/refusal';
import { visitorOf } from '../auth/guesses';
import { preparePasswordStep } from '../auth/newSchoolPassword';
import { issuePasswordLink } from '../auth/passwordLinks';
import type { Feature } from '../feature';
import { requirePastBirth } from '../people/records';
import { approve, pendingRequest, readyForLink, unlinkedPerson } from './approval';
import { listDecisions, recordDecision } from '../history/decisions';
import {
  currentMembership,
  isOpen,
  listMembers,
  openMembership,
  ownMembership,
  readMember,
  readMembership,
  type MembershipRow,
} from './records';
import { previewRelink, relink } from './relink';
import { changeMembership, endMembership } from './standing';
import { suggest } from './suggestions';

async function activeMember(
  { db, schoolKey }: Pick<Write, 'db' | 'schoolKey'>,
  id: string,
): Promise<MembershipRow & { userKey: number }> {
  const { userKey, ...member } = await ownMembership(db, schoolKey, id);
  if (member.status !== 'active' || userKey === null) throw new Refusal('not_active');
  return { ...member, userKey };
}

export const members: Feature = ({ serve, write, db }) => {
  serve(routes.joinSchool, async ({ caller, body, now, reply }) => {
    const { code, newPassword, ...request } = body;
    const { userKey } = caller;
    const visitor = visitorOf(reply.request);
    const buckets = { joinAccount: userKey, joinAddress: visitor.network };
    await spendTry(db, buckets, now);
    const school = await db
      .selectFrom('schools')
      .select(['key as schoolKey', 'timeZone'])
      .where('joinCode', '=', code)
      .executeTakeFirst();
    if (!school) throw new Refusal('unknown_code');
    await refundTry(db, buckets);
    requirePastBirth(request.birthDate, dayIn(school.timeZone, now));
    const settlePassword = await preparePasswordStep(db, caller, newPassword, visitor);
    return write({ ...school, by: caller }, async (tx) => {
      const current = await currentMembership(tx.db, userKey);
      const open = current && isOpen(current) && current.schoolKey === tx.schoolKey && current;
      // A request that is sent again, perhaps corrected, takes the place of the one that waits.
      if (open && open.status === 'pending')
        await changeMembership(tx, open, { birthDate: null, note: null, ...request });
      const id = open
        ? open.id
        : await openMembership(tx, userKey, { ...request, status: 'pending' });
      if (!open)
        await spendTry(
          tx.db,
          { requestsOfAccount: userKey, requestsOfAddress: visitor.network },
          now,
        );
      await settlePassword(tx, open || undefined);
      return readMembership(tx.db, tx.schoolKey, id);
    });
  });

  serve(routes.listMemberships, ({ caller, query }) => listMembers(db, caller.schoolKey, query));
  serve(routes.getMembership, ({ caller, params }) => readMember(db, caller.schoolKey, params.id));
  serve(routes.listDecisions, ({ caller, query, say }) =>
    listDecisions(db, caller.schoolKey, query, say),
  );

  serve(routes.countMemberships, async ({ caller }) => {
    const rows = await db
      .selectFrom('memberships')
      .select(['status', 'role', db.fn.countAll<number>().as('count')])
      .where('schoolKey', '=', caller.schoolKey)
      .groupBy(['status', 'role'])
      .execute();
    const byRole = (status: string): Record<Role, number> => {
      const count = (role: Role): number =>
        rows.find((row) => row.status === status && row.role === role)?.count ?? 0;
      return Object.fromEntries(ROLES.map((role) => [role, count(role)])) as Record<Role, number>;
    };
    return { pending: byRole('pending'), active: byRole('active') };
  });

  serve(routes.listSuggestions, ({ caller, params }) => suggest(db, caller, params.id));

  serve(routes.approveMembership, ({ caller, params, body, say }) =>
    write(caller, async (tx) => {
      await approve(tx, caller, await pendingRequest(tx, params.id, say), body);
      return readMember(tx.db, tx.schoolKey, params.id);
    }),
  );

  serve(routes.rejectMembership, ({ caller, params, body, say }) =>
    write(caller, async (tx) => {
      const request = await pendingRequest(tx, params.id, say);
      await changeMembership(tx, request, { status: 'rejected', rejectReason: body.reason });
      await recordDecision(tx, caller.key, {
        kind: 'rejected',
        membershipKey: request.key,
        role: request.role,
      });
      return readMember(tx.db, tx.schoolKey, params.id);
    }),
  );

  serve(routes.previewRelink, async ({ caller, params, query }) => {
    const member = await activeMember({ db, schoolKey: caller.schoolKey }, params.id);
    const person = await unlinkedPerson(db, caller.schoolKey, query.personId, member.id);
    return previewRelink(db, caller, member, person);
  });

  serve(routes.updateMembership, ({ caller, params, body: { restore, keepDetails, ...body } }) =>
    write(caller, async (tx) => {
      const member = await activeMember(tx, params.id);
      const { role, personId } = requireNoClash(
        await readMember(tx.db, tx.schoolKey, params.id),
        body,
      );
      const about = { membershipKey: member.key };
      const person = personId && (await unlinkedPerson(tx.db, tx.schoolKey, personId, member.id));
      if (person && person.key !== member.personKey) {
        await readyForLink(tx, person, { restore, keepDetails }, caller.today);
        await relink(tx, caller, member, person.key);
      }
      if (role && role !== member.role) {
        await changeMembership(tx, member, { role });
        await recordDecision(tx, caller.key, { ...about, kind: 'roleChanged', role });
      }
      return readMember(tx.db, tx.schoolKey, params.id);
    }),
  );

  serve(routes.endMembership, async ({ caller, params }) => {
    const left = await db
      .selectFrom('memberships')
      .select('schoolKey')
      .where('id', '=', params.id)
      .where('userKey', '=', caller.userKey)
      .where('status', '=', 'removed')
      .executeTakeFirst();
    if (left) return readMembership(db, left.schoolKey, params.id);
    const own = permitted(caller.membership);
    permitted(own.id === params.id || (own.status === 'active' && own.role === 'secretary'));
    return write(own, async (tx) => {
      const target = await ownMembership(tx.db, tx.schoolKey, params.id);
      if (target.status === 'rejected') throw new Refusal('membership_ended');
      if (isOpen(target)) await endMembership(tx, target, own.key);
      return readMembership(tx.db, tx.schoolKey, params.id);
    });
  });

  serve(routes.issuePasswordLink, ({ caller, params, origin }) =>
    write(caller, async (tx) => {
      const { key: membershipKey, userKey } = await activeMember(tx, params.id);
      await recordDecision(tx, caller.key, { kind: 'passwordLink', membershipKey });
      return issuePasswordLink(tx.db, { userKey, membershipKey }, origin, tx.now);
    }),
  );
};
