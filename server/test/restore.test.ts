import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { ledgerFile } from '../src/db/ledgerFile';
import { databaseFile } from '../src/db/backupFolder';
import { openSqlite } from '../src/db/sqlite';
import { httpClient, signUpAt } from './support/client';
import { cleanUp, command, scratchFolder, serve } from './support/process';
import { restorableSchool } from './support/restoring';
import { foundSchool } from './support/school';
import { refusal } from './support/world';

afterAll(cleanUp);

const NEW_PASSWORD = 'another long password';
const ledgerOf = ({ env }) => ledgerFile({ backupDir: env.BACKUP_DIR });

async function linkFor(secretary, member) {
  const { url } = await secretary.issuePasswordLink({ params: member.membership });
  return { body: { token: new URL(url).searchParams.get('token'), password: NEW_PASSWORD } };
}

test('a restore ends every sign-in and link, and keeps new passwords and the new code', async () => {
  const site = await restorableSchool();
  const { school, origin } = site;
  const { secretary } = school;
  const [ana, ben] = [await school.admit('Ana', 'teacher'), await school.admit('Ben', 'teacher')];
  const [used, unused] = [await linkFor(secretary, ana), await linkFor(secretary, ben)];
  await site.backUp();
  const anyone = httpClient(origin);
  await anyone.submitPasswordPage(used);
  await ben.signOut();
  const { joinCode } = await secretary.replaceJoinCode({ params: school });

  const epochs = [(await anyone.health()).epoch];
  for (let again = 0; again < 2; again++) {
    expect(await site.restore()).toMatch(/Carried over[^]*Not known: accounts/);
    for (const user of [secretary, ana, ben]) expect((await user.try('getMe')).status).toBe(401);
    for (const link of [used, unused])
      expect((await anyone.try('submitPasswordPage', link)).status).toBe(404);
    await expect(site.signIn(ana)).rejects.toThrow('401');
    epochs.push((await (await site.signIn(ana, NEW_PASSWORD)).getMe()).epoch);
    expect((await (await site.signIn(secretary)).getMe()).school.joinCode).toBe(joinCode);
  }
  expect(new Set(epochs).size).toBe(3);
});

test('removals, roles, relinks, rejections and lost classes are carried over', async () => {
  const site = await restorableSchool();
  const { school } = site;
  const { secretary } = school;
  const klass = await school.addClass('Juniors', ['Daniel', 'Daniela']);
  const users = {
    removed: await school.admit('Rita', 'secretary'),
    demoted: await school.admit('Dora', 'coordinator'),
    promoted: await school.admit('Paul', 'student'),
    unassigned: await school.admit('Una', 'teacher', { classIds: [klass.id] }),
    assigned: await school.admit('Tom', 'teacher', { classIds: [klass.id] }),
    relinked: await school.admit('Dani', 'student', { personId: klass.students[0] }),
    relinkedToNew: await school.admit('Nina', 'student'),
    rejected: await school.apply('Stranger'),
    approved: await school.apply('Amy'),
  };
  await site.backUp();
  const change = ({ membership }, body) => secretary.updateMembership({ params: membership, body });
  await secretary.endMembership({ params: users.removed.membership });
  await change(users.demoted, { role: 'student' });
  await change(users.promoted, { role: 'secretary' });
  await change(users.relinked, { personId: klass.students[1] });
  await change(users.relinkedToNew, { personId: (await school.addPerson('Nina Reis')).id });
  await secretary.updateClass({
    params: klass,
    body: { teacherMembershipIds: [users.assigned.membership.id] },
  });
  await secretary.rejectMembership({ params: users.rejected.membership, body: { reason: 'Who?' } });
  await secretary.approveMembership({
    params: users.approved.membership,
    body: { role: 'teacher', newPerson: { fullName: 'Amy' } },
  });

  expect(await site.restore()).toContain('"Central Church" must approve 1 of its requests again');
  const now = {};
  for (const [name, user] of Object.entries(users)) {
    const again = await site.signIn(user);
    const { status: opens } = await again.try('listSheets', { params: klass });
    now[name] = { ...(await again.getMe()).membership, opens };
  }
  expect(now).toMatchObject({
    removed: { status: 'removed', opens: 403 },
    demoted: { role: 'student', opens: 403 },
    promoted: { role: 'secretary', opens: 200 },
    unassigned: { role: 'teacher', opens: 403 },
    assigned: { opens: 200 },
    relinked: { personId: klass.students[1] },
    relinkedToNew: { status: 'active', personId: expect.any(String) },
    rejected: { status: 'rejected' },
    approved: { status: 'pending' },
  });
  expect(now.relinkedToNew.personId).not.toBe(users.relinkedToNew.membership.personId);
});

test('a school that is left without a secretary is named, with the way out', async () => {
  const site = await restorableSchool();
  const { secretary } = site.school;
  await site.backUp();
  const successor = await site.school.admit('Sue', 'secretary');
  await successor.endMembership({ params: secretary.membership });
  expect(await site.restore()).toMatch(/"Central Church" has no secretary now.*make-secretary/);
  expect(await (await site.signIn(secretary)).try('listPeople')).toEqual(refusal(403, 'forbidden'));
});

test('erasures outlive the data folder, in a ledger without personal details', async () => {
  const site = await restorableSchool();
  const { school, origin } = site;
  const person = await school.addPerson('Xanthippe', { phone: '555-0177' });
  const leaver = await school.admit('Leaver', 'teacher');
  const other = await foundSchool((name) => signUpAt(origin, name), { name: 'Closed Chapel' });
  await site.backUp();
  const passerBy = await school.apply('Passer');
  for (const user of [leaver, passerBy]) await user.requestDeletion();
  await school.secretary.erasePerson({ params: person });
  await other.secretary.deleteSchool({ params: other });
  await site.restore();

  for (const user of [leaver, passerBy])
    expect(await user.try('getMe')).toEqual(refusal(401, 'account_erased'));
  await expect(site.signIn(leaver)).rejects.toThrow('401');
  expect(await (await site.signIn(school.secretary)).getPerson({ params: person })).toMatchObject({
    fullName: 'Removed person',
    phone: null,
  });
  expect((await (await site.signIn(other.secretary)).getMe()).school).toBeNull();
  expect(readFileSync(ledgerOf(site), 'latin1')).not.toMatch(
    /Xanthippe|555-0177|Leaver|example\.org|Chapel|Church/,
  );
});

test('a database that was set back by hand is served only after after-restore', async () => {
  const site = await restorableSchool();
  const rita = await site.school.admit('Rita', 'secretary');
  await site.backUp();
  await site.school.secretary.endMembership({ params: rita.membership });
  await site.stop();
  site.setBack();
  await expect(site.start()).rejects.toThrow('Run `after-restore` first');
  expect((await command(['after-restore'], site.env)).code).toBe(0);
  await site.start();
  expect((await (await site.signIn(rita)).getMe()).membership.status).toBe('removed');
});

test('a restore without the ledger says what it could not know', async () => {
  const site = await restorableSchool();
  await site.backUp();
  await site.stop();
  rmSync(site.env.BACKUP_DIR, { recursive: true });
  expect(await site.restore()).toMatch(/ledger is missing[^]*Not known, and so undone: removals/);
  expect((await site.school.secretary.try('getMe')).status).toBe(401);
});

test('a damaged ledger fails no request, and is written anew with all that it held', async () => {
  const site = await restorableSchool();
  const { secretary } = site.school;
  const gone = [await site.school.admit('A', 'teacher'), await site.school.admit('B', 'teacher')];
  await site.backUp();
  await secretary.endMembership({ params: gone[0].membership });
  writeFileSync(ledgerOf(site), 'x'.repeat(5_000));
  await secretary.endMembership({ params: gone[1].membership });
  await site.restore();
  for (const user of gone)
    expect((await (await site.signIn(user)).getMe()).membership.status).toBe('removed');
});

test('a removal under release 0.1.0 is carried into an earlier backup of it', async () => {
  const read = (name) => readFileSync(join(import.meta.dirname, 'fixtures/0.1.0', name));
  const [env, backup] = [{ DATA_DIR: scratchFolder() }, join(scratchFolder(), 'backup')];
  const live = databaseFile({ dataDir: env.DATA_DIR });
  const setBack = (file) => writeFileSync(file, gunzipSync(read('school.sqlite.gz')));
  [backup, live].forEach(setBack);
  async function inLive(work) {
    const connection = openSqlite(live);
    return work(connection.db).finally(() => connection.close());
  }
  await inLive(async (db) => {
    await db.updateTable('schools').set({ revision: 2_000_000_000_000 }).execute();
    await db
      .updateTable('memberships')
      .set({ status: 'removed' })
      .where('role', '=', 'teacher')
      .execute();
  });
  expect((await command(['restore', backup, '--force'], env)).code).toBe(0);
  const teachers = (db) =>
    db
      .selectFrom('memberships')
      .select('status')
      .distinct()
      .where('role', '=', 'teacher')
      .execute();
  expect(await inLive(teachers)).toEqual([{ status: 'removed' }]);
  await (await serve(env)).stop();
  setBack(live);
  await expect(serve(env)).rejects.toThrow('after-restore');
});
