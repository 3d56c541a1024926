import { readFileSync } from 'node:fs';
import { importsOf, workbookOf } from '../server/test/support/importing';
import { expect, test } from './support/fixtures';
import { button, chip, confirm, dialog, field, row, sees, today } from './support/screen';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, serviceWorkers: 'block' };

async function begin({ server, phone }, arrange?) {
  const school = importsOf(await server.school());
  await arrange?.(school);
  const page = await phone(school.school.secretary, '/people', SMALL_PHONE);
  await button(page, 'Import').click();
  return { ...school, page };
}

async function paste(page, rows) {
  await field(page, 'Rows from a spreadsheet').fill(rows);
  await button(page, 'Preview').click();
}

async function go(page, label) {
  await expect(button(page, label)).toBeInViewport({ ratio: 1 });
  await button(page, label).click();
}

async function pick(page, label, option) {
  await button(page, label).click();
  await chip(dialog(page), option).click();
}

test('a workbook comes in tab by tab, and goes out as a CSV', async ({ server, phone }) => {
  const { page, rolls } = await begin({ server, phone });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const buffer = Buffer.from(
    workbookOf({
      Juniores: [
        ['Nome', 'Nascimento'],
        ['Inês Simões', '02/11/2015'],
      ],
      Antigos: [['Nome'], ['Rui Lima']],
    }),
  );
  await chooser.setFiles({ name: 'people.xlsx', mimeType: 'application/octet-stream', buffer });
  await expect(button(page, 'Say how the dates are written')).toBeDisabled();
  await expect(row(page, 'Enrol them in the class Juniores')).toBeChecked();
  await row(page, 'Read this tab').last().click();
  await chip(page, /^Day first/).click();
  await go(page, 'Continue');
  await sees(page, 'Class that will be created: Juniores');
  await sees(page, 'Tabs that are not read: Antigos');
  await sees(page, /Nov 2, 2015/);
  await go(page, 'Import: add 1');
  await sees(page, '1 person added');
  expect(await rolls(today())).toEqual({ Juniores: ['Inês Simões'] });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^\ufeff"Name",[^]*"Inês Simões","2015-11-02","","Juniores"/,
  );
});

test('the user says what each column holds, and a failed request loses no choice', async ({
  server,
  phone,
}) => {
  const { page, rolls } = await begin({ server, phone });
  await paste(page, 'Etunimi,Sukunimi,Huone\nAda,Obi,Lambs\nEva,Reis,Teens');
  await page.route('**/import/review', (route) => route.abort());
  await pick(page, /^Column titles/, 'Line 1');
  await expect(page.getByRole('alert')).toContainText('Connection needed');
  await page.unroute('**/import/review');
  await go(page, 'Try again');
  await sees(page, 'Lambs · Teens');
  await pick(page, /^Etunimi/, 'First name');
  await pick(page, /^Sukunimi/, 'Last name');
  await pick(page, /^Huone/, 'Class');
  await button(page, 'Start over').click();
  await confirm(page, 'Cancel');
  await go(page, 'Continue');
  await go(page, 'Import: add 2');
  await sees(page, '2 people added');
  expect(await rolls(today())).toEqual({ Lambs: ['Ada Obi'], Teens: ['Eva Reis'] });
});

test('a heading is offered as a class', async ({ server, phone }) => {
  const { page, rolls } = await begin({ server, phone });
  await paste(
    page,
    'Nome;Nascimento\nCLASSE JOVENS;\nEva Reis;25/03/2008\nCLASSE ADULTOS;\nRui Lima;25/05/1970',
  );
  const heading = page.getByRole('radiogroup', { name: 'Line 2: CLASSE JOVENS' });
  await expect(chip(heading, 'A class')).toBeChecked();
  await chip(heading, 'Not read').click();
  await go(page, 'Continue');
  await go(page, 'Import: add 2');
  await sees(page, '2 people added');
  expect(Object.values(await rolls(today()))).toEqual([['Rui Lima']]);
});

test('namesakes are asked about, and a different phone is kept unless chosen', async ({
  server,
  phone,
}) => {
  const { page, stored } = await begin({ server, phone }, async ({ school }) => {
    await school.addPerson('Ada Obi', { phone: '555-0100' });
    await school.addPerson('Eva Reis', { phone: '555-0101' });
    await school.addPerson('Eva Reis', { phone: '555-0102' });
  });
  await paste(page, 'Name,Phone,Class\nAda Obi,555-0198,Teens\nEva Reis,555-0199,');
  await go(page, 'Continue');
  await expect(button(page, '2 names to answer')).toBeDisabled();
  await chip(page, 'All are the same').click();
  await expect(button(page, '1 name to answer')).toBeDisabled();
  await chip(page, /555-0102/).click();
  await go(page, 'Continue');
  await sees(page, 'Joins Teens');
  await expect(button(page, 'Import: update 1')).toBeEnabled();
  await row(page, /^Use the file's details/).click();
  await row(page, /555-0198 in place of 555-0100/).click();
  await go(page, 'Import: update 2');
  await sees(page, '2 people updated');
  expect((await stored()).map(([, , number]) => number)).toEqual([
    '555-0100',
    '555-0101',
    '555-0199',
  ]);
});

test('a long file draws only the rows in reach', async ({ server, phone }) => {
  const { page } = await begin({ server, phone });
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const names = Array.from({ length: 20_000 }, (_, n) => `Zoë Müller ${n}`);
  await chooser.setFiles({
    name: 'all.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Name', ...names].join('\n')),
  });
  await go(page, 'Continue');
  await sees(page, 'Zoë Müller 0');
  await expect(button(page, /^Import: add 20,?000$/)).toBeInViewport();
  expect(await page.getByText(/^Zoë Müller/).count()).toBeLessThan(200);
});

test('a doubtful reading waits for a yes', async ({ server, phone }) => {
  const { page, stored } = await begin({ server, phone });
  await paste(page, 'Name,Student Name\nTom Obi,Ada Obi');
  await chip(page, 'Result').click();
  await go(page, 'Say what each column holds');
  await go(page, 'These columns are right');
  await go(page, 'Continue');
  await go(page, 'Import: add 1');
  await sees(page, '1 person added');
  expect(await stored()).toEqual([['Ada Obi', null, null]]);
});
