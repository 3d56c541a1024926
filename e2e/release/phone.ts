import { resolve } from 'node:path';
import { chromium, expect } from '@playwright/test';
import { onTestFinished } from 'vitest';
import { launchOptions } from '../../scripts/programs';
import { createApp } from '../../server/src/http/app';
import { readSettings } from '../../server/src/support/settings';
import { PASSWORD } from '../../server/test/support/client';
import { tapDeliberately } from '../support/deliberate';
import {
  button,
  confirm,
  field,
  queued,
  row,
  sheetPath,
  text,
  throughSignIn,
} from '../support/screen';
import { addNewcomer, markAndSave } from '../support/sheet';

const shows = (page, words) => text(page, words).waitFor();

/** The built web app in Chromium, on the world's database and at its time. */
async function openApp({ connection, now }) {
  const settings = readSettings({ LOG_LEVEL: 'error' });
  const { app } = await createApp({
    settings,
    connection,
    webRoot: resolve('dist/web'),
    clock: () => now,
  });
  app.server.prependListener('request', (_, response) =>
    response.setHeader('date', new Date(now).toUTCString()),
  );
  const baseURL = await app.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch(launchOptions());
  const close = () => browser.close().then(() => app.close());
  onTestFinished(close);
  const page = await browser.newPage({
    baseURL,
    locale: 'en-US',
    timezoneId: 'UTC',
    serviceWorkers: 'block',
  });
  await page.clock.setSystemTime(now);
  await tapDeliberately(page);
  page.on('dialog', (question) => question.accept());
  await page.goto('/');
  return { page, close };
}

async function saveSheet(page, klass, date) {
  await page.goto(sheetPath(klass, date));
  await button(page, 'All present').click();
  await markAndSave(page);
  await shows(page, 'Saved and synced');
}

/** Once sent, these leave what `releases.test.ts` expects of every release. */
async function queueEachKind(page, klass) {
  await page.goto(sheetPath(klass, '2027-02-21'));
  await addNewcomer(page, 'Eva');
  await field(page, 'Visitors').fill('1');
  await field(page, 'Bibles').fill('2');
  await field(page, /^Offering/).fill('3');
  await markAndSave(page, 'Ben');
  await button(page, 'History').click();
  await button(page, 'Move sheet').click();
  await field(page, 'Date').fill('2027-02-28');
  await confirm(page, 'Move');
  await page.waitForURL(/2027-02-28/);

  await page.goto(`/classes/${klass.id}?tab=observations`);
  await button(page, 'Add observation').click();
  await field(page, 'Observation').fill('Written');
  await field(page, 'Date').fill('2027-02-28');
  await button(page, 'Save').click();
  await button(page, 'Edit observation').last().click();
  await field(page, 'Observation').fill('Written offline');
  await confirm(page, 'Save');
  await shows(page, 'Written offline');
}

async function leaveUnsaved(page, klass) {
  await page.goto(sheetPath(klass, '2027-02-07'));
  await row(page, 'Ana').click();
  await page.goto(`/classes/${klass.id}/observe`);
  await field(page, 'Observation').fill('Half written');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes(':form:')));
}

/**
 * Uses the app as a teacher, and gives what it has stored then. A restore on the way takes one of the
 * teacher's two classes, which parks the save and the deletion that the phone gives back for it. The
 * class returns only afterwards.
 */
export async function fillPhone(world, { callers, table, classId }) {
  const { secretary, teacher } = callers;
  const [klass, attended, lost] = (await secretary.listClasses()).items;
  const assign = (teacherMembershipIds) =>
    secretary.updateClass({ params: lost, body: { teacherMembershipIds } });
  const enrol = (params, { membership }) =>
    secretary.enroll({ params, body: { personIds: [membership.personId] } });
  await enrol(attended, teacher);
  await enrol(lost, callers.student);
  const test = await secretary.createTest({
    body: { ...table.createTest[1].body, classId: attended.id, closesAt: '2027-03-14T12:00:00Z' },
  });
  await secretary.publishTest({ params: test });
  const { url } = await secretary.issuePasswordLink({ params: teacher.membership });
  await world.anyone.submitPasswordPage({
    body: { token: new URL(url).searchParams.get('token'), password: PASSWORD },
  });
  await assign([]);
  const backup = await world.backUp();
  await assign([teacher.membership.id]);

  const { page, close } = await openApp(world);
  await throughSignIn(page, teacher.user.email);
  await shows(page, klass.name);
  await saveSheet(page, klass, '2027-02-14');
  await saveSheet(page, lost, '2027-02-14');
  await button(page, 'History').click();
  await button(page, 'Delete sheet').click();
  await confirm(page, /^Delete/);
  await shows(page, 'Deleted by Tom');
  await page.goto('about:blank');

  await world.restore(backup);
  for (const caller of Object.values(callers)) if (caller.user) await world.signInAgain(caller);
  await page.goto('/');
  await throughSignIn(page, teacher.user.email);
  await confirm(page, 'Close');
  await shows(page, '2 changes need attention');
  await page.goto(`/tests/${test.id}`);
  await field(page, 'Your answer').fill('Half answered');
  await page.route('**/api/**', (route) => route.abort());
  await queueEachKind(page, klass);
  await expect.poll(() => queued(page)).toHaveLength(6);
  await leaveUnsaved(page, klass);

  const storage = await page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).sort()),
  );
  await close();
  await assign([teacher.membership.id]);
  const { account, token } = JSON.parse(storage.session);
  return { account, token, classId, storage };
}
