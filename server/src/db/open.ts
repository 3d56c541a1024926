import { mkdirSync } from 'node:fs';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { databaseFile } from './backupFolder';
import { saveAutomaticBackup } from './backups';
import type { Connection } from './connection';
import { causeOf, isDamage } from './faults';
import { keepingLedger, wasSetBack } from './ledgerFile';
import { appliedMigrations, migrate } from './migrations';
import { openSqlite } from './sqlite';
import {
  hasMoved,
  howToGoBack,
  requireInPlace,
  requireNoHalfMove,
  restoreCommand,
} from './whereabouts';

async function connect(settings: Settings): Promise<Connection> {
  if (settings.databaseUrl) return (await import('./postgres')).openPostgres(settings.databaseUrl);
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(databaseFile(settings));
}

async function requireMovedHere(connection: Connection, settings: Settings): Promise<void> {
  // The move may have ended while this waited for the file.
  if (!settings.databaseUrl) requireInPlace(settings);
  if ((await appliedMigrations(connection)).length === 0) {
    throw new OperatorError(
      "This server's records were moved to PostgreSQL, but the database at DATABASE_URL is empty. " +
        `Correct it, or run pg_restore and \`after-restore\`.\n${howToGoBack(settings)}`,
    );
  }
}

async function backUpForUpgrade(settings: Settings): Promise<void> {
  if (settings.databaseUrl) return;
  await saveAutomaticBackup(settings, 'upgrade', Date.now()).catch((error: unknown) => {
    if (isDamage(error)) throw error;
    throw new OperatorError(`Nothing was upgraded, since the backup failed: ${causeOf(error)}`);
  });
}

/** Opens the database that the settings name, backed up and migrated to this release. */
export async function openDatabase(
  settings: Settings,
  { isRestored = false, isMoving = false } = {},
): Promise<Connection> {
  if (!settings.databaseUrl) requireInPlace(settings);
  else if (!isMoving) requireNoHalfMove(settings);
  let connection: Connection | undefined;
  try {
    const opened = (connection = await connect(settings));
    if (hasMoved(settings)) await requireMovedHere(opened, settings);
    await migrate(opened, () => backUpForUpgrade(settings));
    if (!isRestored && !isMoving && (await wasSetBack(opened.db, settings))) {
      throw new OperatorError(
        'This database is an earlier copy of the one that was served last, so it may admit people ' +
          'who were removed since. Run `after-restore` first.',
      );
    }
    return keepingLedger(opened, settings);
  } catch (error) {
    await connection?.close();
    if (error instanceof OperatorError) throw error;
    const where = settings.databaseUrl ? 'DATABASE_URL' : databaseFile(settings);
    const command = isDamage(error) && restoreCommand(settings);
    const advice = command ? `\nRestore the newest backup:\n${command}` : '';
    throw new OperatorError(
      `The database at ${where} cannot be opened: ${causeOf(error)}${advice}`,
    );
  }
}
