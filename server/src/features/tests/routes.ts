import { randomUUID } from 'node:crypto';
import { keepsStructure, routes, type Test, type TestSummary } from '@sunday-school/core';
import type { Updateable } from 'kysely';
import { ownClass } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Tables } from '../../db/schema';
import type { Write } from '../../db/write';
import { InvalidInput, Refusal } from '../../support/refusal';
import { openClass } from '../enrollments/enrol';
import type { Feature } from '../feature';
import { questionsFrom, storeQuestions } from './questions';
import { listTests, ownTest, rescore, showTest, withoutKeys, type Keyed } from './records';

type Change = Updateable<Tables['tests']>;

export const tests: Feature = ({ serve, write, db }) => {
  const edit = (
    member: Member,
    id: string,
    change: (test: Keyed<Test>, tx: Write) => Change | Promise<Change>,
  ): Promise<Test> =>
    write(member, async (tx) => {
      const test = await ownTest(tx.db, member, id, tx.now);
      await tx.db
        .updateTable('tests')
        .set(await change(test, tx))
        .where('key', '=', test.key)
        .execute();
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
          ...storeQuestions(questionsFrom(id, test.questions)),
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      tx.changed('tests', test.classId);
      return showTest(tx.db, caller, id, tx.now);
    }),
  );

  serve(routes.updateTest, ({ caller, params, body }) =>
    edit(caller, params.id, async (test, tx) => {
      const opensAt = Date.parse(body.opensAt ?? test.opensAt);
      const closesAt = Date.parse(body.closesAt ?? test.closesAt);
      if (closesAt <= opensAt) throw new InvalidInput({ closesAt: { key: 'endBeforeStart' } });
      const details = { title: body.title, opensAt, closesAt };
      if (!body.questions) return details;
      const questions = questionsFrom(test.id, body.questions, test.questions);
      if (test.submissionCount && !keepsStructure(test.questions, questions))
        throw new Refusal('test_frozen');
      if (test.status !== 'draft' && questions.length === 0) throw new Refusal('test_empty');
      await rescore(tx.db, test.key, questions);
      return { ...details, ...storeQuestions(questions) };
    }),
  );

  serve(routes.publishTest, ({ caller, params }) =>
    edit(caller, params.id, async (test, tx) => {
      await openClass(tx.db, caller, test.classId);
      if (test.questions.length === 0) throw new Refusal('test_empty');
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
