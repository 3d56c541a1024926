import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  daysAgo,
  queued,
  readyForOffline,
  sees,
  sheetPath,
  tab,
} from './support/screen';

const SMALL = { viewport: { width: 360, height: 640 } };

/** Ana has missed 10 rolls, and Ben 3. */
async function withAbsentees(server) {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Ana', 'Ben'], { since: daysAgo(99) });
  await school.addClass('Youth');
  const [ana, ben] = klass.students;
  await school.secretary.updatePerson({ params: { id: ana }, body: { phone: '(11) 5555-0100' } });
  for (let week = 11; week > 0; week--)
    await klass.mark(daysAgo(7 * week), week > 10 ? [ana] : week > 3 ? [ben] : []);
  return { ...school, klass, tom: await school.admit('Tom', 'teacher', { classIds: [klass.id] }) };
}

test('an absentee is dialled in 3 taps, and their run is the one on the sheet', async ({
  server,
  phone,
}) => {
  const { secretary, tom, klass } = await withAbsentees(server);
  for (const user of [secretary, tom]) {
    const page = await phone(user, '/', SMALL);
    await page.evaluate(() => void (window.open = (address) => (window.dialled = address)));
    await tab(page, 'Attendance').click();
    if (user === tom) await button(page, "Day's report").click();
    await card(page, 'Stopped coming').click();
    await sees(page, '10 absences in a row');
    await button(page, /^Call Ana/).click();
    expect(await page.evaluate(() => window.dialled)).toBe('tel:1155550100');
    await page.goto(sheetPath(klass));
    await sees(page, /10 absences in a row/);
  }
});

test('a contact noted offline shows at once, and then to a colleague', async ({
  server,
  phone,
}) => {
  const { secretary, tom, klass } = await withAbsentees(server);
  const office = await phone(secretary, '/absentees');
  const page = await phone(tom, '/absentees', SMALL);
  await readyForOffline(page, klass);
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('listAbsentees'));
  await page.context().setOffline(true);
  await page.reload();
  await chip(page, '5+').click();
  await sees(page, /^1 person$/);
  await sees(page, /^Updated today/);
  await button(page, 'Note a contact: Ana').click();
  await button(page, 'Save').click();
  await sees(page, /^Contacted by Tom.*·/);

  await page.context().setOffline(false);
  await page.reload();
  await expect.poll(() => queued(page)).toEqual([]);
  await sees(page, /^Contacted by Tom[^·]*$/);
  await sees(office, /^Contacted by Tom/);
  await office.goto(`/classes/${klass.id}`);
  await button(office, /^Ana/).click();
  await sees(office, 'Contacted about their absence.');
  await button(office, 'Show more').click();
  await expect(button(office, /(Absent|Present)$/)).toHaveCount(11);
});
