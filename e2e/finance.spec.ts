import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { button, card, chip, confirm, dialog, field, sees, text, today } from './support/screen';

const LAST_YEAR = Number(today().slice(0, 4)) - 1;

const add = (secretary, type, category, amountCents, date, note) =>
  secretary.createFinanceEntry({ body: { type, category, amountCents, date, note } });

async function showLastYear(page) {
  await button(page, /^Period/).click();
  await chip(page, 'Year').click();
  await button(page, /^Earlier/).click();
}

test("a year's statement is exported whole, and never with figures that disagree", async ({
  server,
  phone,
}) => {
  const { secretary } = await server.school();
  await add(secretary, 'income', 'donation', 1000, `${LAST_YEAR - 1}-12-31`);
  await add(secretary, 'expense', 'material', 4050, `${LAST_YEAR}-01-01`, '=1+1 <b>"glue"');
  await Promise.all(
    Array.from({ length: 500 }, () =>
      add(secretary, 'income', 'offering', 100, `${LAST_YEAR}-06-01`),
    ),
  );
  const page = await phone(secretary, '/finance', { serviceWorkers: 'block' });
  await showLastYear(page);
  await expect(page.getByRole('main')).toContainText(
    'Opening balance$10.00Offering+$500.00Material−$40.50',
  );
  await sees(page, 'Balance $469.50');

  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const rows = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split('\r\n');
  expect([...rows.slice(0, 3), ...rows.slice(502)]).toEqual([
    '"Date","Category","Description","Income ($)","Expense ($)","Balance ($)"',
    '"","","Opening balance","","","10"',
    `"${LAST_YEAR}-01-01","Material","'=1+1 <b>""glue""","","40.5","-30.5"`,
    `"${LAST_YEAR}-06-01","Offering","","1","","469.5"`,
    '"","","Totals and closing balance","500","40.5","469.5"',
    '',
    '"","Offering","Total","500","",""',
    '"","Material","Total","","40.5",""',
    '"","","Balance of the period","","","459.5"',
  ]);

  await button(page, 'Export as PDF').click();
  const printed = page.frameLocator('#printed-page').locator('tr', { hasText: `, ${LAST_YEAR}` });
  await expect(printed).toHaveCount(501);
  await expect(printed.first()).toContainText('Material · =1+1 <b>"glue"$40.50-$30.50');

  await page.route(/finance\?.*limit=500.*cursor/, async (route) => {
    await add(secretary, 'expense', 'event', 700, `${LAST_YEAR}-02-01`);
    await route.continue();
  });
  await button(page, 'Export as CSV').click();
  await expect(dialog(page)).toContainText('An entry changed while the statement was being made');
  await confirm(page, 'Close');

  await button(page, 'Add entry').click();
  await expect(field(page, 'Date')).toHaveValue(`${LAST_YEAR}-12-31`);
});

test('offerings of another period are recorded at a tap, unless they may count twice', async ({
  server,
  phone,
}) => {
  const { secretary, addClass } = await server.school();
  const klass = await addClass('Juniors');
  await klass.save(`${LAST_YEAR}-03-01`, { offeringCents: 900 });
  await add(secretary, 'income', 'offering', 900, `${LAST_YEAR}-03-01`);
  const page = await phone(secretary, '/finance');
  await button(page, `Record, Mar 1, ${LAST_YEAR}`).click();
  await confirm(page, 'It is the same money');
  await expect(text(page, 'Sheet offerings to record')).toBeHidden();

  await klass.save(`${LAST_YEAR}-03-08`, { offeringCents: 1250 });
  await button(page, `Record, Mar 8, ${LAST_YEAR}`).click();
  await sees(page, `+$12.50 recorded under Mar 8, ${LAST_YEAR}`);
  await expect(page.getByRole('main')).toContainText('Opening balance$21.50');
  await showLastYear(page);
  await expect(card(page, 'Sheets of Mar 8')).toContainText('+$12.50Balance $21.50');

  await add(secretary, 'income', 'offering', 400, `${LAST_YEAR}-03-15`);
  await klass.save(`${LAST_YEAR}-03-15`, { offeringCents: 1000 });
  await button(page, `Record, Mar 15, ${LAST_YEAR}`).click();
  await confirm(page, 'It is the same money');
  await sees(page, `$6.00 of Mar 15, ${LAST_YEAR} is still to record`);
  await sees(page, '+$6.00');
  await button(page, `Record, Mar 15, ${LAST_YEAR}`).click();
  await expect(card(page, 'Sheets of Mar 15')).toContainText('+$6.00Balance $31.50');
});
