import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { DAY } from '@sunday-school/core';
import { sql } from 'kysely';
import { clearAfterMove } from '../db/afterMove';
import { BACKUPS_KEPT_FOR } from '../db/backups';
import type { Connection } from '../db/connection';
import { putInPlace } from '../db/files';
import { openDatabase } from '../db/open';
import { TABLE_ORDER, type Db } from '../db/schema';
import { openSqlite } from '../db/sqlite';
import { howToGoBack, moveMark, requireUnused } from '../db/whereabouts';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { existingDatabaseFile } from './embedded';

const ROWS_AT_ONCE = 20_000;

async function requireEmpty(db: Db): Promise<void> {
  for (const table of ['users', 'schools'] as const) {
    if (await db.selectFrom(table).select('key').limit(1).executeTakeFirst())
      throw new OperatorError('The database at DATABASE_URL holds data already. Use an empty one.');
  }
}

async function copyRows(source: Db, db: Db): Promise<number> {
  let copied = 0;
  for (const name of TABLE_ORDER) {
    const table = sql.table(name);
    // The migration and the triggers have filled some.
    await db.deleteFrom(name).execute();
    let rows: object[] = [];
    const flush = async (): Promise<void> => {
      await sql`insert into ${table}
            select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
        db,
      );
      copied += rows.length;
      rows = [];
    };
    for await (const row of source.selectFrom(name).selectAll().stream()) {
      if (rows.push(row) === ROWS_AT_ONCE) await flush();
    }
    await flush();
  }
  const { rows: counters } = await sql<{
    name: string;
    seq: number;
  }>`select name, seq from sqlite_sequence`.execute(source);
  for (const { name, seq } of counters.filter(({ seq }) => seq > 0)) {
    await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, 'key'), ${seq})`.execute(db);
  }
  await sql`analyze`.execute(db);
  return copied;
}

/**
 * Copies the embedded database into an empty PostgreSQL one. Until the mark says `moved`, only the
 * embedded one can be served, and from then on only the other.
 */
export async function moveToPostgres(settings: Settings): Promise<string> {
  if (!settings.databaseUrl)
    throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const file = existingDatabaseFile(settings);
  await requireUnused(settings);
  await (await openDatabase({ ...settings, databaseUrl: undefined })).close();
  const mark = moveMark(settings, 'moving');
  const isRetry = existsSync(mark);
  const source = openSqlite(file, { standalone: true });
  let target: Connection | undefined;
  try {
    // No server can start on the file meanwhile, and take saves that the copy would lack.
    await sql`begin exclusive`.execute(source.db);
    await writeFile(mark, '');
    try {
      target = await openDatabase(settings, { isMoving: true });
      await requireEmpty(target.db);
    } catch (error) {
      if (!isRetry) await rm(mark);
      throw error;
    }
    const copied = await target.transact((db) => copyRows(source.db, db));
    await putInPlace(mark, moveMark(settings, 'moved'));
    await source.close();
    // The move is done. Should this fail, the server tries again and tells the cause.
    await clearAfterMove(target.db, settings, Date.now()).catch(() => undefined);
    return [
      `Copied ${copied} rows. Start the server with this DATABASE_URL, and back it up with pg_dump.`,
      `It deletes the embedded database and its backups within ${BACKUPS_KEPT_FOR / DAY} days.`,
      howToGoBack(settings),
    ].join('\n');
  } finally {
    await Promise.all([source.close(), target?.close()]);
  }
}
