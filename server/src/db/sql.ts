import { chunks, wordsOf } from '@sunday-school/core';
import {
  sql,
  type Expression,
  type InsertObject,
  type OperationNodeSource,
  type RawBuilder,
  type SqlBool,
  type ValuesNode,
} from 'kysely';
import type { Db, Tables } from './schema';

/** Few enough that a statement is soon done, and that SQLite prepares it only once. */
const MOST_PARAMETERS = 900;

export async function insertAll<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly InsertObject<Tables, T>[],
): Promise<void> {
  const size = Math.floor(MOST_PARAMETERS / Object.keys(rows[0] ?? { none: 0 }).length);
  for (const chunk of chunks(rows, size)) await db.insertInto(table).values(chunk).execute();
}

/** `values (…), (…)` for a statement. `sql.join` would build and visit a node for every value. */
export const valuesOf = (rows: readonly unknown[][]): OperationNodeSource => ({
  toOperationNode: (): ValuesNode => ({
    kind: 'ValuesNode',
    values: rows.map((values) => ({ kind: 'PrimitiveValueListNode', values })),
  }),
});

/** `column in (…)` for integer keys, of which there may be none or very many. */
export function keyIn(column: string, keys: Iterable<number>): Expression<SqlBool> {
  const list = Array.from(keys, Math.trunc);
  if (list.length === 0) return sql`1 = 0`;
  // Short lists are bound, so that their statement is prepared once.
  const values = list.length <= 30 ? sql.join(list) : sql.raw(list.join(','));
  return sql`${sql.ref(column)} in (${values})`;
}

/** A group's keys as one text, for `splitKeys`. It is read much faster than a row for each. */
export const joinedKeys = (column: string): RawBuilder<string | null> =>
  sql`string_agg(cast(${sql.ref(column)} as text), ',')`;

export const splitKeys = (joined: string | null): number[] =>
  JSON.parse(`[${joined ?? ''}]`) as number[];

const KEYS_IN_PIECE = 2_000;

/**
 * Runs a query for keys alone, which is quick, and gives them in pieces. Reading a large school's
 * rows piece by piece lets other requests in between.
 */
export async function keysInPieces(query: {
  execute(): Promise<{ key: number }[]>;
}): Promise<number[][]> {
  const keys = (await query.execute()).map(({ key }) => key);
  return chunks(keys, KEYS_IN_PIECE);
}

/** A piece's rows in the order of its keys, which saves sorting them again. */
export function inOrderOf<Row extends { key: number }>(keys: number[], rows: Row[]): Row[] {
  const byKey = new Map(rows.map((row) => [row.key, row]));
  return keys.map((key) => byKey.get(key)).filter((row) => row !== undefined);
}

const MOST_SEARCH_WORDS = 8;

/** Each word of `query` starts a word of a folded column. Folding leaves no `%` or `_`. */
export function matchesWords(column: string, query: string | undefined): Expression<SqlBool> {
  const key = sql.ref(column);
  const words = wordsOf(query ?? '').slice(0, MOST_SEARCH_WORDS);
  const tests = words.map(
    (word) => sql`(${key} like ${`${word}%`} or ${key} like ${`% ${word}%`})`,
  );
  return tests.length === 0 ? sql`1 = 1` : sql`(${sql.join(tests, sql` and `)})`;
}

/** The enrolment in scope covers a day from `from` to `to`, or from `from` on. */
export function enrolledBetween(from: string, to = '9999-12-31'): Expression<SqlBool> {
  return sql`((enrollments.since is null or enrollments.since <= ${to})
    and (enrollments.until is null
      or (enrollments.until >= ${from} and enrollments.until >= coalesce(enrollments.since, ''))))`;
}

/** The name of the member whose key is in `column`; null once their account is erased. */
export function memberName(column: string): RawBuilder<string | null> {
  return sql`(select u."displayName" from memberships m join users u on u.key = m."userKey"
    where m.key = ${sql.ref(column)})`;
}

export function membershipId(column: string): RawBuilder<string> {
  return sql`(select m.id from memberships m where m.key = ${sql.ref(column)})`;
}

export function isUniqueViolation(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === '23505' || code === 'SQLITE_CONSTRAINT_UNIQUE';
}
