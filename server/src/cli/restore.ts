import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { sql } from 'kysely';
import { automaticBackupFile, listAutomaticBackups, saveBackup } from '../db/backups';
import type { Connection } from '../db/connection';
import { appliedMigrations, migrate } from '../db/migrations';
import { databaseFile } from '../db/open';
import type { Tables } from '../db/schema';
import { openSqlite } from '../db/sqlite';
import { writeToSchool } from '../db/write';
import { eraseSchool, eraseUser } from '../features/account/erase';
import { currentMembership, isOpen } from '../features/members/records';
import { endMembership } from '../features/members/standing';
import { erasePerson } from '../features/people/erasure';
import { OperatorError, Refusal } from '../support/refusal';
import { digest } from '../support/secrets';
import type { Settings } from '../support/settings';
import { requireEmbedded, requireUnused } from './embedded';
import { keepPendingErasures, readPendingErasures } from './pendingErasures';

type Erasure = Tables['erasures'];

/** What a file knows to be erased. A damaged file knows nothing. */
async function erasuresIn(file: string): Promise<Erasure[]> {
  let connection: Connection | undefined;
  try {
    connection = openSqlite(file, { readonly: true });
    return await connection.db.selectFrom('erasures').selectAll().execute();
  } catch {
    return [];
  } finally {
    await connection?.close();
  }
}

/** Erases again whatever was erased after the backup was made. Returns notes for the operator. */
async function eraseAgain(
  connection: Connection,
  erasures: Erasure[],
  now: number,
): Promise<string[]> {
  const { db } = connection;
  const known = new Set(
    (await db.selectFrom('erasures').select('subjectHash').execute()).map((one) => one.subjectHash),
  );
  const fresh = erasures.filter(({ subjectHash }) => !known.has(subjectHash));
  const hashes = new Set(fresh.map(({ subjectHash }) => subjectHash));
  if (hashes.size === 0) return [];
  const erased = <T extends { id: string }>(rows: T[]): T[] =>
    rows.filter(({ id }) => hashes.has(digest(id)));
  const notes: string[] = [];

  for (const school of erased(await db.selectFrom('schools').select(['key', 'id']).execute())) {
    await eraseSchool(db, school, now);
  }
  for (const user of erased(await db.selectFrom('users').select(['key', 'id']).execute())) {
    const membership = await currentMembership(db, user.key);
    if (membership && isOpen(membership)) {
      await writeToSchool(connection, membership.schoolKey, now, (write) =>
        endMembership(write, membership, membership.key),
      ).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        notes.push(
          "A school's only secretary in this backup has since erased their account. Name another with `make-secretary`.",
        );
      });
    }
    await eraseUser(db, user.key, now);
  }
  for (const person of erased(await db.selectFrom('people').selectAll().execute())) {
    await writeToSchool(connection, person.schoolKey, now, async (write) => {
      await write.db
        .updateTable('memberships')
        .set({ personKey: null })
        .where('personKey', '=', person.key)
        .execute();
      await erasePerson(write, person);
    });
  }
  // An older backup may be restored next, and must be cleaned by these too.
  for (const erasure of fresh) {
    await db
      .insertInto('erasures')
      .values(erasure)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return notes;
}

async function requireSound(connection: Connection): Promise<void> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(connection.db);
  if (rows[0]?.quick_check !== 'ok') throw new Error('it is damaged');
  if ((await appliedMigrations(connection)).length === 0)
    throw new Error('it is not a Sunday School database');
}

/** Puts a backup in the place of the embedded database, which is kept among the automatic backups. */
export async function restore(settings: Settings, source: string, force: boolean): Promise<string> {
  requireEmbedded(settings);
  const target = databaseFile(settings);
  const replaces = existsSync(target);
  if (replaces && !force)
    throw new OperatorError(`${target} exists. Add --force to replace it; a copy is kept.`);
  if (replaces) await requireUnused(target);
  const now = Date.now();
  const erasures: Erasure[] = [];
  const files = [target, ...(await listAutomaticBackups(settings)).map(({ file }) => file)];
  for (const file of files) erasures.push(...(await erasuresIn(file)));
  const pending = await readPendingErasures(files);

  await mkdir(settings.backupDir, { recursive: true, mode: 0o700 });
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const staged = `${target}.restoring`;
  let connection: Connection | undefined;
  try {
    const original = openSqlite(source, { readonly: true });
    await saveBackup(original, staged).finally(() => original.close());
    connection = openSqlite(staged, { standalone: true });
    await requireSound(connection);
    await migrate(connection);
    await keepPendingErasures(connection, pending, now);
    const notes = await eraseAgain(connection, erasures, now);
    await connection.close();
    if (replaces) {
      const kept = automaticBackupFile(settings, 'restore', now);
      await copyFile(target, kept);
      notes.push(`The database that it replaced is at ${kept}`);
    }
    for (const suffix of ['-wal', '-shm']) await rm(target + suffix, { force: true });
    await rename(staged, target);
    return [`Restored ${source}`, ...notes].join('\n');
  } catch (error) {
    await connection?.close();
    throw new OperatorError(`${source} was not restored: ${(error as Error).message}`);
  } finally {
    await rm(staged, { force: true });
  }
}
