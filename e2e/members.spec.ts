import { PASSWORD } from '../server/test/support/client';
import { expect, test } from './support/fixtures';
import {
  button,
  card,
  chip,
  confirm,
  dialog,
  field,
  readyForOffline,
  row,
  sees,
  tab,
  text,
} from './support/screen';

const statusOf = async (member) => (await member.getMe()).membership?.status;

test('a rejected applicant reads the reason and asks again, and the secretary sees the earlier outcome', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const [applicant, secretary] = [
    await phone(await school.apply('Ana Souza')),
    await phone(school.secretary, '/members'),
  ];
  await button(secretary, 'Reject: Ana Souza').click();
  await field(secretary, 'Reason').fill('Which Ana are you?');
  await confirm(secretary, 'Reject');
  await sees(applicant, 'Which Ana are you?');
  await button(applicant, 'Make a new request').click();
  await field(applicant, 'Join code').fill('000000');
  await field(applicant, /How the secretary may know you/).fill("Mary's daughter");
  await button(applicant, 'Ask to join').click();
  await sees(applicant, /No school has this code/);
  await field(applicant, 'Join code').fill(school.joinCode.toLowerCase());
  await button(applicant, 'Ask to join').click();
  await sees(applicant, 'Waiting for approval');
  await sees(secretary, /Earlier: Rejected.*Which Ana are you\?/);
  await sees(secretary, /Mary's daughter/);
  await card(applicant, 'Cancel request').click();
  await confirm(applicant, 'Cancel request');
  await sees(applicant, 'Join with code');
});

test('one step approves a teacher as a new person, with a class, after saying what the role opens', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  await school.addClass('Juniors', ['Tom Berg']);
  const tom = await school.apply('tom burg');
  const page = await phone(school.secretary, '/members');
  await button(page, 'More options: tom burg').click();
  await chip(page, 'Teacher').click();
  await sees(page, /^A teacher sees everyone's name/);
  await button(page, /^Assign to classes/).click();
  await row(page, 'Juniors').click();
  await confirm(page, 'Done');
  await row(page, 'New person').click();
  await expect(card(dialog(page), /Tom Berg.*similar spelling/)).toBeVisible();
  await confirm(page, 'Use this person');
  await button(page, 'Approve as Teacher').click();
  await sees(page, 'Approved: Tom Burg');
  expect((await tom.listClasses()).items).toMatchObject([
    { name: 'Juniors', teacherNames: ['tom burg'] },
  ]);
});

test('several are decided together, and the one that another secretary took does not stop the rest', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const { students } = await school.addClass('Juniors', ['Ana Souza', 'Ben Okafor']);
  const other = await school.admit('Olga Other', 'secretary');
  const [ana, ben, cai, stranger] = [
    await school.apply('Ana Souza'),
    await school.apply('Okafor Ben'),
    await school.apply('Cai Tran'),
    await school.apply('Stranger'),
  ];
  const page = await phone(school.secretary, '/members');
  await button(page, 'Decide several together').click();
  await expect(chip(page, /^Ben Okafor/)).toBeChecked();
  for (const name of ['Ana Souza', 'Okafor Ben', 'Cai Tran'])
    await row(page, `Include ${name}`).click();
  // This phone has not heard of it yet.
  await page.route(/\/memberships\?/, (route) => route.abort());
  await other.rejectMembership({ params: ana.membership, body: { reason: 'Not ours' } });
  await button(page, 'Approve 3').click();
  await card(page, '1 request could not be decided').click();
  await sees(page, 'Ana Souza: Olga Other already rejected this request: Not ours');
  expect(await Promise.all([ana, ben, cai, stranger].map(statusOf))).toEqual([
    'rejected',
    'active',
    'active',
    'pending',
  ]);
  expect((await ben.getMe()).membership.personId).toBe(students[1]);
});

test('a near name, a familiar one and one of two namesakes are offered, and never chosen', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  await school.addClass('Juniors', ['Daniel Costa', 'Robert Reed', 'Maria Silva', 'Maria Silva']);
  for (const name of ['Daniela Costa', 'Bob Reed', 'Maria Silva']) await school.apply(name);
  const page = await phone(school.secretary, '/review-requests');
  await expect(row(page, /^Include/)).toHaveCount(3);
  await expect(chip(page, /^(Daniel Costa|Robert Reed|Maria Silva)/)).toHaveCount(4);
  await expect(page.getByRole('main').getByRole('radio', { checked: true })).toHaveCount(0);
});

test('nobody is included or approved before their suggestions are on screen', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const old = await school.admit('Ana Souza', 'student');
  const { membership } = await school.apply('Ana Souza');
  const page = await phone(school.secretary, '/more');
  /** Holds back the answers to these requests. Returns what lets them fail, or go on. */
  async function hold(pattern) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.context().route(pattern, async (route) => route[await released]().catch(() => {}));
    return release;
  }

  const suggestions = await hold('**/suggestions');
  await page.goto('/review-requests');
  await sees(page, 'Ana Souza');
  await expect(row(page, 'Include Ana Souza')).toHaveCount(0);
  suggestions('abort');
  await expect(row(page, 'Include Ana Souza')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.goto(`/requests/${membership.id}`);
  await expect(button(page, 'Try again')).toBeVisible();

  await page.context().unroute('**/suggestions');
  await page.reload();
  const person = await hold(`**/people/${old.membership.personId}`);
  await chip(page, /already linked to/).click();
  await expect(button(page, 'Approve as Student')).toBeDisabled();
  person('continue');
  await button(page, 'Approve as Student').click();
  await sees(dialog(page), 'Move and approve');
});

test('requests are searched and filtered, and offline the screen says that it needs a connection', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const ana = await school.apply('Ana Souza');
  await school.apply('Tom Berg', 'teacher');
  const page = await phone(school.secretary, '/members');
  await button(page, 'Search and filter requests').click();
  await chip(page, 'Teacher 1').click();
  await expect(text(page, 'Ana Souza')).toBeHidden();
  await chip(page, 'All 2').click();
  await field(page, 'Search by name or e-mail').fill('souz');
  await expect(button(page, /^Reject/)).toHaveCount(1);
  await chip(page, /New person/).click();
  await page.context().setOffline(true);
  await sees(page, 'Connection needed');
  await button(page, 'Approve as Student').click();
  await sees(dialog(page), 'Connection needed');
  expect(await statusOf(ana)).toBe('pending');
});

test('a person moves to a new account', async ({ server, phone }) => {
  const school = await server.school();
  const old = await school.admit('Ana Souza', 'student');
  const fresh = await school.apply('Ana Souza');
  const page = await phone(school.secretary, '/members');
  await chip(page, /already linked to/).click();
  await card(page, 'already has an account').click();
  await sees(page, /Approving removes that account/);
  await button(page, 'Approve as Student').click();
  await confirm(page, 'Move and approve');
  await sees(page, 'No requests are waiting');
  expect([await statusOf(old), (await fresh.getMe()).membership.personId]).toEqual([
    'removed',
    old.membership.personId,
  ]);
});

test('a change of role and a removal reach the open app, which drops what it may no longer see', async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const klass = await school.addClass('Juniors', ['Hidden Child']);
  const tom = await school.admit('Tom Berg', 'teacher', { classIds: [klass.id] });
  const [member, page] = [
    await phone(tom),
    await phone(school.secretary, `/members/${tom.membership.id}`),
  ];
  await readyForOffline(member, klass);
  await chip(page, 'Student').click();
  await confirm(page, 'Change role');
  await expect(tab(member, 'My classes')).toBeVisible();
  await expect
    .poll(() => member.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Hidden Child');
  await card(page, 'Link to another person').click();
  await field(page, 'Search everyone').fill('hiden child');
  await chip(page, /Hidden Child/).click();
  await confirm(page, 'Link');
  await sees(member, 'Juniors');
  await card(page, 'Remove from school').click();
  await confirm(page, 'Remove from school');
  await sees(member, 'You are no longer a member');
});

test("a password link from the secretary sets a new password, and signs the member's phone out", async ({
  server,
  phone,
}) => {
  const school = await server.school();
  const ana = await school.admit('Ana Souza', 'student');
  const [member, page] = [
    await phone(ana),
    await phone(school.secretary, `/members/${ana.membership.id}`, {
      permissions: ['clipboard-read', 'clipboard-write'],
    }),
  ];
  await card(page, 'Issue a password link').click();
  await sees(dialog(page), /^It replaces the last one/);
  await confirm(page, 'Issue link');
  await expect(card(page, 'Issue a password link')).toBeHidden();
  await button(page, 'Copy link').click();
  await sees(page, 'Copied');
  const browser = await phone(undefined, await page.evaluate(() => navigator.clipboard.readText()));
  await browser.getByLabel('New password').fill(`new ${PASSWORD}`);
  await button(browser, 'Save password').click();
  await sees(browser, /Your password is saved/);
  await member.reload();
  await sees(member, 'Sign-in failed, try again');
});

test('the join code is copied and replaced', async ({ server, phone }) => {
  const school = await server.school();
  const page = await phone(school.secretary, '/invite', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Share link').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${server.origin}/join/${school.joinCode}`);
  await button(page, 'Replace code').click();
  await confirm(page, 'Replace code');
  await expect(text(page, school.joinCode)).toBeHidden();
  await sees(page, (await school.secretary.getMe()).school.joinCode);
});
