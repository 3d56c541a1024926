import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY } from '@sunday-school/core';
import { afterAll, describe, expect, test } from 'vitest';
import { writeToSchool } from '../src/db/write';
import { eraseIfDue } from '../src/features/people/erasure';
import { signInAt, signUpAt } from './support/client';
import { cleanUp, command, scratchFolder, serve } from './support/process';
import { foundSchool } from './support/school';
import { createWorld, refusal, START, useWorld } from './support/world';

const world = useWorld();
afterAll(cleanUp);

const WISH = { body: { erasePerson: true } };
const DETAILS = { birthDate: '1990-04-05', phone: '555 0101' };

/** A school with a member whose person has details. */
async function withMember(region, school = undefined) {
  school ??= await world.school(region);
  const person = await school.addPerson('Ottilie Marsh', DETAILS);
  const member = await school.admit('Otti', 'student', { personId: person.id });
  const params = { id: person.id };
  const read = () => school.secretary.getPerson({ params });
  const pending = async () => (await school.secretary.listErasures()).items.map(({ id }) => id);
  const history = async () => (await school.secretary.listDecisions()).items;
  return { ...school, member, params, read, pending, history };
}

async function runJobAfter(time) {
  world.now = START + time;
  await world.jobs.run('erasePeople');
}

describe('a member who deletes their account', () => {
  test('leaves the person alone unless they ask', async () => {
    const { member, read, pending } = await withMember();
    await member.requestDeletion();
    await runJobAfter(30 * DAY);
    expect(await pending()).toEqual([]);
    expect(await read()).toMatchObject({ ...DETAILS, erased: false, eraseAt: null });
  });

  test('has the person erased after 7 days, once, and the marks still count', async () => {
    const { member, secretary, params, read, pending, history, ...school } = await withMember();
    const klass = await school.addClass('Adults', ['Ben']);
    await klass.enrol([params.id]);
    await klass.mark('2027-02-28', [params.id]);
    const teacher = await school.admit('Tom', 'teacher');
    const { cursor } = await secretary.pollChanges();
    await member.requestDeletion(WISH);
    expect((await secretary.pollChanges({ query: { cursor } })).changes).toContainEqual({
      topic: 'people',
    });
    expect(await pending()).toEqual([params.id]);
    expect((await read()).eraseAt).toBe('2027-03-14T12:00:00.000Z');
    expect((await teacher.getPerson({ params })).eraseAt).toBeNull();
    expect((await history())[0]).toMatchObject({
      kind: 'erasureAsked',
      by: null,
      subject: null,
      personName: null,
    });

    await runJobAfter(7 * DAY - 1);
    expect((await read()).erased).toBe(false);
    world.now = START + 7 * DAY;
    const row = await world.db
      .selectFrom('people')
      .selectAll()
      .where('id', '=', params.id)
      .executeTakeFirst();
    const otherProcess = () =>
      writeToSchool(world.connection, row.schoolKey, world.now, (write) =>
        eraseIfDue(write, row.key),
      );
    await Promise.all([runJobAfter(7 * DAY), otherProcess(), otherProcess()]);
    expect(await read()).toMatchObject({
      fullName: 'Removed person',
      birthDate: null,
      phone: null,
      erased: true,
      eraseAt: null,
    });
    expect(await pending()).toEqual([]);
    expect(await klass.report()).toMatchObject({ present: 1, expected: 2 });
    expect((await history()).filter(({ kind }) => kind === 'erased')).toMatchObject([
      { by: null, subject: null },
    ]);
    expect(JSON.stringify(await history())).not.toContain('Otti');
  });

  test('gets a Portuguese stand-in in a Brazilian school', async () => {
    const { member, read } = await withMember({ currency: 'BRL', timeZone: 'America/Sao_Paulo' });
    await member.requestDeletion(WISH);
    await runJobAfter(7 * DAY);
    expect((await read()).fullName).toBe('Pessoa removida');
  });

  test('reaches the schools that removed them or that they left, and a refusal reaches none', async () => {
    const first = await withMember({ name: 'First' });
    const { member } = first;
    await first.secretary.endMembership({ params: member.membership });
    const second = await world.school({ name: 'Second' });
    const request = await member.joinSchool({ body: { code: second.joinCode, role: 'student' } });
    expect(await member.previewDeletion()).toEqual({ schoolNames: ['First'] });
    await second.secretary.approveMembership({
      params: request,
      body: { role: 'student', newPerson: { fullName: 'Otti' } },
    });
    await member.endMembership({ params: request });
    await member.createSchool({ body: { name: 'Third', city: 'There' } });
    expect(await member.previewDeletion()).toEqual({ schoolNames: ['First', 'Second', 'Third'] });

    expect(await member.try('requestDeletion', WISH)).toEqual(
      refusal(409, 'confirm_school_erasure'),
    );
    expect(await first.pending()).toEqual([]);
    await member.requestDeletion({ body: { erasePerson: true, eraseSchool: true } });
    expect(await first.pending()).toEqual([first.params.id]);
    expect((await second.secretary.listErasures()).items).toMatchObject([{ fullName: 'Otti' }]);
  });

  test('does not erase a person whom another account uses', async () => {
    const { member, secretary, admit, params, read, pending } = await withMember();
    await secretary.endMembership({ params: member.membership });
    await admit('The real Ottilie', 'student', { personId: params.id });
    await member.requestDeletion(WISH);
    await runJobAfter(20 * DAY);
    expect(await read()).toMatchObject({ ...DETAILS, hasAccount: true });
    expect(await pending()).toEqual([params.id]);
  });
});

describe('the secretary', () => {
  test('calls an erasure off, which is in the history once', async () => {
    const { member, secretary, params, read, history } = await withMember();
    await member.requestDeletion(WISH);
    await secretary.callOffErasure({ params });
    await secretary.callOffErasure({ params });
    await runJobAfter(8 * DAY);
    expect(await read()).toMatchObject({ ...DETAILS, eraseAt: null });
    expect((await history()).filter(({ kind }) => kind === 'erasureCalledOff')).toMatchObject([
      { by: 'Sara Secretary', subject: null, personName: 'Ottilie Marsh' },
    ]);
  });

  test('erases at once, after which there is nothing to call off', async () => {
    const { member, secretary, params, pending, history } = await withMember();
    await member.requestDeletion(WISH);
    await secretary.erasePerson({ params });
    await secretary.erasePerson({ params });
    expect(await pending()).toEqual([]);
    expect((await history()).filter(({ kind }) => kind === 'erased')).toHaveLength(1);
    expect(await secretary.try('callOffErasure', { params })).toEqual(
      refusal(409, 'person_erased'),
    );
  });

  test.each(['away', 'into'])('is asked before merging %s such a person', async (way) => {
    const { member, secretary, addPerson, params, read, pending } = await withMember({
      timeZone: 'Pacific/Auckland',
    });
    const other = await addPerson('Ottilie March');
    await member.requestDeletion(WISH);
    const [id, intoPersonId] = way === 'away' ? [params.id, other.id] : [other.id, params.id];
    const merge = (keepDetails) =>
      secretary.try('mergePeople', { params: { id }, body: { intoPersonId, keepDetails } });
    const refused = await merge();
    expect(refused).toEqual(refusal(409, 'erasure_requested'));
    expect(refused.body.message).toMatch(/Ottilie Marsh.*March 15, 2027/);
    expect(await pending()).toEqual([params.id]);
    expect((await merge(true)).status).toBe(200);
    await runJobAfter(8 * DAY);
    expect(await pending()).toEqual([]);
    expect(await read()).toMatchObject({ ...DETAILS, id: intoPersonId, erased: false });
  });
});

test('an erased person is not used, changed or offered again', async () => {
  const { secretary, ...school } = await world.school();
  const klass = await school.addClass('A', ['Ana', 'Ben']);
  const [id, other] = klass.students;
  const params = { id };
  const row = await world.db
    .selectFrom('people')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  await world.db
    .insertInto('importedRows')
    .values({ schoolKey: row.schoolKey, personKey: row.key, digest: 'ana' })
    .execute();
  await secretary.erasePerson({ params });
  expect(await world.db.selectFrom('importedRows').selectAll().execute()).toEqual([]);
  const [applicant, member] = [
    await school.apply('Removed person'),
    await school.admit('Eva', 'student'),
  ];
  for (const [name, input] of [
    ['updatePerson', { params, body: { archived: false } }],
    ['updatePerson', { params, body: { fullName: 'Ana' } }],
    ['previewMerge', { params, query: { intoPersonId: other } }],
    ['mergePeople', { params, body: { intoPersonId: other, keepDetails: true } }],
    ['mergePeople', { params: { id: other }, body: { intoPersonId: id, keepDetails: true } }],
  ])
    expect(await secretary.try(name, input), name).toEqual(refusal(409, 'person_erased'));
  for (const [name, input] of [
    ['enroll', { params: klass, body: { personIds: [id] } }],
    [
      'approveMembership',
      { params: applicant.membership, body: { role: 'student', personId: id } },
    ],
    ['updateMembership', { params: member.membership, body: { personId: id } }],
  ])
    expect((await secretary.try(name, input)).status, name).toBe(409);
  for (const query of [{ archived: 'true' }, { archived: 'true', q: 'removed' }])
    expect((await secretary.listPeople({ query })).items).toEqual([]);
  expect((await secretary.listSimilarPeople({ query: { name: 'Removed person' } })).items).toEqual(
    [],
  );
  expect(await secretary.getPerson({ params })).toMatchObject({ erased: true, archived: true });
});

test.each(['the job', 'the secretary'])('an erasure by %s leaves no trace on disk', async (who) => {
  const folder = scratchFolder();
  const own = await createWorld({}, join(folder, 'school.sqlite'));
  const { member, secretary, params } = await withMember(undefined, await own.school());
  await member.requestDeletion(WISH);
  await secretary.updatePerson({ params, body: { phone: '555 0102' } });
  const isOnDisk = () =>
    readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes('Ottilie'));
  expect(isOnDisk()).toBe(true);
  own.now += 7 * DAY;
  await (who === 'the job' ? own.jobs.run('erasePeople') : secretary.erasePerson({ params }));
  expect(isOnDisk()).toBe(false);
  await own.close();
});

test('a restore keeps a wish made since the backup, and not one called off since', async () => {
  const [env, file] = [{ DATA_DIR: scratchFolder() }, join(scratchFolder(), 'copy.sqlite')];
  const server = await serve(env);
  const school = await foundSchool((name) => signUpAt(server.origin, name));
  const [mistaken, later] = [
    await withMember(undefined, school),
    await withMember(undefined, school),
  ];
  await mistaken.member.requestDeletion(WISH);
  await command(['backup', file], env);
  await school.secretary.callOffErasure({ params: mistaken.params });
  await later.member.requestDeletion(WISH);
  const { eraseAt } = await later.read();
  await server.stop();
  for (let again = 0; again < 2; again++)
    expect((await command(['restore', file, '--force'], env)).code).toBe(0);
  const secretary = await signInAt((await serve(env)).origin, school.secretary);
  expect((await secretary.listErasures()).items).toMatchObject([
    { ...later.params, eraseAt, hasAccount: false },
  ]);
});

test('the privacy page gives both periods', async () => {
  expect(await world.anyone.showPrivacyPage()).toMatch(
    /deleted after 22 days.*erased after 7 days/s,
  );
});
