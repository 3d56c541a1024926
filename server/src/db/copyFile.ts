import Database from 'better-sqlite3';

/** In one step, since a write by another process restarts a copy that is made in several. */
export async function copyWhole(database: Database.Database, destination: string): Promise<void> {
  await database.backup(destination, { progress: () => 0x7fffffff });
}

/** Copies an embedded database that another process is serving. */
export async function copyDatabaseFile(file: string, destination: string): Promise<void> {
  const database = new Database(file, { readonly: true });
  await copyWhole(database, destination).finally(() => database.close());
}
