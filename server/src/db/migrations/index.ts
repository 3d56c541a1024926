import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../../support/refusal';
import type { Connection, Engine } from '../connection';
import { firstRelease } from './001-first-release';
import { repeats } from './002-repeats';
import { roll } from './003-roll';
import { people } from './004-people';
import { restores } from './005-restores';
import { reports } from './006-reports';
import { office } from './007-office';

export type MigrationList = Record<string, (engine: Engine) => string[]>;

/** Applied in order of name. */
export const MIGRATIONS: MigrationList = {
  '001-first-release': firstRelease,
  '002-repeats': repeats,
  '003-roll': roll,
  '004-people': people,
  '005-restores': restores,
  '006-reports': reports,
  '007-office': office,
};

/** The names of the migrations that a database holds. Refuses one from a newer release. */
export async function appliedMigrations(
  { db, engine }: Connection,
  list: MigrationList = MIGRATIONS,
): Promise<string[]> {
  const table =
    engine === 'sqlite'
      ? sql`select 1 from sqlite_master where name = 'kysely_migration'`
      : sql`select 1 where to_regclass('kysely_migration') is not null`;
  if ((await table.execute(db)).rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  const unknown = rows.find(({ name }) => !(name in list));
  if (unknown) {
    throw new OperatorError(
      `This database was written by a newer release (format ${unknown.name}). ` +
        'Install that release, or restore a backup from before the upgrade.',
    );
  }
  return rows.map(({ name }) => name);
}

/** Brings a database up to date, wholly or not at all. `beforeUpgrade` runs if it holds data. */
export async function migrate(
  connection: Connection,
  beforeUpgrade?: () => Promise<unknown>,
  list: MigrationList = MIGRATIONS,
): Promise<void> {
  const applied = await appliedMigrations(connection, list);
  if (applied.length === Object.keys(list).length) return;
  if (applied.length > 0) await beforeUpgrade?.();
  const migrations = Object.entries(list).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(db) {
        for (const statement of statements(connection.engine)) await sql.raw(statement).execute(db);
      },
    },
  ]);
  const { error } = await new Migrator({
    db: connection.db,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw error;
}
