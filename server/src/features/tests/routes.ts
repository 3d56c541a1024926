import { randomUUID } from 'node:crypto';
import { routes, type Test, type TestSummary } from '@sunday-school/core';
import type { Updateable } from 'kysely';
import { ownClass } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Tables } from '../../db/schema';
import { InvalidInput, Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { listTests, ownTest, showTest, storeQuestions, withoutKeys } from './records';

export const tests: Feature = ({ serve, write, db }) => {
  const edit = (
    member: Member,
    id: string,
    change: (test: Test) => Updateable<Tables['tests']>,
  ): Promise<Test> =>
    write(member, async (tx) => {
      const test = await ownTest(tx.db, member, id, tx.now);
      await tx.db.updateTable('tests').set(change(test)).where('key', '=', test.key).execute();
      tx.changed('tests', test.classId);
      return showTest(tx.db, member, id, tx.now);
    });

  serve(routes.listTests, async ({ caller, query, now }) => {
    if (query.classId) await ownClass(db, caller, query.classId);
    const { items, nextCursor } = await listTests(db, caller, query, now);
    return { items: items.map(withoutKeys<TestSummary>), nextCursor };
  });

  serve(routes.getTest, ({ caller, params, now }) => showTest(db, caller, params.id, now));

  serve(routes.createTest, ({ caller, body: { id = randomUUID(), ...test } }) =>
    write(caller, async (tx) => {
      const { key: classKey } = await ownClass(tx.db, caller, test.classId);
      await tx.db
        .insertInto('tests')
        .values({
          id,
          schoolKey: tx.schoolKey,
          classKey,
          title: test.title,
          opensAt: Date.parse(test.opensAt),
          closesAt: Date.parse(test.closesAt),
          status: 'draft',
          ...storeQuestions(id, test.questions),
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      tx.changed('tests', test.classId);
      return showTest(tx.db, caller, id, tx.now);
    }),
  );

  serve(routes.updateTest, ({ caller, params, body }) =>
    edit(caller, params.id, (test) => {
      const opensAt = Date.parse(body.opensAt ?? test.opensAt);
      const closesAt = Date.parse(body.closesAt ?? test.closesAt);
      if (closesAt <= opensAt) throw new InvalidInput({ closesAt: { key: 'endBeforeStart' } });
      const stored = body.questions && storeQuestions(test.id, body.questions, test.questions);
      if (stored && stored.questions !== JSON.stringify(test.questions)) {
        if (test.submissionCount) throw new Refusal('test_frozen');
        if (test.status !== 'draft' && body.questions?.length === 0)
          throw new Refusal('test_empty');
      }
      return { title: body.title, opensAt, closesAt, ...stored };
    }),
  );

  serve(routes.publishTest, ({ caller, params }) =>
    edit(caller, params.id, ({ questions }) => {
      if (questions.length === 0) throw new Refusal('test_empty');
      return { status: 'published' };
    }),
  );

  serve(routes.closeTest, ({ caller, params }) =>
    edit(caller, params.id, ({ status }) => {
      if (status === 'draft') throw new Refusal('test_draft');
      return { status: 'closed' };
    }),
  );

  serve(routes.deleteTest, ({ caller, params }) =>
    write(caller, async (tx) => {
      const test = await ownTest(tx.db, caller, params.id, tx.now);
      if (test.submissionCount) throw new Refusal('test_frozen');
      await tx.db.deleteFrom('tests').where('key', '=', test.key).execute();
      tx.changed('tests', test.classId);
      return {};
    }),
  );
};
