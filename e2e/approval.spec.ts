import { HOUR } from '@sunday-school/core';
import { expect, test } from './support/fixtures';
import { button, card, chip, confirm, dialog, field, row, sees, tab } from './support/screen';

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const BORN = { birthDate: '1988-04-12' };

const membershipOf = async (user) => (await user.getMe()).membership;
const named = async ({ secretary }, q) => (await secretary.listPeople({ query: { q } })).items;
const openBatch = (phone, { secretary }) => phone(secretary, '/review-requests', SMALL_PHONE);

test('two requests of one new woman make one person', async ({ server, phone }) => {
  const school = await server.school();
  const first = await school.apply('Renata Alves', 'student', BORN);
  const second = await school.apply('Renata Alves', 'student', BORN);
  const page = await openBatch(phone, school);
  await sees(page, new RegExp(`may be from the same person: Renata Alves .*${second.user.email}`));
  await row(page, 'Include Renata Alves as a new person').click();
  await chip(page, /^New person/)
    .first()
    .click();
  await sees(page, new RegExp(`also chosen for ${second.user.email}`));
  await button(page, 'Approve 1').click();
  await expect(chip(page, /^Renata Alves.*already linked/)).toBeVisible();
  await expect(button(page, 'Approve 0')).toBeDisabled();
  expect(await named(school, 'renata')).toHaveLength(1);
  expect((await membershipOf(first)).status).toBe('pending');
});

test('a new person whom a colleague has just listed is not listed again', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  await school.apply('Renata Alves');
  const page = await phone(school.secretary, '/members', SMALL_PHONE);
  await chip(page, /^New person/).click();
  await school.addPerson('Renata Alves');
  await button(page, 'Approve as Student').click();
  await sees(dialog(page), /^Renata Alves has just been added to People/);
  await confirm(page, 'Close');
  await chip(page, /^Renata Alves/).click();
  await button(page, 'Approve as Student').click();
  await sees(page, 'Approved: Renata Alves');
  expect(await named(school, 'renata')).toMatchObject([{ hasAccount: true }]);
});

test('twins who are both new are approved together', async ({ server, phone }) => {
  const school = await server.school();
  for (const name of ['Daniel Costa', 'Daniela Costa']) await school.apply(name, 'student', BORN);
  const page = await openBatch(phone, school);
  await row(page, 'Include Daniela Costa as a new person').click();
  await chip(page, 'New person Daniel Costa').click();
  await button(page, 'Approve 2').click();
  await sees(page, '2 requests decided');
  expect(await named(school, 'costa')).toHaveLength(2);
});

test('two requests for one listed person are said beforehand', async ({ server, phone }) => {
  const school = await server.school();
  await school.addPerson('Tom Berg');
  const [{ membership }] = [await school.apply('Tom Berg'), await school.apply('Tom Berg')];
  const page = await openBatch(phone, school);
  await expect(chip(page, /^Tom Berg/)).toHaveCount(2);
  await expect(page.getByRole('main').getByRole('radio', { checked: true })).toHaveCount(0);
  for (const one of await chip(page, /^Tom Berg/).all()) await one.click();
  await sees(page, /can have only one account/);
  await expect(button(page, 'Approve 1')).toBeEnabled();
  await expect(button(page, 'Reject 2')).toBeEnabled();
  for (const path of ['/members', `/requests/${membership.id}`]) {
    await page.goto(path);
    await sees(page, /^Another request may be from the same person/);
  }
});

test('five namesakes are all reached and told apart, anyone is found, and the tick names them', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const marias = [];
  for (let n = 1; n <= 5; n++)
    marias.push(await school.addPerson('Maria Silva', { phone: `555-010${n}` }));
  await (await school.addClass('Adults', ['Ruth Okafor'])).enrol([marias[4].id]);
  const maria = await school.apply('Maria Silva');
  const page = await openBatch(phone, school);
  await button(page, 'Find somebody else: Maria Silva').click();
  await field(page, 'Search everyone').fill('ruth');
  await chip(dialog(page), /^Ruth Okafor/).click();
  await expect(row(page, 'Include Maria Silva as Ruth Okafor')).toBeChecked();
  await button(page, 'Show 2 more').click();
  await expect(chip(page, /^Maria Silva/)).toHaveText(
    marias.map(({ phone: number }) => new RegExp(number)),
  );
  await chip(page, /Adults.*555-0105/).click();
  await button(page, 'Approve 1').click();
  await sees(page, '1 request decided');
  expect((await membershipOf(maria)).personId).toBe(marias[4].id);
});

test('choices outlast a failure, and the count follows a cancelled request', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const names = ['Ana Souza', 'Ben Okafor', 'Cai Tran'];
  const users = [];
  for (const name of names) users.push(await school.apply(name));
  const page = await openBatch(phone, school);
  for (const name of names) await row(page, `Include ${name}`).click();
  await page.route('**/approve', (route) => route.abort());
  await button(page, 'Approve 3').click();
  await sees(page, /^3 requests could not be decided/);
  await page.unroute('**/approve');
  await users[1].endMembership({ params: users[1].membership });
  await button(page, 'Approve 2').click();
  await sees(page, '2 requests decided');
});

test("a teacher's card asks for her class, and one without is told to ask", async ({
  server,
  phone,
}) => {
  const school = await server.school();
  await school.addClass('Nursery');
  const [ruth, tom] = [
    await school.apply('Ruth Okafor', 'teacher'),
    await school.apply('Tom Berg', 'teacher'),
  ];
  const page = await phone(school.secretary, '/members', SMALL_PHONE);
  await chip(page, 'New person Ruth Okafor').click();
  await button(page, /^Assign to classes/)
    .first()
    .click();
  await row(page, 'Nursery').click();
  await confirm(page, 'Done');
  await button(page, 'Approve as Teacher').click();
  await sees(page, 'Approved: Ruth Okafor');
  expect((await ruth.listClasses()).items).toMatchObject([{ name: 'Nursery' }]);
  await chip(page, 'New person Tom Berg').click();
  await button(page, 'Approve as Teacher').click();
  await confirm(page, 'Approve without a class');
  await chip(page, 'Members 3').click();
  await sees(page, /^These are the accounts/);
  await expect(card(page, /Tom Berg.*no class/)).toBeVisible();
  await page.goto('/');
  await tab(page, 'Classes').click();
  await sees(page, /^1 teacher has no class: Tom Berg\./);

  const his = await phone(tom, '/', SMALL_PHONE);
  for (const name of ['Classes', 'Attendance']) {
    await tab(his, name).click();
    await sees(his, /^Ask the secretary to give you your class/);
  }
});

for (const [locale, approve] of [
  ['en-US', 'Approve as Teacher'],
  ['pt-BR', /^Aprovar como/],
]) {
  test(`the first request's Approve is in view on a small phone, in ${locale}`, async ({
    server,
    phone,
  }) => {
    const school = await server.school();
    await school.addClass('Adults', Array(5).fill('Maria Silva'));
    await school.apply('Maria Silva', 'teacher', { ...BORN, note: 'I teach the little ones' });
    await school.apply('Tom Berg');
    const page = await phone(school.secretary, '/members', { ...SMALL_PHONE, locale });
    await expect(button(page, /^(Choose who|Escolha quem)/)).toBeInViewport({ ratio: 1 });
    await chip(page, /^Maria Silva/)
      .first()
      .click();
    await expect(chip(page, /^Maria Silva/).first()).toBeInViewport({ ratio: 0.5 });
    await expect(button(page, approve)).toBeInViewport({ ratio: 1 });
  });
}

test('an archived person is restored with the approval, and not without it', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const params = await school.addPerson('Ana Souza', { archived: true });
  const { membership } = await school.apply('Ana Souza');
  const page = await phone(school.secretary, `/requests/${membership.id}`, SMALL_PHONE);
  await chip(page, /^Ana Souza/).click();
  await page.route('**/approve', (route) => route.abort());
  await button(page, 'Approve as Student').click();
  await confirm(page, 'Close');
  expect((await school.secretary.getPerson({ params })).archived).toBe(true);
  await page.unroute('**/approve');
  await page.goto('/members');
  await chip(page, /^Ana Souza/).click();
  await sees(page, /is archived and will be restored/);
  await button(page, 'Approve as Student').click();
  await sees(page, 'Approved: Ana Souza');
  expect((await school.secretary.getPerson({ params })).archived).toBe(false);
});

test('linking a person whose erasure is asked for asks first', async ({ server, phone }) => {
  const school = await server.school();
  const gone = await school.admit('Ana Souza', 'student');
  await gone.requestDeletion({ body: { erasePerson: true } });
  const ana = await school.apply('Ana Souza');
  const page = await phone(school.secretary, '/members', SMALL_PHONE);
  await chip(page, /^Ana Souza/).click();
  await button(page, 'Approve as Student').click();
  await confirm(page, 'Cancel');
  expect((await membershipOf(ana)).status).toBe('pending');
  await button(page, 'Approve as Student').click();
  await confirm(page, 'Keep and link');
  await sees(page, 'Approved: Ana Souza');
  expect(await named(school, 'ana')).toMatchObject([{ hasAccount: true, eraseAt: null }]);
});

test('a relink says first which tests follow the account', async ({ server, phone }) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Daniel Costa', 'Daniela Costa']);
  const account = await school.admit('Dani', 'student', { personId: klass.students[0] });
  const [opensAt, closesAt] = [-HOUR, HOUR].map((ms) => new Date(Date.now() + ms).toISOString());
  const questions = [{ kind: 'text', prompt: 'Why?', points: 1 }];
  const params = await school.secretary.createTest({
    body: { classId: klass.id, title: 'Quiz', opensAt, closesAt, questions },
  });
  await school.secretary.publishTest({ params });
  await account.submitTest({ params, body: { answers: [] } });
  const page = await phone(school.secretary, `/members/${account.membership.id}`, SMALL_PHONE);
  await card(page, 'Link to another person').click();
  await field(page, 'Search everyone').fill('daniela');
  await chip(page, /^Daniela Costa/).click();
  await sees(dialog(page), /moves to Daniela Costa with its score: Quiz \(Juniors\)/);
  await confirm(page, 'Link');
  await expect(card(page, /Daniela Costa.*Linked person/)).toBeVisible();
  const { items } = await school.secretary.listTestResults({ params });
  expect(items.map(({ submission }) => !!submission)).toEqual([false, true]);
});

test('asking again after a rejection keeps what was typed, also after a restart', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const ana = await server.signUp('Ana Souza');
  const page = await phone(ana, '/join', SMALL_PHONE);
  await field(page, 'Join code').fill(school.joinCode);
  await chip(page, 'Teacher').click();
  await field(page, /^Birth date/).fill(BORN.birthDate);
  await field(page, /How the secretary may know you/).fill("Mary's daughter");
  await button(page, 'Ask to join').click();
  await sees(page, 'Waiting for approval');
  await school.secretary.rejectMembership({
    params: await membershipOf(ana),
    body: { reason: 'Who?' },
  });
  await page.reload();
  await button(page, 'Make a new request').click();
  await button(page, 'Ask to join').click();
  await sees(page, 'Waiting for approval');
  expect(await membershipOf(ana)).toMatchObject({
    ...BORN,
    status: 'pending',
    role: 'teacher',
    note: "Mary's daughter",
  });
});
