import { expect, test } from 'vitest';
import { TABLE_ORDER } from '../src/db/schema';
import { digest } from '../src/support/secrets';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

async function everythingStored() {
  const tables = [];
  for (const table of TABLE_ORDER)
    tables.push(await world.db.selectFrom(table).selectAll().execute());
  return JSON.stringify(tables).toLowerCase();
}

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
  expect(await found()).toEqual([]);
  expect((await leaver.try('getMe')).status).toBe(401);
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
