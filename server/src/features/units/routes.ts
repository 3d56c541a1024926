import { fold, routes } from '@sunday-school/core';
import { classInView, inOwnClasses, ownClass } from '../../access/classes';
import { createOnce, noteDeleted } from '../../db/repeats';
import { requireNoClash } from '../../support/clashes';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';
import { editUnit } from './edit';
import { addLessons, listUnits, ownUnit, readUnit, withLessons } from './records';

export const units: Feature = ({ serve, write, db }) => {
  serve(routes.listUnits, async ({ caller, query }) => {
    if (query.classId) await classInView(db, caller, query.classId, query.as);
    const { items, nextCursor } = await listUnits(db, caller, query);
    return { items: items.map(({ key: _, ...unit }) => unit), nextCursor };
  });

  serve(routes.getUnit, async ({ caller, params }) => {
    const { items } = await listUnits(db, caller, { id: params.id, limit: 1 });
    return withLessons(db, permitted(items[0]));
  });

  serve(routes.createUnit, ({ caller, body: { id, ...request }, say }) =>
    write(caller, async (tx) => {
      const { classId, title, startDate, lessonCount } = request;
      const { key: classKey } = await ownClass(tx.db, caller, classId);
      const columns = {
        schoolKey: tx.schoolKey,
        classKey,
        title,
        titleKey: fold(title),
        startDate,
      };
      async function insert(id: string): Promise<unknown> {
        const created = await tx.db
          .insertInto('units')
          .values({ id, ...columns })
          .onConflict((conflict) => conflict.column('id').doNothing())
          .returning('key')
          .executeTakeFirst();
        const lessons = { first: 1, last: lessonCount, date: startDate };
        if (created) await addLessons(tx.db, created.key, lessons, say);
        return created;
      }
      tx.changed('units', classId);
      return createOnce(tx, caller, {
        id,
        request,
        insert,
        read: (id) => readUnit(tx.db, caller, id),
        async replace(stored) {
          await tx.db.deleteFrom('units').where('id', '=', stored.id).execute();
          tx.changed('units', stored.classId);
          await insert(stored.id);
        },
      });
    }),
  );

  serve(routes.updateUnit, ({ caller, params, body, say }) =>
    write(caller, async (tx) => {
      const unit = await ownUnit(tx.db, caller, params.id);
      const stored = await withLessons(tx.db, unit);
      await editUnit(tx, unit.key, stored, requireNoClash(stored, body), say);
      return readUnit(tx.db, caller, params.id);
    }),
  );

  serve(routes.deleteUnit, ({ caller, params }) =>
    write(caller, async (tx) => {
      const { id, classId, lessons } = await readUnit(tx.db, caller, params.id);
      await tx.db.deleteFrom('units').where('id', '=', id).execute();
      await noteDeleted(tx, id, ...lessons.map((lesson) => lesson.id));
      tx.changed('units', classId);
      return {};
    }),
  );

  serve(routes.updateLesson, ({ caller, params: { id }, body }) =>
    write(caller, async (tx) => {
      const { classId, ...stored } = permitted(
        await tx.db
          .selectFrom('lessons')
          .innerJoin('units', 'units.key', 'lessons.unitKey')
          .innerJoin('classes', 'classes.key', 'units.classKey')
          .select(['lessons.id', 'index', 'lessons.title', 'date', 'status'])
          .select(['units.id as unitId', 'classes.id as classId'])
          .where('lessons.id', '=', id)
          .where(inOwnClasses(caller, 'units'))
          .executeTakeFirst(),
      );
      const changes = requireNoClash(stored, body);
      await tx.db
        .updateTable('lessons')
        .set({ ...changes, id })
        .where('id', '=', id)
        .execute();
      tx.changed('units', classId);
      return { ...stored, ...changes };
    }),
  );
};
