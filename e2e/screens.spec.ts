import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { dialog } from './support/screen';
import { noteWork, settled } from './support/settled';
import { tourOf } from './support/tour';

/** Set SCREENSHOTS to a folder to keep a picture of each stop. */
const folder = process.env.SCREENSHOTS;

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];
const BROKEN_TEXT = /Something went wrong|Algo deu errado|^[a-z]+\.\w+$|undefined|NaN|\{\{/;

const PHONE = { width: 390, height: 844 };

/** A stop is opened in the first look of its language, and changed to the second where it stands. */
const LOOKS = {
  'en-US': {
    light: { colorScheme: 'light', viewport: PHONE, rules: WCAG },
    dark: { colorScheme: 'dark', viewport: PHONE, rules: COLOUR_RULES },
  },
  'pt-BR': {
    narrow: { colorScheme: 'light', viewport: { width: 320, height: 640 }, rules: WCAG },
    wide: { colorScheme: 'dark', viewport: { width: 1280, height: 800 }, rules: WCAG },
  },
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

async function changeTo(page, { colorScheme, viewport }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
}

async function check(page, name, { colorScheme, rules }) {
  // The server's own pages follow the scheme without a script.
  await page.waitForFunction(
    (scheme) => ['', scheme].includes(document.documentElement.style.colorScheme),
    colorScheme,
  );
  await settled(page);
  if (folder) await page.screenshot({ path: `${folder}/${name}.png` });
  expect.soft(await page.evaluate(violations, rules), name).toEqual([]);
  expect.soft(await page.evaluate(clipped), name).toEqual([]);
  await expect.soft(page.getByText(BROKEN_TEXT), name).toHaveCount(0);
}

for (const [locale, looks] of Object.entries(LOOKS)) {
  const [first, second] = Object.keys(looks);
  test(`every screen is accessible and unclipped: ${first} and ${second}`, async ({
    phone,
    server,
  }) => {
    test.setTimeout(900_000);
    for (const [user, stops] of await tourOf(server)) {
      const page = await phone(user, 'about:blank', { locale });
      await page.addInitScript(noteWork);
      for (const [name, path, act] of stops) {
        await changeTo(page, looks[first]);
        await page.goto(path);
        if (act) await settled(page).then(() => act(page));
        await page.evaluate(AXE);
        await check(page, `${first}/${name}`, looks[first]);
        const dialogs = await dialog(page).count();
        await changeTo(page, looks[second]);
        await check(page, `${second}/${name}`, looks[second]);
        expect.soft(await dialog(page).count(), `${name} keeps its dialog`).toBe(dialogs);
      }
    }
  });
}
