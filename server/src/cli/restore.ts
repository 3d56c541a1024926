import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { sql } from 'kysely';
import { automaticBackupFile, listAutomaticBackups, saveBackup } from '../db/backups';
import type { Connection } from '../db/connection';
import { appliedMigrations, migrate } from '../db/migrations';
import { databaseFile, openDatabase } from '../db/open';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { carryOver } from './carryOver';
import { requireEmbedded, requireUnused } from './embedded';

async function requireSound(connection: Connection): Promise<void> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(connection.db);
  if (rows[0]?.quick_check !== 'ok') throw new Error('it is damaged');
  if ((await appliedMigrations(connection)).length === 0)
    throw new Error('it is not a Sunday School database');
}

/** Puts a backup in the place of the embedded database, which is kept among the automatic backups. */
export async function restore(settings: Settings, source: string, force: boolean): Promise<string> {
  requireEmbedded(settings);
  const target = databaseFile(settings);
  const replaces = existsSync(target);
  if (replaces && !force)
    throw new OperatorError(`${target} exists. Add --force to replace it; a copy is kept.`);
  if (replaces) await requireUnused(target);
  const now = Date.now();
  // Migrating gives a database of release 0.1.0 its ledger. One that cannot be opened has none to give.
  if (replaces)
    await openDatabase(settings).then(
      (replaced) => replaced.close(),
      () => undefined,
    );
  const others = [target, ...(await listAutomaticBackups(settings)).map(({ file }) => file)];

  await mkdir(settings.backupDir, { recursive: true, mode: 0o700 });
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const staged = `${target}.restoring`;
  let connection: Connection | undefined;
  try {
    const original = openSqlite(source, { readonly: true });
    await saveBackup(original, staged).finally(() => original.close());
    connection = openSqlite(staged, { standalone: true });
    await requireSound(connection);
    await migrate(connection);
    const notes = await carryOver(connection, settings, others);
    await connection.close();
    if (replaces) {
      const kept = automaticBackupFile(settings, 'restore', now);
      await copyFile(target, kept);
      notes.push(`The database that it replaced is at ${kept}`);
    }
    for (const suffix of ['-wal', '-shm']) await rm(target + suffix, { force: true });
    await rename(staged, target);
    return [`Restored ${source}`, ...notes].join('\n');
  } catch (error) {
    await connection?.close();
    throw new OperatorError(`${source} was not restored: ${(error as Error).message}`);
  } finally {
    await rm(staged, { force: true });
  }
}
