import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';
import { saveAutomaticBackup } from './backups';
import type { Connection } from './connection';
import { keepingLedger, wasSetBack } from './ledgerFile';
import { migrate } from './migrations';
import { openSqlite } from './sqlite';

export function databaseFile({ dataDir }: Pick<Settings, 'dataDir'>): string {
  return join(dataDir, 'sunday-school.sqlite');
}

async function connect(settings: Settings): Promise<Connection> {
  if (settings.databaseUrl) return (await import('./postgres')).openPostgres(settings.databaseUrl);
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(databaseFile(settings));
}

/** Opens the database that the settings name, backed up and migrated to this release. */
export async function openDatabase(
  settings: Settings,
  { isRestored = false } = {},
): Promise<Connection> {
  let connection: Connection | undefined;
  try {
    const opened = (connection = await connect(settings));
    await migrate(opened, () => saveAutomaticBackup(opened, settings, 'upgrade', Date.now()));
    if (!isRestored && (await wasSetBack(opened.db, settings))) {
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
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`The database at ${where} cannot be opened: ${message || code}`);
  }
}
