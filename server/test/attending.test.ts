import { HOUR } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { TODAY, useWorld } from './support/world';

const world = useWorld();

/** A member of `role` who teaches the juniors and sits in the adults' class, which has a test. */
async function setUp(role) {
  const school = await world.school();
  const { secretary } = school;
  const [juniors, adults] = [await school.addClass('Juniors'), await school.addClass('Adults')];
  const member = await school.admit('Tom', role, { classIds: [juniors.id] });
  await adults.enrol([member.membership.personId]);
  const question = { kind: 'choice', prompt: 'Who?', options: ['Paul', 'Peter'], correctIndex: 1 };
  const addTest = (classId, title) =>
    secretary.createTest({
      body: {
        classId,
        title,
        opensAt: world.at(),
        closesAt: world.at(HOUR),
        questions: [question],
      },
    });
  const quiz = await secretary.publishTest({ params: await addTest(adults.id, 'Quiz') });
  const draft = await addTest(adults.id, 'Draft');
  const unit = await secretary.createUnit({
    body: { classId: adults.id, title: 'Acts', startDate: TODAY, lessonCount: 2 },
  });
  const answer = (test) => ({
    params: test,
    body: { answers: [{ questionId: test.questions[0].id, choice: 1 }] },
  });
  const results = async (test) =>
    (await secretary.listTestResults({ params: test })).items.map((one) => [
      one.fullName,
      one.submission?.score,
    ]);
  return { secretary, member, juniors, adults, quiz, draft, unit, addTest, answer, results };
}

const titles = ({ items }) => items.map((one) => one.title ?? one.name);

test("a teacher gets a student's view of a class that he attends, and takes its test", async () => {
  const { member, adults, quiz, unit, answer, results } = await setUp('teacher');
  await adults.mark(TODAY, [member.membership.personId]);
  expect(titles(await member.listClasses())).toEqual(['Juniors']);
  expect(await member.getClass({ params: adults })).not.toHaveProperty('studentCount');
  expect((await member.getMyAttendance()).items).toMatchObject([{ name: 'Adults', rate: 1 }]);
  expect((await member.getUnit({ params: unit })).lessons).toHaveLength(2);
  for (const [list, title] of [
    ['listUnits', 'Acts'],
    ['listTests', 'Quiz'],
  ]) {
    for (const query of [{}, { as: 'student' }, { classId: adults.id }])
      expect(titles(await member[list]({ query }))).toEqual([title]);
    expect(titles(await member[list]({ query: { as: 'staff' } }))).toEqual([]);
  }
  expect(JSON.stringify(await member.getTest({ params: quiz }))).not.toMatch(
    /correctIndex|submissionCount/,
  );
  expect(await member.submitTest(answer(quiz))).toMatchObject({ score: 1, maxScore: 1 });
  expect(await results(quiz)).toEqual([['Tom', 1]]);
});

test("that class's staff routes refuse him, also for his own submission", async () => {
  const { member, adults, quiz, draft, unit, answer } = await setUp('teacher');
  const submission = await member.submitTest(answer(quiz));
  const staff = { as: 'staff' };
  for (const [route, input] of [
    ['getClass', { params: adults, query: staff }],
    ['updateClass', { params: adults, body: { room: '1' } }],
    ['getSheet', { params: { id: adults.id, date: TODAY } }],
    ['listEnrollments', { params: adults }],
    ['updateUnit', { params: unit, body: { title: 'Mine' } }],
    ['deleteUnit', { params: unit }],
    ['updateLesson', { params: unit.lessons[0], body: { status: 'done' } }],
    ['getDashboard', { query: { from: TODAY, to: TODAY, unitId: unit.id } }],
    ['getTest', { params: draft }],
    ['getTest', { params: quiz, query: staff }],
    ['updateTest', { params: quiz, body: { title: 'Mine' } }],
    ['closeTest', { params: quiz }],
    ['deleteTest', { params: quiz }],
    ['listTestResults', { params: quiz }],
    ['markSubmission', { params: submission, body: { points: {} } }],
    ['voidSubmission', { params: submission }],
  ])
    expect([route, (await member.try(route, input)).status]).toEqual([route, 403]);
});

test('he hears of it what a student hears', async () => {
  const { secretary, member, adults, quiz } = await setUp('teacher');
  const { cursor } = await member.pollChanges();
  await secretary.addObservation({ params: adults, body: { date: TODAY, text: 'Late' } });
  await secretary.closeTest({ params: quiz });
  expect((await member.pollChanges({ query: { cursor, wait: 0 } })).changes).toEqual([
    { topic: 'tests', classId: adults.id },
  ]);
});

test('a coordinator keeps her rights over a class that she attends, and may submit', async () => {
  const { member, quiz, answer, results } = await setUp('coordinator');
  expect(titles(await member.listTests()).sort()).toEqual(['Draft', 'Quiz']);
  expect(await member.getTest({ params: quiz })).toMatchObject({
    questions: [{ correctIndex: 1 }],
    submissionCount: 0,
    submission: null,
  });
  const asStudent = await member.getTest({ params: quiz, query: { as: 'student' } });
  expect(asStudent.questions[0]).not.toHaveProperty('correctIndex');
  await member.submitTest(answer(quiz));
  expect(await results(quiz)).toEqual([['Tom', 1]]);
});

test('nobody is a student of a class that they teach, or owes it a test', async () => {
  const { secretary, member, juniors, addTest, answer, results } = await setUp('teacher');
  await juniors.enrol([member.membership.personId]);
  const own = await secretary.publishTest({ params: await addTest(juniors.id, 'Own') });
  expect((await member.try('submitTest', answer(own))).status).toBe(403);
  expect(await results(own)).toEqual([]);
  expect(titles(await member.getMyAttendance())).toEqual(['Adults']);
});
