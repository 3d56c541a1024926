import { restorableSchool } from '../server/test/support/restoring';
import { presentIn } from '../server/test/support/school';
import { test as base, expect } from './support/fixtures';
import {
  button,
  card,
  confirm,
  dialog,
  readyForOffline,
  row,
  sees,
  text,
  throughSignIn,
  today,
} from './support/screen';
import { addNewcomer, markAndSave, offline, photograph, SMALL_PHONE } from './support/sheet';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async site({}, provide) {
    let finish;
    const site = await restorableSchool({ onFinished: (given) => (finish = given) });
    await provide(site);
    await finish();
  },
});

const RESTORED = /^The server was restored from a backup, which/;
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const presentOn = async (user, { id }) =>
  presentIn(await user.getSheet({ params: { id, date: today() } }));

async function takeRoll({ site, phone }, teacher, klass) {
  const page = await phone(teacher, '/', { ...SMALL_PHONE, origin: site.origin });
  await readyForOffline(page, klass);
  await markAndSave(page, 'Ana Souza');
  await sees(page, /Saved and synced/);
  return page;
}

test('a phone gives back the roll that a restore lost, and forgets it at sign-out', async ({
  site,
  phone,
}) => {
  const klass = await site.school.addClass('Juniors', ['Ana Souza', 'Ben Okafor']);
  const teacher = await site.school.admit('Tom', 'teacher', { classIds: [klass.id] });
  await site.backUp();
  const page = await takeRoll({ site, phone }, teacher, klass);
  await addNewcomer(page, 'Nia Newcomer');
  await markAndSave(page);
  await expect.poll(() => presentOn(teacher, klass)).toHaveLength(2);
  await sees(page, /Saved and synced/);
  await offline(page);
  await markAndSave(page, 'Ben Okafor');
  await site.restore();
  await offline(page, false);

  await sees(page, RESTORED);
  await expect(text(page, /Sign-in failed/)).toBeHidden();
  await page.reload();
  await sees(page, RESTORED);
  await sees(page, /^3 changes wait on this phone/);
  await photograph(page, 'restored-sign-in');
  await throughSignIn(page, teacher.user.email);
  await expect(dialog(page)).toContainText('This phone is sending 2 recent changes again');
  await photograph(page, 'restored-resending');
  await confirm(page, 'Close');
  await sees(page, /Saved and synced/);
  const secretary = await site.signIn(site.school.secretary);
  expect(await presentOn(secretary, klass)).toEqual(['Ana Souza', 'Ben Okafor', 'Nia Newcomer']);

  await page.goto('/profile');
  await expect(card(page, 'Sign out')).toBeVisible();
  await offline(page);
  await sees(page, /Offline|Connection needed/);
  await card(page, 'Sign out').click();
  await expect(dialog(page)).toContainText("erases this phone's spare copy");
  await photograph(page, 'restored-sign-out');
  await confirm(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Ana Souza|Nia New|example\.org/);
});

test('the roll of a class that had to be made anew is matched by name', async ({ site, phone }) => {
  const teacher = await site.school.admit('Tom', 'teacher');
  await site.backUp();
  const teacherMembershipIds = [teacher.membership.id];
  const lost = await site.school.addClass('Juniors', ['Ana Souza', 'Ben Okafor']);
  await site.school.secretary.updateClass({ params: lost, body: { teacherMembershipIds } });
  const page = await takeRoll({ site, phone }, teacher, lost);
  await site.restore();
  await sees(page, RESTORED);
  await throughSignIn(page, teacher.user.email);
  await confirm(page, 'Close');
  await text(page, '1 change needs attention').click();
  await sees(page, /Present \(1\): Ana Souza/);
  await sees(page, /^Since the server was restored, Juniors is not/);
  await photograph(page, 'restored-parked');

  const secretary = await site.signIn(site.school.secretary);
  const body = { name: 'Juniors', ageGroup: 'All ages', teacherMembershipIds };
  const klass = await secretary.createClass({ body });
  await button(page, 'Match by name').click();
  await expect(dialog(page)).toContainText('not the only one of that name: Ana Souza');
  await photograph(page, 'restored-match');
  const ana = await secretary.createPerson({ body: { fullName: 'Ana Souza' } });
  await secretary.enroll({ params: klass, body: { personIds: [ana.id] } });
  await expect(dialog(page)).not.toContainText('Ana Souza');
  await confirm(page, 'Save');
  await sees(page, 'Everything is on the server');
  expect(await presentOn(secretary, klass)).toEqual(['Ana Souza']);
});

test("a lost account's roll is read and sent by its successor, and seen by nobody else", async ({
  site,
  phone,
}) => {
  const klass = await site.school.addClass('Juniors', ['Ana Souza', 'Ben Okafor']);
  await site.backUp();
  const teacher = await site.school.admit('Tom', 'teacher', { classIds: [klass.id] });
  const page = await takeRoll({ site, phone }, teacher, klass);
  await row(page, 'Ben Okafor').click();
  await site.restore();
  await sees(page, RESTORED);

  await throughSignIn(page, site.school.secretary.user.email);
  await readyForOffline(page, klass);
  await page.goto('/changes');
  await sees(page, 'Everything is on the server');
  await page.goto('/profile');
  await expect(card(page, 'Sign out')).toBeVisible();
  await expect(text(page, /earlier account/)).toBeHidden();
  await card(page, 'Sign out').click();

  await throughSignIn(page, teacher.user.email, 'Tom Teacher');
  await sees(page, '2 changes from your earlier account');
  const successor = await site.signIn(teacher);
  const request = await successor.joinSchool({
    body: { code: site.school.joinCode, role: 'teacher' },
  });
  await page.reload();
  await sees(page, 'Central Church');
  await text(page, '2 changes from your earlier account').click();
  await sees(page, /Present \(1\): Ana Souza/);
  await expect(button(page, 'Send from this account')).toBeHidden();
  await photograph(page, 'restored-earlier-waits');

  const secretary = await site.signIn(site.school.secretary);
  await secretary.approveMembership({
    params: request,
    body: { role: 'teacher', classIds: [klass.id], newPerson: { fullName: 'Tom Teacher' } },
  });
  await expect(row(page, 'Ana Souza')).not.toBeChecked();
  await text(page, '2 changes from your earlier account').click();
  await expect(button(page, 'Send from this account')).toBeVisible();
  await photograph(page, 'restored-earlier');
  await button(page, 'Send from this account').click();
  expect(await presentOn(secretary, klass)).toEqual([]);
  await confirm(page, 'Send now');
  await expect.poll(() => presentOn(secretary, klass)).toEqual(['Ana Souza']);
  await button(page, 'Open the sheet').click();
  await expect(row(page, 'Ben Okafor')).toBeChecked();
  expect(await stored(page)).not.toContain(teacher.user.id);
});
