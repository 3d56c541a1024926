import { holds, LEADERS, routes, STAFF } from '@sunday-school/core';
import { inView } from '../../access/classes';
import { readPage } from '../../db/paging';
import { createOnce } from '../../db/repeats';
import { matchesWords } from '../../db/sql';
import { requireNoClash } from '../../support/clashes';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';
import { addClass, editClass, readClass, setTeachers, showClasses, viewClass } from './records';

export const classes: Feature = ({ serve, write, db }) => {
  serve(routes.listClasses, ({ caller, query }) => {
    let rows = db
      .selectFrom('classes')
      .selectAll()
      .where(inView(caller, 'classes', holds(caller.role, STAFF) ? 'staff' : 'student'))
      .where(matchesWords('nameKey', query.q));
    if (query.archived !== 'any') {
      rows = rows.where('archivedOn', query.archived === 'true' ? 'is not' : 'is', null);
    }
    const order = { by: { nameKey: 'text', key: 'number' } } as const;
    return readPage(rows, query, order, (found) =>
      showClasses(db, caller, found, holds(caller.role, STAFF)),
    );
  });

  serve(routes.getClass, ({ caller, params, query }) => viewClass(db, caller, params.id, query.as));

  serve(
    routes.createClass,
    ({ caller, body: { id, teacherMembershipIds: named = [], ...details } }) =>
      write(caller, (tx) => {
        const leads = holds(caller.role, LEADERS);
        permitted(leads || named.every((teacher) => teacher === caller.id));
        const request = { ...details, teacherMembershipIds: leads ? named : [caller.id] };
        return createOnce(tx, caller, {
          id,
          request,
          read: (id) => readClass(tx.db, caller, id),
          async insert(id) {
            const created = await addClass(tx, { id, ...details });
            if (created) await setTeachers(tx, created.key, request.teacherMembershipIds);
            return created;
          },
          replace: (stored) => editClass(tx, caller, stored, { room: null, ...request }),
        });
      }),
  );

  serve(routes.updateClass, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const stored = await readClass(tx.db, caller, params.id);
      await editClass(tx, caller, stored, requireNoClash(stored, body));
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
