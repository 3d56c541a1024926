import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import { TABLE_ORDER, type Db, type Tables } from './schema';

/*
 * SQLite zeroes a row that is deleted, but not the copy that it may have left in a page's unused
 * middle when it moved that row earlier. It does zero a page that is emptied. `vacuum` would cure
 * this too, but it rewrites every mark of every school, and holds up all their saves meanwhile.
 */

const ROWS_AT_ONCE = 500;

/** A table and all that refer to it, each after those that it refers to. */
async function withDependants(db: Db, table: keyof Tables): Promise<(keyof Tables)[]> {
  const { rows } = await sql<{ name: string }>`with recursive family (name) as (
      select ${table} union
      select t.name from family, sqlite_master t, pragma_foreign_key_list(t.name) reference
      where t.type = 'table' and reference."table" = family.name)
    select name from family`.execute(db);
  return TABLE_ORDER.filter((one) => rows.some(({ name }) => name === one));
}

/** Repeats a statement over `ROWS_AT_ONCE` rows until they run out, letting reads in between. */
async function inSteps(db: Db, step: (done: number) => RawBuilder<unknown>): Promise<void> {
  for (let done = 0; ; done += ROWS_AT_ONCE) {
    const { numAffectedRows } = await step(done).execute(db);
    if (Number(numAffectedRows) < ROWS_AT_ONCE) return;
    await nextTurn();
  }
}

const copy = (db: Db, from: string, to: string): Promise<void> =>
  inSteps(
    db,
    (done) => sql`insert into ${sql.table(to)} select * from ${sql.table(from)}
      limit ${ROWS_AT_ONCE} offset ${done}`,
  );

/** Inside a transaction on SQLite: moves a table's rows, unchanged, to fresh pages. */
export async function rewriteTable(db: Db, table: keyof Tables): Promise<void> {
  const tables = await withDependants(db, table);
  const { rows: triggers } = await sql<{ name: string; definition: string }>`
    select name, sql as definition from sqlite_master
    where type = 'trigger' and tbl_name in (${sql.join(tables)})`.execute(db);
  for (const { name } of triggers) await sql`drop trigger ${sql.id(name)}`.execute(db);
  for (const name of tables.toReversed()) {
    const own = sql.table(name);
    await sql`create temp table ${sql.table(`kept_${name}`)} as select * from ${own} limit 0`.execute(
      db,
    );
    await copy(db, name, `kept_${name}`);
    await inSteps(db, () => sql`delete from ${own} limit ${ROWS_AT_ONCE}`);
    // The first page of each index outlives its rows.
    await sql`reindex ${own}`.execute(db);
  }
  for (const name of tables) {
    await copy(db, `kept_${name}`, name);
    await sql`drop table ${sql.table(`kept_${name}`)}`.execute(db);
  }
  for (const { definition } of triggers) await sql.raw(definition).execute(db);
}
