import { HOUR } from '@sunday-school/core';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  daysAgo,
  sees,
  tab,
  text,
  throughSignIn,
} from './support/screen';

const SMALL = { viewport: { width: 360, height: 640 } };

async function setUp(server) {
  const school = await server.school();
  const { secretary } = school;
  const juniors = await school.addClass('Juniors');
  const classId = juniors.id;
  const ana = await school.admit('Ana', 'student', { classIds: [classId] });
  const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
  const questions = [
    { kind: 'choice', prompt: 'Where?', options: ['Rome', 'Tyre'], correctIndex: 0 },
  ];
  async function publish(title, opens, closes) {
    const body = { classId, title, opensAt: inHours(opens), closesAt: inHours(closes), questions };
    return secretary.publishTest({ params: await secretary.createTest({ body }) });
  }
  const announce = (title, body = 'Come') =>
    secretary.createAnnouncement({ body: { title, body } });
  return { school, secretary, juniors, ana, publish, announce };
}

test("a student's first screen says what is next, and follows the clock without signal", async ({
  server,
  phone,
}) => {
  const { secretary, juniors, ana, publish } = await setUp(server);
  await juniors.mark(daysAgo(7), [ana.membership.personId]);
  await secretary.createUnit({
    body: { classId: juniors.id, title: 'Acts', startDate: daysAgo(7), lessonCount: 4 },
  });
  await publish('Quiz', -1, 1);
  await publish('Review', 2, 3);
  const page = await phone(ana, 'about:blank', SMALL);
  await page.clock.install();
  await page.goto('/');
  await expect(card(page, /Lesson 2.*Today/)).toBeInViewport();
  await expect(page.getByRole('img', { name: /\d{4}: Present/ })).toBeInViewport();
  await expect(tab(page, 'Tests, 1 to answer')).toBeVisible();

  await card(page, /Quiz/).click();
  await chip(page, 'Rome').click();
  await button(page, 'Submit').click();
  await confirm(page, 'Submit');
  await button(page, 'Done').click();
  await expect(tab(page, 'Tests')).toBeVisible();

  await card(page, /100%/).click();
  await sees(page, 'Present');
  await expect(card(page, /^Acts/)).toBeVisible();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto('/');
  await expect(card(page, /100%/)).toBeVisible();
  await page.clock.fastForward(2 * HOUR);
  await expect(tab(page, 'Tests, 1 to answer')).toBeVisible();
  await expect(card(page, /Review/)).toBeVisible();
  await page.clock.fastForward(24 * HOUR);
  await expect(tab(page, 'Tests')).toBeVisible();
  await expect(card(page, /Lesson 3/)).toBeVisible();
});

test('the right answers wait for the last test that asks the question', async ({
  server,
  phone,
}) => {
  const { secretary, ana, publish } = await setUp(server);
  const [quiz, review] = [await publish('Quiz', -1, 1), await publish('Review', -1, 2)];
  const answers = [{ questionId: quiz.questions[0].id, choice: 1 }];
  await ana.submitTest({ params: quiz, body: { answers } });
  await secretary.closeTest({ params: quiz });
  const page = await phone(ana, '/', SMALL);
  await tab(page, 'Tests, 1 to answer').click();
  await expect(card(page, /Quiz.*Closed/)).not.toContainText('until');
  await card(page, /Quiz/).click();
  await sees(page, /^Another of your tests asks the same questions/);
  await secretary.closeTest({ params: review });
  await sees(page, 'Wrong: Tyre');
  await sees(page, 'Correct option: Rome');
  await secretary.publishTest({ params: quiz });
  await expect(text(page, 'Correct option: Rome')).toBeHidden();
});

test('announcements are new until seen, for each user of a shared phone', async ({
  server,
  phone,
}) => {
  const { school, ana, announce } = await setUp(server);
  await announce('Picnic');
  const ben = await school.admit('Ben', 'student');
  const page = await phone(ana, '/', SMALL);
  await page.route('**/seen', (route) => route.abort(), { times: 1 });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/seen'));
  await tab(page, 'Announcements, 1 new').click();
  await lost;
  await expect(tab(page, 'Announcements')).toBeVisible();
  await sees(page, 'New');

  await tab(page, 'Profile').click();
  await announce('Choir');
  await expect(tab(page, 'Announcements, 1 new')).toBeVisible();
  await page.reload();
  await tab(page, 'Announcements, 1 new').click();
  await expect(tab(page, 'Announcements')).toBeVisible();
  await page.reload();
  await sees(page, 'Choir');
  await expect(text(page, 'New')).toBeHidden();

  await tab(page, 'Profile').click();
  await card(page, 'Sign out').click();
  await throughSignIn(page, ben.user.email);
  await expect(tab(page, 'Announcements, 1 new')).toBeVisible();
});

test('a link in an announcement opens beside the app', async ({ server, phone }) => {
  const { ana, announce } = await setUp(server);
  const address = `${server.origin}/api/privacy`;
  await announce('Read this', `<b>Here</b> (${address}).`);
  const page = await phone(ana, '/announcements', SMALL);
  await sees(page, `<b>Here</b> (${address}).`);
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link').click();
  await expect(await opened).toHaveURL(address);
});
