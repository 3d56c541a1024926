import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { databaseFile, listBackups, type Place } from './backupFolder';
import { expireAllBackups, keepReplaced } from './backups';
import { removeDatabase } from './files';
import type { Db } from './schema';
import { openSqlite } from './sqlite';
import { hasMoved, moveMark, requireUnused } from './whereabouts';

async function revisionsIn(db: Db): Promise<Map<string, number>> {
  const schools = await db.selectFrom('schools').select(['id', 'revision']).execute();
  return new Map(schools.map(({ id, revision }) => [id, revision]));
}

/** Whether `db` has every school of the embedded database, or of its last backup, and no older. */
async function carriesOn(db: Db, place: Place): Promise<boolean> {
  const last = (await listBackups(place)).findLast(({ occasion }) => occasion !== 'missed');
  const file = existsSync(databaseFile(place)) ? databaseFile(place) : last?.file;
  if (!file) return false;
  const old = openSqlite(file, { readonly: true });
  const before = await revisionsIn(old.db).finally(() => old.close());
  const now = await revisionsIn(db);
  return before.size > 0 && [...before].every(([id, revision]) => (now.get(id) ?? -1) >= revision);
}

/** What a move left behind holds people who are erased later, so it expires as any backup does. */
export async function clearAfterMove(db: Db, place: Place, now: number): Promise<void> {
  // Release 0.1.0 left no mark of a move, and a mark is lost with the data folder.
  if (!hasMoved(place) && !(await carriesOn(db, place).catch(() => false))) return;
  const isLeft = existsSync(databaseFile(place));
  if (isLeft) await requireUnused(place);
  if (!hasMoved(place)) {
    await mkdir(place.dataDir, { recursive: true, mode: 0o700 });
    await writeFile(moveMark(place, 'moved'), '');
  }
  if (isLeft) {
    await keepReplaced(place, 'move', now);
    await removeDatabase(databaseFile(place));
  }
  await expireAllBackups(place, now);
}
