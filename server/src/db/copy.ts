import { closeSync, fdatasyncSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import { isDamage } from './faults';

/* These read a whole database, so the server runs them in a worker. */

const PAGES_AT_ONCE = 500;

function check(database: Database.Database): void {
  const verdict = String(database.pragma('integrity_check(1)', { simple: true }));
  if (verdict !== 'ok')
    throw new Database.SqliteError(verdict.split('\n').at(-1) ?? verdict, 'SQLITE_CORRUPT');
}

/** Each step is synced, since one large sync at the end would hold up the server's own. */
async function copyInSteps(source: string, target: string): Promise<void> {
  const original = new Database(source, { readonly: true });
  const written = openSync(target, 'r+');
  try {
    // Without an open read, the copy would begin again at each write by the server.
    original.exec('begin; select 1 from sqlite_master limit 1');
    await original.backup(target, {
      progress() {
        fdatasyncSync(written);
        return PAGES_AT_ONCE;
      },
    });
  } finally {
    original.close();
    closeSync(written);
  }
}

/** Writes a copy that stands alone of a database that may be in use, and fails unless it is sound. */
export async function copyChecked(source: string, target: string): Promise<void> {
  await copyInSteps(source, target);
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
