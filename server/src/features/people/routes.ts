import { routes } from '@sunday-school/core';
import { ownClasses } from '../../access/classes';
import { ownPerson, requireUnerased } from '../../access/people';
import { wholeList } from '../../db/paging';
import { createOnce } from '../../db/repeats';
import { requireNoClash } from '../../support/clashes';
import type { Feature } from '../feature';
import { recordDecision } from '../history/decisions';
import { attendanceOf, listMarks } from './attendance';
import { editPersonAs } from './edit';
import { callOffErasure, dueErasures, eraseIfDue, erasePerson, listErasures } from './erasure';
import { accountsOf, findMatches } from './matches';
import { countMoved, droppedBy, mergePeople, planMerge } from './merge';
import { insertPerson, readPerson, showPerson } from './records';
import { listPeople } from './search';

const HOURLY = '7 * * * *';

export const people: Feature = ({ serve, write, every, db, connection }) => {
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

  serve(routes.listPersonMarks, async ({ caller, params, query }) =>
    listMarks(db, caller, (await ownPerson(db, caller.schoolKey, params.id)).key, query),
  );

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
      dropped: droppedBy(plan),
      classNames: plan.classes.map(({ name }) => name),
      movesAccount: plan.movesAccount,
    };
  });

  serve(routes.mergePeople, ({ caller, params, body: { intoPersonId, keepDetails, ...chosen } }) =>
    write(caller, async (tx) => {
      const { id } = await ownPerson(tx.db, tx.schoolKey, params.id);
      const isRepeat = id !== params.id && id === intoPersonId;
      if (!isRepeat) {
        const plan = await planMerge(tx.db, caller, params.id, intoPersonId);
        await mergePeople(tx, caller, plan, { keepDetails });
      }
      if (chosen.birthDate || chosen.phone) await editPersonAs(tx, caller, intoPersonId, chosen);
      return readPerson(tx.db, caller, intoPersonId);
    }),
  );

  serve(routes.erasePerson, async ({ caller, params, language }) => {
    const erased = await write(caller, async (tx) => {
      const person = await ownPerson(tx.db, tx.schoolKey, params.id);
      if (!person.erased) {
        await erasePerson(tx, person, language);
        await recordDecision(tx, caller.key, { kind: 'erased', personKey: person.key });
      }
      return readPerson(tx.db, caller, person.id);
    });
    await connection.forgetDeleted?.();
    return erased;
  });

  serve(routes.listErasures, async ({ caller }) => wholeList(await listErasures(db, caller)));

  serve(routes.callOffErasure, ({ caller, params }) =>
    write(caller, async (tx) => {
      const person = await ownPerson(tx.db, tx.schoolKey, params.id);
      requireUnerased(person);
      if (person.eraseAt !== null) {
        await callOffErasure(tx, person);
        await recordDecision(tx, caller.key, { kind: 'erasureCalledOff', personKey: person.key });
      }
      return readPerson(tx.db, caller, person.id);
    }),
  );

  every(HOURLY, 'erasePeople', async (now) => {
    for (const due of await dueErasures(db, now)) {
      if (await write(due, (tx) => eraseIfDue(tx, due.key))) await connection.forgetDeleted?.();
    }
  });
};
