import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { noteWork, settled } from './support/settled';
import { tourOf } from './support/tour';

/** Set SCREENSHOTS to a folder to keep a picture of each stop. */
const folder = process.env.SCREENSHOTS;

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
const BROKEN_TEXT = /Something went wrong|Algo deu errado|^[a-z]+\.\w+$|undefined|NaN|\{\{/;

const SETTINGS = {
  light: { colorScheme: 'light' },
  narrow: { colorScheme: 'light', locale: 'pt-BR', viewport: { width: 320, height: 640 } },
  wide: { colorScheme: 'dark', locale: 'pt-BR', viewport: { width: 1280, height: 800 } },
};

/** Texts that stick out of the window, other than in something that scrolls sideways. */
function clipped() {
  const scrolls = (element) =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input')]
    .filter(
      (element) =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]') && !scrolls(element),
    )
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => element.textContent);
}

async function violations(runOnly) {
  const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

const photograph = (page, setting, name) =>
  folder && page.screenshot({ path: `${folder}/${setting}/${name}.png` });

/** Only the colours differ, so the stop is not visited again. */
async function checkInTheDark(page, name) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForFunction(() => document.documentElement.style.colorScheme !== 'light');
  await settled(page);
  await photograph(page, 'dark', name);
  expect.soft(await page.evaluate(violations, COLOUR_RULES), `${name}, dark`).toEqual([]);
}

for (const [setting, options] of Object.entries(SETTINGS)) {
  test(`every screen is accessible and unclipped: ${setting}`, async ({ phone, server }) => {
    test.setTimeout(900_000);
    for (const [user, stops] of await tourOf(server)) {
      const page = await phone(user, 'about:blank', options);
      await page.addInitScript(noteWork);
      for (const [name, path, act] of stops) {
        await page.emulateMedia({ colorScheme: options.colorScheme });
        await page.goto(path);
        await settled(page);
        if (act) await act(page).then(() => settled(page));
        await photograph(page, setting, name);
        await page.evaluate(AXE);
        expect.soft(await page.evaluate(violations, WCAG), name).toEqual([]);
        expect.soft(await page.evaluate(clipped), name).toEqual([]);
        await expect.soft(page.getByText(BROKEN_TEXT), name).toHaveCount(0);
        if (setting === 'light') await checkInTheDark(page, name);
      }
    }
  });
}
