import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Removes what SQLite keeps beside a database. */
export async function removeJournals(file: string): Promise<void> {
  for (const suffix of ['-wal', '-shm', '-journal']) await rm(file + suffix, { force: true });
}

/** The file goes last, since it is by its name that what a kill left is found. */
export async function removeDatabase(file: string): Promise<void> {
  await removeJournals(file);
  await rm(file, { force: true });
}

async function sync(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Renames so that a power cut leaves under the new name either the whole file or what was there. */
export async function putInPlace(from: string, to: string): Promise<void> {
  await sync(from, 'r+');
  await rename(from, to);
  // Windows and some network disks cannot sync a folder.
  await sync(dirname(to), 'r').catch(() => undefined);
}
