import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  daysAgo,
  dialog,
  field,
  queued,
  readyForOffline,
  row,
  sees,
  sheetPath,
  text,
  today,
} from './support/screen';
import {
  addNewcomer,
  markAndSave,
  NAMES,
  offline,
  photograph,
  setUp,
  SMALL_PHONE,
  ticked,
} from './support/sheet';

const at = ({ id }, date = today()) => ({ params: { id, date } });
const tally = ({ klass }) =>
  klass.report().then(({ present, expected }) => `${present}/${expected}`);
const peopleNamed = async ({ school }, q) =>
  (await school.secretary.listPeople({ query: { q } })).items;

/** The teacher's phone and the secretary's, both on today's sheet and offline. */
async function twoPhones(fixtures) {
  const world = await setUp(fixtures);
  const other = await fixtures.phone(world.school.secretary, sheetPath(world.klass), SMALL_PHONE);
  await readyForOffline(other, world.klass);
  await Promise.all([offline(world.page), offline(other)]);
  async function reconnect() {
    for (const one of [world.page, other]) {
      await sees(one, 'Saved on this phone');
      await offline(one, false);
      await sees(one, 'Saved and synced');
    }
  }
  return { ...world, other, reconnect };
}

test('whoever is enrolled or moved after the roll leaves it at 4 of 4', async ({
  server,
  phone,
}) => {
  const world = await setUp({ server, phone });
  const { page, school, klass } = world;
  const youth = await school.addClass('Youth');
  await button(page, 'All present').click();
  await offline(page);
  await markAndSave(page);
  await sees(page, 'Saved on this phone');
  // That roll is then a minute old, so no delay in transit can date it after the enrolment.
  await page.clock.setSystemTime(Date.now() + 60_000);
  await klass.enrol([(await school.addPerson('Zoe Later')).id]);
  await school.secretary.moveStudents({
    params: klass,
    body: { personIds: [klass.students[0]], toClassId: youth.id },
  });
  await offline(page, false);
  await sees(page, 'Saved and synced');
  await expect(page.getByRole('radio')).toHaveText(['All 4', 'Present 4', 'Absent 0']);
  expect(await tally(world)).toBe('4/4');
});

test('an absentee who is archived later is gone from the new sheet only', async ({
  server,
  phone,
}) => {
  const { page, school, klass } = await setUp({ server, phone });
  await klass.mark(daysAgo(7), klass.students.slice(1));
  await school.secretary.updatePerson({
    params: { id: klass.students[0] },
    body: { archived: true },
  });
  await expect(chip(page, 'All 3')).toBeVisible();
  await page.goto(sheetPath(klass, daysAgo(7)));
  await expect(page.getByRole('radio')).toHaveText(['All 4', 'Present 3', 'Absent 1']);
});

test('a newcomer leaves no trace when the taps are discarded or the sheet deleted', async ({
  server,
  phone,
}) => {
  const world = await setUp(
    { server, phone },
    { arrange: ({ klass }) => klass.mark(today(), klass.students) },
  );
  const { page, klass } = world;
  await page.goto(sheetPath(klass, daysAgo(7)));
  await addNewcomer(page, 'Zoe Newcomer');
  await page.reload();
  await expect(row(page, 'Zoe Newcomer')).toBeChecked();
  await photograph(page, 'newcomer');
  await button(page, 'Discard unsaved changes').click();
  await confirm(page, 'Discard');
  await expect(row(page, 'Zoe')).toBeHidden();
  await addNewcomer(page, 'Zed Slip');
  await card(page, 'Undo').click();
  await expect(row(page, 'Zed')).toBeHidden();
  expect([await queued(page), await peopleNamed(world, 'z')]).toEqual([[], []]);

  await addNewcomer(page, 'Zoe Newcomer');
  await markAndSave(page);
  await sees(page, 'Saved and synced');
  expect(await world.stored(daysAgo(7))).toEqual(['Zoe Newcomer']);
  await button(page, 'History').click();
  await button(page, 'Delete sheet').click();
  await confirm(page, 'Delete sheet');
  await sees(page, 'Deleted by Tom Teacher');
  expect([await tally(world), await peopleNamed(world, 'z')]).toEqual(['4/4', []]);
});

test('a former student is found at once on a hanging line, and joins that sheet alone', async ({
  server,
  phone,
}) => {
  const world = await setUp(
    { server, phone },
    {
      async arrange({ school, klass }) {
        await klass.enrol([(await school.addPerson('Fay Former')).id], {
          since: daysAgo(90),
          until: daysAgo(60),
        });
        for (const days of [14, 7]) await klass.mark(daysAgo(days), klass.students);
      },
    },
  );
  const { page, klass } = world;
  await page.goto(sheetPath(klass, daysAgo(14)));
  await page.route('**/api/people**', () => undefined);
  await field(page, 'Find a student').fill('fay');
  await button(page, 'Add "fay" to the class').click();
  await expect(card(dialog(page), /^Fay Former.*this sheet alone/)).toBeVisible();
  await photograph(page, 'former');
  await confirm(page, /^Fay Former/);
  await expect(row(page, 'Fay Former')).toBeChecked();
  expect(await tally(world)).toBe('8/8');
  await markAndSave(page);
  await expect.poll(() => tally(world)).toBe('9/9');
  expect((await klass.sheet(today())).students).toHaveLength(4);
});

test('a newcomer whom two offline phones added is flagged, and merged in a tap', async ({
  server,
  phone,
}) => {
  const world = await twoPhones({ server, phone });
  const { page, other } = world;
  for (const one of [page, other])
    await addNewcomer(one, 'Zoe Newcomer').then(() => markAndSave(one));
  await world.reconnect();
  await expect(row(page, /^Zoe Newcomer, #\w{4}/)).toHaveCount(2);
  await card(page, 'Zoe Newcomer may be listed twice').click();
  await photograph(page, 'look-alikes');
  await confirm(page, /^Merge/);
  for (const one of [page, other]) await expect(row(one, 'Zoe Newcomer')).toHaveCount(1);
  await expect(dialog(page)).toBeHidden();
  expect([await tally(world), (await peopleNamed(world, 'zoe')).length]).toEqual(['1/5', 1]);
});

test("a later tap does not make a colleague's values seen", async ({ server, phone }) => {
  const { page, klass } = await setUp({ server, phone });
  await button(page, 'All present').click();
  await field(page, 'Offering ($)').fill('10.00');
  await klass.save(today(), {
    baseRevision: 0,
    visitors: 7,
    offeringCents: 2500,
    marks: [{ personId: klass.students[0], present: false }],
  });
  await expect(field(page, 'Visitors')).toHaveValue('7');
  await markAndSave(page, 'Cai Tran');
  await card(page, /^Two people disagreed/).click();
  await expect(dialog(page).getByRole('radiogroup', { name: 'Ana Souza' })).toBeVisible();
  await expect(dialog(page).getByRole('radiogroup', { name: 'Offering' })).toContainText('$25.00');
});

test("two who untick their own absentees flag the day, and one tap keeps everyone's", async ({
  server,
  phone,
}) => {
  const world = await twoPhones({ server, phone });
  const { page, other, stored } = world;
  for (const [one, absentee] of [
    [page, 'Ana Souza'],
    [other, 'Ben Okafor'],
  ]) {
    await button(one, 'All present').click();
    await markAndSave(one, absentee);
  }
  await world.reconnect();
  await other.goto('/attendance');
  await expect(card(other, /^Juniors.*Needs a look/)).toBeVisible();
  await photograph(other, 'day-flag');
  await card(page, 'Two people disagreed on 2 items').click();
  await photograph(page, 'disagreements');
  await confirm(page, "Keep everyone's absentees");
  await expect.poll(stored).toEqual(NAMES.slice(2));
  await expect(text(page, /disagreed/)).toBeHidden();
  await expect(card(other, /^Juniors.*Synced.*2\/4/)).toBeVisible();
  await expect(text(other, /Needs a look/)).toBeHidden();
});

test('two who each tick half the room keep both halves, with no absentees to keep', async ({
  server,
  phone,
}) => {
  const world = await twoPhones({ server, phone });
  const { page, other, stored } = world;
  await markAndSave(page, ...NAMES.slice(0, 2));
  await markAndSave(other, ...NAMES.slice(2));
  await world.reconnect();
  await card(page, /^Two people disagreed/).click();
  await expect(button(page, "Keep everyone's absentees")).toBeHidden();
  await confirm(page, 'Confirm');
  await expect.poll(() => queued(page)).toEqual([]);
  await expect(text(page, /disagreed/)).toBeHidden();
  expect(await stored()).toEqual(NAMES);
});

test('an offering with a fraction can be chosen in a currency without cents', async ({
  server,
  phone,
}) => {
  const { page, school, klass, teacher } = await setUp({ server, phone });
  await klass.save(today(), { baseRevision: 0, offeringCents: 1050 }, teacher);
  await klass.save(today(), { baseRevision: 0, offeringCents: 2500 });
  await school.secretary.updateSchool({ params: school, body: { currency: 'JPY' } });
  await expect(field(page, 'Offering (¥)')).toHaveValue('25');
  await card(page, /^Two people disagreed/).click();
  await chip(page, /10\.50/).click();
  await confirm(page, 'Confirm');
  await expect.poll(async () => (await klass.sheet(today())).session.offeringCents).toBe(1050);
});

test('a sheet that a late save revived says so, until someone has looked', async ({
  server,
  phone,
}) => {
  const { page, school, klass } = await setUp(
    { server, phone },
    { arrange: ({ klass }) => klass.mark(today(), [klass.students[0]]) },
  );
  await offline(page);
  await markAndSave(page, 'Ben Okafor');
  await sees(page, 'Saved on this phone');
  await school.secretary.deleteSheet(at(klass));
  await offline(page, false);
  await card(page, /late save brought/).click();
  await photograph(page, 'revived');
  await confirm(page, 'Confirm');
  await expect.poll(async () => (await klass.sheet(today())).revived).toBe(false);
  await expect(text(page, /late save/)).toBeHidden();
});

test('10 absences read 10, also after a save; figures alone neither end nor extend them', async ({
  server,
  phone,
}) => {
  const { page, klass } = await setUp({ server, phone });
  for (let week = 10; week > 0; week--)
    await klass.mark(daysAgo(7 * week), klass.students.slice(1));
  await klass.save(daysAgo(3), { figuresOnly: true, bibles: 2 });
  await expect(row(page, 'Ana Souza, 10 absences in a row')).toBeVisible();
  await markAndSave(page, 'Ben Okafor');
  await sees(page, 'Saved and synced');
  await expect(row(page, 'Ana Souza, 10 absences in a row')).toBeVisible();
});

test('the offering is saved without taking the roll', async ({ server, phone }) => {
  const world = await setUp({ server, phone });
  const { school, klass } = world;
  const page = await phone(school.secretary, '/attendance', SMALL_PHONE);
  await expect(card(page, /^Juniors.*Not taken/)).toBeVisible();
  await expect(text(page, '0%')).toBeHidden();
  await card(page, /^Juniors/).click();
  await field(page, 'Offering ($)').fill('12.50');
  await markAndSave(page);
  await sees(page, 'Figures synced · roll not taken');
  await photograph(page, 'figures-only');
  expect((await klass.sheet(today())).session).toMatchObject({ offeringCents: 1250, taken: false });
  await button(page, 'Back').click();
  await expect(card(page, /^Juniors.*Not taken.*Figures saved/)).toBeVisible();
  await expect(chip(page, 'Not taken 1')).toBeVisible();
  expect(await tally(world)).toBe('0/0');
  await markAndSave(world.page, ...NAMES.slice(0, 3));
  await expect(card(page, /^Juniors.*3\/4/)).toBeVisible();
  await sees(page, '75%');
});

test('a tap that was taken back does not make the figures a roll', async ({ server, phone }) => {
  const { page, klass } = await setUp({ server, phone });
  await field(page, 'Visitors').fill('2');
  await markAndSave(page, 'Ana Souza', 'Ana Souza');
  await confirm(page, 'Save only the figures');
  await sees(page, 'Figures synced · roll not taken');
  expect((await klass.sheet(today())).session).toMatchObject({ visitors: 2, taken: false });
});

test("the day's lesson is named, also offline, and is done in one tap", async ({
  server,
  phone,
}) => {
  const { page, school, unit } = await setUp(
    { server, phone },
    {
      arrange: async ({ school, klass }) => ({
        unit: await school.secretary.createUnit({
          body: { classId: klass.id, title: 'Parables', startDate: daysAgo(7), lessonCount: 3 },
        }),
      }),
    },
  );
  await offline(page);
  await page.reload();
  await sees(page, 'Lesson 2');
  await offline(page, false);
  await photograph(page, 'lesson');
  await card(page, /Lesson 2.*Mark done/).click();
  await sees(page, 'Lesson 2 · Done');
  const { lessons } = await school.secretary.getUnit({ params: unit });
  expect(lessons.map(({ status }) => status)).toEqual(['planned', 'done', 'planned']);
});

test.describe('a wrong sheet', () => {
  async function move(page, { date, className }) {
    await button(page, 'History').click();
    await button(page, 'Move sheet').click();
    if (date) await field(dialog(page), 'Date').fill(date);
    if (!className) return;
    await button(page, /^Class, /).click();
    await chip(page, className).click();
  }

  test('moves to another date while it waits offline, with its unsaved taps', async ({
    server,
    phone,
  }) => {
    const { page, klass, stored } = await setUp({ server, phone });
    await offline(page);
    await field(page, 'Bibles').fill('3');
    await markAndSave(page, 'Ana Souza');
    await sees(page, 'Saved on this phone');
    await row(page, 'Ben Okafor').click();
    await move(page, { date: daysAgo(3) });
    await confirm(page, 'Move');
    await expect(ticked(page)).toHaveText([/Ana/, /Ben/]);
    await expect(field(page, 'Bibles')).toHaveValue('3');
    await markAndSave(page);
    await offline(page, false);
    await sees(page, 'Saved and synced');
    expect([await stored(daysAgo(3)), (await klass.sheet(today())).session]).toEqual([
      NAMES.slice(0, 2),
      null,
    ]);
    await button(page, 'Back').click();
    await expect(ticked(page)).toHaveCount(0);
    await sees(page, /^This sheet was moved to Juniors/);
    await photograph(page, 'moved');
  });

  test('that was never saved moves as taps, and nothing is sent', async ({ server, phone }) => {
    const { page, klass } = await setUp({ server, phone });
    await addNewcomer(page, 'Zoe Newcomer');
    await move(page, { date: daysAgo(3) });
    await confirm(page, 'Move');
    await expect(page).toHaveURL(sheetPath(klass, daysAgo(3)));
    await expect(ticked(page)).toHaveText([/Zoe/]);
    expect([await queued(page), (await klass.sheet(daysAgo(3))).revision]).toEqual([[], 0]);
  });

  test("asks before joining another class's sheet, and lists outsiders", async ({
    server,
    phone,
  }) => {
    const {
      page: colleague,
      school,
      klass,
    } = await setUp(
      { server, phone },
      { arrange: ({ klass }) => klass.mark(today(), klass.students.slice(0, 2)) },
    );
    const youth = await school.addClass('Youth', ['Yan Yu']);
    await youth.enrol([klass.students[0]]);
    await youth.mark(today(), youth.students);
    const page = await phone(school.secretary, sheetPath(klass), SMALL_PHONE);
    await readyForOffline(page, youth);
    await move(page, { className: 'Youth' });
    await expect(dialog(page)).toContainText(
      /Ben Okafor is marked present and is not a student of Youth/,
    );
    await photograph(page, 'move');
    await confirm(page, 'Move');
    await sees(page, /^Youth already has a sheet/);
    await photograph(page, 'move-onto');
    await confirm(page, 'Join the sheets');
    await expect(ticked(page)).toHaveText([/Ana/, /Yan/]);
    await expect.poll(async () => (await klass.sheet(today())).movedTo?.className).toBe('Youth');
    await sees(colleague, /^This sheet was moved to Youth/);
  });

  test("is followed by a colleague's queued save", async ({ server, phone }) => {
    const { page, school, klass, stored } = await setUp(
      { server, phone },
      { arrange: ({ klass }) => klass.mark(today(), [klass.students[0]]) },
    );
    await offline(page);
    await markAndSave(page, 'Ben Okafor');
    await sees(page, 'Saved on this phone');
    await school.secretary.moveSheet({
      ...at(klass),
      body: { toClassId: klass.id, toDate: daysAgo(3) },
    });
    await offline(page, false);
    await card(page, /^This sheet was moved to Juniors/).click();
    await expect(ticked(page)).toHaveCount(2);
    expect(await stored(daysAgo(3))).toEqual(NAMES.slice(0, 2));
  });

  test('is put back to an earlier version', async ({ server, phone }) => {
    const { page, stored } = await setUp(
      { server, phone },
      { arrange: ({ klass }) => klass.mark(today(), [klass.students[0]]) },
    );
    await button(page, 'All present').click();
    await markAndSave(page);
    await sees(page, 'Saved and synced');
    await button(page, 'History').click();
    await button(page, /^Put back/).click();
    await confirm(page, 'Put back');
    await sees(page, 'Earlier version put back by Tom Teacher');
    await photograph(page, 'history');
    await button(page, 'Back').click();
    await expect(ticked(page)).toHaveText([/Ana/]);
    expect(await stored()).toEqual(['Ana Souza']);
  });
});
