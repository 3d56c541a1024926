import {
  fold,
  searchNames,
  type Page,
  type Person,
  type Received,
  type routes,
} from '@sunday-school/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Member } from '../../access/gate';
import { readPage } from '../../db/paging';
import { bit, type Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { InvalidInput } from '../../support/refusal';
import { byName, namesOf, type Listed } from './nameIndex';
import { HAS_ACCOUNT, showPerson } from './records';

type Query = Received<typeof routes.listPeople>['query'];
type Ranked = { item: Listed; cost: number };

const SHOWN = [
  'id',
  'fullName',
  'birthDate',
  'phone',
  'archived',
  'erased',
  'eraseAt',
  HAS_ACCOUNT.as('linked'),
] as const;

/** The last person's place in the ranking, so that no page skips or repeats anyone. */
const place = z.tuple([z.int(), z.string(), z.int()]);

const cursorAt = ({ cost, item }: Ranked): string =>
  Buffer.from(JSON.stringify([cost, item.nameKey, item.key])).toString('base64url');

function beyond(cursor: string): (one: Ranked) => boolean {
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    const [cost, nameKey, key] = place.parse(JSON.parse(text));
    return (one) => (cost - one.cost || byName({ nameKey, key }, one.item)) < 0;
  } catch {
    throw new InvalidInput({ cursor: { key: 'invalid' } });
  }
}

async function linkedKeys(db: Db, { schoolKey }: Member): Promise<Set<number | null>> {
  const rows = await db
    .selectFrom('memberships')
    .select('personKey')
    .where('schoolKey', '=', schoolKey)
    .where('status', '=', sql.lit('active'))
    .execute();
  return new Set(rows.map(({ personKey }) => personKey));
}

async function rankedPage(db: Db, member: Member, query: Query): Promise<Page<Person>> {
  const archived = bit(query.archived === 'true');
  let found = searchNames(await namesOf(db, member), query.q ?? '').filter(
    ({ item }) => item.archived === archived,
  );
  if (query.cursor) found = found.filter(beyond(query.cursor));
  if (query.hasAccount) {
    const linked = await linkedKeys(db, member);
    found = found.filter(({ item }) => String(linked.has(item.key)) === query.hasAccount);
  }
  const keys = found.slice(0, query.limit).map(({ item }) => item.key);
  const rows = await db
    .selectFrom('people')
    .select(['key', ...SHOWN])
    .where(keyIn('key', keys))
    .execute();
  const shown = new Map(rows.map((row) => [row.key, showPerson(member, row, Boolean(row.linked))]));
  const last = found.length > query.limit && found[query.limit - 1];
  return {
    items: keys.flatMap((key) => shown.get(key) ?? []),
    nextCursor: last ? cursorAt(last) : null,
  };
}

/** A page of the school's people: by name or, where a name is sought, the closest first. */
export function listPeople(db: Db, member: Member, query: Query): Promise<Page<Person>> {
  if (fold(query.q ?? '') !== '') return rankedPage(db, member, query);
  let rows = db
    .selectFrom('people')
    .select(SHOWN)
    .where('schoolKey', '=', member.schoolKey)
    .where('archived', '=', bit(query.archived === 'true'))
    .where('mergedIntoKey', 'is', null);
  if (query.hasAccount) {
    rows = rows.where(query.hasAccount === 'true' ? HAS_ACCOUNT : sql<boolean>`not ${HAS_ACCOUNT}`);
  }
  return readPage(rows, query, { by: { nameKey: 'text', key: 'number' } }, (found) =>
    found.map((row) => showPerson(member, row, Boolean(row.linked))),
  );
}
