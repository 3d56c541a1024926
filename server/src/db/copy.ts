import Database from 'better-sqlite3';
import { isDamage } from './faults';

/* These read a whole database, so the server runs them in a worker. */

const ALL_PAGES = 0x7fffffff;

function check(database: Database.Database): void {
  const verdict = String(database.pragma('integrity_check(1)', { simple: true }));
  if (verdict !== 'ok')
    throw new Database.SqliteError(verdict.split('\n').at(-1) ?? verdict, 'SQLITE_CORRUPT');
}

/** Writes a copy that stands alone of a database that may be in use, and fails unless it is sound. */
export async function copyChecked(source: string, target: string): Promise<void> {
  const original = new Database(source, { readonly: true });
  // A copy made in steps would begin again at each write by the server.
  await original.backup(target, { progress: () => ALL_PAGES }).finally(() => original.close());
  const copy = new Database(target, { fileMustExist: true });
  try {
    copy.pragma('journal_mode = DELETE');
    check(copy);
  } finally {
    copy.close();
  }
}

export function isSound(file: string): boolean {
  const database = new Database(file, { readonly: true });
  try {
    check(database);
    return database.pragma('schema_version', { simple: true }) !== 0;
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  } finally {
    database.close();
  }
}
