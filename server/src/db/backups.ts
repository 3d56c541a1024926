import { chmod, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, toInstant } from '@sunday-school/core';
import type { Settings } from '../support/settings';
import type { Connection } from './connection';
import { openSqlite } from './sqlite';

/** A day short of 30, so that no hourly sweep lets erased data outlive that promise. */
export const BACKUPS_KEPT_FOR = 29 * DAY;

type Occasion = 'daily' | 'upgrade' | 'restore';
type Place = Pick<Settings, 'backupDir'>;

const BACKUP_NAME = /^(daily|upgrade|restore)-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)\.sqlite/;

export function automaticBackupFile({ backupDir }: Place, occasion: Occasion, now: number): string {
  return join(backupDir, `${occasion}-${toInstant(now).replaceAll(':', '')}.sqlite`);
}

/** Writes a copy that stands alone. It gets its name only once it is whole and on disk. */
export async function saveBackup(
  connection: Connection,
  file: string,
  options?: { inOneStep: boolean },
): Promise<void> {
  const partial = `${file}.partial`;
  try {
    await connection.copyTo?.(partial, options);
    await chmod(partial, 0o600);
    await openSqlite(partial, { standalone: true }).close();
    const handle = await open(partial, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function saveAutomaticBackup(
  connection: Connection,
  place: Place,
  occasion: Occasion,
  now: number,
): Promise<void> {
  if (!connection.copyTo) return;
  await mkdir(place.backupDir, { recursive: true, mode: 0o700 });
  await saveBackup(connection, automaticBackupFile(place, occasion, now));
}

export interface BackupFile {
  file: string;
  occasion: string;
  madeAt: number;
}

/** The files that the server wrote by itself, unfinished ones included, oldest first. */
export async function listAutomaticBackups({ backupDir }: Place): Promise<BackupFile[]> {
  const names = await readdir(backupDir).catch((): string[] => []);
  return names
    .flatMap((name) => {
      const [, occasion, hour, minute, rest] = BACKUP_NAME.exec(name) ?? [];
      const madeAt = Date.parse(`${hour}:${minute}:${rest}`);
      return occasion ? [{ file: join(backupDir, name), occasion, madeAt }] : [];
    })
    .sort((a, b) => a.madeAt - b.madeAt);
}

/** Expires old automatic backups, and makes one if the last is a day old. */
export async function keepDailyBackup(
  connection: Connection,
  place: Place,
  now: number,
): Promise<void> {
  let due = true;
  for (const { file, occasion, madeAt } of await listAutomaticBackups(place)) {
    if (now - madeAt > BACKUPS_KEPT_FOR) await rm(file, { force: true });
    else if (occasion === 'daily' && file.endsWith('.sqlite') && now - madeAt < DAY) due = false;
  }
  if (due) await saveAutomaticBackup(connection, place, 'daily', now);
}
