import { routes, type School } from '@sunday-school/core';
import type { Updateable } from 'kysely';
import type { Member } from '../../access/gate';
import { readInstallation } from '../../db/ledger';
import { wholeList } from '../../db/paging';
import { createOnce } from '../../db/repeats';
import type { Tables } from '../../db/schema';
import type { Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { permitted } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import type { Feature } from '../feature';
import { readMembership } from '../members/records';
import { requireRealCurrency } from '../regions/lists';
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

export const schools: Feature = ({ serve, write, db, connection }) => {
  serve(routes.getMe, async ({ caller: { userKey, membership } }) => {
    const user = await readUser(db, userKey);
    const { epoch } = await readInstallation(db);
    if (!membership) return { user, epoch, membership: null, school: null };
    const school = await readSchool(db, membership);
    return {
      user,
      epoch,
      membership: await readMembership(db, membership.schoolKey, membership.id),
      school: membership.status === 'active' ? school : { name: school.name, city: school.city },
    };
  });

  serve(routes.listSchools, async ({ caller }) => wholeList([await readSchool(db, caller)]));

  serve(routes.getFirstSteps, ({ caller }) => readFirstSteps(db, caller.schoolKey));

  serve(routes.createSchool, async ({ caller: { userKey, membership }, body, now }) => {
    const { id, ...request } = body;
    requireRealCurrency(request.currency);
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
    if (
      membership &&
      membership.schoolId === id &&
      membership.status === 'active' &&
      membership.role === 'secretary'
    )
      return write(membership, (tx) => once(tx, false));
    const schoolKey = await foundSchool(connection, userKey, body, now, (tx) => once(tx, true));
    return readSchool(db, { schoolKey, role: 'secretary' });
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
