import { randomUUID } from 'node:crypto';
import { DAY } from '@sunday-school/core';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { issueSchoolLink } from '../src/features/schools/admission';
import { pkce, throughSignInPage } from './support/client';
import { cleanUp } from './support/process';
import { startSite } from './support/site';
import { createWorld, refusal } from './support/world';

afterAll(cleanUp);

async function opened(start, settings = {}) {
  const server = await start({ TRUST_PROXY: '127.0.0.1', ...settings });
  onTestFinished(server.close);
  return server;
}

const create = (user, more = {}, headers = {}) =>
  user.try('createSchool', { body: { name: 'Grace', city: 'Lagos', ...more } }, headers);
const statuses = async (answers) => (await Promise.all(answers)).map(({ status }) => status).sort();
const strangers = (site) => Promise.all(['Ana', 'Ben', 'Eva', 'Tom'].map(site.signUp));

test('one stranger creates the first school, and deleting it opens the server to no other', async () => {
  const site = await opened(startSite, { OPERATOR_CONTACT: 'office@example.org' });
  const users = await strangers(site);
  expect((await users[0].getMe()).needsSchoolLink).toBeUndefined();
  const answers = await Promise.all(users.map((user) => create(user, { id: randomUUID() })));
  expect(await statuses(answers)).toEqual([200, 403, 403, 403]);

  const won = answers.findIndex(({ status }) => status === 200);
  const [winner, loser, { id }] = [users[won], users.at(won - 1), answers[won].body];
  expect(answers.at(won - 1).body.message).toContain('operator (office@example.org)');
  expect((await loser.getMe()).needsSchoolLink).toEqual({ contact: 'office@example.org' });
  expect([(await create(winner, { id })).status, (await create(loser, { id })).status]).toEqual([
    200, 403,
  ]);
  await winner.deleteSchool({ params: { id } });
  expect(await create(loser)).toEqual(refusal(403, 'school_link_needed'));
});

test("the operator's link makes one school, outlasts a refusal and allows a retry", async () => {
  const site = await opened(startSite);
  const { secretary } = await site.school();
  const newLink = async () => (await site.schoolLink()).split('/').at(-1);
  const [link, users] = [await newLink(), await strangers(site)];
  expect(await create(secretary, { link })).toEqual(refusal(409, 'already_in_school'));
  expect(await statuses(users.map((user) => create(user, { link })))).toEqual([200, 403, 403, 403]);

  const naomi = await site.signUp('Naomi');
  expect(await create(naomi, { link })).toEqual(refusal(403, 'school_link_dead'));
  const request = { id: randomUUID(), link: await newLink() };
  expect(await statuses([create(naomi, request), create(naomi, request)])).toEqual([200, 200]);
  expect((await create(naomi, { ...request, name: 'Hope' })).body.name).toBe('Hope');
});

test('a link lasts a week', async () => {
  const world = await opened(createWorld);
  await world.school();
  const link = (await issueSchoolLink(world.db, '', world.now)).split('/').at(-1);
  world.now += 7 * DAY;
  expect(await create(await world.signUp('Ana'), { link })).toEqual(
    refusal(403, 'school_link_dead'),
  );
});

test('an open server takes 20 schools a day from an address, and 20 requests from an account', async () => {
  const site = await opened(startSite, { NEW_SCHOOLS: 'open' });
  const [ana, ben] = await strangers(site);
  for (let n = 0; n < 20; n++) await ana.deleteSchool({ params: (await create(ana)).body });
  expect(await create(ben)).toEqual(refusal(429, 'too_many_today'));
  const elsewhere = { 'x-forwarded-for': '192.0.2.1', 'x-forwarded-proto': 'https' };
  const body = { code: (await create(ben, {}, elsewhere)).body.joinCode, role: 'student' };

  for (let n = 0; n < 20; n++) await ana.endMembership({ params: await ana.joinSchool({ body }) });
  expect(await ana.try('joinSchool', { body })).toEqual(refusal(429, 'too_many_today'));
});

test('what signing in stores is bounded, and goes with the account', async () => {
  const world = await opened(createWorld);
  const count = async (table) => (await world.db.selectFrom(table).selectAll().execute()).length;
  const email = 'ana@example.org';
  let { token } = await throughSignInPage(world.anyone, {
    mode: 'signup',
    email,
    displayName: 'Ana',
  });
  for (let n = 0; n < 51; n++) ({ token } = await throughSignInPage(world.anyone, { email }));
  expect(await count('sessions')).toBe(50);

  const guess = (n) =>
    world.anyone.try(
      'submitSignInPage',
      { body: { ...pkce().form, email, password: 'wrong' } },
      { 'user-agent': `Browser ${n}` },
    );
  for (let n = 0; n < 20; n++) await guess(n);
  const atTheLimit = await count('throttles');
  expect([(await guess(20)).status, await count('throttles')]).toEqual([429, atTheLimit]);

  await world.clientFor(token).requestDeletion();
  // Only the address's counts stay: two of new accounts, and one of wrong passwords.
  expect(await count('throttles')).toBe(3);
});
