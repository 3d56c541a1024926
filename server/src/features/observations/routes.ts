import { randomUUID } from 'node:crypto';
import { routes, type Observation } from '@sunday-school/core';
import { inOwnClasses, ownClass } from '../../access/classes';
import type { Member } from '../../access/gate';
import { ownPerson } from '../../access/people';
import type { Db } from '../../db/schema';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';
import { deleteObservation, editObservation } from './edits';
import {
  addObservation,
  findObservation,
  listObservations,
  listObservationsAbout,
  mayChange,
} from './records';

/** An observation that the member may edit or delete. */
async function ownObservation(db: Db, member: Member, id: string): Promise<Observation> {
  const { saveId, ...klass } = permitted(
    await db
      .selectFrom('observations')
      .innerJoin('classes', 'classes.key', 'observations.classKey')
      .select(['saveId', 'classes.key', 'classes.id'])
      .where('observations.id', '=', id)
      .where(inOwnClasses(member, 'observations'))
      .executeTakeFirst(),
  );
  const stored = permitted(await findObservation(db, klass, saveId));
  return permitted(mayChange(member, stored) && stored);
}

export const observations: Feature = ({ serve, write, db }) => {
  serve(routes.listObservations, async ({ caller, params, query }) =>
    listObservations(db, await ownClass(db, caller, params.id), query),
  );

  serve(routes.listPersonObservations, async ({ caller, params, query }) => {
    const { key } = await ownPerson(db, caller.schoolKey, params.id);
    return listObservationsAbout(db, caller, key, query);
  });

  serve(routes.addObservation, ({ caller, params, body: { saveId = randomUUID(), ...fields } }) =>
    write(caller, async (tx) => {
      const klass = await ownClass(tx.db, caller, params.id);
      await addObservation(tx, caller, klass, { ...fields, saveId });
      return { ...(await findObservation(tx.db, klass, saveId)), saveId };
    }),
  );

  serve(routes.updateObservation, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const stored = await ownObservation(tx.db, caller, params.id);
      const receipt = await editObservation(tx, caller, stored, body);
      return { ...(await ownObservation(tx.db, caller, params.id)), receipt };
    }),
  );

  serve(routes.deleteObservation, ({ caller, params }) =>
    write(caller, async (tx) => {
      const stored = await ownObservation(tx.db, caller, params.id);
      return { receipt: await deleteObservation(tx, caller, stored) };
    }),
  );
};
