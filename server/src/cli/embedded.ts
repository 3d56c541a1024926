import { databaseFile } from '../db/backupFolder';
import { hasDatabase, requireInPlace } from '../db/whereabouts';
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
  requireInPlace(settings);
  if (!hasDatabase(settings))
    throw new OperatorError(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  return databaseFile(settings);
}
