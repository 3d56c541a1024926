import { addDays, DAY } from '@sunday-school/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { journalling } from './support/journals';
import { juniors, newcomer, tick, untick } from './support/juniors';
import { restorableSchool } from './support/restoring';
import { presentIn } from './support/school';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
const LAST_WEEK = addDays(TODAY, -7);

// Each test begins in the first epoch.
let empty;
beforeEach(async () => void (await world.setBack((empty ??= await world.backUp()))));

/** The class with three phones, just after a backup. */
async function backedUp() {
  const made = await juniors(world);
  const [tom, tess, sara] = [made.tom, made.tess, made.secretary].map((user) =>
    journalling(world, user, made.klass.id),
  );
  let backup = await world.backUp();
  return {
    ...{ ...made, tom, tess, sara },
    backUp: async () => (backup = await world.backUp()),
    restore: (options) => world.restore(backup, options).then(sara.signIn),
    sheet: (date = TODAY) => made.klass.sheet(date),
    notes: async () => (await made.secretary.listObservations({ params: made.klass })).items,
  };
}

describe('a revision of another epoch', () => {
  test.each(['queue', 'route'])('lets no old 5.00 pass a newer 90.00, by %s', async (way) => {
    const { tom, tess, params, restore, sheet } = await backedUp();
    await tom.send({ visitors: 1 });
    const old = tom.make({ offeringCents: 500, baseRevision: 1, seen: { offeringCents: 1 } });
    await restore();
    await tess.signIn();
    await tess.send({ offeringCents: 9_000 });
    await tom.signIn();
    if (way === 'queue') await tom.deliver([old]);
    else await tom.user.saveSheet({ params, body: { ...old, epoch: undefined } });
    await tom.deliver([tom.make({ epoch: '', reviewed: 9, figuresOnly: true })]);
    expect(await sheet()).toMatchObject({
      session: { offeringCents: 9_000 },
      disagreements: [{ kept: { value: 9_000 }, other: { value: 500, by: 'Tom' } }],
    });
  });

  test('moves no sheet and puts none back', async () => {
    const { klass, tom, tess, params, restore } = await backedUp();
    const move = tom.make({
      kind: 'move',
      toClassId: klass.id,
      toDate: LAST_WEEK,
      baseRevision: 5,
    });
    await restore();
    await Promise.all([tom.signIn(), tess.signIn()]);
    for (const visitors of [1, 2]) await tess.send({ visitors });
    expect(await tom.deliver([move])).toMatchObject([{ error: { code: 'sheet_changed' } }]);
    expect(
      await tom.user.try('putBackSheet', { params, body: { revision: 1, baseRevision: 5 } }),
    ).toEqual(refusal(409, 'sheet_changed'));
  });

  test.each([
    [1, ['Ana', 'Ben'], []],
    [2, ['Ana'], ['Ben']],
  ])('still tells whether a move was seen, at revision %i', async (baseRevision, moved, stayed) => {
    const { klass, tom, tess, ana, ben, restore, sheet } = await backedUp();
    await tom.send({ marks: tick(ana) });
    await tom.send({ kind: 'move', toClassId: klass.id, toDate: LAST_WEEK });
    world.now += 1_000;
    const waiting = tess.make({ marks: tick(ben), baseRevision });
    await restore();
    await tess.signIn();
    await tess.deliver([waiting]);
    await tom.comeBack();
    expect([await sheet(LAST_WEEK), await sheet()].map(presentIn)).toEqual([moved, stayed]);
  });
});

describe('a replay', () => {
  test('keeps its time whatever the clock does, and disagrees only with newer work', async () => {
    const { tom, tess, sara, ana, params, restore, sheet } = await backedUp();
    await tom.send({ marks: tick(ana), offeringCents: 500 });
    const madeAt = world.at();
    await restore();
    await tess.signIn();
    await tess.send({ offeringCents: 9_000, figuresOnly: true });
    tom.skew = -400 * DAY;
    await tom.comeBack();
    await tom.comeBack();
    expect(await sheet()).toMatchObject({
      session: { offeringCents: 9_000, revision: 2 },
      disagreements: [{ field: 'offeringCents' }],
    });
    const [event] = (await sara.user.listSheetHistory({ params })).items;
    expect(event).toMatchObject({ by: 'Tom', madeAt });
  });

  test('reports the marks of people whom the backup lacks', async () => {
    const { school, klass, tom, ana, restore, sheet } = await backedUp();
    const { id } = await school.addPerson('Gil');
    await klass.enrol([id]);
    await tom.send({ marks: tick(ana, id) });
    await restore();
    expect(await tom.comeBack()).toMatchObject([{ marks: tick(id) }]);
    expect(presentIn(await sheet())).toEqual(['Ana']);
  });

  test('makes its newcomer no absentee of a roll that was taken while they were missing', async () => {
    const { tom, tess, ana, restore, counts } = await backedUp();
    await tom.send({ date: LAST_WEEK, ...newcomer('Gil') });
    await restore();
    await tess.signIn();
    await tess.send({ marks: tick(ana) });
    await tom.comeBack();
    expect(await counts()).toEqual(['1/5', '1/4']);
  });

  test('gains no right and no future rank from a receipt that was made up', async () => {
    const { youth, tom, tess, sara, ana, params, sheet } = await backedUp();
    await youth.mark(TODAY, youth.students);
    const before = await youth.sheet(TODAY);
    const there = { classId: youth.id, date: TODAY };
    const first = { rank: 9e12, receivedAt: 9e12, rollAt: 9e12, epoch: '', turn: null };
    const turn = { kind: 'delete', at: 9e12, by: sara.user.membership.id, epoch: '', revision: 1 };
    const send = async (change, receipt) =>
      (await tom.send({ ...change, receipt: JSON.stringify(receipt) })).error?.code;
    expect([
      await send({ visitors: 9 }, { first: { ...first, place: there } }),
      await send({ kind: 'redo' }, { turns: [{ ...turn, ...there }] }),
      await send({ marks: tick(ana) }, { first, turns: [{ ...turn, ...there }] }),
      await send({}, 'nonsense'),
    ]).toEqual(['sheet_moved', 'forbidden', undefined, 'invalid_input']);
    expect(await youth.sheet(TODAY)).toEqual(before);
    await tess.send({ marks: untick(ana) });
    expect(presentIn(await sheet())).toEqual([]);

    await send({ kind: 'redo' }, { turns: [{ ...turn, classId: params.id, date: TODAY }] });
    const [event] = (await sara.user.listSheetHistory({ params })).items;
    expect(event).toMatchObject({ kind: 'delete', madeAt: world.at(), by: null });
  });
});

describe('what was deleted', () => {
  test.each([true, false])('stays so, and can be restored (ledger: %s)', async (withLedger) => {
    const { tom, tess, sara, ana, params, backUp, restore, sheet, named } = await backedUp();
    await tess.send({ marks: tick(ana) });
    await backUp();
    await tom.send(newcomer('Gil'));
    await sara.online('deleteSheet', { params });
    await restore({ withLedger });
    if (!withLedger) await sara.comeBack();
    expect(await tom.comeBack()).toEqual([]);
    expect([(await sheet()).deleted, await named('gil')]).toEqual([true, []]);
    expect(presentIn(await sara.user.restoreSheet({ params }))).toEqual(['Ana', 'Gil']);
  });

  test('is revived by a save that was never sent, and not by one whose answer was lost', async () => {
    const { tom, tess, sara, ana, ben, params, restore, sheet } = await backedUp();
    const [unanswered, unsent] = [tom.make({ marks: tick(ana) }), tess.make({ marks: tick(ben) })];
    await tom.deliver([unanswered]);
    await sara.online('deleteSheet', { params });
    await restore();
    await Promise.all([tom.signIn(), tess.signIn()]);
    await tom.deliver([unanswered]);
    expect((await sheet()).deleted).toBe(true);
    await tess.deliver([unsent]);
    expect([(await sheet()).revived, presentIn(await sheet())]).toEqual([true, ['Ana', 'Ben']]);
  });

  test('takes no newer roll with it where only a phone remembers the deletion', async () => {
    const { tom, sara, ana, params, restore, sheet } = await backedUp();
    await sara.send({ visitors: 1 });
    await sara.online('deleteSheet', { params });
    await restore({ withLedger: false });
    await tom.signIn();
    await tom.send({ marks: tick(ana) });
    expect(await sara.comeBack()).toMatchObject([{ kind: 'redo', code: 'sheet_changed' }]);
    expect(presentIn(await sheet())).toEqual(['Ana']);
  });

  test.each([true, false])('stays so among observations (ledger: %s)', async (withLedger) => {
    const { tom, sara, backUp, restore, notes } = await backedUp();
    await tom.send({ kind: 'observation', text: 'In the backup' });
    await backUp();
    const { saveId: of } = await tom.send({ kind: 'observation', text: 'After it' });
    await tom.send({ kind: 'observationEdit', of, text: 'Edited' });
    for (const params of await notes()) await sara.online('deleteObservation', { params });
    await restore({ withLedger });
    if (!withLedger) await sara.comeBack();
    expect([await tom.comeBack(), await notes()]).toEqual([[], []]);
  });
});

test('the later edit of an observation stays, and one that newer work overtook is shown', async () => {
  const { tom, sara, backUp, restore, notes } = await backedUp();
  const { saveId: of } = await tom.send({ kind: 'observation', text: 'One' });
  await backUp();
  const [params] = await notes();
  await tom.send({ kind: 'observationEdit', of, text: 'Two', date: LAST_WEEK });
  await sara.online('updateObservation', { params, body: { text: 'Three', was: { text: 'Two' } } });
  await restore();
  expect([await sara.comeBack(), await tom.comeBack()]).toEqual([[], []]);
  expect(await notes()).toMatchObject([{ text: 'Three', date: LAST_WEEK }]);

  await restore();
  await sara.user.updateObservation({ params, body: { text: 'Four' } });
  expect(await tom.comeBack()).toMatchObject([{ text: 'Two', code: 'changed_meanwhile' }]);
  expect(await notes()).toMatchObject([{ text: 'Four' }]);
});

describe('a newcomer whom the backup lacks', () => {
  test.each(['Gil', undefined])('stays erased, and counts (sent as %s)', async (fullName) => {
    const { tom, sara, restore, register, counts } = await backedUp();
    const { personId } = (await tom.send({ date: LAST_WEEK, ...newcomer('Gil') })).marks[0];
    world.now += 1_000;
    await sara.user.erasePerson({ params: { id: personId } });
    await tom.send({});
    tom.journal[0].newcomers = [{ personId, fullName }];
    await restore();
    expect(await tom.comeBack()).toEqual([]);
    expect([await counts(), (await register()).erased]).toEqual([['1/5', '0/4'], [personId]]);
    expect(await sara.user.getPerson({ params: { id: personId } })).toMatchObject({
      fullName: 'Removed person',
      erased: true,
    });
  });

  test('keeps the date on which they are to be erased', async () => {
    const { school, tom, sara, restore } = await backedUp();
    const { personId } = (await tom.send(newcomer('Gil'))).marks[0];
    const gil = await school.admit('Gil', 'student', { personId });
    await gil.requestDeletion({ body: { erasePerson: true } });
    const { eraseAt } = await sara.user.getPerson({ params: { id: personId } });
    expect(eraseAt).not.toBeNull();
    await restore();
    await tom.comeBack();
    expect(await sara.user.getPerson({ params: { id: personId } })).toMatchObject({ eraseAt });
  });
});

test('the built command carries a deletion over, and takes a roll back from a phone', async () => {
  const server = await restorableSchool();
  const { school } = server;
  const klass = await school.addClass('Juniors', ['Ana']);
  const clock = {
    now: 0,
    at: () => new Date().toISOString(),
    signInAgain: async (user) => Object.assign(user, await server.signIn(user)),
  };
  const [tom, sara] = [await school.admit('Tom', 'coordinator'), school.secretary].map((user) =>
    journalling(clock, user, klass.id),
  );
  const [date, wrongDate] = ['2026-03-01', '2026-03-02'];
  await server.backUp();
  await tom.send({ date, marks: tick(klass.students[0]) });
  await tom.send({ date: wrongDate, visitors: 1 });
  await sara.user.deleteSheet({ params: { id: klass.id, date: wrongDate } });
  const old = tom.make({ date, offeringCents: 500, baseRevision: 1 });

  await server.restore();
  await sara.signIn();
  await sara.send({ date, offeringCents: 9_000, figuresOnly: true });
  await tom.comeBack();
  await tom.deliver([old]);
  expect(await klass.sheet(date)).toMatchObject({
    students: [{ present: true }],
    disagreements: [{ kept: { value: 9_000 }, other: { value: 500 } }],
  });
  expect((await klass.sheet(wrongDate)).deleted).toBe(true);
});
