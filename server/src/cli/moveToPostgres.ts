import { sql } from 'kysely';
import { openDatabase } from '../db/open';
import { TABLE_ORDER } from '../db/schema';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { existingDatabaseFile, requireUnused } from './embedded';

const ROWS_AT_ONCE = 20_000;

/** Copies the embedded database into an empty PostgreSQL one, wholly or not at all. */
export async function moveToPostgres(settings: Settings): Promise<string> {
  if (!settings.databaseUrl)
    throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  await requireUnused(existingDatabaseFile(settings));
  const target = await openDatabase(settings);
  const source = await openDatabase({ ...settings, databaseUrl: undefined });
  try {
    let copied = 0;
    await target.transact(async (db) => {
      for (const table of ['users', 'schools'] as const) {
        if (await db.selectFrom(table).select('key').limit(1).executeTakeFirst()) {
          throw new OperatorError(
            'The database at DATABASE_URL holds data already. Use an empty one.',
          );
        }
      }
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
        for await (const row of source.db.selectFrom(name).selectAll().stream()) {
          if (rows.push(row) === ROWS_AT_ONCE) await flush();
        }
        await flush();
      }
      const { rows: counters } = await sql<{
        name: string;
        seq: number;
      }>`select name, seq from sqlite_sequence`.execute(source.db);
      for (const { name, seq } of counters.filter(({ seq }) => seq > 0)) {
        await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, 'key'), ${seq})`.execute(db);
      }
      await sql`analyze`.execute(db);
    });
    return (
      `Copied ${copied} rows. Start the server with this DATABASE_URL.\n` +
      `The embedded database is still in ${settings.dataDir}; delete it once you have checked the move.`
    );
  } finally {
    await Promise.all([source.close(), target.close()]);
  }
}
