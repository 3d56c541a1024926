import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  dialog,
  field,
  row,
  sees,
  sheetPath,
  text,
  today,
} from './support/screen';

const SMALL = { viewport: { width: 360, height: 640 } };

const scheduled = async (member) =>
  (await member.listAnnouncements({ query: { scheduled: 'true' } })).items;

test("times are shown and typed in the school's zone, named where the phone's differs", async ({
  server,
  phone,
}) => {
  const school = await server.school({ timeZone: 'America/New_York' });
  const { secretary } = school;
  const klass = await school.addClass('Juniors', ['Ana']);
  await klass.save('2021-01-07', { visitors: 1, updatedAt: '2021-01-07T05:30:00Z' });
  const west = { ...SMALL, timezoneId: 'America/Los_Angeles' };
  const page = await phone(secretary, `${sheetPath(klass, '2021-01-07')}/history`, west);
  await sees(page, /^Jan 7, 2021, 12:30\sAM \(New York time\)/);

  await page.goto('/announce');
  await field(page, 'Title').fill('Picnic');
  await field(page, 'Message').fill('Bring a hat');
  await row(page, 'Send later').click();
  await sees(page, 'New York time');
  await field(page, 'Send on').fill('2100-03-14');
  await page.locator('input[type=time]').fill('02:30');
  await sees(page, /skip this time. It counts as 3:30\sAM/);
  await button(page, 'Schedule').click();
  await expect
    .poll(() => scheduled(secretary))
    .toMatchObject([{ sendAt: '2100-03-14T07:30:00.000Z' }]);
  const home = await phone(secretary, '/announcements', {
    ...SMALL,
    timezoneId: 'America/Toronto',
  });
  await sees(home, /scheduled for Mar 14, 2100, 3:30\sAM$/);
});

test('a teacher is offered to cancel only their own, and can keep it', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const { id: classId } = await school.addClass('Juniors');
  const tom = await school.admit('Tom', 'teacher', { classIds: [classId] });
  const body = { title: 'Picnic', body: 'At noon', classId, sendAt: '2100-01-01T00:00:00Z' };
  for (const author of [school.secretary, tom]) await author.createAnnouncement({ body });
  const page = await phone(tom, '/announcements', SMALL);
  await button(page, 'Cancel announcement').click();
  await expect(dialog(page).getByRole('button')).toHaveText(['Keep', 'Cancel announcement']);
  await confirm(page, 'Keep');
  await expect(dialog(page)).toBeHidden();
  expect(await scheduled(tom)).toHaveLength(2);
});

test('a half-written announcement outlives the app, and its correction is told what went out', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  await school.addClass('Juniors');
  const page = await phone(school.secretary, '/announce', SMALL);
  await field(page, 'Title').fill('Picnic');
  await field(page, 'Message').fill('At noon');
  await page.route('**/api/announcements', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Send').click();
  await sees(page, /^Connection needed/);
  page.on('dialog', (leaving) => leaving.accept());
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('At noon');
  await field(page, 'Message').fill('At one');
  await button(page, 'Send').click();
  await expect(dialog(page)).toContainText(/already went out.*To: Whole school.*Picnic.At noon/s);
  await confirm(page, 'Close');
  const bodies = async () =>
    (await school.secretary.listAnnouncements()).items.map(({ body }) => body);
  expect(await bodies()).toEqual(['At noon']);
  await button(page, 'Send').click();
  await expect.poll(bodies).toEqual(['At one', 'At noon']);
});

test('a zone is found by offset or city, and a currency by code or name', async ({
  server,
  phone,
}) => {
  const { secretary } = await server.school();
  const page = await phone(secretary, '/school', SMALL);
  await button(page, /^Time zone/).click();
  await field(page, 'Search').fill('GMT-3');
  await expect(chip(page, /^São Paulo/)).toBeAttached();
  await expect(page.getByRole('radio').filter({ hasNotText: /GMT-3($| )/ })).toHaveCount(0);
  await field(page, 'Search').fill('sao paulo');
  await chip(page, /^São Paulo/).click();
  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('REA');
  await expect(page.getByRole('radio').first()).toHaveText(/BRL · Brazilian Real/);
  await field(page, 'Search').fill('jpy');
  await chip(page, /Japanese Yen/).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await secretary.getMe()).school)
    .toMatchObject({ timeZone: 'America/Sao_Paulo', currency: 'JPY' });
});

test('yen have no decimals, and a stored fraction is never rounded', async ({ server, phone }) => {
  const school = await server.school({ currency: 'JPY' });
  const { secretary } = school;
  const klass = await school.addClass('Juniors', ['Ana']);
  const date = today();
  await klass.save(date, { offeringCents: 7100, updatedAt: new Date().toISOString() });
  await secretary.createFinanceEntry({
    body: { type: 'income', category: 'donation', amountCents: 1250, date },
  });
  const page = await phone(secretary, '/', SMALL);
  await sees(page, '¥71');
  await page.goto(`${sheetPath(klass)}/history`);
  await sees(page, /¥71(?![.\d])/);
  await page.goto(sheetPath(klass));
  await expect(field(page, 'Offering (¥)')).toHaveValue('71');

  await page.goto('/finance');
  await card(page, '+¥12.50').click();
  await expect(field(page, 'Amount (¥)')).toHaveValue('12.50');
  await field(page, 'Note (optional)').fill('From Ana');
  await confirm(page, 'Save');
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Add entry').first().click();
  await field(page, 'Amount (¥)').fill('3.5');
  await confirm(page, 'Save');
  await sees(page, /Type a whole amount/);
  await field(page, 'Amount (¥)').fill('300');
  await confirm(page, 'Save');
  await sees(page, '+¥300');
  const { items } = await secretary.listFinance({ query: { from: date, to: date } });
  expect(items).toMatchObject([{ amountCents: 30_000 }, { amountCents: 1250, note: 'From Ana' }]);
});

test('a second class of the same name gets a warning', async ({ server, phone }) => {
  const school = await server.school();
  await school.addClass('Berçário');
  const page = await phone(school.secretary, '/classes', SMALL);
  await button(page, 'Add class').first().click();
  await field(page, 'Class name').fill('bercario ');
  await sees(page, /^There is already a class named Berçário/);
  await field(page, 'Class name').fill('Berçário 2');
  await expect(text(page, /^There is already/)).toBeHidden();
});

test("a school's only member leaves by deleting it, and keeps the account", async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const applicant = await phone(await school.apply('Pat'), '/', SMALL);
  await sees(applicant, 'Waiting for approval');
  const page = await phone(school.secretary, '/profile', SMALL);
  await card(page, 'Leave school').click();
  await expect(dialog(page)).toContainText(/Delete Central Church.*1 request to join is waiting/s);
  await confirm(page, 'Delete school');
  for (const one of [page, applicant]) await sees(one, 'Join your school, or start one.');
});
