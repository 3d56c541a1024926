import { randomUUID } from 'node:crypto';
import { addDays, chunks, groupBy, type Day } from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { ClassRef } from '../../access/classes';
import type { Db } from '../../db/schema';
import { insertAll, keyIn } from '../../db/sql';
import type { Write } from '../../db/write';
import { enrol } from './enrol';
import { packParts } from './parts';

interface Joining {
  klass: Pick<ClassRef, 'key' | 'id'>;
  personKeys: number[];
}

const CLASSES_AT_ONCE = 30;

/** UUIDs that count up from a random start, which an index takes much faster than scattered ones. */
function runningIds(): () => string {
  const start = randomUUID().slice(0, -6);
  let count = 0;
  return () => start + (count++).toString(16).padStart(6, '0');
}

interface Sheets {
  key: number;
  anySheet: number | null;
  liveSheet: number | null;
  lastRollAt: number | null;
}

async function sheetsOf(db: Db, classKeys: number[], today: Day): Promise<Map<number, Sheets>> {
  const ofClass = sql`from sheets where "classKey" = classes.key`;
  const { rows } = await sql<Sheets>`select key, (select 1 ${ofClass} limit 1) as "anySheet",
      (select 1 ${ofClass} and "deletedIn" is null limit 1) as "liveSheet",
      (select max("takenAt") ${ofClass} and date >= ${today}) as "lastRollAt"
    from classes where ${keyIn('key', classKeys)}`.execute(db);
  return new Map(rows.map((row) => [row.key, row]));
}

type Tie = { classKey: number; personKey: number };

/** By class, whoever has an enrolment or a mark that a new enrolment would reach or replace. */
async function tiesOf(db: Db, classes: Sheets[], today: Day): Promise<Map<number, Tie[]>> {
  const among = (some: Sheets[]): Expression<SqlBool> =>
    keyIn(
      'classKey',
      some.map(({ key }) => key),
    );
  const inClasses = among(classes);
  const hasOpenStart = among(classes.filter(({ liveSheet }) => !liveSheet));
  const { rows } = await sql<Tie>`select "classKey", "personKey" from enrollments where ${inClasses}
      and (${hasOpenStart} or until is null or until >= ${addDays(today, -1)} or since > until)
    union select "classKey", "personKey" from sheets join marks on "sheetKey" = sheets.key
    where ${inClasses} and date >= ${today}`.execute(db);
  return groupBy(rows, ({ classKey }) => classKey);
}

/**
 * Leaves what `enrol` would for each class, in a fraction of the time. Most new enrolments
 * meet no other and change no roll, so they are simply added. The caller has
 * checked that no class grows too large.
 */
export async function enrolMany(write: Write, joinings: Joining[], today: Day): Promise<void> {
  const { db, now, changed } = write;
  const nextId = runningIds();
  for (const some of chunks(joinings, CLASSES_AT_ONCE)) {
    const classKeys = some.map(({ klass }) => klass.key);
    const sheets = await sheetsOf(db, classKeys, today);
    const ties = await tiesOf(db, [...sheets.values()], today);
    const rows = [];
    for (const { klass, personKeys } of some) {
      const { anySheet, liveSheet, lastRollAt } = sheets.get(klass.key) ?? {};
      const tied = new Set(ties.get(klass.key)?.map(({ personKey }) => personKey));
      const isPlainClass = anySheet === liveSheet && (lastRollAt ?? 0) < now;
      const isPlain = (key: number): boolean => isPlainClass && !tied.has(key);
      const others = personKeys.filter((key) => !isPlain(key));
      if (others.length > 0) await enrol(write, klass, others, today);
      const since = liveSheet ? today : null;
      const parts = packParts([{ since, until: null, begunAt: now }]);
      for (const personKey of personKeys.filter(isPlain))
        rows.push({
          id: nextId(),
          classKey: klass.key,
          personKey,
          since,
          paused: 0 as const,
          parts,
        });
      changed('attendance', klass.id);
      changed('classes');
    }
    await insertAll(db, 'enrollments', rows);
  }
}
