import { expect, test } from './support/fixtures';
import { button, card, field, sees, tab, today } from './support/screen';

async function schoolOfClasses(server) {
  const school = await server.school();
  const klass = await school.addClass('Adults', ['Ana Souza', 'Ben Okafor']);
  await klass.mark(today(), [klass.students[0]]);
  for (let n = 10; n < 24; n++) await school.addClass(`Room ${n}`, []);
  return { secretary: school.secretary, klass };
}

test('a covered screen fetches nothing, and is current on its return', async ({
  server,
  phone,
}) => {
  const { secretary, klass } = await schoolOfClasses(server);
  const page = await phone(secretary);
  await sees(page, '50%');
  await tab(page, 'Classes').click();
  await secretary.updateClass({ params: klass, body: { name: 'Adult class' } });
  await expect(card(page, 'Adult class')).toBeVisible();

  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await klass.mark(today(), klass.students);
  await button(page, 'Add class').click();
  await field(page, 'Class name').fill('Babies');
  await button(page, 'Save').click();
  await button(page, 'Enrol students').waitFor();
  await button(page, 'Back').click();
  await expect(card(page, 'Babies')).toBeVisible();
  expect(asked).toContain('/api/classes');
  expect(asked).not.toContain('/api/dashboard');

  await tab(page, 'Dashboard').click();
  await sees(page, '100%');
});

test('a covered screen keeps its search and its place, out of reach of the keyboard', async ({
  server,
  phone,
}) => {
  const page = await phone((await schoolOfClasses(server)).secretary, '/classes');
  await field(page, 'Search classes').fill('room');
  const last = card(page, 'Room 23');
  await last.click();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();

  await tab(page, 'More').click();
  await sees(page, 'Finance');
  for (let n = 0; n < 20; n++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await tab(page, 'Classes').click();
  await expect(field(page, 'Search classes')).toHaveValue('room');
  await expect(last).toBeInViewport();

  await last.hover();
  await page.mouse.down();
  await expect(last).toHaveCSS('opacity', '0.65');
});
