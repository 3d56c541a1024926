import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, MINUTE } from '@sunday-school/core';
import { expect } from 'vitest';
import { listBackups } from '../../src/db/backupFolder';
import { readSettings } from '../../src/support/settings';
import { signInAt, signUpAt } from './client';
import { scratchFolder, serve } from './process';
import { foundSchool } from './school';

/** A command's end with this cause, and without a stack trace. */
export const failure = (cause) => ({
  code: 1,
  text: expect.stringMatching(new RegExp(`^(?![^]*\\n +at )[^]*${cause}`)),
});

export const soon = (read) => expect.poll(read, { timeout: 40_000 });

/** A clock for the built command that a test can put some days off, also while it runs. */
function settableClock() {
  const [offset, script] = ['offset', 'clock.cjs'].map((name) => join(scratchFolder(), name));
  writeFileSync(
    script,
    `const real = Date.now;
    const now = () => real() + Number(require('fs').readFileSync(${JSON.stringify(offset)}));
    globalThis.Date = new Proxy(Date, { construct: (Real, given) => new Real(...(given.length ? given : [now()])) });
    Date.now = now;`,
  );
  let [day, drift] = [0, 0];
  function set(days) {
    day = days;
    writeFileSync(`${offset}.new`, String(day * DAY + drift));
    renameSync(`${offset}.new`, offset);
  }
  set(0);
  /** Polls. Each small leap has the server run its jobs, which may have been busy at the last. */
  const soon = (read) =>
    expect.poll(
      () => {
        drift += MINUTE;
        set(day);
        return read();
      },
      { timeout: 40_000, interval: 300 },
    );
  return { set, soon, env: { NODE_OPTIONS: `--require ${JSON.stringify(script)}` } };
}

/** The built server on the embedded database, with one school whose rate is 50%. */
export async function runningSchool() {
  const clock = settableClock();
  const env = { DATA_DIR: scratchFolder(), BACKUP_DIR: scratchFolder(), ...clock.env };
  const place = readSettings(env);
  const server = await serve(env);
  const school = await foundSchool((name) => signUpAt(server.origin, name));
  const klass = await school.addClass('Juniors', ['Ana', 'Ben']);
  await klass.mark('2020-03-01', [klass.students[0]]);

  /** What the backup folder holds, each with its day: `daily 0` is today's. */
  const held = async () =>
    (await listBackups(place)).map(
      ({ occasion, madeAt }) => `${occasion} ${Math.round((madeAt - Date.now()) / DAY)}`,
    );
  /** Sets the clock to each day in turn, and waits for the server's try at a backup. */
  async function liveThrough(...days) {
    for (const day of days) {
      clock.set(day);
      await clock.soon(async () => (await held()).at(-1)?.split(' ')[1]).toBe(String(day));
    }
  }
  await liveThrough(0);
  const file = join(scratchFolder(), 'copy.sqlite');
  return { env, place, server, school, klass, file, clock, held, liveThrough };
}

export async function rateAt({ origin }, user) {
  const query = { by: 'class', from: '2020-01-01', to: '2020-12-31' };
  return (await (await signInAt(origin, user)).getAttendanceReport({ query })).rate;
}

/** The arguments of the restore that a message advises. */
export const advisedRestore = ({ text }) => /(restore) "(.+)" (--force)/.exec(text).slice(1);
