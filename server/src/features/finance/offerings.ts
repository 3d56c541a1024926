import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  type Day,
  type OfferingDay,
  type OfferingRecording,
  type Page,
  type Period,
} from '@sunday-school/core';
import { sql } from 'kysely';
import type { Member } from '../../access/gate';
import { readPage, type PageRequest } from '../../db/paging';
import type { Db } from '../../db/schema';
import { insertAll } from '../../db/sql';
import type { Write } from '../../db/write';
import { InvalidInput, Refusal } from '../../support/refusal';
import { NET_CENTS } from './entries';

/*
 * What is left to record is never stored. It is a day's sheets less what the books hold for them, so
 * it follows every later change to either.
 */

const RECORDED_CENTS = sql<number>`("withoutEntryCents" + (select ${NET_CENTS} from "financeEntries"
  where "schoolKey" = days."schoolKey" and "offeringDate" = days.date))`;

const BY_HAND_CENTS = sql<number>`(select ${NET_CENTS} from "financeEntries"
  where "schoolKey" = days."schoolKey" and type = 'income' and category = 'offering'
    and date = days.date and "offeringDate" is null)`;

export async function sumSheetOfferings(
  db: Db,
  schoolKey: number,
  { from, to }: Period,
): Promise<number> {
  const { cents } = await db
    .selectFrom('offeringDays')
    .select(sql<number>`coalesce(sum("sheetCents"), 0)`.as('cents'))
    .where('schoolKey', '=', schoolKey)
    .where((eb) => eb.between('date', from, to))
    .executeTakeFirstOrThrow();
  return cents;
}

export function listUnrecorded(
  db: Db,
  schoolKey: number,
  page: PageRequest,
): Promise<Page<OfferingDay>> {
  const days = db
    .selectFrom('offeringDays as days')
    .select(['date', 'sheetCents', 'withoutEntryCents'])
    .select([RECORDED_CENTS.as('recordedCents'), BY_HAND_CENTS.as('byHandCents')])
    .where('schoolKey', '=', schoolKey)
    .where('sheetCents', '<>', RECORDED_CENTS);
  return readPage(days, page, { by: { date: 'text' }, descending: true }, (rows) =>
    rows.map(({ withoutEntryCents, ...day }) => {
      const unclaimed = day.byHandCents - Math.max(0, withoutEntryCents);
      const left = day.sheetCents - day.recordedCents;
      return { ...day, overlapCents: Math.max(0, Math.min(left, unclaimed)) };
    }),
  );
}

export async function readDay(
  { db, schoolKey }: Write,
  date: Day,
): Promise<Pick<OfferingDay, 'sheetCents' | 'recordedCents'>> {
  const day = await db
    .selectFrom('offeringDays as days')
    .select(['sheetCents', RECORDED_CENTS.as('recordedCents')])
    .where('schoolKey', '=', schoolKey)
    .where('date', '=', date)
    .executeTakeFirst();
  return day ?? { sheetCents: 0, recordedCents: 0 };
}

/** A day's sheets together can pass the limit of one entry. */
function withinLimit(cents: number): number[] {
  const most = LIMITS.amountCents;
  return Array.from({ length: Math.ceil(cents / most) }, (_, n) =>
    Math.min(most, cents - n * most),
  );
}

function addEntries(
  { db, schoolKey }: Write,
  author: Member,
  date: Day,
  difference: number,
): Promise<void> {
  const type = difference > 0 ? 'income' : 'expense';
  const entry = { type, category: 'offering', date, offeringDate: date } as const;
  return insertAll(
    db,
    'financeEntries',
    withinLimit(Math.abs(difference)).map((amountCents) => ({
      ...entry,
      id: randomUUID(),
      amountCents,
      schoolKey,
      authorKey: author.key,
    })),
  );
}

/** Records what is left of a day's offerings, if that is what the author saw, and gives the amount. */
export async function recordOfferings(
  write: Write,
  author: Member,
  { date, withoutEntryCents, ...seen }: OfferingRecording,
): Promise<number> {
  const { db, schoolKey } = write;
  const { sheetCents, recordedCents } = await readDay(write, date);
  if (sheetCents !== seen.sheetCents) throw new Refusal('offerings_changed');
  const difference = sheetCents - recordedCents;
  if (difference === 0) return 0;
  if (recordedCents !== seen.recordedCents) throw new Refusal('offerings_changed');
  const cents = withoutEntryCents ?? difference;
  const share = cents / difference;
  if (share <= 0 || share > 1) throw new InvalidInput({ withoutEntryCents: { key: 'invalid' } });

  if (withoutEntryCents) {
    await db
      .updateTable('offeringDays')
      .set((eb) => ({ withoutEntryCents: eb('withoutEntryCents', '+', cents) }))
      .where('schoolKey', '=', schoolKey)
      .where('date', '=', date)
      .execute();
  } else await addEntries(write, author, date, cents);
  write.changed('finance');
  return cents;
}
