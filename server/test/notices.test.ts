import { MINUTE } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { juniors, newcomer, tick, untick } from './support/juniors';
import { presentIn } from './support/school';
import { TODAY, useWorld } from './support/world';

const world = useWorld();

const rowsOf = ({ disagreements }) =>
  disagreements.map(
    ({ field, fullName, kept, other, unticked }) =>
      `${fullName ?? field}: ${kept.by} ${kept.value}, ${other.by} ${other.value}${unticked ? ', unticked' : ''}`,
  );
const look = (by, reviewed) => by.save({ figuresOnly: true, reviewed });

test("a value that was touched before a colleague's arrived is a disagreement", async () => {
  const { klass, tom, tess, ana, ben, cai, dov } = await juniors(world);
  await tess.save({ marks: [...untick(ana), ...tick(ben, cai, dov)], offeringCents: 2500 });
  const seen = Object.fromEntries([...klass.students, 'offeringCents'].map((item) => [item, 0]));
  const sheet = await tom.save({
    marks: [...tick(ana, ben, cai), ...untick(dov)],
    offeringCents: 1000,
    baseRevision: 1,
    seen: { ...seen, [dov]: undefined },
  });
  expect(rowsOf(sheet)).toEqual([
    'offeringCents: Tom 1000, Tess 2500',
    'Ana: Tom 1, Tess 0, unticked',
  ]);
});

test("two who untick their own absentees can keep everyone's in one save", async () => {
  const { tom, tess, ana, ben, cai, dov } = await juniors(world);
  await tom.save({ marks: [...untick(ana), ...tick(ben, cai, dov)] });
  const sheet = await tess.save({ marks: [...untick(ben), ...tick(ana, cai, dov)] });
  expect(rowsOf(sheet)).toEqual(['Ana: Tess 1, Tom 0, unticked', 'Ben: Tess 0, Tom 1, unticked']);
  const kept = await tess.save({ marks: untick(ana, ben), baseRevision: 2 });
  expect([presentIn(kept), rowsOf(await tom.sheet()), await tom.isFlagged()]).toEqual([
    ['Cai', 'Dov'],
    [],
    false,
  ]);
});

test.each([[0], [-MINUTE]])(
  'two who each tick half the room keep both halves, and are told (%i ms)',
  async (age) => {
    const { tom, tess, ana, ben, cai } = await juniors(world);
    await tom.save({ marks: tick(ana, cai) });
    const sheet = await tess.save({ marks: tick(ben, cai), updatedAt: world.at(age) });
    expect(presentIn(sheet)).toEqual(['Ana', 'Ben', 'Cai']);
    expect(rowsOf(sheet)).toEqual(['Ana: Tom 1, Tess 0', 'Ben: Tess 1, Tom 0']);
  },
);

test('a row that was left ticked, and unticked meanwhile, is shown too', async () => {
  const { klass, tom, tess, ana } = await juniors(world);
  await klass.mark(TODAY, [ana]);
  await tom.save({ marks: untick(ana), baseRevision: 1 });
  expect(rowsOf(await tess.save({ bibles: 1, baseRevision: 1 }))).toEqual([
    'Ana: Tom 0, Tess 1, unticked',
  ]);
});

test("no disagreement comes of one's own saves, of what was on screen, or of a newcomer", async () => {
  const { tom, tess, ana, ben, cai } = await juniors(world);
  await tom.save({ marks: tick(ana) });
  await tom.save({ marks: [...untick(ana), ...tick(ben)] });
  await tess.save({ marks: tick(cai), baseRevision: 2 });
  await tom.save({ ...newcomer('Gil'), baseRevision: 3 });
  expect(rowsOf(await tess.save({ ...newcomer('Hal'), baseRevision: 3 }))).toEqual([]);
});

test('the flag lasts until someone has looked, and a taker who lost is shown until they have', async () => {
  const { secretary, tom, tess, params, ana, register } = await juniors(world);
  await tom.save({ marks: untick(ana) });
  const { revision } = await tess.save({ marks: tick(ana) });
  const before = await register();
  expect(rowsOf(before.sheets[0])).toEqual(['Ana: Tess 1, Tom 0, unticked']);
  await look(tess, revision - 1);
  expect(await tess.isFlagged()).toBe(true);
  expect(await look(tess, revision)).toMatchObject({ revision, disagreements: [] });
  expect((await register()).version).toBeGreaterThan(before.version);
  expect((await secretary.getDaySheets({ params })).items[0].flagged).toBe(false);
  expect([rowsOf(await tom.sheet()).length, await tom.isFlagged()]).toEqual([1, true]);
  expect([rowsOf(await look(tom, revision)), await tom.isFlagged()]).toEqual([[], false]);
});

test('each of two takers who lost a row is shown their own loss', async () => {
  const { klass, tom, tess, ana } = await juniors(world);
  await tom.save({});
  await tess.save({});
  await klass.save(TODAY, { marks: tick(ana), baseRevision: 0 });
  expect([rowsOf(await tom.sheet()), rowsOf(await tess.sheet())]).toEqual([
    ['Ana: Sara Secretary 1, Tom 0'],
    ['Ana: Sara Secretary 1, Tess 0'],
  ]);
});

test('a sheet that a late save revived says so until someone has looked', async () => {
  const { tom, tess, params, ben, register } = await juniors(world);
  await tom.save(newcomer('Gil'));
  await tom.deleteSheet({ params });
  const sheet = await tess.save({ marks: tick(ben), baseRevision: 1 });
  expect([sheet.revived, presentIn(sheet), await tom.isFlagged()]).toEqual([
    true,
    ['Ben', 'Gil'],
    true,
  ]);
  expect((await register()).sheets[0].revived).toBe(true);
  expect([(await look(tom, sheet.revision)).revived, await tom.isFlagged()]).toEqual([
    false,
    false,
  ]);
});

test('looking neither makes a sheet nor revives one', async () => {
  const { tom, params } = await juniors(world);
  expect(await look(tom, 0)).toMatchObject({ revision: 0, session: null });
  await tom.save({});
  await tom.deleteSheet({ params });
  expect(await look(tom, 1)).toMatchObject({ revision: 2, deleted: true });
});
