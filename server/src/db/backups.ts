import { chmod, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY, ERASURE_DAYS, toInstant } from '@sunday-school/core';
import type { Settings } from '../support/settings';
import type { Connection } from './connection';
import { openSqlite } from './sqlite';

/** With the wait for a person's erasure, a day short of the 30 that users are promised. */
export const BACKUPS_KEPT_FOR = (29 - ERASURE_DAYS) * DAY;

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

const isFinished = ({ file }: BackupFile): boolean => file.endsWith('.sqlite');

/** The newest finished one stays at any age, so that a school is never left without. */
async function expireBackups(place: Place, now: number): Promise<void> {
  const all = await listAutomaticBackups(place);
  const newest = all.findLast(isFinished);
  for (const one of all)
    if (one !== newest && now - one.madeAt > BACKUPS_KEPT_FOR) await rm(one.file, { force: true });
}

/** Expires old automatic backups, and makes one if the last is a day old. */
export async function keepDailyBackup(
  connection: Connection,
  place: Place,
  now: number,
): Promise<void> {
  await expireBackups(place, now);
  const isRecent = (one: BackupFile): boolean =>
    one.occasion === 'daily' && isFinished(one) && now - one.madeAt < DAY;
  if ((await listAutomaticBackups(place)).some(isRecent)) return;
  await saveAutomaticBackup(connection, place, 'daily', now);
  await expireBackups(place, now);
}
