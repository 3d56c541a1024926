import { startSite } from '../server/test/support/site';
import { expect, test as base } from './support/fixtures';
import { button, field, sees, throughSignIn } from './support/screen';

/** A server that others can reach, with its first school. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async site({}, provide) {
    const site = await startSite({
      TRUST_PROXY: '127.0.0.1',
      OPERATOR_CONTACT: 'office@example.org',
    });
    await provide({ ...site, first: await site.school() });
    await site.close();
  },
});

test("Create school says whom to ask, and the operator's link survives signing up and a reload", async ({
  site,
  phone,
}) => {
  const at = { origin: site.origin };
  const stranger = await phone(await site.signUp('Ben'), '/create-school', at);
  await sees(stranger, 'office@example.org');
  await expect(field(stranger, 'School name')).toBeHidden();

  const page = await phone(undefined, await site.schoolLink(), at);
  await throughSignIn(page, 'naomi@example.org', 'Naomi');
  await page.waitForURL(/link=/);
  await page.reload();
  await field(page, 'School name').fill('Grace Church');
  await field(page, 'City').fill('Lagos');
  await button(page, 'Create school').click();
  await sees(page, 'Join code');
});

test('joining another school after a password link asks for a new password, and keeps none', async ({
  site,
  phone,
}) => {
  const member = await site.first.admit('Ana', 'teacher');
  const params = member.membership;
  await site.usePasswordLink(
    (await site.first.secretary.issuePasswordLink({ params })).url,
    'by the link',
  );
  const ana = await site.signIn(member, 'by the link');
  await ana.endMembership({ params });
  const body = { name: 'Grace', city: 'Lagos', link: (await site.schoolLink()).split('/').at(-1) };
  const { joinCode } = await (await site.signUp('Naomi')).createSchool({ body });

  const page = await phone(ana, `/join/${joinCode}`, { origin: site.origin });
  await button(page, 'Ask to join').click();
  await field(page, 'New password').fill('by the link');
  await button(page, 'Ask to join').click();
  await sees(page, /^New password: Choose a password other/);
  await field(page, 'New password').fill('hers alone');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /by the link|hers alone/,
  );
  await button(page, 'Ask to join').click();
  await sees(page, 'Waiting for approval');
  expect(await site.tryPassword(ana, 'hers alone')).toBe(303);
});
