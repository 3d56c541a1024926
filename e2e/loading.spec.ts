import { FIRST_VISIT_BUDGET, firstVisitBytes } from '../bench/firstVisit';
import { iconsNamedIn } from '../scripts/webFonts';
import { expect, test } from './support/fixtures';
import { button, card, readyForOffline, row, sees, sheetPath, tab, today } from './support/screen';

const UNSTORED = { serviceWorkers: 'block' };
const PART = '**/_expo/static/js/web/stages-*.js';
const chart = (page) => page.getByRole('img', { name: 'Juniors 50%' }).getByText('50%');

async function schoolWithSheet(server) {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana Souza', 'Ben Okafor']);
  await klass.mark(today(), [klass.students[0]]);
  return { secretary: school.secretary, klass };
}

test('a first visit keeps to its budget of bytes', async ({ browser, server }) => {
  const bytes = await firstVisitBytes(browser, server.origin);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(FIRST_VISIT_BUDGET);
});

test('a visit to the first screen stores all the code that a sheet and a chart need', async ({
  server,
  phone,
}) => {
  const { secretary, klass } = await schoolWithSheet(server);
  const page = await phone();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.context().route(
    (url) => !url.pathname.startsWith('/api/'),
    (route) => (route.request().serviceWorker() ? route.abort() : route.fallback()),
  );
  await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
    token: secretary.token,
    account: secretary.user.id,
  });
  const figures = page.waitForResponse(/\/api\/.*dashboard/).then((answer) => answer.json());
  await page.reload();
  await readyForOffline(page, klass);

  // The dashboard's figures are not kept on disk, so they alone are handed to the page.
  const json = await figures;
  await page.route(/\/api\/.*dashboard/, (route) => route.fulfill({ json }));
  await page.context().setOffline(true);
  await page.reload();
  await expect(chart(page)).toBeVisible();
  await page.goto(sheetPath(klass));
  await row(page, 'Ben Okafor').click();
  await button(page, 'Save').click();
  await sees(page, 'Offline – 1 change pending');
});

test('a start from the stored app never says that it needs a connection', async ({
  server,
  phone,
}) => {
  const { secretary, klass } = await schoolWithSheet(server);
  const page = await phone(secretary);
  await readyForOffline(page, klass);
  await page.addInitScript(() => {
    window.shown = '';
    new MutationObserver(() => (window.shown += document.body?.textContent)).observe(document, {
      subtree: true,
      childList: true,
    });
  });
  await page.reload();
  await expect(chart(page)).toBeVisible();
  await expect(page).toHaveTitle(/^Hello, .* – Sunday School$/);
  const shown = await page.evaluate(() => window.shown);
  expect(shown).toContain('Juniors');
  expect(shown).not.toContain('Connection needed');
});

test('the signed-in screens are fetched again after a failure, without a reload', async ({
  server,
  phone,
}) => {
  const page = await phone((await schoolWithSheet(server)).secretary, '/icon.png', UNSTORED);
  await page.route(PART, (route) => route.abort());
  await page.goto('/');
  await sees(page, 'Connection needed');
  await button(page, 'Try again').click();
  await page.evaluate(() => (window.isSamePage = true));
  await page.unroute(PART);
  await expect(chart(page)).toBeVisible();
  expect(await page.evaluate(() => window.isSamePage)).toBe(true);
});

test('a page whose signed-in screens went with a release offers to reload', async ({
  server,
  phone,
}) => {
  const page = await phone((await schoolWithSheet(server)).secretary, '/icon.png', UNSTORED);
  let loads = 0;
  page.on('request', (request) => request.isNavigationRequest() && loads++);
  await page.route(PART, (route) =>
    loads > 1
      ? route.fallback()
      : route.continue({
          url: route
            .request()
            .url()
            .replace(/-\w+\.js$/, '-0.js'),
        }),
  );
  await page.goto('/');
  await card(page, 'A new version is ready').click();
  await expect(chart(page)).toBeVisible();
});

test('a page left open needs no file of its release to open a chart', async ({ server, phone }) => {
  const page = await phone((await schoolWithSheet(server)).secretary, '/icon.png', UNSTORED);
  await page.goto('/more');
  await tab(page, 'Dashboard').waitFor();
  await page.route('**/_expo/**', (route) => route.fulfill({ status: 404 }));
  await tab(page, 'Dashboard').click();
  await expect(chart(page)).toBeVisible();
});

test('every icon on a screen has its glyph', async ({ server, phone }) => {
  const page = await phone((await schoolWithSheet(server)).secretary, '/more');
  await tab(page, 'Dashboard').waitFor();
  const inked = await page.evaluate(() => {
    const pen = document.createElement('canvas').getContext('2d');
    pen.font = '20px ionicons';
    const width = (glyph) => pen.measureText(glyph).width;
    return document.body.textContent.match(/[\ue000-\uf8ff]/g).map(width);
  });
  expect(new Set(inked)).toEqual(new Set([20]));
});

test('an empty date field asks for a date, and a filled one shows it', async ({
  server,
  phone,
}) => {
  const page = await phone((await schoolWithSheet(server)).secretary, '/edit-person');
  const date = page.locator('input[type=date]');
  const prompt = date.locator('..').getByText('Choose');
  await expect(prompt).toBeVisible();
  await date.fill('1960-05-04');
  await date.blur();
  await expect(prompt).toBeHidden();
  await expect(date).not.toHaveAttribute('data-blank');
  await card(page, /^Clear:/).click();
  await expect(prompt).toBeVisible();
});

test('the icon font takes the names that the source writes or computes, and no other', () => {
  const source = [
    '<Icon name="rocket" />',
    "const icon = 'paw-sharp', side = up ? 'up' : 'down';",
    '`${icon}-outline`; `caret-${side}`; // a bicycle',
  ].join('\n');
  expect(iconsNamedIn(source).sort()).toEqual([
    'caret-down',
    'caret-down-outline',
    'caret-up',
    'caret-up-outline',
    'paw-sharp',
    'rocket',
    'rocket-outline',
  ]);
});
