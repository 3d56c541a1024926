import { expect, test } from './support/fixtures';
import { card, chip, field, row, sees, tab, text, today } from './support/screen';
import { NAMES, offline, setUp, SMALL_PHONE, ticked } from './support/sheet';

const TOUCH = { ...SMALL_PHONE, hasTouch: true };

async function drag(page, [x, y], [across, down]) {
  const touch = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x, y });
  for (const part of [0.25, 0.5, 0.75, 1])
    await send('touchMove', { x: x + across * part, y: y + down * part });
  await send('touchEnd');
}
const pull = (page) => drag(page, [180, 200], [0, 240]);

/** With the feed silent, only a pull brings news. */
async function silenceFeed(page) {
  await page.context().route('**/api/changes*', () => undefined);
  await page.reload();
}

const boxesOf = (locator) =>
  locator.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
const linesOf = async (locator) => new Set((await boxesOf(locator)).map(({ top }) => top)).size;

test('a pull fetches what its screen reads, and the figures say when', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', NAMES);
  await klass.mark(today(), klass.students.slice(0, 1));
  const page = await phone(school.secretary, '/', TOUCH);
  await silenceFeed(page);
  await sees(page, '25%');
  await sees(page, /^Updated today at/);
  await expect(page.getByRole('img', { name: 'Juniors 25%' })).toBeInViewport({ ratio: 1 });

  await klass.mark(today(), klass.students);
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await drag(page, [180, 200], [0, 60]);
  await pull(page);
  await sees(page, '100%');

  await tab(page, 'Classes').click();
  await expect(card(page, 'Juniors')).toBeVisible();
  await school.addClass('Adults', []);
  await pull(page);
  await expect(card(page, 'Adults')).toBeVisible();
  expect(asked.filter((path) => path === '/api/dashboard')).toHaveLength(1);
});

test('a pull keeps what is unsaved on a sheet, offline too', async ({ server, phone }) => {
  const { page, klass } = await setUp({ server, phone }, { options: TOUCH });
  await silenceFeed(page);
  await row(page, NAMES[0]).click();
  await field(page, 'Visitors').fill('3');
  await klass.save(today(), { marks: [{ personId: klass.students[2], present: true }] });
  await pull(page);
  await expect(row(page, NAMES[2])).toBeChecked();
  await offline(page);
  await pull(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(row(page, NAMES[0])).toBeChecked();
  await expect(ticked(page)).toHaveCount(2);
  await expect(field(page, 'Visitors')).toHaveValue('3');
});

test('a kept list tells the time at which it was fetched', async ({ server, phone }) => {
  const { secretary } = await server.school();
  await secretary.createAnnouncement({ body: { title: 'Picnic', body: 'At ten.' } });
  const page = await phone(secretary, '/announcements', TOUCH);
  await sees(page, /^Updated today at/);
  await page.context().route('**/api/**', (route) => route.abort());
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage).filter((one) => one.includes('listAnnouncements')))
      localStorage[key] = JSON.stringify({
        ...JSON.parse(localStorage[key]),
        at: Date.parse('2024-03-03T12:00Z'),
      });
  });
  await page.reload();
  await sees(page, 'Picnic');
  await pull(page);
  await sees(page, /^Updated Mar 3, 2024/);
  await expect(text(page, /^Updated today/)).toBeHidden();
});

test("a class's tabs fit a small phone, and its students fill a laptop", async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', NAMES);
  const page = await phone(school.secretary, `/classes/${klass.id}`, { locale: 'pt-BR' });
  const students = page.getByText(new RegExp(`^(${NAMES.join('|')})$`));
  for (const [width, lines] of [
    [320, 4],
    [360, 4],
    [1280, 2],
  ]) {
    await page.setViewportSize({ width, height: 640 });
    await expect.poll(() => linesOf(students)).toBe(lines);
    for (const name of ['Alunos', 'Relatório'])
      await expect(chip(page, name)).toBeInViewport({ ratio: 0.99 });
    expect(await linesOf(page.getByRole('radio'))).toBe(1);
  }
});

test("turning the phone leaves a row's dialog as it was", async ({ server, phone }) => {
  const school = await server.school();
  for (const name of ['Ana Souza', 'Ben Okafor']) await school.apply(name, 'student');
  const page = await phone(school.secretary, '/review-requests');
  const searches = page.getByRole('button', { name: /somebody else/ });
  await searches.first().click();
  const search = page.getByRole('dialog').getByRole('textbox');
  await search.fill('Sara');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('dialog').getByRole('radio', { name: /^Sara/ })).toBeVisible();
  await expect(search).toHaveValue('Sara');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect.poll(() => linesOf(searches)).toBe(1);
  await expect(searches).toHaveCount(2);
});
