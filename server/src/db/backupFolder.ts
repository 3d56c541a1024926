import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { toInstant } from '@sunday-school/core';
import type { Settings } from '../support/settings';

export type Place = Pick<Settings, 'dataDir' | 'backupDir'>;

/**
 * `daily` and `upgrade` are checked copies. `restore` and `move` hold the database that those
 * replaced, as it was. `missed` is an empty file that dates a day without a copy.
 */
export type Occasion = 'daily' | 'upgrade' | 'restore' | 'move' | 'missed';

export interface BackupFile {
  file: string;
  occasion: Occasion;
  /** By the clock, which may have been wrong. */
  madeAt: number;
  /** Gives the true order. Release 0.1.0 neither numbered nor checked its copies, and they get 0. */
  serial: number;
}

const NAME =
  /^(daily|upgrade|restore|move|missed)-([\d-]{10}T\d\d)(\d\d)(\d\d\.\d{3}Z)(?:-(\d+))?(?:\.sqlite)?$/;

export const databaseFile = ({ dataDir }: Pick<Place, 'dataDir'>): string =>
  join(dataDir, 'sunday-school.sqlite');

export function namesIn(folder: string): Promise<string[]> {
  return readdir(folder).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );
}

/** The files that the server wrote by itself, oldest first. */
export function backupsAmong(names: string[], folder: string): BackupFile[] {
  return names
    .flatMap((name) => {
      const [, occasion, hour, minute, rest, serial = 0] = NAME.exec(name) ?? [];
      const madeAt = Date.parse(`${hour}:${minute}:${rest}`);
      if (Number.isNaN(madeAt)) return [];
      return { file: join(folder, name), occasion: occasion as Occasion, madeAt, serial: +serial };
    })
    .sort((a, b) => a.serial - b.serial || a.madeAt - b.madeAt);
}

export async function listBackups({ backupDir }: Pick<Place, 'backupDir'>): Promise<BackupFile[]> {
  return backupsAmong(await namesIn(backupDir), backupDir);
}

/** Whether it was made of the database in use, as a backup. */
export const isCopy = ({ occasion }: BackupFile): boolean =>
  occasion === 'daily' || occasion === 'upgrade';

export async function nextBackupFile(
  place: Place,
  occasion: Occasion,
  now: number,
): Promise<string> {
  const serial = ((await listBackups(place)).at(-1)?.serial ?? 0) + 1;
  const name = `${occasion}-${toInstant(now).replaceAll(':', '')}-${serial}`;
  return join(place.backupDir, occasion === 'missed' ? name : `${name}.sqlite`);
}
