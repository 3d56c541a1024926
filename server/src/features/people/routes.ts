import { routes } from '@sunday-school/core';
import { ownClasses } from '../../access/classes';
import { ownPerson } from '../../access/people';
import { wholeList } from '../../db/paging';
import { createOnce, forgetRequests } from '../../db/repeats';
import { requireNoClash } from '../../support/clashes';
import { erasePerson } from '../account/erase';
import type { Feature } from '../feature';
import { recordDecision } from '../members/decisions';
import { attendanceOf } from '../reports/person';
import { editPersonAs } from './edit';
import { accountsOf, findMatches } from './matches';
import { countMoved, mergePeople, planMerge } from './merge';
import { insertPerson, readPerson, showPerson } from './records';
import { listPeople } from './search';

export const people: Feature = ({ serve, write, db }) => {
  serve(routes.listPeople, ({ caller, query }) => listPeople(db, caller, query));

  serve(routes.listSimilarPeople, async ({ caller, query }) =>
    wholeList(await findMatches(db, caller, query)),
  );

  serve(routes.getPerson, async ({ caller, params }) => {
    const row = await ownPerson(db, caller.schoolKey, params.id);
    const { hasAccount, account } = (await accountsOf(db, caller, [row.key]))(row.key);
    const visible = new Set((await ownClasses(db, caller)).map(({ id }) => id));
    const classes = await attendanceOf(db, row.key, caller.today);
    return {
      ...showPerson(caller, row, hasAccount),
      account,
      classes: classes.filter(({ classId }) => visible.has(classId)),
    };
  });

  serve(routes.createPerson, ({ caller, body: { id, ...request } }) =>
    write(caller, (tx) =>
      createOnce(tx, caller, {
        id,
        request,
        read: (id) => readPerson(tx.db, caller, id),
        insert: (id) => insertPerson(tx, id, request, caller.today),
        replace: ({ id }) =>
          editPersonAs(tx, caller, id, { birthDate: null, phone: null, ...request }),
      }),
    ),
  );

  serve(routes.updatePerson, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const stored = await readPerson(tx.db, caller, params.id);
      await editPersonAs(tx, caller, stored.id, requireNoClash(stored, body));
      return readPerson(tx.db, caller, stored.id);
    }),
  );

  serve(routes.previewMerge, async ({ caller, params, query }) => {
    const plan = await planMerge(db, caller, params.id, query.intoPersonId);
    return {
      ...(await countMoved(db, plan)),
      survivor: showPerson(caller, { ...plan.survivor, ...plan.details }, plan.hasAccount),
      classNames: plan.classes.map(({ name }) => name),
      movesAccount: plan.movesAccount,
    };
  });

  serve(routes.mergePeople, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const { id } = await ownPerson(tx.db, tx.schoolKey, params.id);
      const isRepeat = id !== params.id && id === body.intoPersonId;
      if (!isRepeat)
        await mergePeople(tx, caller, await planMerge(tx.db, caller, params.id, body.intoPersonId));
      return readPerson(tx.db, caller, body.intoPersonId);
    }),
  );

  serve(routes.erasePerson, ({ caller, params, say }) =>
    write(caller, async (tx) => {
      const person = await ownPerson(tx.db, tx.schoolKey, params.id);
      await erasePerson(tx, person, say('term.removedPerson'), caller.today);
      await forgetRequests(tx, person.id);
      await recordDecision(tx, caller.key, { kind: 'erased', personKey: person.key });
      return readPerson(tx.db, caller, person.id);
    }),
  );
};
