import { randomUUID } from 'node:crypto';
import { fold, holds, LEADERS, routes, STAFF } from '@sunday-school/core';
import { inOwnClasses, ownClass } from '../../access/classes';
import { readPage } from '../../db/paging';
import { matchesWords } from '../../db/sql';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';
import { addClass, readClass, setTeachers, showClasses } from './records';

export const classes: Feature = ({ serve, write, db }) => {
  serve(routes.listClasses, ({ caller, query }) => {
    let rows = db
      .selectFrom('classes')
      .selectAll()
      .where(inOwnClasses(caller, 'classes'))
      .where(matchesWords('nameKey', query.q));
    if (query.archived !== 'any') {
      rows = rows.where('archivedOn', query.archived === 'true' ? 'is not' : 'is', null);
    }
    const order = { by: { nameKey: 'text', key: 'number' } } as const;
    return readPage(rows, query, order, (found) => showClasses(db, caller, found));
  });

  serve(routes.getClass, ({ caller, params }) => readClass(db, caller, params.id));

  serve(
    routes.createClass,
    ({ caller, body: { id = randomUUID(), teacherMembershipIds = [], ...details } }) =>
      write(caller, async (tx) => {
        const leads = holds(caller.role, LEADERS);
        permitted(leads || teacherMembershipIds.every((teacher) => teacher === caller.id));
        const created = await addClass(tx, { id, ...details });
        if (created) await setTeachers(tx, created.key, leads ? teacherMembershipIds : [caller.id]);
        return readClass(tx.db, caller, id);
      }),
  );

  serve(
    routes.updateClass,
    ({ caller, params, body: { teacherMembershipIds, archived, ...details } }) =>
      write(caller, async (tx) => {
        const { key, name, archivedOn } = await ownClass(tx.db, caller, params.id);
        if (teacherMembershipIds && holds(caller.role, LEADERS)) {
          await setTeachers(tx, key, teacherMembershipIds);
        } else if (teacherMembershipIds) {
          const present = (await readClass(tx.db, caller, params.id)).teacherMembershipIds;
          permitted(present.toSorted().join() === teacherMembershipIds.toSorted().join());
        }
        await tx.db
          .updateTable('classes')
          .set({
            ...details,
            nameKey: fold(details.name ?? name),
            archivedOn: (archived ?? archivedOn) ? (archivedOn ?? caller.today) : null,
          })
          .where('key', '=', key)
          .execute();
        tx.changed('classes');
        return readClass(tx.db, caller, params.id);
      }),
  );

  serve(routes.listStaff, ({ caller, query }) => {
    const staff = db
      .selectFrom('memberships')
      .innerJoin('users', 'users.key', 'memberships.userKey')
      .select(['memberships.id', 'displayName as name', 'role'])
      .where('schoolKey', '=', caller.schoolKey)
      .where('status', '=', 'active')
      .where('role', 'in', STAFF);
    const order = { by: { searchKey: 'text', 'memberships.key': 'number' } } as const;
    return readPage(staff, query, order, (rows) => rows);
  });
};
