import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@sunday-school/core';
import { describe, expect, test } from 'vitest';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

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
    const edit = (change) =>
      secretary.try('updateTest', { params: draft, body: { questions: change(draft.questions) } });
    const score = async () => (await ana.getTest({ params: draft })).submission.score;
    return { school, secretary, ana, params: draft, submit, edit, score };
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

  test('shows no questions before it opens, and no key before it closes', async () => {
    const { ana, params, submit } = await setUp();
    expect(JSON.stringify(await ana.getTest({ params }))).toMatch(/^(?!.*correctIndex).*"One"/);
    world.now -= 1;
    expect([(await ana.getTest({ params })).questions, await submit()]).toEqual([
      [],
      refusal(409, 'test_not_open'),
    ]);
    world.now += HOUR + 2;
    expect((await submit()).body.message).toBe('This test is closed');
    expect((await ana.getTest({ params })).questions).toMatchObject([{ correctIndex: 1 }, {}]);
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

  test('hides the key again when reopened, and shows nothing if closed before it opens', async () => {
    const { secretary, ana, params } = await setUp();
    const seen = async () => JSON.stringify((await ana.getTest({ params })).questions);
    await secretary.closeTest({ params });
    expect(await seen()).toContain('correctIndex');
    world.now -= 1;
    expect(await seen()).toBe('[]');
    world.now += 1;
    await secretary.publishTest({ params });
    expect(await seen()).toMatch(/^(?!.*correctIndex).*"One"/);
  });

  test('keeps the id of a question that is reworded, or moves up', async () => {
    const { params, edit, submit } = await setUp();
    const idsAfter = async (change) => (await edit(change)).body.questions.map(({ id }) => id);
    const [one, two] = params.questions.map(({ id }) => id);
    expect(await idsAfter(([a, b]) => [{ ...a, prompt: 'Uno' }, b])).toEqual([one, two]);
    expect(await idsAfter(() => [choice('Two')])).toEqual([two]);
    expect((await edit(([a]) => [a, a])).body.fields).toEqual({
      questions: 'The same one is given twice',
    });
    expect(await submit({ choice: 1 }, { choice: 1 })).toEqual(refusal(409, 'test_changed'));
  });

  test('refuses choices that were made before the options moved', async () => {
    const { ana, params, edit } = await setUp([choice('One')]);
    const { edition, questions } = await ana.getTest({ params });
    const body = { edition, answers: [{ questionId: questions[0].id, choice: 1 }] };
    await edit(([a]) => [{ ...a, options: ['No', 'Yes'] }]);
    expect(await ana.try('submitTest', { params, body })).toEqual(refusal(409, 'test_changed'));
    await edit(([a]) => [{ ...a, prompt: 'Uno', correctIndex: 0 }]);
    expect((await ana.submitTest({ params, body })).score).toBe(0);
  });

  test('freezes its structure at the first submission', async () => {
    const { edit, submit } = await setUp();
    await submit({ choice: 1 });
    for (const change of [
      ([a]) => [a],
      ([a, b]) => [b, a],
      ([a, b]) => [a, b, essay],
      ([a]) => [a, choice('Another')],
      ([a, b]) => [a, { ...b, kind: 'text' }],
      ([a, b]) => [a, { ...b, options: ['No', 'Yes'] }],
      ([a, b]) => [a, { ...b, options: ['Yes', 'No', 'Maybe'] }],
    ])
      expect(await edit(change)).toEqual(refusal(409, 'test_frozen'));
    expect(
      (await edit(([a, b]) => [a, { ...b, prompt: 'Dos', options: ['Yes!', 'No!'] }])).status,
    ).toBe(200);
  });

  test('is scored again when its key or points are corrected, and loses no mark', async () => {
    const { secretary, params, edit, submit, score } = await setUp([choice('One'), essay]);
    const { body: submission } = await submit({ choice: 0 }, { text: 'So' });
    const points = { [params.questions[1].id]: 3 };
    await secretary.markSubmission({ params: submission, body: { points } });
    expect(await score()).toBe(3);
    await edit(([a, b]) => [{ ...a, correctIndex: 0, points: 4 }, b]);
    expect(await score()).toBe(7);
    await edit(([a, b]) => [a, { ...b, points: 2 }]);
    expect((await secretary.listTestResults({ params })).items[0].submission).toMatchObject({
      score: 2,
      maxScore: 3,
      answers: [{ choice: 0 }, { awarded: 2 }],
    });
    await edit((all) => all);
    expect(await score()).toBe(3);
  });

  test('takes marks as typed, on a choice too, and lets them be cleared', async () => {
    const { secretary, params, submit } = await setUp([choice('One'), { ...essay, points: 5 }]);
    const { body: submission } = await submit({ choice: 0 }, { text: 'So' });
    const [one, why] = params.questions.map(({ id }) => id);
    const mark = async (points) =>
      (await secretary.try('markSubmission', { params: submission, body: { points } })).body;
    expect((await mark({ [why]: 200 })).fields).toEqual({ [`points.${why}`]: 'Must be at most 5' });
    expect((await mark({ [why]: 3.3 })).score).toBe(3.3);
    expect((await mark({ [one]: 0.3 })).score).toBe(3.6);
    expect((await mark({ [one]: null })).score).toBe(3.3);
    expect(await mark({ [why]: null })).toMatchObject({ score: null, graded: false });
  });

  test('is marked by two people at once, who are stopped only on the same answer', async () => {
    const { secretary, params, submit } = await setUp([essay, essay]);
    const { body: submission } = await submit({ text: 'A' }, { text: 'B' });
    const [one, two] = params.questions.map(({ id }) => id);
    const mark = async (id, points) =>
      (
        await secretary.try('markSubmission', {
          params: submission,
          body: { points: { [id]: points }, was: { [id]: null } },
        })
      ).body;
    await mark(one, 1);
    expect([(await mark(two, 2)).score, (await mark(two, 2)).score]).toEqual([3, 3]);
    expect(await mark(one, 3)).toMatchObject({ code: 'changed_meanwhile', stored: { [one]: 1 } });
  });

  test('takes the questions of a corrected retry, until it is published', async () => {
    const { secretary, params } = await setUp();
    const first = { ...params, id: randomUUID() };
    const create = (...questions) => secretary.try('createTest', { body: { ...first, questions } });
    await create(essay);
    expect((await create(essay, choice('Two'))).body).toMatchObject({
      maxScore: 4,
      questions: [essay, choice('Two')],
    });
    await secretary.publishTest({ params: first });
    expect((await create(choice('Three'))).body).toMatchObject({
      code: 'stored_differently',
      stored: { maxScore: 4 },
    });
  });

  test("keeps a colleague's new question from an edit that had not seen it", async () => {
    const { secretary, params, edit } = await setUp();
    await edit((all) => [...all, essay]);
    const { questions } = params;
    const body = { questions: questions.slice(1), was: { questions } };
    expect((await secretary.try('updateTest', { params, body })).body).toMatchObject({
      code: 'changed_meanwhile',
      stored: { questions: [{}, {}, essay] },
    });
  });

  test('can be taken again once the submission is voided', async () => {
    const { secretary, submit, score } = await setUp();
    const { body: first } = await submit({ choice: 0 });
    await secretary.voidSubmission({ params: first });
    await submit({ choice: 1 }, { choice: 1 });
    await secretary.voidSubmission({ params: first });
    expect(await score()).toBe(2);
  });

  test('stays in sight of a student who took it and left the class', async () => {
    const { school, secretary, ana, params, submit } = await setUp();
    const later = await secretary.createTest({ body: { ...params, id: undefined } });
    await secretary.publishTest({ params: later });
    await submit({ choice: 1 });
    await secretary.moveStudents({
      params: { id: params.classId },
      body: {
        personIds: [ana.membership.personId],
        toClassId: (await school.addClass('B')).id,
        date: TODAY,
      },
    });
    world.now += 2 * DAY;
    expect((await ana.listTests()).items).toMatchObject([
      { id: params.id, submission: { score: 1 } },
    ]);
    expect((await ana.getTest({ params })).submission.answers).toMatchObject([{ choice: 1 }]);
  });

  test('cannot be taken in an archived class, or before the enrolment starts', async () => {
    const { school, secretary, ana, params, submit } = await setUp();
    const klass = { id: params.classId };
    const ben = await school.admit('Ben', 'student');
    await secretary.enroll({
      params: klass,
      body: { personIds: [ben.membership.personId], since: '2027-05-01' },
    });
    expect((await ben.listTests()).items).toEqual([]);
    expect((await ben.try('submitTest', { params, body: { answers: [] } })).status).toBe(403);
    await secretary.updateClass({ params: klass, body: { archived: true } });
    expect(await submit()).toEqual(refusal(409, 'test_closed'));
    expect(JSON.stringify(await ana.getTest({ params }))).not.toContain('correctIndex');
    expect(await secretary.try('publishTest', { params })).toEqual(refusal(409, 'class_archived'));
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
