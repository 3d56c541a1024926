import { randomUUID } from 'node:crypto';
import { addDays, daysBetween, fold, routes } from '@sunday-school/core';
import { inOwnClasses, ownClass } from '../../access/classes';
import { permitted, Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { addLessons, lessonDay, listUnits, ownUnit, readUnit, withLessons } from './records';

export const units: Feature = ({ serve, write, db }) => {
  serve(routes.listUnits, async ({ caller, query }) => {
    if (query.classId) await ownClass(db, caller, query.classId);
    const { items, nextCursor } = await listUnits(db, caller, query);
    return { items: items.map(({ key: _, ...unit }) => unit), nextCursor };
  });

  serve(routes.getUnit, ({ caller, params }) => readUnit(db, caller, params.id));

  serve(
    routes.createUnit,
    ({ caller, body: { id = randomUUID(), classId, title, startDate, lessonCount }, say }) =>
      write(caller, async (tx) => {
        const { key: classKey } = await ownClass(tx.db, caller, classId);
        const created = await tx.db
          .insertInto('units')
          .values({
            id,
            schoolKey: tx.schoolKey,
            classKey,
            title,
            titleKey: fold(title),
            startDate,
          })
          .onConflict((conflict) => conflict.column('id').doNothing())
          .returning('key')
          .executeTakeFirst();
        if (created)
          await addLessons(
            tx.db,
            created.key,
            { first: 1, last: lessonCount, date: startDate },
            say,
          );
        tx.changed('units', classId);
        return readUnit(tx.db, caller, id);
      }),
  );

  serve(routes.updateUnit, ({ caller, params, body, say }) =>
    write(caller, async (tx) => {
      const unit = await ownUnit(tx.db, caller, params.id);
      const { key } = unit;
      const before = await withLessons(tx.db, unit);
      const { title, startDate, lessonCount } = { ...before, ...body };
      const lost = before.lessons.slice(lessonCount).filter(({ status }) => status === 'done');
      if (lost.length > 0 && !body.dropDoneLessons) {
        throw new Refusal('drops_done_lessons', {
          lessons: lost.map((lesson) => lesson.title).join(', '),
        });
      }
      await tx.db
        .updateTable('units')
        .set({ title, titleKey: fold(title), startDate })
        .where('key', '=', key)
        .execute();
      await tx.db
        .deleteFrom('lessons')
        .where('unitKey', '=', key)
        .where('index', '>', lessonCount)
        .execute();
      const shift = daysBetween(before.startDate, startDate);
      let lastDate = startDate;
      for (const { id, date, status } of before.lessons.slice(0, lessonCount)) {
        lastDate = status === 'planned' ? lessonDay(date, shift) : date;
        if (lastDate !== date)
          await tx.db.updateTable('lessons').set({ date: lastDate }).where('id', '=', id).execute();
      }
      await addLessons(
        tx.db,
        key,
        { first: before.lessonCount + 1, last: lessonCount, date: addDays(lastDate, 7) },
        say,
      );
      tx.changed('units', before.classId);
      return readUnit(tx.db, caller, params.id);
    }),
  );

  serve(routes.deleteUnit, ({ caller, params }) =>
    write(caller, async (tx) => {
      const { key, classId } = await ownUnit(tx.db, caller, params.id);
      await tx.db.deleteFrom('units').where('key', '=', key).execute();
      tx.changed('units', classId);
      return {};
    }),
  );

  serve(routes.updateLesson, ({ caller, params: { id }, body }) =>
    write(caller, async (tx) => {
      const { unitId, classId } = permitted(
        await tx.db
          .selectFrom('lessons')
          .innerJoin('units', 'units.key', 'lessons.unitKey')
          .innerJoin('classes', 'classes.key', 'units.classKey')
          .select(['units.id as unitId', 'classes.id as classId'])
          .where('lessons.id', '=', id)
          .where(inOwnClasses(caller, 'units'))
          .executeTakeFirst(),
      );
      const lesson = await tx.db
        .updateTable('lessons')
        .set({ ...body, id })
        .where('id', '=', id)
        .returning(['id', 'index', 'title', 'date', 'status'])
        .executeTakeFirstOrThrow();
      tx.changed('units', classId);
      return { ...lesson, unitId };
    }),
  );
};
