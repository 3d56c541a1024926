import { routes, type Me, type School } from '@sunday-school/core';
import type { Updateable } from 'kysely';
import type { Member } from '../../access/gate';
import { readInstallation } from '../../db/ledger';
import { wholeList } from '../../db/paging';
import { createOnce } from '../../db/repeats';
import type { Tables } from '../../db/schema';
import type { Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { permitted, Refusal } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import { visitorOf } from '../auth/guesses';
import { preparePasswordStep } from '../auth/newSchoolPassword';
import { readAccount } from '../auth/passwords';
import type { Feature } from '../feature';
import { currentMembership, isOpen, readMembership } from '../members/records';
import { requireRealCurrency } from '../regions/lists';
import { admitSchool, hasHadSchool } from './admission';
import { readFirstSteps } from './firstSteps';
import { foundSchool, readSchool, unusedJoinCode } from './records';

async function editSchool(
  { db, changed }: Write,
  id: string,
  changes: Updateable<Tables['schools']>,
): Promise<void> {
  await db
    .updateTable('schools')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
  changed('school');
}

export const schools: Feature = ({ serve, write, db, connectionOf, settings }) => {
  async function needsOfNewSchool(
    userKey: number,
  ): Promise<Pick<Me, 'needsNewPassword' | 'needsSchoolLink'>> {
    const { linkUsedIn } = await readAccount(db, userKey);
    const isClosed = settings.newSchools === 'byLink' && (await hasHadSchool(db));
    return {
      ...(linkUsedIn && { needsNewPassword: true }),
      ...(isClosed && { needsSchoolLink: { contact: settings.operatorContact ?? null } }),
    };
  }

  serve(routes.getMe, async ({ caller: { userKey, membership } }) => {
    const user = await readUser(db, userKey);
    const { epoch } = await readInstallation(db);
    const needs = membership && isOpen(membership) ? {} : await needsOfNewSchool(userKey);
    if (!membership) return { user, epoch, ...needs, membership: null, school: null };
    const school = await readSchool(db, membership);
    return {
      user,
      epoch,
      ...needs,
      membership: await readMembership(db, membership.schoolKey, membership.id),
      school: membership.status === 'active' ? school : { name: school.name, city: school.city },
    };
  });

  serve(routes.listSchools, async ({ caller }) => wholeList([await readSchool(db, caller)]));

  serve(routes.getFirstSteps, ({ caller }) => readFirstSteps(db, caller.schoolKey));

  serve(routes.createSchool, async ({ caller, body, now, reply }) => {
    const { id, link, newPassword, ...request } = body;
    const { userKey } = caller;
    requireRealCurrency(request.currency);
    const visitor = visitorOf(reply.request);
    const settlePassword = await preparePasswordStep(db, caller, newPassword, visitor);
    const once = (tx: Write, isNew: boolean): Promise<School> =>
      createOnce(
        tx,
        { key: userKey },
        {
          id,
          request,
          insert: async () => isNew,
          read: () => readSchool(tx.db, { schoolKey: tx.schoolKey, role: 'secretary' }),
          replace: (stored) => editSchool(tx, stored.id, request),
        },
      );
    try {
      const schoolKey = await foundSchool(
        connectionOf(caller),
        userKey,
        { ...request, id },
        now,
        async (tx) => {
          await admitSchool(tx, settings, { link, network: visitor.network });
          await once(tx, true);
          await settlePassword(tx);
        },
      );
      return await readSchool(db, { schoolKey, role: 'secretary' });
    } catch (error) {
      // The id may be taken by an earlier try, also by one that was still under way.
      const withId = db
        .selectFrom('schools')
        .select('key as schoolKey')
        .where('id', '=', id ?? '');
      const founded = error instanceof Refusal && (await withId.executeTakeFirst());
      if (!founded) throw error;
      return write({ ...founded, by: caller }, async (tx) => {
        const own = permitted(await currentMembership(tx.db, userKey));
        permitted(
          own.schoolKey === tx.schoolKey && own.status === 'active' && own.role === 'secretary',
        );
        const school = await once(tx, false);
        await settlePassword(tx, own);
        return school;
      });
    }
  });

  const update = (
    member: Member,
    id: string,
    edit: Updateable<Tables['schools']> & { was?: Record<string, unknown> },
  ): Promise<School> =>
    write(member, async (tx) => {
      permitted(id === member.schoolId);
      const stored = await readSchool(tx.db, member);
      if (edit.currency !== stored.currency) requireRealCurrency(edit.currency);
      await editSchool(tx, id, requireNoClash(stored, edit));
      return readSchool(tx.db, member);
    });

  serve(routes.updateSchool, ({ caller, params, body }) => update(caller, params.id, body));

  serve(routes.replaceJoinCode, async ({ caller, params }) =>
    update(caller, params.id, { joinCode: await unusedJoinCode(db) }),
  );
};
