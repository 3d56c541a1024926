import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { httpClient, PASSWORD, pkce } from './support/client';
import { cleanUp, command } from './support/process';
import { startSite } from './support/site';
import { refusal } from './support/world';

let site;
beforeAll(async () => {
  site = await startSite({ TRUST_PROXY: '127.0.0.1', NEW_SCHOOLS: 'open', LOG_LEVEL: 'debug' });
});
afterAll(() => site.close().then(cleanUp));

const isSignedIn = async (user) => (await user.try('getMe')).status === 200;
const change = (user, currentPassword, newPassword) =>
  user.try('changePassword', { body: { currentPassword, newPassword } });

describe('changing a password', () => {
  test('needs the current one, ends every other way in, and may be repeated', async () => {
    const school = await site.school();
    const ana = await school.admit('Ana', 'teacher');
    const other = await site.signIn(ana);
    const { url } = await school.secretary.issuePasswordLink({ params: ana.membership });
    const { form, codeVerifier } = pkce();
    const page = await ana.try('submitSignInPage', {
      body: { ...form, email: ana.user.email, password: PASSWORD },
    });
    const code = new URL(page.headers.location).searchParams.get('code');

    expect(await change(ana, 'not it', 'brand new one')).toEqual(
      refusal(400, 'wrong_current_password'),
    );
    expect(await change(ana, PASSWORD, PASSWORD)).toEqual(refusal(400, 'same_password'));
    expect(await isSignedIn(other)).toBe(true);
    for (let n = 0; n < 2; n++)
      expect((await change(ana, PASSWORD, 'brand new one')).status).toBe(200);

    expect([await isSignedIn(ana), await isSignedIn(other)]).toEqual([true, false]);
    expect(
      (await httpClient(site.origin).try('signIn', { body: { code, codeVerifier } })).status,
    ).toBe(401);
    expect(await site.usePasswordLink(url, 'by the link')).toBe(404);
    expect([
      await site.tryPassword(ana, PASSWORD),
      await site.tryPassword(ana, 'brand new one'),
    ]).toEqual([401, 303]);
    expect(site.output()).not.toContain('brand new one');
  });

  test("is throttled, and one sign-in's guesses do not stop another from ending it", async () => {
    const ana = await site.signUp('Ana');
    const lost = await site.signIn(ana);
    const tries = await Promise.all(
      Array.from({ length: 12 }, () => change(lost, 'guess', 'another guess')),
    );
    expect(tries.filter(({ status }) => status === 429)).toHaveLength(2);
    expect((await change(ana, PASSWORD, 'brand new one')).status).toBe(200);
  });

  test('leaves no sign-in that raced it with the old password', async () => {
    const ana = await site.signUp('Ana');
    const others = [];
    let isChanged = false;
    const signInMeanwhile = async () => {
      while (!isChanged)
        await site.signIn(ana).then(
          (other) => others.push(other),
          () => undefined,
        );
    };
    others.push(await site.signIn(ana));
    const changing = change(ana, PASSWORD, 'brand new one').then(() => (isChanged = true));
    await Promise.all([changing, signInMeanwhile(), signInMeanwhile(), signInMeanwhile()]);
    expect(await Promise.all(others.map(isSignedIn))).not.toContain(true);
  });
});

describe("after a secretary used a member's link herself", () => {
  const KNOWN = 'known to both';
  async function leftWithKnownPassword() {
    const school = await site.school();
    const member = await school.admit('Ana', 'teacher');
    const params = member.membership;
    await site.usePasswordLink(
      (await school.secretary.issuePasswordLink({ params })).url,
      'by the link',
    );
    const secretary = await site.signIn(member, 'by the link');
    await change(secretary, 'by the link', KNOWN);
    const ana = await site.signIn(member, KNOWN);
    await ana.endMembership({ params });
    return { school, ana, secretary };
  }

  test.each(['createSchool', 'joinSchool'])(
    '%s takes a new password, all or nothing',
    async (route) => {
      const { ana, secretary } = await leftWithKnownPassword();
      const request =
        route === 'joinSchool'
          ? { code: (await site.school()).joinCode, role: 'teacher' }
          : { id: randomUUID(), name: 'Her Own', city: 'Lagos' };
      const enter = (newPassword) => ana.try(route, { body: { ...request, newPassword } });

      expect(await enter(undefined)).toEqual(refusal(409, 'new_password_needed'));
      expect(await enter(KNOWN)).toEqual(refusal(400, 'same_password'));
      expect(await secretary.getMe()).toMatchObject({ membership: null, needsNewPassword: true });

      // The answer is lost twice, and the last try is corrected.
      for (const password of ['hers alone', 'hers alone', 'hers, corrected']) {
        expect((await enter(password)).status).toBe(200);
        expect(await site.tryPassword(ana, password)).toBe(303);
      }
      expect([await isSignedIn(ana), await isSignedIn(secretary)]).toEqual([true, false]);
      expect(await site.tryPassword(ana, KNOWN)).toBe(401);
    },
  );

  test('she cannot take that step for the member, and her own school asks for none', async () => {
    const { school, ana, secretary } = await leftWithKnownPassword();
    const body = { name: 'Passing', city: 'Here' };
    await secretary.deleteSchool({
      params: await secretary.createSchool({ body: { ...body, newPassword: 'also known' } }),
    });
    const again = await site.signIn(ana, 'also known');
    expect(await again.try('createSchool', { body })).toEqual(refusal(409, 'new_password_needed'));
    expect(
      await again.joinSchool({ body: { code: school.joinCode, role: 'teacher' } }),
    ).toMatchObject({ status: 'pending' });
  });

  test('no other account can set a password in that step', async () => {
    const ben = await site.signUp('Ben');
    const body = { name: 'His Own', city: 'Here', newPassword: 'taken over' };
    expect(await ben.try('createSchool', { body })).toEqual(refusal(409, 'password_not_asked'));
  });
});

// The addresses are only labels in a header that the declared proxy would send.
describe('wrong passwords', () => {
  const from = (address, browser = 'Chrome') => ({
    'x-forwarded-for': address,
    'x-forwarded-proto': 'https',
    'user-agent': browser,
  });
  /** How many of the guesses were looked at. */
  async function guess(user, count, place) {
    let heard = 0;
    for (let n = 0; n < count; n++)
      if ((await site.tryPassword(user, 'a guess', place(n))) === 401) heard++;
    return heard;
  }

  test('lock out neither another address nor another browser on the same Wi-Fi', async () => {
    const ana = await site.signUp('Ana');
    expect(await guess(ana, 12, () => from('192.0.2.1'))).toBe(10);
    expect(await site.tryPassword(ana, PASSWORD, from('::ffff:192.0.2.1'))).toBe(429);
    expect(await site.tryPassword(ana, PASSWORD, from('192.0.2.1:5000'))).toBe(429);
    expect(await site.tryPassword(ana, PASSWORD, from('192.0.2.2'))).toBe(303);
    expect(await site.tryPassword(ana, PASSWORD, from('192.0.2.1', 'Safari'))).toBe(303);
  });

  test('from one IPv6 range count as from one address', async () => {
    const ana = await site.signUp('Ana');
    expect(await guess(ana, 25, (n) => from(`2001:db8:1:${n}::${n}`, `Browser ${n}`))).toBe(20);
    expect(await site.tryPassword(ana, PASSWORD, from('2001:db8:2::1'))).toBe(303);
  });

  test('from many addresses stay few, and the owner gets in where she did before, or reset', async () => {
    const ana = await site.signUp('Ana');
    const [home, away] = [from('192.0.2.10'), from('192.0.2.11')];
    await site.tryPassword(ana, PASSWORD, home);
    expect(await guess(ana, 55, (n) => from(`198.51.100.${n}`))).toBe(50);
    expect(await site.tryPassword(ana, PASSWORD, home)).toBe(303);

    const { text } = await command(['password-link', ana.user.email], site.env);
    await site.usePasswordLink(text, 'after the reset', away);
    expect(await guess(ana, 55, (n) => from(`198.51.100.${n}`))).toBe(50);
    expect(await site.tryPassword(ana, 'after the reset', away)).toBe(303);
  });
});
