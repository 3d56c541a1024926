import { randomUUID } from 'node:crypto';
import { holds, LEADERS, routes, type Observation, type Page } from '@sunday-school/core';
import { inOwnClasses, ownClass, type ClassRef } from '../../access/classes';
import { ownPerson } from '../../access/people';
import { readPage, type PageRequest } from '../../db/paging';
import { noteDeleted } from '../../db/repeats';
import type { Db } from '../../db/schema';
import { memberName, membershipId } from '../../db/sql';
import { firstTime } from '../../db/write';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';

function listObservations(
  db: Db,
  klass: ClassRef,
  page: PageRequest,
  saveId?: string,
): Promise<Page<Observation>> {
  let rows = db
    .selectFrom('observations')
    .leftJoin('people', 'people.key', 'observations.personKey')
    .select([
      'observations.id',
      'saveId',
      'date',
      'text',
      'people.id as personId',
      'fullName as personName',
    ])
    .select([membershipId('authorKey').as('authorId'), memberName('authorKey').as('authorName')])
    .where('classKey', '=', klass.key);
  if (saveId) rows = rows.where('saveId', '=', saveId);
  const order = { by: { date: 'text', 'observations.key': 'number' }, descending: true } as const;
  return readPage(rows, page, order, (found) =>
    found.map((row) => ({ ...row, classId: klass.id })),
  );
}

export const observations: Feature = ({ serve, write, db }) => {
  serve(routes.listObservations, async ({ caller, params, query }) =>
    listObservations(db, await ownClass(db, caller, params.id), query),
  );

  serve(
    routes.addObservation,
    ({ caller, params, body: { saveId = randomUUID(), personId, date, text } }) =>
      write(caller, async (tx) => {
        const klass = await ownClass(tx.db, caller, params.id);
        if (await firstTime(tx, saveId)) {
          const person = personId ? await ownPerson(tx.db, tx.schoolKey, personId) : undefined;
          await tx.db
            .insertInto('observations')
            .values({
              id: randomUUID(),
              schoolKey: tx.schoolKey,
              classKey: klass.key,
              personKey: person?.key,
              authorKey: caller.key,
              saveId,
              date,
              text,
            })
            .execute();
          tx.changed('observations', klass.id);
        }
        const { items } = await listObservations(tx.db, klass, { limit: 1 }, saveId);
        return { ...items[0], saveId };
      }),
  );

  serve(routes.deleteObservation, ({ caller, params }) =>
    write(caller, async (tx) => {
      const { key, authorKey, classId } = permitted(
        await tx.db
          .selectFrom('observations')
          .innerJoin('classes', 'classes.key', 'observations.classKey')
          .select(['observations.key', 'authorKey', 'classes.id as classId'])
          .where('observations.id', '=', params.id)
          .where(inOwnClasses(caller, 'observations'))
          .executeTakeFirst(),
      );
      permitted(authorKey === caller.key || holds(caller.role, LEADERS));
      await tx.db.deleteFrom('observations').where('key', '=', key).execute();
      await noteDeleted(tx, params.id);
      tx.changed('observations', classId);
      return {};
    }),
  );
};
