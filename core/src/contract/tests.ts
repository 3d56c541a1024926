import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { ROLES, STAFF } from '../rules/rights';
import { TEST_PHASES } from '../rules/scoring';
import { problem } from '../text/problems';
import { addresses } from './addresses';
import { otherClassIds } from './classes';
import {
  byId,
  chosenTime,
  done,
  editOf,
  id,
  instant,
  line,
  pageOf,
  paging,
  prose,
  view,
  was,
} from './fields';
import type { RouteTable } from './route';

export const CHOICE_OPTIONS = { fewest: 2, most: 6 } as const;
export const ANSWER_LENGTH = 2_000;

const asked = {
  /** A question that brings its id keeps it, and the answers given to it. */
  id: id.optional(),
  prompt: prose(1, 1_000),
  points: z.int().min(1).max(100).default(1),
};

const areDistinct = (ids: string[]): boolean => new Set(ids).size === ids.length;

const questionForm = z.discriminatedUnion('kind', [
  z
    .object({
      kind: z.literal('choice'),
      ...asked,
      options: z.array(line(1, 300)).min(CHOICE_OPTIONS.fewest).max(CHOICE_OPTIONS.most),
      correctIndex: z.int(),
    })
    .refine(
      ({ options, correctIndex }) => correctIndex >= 0 && correctIndex < options.length,
      problem('oneCorrect', { field: 'correctIndex' }),
    ),
  z.object({ kind: z.literal('text'), ...asked }),
]);
export type QuestionDraft = z.output<typeof questionForm>;

const testFields = z.object({
  title: line(1, 120),
  opensAt: chosenTime,
  closesAt: chosenTime,
  questions: z
    .array(questionForm)
    .max(LIMITS.questionsPerTest)
    .refine((all) => areDistinct(all.flatMap((one) => one.id ?? [])), problem('repeated')),
});

export const testForm = testFields
  .extend({ id: id.optional() })
  .refine(
    ({ opensAt, closesAt }) => !(Date.parse(closesAt) <= Date.parse(opensAt)),
    problem('endBeforeStart', { field: 'closesAt' }),
  );

const question = z.object({
  id,
  testId: id,
  order: z.int(),
  kind: z.enum(['choice', 'text']),
  prompt: z.string(),
  options: z.array(z.string()),
  /** Sent to students only once the test has closed, and not before its `keyHeldUntil`. */
  correctIndex: z.int().nullable().optional(),
  points: z.int(),
});
export type TestQuestion = z.output<typeof question>;

const reply = z.object({
  questionId: id,
  choice: z.int().min(0).optional(),
  text: prose(0, ANSWER_LENGTH).optional(),
});

const outcome = z.object({
  id,
  testId: id,
  submittedAt: instant,
  /** Null until every text answer is marked, and once the student's data is erased. */
  score: z.number().nullable(),
  maxScore: z.int(),
  graded: z.boolean(),
});
export type TestOutcome = z.output<typeof outcome>;

const submission = outcome.extend({
  /** Null once the student's data is erased. */
  answers: z.array(reply.extend({ awarded: z.number().optional() })).nullable(),
});
export type Submission = z.output<typeof submission>;

export const testSummary = z.object({
  id,
  classId: id,
  className: z.string(),
  title: z.string(),
  opensAt: instant,
  closesAt: instant,
  status: z.enum(['draft', 'published', 'closed']),
  /** By the server's clock. */
  phase: z.enum(TEST_PHASES),
  maxScore: z.int(),
  /** For staff. */
  submissionCount: z.int().optional(),
  /** For a student: their own. */
  submission: outcome.nullable().optional(),
});
export type TestSummary = z.output<typeof testSummary>;

/** A student gets no questions before the opening time. */
const test = testSummary.extend({
  questions: z.array(question),
  /** Changes when questions or options do. A submission that brings an older one is refused. */
  edition: z.string(),
  /** When staff read one test: the drafts in their other classes with its title, times and questions. */
  draftCopies: z.array(z.object({ id, className: z.string() })).optional(),
  submission: submission.nullable().optional(),
  /** For a student: another of their tests asks one of these questions, so the key waits until then. */
  keyHeldUntil: instant.optional(),
});
export type Test = z.output<typeof test>;

/** Null takes a mark back: text waits for marking again, and a choice follows the key. */
const awardedPoints = z.number().min(0).nullable();

const testAction = { who: STAFF, params: byId, answer: test } as const;

export const testRoutes = {
  listTests: {
    ...addresses.listTests,
    summary:
      "The tests of the caller's classes, latest first. Students get no drafts, and keep those that they took.",
    who: ROLES,
    query: z.object({ classId: id.optional(), ...view, ...paging }),
    answer: pageOf(testSummary),
  },
  getTest: {
    ...addresses.getTest,
    summary: 'A test with its questions',
    who: ROLES,
    params: byId,
    query: z.object(view),
    answer: test,
  },
  createTest: {
    ...addresses.createTest,
    summary: 'Adds a draft to all the named classes or to none, once for each id',
    who: STAFF,
    body: testForm.safeExtend({ classId: id, otherClassIds }),
    answer: test.extend({ copies: z.array(test).optional() }),
  },
  updateTest: {
    ...addresses.updateTest,
    summary:
      'Edits a test. After the first submission, only the wording, key and points of its questions can change, which scores every submission again.',
    who: STAFF,
    params: byId,
    body: editOf(testFields),
    answer: test,
  },
  deleteTest: {
    ...addresses.deleteTest,
    summary: 'Deletes a test that nobody has submitted',
    who: STAFF,
    params: byId,
    answer: done,
  },
  publishTest: {
    ...addresses.publishTest,
    ...testAction,
    summary: 'Shows a test to its students, or reopens a closed one',
  },
  publishTestCopies: {
    ...addresses.publishTestCopies,
    ...testAction,
    summary:
      'Publishes a test and these of its draftCopies, all or none. It reopens none that was closed.',
    body: z.object({ copyIds: z.array(id).max(LIMITS.copiesPerPublication) }),
  },
  closeTest: {
    ...addresses.closeTest,
    ...testAction,
    summary: 'Stops submissions now',
  },
  submitTest: {
    ...addresses.submitTest,
    summary:
      'The one submission of a member who attends the class; 409 when repeated or when the test is not open',
    who: ROLES,
    params: byId,
    body: z.object({
      answers: z
        .array(reply)
        .max(LIMITS.questionsPerTest)
        .refine(
          (answers) => areDistinct(answers.map((answer) => answer.questionId)),
          problem('repeated'),
        ),
      edition: z.string().max(100).optional(),
    }),
    answer: submission,
  },
  listTestResults: {
    ...addresses.listTestResults,
    summary: 'Each student of the class by name, with their submission if they made one',
    who: STAFF,
    params: byId,
    query: z.object(paging),
    answer: pageOf(
      z.object({ personId: id, fullName: z.string(), submission: submission.nullable() }),
    ),
  },
  markSubmission: {
    ...addresses.markSubmission,
    summary:
      'Gives points to answers, by question id. On a choice they override the key. `was`, and `stored` in a clash, are marks by question id too.',
    who: STAFF,
    params: byId,
    body: z.object({ points: z.record(id, awardedPoints), was }),
    answer: submission,
  },
  voidSubmission: {
    ...addresses.voidSubmission,
    summary: 'Erases a submission, so that its student may submit again while the test is open',
    who: STAFF,
    params: byId,
    answer: done,
  },
} as const satisfies RouteTable;
