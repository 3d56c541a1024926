import { routes } from '@sunday-school/core';
import type { Updateable } from 'kysely';
import type { Member } from '../../access/gate';
import { wholeList } from '../../db/paging';
import type { Tables } from '../../db/schema';
import { permitted } from '../../support/refusal';
import { readUser } from '../auth/accounts';
import type { Feature } from '../feature';
import { readMembership } from '../members/records';
import { foundSchool, readSchool, unusedJoinCode } from './records';

export const schools: Feature = ({ serve, write, db, connection }) => {
  serve(routes.getMe, async ({ caller: { userKey, membership } }) => {
    const user = await readUser(db, userKey);
    if (!membership) return { user, membership: null, school: null };
    const school = await readSchool(db, membership);
    return {
      user,
      membership: await readMembership(db, membership.schoolKey, membership.id),
      school: membership.status === 'active' ? school : { name: school.name, city: school.city },
    };
  });

  serve(routes.listSchools, async ({ caller }) => wholeList([await readSchool(db, caller)]));

  serve(routes.createSchool, async ({ caller, body, now }) => {
    const schoolKey = await foundSchool(connection, caller.userKey, body, now);
    return readSchool(db, { schoolKey, role: 'secretary' });
  });

  const update = (
    member: Member,
    id: string,
    change: Updateable<Tables['schools']>,
  ): ReturnType<typeof readSchool> =>
    write(member, async (tx) => {
      permitted(id === member.schoolId);
      await tx.db
        .updateTable('schools')
        .set({ ...change, id })
        .where('key', '=', tx.schoolKey)
        .execute();
      tx.changed('school');
      return readSchool(tx.db, member);
    });

  serve(routes.updateSchool, ({ caller, params, body }) => update(caller, params.id, body));

  serve(routes.replaceJoinCode, async ({ caller, params }) =>
    update(caller, params.id, { joinCode: await unusedJoinCode(db) }),
  );
};
