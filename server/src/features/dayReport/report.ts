import { reportDay, type Day, type DayReport, type DaySheet } from '@sunday-school/core';
import { sql } from 'kysely';
import { inOwnClasses, ownClasses } from '../../access/classes';
import type { Member } from '../../access/gate';
import type { Db } from '../../db/schema';
import { splitRoll } from '../rolls/packed';

type SheetRow = Omit<DaySheet, 'roll'> & { classKey: number; roll: string | null };

/** By class key. */
async function sheetsOn(db: Db, member: Member, date: Day): Promise<Map<number, DaySheet>> {
  const { rows } = await sql<SheetRow>`select "classKey", visitors, bibles, "offeringCents",
      case when "takenAt" is not null then roll end as roll
    from sheets
    where ${inOwnClasses(member, 'sheets')} and date = ${date} and "deletedIn" is null`.execute(db);
  return new Map(
    rows.map(({ classKey, visitors, bibles, offeringCents, roll }) => [
      classKey,
      { visitors, bibles, offeringCents, roll: roll === null ? null : splitRoll(roll) },
    ]),
  );
}

async function lastRollBefore(db: Db, member: Member, date: Day): Promise<Day | undefined> {
  const { rows } = await sql<{ date: Day }>`select date from sheets
    where ${inOwnClasses(member, 'sheets')} and date < ${date}
      and "deletedIn" is null and "takenAt" is not null
    order by date desc limit 1`.execute(db);
  return rows[0]?.date;
}

export async function readDayReport(db: Db, member: Member, date: Day): Promise<DayReport> {
  const sheets = await sheetsOn(db, member, date);
  const before = await lastRollBefore(db, member, date);
  return reportDay(
    date,
    (await ownClasses(db, member)).map(({ key, id, name, archivedOn }) => ({
      id,
      name,
      archived: archivedOn !== null,
      sheet: sheets.get(key) ?? 'unreported',
    })),
    before
      ? { date: before, sheets: [...(await sheetsOn(db, member, before)).values()] }
      : undefined,
  );
}
