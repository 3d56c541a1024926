import { doubleTap } from './forms/doubleTap';
import { expect, test } from './support/fixtures';
import { button, card, chip, confirm, dialog, field, sees, text } from './support/screen';

const SMALL = { viewport: { width: 360, height: 640 } };
const choice = {
  kind: 'choice',
  prompt: 'Where?',
  options: ['Rome', 'Jericho', 'Tyre'],
  correctIndex: 0,
};
const essay = { kind: 'text', prompt: 'Why?', points: 5 };

async function setUp({ server, phone }, questions, { publish = true, ...times } = {}) {
  const school = await server.school();
  const { secretary } = school;
  const { id: classId } = await school.addClass('Juniors');
  const ana = await school.admit('Ana', 'student', { classIds: [classId] });
  const open = { opensAt: '2020-01-01T00:00:00Z', closesAt: '2120-01-01T00:00:00Z' };
  const params = await secretary.createTest({
    body: { classId, title: 'Quiz', ...open, ...times, questions },
  });
  if (publish) await secretary.publishTest({ params });
  return {
    school,
    secretary,
    params,
    stored: () => secretary.getTest({ params }),
    handIn: (...replies) =>
      ana.submitTest({
        params,
        body: {
          answers: replies.map((one, n) => ({ questionId: params.questions[n].id, ...one })),
        },
      }),
    student: () => phone(ana, `/tests/${params.id}`, SMALL),
    staff: () => phone(secretary, `/tests/${params.id}/results`, SMALL),
  };
}

async function submit(page) {
  await button(page, 'Submit').click();
  await confirm(page, 'Submit');
}

test('answers stay while the teacher edits, and a first submission is thanked', async ({
  server,
  phone,
}) => {
  const quiz = await setUp({ server, phone }, [{ ...essay, prompt: 'Woh?' }, essay, choice]);
  const page = await quiz.student();
  for (const answer of ['Luke', 'Mercy']) {
    await field(page, 'Your answer').fill(answer);
    await button(page, 'Next').click();
  }
  await chip(page, 'Jericho').click();
  const [, why, where] = quiz.params.questions;
  const questions = [
    { ...why, prompt: 'Why so?' },
    { ...where, options: ['Jericho', 'Tyre'] },
  ];
  await quiz.secretary.updateTest({ params: quiz.params, body: { questions } });
  await sees(page, 'Question 2 of 2');
  await expect(chip(page, 'Jericho')).toBeChecked();
  await button(page, 'Previous').click();
  await sees(page, 'Why so?');
  await expect(field(page, 'Your answer')).toHaveValue('Mercy');
  await button(page, 'Next').click();
  // The submission is accepted, and no read works after it.
  await page.route(`**/api/tests/${quiz.params.id}`, (route) => route.abort());
  await submit(page);
  await sees(page, 'Thank you! Your answers were submitted.');
  await sees(page, 'Pending marking');
  const { items } = await quiz.secretary.listTestResults({ params: quiz.params });
  expect(items[0].submission.answers).toMatchObject([{ text: 'Mercy' }, { choice: 0 }]);
});

test('a long question is whole in the builder, and opens at its top', async ({ server, phone }) => {
  const prompt = 'Which of these three was a neighbour to the man who fell among robbers? '
    .repeat(13)
    .trim();
  const quiz = await setUp(
    { server, phone },
    [1, 2, 3].map(() => ({ ...choice, prompt })),
  );
  const page = await quiz.student();
  await chip(page, 'Tyre').click();
  await doubleTap(page, button(page, 'Next'), () => sees(page, 'Question 2 of 3'));
  await sees(page, 'Question 2 of 3');
  expect((await text(page, prompt).boundingBox()).y).toBeGreaterThan(60);
  const staff = await quiz.staff();
  await button(staff, 'Edit test').click();
  const hidden = (input) => [
    input.scrollHeight - input.clientHeight,
    input.scrollWidth - input.clientWidth,
  ];
  expect(await field(staff, 'Question').first().evaluate(hidden)).toEqual([0, 0]);
  await button(staff, 'Remove question 1').click();
  await confirm(staff, 'Cancel');
  await expect(field(staff, 'Question')).toHaveCount(3);
});

test('a wrong key is seen and corrected; a mark is overridden, cleared and voided', async ({
  server,
  phone,
}) => {
  const quiz = await setUp({ server, phone }, [choice, essay]);
  await quiz.handIn({ choice: 1 }, { text: 'Mercy' });
  const page = await quiz.staff();
  async function mark(points, typed, outcome) {
    await field(page, `Points, out of ${points}`).fill(typed);
    await button(page, 'Save').click();
    await expect(dialog(page)).toBeHidden();
    await card(page, new RegExp(`Ana.*${outcome}`)).click();
  }
  await card(page, /Ana/).click();
  await sees(page, 'Correct option: Rome');
  await field(page, 'Points, out of 5').fill('200');
  await button(page, 'Save').click();
  await sees(page, 'Must be at most 5');
  await mark(5, '3.3', '3.3/6');
  await button(page, 'Cancel').click();

  await button(page, 'Edit test').click();
  await chip(page, 'B').click();
  await expect(button(page, /^(Remove|Add option|Short text)/)).toHaveCount(0);
  await button(page, 'Save').click();
  await card(page, /Ana.*4.3\/6/).click();
  await mark(1, '0,5', '3.8/6');
  await mark(5, '', 'Pending marking');
  await button(page, 'Void submission').click();
  await confirm(page, 'Void submission');
  await sees(page, 'Not submitted');
});

test('publishing late asks for a closing time; closing and reopening ask first', async ({
  server,
  phone,
}) => {
  const quiz = await setUp({ server, phone }, [choice], {
    publish: false,
    closesAt: '2020-01-08T00:00:00Z',
  });
  const page = await quiz.staff();
  await button(page, 'Publish').click();
  await sees(page, 'Choose a new closing time');
  await confirm(page, 'Publish');
  await sees(page, 'This time has already passed');
  await field(page, 'Closes').fill('2120-01-01');
  await confirm(page, 'Publish');
  await sees(page, 'Open');
  await button(page, 'Close test now').click();
  await sees(page, 'Close this test now?');
  expect(await quiz.stored()).toMatchObject({
    phase: 'open',
    closesAt: '2120-01-01T00:00:00.000Z',
  });
  await confirm(page, 'Close test now');
  await button(page, 'Reopen').click();
  await sees(page, /Students have been shown the correct options/);
  await confirm(page, 'Reopen');
  await sees(page, 'Open');
});

test('a later closing time that reopens a test warns of the key', async ({ server, phone }) => {
  const quiz = await setUp({ server, phone }, [choice], { closesAt: '2020-01-08T00:00:00Z' });
  const page = await quiz.staff();
  await button(page, 'Edit test').click();
  await field(page, 'Closes').fill('2120-01-01');
  await sees(page, /Students have been shown the correct options/);
});

test("a teacher who sits in the adults' class reads its lessons and takes its test", async ({
  server,
  phone,
}) => {
  const quiz = await setUp({ server, phone }, [choice]);
  const { classId } = quiz.params;
  const nursery = await quiz.school.addClass('Nursery');
  const tom = await quiz.school.admit('Tom', 'teacher', { classIds: [nursery.id] });
  await quiz.secretary.enroll({
    params: { id: classId },
    body: { personIds: [tom.membership.personId] },
  });
  await quiz.secretary.createUnit({
    body: { classId, title: 'Acts', startDate: '2027-01-03', lessonCount: 2 },
  });
  const page = await phone(tom, '/more', SMALL);
  await card(page, /My classes/).click();
  await card(page, /See the class/).click();
  await card(page, /^Acts/).click();
  await sees(page, 'Lesson 2');
  await expect(button(page, 'Edit unit')).toBeHidden();
  await page.goto('/more');
  await card(page, /Tests/).click();
  await card(page, /Quiz/).click();
  await chip(page, 'Rome').click();
  await submit(page);
  await sees(page, /Thank you/);
  await sees(await quiz.staff(), '1/1');
  await page.goto(`/classes/${classId}`);
  await sees(page, 'You do not have permission for this');
});
