import { MINUTE } from '@sunday-school/core';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { Refusal } from '../support/refusal';
import { digest } from '../support/secrets';

export const THROTTLE_WINDOW = 15 * MINUTE;

/** Tries in one window. An address gets many, since a whole congregation may share it. */
const ALLOWANCE = {
  signInAccount: 10,
  signInAddress: 600,
  signUpAddress: 2_000,
  joinAccount: 10,
  joinAddress: 600,
};

export type Buckets = Partial<Record<keyof typeof ALLOWANCE, string | number>>;

const named = (buckets: Buckets): { bucket: string; allowance: number }[] =>
  Object.entries(buckets).map(([kind, subject]) => ({
    bucket: digest(`${kind}:${subject}`),
    allowance: ALLOWANCE[kind as keyof Buckets],
  }));

/**
 * Counts a try before it is made, so that parallel guesses count too. The counts are in the
 * database, which every server process shares. A try that one bucket refuses costs the later
 * buckets nothing, so list the account's before the address's.
 */
export async function spendTry(db: Db, buckets: Buckets, now: number): Promise<void> {
  for (const { bucket, allowance } of named(buckets)) {
    const expired = sql`throttles."resetsAt" <= ${now}`;
    const { tries, resetsAt } = await db
      .insertInto('throttles')
      .values({ bucket, tries: 1, resetsAt: now + THROTTLE_WINDOW })
      .onConflict((conflict) =>
        conflict.column('bucket').doUpdateSet({
          tries: sql`case when ${expired} then 1 else throttles.tries + 1 end`,
          resetsAt: sql`case when ${expired} then excluded."resetsAt" else throttles."resetsAt" end`,
        }),
      )
      .returning(['tries', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (tries > allowance) {
      throw new Refusal('too_many_tries', { minutes: Math.ceil((resetsAt - now) / MINUTE) });
    }
  }
}

const names = (buckets: Buckets): string[] => named(buckets).map(({ bucket }) => bucket);

/** Gives back a try that succeeded. */
export async function refundTry(db: Db, buckets: Buckets): Promise<void> {
  await db
    .updateTable('throttles')
    .set({ tries: sql`tries - 1` })
    .where('bucket', 'in', names(buckets))
    .execute();
}

export async function forgetTries(db: Db, buckets: Buckets): Promise<void> {
  await db.deleteFrom('throttles').where('bucket', 'in', names(buckets)).execute();
}
