import { dayIn } from '@sunday-school/core';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, signUpAt } from '../../server/test/support/client';
import { cleanUp, scratchFolder, serve } from '../../server/test/support/process';
import { foundSchool, presentIn } from '../../server/test/support/school';
import { ENGINES } from './engines';
import { userOf } from './user';

const NAMES = ['Ana Souza', 'Ben Okafor', 'Cai Tran', 'Dov Berg'];
const PRESENT = ['Ana Souza', 'Cai Tran'];

/** A zone in which it is about noon, so that the school's date does not change during the test. */
function zoneAtNoon() {
  const hours = new Date().getUTCHours() - 12;
  return `Etc/GMT${hours < 0 ? '' : '+'}${hours}`;
}

const fieldValues = () => [...document.querySelectorAll('input')].map(({ value }) => value);
const ticked = () =>
  [...document.querySelectorAll('[role=checkbox][aria-checked=true]')].map((row) => row.ariaLabel);
const isStoredForOffline = (classId) =>
  !!navigator.serviceWorker.controller &&
  Object.keys(localStorage).some((key) => key.includes('register') && key.includes(classId));

test.each(Object.keys(ENGINES))(
  'in %s, an invited teacher signs up, joins, takes the roll offline, and syncs',
  async (engine) => {
    onTestFinished(cleanUp);
    const driver = await ENGINES[engine]();
    const { tap, fill, sees, seesNo, poll, photograph } = userOf(driver, engine);
    const DATA_DIR = scratchFolder();
    const { origin, port, stop } = await serve({ DATA_DIR });
    const school = await foundSchool((name) => signUpAt(origin, name), { timeZone: zoneAtNoon() });
    const klass = await school.addClass('Juniors', NAMES);
    const today = dayIn(school.timeZone, Date.now());

    await driver.open(`${origin}/join/${school.joinCode}`);
    await poll(() => innerWidth).toBeLessThan(480);
    await sees('Sign in');
    await photograph('invitation');
    await tap('button', 'Sign in');
    await tap('link', 'Create account');
    await fill('Your full name', 'Tom Teacher');
    await fill('E-mail', 'tom@example.org');
    await fill('Password', PASSWORD);
    await photograph('sign-up');
    await tap('button', 'Create account');

    await poll(fieldValues).toContain(school.joinCode);
    await tap('chip', 'Teacher');
    await photograph('join');
    await tap('button', 'Ask to join');
    await sees('Waiting for approval');
    await photograph('waiting');
    const { items } = await school.secretary.listMemberships({ query: { status: 'pending' } });
    expect(items).toMatchObject([{ email: 'tom@example.org', role: 'teacher' }]);
    await school.secretary.approveMembership({
      params: { id: items[0].id },
      body: { role: 'teacher', newPerson: { fullName: 'Tom Teacher' }, classIds: [klass.id] },
    });

    await sees('Dov Berg');
    const offer = engine === 'webkit' ? /tap Share, then Add to Home Screen/ : /Install/;
    await sees(offer);
    await photograph('roll');
    await tap('button', 'Not now');
    await seesNo(offer);
    await poll(isStoredForOffline, klass.id).toBe(true);

    await stop();
    for (const name of PRESENT) await tap('row', name);
    await tap('button', 'Save');
    await sees('Offline – 1 change pending');
    await photograph('offline');
    await driver.reload();
    await sees('Offline – 1 change pending');
    await (engine === 'webkit' ? sees : seesNo)(/pending · Connect by \w+, \w+ \d+/);
    await poll(ticked).toEqual(PRESENT);
    await photograph('reloaded');

    await serve({ DATA_DIR, PORT: port });
    await sees('Saved and synced');
    await seesNo('Offline');
    await photograph('synced');
    expect(presentIn(await klass.sheet(today))).toEqual(PRESENT);
  },
);
