import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { tourOf } from './support/tour';

/** Set SCREENSHOTS to a folder to keep a picture of each stop. */
const folder = process.env.SCREENSHOTS;

const SETTINGS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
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

async function settled(page) {
  await expect(
    page.getByRole('heading', { level: 1 }).or(page.getByRole('dialog')).first(),
  ).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading|Carregando/ })).toHaveCount(0);
  await page.waitForTimeout(450);
}

for (const [setting, options] of Object.entries(SETTINGS)) {
  test(`every screen is accessible and unclipped: ${setting}`, async ({ phone, server }) => {
    test.setTimeout(900_000);
    for (const [user, stops] of await tourOf(server)) {
      const page = await phone(user, '/', options);
      for (const [name, path, act] of stops) {
        await page.goto(path);
        await settled(page);
        if (act) await act(page).then(() => settled(page));
        if (folder) await page.screenshot({ path: `${folder}/${setting}/${name}.png` });
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(() =>
          window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] }),
        );
        const faults = violations.flatMap(({ id, nodes }) =>
          nodes.map(
            (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
          ),
        );
        expect.soft([...faults, ...(await page.evaluate(clipped))], name).toEqual([]);
        await expect
          .soft(
            page.getByText(/Something went wrong|Algo deu errado|^[a-z]+\.\w+$|undefined|NaN|\{\{/),
            name,
          )
          .toHaveCount(0);
      }
    }
  });
}
