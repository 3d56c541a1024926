import { HOUR } from '@sunday-school/core';
import { describe, expect, test } from 'vitest';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

describe('a unit', () => {
  async function setUp() {
    const school = await world.school();
    const { id: classId } = await school.addClass('A');
    const unit = await school.secretary.createUnit({
      body: { classId, title: 'Acts', startDate: TODAY, lessonCount: 3 },
    });
    const finish = (index) =>
      school.secretary.updateLesson({ params: unit.lessons[index], body: { status: 'done' } });
    return {
      unit,
      finish,
      update: (body) => school.secretary.try('updateUnit', { params: unit, body }),
    };
  }

  test('has weekly lessons, and a new start moves only the planned ones', async () => {
    const { unit, finish, update } = await setUp();
    expect(unit.lessons.map(({ date }) => date)).toEqual([TODAY, '2027-03-14', '2027-03-21']);
    await finish(0);
    const { body } = await update({ startDate: '2027-03-14', lessonCount: 4 });
    expect(body.lessons.map(({ date }) => date)).toEqual([
      TODAY,
      '2027-03-21',
      '2027-03-28',
      '2027-04-04',
    ]);
    expect(body).toMatchObject({ doneCount: 1, lessonCount: 4 });
    expect((await update({ lessonCount: 53 })).status).toBe(400);
  });

  test('never drops a done lesson unasked', async () => {
    const { finish, update } = await setUp();
    await finish(1);
    expect((await update({ lessonCount: 2 })).status).toBe(200);
    expect(await update({ lessonCount: 1 })).toEqual(refusal(409, 'drops_done_lessons'));
    expect((await update({ lessonCount: 1, dropDoneLessons: true })).body.lessons).toHaveLength(1);
  });
});

describe('a test', () => {
  const choice = (prompt) => ({
    kind: 'choice',
    prompt,
    options: ['Yes', 'No'],
    correctIndex: 1,
    points: 1,
  });
  const essay = { kind: 'text', prompt: 'Why?', points: 3 };

  async function setUp(questions = [choice('One'), choice('Two')]) {
    const school = await world.school();
    const { id: classId } = await school.addClass('A');
    const ana = await school.admit('Ana', 'student', { classIds: [classId] });
    const { secretary } = school;
    const draft = await secretary.createTest({
      body: { classId, title: 'Quiz', opensAt: world.at(), closesAt: world.at(HOUR), questions },
    });
    expect([
      (await ana.listTests()).items,
      (await ana.try('getTest', { params: draft })).status,
    ]).toEqual([[], 403]);
    await secretary.publishTest({ params: draft });
    const submit = (...replies) =>
      ana.try('submitTest', {
        params: draft,
        body: {
          answers: replies.map((reply, n) => ({ questionId: draft.questions[n].id, ...reply })),
        },
      });
    return { school, secretary, ana, params: draft, submit };
  }

  test('of choices is scored at once, and only once', async () => {
    const { ana, params, submit } = await setUp();
    const answers = await Promise.all([1, 2, 3].map(() => submit({ choice: 1 }, { choice: 0 })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await ana.getTest({ params })).submission).toMatchObject({
      score: 1,
      maxScore: 2,
      graded: true,
    });
  });

  test('shows its questions only while open, and never the key', async () => {
    const { ana, params, submit } = await setUp();
    expect(JSON.stringify(await ana.getTest({ params }))).toMatch(/^(?!.*correctIndex).*"One"/);
    world.now -= 1;
    expect([(await ana.getTest({ params })).questions, await submit()]).toEqual([
      [],
      refusal(409, 'test_not_open'),
    ]);
    world.now += HOUR + 2;
    expect((await submit()).body.message).toBe('This test is closed');
  });

  test('with text waits for marking', async () => {
    const { secretary, params, submit } = await setUp([choice('One'), essay]);
    const { body: submission } = await submit({ choice: 1 }, { text: 'Because', awarded: 3 });
    expect(submission).toMatchObject({ score: null, graded: false });
    const mark = (points) =>
      secretary.try('markSubmission', {
        params: submission,
        body: { points: { [params.questions[1].id]: points } },
      });
    expect((await mark(4)).status).toBe(400);
    expect((await mark(2.5)).body).toMatchObject({ score: 3.5, maxScore: 4, graded: true });
    expect((await secretary.listTestResults({ params })).items).toMatchObject([
      { fullName: 'Ana', submission: { score: 3.5 } },
    ]);
  });

  test('refuses answers to an older wording, and freezes at the first submission', async () => {
    const { secretary, params, submit } = await setUp();
    const reword = (second) =>
      secretary.try('updateTest', { params, body: { questions: [choice('One'), choice(second)] } });
    await reword('Changed');
    expect(await submit({ choice: 1 }, { choice: 1 })).toEqual(refusal(409, 'test_changed'));
    expect((await submit({ choice: 1 })).status).toBe(200);
    expect(await reword('Again')).toEqual(refusal(409, 'test_frozen'));
    expect((await reword('Changed')).status).toBe(200);
  });

  test('gives no second try after data deletion and rejoining', async () => {
    const { school, secretary, ana, params, submit } = await setUp();
    await submit({ choice: 1 });
    await ana.requestDeletion();
    expect((await secretary.listTestResults({ params })).items[0].submission).toMatchObject({
      score: null,
      answers: null,
    });
    const again = await school.admit('Ana', 'student', { personId: ana.membership.personId });
    expect(await again.try('submitTest', { params, body: { answers: [] } })).toEqual(
      refusal(409, 'already_submitted'),
    );
  });
});
