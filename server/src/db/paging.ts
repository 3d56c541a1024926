import type { Page } from '@sunday-school/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { InvalidInput } from '../support/refusal';

export interface PageRequest {
  limit: number;
  cursor?: string;
}

export interface Order {
  /** Columns that together put rows in one order, with the type of each. */
  by: Record<string, 'text' | 'number'>;
  descending?: boolean;
}

const TYPES = { text: z.string().refine((text) => !text.includes('\0')), number: z.int() };

function readCursor(cursor: string, order: Order): (string | number)[] {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return Object.values(order.by).map((type, index) => TYPES[type].parse(values[index]));
  } catch {
    throw new InvalidInput({ cursor: { key: 'invalid' } });
  }
}

/** One page of a query. The cursor holds the last row's place, so no page skips or repeats a row. */
export async function readPage<DB, TB extends keyof DB, Row, Item>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { limit, cursor }: PageRequest,
  order: Order,
  toItems: (rows: Row[]) => Item[] | Promise<Item[]>,
): Promise<Page<Item>> {
  const columns = Object.keys(order.by).map((column) => sql.ref(column));
  let paged = query.limit(limit + 1);
  for (const column of columns) paged = paged.orderBy(column, order.descending ? 'desc' : 'asc');
  if (cursor) {
    const place = readCursor(cursor, order).map((value) =>
      typeof value === 'number' ? sql`cast(${value} as bigint)` : value,
    );
    const beyond = sql.raw(order.descending ? '<' : '>');
    paged = paged.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(place)})`);
  }
  const found = (await paged
    .select(columns.map((column, index) => column.as(`place${index}`)))
    .execute()) as Record<string, unknown>[];
  const placed = found.slice(0, limit).map(({ place0, place1, ...row }) => ({
    row: row as Row,
    place: [place0, place1],
  }));
  const last = found.length > limit && placed.at(-1);
  return {
    items: await toItems(placed.map(({ row }) => row)),
    nextCursor: last ? Buffer.from(JSON.stringify(last.place)).toString('base64url') : null,
  };
}

export function wholeList<T>(items: T[]): Page<T> {
  return { items, nextCursor: null };
}
