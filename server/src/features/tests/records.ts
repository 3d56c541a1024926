import {
  markOf,
  phaseOf,
  scoreOf,
  toInstant,
  type Page,
  type Submission,
  type Test,
  type TestOutcome,
  type TestQuestion,
  type TestSummary,
  type View,
} from '@sunday-school/core';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import { inAttendedClasses, inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db, Tables } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { permitted } from '../../support/refusal';
import { keyHeldUntil } from './heldKey';
import { editionOf } from './questions';

export type SubmissionRow = Selectable<Tables['submissions']>;

function showOutcome(row: SubmissionRow, test: { id: string; maxScore: number }): TestOutcome {
  return {
    id: row.id,
    testId: test.id,
    submittedAt: toInstant(row.submittedAt),
    score: row.score,
    maxScore: test.maxScore,
    // Erased answers have no score, and nothing left to mark.
    graded: row.score !== null || row.answers === null,
  };
}

export const answersIn = (row: Pick<SubmissionRow, 'answers'>): Submission['answers'] =>
  JSON.parse(row.answers ?? 'null') as Submission['answers'];

/** A mark is stored as given, and shown as it counts: the question's points may have been lowered. */
export function showSubmission(
  row: SubmissionRow,
  test: Pick<Test, 'id' | 'maxScore' | 'questions'>,
): Submission {
  const answers = answersIn(row)?.map((reply) => {
    const question = test.questions.find(({ id }) => id === reply.questionId);
    if (!question || reply.awarded === undefined) return reply;
    return { ...reply, awarded: markOf(question, reply) ?? undefined };
  });
  return { ...showOutcome(row, test), answers: answers ?? null };
}

/** By person, so that rejoining gives no second try; by membership, so that relinking gives none. */
export const madeBy = (member: Member): Expression<SqlBool> =>
  sql`(submissions."personKey" = ${member.personKey} or submissions."membershipKey" = ${member.key})`;

/** The tests of the classes that a member attends today, and any other that they took. */
const setFor = (student: Member): Expression<SqlBool> =>
  sql`tests."schoolKey" = ${student.schoolKey} and tests.status <> 'draft' and (
    ${inAttendedClasses(student, 'tests', student.today)}
    or tests.key in (select "testKey" from submissions where ${madeBy(student)}))`;

export type Keyed<T> = T & { key: number; classKey: number };

export function listTests(
  db: Db,
  member: Member,
  { id, classId, as, ...page }: PageRequest & { id?: string; classId?: string; as?: View },
  now: number,
): Promise<Page<Keyed<TestSummary>>> {
  const runs =
    as === 'student' ? sql<SqlBool>`1 = 0` : sql<SqlBool>`${inOwnClasses(member, 'tests')}`;
  const takes = as === 'staff' ? sql<SqlBool>`1 = 0` : sql<SqlBool>`(${setFor(member)})`;
  let rows = db
    .selectFrom('tests')
    .innerJoin('classes', 'classes.key', 'tests.classKey')
    .select(['tests.key', 'tests.id', 'title', 'opensAt', 'closesAt', 'status', 'maxScore'])
    .select(['classKey', 'classes.id as classId', 'name as className', 'archivedOn'])
    .select(
      sql<number>`(select count(*) from submissions where "testKey" = tests.key)`.as(
        'submissionCount',
      ),
    )
    .select([runs.as('isStaff'), takes.as('isStudent')])
    .where('tests.schoolKey', '=', member.schoolKey)
    .where((eb) => eb.or([runs, takes]));
  if (id) rows = rows.where('tests.id', '=', id);
  if (classId) rows = rows.where('classes.id', '=', classId);
  const order = { by: { opensAt: 'number', 'tests.key': 'number' }, descending: true } as const;
  return readPage(rows, page, order, async (found) => {
    const own = await db
      .selectFrom('submissions')
      .selectAll()
      .where(
        keyIn(
          'testKey',
          found.flatMap(({ key, isStudent }) => (isStudent ? key : [])),
        ),
      )
      .where(madeBy(member))
      .execute();
    return found.map(({ submissionCount, archivedOn, isStaff, isStudent, ...test }) => {
      const submission = own.find(({ testKey }) => testKey === test.key);
      return {
        ...test,
        opensAt: toInstant(test.opensAt),
        closesAt: toInstant(test.closesAt),
        phase: archivedOn && test.status !== 'draft' ? 'closed' : phaseOf(test, now),
        ...(isStudent ? { submission: submission ? showOutcome(submission, test) : null } : {}),
        ...(isStaff ? { submissionCount } : {}),
      };
    });
  });
}

/** A test with its answer key. Pass it through `showTest` before it leaves the server. */
export async function testInView(
  db: Db,
  member: Member,
  id: string,
  now: number,
  as?: View,
): Promise<Keyed<Test>> {
  const { submission, ...summary } = permitted(
    (await listTests(db, member, { id, as, limit: 1 }, now)).items[0],
  );
  const stored = await db
    .selectFrom('tests')
    .select('questions')
    .where('key', '=', summary.key)
    .executeTakeFirstOrThrow();
  const questions = JSON.parse(stored.questions) as TestQuestion[];
  const test = { ...summary, questions, edition: editionOf(questions) };
  if (!submission) return { ...test, submission };
  const row = await db
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', submission.id)
    .executeTakeFirst();
  return { ...test, submission: row ? showSubmission(row, test) : null };
}

export const ownTest = (db: Db, member: Member, id: string, now: number): Promise<Keyed<Test>> =>
  testInView(db, member, id, now, 'staff');

export async function rescore(db: Db, testKey: number, questions: TestQuestion[]): Promise<void> {
  const rows = await db
    .selectFrom('submissions')
    .selectAll()
    .where('testKey', '=', testKey)
    .execute();
  for (const row of rows) {
    const answers = answersIn(row);
    const score = answers && scoreOf(questions, answers);
    if (score !== row.score)
      await db.updateTable('submissions').set({ score }).where('key', '=', row.key).execute();
  }
}

export function withoutKeys<T>({
  key: _,
  classKey: __,
  ...test
}: Keyed<T>): Omit<Keyed<T>, 'key' | 'classKey'> {
  return test;
}

export const isStaffView = (test: Test): boolean => test.submissionCount !== undefined;

export async function showTest(
  db: Db,
  member: Member,
  id: string,
  now: number,
  as?: View,
): Promise<Test> {
  const test = withoutKeys<Test>(await testInView(db, member, id, now, as));
  if (isStaffView(test)) return test;
  const [opensAt, closesAt] = [Date.parse(test.opensAt), Date.parse(test.closesAt)];
  if (now < opensAt) return { ...test, questions: [] };
  // Archiving a class can be undone without a word about the key, so it does not show the key.
  const isClosed = phaseOf({ ...test, opensAt, closesAt }, now) === 'closed';
  const held = await keyHeldUntil(db, member, test, isClosed ? now : closesAt + 1);
  if (isClosed && !held) return test;
  const questions = test.questions.map(({ correctIndex: _, ...question }) => question);
  return held ? { ...test, questions, keyHeldUntil: toInstant(held) } : { ...test, questions };
}
