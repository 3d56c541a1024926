import { hash } from 'node:crypto';
import { DAY, HOUR, LIMITS, MINUTE } from '@sunday-school/core';
import ipaddr from 'ipaddr.js';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/schema';
import { Refusal } from '../support/refusal';

const THROTTLE_WINDOW = 15 * MINUTE;

export const FAMILIAR_FOR = 90 * DAY;
const MOST_FAMILIAR = 20;

/** Tries, and the time that they are counted for. A whole congregation may share an address. */
const ALLOWANCE = {
  signInBrowser: [10, THROTTLE_WINDOW],
  signInNetwork: [20, HOUR],
  signInAccount: [50, HOUR],
  signInAddress: [600, THROTTLE_WINDOW],
  passwordSession: [10, THROTTLE_WINDOW],
  signUpAddress: [2_000, THROTTLE_WINDOW],
  accountsOfAddress: [5_000, DAY],
  joinAccount: [10, THROTTLE_WINDOW],
  joinAddress: [600, THROTTLE_WINDOW],
  requestsOfAccount: [20, DAY],
  requestsOfAddress: [5_000, DAY],
  schoolsOfAddress: [LIMITS.dailySchoolsPerAddress, DAY],
} as const;

/** Whose tries are counted and, after that, what narrows the count. */
type Subject = string | number | [owner: string, detail: string];
export type Buckets = Partial<Record<keyof typeof ALLOWANCE, Subject>>;

/** One subscriber may hold a whole /48 of IPv6, so that counts as one address. */
export function networkOf(address: string): string {
  // Some proxies forward the client's port too.
  const bare = address.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return '';
  return ipaddr.process(bare).toByteArray().slice(0, 6).join('.');
}

const PART = 24;

/** A row's name is a hash for each part, so that an owner's rows lie together. */
const nameOf = (...parts: (string | number)[]): string =>
  parts.map((part) => hash('sha256', String(part)).slice(0, PART)).join('');

// The detail is hashed with its owner, or the table would show which accounts share a browser.
const rowOf = (owner: string | number, kind: string, detail = ''): string =>
  nameOf(owner, kind, `${owner} ${detail}`);

const startsWith = (name: string): RawBuilder<boolean> =>
  sql`bucket between ${name.padEnd(3 * PART, '0')} and ${name.padEnd(3 * PART, 'f')}`;

const ownerOf = (subject: Subject): string | number =>
  Array.isArray(subject) ? subject[0] : subject;

const named = (buckets: Buckets): { bucket: string; allowance: number; window: number }[] =>
  Object.entries(buckets).map(([kind, subject]) => {
    const [allowance, window] = ALLOWANCE[kind as keyof Buckets];
    const detail = Array.isArray(subject) ? subject[1] : '';
    return { bucket: rowOf(ownerOf(subject), kind, detail), allowance, window };
  });

const names = (buckets: Buckets): string[] => named(buckets).map(({ bucket }) => bucket);

const refusalFor = (wait: number): Refusal =>
  wait > HOUR
    ? new Refusal('too_many_today', { hours: Math.ceil(wait / HOUR) })
    : new Refusal('too_many_tries', { minutes: Math.ceil(wait / MINUTE) });

/**
 * Counts a try before it is made, so that parallel guesses count too. The counts are in the
 * database, which every server process shares. A try that one bucket refuses costs the later
 * buckets nothing, so list the narrowest first.
 */
export async function spendTry(db: Db, buckets: Buckets, now: number): Promise<void> {
  // A count that ends too far ahead was made under a wrong clock.
  const expired = sql`(throttles."resetsAt" not between ${now + 1} and ${now + 2 * DAY})`;
  // Whoever is already refused writes nothing, however many names they bring.
  const counts = await db
    .selectFrom('throttles')
    .selectAll()
    .where('bucket', 'in', names(buckets))
    .where(sql<boolean>`not ${expired}`)
    .orderBy('resetsAt', 'desc')
    .execute();
  const limits = named(buckets);
  const spent = counts.find((count) =>
    limits.some(({ bucket, allowance }) => bucket === count.bucket && count.tries >= allowance),
  );
  if (spent) throw refusalFor(spent.resetsAt - now);

  for (const { bucket, allowance, window } of limits) {
    const { tries, resetsAt } = await db
      .insertInto('throttles')
      .values({ bucket, tries: 1, resetsAt: now + window })
      .onConflict((conflict) =>
        conflict.column('bucket').doUpdateSet({
          tries: sql`case when ${expired} then 1 else throttles.tries + 1 end`,
          resetsAt: sql`case when ${expired} then excluded."resetsAt" else throttles."resetsAt" end`,
        }),
      )
      .returning(['tries', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (tries > allowance) throw refusalFor(resetsAt - now);
  }
}

/** Gives back a try that succeeded. */
export async function refundTry(db: Db, buckets: Buckets): Promise<void> {
  for (const bucket of names(buckets)) {
    await db
      .updateTable('throttles')
      .set({ tries: sql`tries - 1` })
      .where('bucket', '=', bucket)
      .execute();
  }
}

/** Forgets all that is kept of these buckets' owners: every count, and their familiar browsers. */
export async function forgetTries(db: Db, buckets: Buckets): Promise<void> {
  for (const subject of Object.values(buckets))
    await db
      .deleteFrom('throttles')
      .where(startsWith(nameOf(ownerOf(subject))))
      .execute();
}

export async function isFamiliar(
  db: Db,
  email: string,
  browser: string,
  now: number,
): Promise<boolean> {
  const mark = await db
    .selectFrom('throttles')
    .select('bucket')
    .where('bucket', '=', rowOf(email, 'familiar', browser))
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return !!mark;
}

/** Notes that the account's password was given or set in this browser. */
export async function makeFamiliar(
  db: Db,
  email: string,
  browser: string,
  now: number,
): Promise<void> {
  const resetsAt = now + FAMILIAR_FOR;
  await db
    .insertInto('throttles')
    .values({ bucket: rowOf(email, 'familiar', browser), tries: 0, resetsAt })
    .onConflict((conflict) => conflict.column('bucket').doUpdateSet({ resetsAt }))
    .execute();
  const theirs = startsWith(nameOf(email, 'familiar'));
  const latest = db
    .selectFrom('throttles')
    .select('bucket')
    .where(theirs)
    .orderBy('resetsAt', 'desc')
    .limit(MOST_FAMILIAR);
  await db.deleteFrom('throttles').where(theirs).where('bucket', 'not in', latest).execute();
}
