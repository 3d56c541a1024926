import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { button, chip, daysAgo, field, sees, text, today } from './support/screen';

async function csvOf(page, label) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return (await readFile(await (await download).path(), 'utf8')).split('\r\n');
}

test("a year's report keeps names as text, and a class without a sheet blank", async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('=1+1 "<b>"', ['Ana', 'Ben', 'Cai']);
  await school.addClass('Youth', ['Dov']);
  await klass.mark(today(), klass.students.slice(1));
  await klass.save(today(), { visitors: 1, bibles: 2, offeringCents: 123456 });
  const page = await phone(school.secretary, '/reports', { locale: 'pt-BR' });
  await button(page, /^Período,/).click();
  await chip(page, 'Ano').click();
  await sees(page, today().slice(0, 4));
  expect((await csvOf(page, 'Exportar em CSV')).slice(1)).toEqual([
    `"'=1+1 ""<b>""";"66,67";"3";"2";"1";"1";"3";"2";"1234,56"`,
    '"Youth";"";"1";"";"";"";"";"";""',
    '"Total";"66,67";"4";"2";"1";"1";"3";"2";"1234,56"',
    '',
  ]);
  await button(page, 'Exportar em PDF').click();
  const printed = page.frameLocator('#printed-page').locator('tbody tr');
  await expect(printed).toContainText(['=1+1 "<b>"67%', 'Youth–1––––––', 'Total67%']);
});

test('students are sorted, searched and opened, also those of an archived class', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const adults = await school.addClass('Adults', ['Ana Souza', 'João']);
  const youth = await school.addClass('Youth', ['Ana Souza']);
  await adults.mark(today(), [adults.students[1]]);
  await youth.mark(today(), []);
  await school.secretary.updateClass({ params: { id: youth.id }, body: { archived: true } });
  const page = await phone(school.secretary, '/reports');
  const names = page.getByRole('rowheader');
  await chip(page, 'By student').click();
  await expect(names).toHaveText([/Ana Souza #.*Adults/, /Ana Souza #.*Youth/, /João/, 'Total']);
  await button(page, 'Sort by: Rate').click();
  await expect(names.first()).toHaveText('JoãoAdults');
  await field(page, 'Search students').fill('souza');
  await expect(names).toHaveText([/Adults/, /Youth/]);
  await button(page, /^Class, /).click();
  await chip(page, /Youth.*Archived/).click();
  await expect(names).toHaveText(['Ana Souza', 'Total']);
  await button(page, 'Ana Souza').click();
  await expect(page).toHaveURL(new RegExp(youth.students[0]));
});

test('an old unit sets the period to its dates, until it is deleted', async ({ server, phone }) => {
  const { secretary, addClass } = await server.school();
  const klass = await addClass('Adults', ['Ana']);
  const addUnit = (title, startDate) =>
    secretary.createUnit({ body: { classId: klass.id, title, startDate, lessonCount: 2 } });
  const acts = await addUnit('Acts', daysAgo(207));
  for (let n = 0; n < 25; n++) await addUnit(`Psalm ${n}`, today());
  await klass.mark(daysAgo(207), []);
  await klass.mark(daysAgo(200), klass.students);
  const page = await phone(secretary);
  await sees(page, 'No attendance in this period');
  await expect(text(page, '0%')).toBeHidden();
  await button(page, 'Unit').click();
  await field(page, 'Unit or class').fill('act');
  await chip(page, /^Acts/).click();
  await sees(page, '1 of 2 present');
  await button(page, /^Period/).click();
  await field(page, 'From').fill(daysAgo(203));
  await button(page, 'Done').click();
  await sees(page, '1 of 1 present');
  await secretary.deleteUnit({ params: { id: acts.id } });
  await sees(page, 'No attendance in this period');
});
