import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { sql } from 'kysely';
import { databaseFile, listBackups } from '../db/backupFolder';
import { keepReplaced } from '../db/backups';
import type { Connection } from '../db/connection';
import { copyChecked } from '../db/copy';
import { causeOf } from '../db/faults';
import { putInPlace, removeJournals } from '../db/files';
import { appliedMigrations, migrate } from '../db/migrations';
import { openSqlite } from '../db/sqlite';
import { withUnfinished } from '../db/unfinished';
import { hasDatabase, hasMoved, moveMark, requireUnused } from '../db/whereabouts';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { carryOver } from './carryOver';
import { requireEmbedded } from './embedded';

async function inFile<T>(file: string, work: (connection: Connection) => Promise<T>): Promise<T> {
  const connection = openSqlite(file, { standalone: true, fileMustExist: true });
  return work(connection).finally(() => connection.close());
}

/** Makes the backup's copy fit to serve, and keeps what it is to replace. Gives the operator's notes. */
async function prepare(staged: Connection, settings: Settings): Promise<string[]> {
  if ((await appliedMigrations(staged)).length === 0)
    throw new Error('it is not a Sunday School database');
  await migrate(staged);
  const target = databaseFile(settings);
  const others = (await listBackups(settings)).map(({ file }) => file);
  const replaces = hasDatabase(settings) || existsSync(`${target}-wal`);
  const kept = replaces && (await keepReplaced(settings, 'restore', Date.now()));
  if (hasDatabase(settings)) {
    // Migrating gives a database of release 0.1.0 its ledger. One that cannot be opened has none to give.
    await inFile(target, migrate).catch(() => undefined);
    others.unshift(target);
  }
  const notes = await carryOver(staged, settings, others);
  // Rewriting the file drops what its unused space still held. A large one would not fit in memory.
  await sql`pragma temp_store = file`.execute(staged.db);
  await sql`vacuum`.execute(staged.db);
  return kept ? [...notes, `The database that it replaced is at ${kept}`] : notes;
}

async function swapIn(staged: string, settings: Settings): Promise<void> {
  const target = databaseFile(settings);
  // A service manager may have started the server meanwhile.
  await requireUnused(settings);
  // A kill must leave neither the old file without its log, nor the new one with it.
  if (existsSync(`${target}-wal`)) await rm(target, { force: true });
  await removeJournals(target);
  await putInPlace(staged, target);
  await rm(moveMark(settings, 'moved'), { force: true });
}

/** Puts a backup in the place of the embedded database, which is kept among the automatic backups. */
export async function restore(settings: Settings, source: string, force: boolean): Promise<string> {
  requireEmbedded(settings);
  const target = databaseFile(settings);
  if (hasMoved(settings) && !force)
    throw new OperatorError('The records were moved to PostgreSQL. Add --force to go back.');
  if (hasDatabase(settings) && !force)
    throw new OperatorError(`${target} exists. Add --force to replace it; a copy is kept.`);
  await requireUnused(settings);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  try {
    return await withUnfinished(settings, [target, 'restoring'], async (staged) => {
      await copyChecked(source, staged);
      const notes = await inFile(staged, (connection) => prepare(connection, settings));
      await swapIn(staged, settings);
      return [`Restored ${source}`, ...notes].join('\n');
    });
  } catch (error) {
    throw new OperatorError(`${source} was not restored: ${causeOf(error)}`);
  }
}
