import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import type { Driver } from './engines';

const PATIENCE = { timeout: 45_000, interval: 100 };

/** Runs in the page: the middle of an enabled control with this name, if nothing covers it. */
function locate(selector, name) {
  for (const control of document.querySelectorAll(selector)) {
    const label = control.ariaLabel ?? (control.labels?.[0] ?? control).innerText;
    const isOff = control.disabled || control.ariaDisabled === 'true';
    // An icon is a character for private use.
    if (isOff || label.replace(/\p{Co}/gu, '').trim() !== name) continue;
    const { left, top, width, height } = control.getBoundingClientRect();
    const [x, y] = [Math.round(left + width / 2), Math.round(top + height / 2)];
    if (control.contains(document.elementFromPoint(x, y))) return { x, y };
    control.scrollIntoView({ block: 'center' });
  }
  return null;
}

/** Runs in the page: waits until what it holds has reached the screen. */
async function painted() {
  await Promise.allSettled([
    document.fonts.ready,
    ...[...document.images].map((one) => one.decode()),
  ]);
  for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
}

const SELECTORS = {
  button: 'button, [role=button]',
  link: 'a',
  field: 'input',
  chip: '[role=radio]',
  row: '[role=checkbox]',
};

/** What a person does with a browser. Each step waits for its condition, and acts once. */
export function userOf(driver: Driver, engine: string) {
  const poll = (reader, ...args) => expect.poll(() => driver.read(reader, ...args), PATIENCE);
  const words = () => document.body.innerText;
  let pictures = 0;

  async function tap(kind: keyof typeof SELECTORS, name: string) {
    let last;
    const point = await vi.waitFor(async () => {
      const before = last;
      last = await driver.read(locate, SELECTORS[kind], name);
      if (last && last.x === before?.x && last.y === before.y) return last;
      throw new Error(`No ${kind} "${name}" is at rest in:\n${await driver.read(words)}`);
    }, PATIENCE);
    await driver.tap(point);
  }

  return {
    tap,
    poll,
    sees: (text: string | RegExp) => poll(words).toMatch(text),
    seesNo: (text: string | RegExp) => poll(words).not.toMatch(text),
    async fill(label: string, text: string) {
      await tap('field', label);
      await poll(() => document.activeElement.labels?.[0]?.innerText).toBe(label);
      await driver.type(text);
      await poll(() => document.activeElement.value).toBe(text);
    },
    /** Keeps a picture, where `SCREENSHOTS` names a folder. */
    async photograph(name: string) {
      const folder = process.env.SCREENSHOTS;
      if (!folder) return;
      mkdirSync(folder, { recursive: true });
      await driver.read(painted);
      await driver.photograph(join(folder, `${engine}-${++pictures}-${name}.png`));
    },
  };
}
