import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { DAY, ERASURE_DAYS } from '@sunday-school/core';
import {
  databaseFile,
  isCopy,
  listBackups,
  nextBackupFile,
  type BackupFile,
  type Place,
} from './backupFolder';
import { provenAge } from './backupAge';
import type { Connection } from './connection';
import { putInPlace, removeDatabase } from './files';
import { withUnfinished } from './unfinished';

/** With the wait for a person's erasure, a day short of the 30 that users are promised. */
export const BACKUPS_KEPT_FOR = (29 - ERASURE_DAYS) * DAY;

/** A copy leaves this much of its disk for the saves that arrive meanwhile. */
const SPARE_BYTES = 5e6;
const TERMS = { owner: 'backups', seconds: 1_800 };

async function requireRoom(source: string, folder: string): Promise<void> {
  const { bavail, bsize, blocks } = await statfs(folder);
  const lacking = (await stat(source)).size + SPARE_BYTES - bavail * bsize;
  // Some network disks give no size.
  if (blocks > 0 && lacking > 0)
    throw new Error(`the disk of ${folder} is too full, by ${Math.ceil(lacking / 1e6)} MB`);
}

/** Copies the embedded database. The copy gets its name only once it is checked and on disk. */
export function saveBackup(place: Place, file: string): Promise<void> {
  return withUnfinished(place, [file, 'partial'], async (partial) => {
    await requireRoom(databaseFile(place), dirname(file));
    const { inWorker } = await import('../support/worker');
    await inWorker('copyChecked', [databaseFile(place), partial], TERMS);
    await putInPlace(partial, file);
  });
}

const makeFolder = ({ backupDir }: Place): Promise<unknown> =>
  mkdir(backupDir, { recursive: true, mode: 0o700 });

export async function saveAutomaticBackup(
  place: Place,
  occasion: 'daily' | 'upgrade',
  now: number,
): Promise<void> {
  await makeFolder(place);
  await saveBackup(place, await nextBackupFile(place, occasion, now));
}

/** Keeps the closed database byte for byte, damaged or not, among the backups. Gives its name there. */
export async function keepReplaced(
  place: Place,
  occasion: 'restore' | 'move',
  now: number,
): Promise<string> {
  await makeFolder(place);
  const [source, kept] = [databaseFile(place), await nextBackupFile(place, occasion, now)];
  try {
    for (const suffix of existsSync(`${source}-wal`) ? ['', '-wal'] : ['']) {
      await withUnfinished(place, [kept, 'partial'], async (partial) => {
        if (existsSync(source + suffix)) await copyFile(source + suffix, partial);
        await chmod(partial, 0o600);
        await putInPlace(partial, kept + suffix);
      });
    }
  } catch (error) {
    await removeDatabase(kept);
    throw error;
  }
  return kept;
}

/** Reads the files, since one may never have been checked, or have been damaged since. */
async function newestSound(copies: BackupFile[]): Promise<BackupFile | undefined> {
  const { inWorker } = await import('../support/worker');
  for (const one of copies.toReversed())
    if (await inWorker('isSound', [one.file], TERMS)) return one;
  return undefined;
}

function expiredAmong(all: BackupFile[], now: number): BackupFile[] {
  const readings = [...all.map(({ madeAt }) => madeAt), now];
  return all.filter((_, index) => provenAge(readings.slice(index)) > BACKUPS_KEPT_FOR);
}

const isOfToday = (one: BackupFile | undefined, now: number): boolean =>
  one !== undefined && now >= one.madeAt && now - one.madeAt < DAY;

/** Without a date for each day, the time that passes would look like a leap of the clock. */
async function noteMissedDay(place: Place, now: number): Promise<void> {
  const all = await listBackups(place);
  if (all.some(({ occasion }) => occasion !== 'missed') && !isOfToday(all.at(-1), now))
    await writeFile(await nextBackupFile(place, 'missed', now), '');
}

/** The newest sound copy stays at any age. Where none is sound, all stay for what they may yield. */
async function expireBackups(place: Place, now: number): Promise<void> {
  const all = await listBackups(place);
  const expired = expiredAmong(all, now);
  if (expired.length === 0) return;
  const copies = all.filter(isCopy);
  const kept = copies.length > 1 ? await newestSound(copies) : copies[0];
  for (const one of expired)
    if (kept ? one !== kept : one.occasion === 'missed') await removeDatabase(one.file);
}

/** Makes a backup if the last is a day old, and expires old ones. Fails with the cause. */
export async function keepDailyBackup(
  { engine }: Pick<Connection, 'engine'>,
  place: Place,
  now: number,
): Promise<void> {
  if (engine !== 'sqlite') return;
  const last = (await listBackups(place)).at(-1);
  try {
    if (last?.occasion !== 'daily' || last.serial === 0 || !isOfToday(last, now))
      await saveAutomaticBackup(place, 'daily', now);
  } catch (error) {
    await noteMissedDay(place, now).catch(() => undefined);
    await expireBackups(place, now).catch(() => undefined);
    throw error;
  }
  await expireBackups(place, now);
}

/** After a move to PostgreSQL there will be no newer copy, so the newest goes too. */
export async function expireAllBackups(place: Place, now: number): Promise<void> {
  await noteMissedDay(place, now);
  for (const { file } of expiredAmong(await listBackups(place), now)) await removeDatabase(file);
  const left = await listBackups(place);
  if (left.every(({ occasion }) => occasion === 'missed'))
    for (const { file } of left) await removeDatabase(file);
}
