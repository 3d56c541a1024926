import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Connection } from '../../db/connection';
import type { Db, Tables } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { ERASED } from '../../db/write';

/* An erased school's rows go a few at a time, so that no other school waits for them. */

const TRANSACTION_MS = 10;
const PAUSE_MS = 2;
const ROWS_AT_ONCE = 200;

/** A table, and the column that names each row's owner. */
interface Part {
  table: keyof Tables;
  owner: string;
  /** What tells its rows apart, where that is not `key`. */
  columns?: string[];
  /** For rows that are unusually large or small. */
  atOnce?: number;
  parts?: Part[];
}

const owned =
  (owner: string) =>
  (table: keyof Tables, column?: string): Part => ({
    table,
    owner,
    ...(column && { columns: [owner, column] }),
  });
const [ofSchool, ofClass, ofSheet] = [owned('schoolKey'), owned('classKey'), owned('sheetKey')];

const OF_SHEET: Part[] = [
  { ...ofSheet('marks', 'personKey'), atOnce: 2_000 },
  ofSheet('sheetEvents', 'revision'),
  ofSheet('disagreements', 'personKey'),
  ofSheet('newcomers', 'personKey'),
];

const OF_CLASS: Part[] = [
  ofClass('observations'),
  {
    ...ofClass('tests'),
    atOnce: 5,
    parts: [{ table: 'submissions', owner: 'testKey', atOnce: 25 }],
  },
  { ...ofClass('units'), parts: [{ table: 'lessons', owner: 'unitKey' }] },
  ofClass('enrollments'),
  { ...ofClass('sheets'), atOnce: 30, parts: OF_SHEET },
];

/** People go first. A table that is missing here goes with its owner, in one step. */
const OF_SCHOOL: Part[] = [
  ofSchool('people'),
  ofSchool('repeats', 'id'),
  {
    ...ofSchool('announcements'),
    parts: [owned('announcementKey')('recipients', 'membershipKey')],
  },
  ofSchool('financeEntries'),
  ofSchool('offeringDays', 'date'),
  { ...ofSchool('classes'), atOnce: 10, parts: OF_CLASS },
  ofSchool('decisions'),
  ofSchool('receipts', 'saveId'),
];

/** Deletes the rows of `owners`, each after what it owns, and yields after every step. */
async function* deletions(db: Db, parts: Part[], owners: number[]): AsyncGenerator<void> {
  for (const { table, owner, columns = ['key'], atOnce = ROWS_AT_ONCE, parts: below } of parts) {
    const [from, names] = [sql.table(table), sql.join(columns.map(sql.ref))];
    const some = sql<{ key: number }>`select ${names} from ${from}
      where ${keyIn(owner, owners)} limit ${sql.lit(atOnce)}`;
    for (let deleted = atOnce; deleted >= atOnce;) {
      let which = sql`(${names}) in (${some})`;
      if (below) {
        const keys = (await some.execute(db)).rows.map(({ key }) => key);
        if (keys.length === 0) break;
        yield* deletions(db, below, keys);
        which = sql`${keyIn('key', keys)}`;
      }
      deleted = Number((await sql`delete from ${from} where ${which}`.execute(db)).numAffectedRows);
      if (deleted > 0) yield;
    }
  }
}

async function clearSome(db: Db, key: number): Promise<boolean> {
  // The lock makes processes take turns.
  const { numUpdatedRows } = await db
    .updateTable('schools')
    .set({ revision: ERASED })
    .where('key', '=', key)
    .where('revision', '=', ERASED)
    .executeTakeFirst();
  if (!numUpdatedRows) return true;
  const until = performance.now() + TRANSACTION_MS;
  const steps = deletions(db, OF_SCHOOL, [key]);
  while (!(await steps.next()).done) if (performance.now() > until) return false;
  await db.deleteFrom('schools').where('key', '=', key).execute();
  return true;
}

/** Clears a school, if it is erased. False where `stop` came first. Any process can go on from there. */
export async function clearRemains(
  connection: Pick<Connection, 'transact'>,
  schoolKey: number,
  stop?: AbortSignal,
): Promise<boolean> {
  while (!(await connection.transact((db) => clearSome(db, schoolKey)))) {
    if (stop?.aborted) return false;
    await sleep(PAUSE_MS);
  }
  return true;
}

/** Says whether there were any. */
export async function clearErasedSchools(
  connection: Pick<Connection, 'db' | 'transact'>,
  stop?: AbortSignal,
): Promise<boolean> {
  const erased = connection.db.selectFrom('schools').select('key').where('revision', '=', ERASED);
  const schools = await erased.execute();
  for (const { key } of schools) await clearRemains(connection, key, stop);
  return schools.length > 0;
}
