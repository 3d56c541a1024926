import { expect, test } from './support/fixtures';
import { button, card, chip, confirm, sees, today } from './support/screen';

test('two people are merged after a preview, and the survivor is archived and restored', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana Sousa', 'Ana Souza']);
  await klass.mark(today(), [klass.students[0]]);
  const page = await phone(school.secretary, '/people');
  await card(page, 'Ana Sousa').click();
  await card(page, 'Merge into another person').click();
  await chip(page, /Ana Souza/).click();
  await sees(page, '1 present mark moves');
  await confirm(page, 'Merge');
  await expect(page.getByRole('heading', { name: 'Ana Souza' })).toBeVisible();
  await sees(page, '1 of 1 present');
  await card(page, 'Archive').click();
  await confirm(page, 'Archive');
  await button(page, 'Back').click();
  await chip(page, 'Archived').click();
  await card(page, /Ana Souza/).click();
  await card(page, 'Restore').click();
  await expect(card(page, 'Archive')).toBeVisible();
});

test('data is deleted from Waiting, and with the school by its only member', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  for (const [user, path, confirmations] of [
    [await school.apply('Ana'), '/', ['Delete my data']],
    [school.secretary, '/profile', ['Delete my data', 'Erase the school too']],
  ]) {
    const page = await phone(user, path);
    await card(page, 'Request data deletion').click();
    for (const label of confirmations) await confirm(page, label);
    await sees(page, 'Your data was deleted');
    await expect(button(page, 'Sign in')).toBeVisible();
    expect((await user.try('getMe')).status).toBe(401);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.user.id);
  }
});
