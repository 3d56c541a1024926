import { HOUR } from '@sunday-school/core';
import { sql } from 'kysely';
import { bit } from '../../db/schema';
import { OF_LIVE_SCHOOL } from '../../db/write';
import type { Settings } from '../../support/settings';
import type { Host } from '../feature';

const TIMEOUT_MS = 10_000;
/** A claim lasts longer than a post can, so a process that dies with one only delays it. */
const CLAIM_MS = 3 * TIMEOUT_MS;
/** Waits double from 2 s to an hour, which makes about a day of tries. */
const MOST_TRIES = 34;

/** APNs and FCM refuse a payload over 4,096 bytes. This leaves room for the title and the rest. */
const MOST_BODY_BYTES = 3_000;

function shortened(body: string): string {
  const fits = (text: string): boolean =>
    Buffer.byteLength(JSON.stringify(text)) <= MOST_BODY_BYTES;
  if (fits(body)) return body;
  const characters = [...body];
  while (!fits(`${characters.join('')}…`)) characters.splice(-20);
  return `${characters.join('')}…`;
}

async function post(
  relay: NonNullable<Settings['relay']>,
  message: { id: string },
  closing: AbortSignal,
): Promise<boolean> {
  try {
    const response = await fetch(relay.url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'idempotency-key': message.id,
        ...(relay.secret && { authorization: `Bearer ${relay.secret}` }),
      },
      body: JSON.stringify(message),
      redirect: 'error',
      signal: AbortSignal.any([AbortSignal.timeout(TIMEOUT_MS), closing]),
    });
    await response.body?.cancel();
    return response.ok;
  } catch {
    return false;
  }
}

/** Posts sent announcements, with their recipients' device tokens, to the operator's relay. */
export async function relayDue(
  { db, settings: { relay }, closing, warn }: Host,
  now: number,
): Promise<void> {
  if (!relay) return;
  const due = db
    .selectFrom('announcements')
    .select('key')
    .where('relayDueAt', '<=', now)
    .where(OF_LIVE_SCHOOL)
    .limit(20);
  if (!(await due.executeTakeFirst())) return;
  const claimed = await db
    .updateTable('announcements')
    .set({ relayDueAt: now + CLAIM_MS, relayTries: sql`"relayTries" + 1` })
    .where('key', 'in', due)
    // Repeated, because PostgreSQL checks only the outer condition again after waiting for a row.
    .where('relayDueAt', '<=', now)
    .returning(['key', 'id', 'title', 'body', 'authorKey', 'relayTries'])
    .execute();
  await Promise.all(
    claimed.map(async ({ key, authorKey, relayTries, ...text }) => {
      const tokens = await db
        .selectFrom('recipients')
        .innerJoin('deviceTokens', 'deviceTokens.membershipKey', 'recipients.membershipKey')
        .select(['token', 'platform'])
        .where('announcementKey', '=', key)
        .where('recipients.membershipKey', '<>', authorKey)
        .execute();
      const message = { ...text, body: shortened(text.body), tokens };
      const taken = tokens.length === 0 || (await post(relay, message, closing));
      if (!taken) warn('The push relay did not take a message', { tries: relayTries });
      const retryAt = now + Math.min(HOUR, 1000 * 2 ** relayTries);
      await db
        .updateTable('announcements')
        .set({
          relayed: bit(taken && tokens.length > 0),
          relayDueAt: taken || relayTries >= MOST_TRIES ? null : retryAt,
        })
        .where('key', '=', key)
        .execute();
    }),
  );
}
