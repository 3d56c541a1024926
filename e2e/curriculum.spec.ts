import { expect, test } from './support/fixtures';
import { button, card, chip, daysAgo, field, sees, today } from './support/screen';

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

test('a unit behind 500 later ones is still found by staff, and shown to its student', async ({
  server,
  phone,
}) => {
  const { secretary, addClass, admit } = await server.school();
  const ids = [];
  for (let n = 0; n <= 20; n++) ids.push((await addClass(`Class ${n}`)).id);
  const [own, classId, ...otherClassIds] = ids;
  await secretary.createUnit({
    body: { classId: own, title: 'Acts', startDate: daysAgo(7), lessonCount: 2 },
  });
  const later = { classId, otherClassIds, startDate: today(), lessonCount: 1 };
  for (let n = 0; n < 25; n++)
    await secretary.createUnit({ body: { ...later, title: `No. ${n}` } });

  const page = await phone(secretary);
  await button(page, 'Unit').click();
  await field(page, 'Unit or class').fill('acts');
  await chip(page, /^Acts/).click();
  await expect(button(page, 'All units')).toBeVisible();

  const student = await phone(await admit('Ana', 'student', { classIds: ids }));
  await expect(card(student, /Lesson 2.*Acts/)).toBeVisible();
  await card(student, /^Class 0/).click();
  await expect(card(student, /^Acts/)).toContainText('0 of 2 lessons done');
});
