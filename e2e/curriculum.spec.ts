import { expect, test } from './support/fixtures';
import { button, card, chip, field, sees } from './support/screen';

test('a pasted curriculum reaches every class, and the list follows their progress', async ({
  server,
  phone,
}) => {
  const { secretary, addClass } = await server.school();
  for (const name of ['Adults', 'Juniors', 'Teens']) await addClass(name);
  const page = await phone(secretary, '/classes');
  await card(page, 'Juniors').click();
  await chip(page, 'Units').click();
  await button(page, 'Add unit').click();
  await field(page, 'Title').fill('Kings');
  await button(page, 'Choose all the other classes').click();
  await field(page, /Lesson titles/).fill('Lição 1 – 1 Samuel\n\nLição 2 – David');
  await button(page, 'Save').click();
  await sees(page, 'Saved in 3 classes');
  await card(page, 'Lesson 1: 1 Samuel').click();
  await chip(page, 'Done').click();
  await field(page, 'Title').fill('');
  await button(page, 'Save').click();
  await sees(page, 'Lesson 1');

  await page.goto('/classes');
  await expect(card(page, 'Juniors')).toContainText('Kings · 1 of 2 lessons done');
  await expect(card(page, 'Teens')).toContainText('Kings · 0 of 2 lessons done');
  const params = (await secretary.listUnits()).items.find(({ className }) => className === 'Teens');
  const { lessons } = await secretary.getUnit({ params });
  await secretary.updateLesson({ params: lessons[1], body: { status: 'done' } });
  await expect(card(page, 'Teens')).toContainText('Kings · 1 of 2 lessons done');
});
