import { expect, test } from './support/fixtures';
import { button, card, confirm, daysAgo, dialog, sees, text, today } from './support/screen';
import { markAndSave, offline, setUp, SMALL_PHONE } from './support/sheet';

const figure = (page, label) =>
  page
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name: label, exact: true }) })
    .getByRole('cell');

async function shared(page) {
  await page.evaluate(() => void (navigator.share = async ({ text }) => (window.shared = text)));
  await button(page, 'Share').click();
  return page.evaluate(() => window.shared);
}

test('a secretary reminds a teacher, sees the roll come in, and shares the report', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const odd = '<b>Teens</b> $t(day.title) {{names}}';
  const juniors = await school.addClass('Juniors', ['Ana', 'Ben']);
  const teens = await school.addClass(odd, ['Cai', 'Dov']);
  await school.addClass('Nursery', ['Eva']);
  const tom = await school.admit('Tom', 'teacher', { classIds: [juniors.id] });
  await teens.mark(daysAgo(7), teens.students);
  await teens.mark(today(), [teens.students[0]]);
  const page = await phone(school.secretary, '/attendance', SMALL_PHONE);
  const toms = await phone(tom, '/', SMALL_PHONE);
  await toms.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.startsWith('inbox:')),
  );

  await button(page, "Day's report").click();
  await sees(page, '1 of 3 classes reported');
  await school.secretary.updatePerson({
    params: { id: tom.membership.personId },
    body: { phone: '555 0100' },
  });
  await expect(card(page, /^Call Tom.*555 0100/)).toBeVisible();
  await button(page, 'Remind the teachers').click();
  await expect(dialog(page)).toContainText(
    /Reminded now:\s+Juniors \(Tom\)\s+Nobody to remind:\s+Nursery/,
  );
  await confirm(page, 'Close');

  await text(toms, 'Please take the roll: Juniors').click();
  await button(toms, 'Open the sheet').click();
  await markAndSave(toms, 'Ana');
  await expect(figure(page, 'Enrolled')).toHaveText(['4', '2']);
  const message = await shared(page);
  expect(message).toContain(`Best rate (50%): ${odd}, Juniors (tie)`);
  expect(message).toContain('Not reported (1): Nursery');

  await button(page, 'PDF').click();
  await expect(page.frameLocator('#printed-page').locator('td').first()).toHaveText(odd);
});

test("offline, a teacher's report has the save that waits, and says how old it is", async ({
  server,
  phone,
}) => {
  const { page } = await setUp({ server, phone });
  await offline(page);
  await markAndSave(page, 'Ana Souza');
  await sees(page, /pending/);
  await page.reload();
  await button(page, "Day's report").click();
  await expect(figure(page, 'Rate')).toHaveText(['25%']);
  await sees(page, /last updated .* Includes 1 sheet that is waiting/);
  expect(await shared(page)).toMatch(/Absent: 3\n.*last updated/s);
  await offline(page, false);
  await expect(text(page, /last updated/)).toBeHidden();
  await expect(figure(page, 'Rate')).toHaveText(['25%']);
});
