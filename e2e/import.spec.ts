import { readFileSync } from 'node:fs';
import { workbook } from '../server/test/support/workbook';
import { expect, test } from './support/fixtures';
import { button, chip, confirm, field, sees } from './support/screen';

test('people come in from a workbook or pasted names, and go out as a CSV', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const page = await phone(school.secretary, '/people');
  await button(page, 'Import').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const buffer = Buffer.from(
    workbook({
      A1: 'Nome',
      B1: 'Nascimento',
      C1: 'Turma',
      A2: 'Inês Simões',
      B2: '02/11/2015',
      C2: 'Juniores',
    }),
  );
  await chooser.setFiles({ name: 'people.xlsx', mimeType: 'application/octet-stream', buffer });
  await confirm(page, /^Day first/);
  await sees(page, 'Classes that will be created: Juniores');
  await sees(page, /Nov 2, 2015/);
  await button(page, 'Import').click();
  await sees(page, '1 person added');

  await button(page, 'Import').click();
  await field(page, 'Rows from a spreadsheet').fill('Rui Lima\ninês simões');
  await button(page, 'Preview').click();
  await button(page, 'Each line is just a name').click();
  await expect(chip(page, 'Already here 1')).toBeVisible();
  await button(page, 'Import').click();
  await sees(page, 'Rui Lima');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^\ufeff"Name",[^]*"Inês Simões","2015-11-02","","Juniores"/,
  );
});
