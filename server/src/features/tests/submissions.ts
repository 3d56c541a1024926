import { randomUUID } from 'node:crypto';
import { dayIn, marksIn, routes, scoreOf, type Test } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import { readPage } from '../../db/paging';
import { noteDeleted } from '../../db/repeats';
import { enrolledBetween, keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { requireNoClash } from '../../support/clashes';
import { InvalidInput, permitted, Refusal } from '../../support/refusal';
import type { Feature } from '../feature';
import { readSchool } from '../schools/records';
import { answersIn, ownTest, showSubmission, testInView, type SubmissionRow } from './records';

async function ownSubmission(
  { db, now }: Write,
  member: Member,
  id: string,
): Promise<{ row: SubmissionRow; test: Test }> {
  const { testId, ...row } = permitted(
    await db
      .selectFrom('submissions')
      .innerJoin('tests', 'tests.key', 'submissions.testKey')
      .selectAll('submissions')
      .select('tests.id as testId')
      .where('submissions.id', '=', id)
      .executeTakeFirst(),
  );
  return { row, test: await ownTest(db, member, testId, now) };
}

export const submissions: Feature = ({ serve, write, db }) => {
  serve(routes.submitTest, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const test = await testInView(tx.db, caller, params.id, tx.now, 'student');
      if (test.submission) throw new Refusal('already_submitted');
      if (test.phase !== 'open')
        throw new Refusal(test.phase === 'closed' ? 'test_closed' : 'test_not_open');
      if (body.edition && body.edition !== test.edition) throw new Refusal('test_changed');
      const answers = body.answers.map(({ questionId, choice, text }, index) => {
        const question = test.questions.find(({ id }) => id === questionId);
        if (!question) throw new Refusal('test_changed');
        if (choice !== undefined && choice >= question.options.length) {
          throw new InvalidInput({ [`answers.${index}.choice`]: { key: 'invalid' } });
        }
        return question.kind === 'choice' ? { questionId, choice } : { questionId, text };
      });
      const row = await tx.db
        .insertInto('submissions')
        .values({
          id: randomUUID(),
          testKey: test.key,
          personKey: permitted(caller.personKey),
          membershipKey: caller.key,
          answers: JSON.stringify(answers),
          score: scoreOf(test.questions, answers),
          submittedAt: tx.now,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      tx.changed('results', test.classId);
      tx.changed('inbox', caller.id);
      return showSubmission(row, test);
    }),
  );

  serve(routes.listTestResults, async ({ caller, params, query, now }) => {
    const test = await ownTest(db, caller, params.id, now);
    const { timeZone } = await readSchool(db, caller);
    const [from, to] = [test.opensAt, test.closesAt].map((at) => dayIn(timeZone, Date.parse(at)));
    // Whoever teaches the class is not asked to take its tests.
    const students = db
      .selectFrom('people')
      .select(['key', 'id as personId', 'fullName'])
      .where(
        sql<boolean>`key in (
          select "personKey" from enrollments where "classKey" = ${test.classKey} and ${enrolledBetween(from ?? '', to)}
          except select "personKey" from memberships join "classTeachers" on "membershipKey" = key
            where "classKey" = ${test.classKey}
          union select "personKey" from submissions where "testKey" = ${test.key})`,
      );
    return readPage(students, query, { by: { nameKey: 'text', key: 'number' } }, async (found) => {
      const rows = await db
        .selectFrom('submissions')
        .selectAll()
        .where('testKey', '=', test.key)
        .where(
          keyIn(
            'personKey',
            found.map(({ key }) => key),
          ),
        )
        .execute();
      const byPerson = new Map(rows.map((row) => [row.personKey, showSubmission(row, test)]));
      return found.map(({ key, ...student }) => ({
        ...student,
        submission: byPerson.get(key) ?? null,
      }));
    });
  });

  serve(routes.markSubmission, ({ caller, params, body }) =>
    write(caller, async (tx) => {
      const { row, test } = await ownSubmission(tx, caller, params.id);
      const given = answersIn(row);
      if (!given) throw new Refusal('answers_erased');
      requireNoClash(marksIn(showSubmission(row, test).answers), { ...body.points, was: body.was });
      const replies = new Map(given.map((reply) => [reply.questionId, reply]));
      for (const [questionId, awarded] of Object.entries(body.points)) {
        const question = test.questions.find(({ id }) => id === questionId);
        if (!question || (awarded ?? 0) > question.points) {
          throw new InvalidInput({
            [`points.${questionId}`]: question
              ? { key: 'tooLarge', limit: question.points }
              : { key: 'invalid' },
          });
        }
        replies.set(questionId, {
          ...replies.get(questionId),
          questionId,
          awarded: awarded ?? undefined,
        });
      }
      const answers = [...replies.values()];
      const marked = { answers: JSON.stringify(answers), score: scoreOf(test.questions, answers) };
      await tx.db.updateTable('submissions').set(marked).where('key', '=', row.key).execute();
      tx.changed('tests', test.classId);
      tx.changed('results', test.classId);
      return showSubmission({ ...row, ...marked }, test);
    }),
  );

  serve(routes.voidSubmission, ({ caller, params }) =>
    write(caller, async (tx) => {
      const { row, test } = await ownSubmission(tx, caller, params.id);
      await tx.db.deleteFrom('submissions').where('key', '=', row.key).execute();
      await noteDeleted(tx, row.id);
      tx.changed('tests', test.classId);
      return {};
    }),
  );
};
