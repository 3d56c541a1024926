import { keepsStructure, routes, type Test, type TestSummary } from '@sunday-school/core';
import { sql, type Updateable } from 'kysely';
import { classInView } from '../../access/classes';
import type { Member } from '../../access/gate';
import { noteDeleted } from '../../db/repeats';
import type { Tables } from '../../db/schema';
import type { Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { InvalidInput, Refusal } from '../../support/refusal';
import { createForClasses } from '../copies/createForClasses';
import { openClass } from '../enrollments/enrol';
import type { Feature } from '../feature';
import { draftCopiesOf, publishDrafts } from './copies';
import { questionsFrom, storeQuestions } from './questions';
import {
  isStaffView,
  listTests,
  ownTest,
  rescore,
  showTest,
  withoutKeys,
  type Keyed,
} from './records';

type Change = Updateable<Tables['tests']>;

async function requirePublishable({ db }: Write, member: Member, test: Test): Promise<void> {
  await openClass(db, member, test.classId);
  if (test.questions.length === 0) throw new Refusal('test_empty');
}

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
    if (query.classId) await classInView(db, caller, query.classId, query.as);
    const { items, nextCursor } = await listTests(db, caller, query, now);
    return { items: items.map(withoutKeys<TestSummary>), nextCursor };
  });

  serve(routes.getTest, async ({ caller, params, query, now }) => {
    const test = await showTest(db, caller, params.id, now, query.as);
    if (!isStaffView(test)) return test;
    return { ...test, draftCopies: await draftCopiesOf(db, caller, test) };
  });

  serve(routes.createTest, ({ caller, body }) =>
    write(caller, (tx) => {
      const questions = questionsFrom('', body.questions);
      const [opensAt, closesAt] = [Date.parse(body.opensAt), Date.parse(body.closesAt)];
      return createForClasses(tx, caller, {
        table: 'tests',
        body,
        isDouble: sql`title = ${body.title} and status <> 'closed'
          and "opensAt" < ${closesAt} and "closesAt" > ${opensAt}`,
        read: (id) => showTest(tx.db, caller, id, tx.now, 'staff'),
        insert: (id, classKey) =>
          tx.db
            .insertInto('tests')
            .values({
              id,
              schoolKey: tx.schoolKey,
              classKey,
              title: body.title,
              status: 'draft',
              opensAt,
              closesAt,
              ...storeQuestions(questions.map((question) => ({ ...question, testId: id }))),
            })
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returning('key')
            .executeTakeFirst(),
        isOut: ({ status }) => status !== 'draft',
      });
    }),
  );

  serve(routes.updateTest, ({ caller, params, body }) =>
    edit(caller, params.id, async (test, tx) => {
      const questions = body.questions && questionsFrom(test.id, body.questions, test.questions);
      // Questions are compared as they would be stored, so that a repeated edit is no clash.
      requireNoClash(withoutKeys<Test>(test), { ...body, ...(questions && { questions }) });
      const opensAt = Date.parse(body.opensAt ?? test.opensAt);
      const closesAt = Date.parse(body.closesAt ?? test.closesAt);
      if (closesAt <= opensAt) throw new InvalidInput({ closesAt: { key: 'endBeforeStart' } });
      const details = { title: body.title, opensAt, closesAt };
      if (!questions) return details;
      if (test.submissionCount && !keepsStructure(test.questions, questions))
        throw new Refusal('test_frozen');
      if (test.status !== 'draft' && questions.length === 0) throw new Refusal('test_empty');
      await rescore(tx.db, test.key, questions);
      return { ...details, ...storeQuestions(questions) };
    }),
  );

  serve(routes.publishTest, ({ caller, params }) =>
    edit(caller, params.id, async (test, tx) => {
      await requirePublishable(tx, caller, test);
      return { status: 'published' };
    }),
  );

  serve(routes.publishTestCopies, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const test = await ownTest(tx.db, caller, params.id, tx.now);
      await requirePublishable(tx, caller, test);
      await publishDrafts(tx, caller, test, body.copyIds);
      return showTest(tx.db, caller, test.id, tx.now);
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
      await noteDeleted(tx, test.id);
      tx.changed('tests', test.classId);
      return {};
    }),
  );
};
