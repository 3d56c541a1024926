import { button, card, chip, dialog, field, sees } from '../../support/screen';
import { dialogCloses, leaves, named, NEW_RECORD, save, types } from './steps';

const choice = { kind: 'choice', prompt: 'Where?', options: ['Rome', 'Tyre'], correctIndex: 0 };
const essay = { kind: 'text', prompt: 'Why?', points: 5 };

/** A school with a test, which these routes are then called on. */
const withTest =
  (steps = [], closesAt = '2120-01-01T00:00:00Z') =>
  async (school) => {
    const { id: classId } = await school.addClass('Juniors');
    const ana = await school.admit('Ana', 'student', { classIds: [classId] });
    const times = { opensAt: '2020-01-01T00:00:00Z', closesAt };
    const quiz = await school.secretary.createTest({
      body: { classId, title: 'Quiz', ...times, questions: [choice, essay] },
    });
    for (const step of steps) await school.secretary[step]({ params: quiz });
    return { quiz, ana };
  };

const published = withTest(['publishTest']);

async function submitted(school) {
  const { quiz, ana } = await published(school);
  return { quiz, submission: await ana.submitTest({ params: quiz, body: { answers: [] } }) };
}

const resultsPath = ({ quiz }) => `/tests/${quiz.id}/results`;
const calls =
  (route) =>
  ({ secretary, quiz }) =>
    secretary[route]({ params: quiz });
const handedIn = async ({ secretary, quiz }) =>
  (await secretary.listTestResults({ params: quiz })).items[0].submission;

const asks = (prompt) => async (page) => {
  const count = await field(page, 'Question').count();
  await button(page, 'Short text').click();
  await field(page, 'Question').nth(count).fill(prompt);
};

const builder = {
  file: 'screens/TestBuilder/index.tsx',
  leave: 'Back',
  async stored({ secretary }) {
    const { items } = await secretary.listTests();
    const tests = await Promise.all(items.map((params) => secretary.getTest({ params })));
    return tests.map(({ questions }) => questions.map(({ prompt }) => prompt));
  },
};

const status = {
  file: 'screens/TestResults/StatusButton.tsx',
  path: resultsPath,
  stored: async ({ secretary }) => (await secretary.listTests()).items.map(({ phase }) => phase),
};

const marking = {
  file: 'screens/TestResults/MarkingDialog.tsx',
  arrange: submitted,
  path: resultsPath,
  ends: dialogCloses,
};

export const TEST_ROWS = [
  {
    ...builder,
    name: 'Add test',
    route: 'createTest',
    arrange: async (school) => ({ klass: await school.addClass('Juniors') }),
    path: ({ klass }) => `/classes/${klass.id}/edit-test`,
    fill: (page) => types('Title', 'Quiz')(page).then(() => asks('Who?')(page)),
    control: named('Save draft'),
    saved: [['Who?']],
    retry: { correct: asks('When?'), saved: [['Who?', 'When?']] },
    ends: (page) => sees(page, 'Publish'),
    colleague: NEW_RECORD,
  },
  {
    ...builder,
    name: 'Edit test',
    route: 'updateTest',
    arrange: withTest(),
    path: ({ quiz }) => `/classes/${quiz.classId}/edit-test?testId=${quiz.id}`,
    async fill(page) {
      await field(page, 'Question').first().fill('Whither?');
      await asks('Who?')(page);
    },
    control: save,
    saved: [['Whither?', 'Why?', 'Who?']],
    retry: { correct: asks('When?'), saved: [['Whither?', 'Why?', 'Who?', 'When?']] },
    ends: leaves('Edit test'),
    colleague: {
      acts: ({ secretary, quiz }) =>
        secretary.updateTest({
          params: quiz,
          body: { questions: [quiz.questions[0], { ...essay, prompt: 'How?' }] },
        }),
      saved: [['Whither?', 'How?', 'Who?']],
    },
  },
  {
    ...status,
    name: 'Publish test',
    route: 'publishTest',
    arrange: withTest(),
    control: named('Publish'),
    saved: ['open'],
    ends: (page) => sees(page, 'Close test now'),
    colleague: { acts: calls('publishTest') },
  },
  {
    ...status,
    name: 'Publish a test with its copies',
    file: 'screens/TestResults/PublishCopiesButton.tsx',
    route: 'publishTestCopies',
    async arrange(school) {
      const { quiz } = await withTest()(school);
      const { id: classId } = await school.addClass('Teens');
      await school.secretary.createTest({ body: { ...quiz, id: undefined, classId } });
      return { quiz };
    },
    control: named('Publish in 2 classes'),
    asks: 'Publish',
    warns: 'Juniors, Teens',
    saved: ['open', 'open'],
    ends: (page) => sees(page, 'Close test now'),
    colleague: { acts: calls('publishTest') },
  },
  {
    ...status,
    name: 'Close test',
    route: 'closeTest',
    arrange: published,
    control: (page) => button(page, 'Close test now').first(),
    asks: 'Close test now',
    warns: 'Students can no longer submit',
    saved: ['closed'],
    ends: (page) => sees(page, 'Reopen'),
    colleague: { acts: calls('closeTest') },
  },
  {
    ...status,
    name: 'Reopen test',
    route: 'publishTest',
    arrange: withTest(['publishTest', 'closeTest']),
    control: (page) => button(page, 'Reopen').first(),
    asks: 'Reopen',
    warns: 'Students have been shown the correct options',
    saved: ['open'],
    ends: (page) => sees(page, 'Close test now'),
    colleague: { acts: calls('publishTest') },
  },
  {
    name: 'Reopen test with a new closing time',
    file: 'screens/TestResults/ClosingDialog.tsx',
    route: 'updateTest',
    also: ['publishTest'],
    arrange: withTest(['publishTest'], '2020-01-08T00:00:00Z'),
    path: resultsPath,
    fill: (page) =>
      button(page, 'Reopen')
        .click()
        .then(() => types('Closes', '2120-01-01')(page)),
    leave: 'Cancel',
    control: (page) => button(dialog(page), 'Reopen'),
    stored: async (world) => (await calls('getTest')(world)).closesAt.slice(0, 4),
    saved: '2120',
    retry: { correct: types('Closes', '2121-01-01'), saved: '2121' },
    ends: dialogCloses,
    colleague: {
      acts: ({ secretary, quiz }) =>
        secretary.updateTest({ params: quiz, body: { closesAt: '2110-01-01T00:00:00Z' } }),
      clash: /Saved: Jan 1, 2110.*Yours: Jan 1, 2120/s,
    },
  },
  {
    ...status,
    name: 'Delete test',
    file: 'screens/TestResults/index.tsx',
    route: 'deleteTest',
    arrange: withTest(),
    control: (page) => button(page, 'Delete').first(),
    asks: 'Delete',
    saved: [],
    ends: leaves('Test'),
    colleague: { acts: calls('deleteTest') },
  },
  {
    ...marking,
    name: 'Mark a submission',
    route: 'markSubmission',
    fill: (page) =>
      card(page, /Ana/)
        .click()
        .then(() => types('Points, out of 5', '2')(page)),
    leave: 'Cancel',
    control: save,
    stored: async (world) => (await handedIn(world)).score,
    saved: 2,
    retry: { correct: types('Points, out of 5', '3'), saved: 3 },
    colleague: {
      acts({ secretary, submission, quiz: { questions } }) {
        const points = { [questions[0].id]: 1, [questions[1].id]: 4 };
        return secretary.markSubmission({ params: submission, body: { points } });
      },
      clash: /Question 2\s+Saved: 4\s+Yours: 2/,
      saved: 3,
    },
  },
  {
    ...marking,
    name: 'Void a submission',
    route: 'voidSubmission',
    fill: (page) => card(page, /Ana/).click(),
    control: named('Void submission'),
    asks: 'Void submission',
    warns: 'The answers and the score are erased',
    stored: handedIn,
    saved: null,
    colleague: {
      acts: ({ secretary, submission }) => secretary.voidSubmission({ params: submission }),
    },
  },
  {
    name: 'Submit a test',
    file: 'screens/TakeTest/QuestionPages.tsx',
    route: 'submitTest',
    async arrange(school) {
      const { quiz, ana } = await published(school);
      return { quiz, user: ana };
    },
    path: ({ quiz }) => `/tests/${quiz.id}`,
    async fill(page) {
      await chip(page, 'Rome').click();
      await button(page, 'Next').click();
      await types('Your answer', 'Mercy')(page);
    },
    control: (page) => button(page, 'Submit').first(),
    asks: 'Submit',
    stored: async (world) =>
      (await handedIn(world))?.answers.map(({ choice, text }) => text ?? choice) ?? null,
    saved: [0, 'Mercy'],
    retry: {
      correct: types('Your answer', 'Love'),
      says: /what you changed after it was not stored/,
    },
    colleague: { acts: calls('closeTest'), says: 'This test is closed', saved: null },
  },
];
