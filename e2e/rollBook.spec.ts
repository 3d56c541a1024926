import { expect, test } from './support/fixtures';
import { button, card, chip, readyForOffline, row, sees, today } from './support/screen';

const printed = (page) => page.frameLocator('#printed-page');

test('the register opens sheets and people, and prints, blank also offline', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const names = ['<b>Al</b> & Co', 'Eva', 'Eva'];
  const klass = await school.addClass('<i>Juniors</i>', names);
  await klass.mark(today(), klass.students.slice(0, 1));
  const page = await phone(school.secretary, `/classes/${klass.id}?tab=report`);
  await expect(page.getByRole('cell', { name: 'Absent' })).toHaveCount(2);
  await expect(card(page, /^Eva · #/)).toHaveCount(2);
  await button(page, /^Open the sheet of/).click();
  await expect(row(page, names[0])).toBeChecked();
  await button(page, 'Back').click();
  await card(page, names[0]).click();
  await page.waitForURL(new RegExp(klass.students[0]));
  await button(page, 'Back').click();

  await button(page, 'Print').click();
  const first = printed(page).locator('tbody tr').first().locator('td');
  await expect(first).toHaveText([names[0], '✓', '1/1 · 100%']);
  await expect(printed(page).locator('b, i')).toHaveCount(0);

  await readyForOffline(page, klass);
  await page.context().setOffline(true);
  await page.reload();
  await button(page, 'Print blank register').click();
  await expect(printed(page).locator('td:first-child')).toHaveText([
    ...[names[0], /^Eva · #/, /^Eva · #/, '', '', '', '', ''],
    ...['Present', 'Visitors', 'Bibles', 'Offering'],
  ]);
});

test('moving up sorts by age, and "Select all" leaves out who has just moved in', async ({
  server,
  phone,
}) => {
  const { secretary, addClass, addPerson } = await server.school();
  const nursery = await addClass('Nursery', ['Ana']);
  const juniors = await addClass('Juniors');
  const youth = await addClass('Youth');
  for (const [name, birthDate] of Object.entries({ Ben: '2016-05-01', Cai: '2014-02-03' }))
    await juniors.enrol([(await addPerson(name, { birthDate })).id]);
  const page = await phone(secretary, `/classes/${juniors.id}/move`);
  await sees(page, /Born Feb 3, 2014/);
  const body = { personIds: nursery.students, toClassId: juniors.id };
  await secretary.moveStudents({ params: nursery, body });
  await chip(page, 'Oldest first').click();
  await expect(page.getByRole('checkbox')).toHaveText([/Cai/, /Ben/, /AnaJust moved in/]);
  await button(page, /^New class/).click();
  await chip(page, 'Youth').click();
  await button(page, 'Select all').click();
  await button(page, 'Move 2').click();
  await expect
    .poll(async () => (await youth.sheet(today())).students.map(({ fullName }) => fullName))
    .toEqual(['Ben', 'Cai']);
});
