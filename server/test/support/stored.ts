import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFile } from '../../src/db/backupFolder';
import { openPostgres } from '../../src/db/postgres';
import { TABLE_ORDER } from '../../src/db/schema';
import { openSqlite } from '../../src/db/sqlite';

/** A second connection to the database of a built server. */
export const connectTo = (env) =>
  env.DATABASE_URL
    ? openPostgres(env.DATABASE_URL)
    : openSqlite(databaseFile({ dataDir: env.DATA_DIR }));

/** Every row as text, in an order that no update changes. */
export async function allRows(db, tables = TABLE_ORDER) {
  const rows = [];
  for (const table of tables)
    for (const row of await db.selectFrom(table).selectAll().execute())
      rows.push(`${table} ${JSON.stringify(row)}`);
  return rows.sort();
}

/** The bytes of the database, its log and the ledger. This process must not have them open. */
export function liveFiles({ DATA_DIR, BACKUP_DIR }) {
  const files = readdirSync(DATA_DIR).map((name) => join(DATA_DIR, name));
  return [...files, join(BACKUP_DIR, 'ledger')].map((file) => readFileSync(file, 'utf8'));
}
