import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { backupsAmong, databaseFile, namesIn, type Place } from './backupFolder';
import { isLocked } from './faults';
import { removeDatabase } from './files';

/*
 * An unfinished copy holds personal data, and may be in any folder. So a note in the data folder
 * names it. Its maker keeps the note locked, and the system frees that lock however the maker ends.
 */

const NOTE = 'unfinished-';

/** A data folder that takes no note must not stop a copy to another disk. */
function holdNote(note: string, file: string): Database.Database | undefined {
  let held: Database.Database | undefined;
  try {
    held = new Database(note);
    held.exec('pragma locking_mode = exclusive; pragma journal_mode = memory');
    held.prepare('create table note as select ? as file').run(file);
  } catch {
    held?.close();
  }
  return held;
}

/** Lends `work` an empty private file, and removes what is left under that name afterwards. */
export async function withUnfinished<T>(
  place: Place,
  [target, ending]: [string, 'partial' | 'restoring'],
  work: (file: string) => Promise<T>,
): Promise<T> {
  await sweepUnfinished(place).catch(() => undefined);
  const id = randomUUID().slice(0, 8);
  const [note, file] = [join(place.dataDir, NOTE + id), `${target}.${id}.${ending}`];
  const held = holdNote(note, file);
  try {
    await writeFile(file, '', { mode: 0o600 });
    return await work(file).finally(() => removeDatabase(file));
  } finally {
    held?.close();
    await rm(note, { force: true }).catch(() => undefined);
  }
}

function readNote(note: string): { file?: string; isHeld?: boolean } {
  let database: Database.Database | undefined;
  try {
    database = new Database(note, { readonly: true, timeout: 0 });
    return database.prepare('select file from note').get() as { file: string };
  } catch (error) {
    return { isHeld: isLocked(error) };
  } finally {
    database?.close();
  }
}

const UNFINISHED = /^((.+?)(?:\.([\da-f]{8}))?(?:\.restoring|\.partial)+)(?:-wal|-shm|-journal)?$/;

/** Removes the copies whose makers were killed. */
export async function sweepUnfinished(place: Place): Promise<void> {
  const { dataDir, backupDir } = place;
  for (const name of (await namesIn(dataDir)).filter((one) => one.startsWith(NOTE))) {
    const { file, isHeld } = readNote(join(dataDir, name));
    if (file) await removeDatabase(file);
    if (!isHeld) await rm(join(dataDir, name), { force: true });
  }
  // Release 0.1.0 wrote no notes, and they are lost with the data folder.
  for (const folder of [dataDir, backupDir]) {
    for (const name of await namesIn(folder)) {
      const [, file = '', target = '', id] = UNFINISHED.exec(name) ?? [];
      const isOurs =
        join(folder, target) === databaseFile(place) || backupsAmong([target], folder).length > 0;
      if (isOurs && !readNote(join(dataDir, NOTE + id)).isHeld)
        await removeDatabase(join(folder, file));
    }
  }
}
