import { existsSync } from 'node:fs';
import { databaseFile } from '../db/open';
import { openSqlite } from '../db/sqlite';
import { OperatorError } from '../support/refusal';
import type { Settings } from '../support/settings';

export function requireEmbedded(settings: Settings): void {
  if (settings.databaseUrl) {
    throw new OperatorError(
      'This command is for the embedded database. For PostgreSQL, use pg_dump and pg_restore.',
    );
  }
}

export function existingDatabaseFile(settings: Settings): string {
  const file = databaseFile(settings);
  if (!existsSync(file))
    throw new OperatorError(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  return file;
}

/** Fails while a server has the file open. It also folds the write-ahead log into the file. */
export async function requireUnused(file: string): Promise<void> {
  try {
    await openSqlite(file, { standalone: true, timeout: 500 }).close();
  } catch (error) {
    if ((error as { code?: string }).code === 'SQLITE_BUSY')
      throw new OperatorError('The server is running. Stop it first.');
  }
}
