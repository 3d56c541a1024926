import { DAY, LIMITS, routes, type Route } from '@sunday-school/core';
import { meter } from '../db/meter';
import type { Write } from '../db/write';
import { Refusal } from '../support/refusal';

/* Where anyone may create a school, each may store only so much in a day of UTC. */

type School = Pick<Write, 'db' | 'schoolKey' | 'now'>;

const MOST_BYTES = LIMITS.dailyBytesPerSchool;
/** Rolls are never refused. Past this, which no church reaches, they are taken slowly. */
const SLOW_FROM = 2 * MOST_BYTES;
const SLOW_BYTES_PER_MS = 2;

const ROLLS = new Set<Route>([
  routes.saveSheet,
  routes.moveSheet,
  routes.putBackSheet,
  routes.restoreSheet,
  routes.mergeNewcomers,
  routes.addStudent,
  routes.sendQueue,
]);

/** Like every DELETE, these can remove, revoke or erase, and add next to nothing. */
const NEVER_REFUSED = new Set<Route>([
  routes.replaceJoinCode,
  routes.rejectMembership,
  routes.updateMembership,
  routes.issuePasswordLink,
  routes.updatePerson,
  routes.mergePeople,
  routes.erasePerson,
  routes.updateClass,
  routes.updateEnrollment,
  routes.closeTest,
  routes.registerDevice,
]);

function mayRefuse(route: Route, table: string): boolean {
  if (ROLLS.has(route)) return table === 'observations';
  return route.method !== 'DELETE' && !NEVER_REFUSED.has(route);
}

/** The write has not begun, and is to be tried again shortly. */
export class TooSoon extends Error {}

const overLimit = (): Refusal => new Refusal('daily_limit', { megabytes: MOST_BYTES / 1e6 });
const dayBucket = ({ schoolKey, now }: School): string =>
  `bytes:${schoolKey}:${Math.floor(now / DAY)}`;
const pauseBucket = ({ schoolKey }: School): string => `pause:${schoolKey}`;

async function readUse(school: School): Promise<{ used: number; pausedUntil: number }> {
  const [day, pause] = [dayBucket(school), pauseBucket(school)];
  const rows = await school.db
    .selectFrom('throttles')
    .selectAll()
    .where('bucket', 'in', [day, pause])
    .execute();
  return {
    used: rows.find(({ bucket }) => bucket === day)?.tries ?? 0,
    pausedUntil: rows.find(({ bucket }) => bucket === pause)?.resetsAt ?? 0,
  };
}

async function note(
  { db }: School,
  bucket: string,
  tries: number,
  resetsAt: number,
): Promise<void> {
  await db
    .insertInto('throttles')
    .values({ bucket, tries, resetsAt })
    .onConflict((conflict) => conflict.column('bucket').doUpdateSet({ tries, resetsAt }))
    .execute();
}

export async function requireAllowance(school: School, bytes: number): Promise<void> {
  if (bytes > 0 && (await readUse(school)).used + bytes > MOST_BYTES) throw overLimit();
}

/**
 * Counts what `work` stores, and refuses the statement that would pass the allowance. A repeat
 * stores nothing, and so passes. The school's lock keeps the count exact across processes.
 */
export async function withinAllowance<T>(
  write: Write,
  route: Route,
  work: (write: Write) => Promise<T>,
): Promise<T> {
  const { used, pausedUntil } = await readUse(write);
  if (ROLLS.has(route) && used >= SLOW_FROM && pausedUntil > write.now) throw new TooSoon();
  let total = used;
  const counting = meter((table, bytes) => {
    if (bytes > 0 && total + bytes > MOST_BYTES && mayRefuse(route, table)) throw overLimit();
    total += bytes;
  });
  const result = await work({ ...write, db: write.db.withPlugin(counting) });
  if (total > used)
    await note(write, dayBucket(write), Math.min(total, SLOW_FROM), write.now + DAY);
  if (total > SLOW_FROM && ROLLS.has(route)) {
    const pause = Math.ceil((total - SLOW_FROM) / SLOW_BYTES_PER_MS);
    await note(write, pauseBucket(write), 0, write.now + pause);
  }
  return result;
}
