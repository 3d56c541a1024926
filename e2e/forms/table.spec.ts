import { readdirSync, readFileSync } from 'node:fs';
import { routes } from '@sunday-school/core';
import { expect, test } from '../support/fixtures';
import { button, confirm, dialog, text } from '../support/screen';
import { doubleTap } from './doubleTap';
import { lineOf } from './line';
import { ROWS, STORE_NOTHING, UNPROMPTED } from './rows';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, serviceWorkers: 'block' };

test('every form and action button has a row', () => {
  const writes = Object.keys(routes).filter(
    (name) => routes[name].method !== 'GET' && !(name in UNPROMPTED),
  );
  const missing = readdirSync('app/src', { recursive: true })
    .filter((file) => /^(screens|components|hooks\/useExits).*\.tsx?$/.test(file))
    .flatMap((file) => {
      const source = readFileSync(`app/src/${file}`, 'utf8');
      const rows = ROWS.filter((row) => [row.file].flat().includes(file));
      const acts = /\buse(Form|RecordForm|Action|Send)\(|outbox\.add\(/.test(source);
      return [
        ...(acts && rows.length === 0 && !(file in STORE_NOTHING) ? [file] : []),
        ...writes
          .filter((name) => new RegExp(`(send|call|change)\\(\\s*'${name}'`).test(source))
          .filter((name) => !rows.some((row) => [row.route, ...(row.also ?? [])].includes(name)))
          .map((name) => `${file}: ${name}`),
      ];
    });
  expect(missing).toEqual([]);
});

const inView = (locator) => expect(locator).toBeInViewport({ ratio: 0.95 });

/** The banner has the same words before any try, so it does not count. */
async function seesFailure(page) {
  const notice = page.getByRole('alert').or(button(page, /decided/));
  const question = page.getByRole('dialog', { name: 'That did not work' });
  await inView(notice.or(question).getByText('Connection needed').filter({ visible: true }).last());
  if (await question.isVisible()) await confirm(page, 'Close');
}

/** Opens a row's screen in a new school, and gives its steps. */
async function begin(row, { server, phone }) {
  const school = await server.school();
  const world = { ...school, server, ...(await row.arrange?.(school, server)) };
  const page = await phone(world.user ?? school.secretary, 'about:blank', SMALL_PHONE);
  const line = await lineOf(page, row.isQueued ? 'sendQueue' : row.route);
  await page.goto(row.path(world));
  await row.fill?.(page, world);
  const opener = () => row.control(page, world);
  const control = () => (row.asks ? button(dialog(page), row.asks) : opener());
  await expect(opener()).toBeEnabled();
  const stored = () => expect.poll(() => row.stored(world));
  const ask = async () => row.asks && (await opener().click());
  const press = () => ask().then(() => control().click());
  return { world, page, line, opener, control, stored, ask, press };
}

for (const row of ROWS) {
  test(`${row.name}: leaving, a failure, a lost answer, a changed retry and a double tap`, async ({
    server,
    phone,
  }) => {
    const { world, page, line, opener, control, stored, ask, press } = await begin(row, {
      server,
      phone,
    });
    const before = await row.stored(world);

    if (row.leave) {
      await button(page, row.leave).click();
      await expect(dialog(page)).toContainText('Discard your changes?');
      await confirm(page, 'Cancel');
    }
    if (row.asks) {
      await doubleTap(page, opener(), () => expect(control()).toBeVisible(), line);
      if (row.warns) await expect(dialog(page)).toContainText(row.warns);
      await confirm(page, /^(Cancel|Keep)$/);
    }

    if (row.isQueued) {
      line.state = 'losing';
      await doubleTap(page, control(), () => inView(text(page, /^Offline – \d changes? pending/)));
      await stored().not.toEqual(before);
      line.state = 'up';
      await expect(text(page, /pending/)).toBeHidden({ timeout: 60_000 });
      return stored().toEqual(row.saved);
    }

    for (const state of ['down', 'losing']) {
      line.state = state;
      await press();
      await stored().toEqual(state === 'down' ? before : row.saved);
      await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
      await seesFailure(page);
    }

    const { correct, saved = row.saved, says } = row.retry ?? {};
    await correct?.(page, world);
    await ask();
    line.state = 'back';
    const answered = page.waitForResponse(
      (one) => one.request().method() === routes[row.route].method,
    );
    const landed = async () => {
      await answered;
      await stored().toEqual(saved);
      if (says) await inView(text(page, says));
      else await row.ends(page, world);
    };
    // A control that stays after a refusal is rightly tapped again.
    if (row.retry?.stays) await control().click().then(landed);
    else await doubleTap(page, control(), landed, line);
    await stored().toEqual(saved);
    if (!says) await expect(text(page, /permission|Connection needed/)).toBeHidden();
  });

  if (typeof row.colleague === 'string') continue;
  test(`${row.name}: a colleague acts first`, async ({ server, phone }) => {
    const { world, page, line, stored, press } = await begin(row, { server, phone });
    const { acts, clash, says, saved = row.saved } = row.colleague;
    line.state = 'back';
    await acts(world);
    await press();
    if (clash) {
      await expect(dialog(page)).toContainText(clash);
      await expect(dialog(page)).not.toContainText(/Saved:.*Saved:/s);
      await confirm(page, 'Save mine');
    }
    if (says) await inView(text(page, says));
    else await row.ends(page, world);
    await stored().toEqual(saved);
  });
}
