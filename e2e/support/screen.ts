import { expect } from '@playwright/test';
import { addDays } from '@sunday-school/core';
import { PASSWORD } from '../../server/test/support/client';

const named = (role) => (page, name) =>
  page.getByRole(role, { name, exact: typeof name === 'string' });

export const button = named('button');
export const tab = named('tab');
export const chip = named('radio');
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page
    .getByText(words, { exact: typeof words === 'string' })
    .filter({ visible: true })
    .first();
export const dialog = (page) => page.getByRole('dialog');
export const confirm = (page, label) => button(dialog(page), label).click();
export const row = (page, name) => page.getByRole('checkbox', { name });
export const card = (page, name) => page.getByRole('button', { name });

export const sees = (page, words) => expect(text(page, words)).toBeVisible();

export const today = () => new Date().toISOString().slice(0, 10);
export const daysAgo = (count) => addDays(today(), -count);
export const sheetPath = (klass, date = today()) => `/classes/${klass.id}/attendance/${date}`;

/** Signs in on the server's own page. With a name, it creates the account. */
export async function throughSignIn(page, email, name) {
  await button(page, /^(Sign in|Try again)$/).click();
  await page.waitForURL(/authorize/);
  if (name) {
    await page.getByRole('link', { name: 'Create account' }).click();
    await page.getByLabel('Your full name').fill(name);
  }
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button').click();
}

/** Waits until the app itself and the registers of these classes are stored for use offline. */
export async function readyForOffline(page, ...classes) {
  // A page that opens just as the worker starts is left without a controller, though the next has one.
  const workerState = async () => (await navigator.serviceWorker.getRegistration())?.active?.state;
  await expect.poll(() => page.evaluate(workerState)).toBe('activated');
  await page.waitForFunction(
    (ids) =>
      ['directory', ...ids].every((id) =>
        Object.keys(localStorage).some((key) => /register|directory/.test(key) && key.includes(id)),
      ),
    classes.map(({ id }) => id),
  );
}

export const queued = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes(':entry:')));
