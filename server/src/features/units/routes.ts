import { routes } from '@sunday-school/core';
import { classInView, inOwnClasses } from '../../access/classes';
import { noteDeleted } from '../../db/repeats';
import { requireNoClash } from '../../support/clashes';
import { permitted } from '../../support/refusal';
import type { Feature } from '../feature';
import { createUnit } from './create';
import { editUnit } from './edit';
import { listUnits, ownUnit, readUnit, titleToStore, withLessons } from './records';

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

  serve(routes.createUnit, ({ caller, body, say }) =>
    write(caller, (tx) => createUnit(tx, caller, body, say)),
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

  serve(routes.updateLesson, ({ caller, params: { id }, body, say }) =>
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
      const untitled = body.title === '' && { title: titleToStore(stored.index, [], say) };
      const changes = requireNoClash(stored, { ...body, ...untitled });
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
