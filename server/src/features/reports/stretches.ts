import { addDays } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Coverage } from './coverage';

const STRETCH_DAYS = 92;

/** A long period's sheets are read in stretches, which bounds memory and lets other requests in between. */
export function* stretches({ sheets, period }: Coverage): Generator<Expression<SqlBool>> {
  for (let from = period.from; from <= period.to; from = addDays(from, STRETCH_DAYS)) {
    const last = addDays(from, STRETCH_DAYS - 1);
    yield sql`${sheets} and date between ${from} and ${last < period.to ? last : period.to}
      and "deletedIn" is null`;
  }
}
