import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../support/refusal';
import { backupsAmong, databaseFile, isCopy, type BackupFile, type Place } from './backupFolder';
import { isLocked } from './faults';
import { ledgerFile } from './ledgerFile';
import { openSqlite } from './sqlite';

/** A file in the data folder. Renaming it from `moving` to `moved` is what switches the sides. */
export const moveMark = ({ dataDir }: Place, stage: 'moving' | 'moved'): string =>
  join(dataDir, `${stage}-to-postgres`);

export const hasMoved = (place: Place): boolean => existsSync(moveMark(place, 'moved'));

export const hasDatabase = (place: Place): boolean =>
  Boolean(statSync(databaseFile(place), { throwIfNoEntry: false })?.size);

const backupsIn = ({ backupDir }: Place): BackupFile[] =>
  backupsAmong(existsSync(backupDir) ? readdirSync(backupDir) : [], backupDir);

const commandFor = (file: string): string => `  npx sunday-school restore "${file}" --force`;

export function restoreCommand(place: Place): string | undefined {
  const usable = backupsIn(place).filter((one) => isCopy(one) || one.occasion === 'move');
  // Copies without a serial are in the order of their dates, of which a future one is wrong.
  const newest =
    usable.findLast((one) => one.serial > 0 || one.madeAt <= Date.now()) ?? usable.at(-1);
  return newest && commandFor(newest.file);
}

export function howToGoBack(place: Place): string {
  const command = hasDatabase(place) ? commandFor(databaseFile(place)) : restoreCommand(place);
  return command
    ? `To go back to the records as they were at the move, run this without DATABASE_URL:\n${command}`
    : 'To go back to a backup from before the move, run `restore FILE --force` without DATABASE_URL.';
}

/** Fails where the embedded database is lost or has moved, so that no other is served in its place. */
export function requireInPlace(place: Place): void {
  if (hasMoved(place)) {
    throw new OperatorError(
      `This server's records were moved to PostgreSQL. Set DATABASE_URL.\n${howToGoBack(place)}`,
    );
  }
  if (hasDatabase(place)) return;
  const command = restoreCommand(place);
  if (!command && !existsSync(ledgerFile(place))) return;
  throw new OperatorError(
    [
      `${databaseFile(place)} is missing or empty, but ${place.backupDir} shows that this server had a database.`,
      'If it is elsewhere, mount its disk, or set DATA_DIR or DATABASE_URL.',
      command
        ? `If it is lost, restore the newest backup:\n${command}`
        : 'If it is lost, run `restore FILE --force` with a backup of your own.',
      `To start afresh with no records, move ${place.backupDir} away first.`,
    ].join('\n'),
  );
}

export function requireNoHalfMove(place: Place): void {
  if (existsSync(moveMark(place, 'moving'))) {
    throw new OperatorError(
      'The move to PostgreSQL did not finish, so the records are still in the embedded database. ' +
        'Start without DATABASE_URL, or run `move-to-postgres` again with an empty database.',
    );
  }
}

/** Fails while a server has the database open. It also folds the write-ahead log into a sound file. */
export async function requireUnused(place: Place): Promise<void> {
  // SQLite would delete the log of an empty file.
  if (!hasDatabase(place)) return;
  try {
    await openSqlite(databaseFile(place), { standalone: true, timeout: 500 }).close();
  } catch (error) {
    if (isLocked(error)) throw new OperatorError('The server is running. Stop it first.');
  }
}
