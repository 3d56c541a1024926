import { addDays, MINUTE } from '@sunday-school/core';
import { describe, expect, test } from 'vitest';
import { juniors, newcomer, tick, untick } from './support/juniors';
import { presentIn } from './support/school';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
const LAST_WEEK = addDays(TODAY, -7);
const BEFORE = addDays(TODAY, -14);

describe('moving a sheet', () => {
  test('takes its marks, figures, newcomers and history to another date, once', async () => {
    const { klass, tom, params, ana, counts } = await juniors(world);
    await tom.save({ ...newcomer('Gil'), offeringCents: 700, saveId: 'first' });
    await tom.save({ marks: tick(ana) });
    for (let repeat = 0; repeat < 2; repeat++) {
      const { body } = await tom.move({ toDate: LAST_WEEK, saveId: 'move' });
      expect([presentIn(body), body.session.offeringCents, body.revision]).toEqual([
        ['Ana', 'Gil'],
        700,
        3,
      ]);
    }
    await tom.save({ offeringCents: 1, saveId: 'first' });
    expect([await counts(), (await tom.sheet(LAST_WEEK)).session.offeringCents]).toEqual([
      ['2/5'],
      700,
    ]);
    expect(await tom.sheet()).toMatchObject({ deleted: true, movedTo: { date: LAST_WEEK } });
    expect((await tom.listEnrollments({ params })).items.at(-1).since).toBe(LAST_WEEK);
    const { items } = await tom.listSheetHistory({ params: { id: klass.id, date: LAST_WEEK } });
    expect(items).toMatchObject([
      { kind: 'moveIn', place: { date: TODAY } },
      { kind: 'save' },
      { kind: 'save' },
    ]);
    expect(await tom.try('restoreSheet', { params })).toEqual(refusal(409, 'sheet_moved'));
  });

  test('to another class lists the marks of people outside it, and takes the newcomer', async () => {
    const { secretary, klass, youth, tom, params, ana, ben, counts } = await juniors(world);
    await youth.enrol([ben]);
    const gil = newcomer('Gil');
    await tom.save({ ...gil, marks: [...gil.marks, ...tick(ana, ben)] });
    const body = { toClassId: youth.id, toDate: TODAY };
    expect(await tom.move(body)).toEqual(refusal(403, 'forbidden'));
    const moved = await secretary.moveSheet({ params, body });
    expect([presentIn(moved), moved.skipped]).toEqual([['Ben', 'Gil'], tick(ana)]);
    expect([await counts(), await counts(youth)]).toEqual([[], ['2/4']]);
    expect((await klass.sheet(TODAY)).students).toHaveLength(4);
  });

  test('onto another asks first, and then shows where the two differ', async () => {
    const { tom, tess, ana, ben, cai } = await juniors(world);
    await tess.save({ marks: tick(ana, ben), visitors: 4 }, LAST_WEEK);
    world.now += MINUTE;
    await tom.save({ marks: [...untick(ana), ...tick(cai)] });
    expect(await tom.move({ toDate: LAST_WEEK })).toEqual(refusal(409, 'sheet_exists'));
    const { body } = await tom.move({ toDate: LAST_WEEK, onto: true });
    expect([presentIn(body), body.session.visitors]).toEqual([['Ben', 'Cai'], 4]);
    expect(body.disagreements).toMatchObject([{ fullName: 'Ana', kept: { by: 'Tom' } }]);
  });

  test('that a colleague saved unseen asks first', async () => {
    const { tom, tess } = await juniors(world);
    await tom.save({});
    await tess.save({ bibles: 1 });
    expect(await tom.move({ toDate: LAST_WEEK })).toEqual(refusal(409, 'sheet_changed'));
    expect((await tom.move({ toDate: LAST_WEEK, anyway: true })).status).toBe(200);
    expect((await tom.move({ toDate: BEFORE }, LAST_WEEK)).status).toBe(200);
    expect(await tess.move({ toDate: BEFORE })).toEqual(refusal(409, 'sheet_moved'));
  });

  test('needs a sheet, and another place that is not in the future', async () => {
    const { tom } = await juniors(world);
    expect(await tom.move({ toDate: LAST_WEEK })).toEqual(refusal(404, 'no_sheet'));
    await tom.save({});
    expect(await tom.move({ toDate: TODAY })).toEqual(refusal(400, 'invalid_input'));
    expect(await tom.move({ toDate: addDays(TODAY, 2) })).toEqual(refusal(400, 'sheet_in_future'));
  });
});

describe('a save for the old place', () => {
  async function moved() {
    const setting = await juniors(world);
    await setting.tom.save({ marks: tick(setting.ana), visitors: 1 });
    world.now += 10 * MINUTE;
    await setting.tom.move({ toDate: LAST_WEEK });
    world.now += MINUTE;
    return { ...setting, earlier: world.at(-5 * MINUTE) };
  }

  test('follows if it was made before the move, as do the next from that phone', async () => {
    const { tom, tess, ben, cai, earlier, counts } = await moved();
    const answer = await tess.save({ marks: tick(ben), visitors: 2, updatedAt: earlier });
    expect(answer).toMatchObject({ session: null, movedTo: { date: LAST_WEEK } });
    await tess.save({ marks: tick(cai) });
    const sheet = await tom.sheet(LAST_WEEK);
    expect([presentIn(sheet), sheet.session.visitors, await counts()]).toEqual([
      ['Ana', 'Ben', 'Cai'],
      2,
      ['3/4'],
    ]);
    expect(sheet.disagreements).toContainEqual(expect.objectContaining({ field: 'visitors' }));
  });

  test('follows every move if its author had the sheet on screen, and keeps what they saw', async () => {
    const { tom, tess, ana } = await moved();
    await tom.move({ toDate: BEFORE }, LAST_WEEK);
    await tom.move({ toDate: TODAY }, BEFORE);
    await tom.move({ toDate: LAST_WEEK });
    await tess.save({ marks: untick(ana), baseRevision: 1 });
    const sheet = await tom.sheet(LAST_WEEK);
    expect([presentIn(sheet), sheet.disagreements, (await tom.sheet()).deleted]).toEqual([
      [],
      [],
      true,
    ]);
  });

  test.each(['saw it moved', 'moved it', 'never saw it'])(
    'starts blank for someone who %s',
    async (who) => {
      const { tom, tess, ben, counts } = await moved();
      const by = who === 'moved it' ? tom : tess;
      const sheet = await by.save({
        marks: tick(ben),
        baseRevision: who === 'saw it moved' ? 2 : 0,
      });
      expect(sheet).toMatchObject({
        movedTo: null,
        revived: false,
        disagreements: [],
        session: { visitors: 0 },
      });
      expect([presentIn(sheet), await counts()]).toEqual([['Ben'], ['1/4', '1/4']]);
    },
  );

  test("stays with its class if it is a roll of that class's own students", async () => {
    const { secretary, klass, youth, tess, params, ana, counts } = await juniors(world);
    await klass.save(TODAY, { figuresOnly: true, offeringCents: 500 });
    await secretary.moveSheet({ params, body: { toClassId: youth.id, toDate: TODAY } });
    await tess.save({ marks: tick(ana), offeringCents: 100, updatedAt: world.at(-MINUTE) });
    expect([await counts(), (await youth.sheet(TODAY)).session.offeringCents]).toEqual([
      ['1/4'],
      500,
    ]);
  });
});

describe('putting back a version', () => {
  test('is a new revision with the old values, which can itself be taken back', async () => {
    const { klass, youth, tom, params, ana, ben, counts } = await juniors(world);
    await tom.save({ marks: tick(ana), visitors: 1 });
    await klass.enrol([youth.students[0]]);
    await tom.save({ marks: [...untick(ana), ...tick(ben, youth.students[0])], bibles: 3 });
    const putBack = (revision, baseRevision) =>
      tom.try('putBackSheet', { params, body: { revision, baseRevision } });
    expect(await putBack(1, 1)).toEqual(refusal(409, 'sheet_changed'));
    for (let repeat = 0; repeat < 2; repeat++) {
      const { body } = await putBack(1, 2);
      expect([presentIn(body), body.session]).toMatchObject([
        ['Ana'],
        { revision: 3, visitors: 1, bibles: 0 },
      ]);
    }
    expect(await counts()).toEqual(['1/4']);
    expect((await tom.listSheetHistory({ params })).items[0]).toMatchObject({
      kind: 'putBack',
      backTo: 1,
    });
    expect(presentIn((await putBack(2)).body)).toEqual(['Ben', 'Eva']);
    expect(await putBack(9)).toEqual(refusal(404, 'no_version'));
  });

  test('of figures only leaves the roll untaken', async () => {
    const { tom, params, ana } = await juniors(world);
    await tom.save({ figuresOnly: true, visitors: 1 });
    await tom.save({ marks: tick(ana) });
    const { session } = await tom.putBackSheet({ params, body: { revision: 1 } });
    expect(session).toMatchObject({ taken: false, visitors: 1 });
  });

  test('reaches past a fresh start and a merge of people', async () => {
    const { secretary, tom, params, ana, ben, cai, dov } = await juniors(world);
    await tom.save({ marks: tick(ana) });
    await tom.deleteSheet({ params });
    await tom.save({ marks: tick(cai), baseRevision: 2 });
    await tom.save({ marks: tick(dov), baseRevision: 3 });
    await secretary.mergePeople({ params: { id: ana }, body: { intoPersonId: ben } });
    const putBack = async (revision) =>
      presentIn(await tom.putBackSheet({ params, body: { revision } }));
    expect([await putBack(1), await putBack(3)]).toEqual([['Ben'], ['Cai']]);
  });
});
