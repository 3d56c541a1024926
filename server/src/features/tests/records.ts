import { randomUUID } from 'node:crypto';
import {
  maxScoreOf,
  phaseOf,
  toInstant,
  type Page,
  type QuestionDraft,
  type Submission,
  type Test,
  type TestOutcome,
  type TestQuestion,
  type TestSummary,
} from '@sunday-school/core';
import { sql, type Selectable } from 'kysely';
import { inOwnClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db, Tables } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { permitted } from '../../support/refusal';

type SubmissionRow = Selectable<Tables['submissions']>;

export function showOutcome(
  row: SubmissionRow,
  test: { id: string; maxScore: number },
): TestOutcome {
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

export function showSubmission(
  row: SubmissionRow,
  test: { id: string; maxScore: number },
): Submission {
  return {
    ...showOutcome(row, test),
    answers: JSON.parse(row.answers ?? 'null') as Submission['answers'],
  };
}

/** A question's id changes with its content, so answers to an older wording are never scored. */
export function storeQuestions(
  testId: string,
  drafts: QuestionDraft[],
  before: TestQuestion[] = [],
): { questions: string; maxScore: number } {
  const questions = drafts.map((draft, order): TestQuestion => {
    const { kind, prompt, points } = draft;
    const { options = [], correctIndex = null } = kind === 'choice' ? draft : {};
    const worded = { testId, order, kind, prompt, options, correctIndex, points };
    const { id, ...was } = before[order] ?? {};
    return {
      id: id && JSON.stringify(was) === JSON.stringify(worded) ? id : randomUUID(),
      ...worded,
    };
  });
  return { questions: JSON.stringify(questions), maxScore: maxScoreOf(questions) };
}

type Keyed<T> = T & { key: number; classKey: number };

export function listTests(
  db: Db,
  member: Member,
  { id, classId, ...page }: PageRequest & { id?: string; classId?: string },
  now: number,
): Promise<Page<Keyed<TestSummary>>> {
  const isStudent = member.role === 'student';
  let rows = db
    .selectFrom('tests')
    .innerJoin('classes', 'classes.key', 'tests.classKey')
    .select(['tests.key', 'tests.id', 'title', 'opensAt', 'closesAt', 'status', 'maxScore'])
    .select(['classKey', 'classes.id as classId', 'name as className'])
    .select(
      sql<number>`(select count(*) from submissions where "testKey" = tests.key)`.as(
        'submissionCount',
      ),
    )
    .where(inOwnClasses(member, 'tests'));
  if (isStudent) rows = rows.where('status', '<>', 'draft');
  if (id) rows = rows.where('tests.id', '=', id);
  if (classId) rows = rows.where('classes.id', '=', classId);
  const order = { by: { opensAt: 'number', 'tests.key': 'number' }, descending: true } as const;
  return readPage(rows, page, order, async (found) => {
    // By person, so that rejoining gives no second try; by membership, so that relinking gives none.
    const own = await db
      .selectFrom('submissions')
      .selectAll()
      .where(keyIn('testKey', isStudent ? found.map(({ key }) => key) : []))
      .where((eb) =>
        eb.or([eb('personKey', '=', member.personKey), eb('membershipKey', '=', member.key)]),
      )
      .execute();
    return found.map(({ submissionCount, ...test }) => {
      const submission = own.find(({ testKey }) => testKey === test.key);
      return {
        ...test,
        opensAt: toInstant(test.opensAt),
        closesAt: toInstant(test.closesAt),
        phase: phaseOf(test, now),
        ...(isStudent
          ? { submission: submission ? showOutcome(submission, test) : null }
          : { submissionCount }),
      };
    });
  });
}

/** A test with its answer key. Pass it through `showTest` before it leaves the server. */
export async function ownTest(
  db: Db,
  member: Member,
  id: string,
  now: number,
): Promise<Keyed<Test>> {
  const test = permitted((await listTests(db, member, { id, limit: 1 }, now)).items[0]);
  const { questions } = await db
    .selectFrom('tests')
    .select('questions')
    .where('key', '=', test.key)
    .executeTakeFirstOrThrow();
  return { ...test, questions: JSON.parse(questions) as TestQuestion[] };
}

export function withoutKeys<T>({
  key: _,
  classKey: __,
  ...test
}: Keyed<T>): Omit<Keyed<T>, 'key' | 'classKey'> {
  return test;
}

export async function showTest(db: Db, member: Member, id: string, now: number): Promise<Test> {
  const test = withoutKeys<Test>(await ownTest(db, member, id, now));
  if (member.role !== 'student') return test;
  const questions = test.phase === 'open' ? test.questions : [];
  return { ...test, questions: questions.map(({ correctIndex: _, ...question }) => question) };
}
