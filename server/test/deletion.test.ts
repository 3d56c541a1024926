import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { TABLE_ORDER } from '../src/db/schema';
import { digest } from '../src/support/secrets';
import { signInAt, signUpAt } from './support/client';
import { cleanUp, command, scratchFolder, serve } from './support/process';
import { foundSchool } from './support/school';
import { allRows } from './support/stored';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();
afterAll(cleanUp);

const everythingStored = async () => (await allRows(world.db)).join().toLowerCase();

test('the list of tables that these tests search is complete', async () => {
  const found = (await world.db.introspection.getTables()).map(({ name }) => name);
  expect(found.sort()).toEqual(TABLE_ORDER.toSorted());
});

test('deletion leaves nothing of the account, and what it wrote stays by a removed user', async () => {
  const school = await world.school();
  const klass = await school.addClass('A', ['Ana']);
  const leaver = await school.apply('Quintus Typed', 'teacher', { note: 'Brother of Zebedee' });
  const params = leaver.membership;
  await school.secretary.approveMembership({
    params,
    body: { role: 'secretary', newPerson: { fullName: 'Recorded Name' } },
  });
  await leaver.registerDevice({ body: { token: 'device-of-quintus', platform: 'ios' } });
  await leaver.createFinanceEntry({
    body: { type: 'income', category: 'offering', amountCents: 5, date: TODAY },
  });
  await klass.save(TODAY, { visitors: 1 }, leaver);
  const link = new URL((await school.secretary.issuePasswordLink({ params })).url).searchParams.get(
    'token',
  );
  const { email, id } = leaver.user;
  const traces = [
    email,
    email.slice(0, 8),
    id,
    digest(leaver.token),
    digest(link),
    'device-of-quintus',
    'quintus',
    'zebedee',
  ];
  const found = async () => {
    const stored = await everythingStored();
    return traces.filter((trace) => stored.includes(trace.toLowerCase()));
  };
  expect(await found()).toEqual(traces);

  expect(await leaver.requestDeletion()).toMatchObject({ status: 'done' });
  // The ledger keeps the random id, to say that no earlier password of it counts.
  expect(await found()).toEqual([id]);
  expect((await allRows(world.db)).filter((row) => row.includes(id))).toEqual([
    expect.stringMatching(/^ledger .*"value":""/),
  ]);
  expect(await leaver.try('getMe')).toEqual(refusal(401, 'account_erased'));
  expect((await school.secretary.listFinance()).items).toMatchObject([
    { amountCents: 5, authorName: null },
  ]);
  expect((await school.secretary.listPeople({ query: { q: 'recorded' } })).items).toMatchObject([
    { hasAccount: false },
  ]);
});

test('the last secretary hands over first or, alone, confirms that the school goes too', async () => {
  const school = await world.school({ name: 'Vanishing Chapel' });
  const klass = await school.addClass('A', ['Xanthippe']);
  await klass.mark(TODAY, klass.students);
  const [member, applicant] = [await school.admit('Tom', 'teacher'), await school.apply('Pat')];
  const request = (eraseSchool) =>
    school.secretary.try('requestDeletion', { body: { eraseSchool } });
  expect(await request(true)).toEqual(refusal(409, 'last_secretary'));
  await member.requestDeletion();
  expect(await request()).toEqual(refusal(409, 'confirm_school_erasure'));
  expect((await request(true)).status).toBe(200);
  expect(await everythingStored()).not.toMatch(/vanishing|xanthippe/);
  expect((await applicant.getMe()).membership).toBeNull();
});

test("a school's only member deletes it and keeps the account", async () => {
  const { id, secretary, ...school } = await world.school({ name: 'Mistaken Chapel' });
  await school.addClass('A', ['Zenobia']);
  const [member, applicant] = [await school.admit('Tom', 'teacher'), await school.apply('Pat')];
  const remove = (by = secretary) => by.try('deleteSchool', { params: { id } });
  expect(await remove()).toEqual(refusal(409, 'school_has_members'));
  await secretary.endMembership({ params: member.membership });
  for (const other of [member, applicant])
    expect(await remove(other)).toEqual(refusal(403, 'forbidden'));
  const { cursor } = await applicant.pollChanges();
  const waiting = applicant.pollChanges({ query: { cursor } });
  await applicant.getMe();

  expect((await Promise.all([remove(), remove()])).map(({ status }) => status)).toEqual([200, 200]);
  await waiting;
  expect(await everythingStored()).not.toMatch(/mistaken|zenobia/);
  for (const one of [secretary, applicant])
    expect(await one.getMe()).toMatchObject({ user: one.user, membership: null, school: null });
  const next = await secretary.createSchool({ body: { name: 'Right One', city: 'Here' } });
  expect([(await remove()).status, (await secretary.getMe()).school]).toEqual([200, next]);
});

test('a restore erases a deleted school again, and keeps the account', async () => {
  const [env, file] = [{ DATA_DIR: scratchFolder() }, join(scratchFolder(), 'copy.sqlite')];
  const server = await serve(env);
  const { id, secretary } = await foundSchool((name) => signUpAt(server.origin, name));
  await command(['backup', file], env);
  await secretary.deleteSchool({ params: { id } });
  await server.stop();
  expect((await command(['restore', file, '--force'], env)).code).toBe(0);
  const me = await (await signInAt((await serve(env)).origin, secretary)).getMe();
  expect(me).toMatchObject({ user: { displayName: 'Sara Secretary' }, school: null });
});

test("erasing a person's details leaves their marks counted", async () => {
  const school = await world.school();
  const klass = await school.addClass('A', ['Yolanda One', 'Yolanda Two', 'Ben']);
  const [one, two] = klass.students;
  await klass.mark('2027-02-28', [one]);
  await school.secretary.mergePeople({ params: { id: one }, body: { intoPersonId: two } });
  await school.secretary.erasePerson({ params: { id: two } });
  expect(await everythingStored()).not.toContain('yolanda');
  expect(await klass.report()).toMatchObject({ present: 1, expected: 2 });
});
