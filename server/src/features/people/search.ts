import {
  fold,
  searchNames,
  type ListedPerson,
  type Page,
  type Received,
  type routes,
} from '@sunday-school/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Member } from '../../access/gate';
import { readPage } from '../../db/paging';
import { bit, type Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { InvalidInput } from '../../support/refusal';
import { classNamesOf, isInClass } from './classNames';
import { byName, namesOf, type Listed } from './nameIndex';
import { HAS_ACCOUNT, showPerson, type Shown } from './records';

type Query = Received<typeof routes.listPeople>['query'];
type Ranked = { item: Listed; cost: number };

const SHOWN = [
  'key',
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

async function withClasses(
  db: Db,
  member: Member,
  rows: (Shown & { key: number; linked: boolean })[],
): Promise<ListedPerson[]> {
  const classNames = await classNamesOf(
    db,
    member,
    rows.map(({ key }) => key),
  );
  return rows.map((row) => ({
    ...showPerson(member, row, Boolean(row.linked)),
    classNames: classNames.get(row.key) ?? [],
  }));
}

async function rankedPage(db: Db, member: Member, query: Query): Promise<Page<ListedPerson>> {
  const archived = bit(query.archived === 'true');
  let found = searchNames(await namesOf(db, member), query.q ?? '').filter(
    ({ item }) => item.archived === archived,
  );
  if (query.cursor) found = found.filter(beyond(query.cursor));
  if (query.hasAccount) {
    const linked = await linkedKeys(db, member);
    found = found.filter(({ item }) => String(linked.has(item.key)) === query.hasAccount);
  }
  if (query.inClass) {
    const enrolled = await classNamesOf(
      db,
      member,
      found.map(({ item }) => item.key),
    );
    found = found.filter(({ item }) => String(enrolled.has(item.key)) === query.inClass);
  }
  const keys = found.slice(0, query.limit).map(({ item }) => item.key);
  const rows = await db.selectFrom('people').select(SHOWN).where(keyIn('key', keys)).execute();
  const shown = new Map(rows.map((row) => [row.key, row]));
  const last = found.length > query.limit && found[query.limit - 1];
  return {
    items: await withClasses(
      db,
      member,
      keys.flatMap((key) => shown.get(key) ?? []),
    ),
    nextCursor: last ? cursorAt(last) : null,
  };
}

const asFlagged = (flag: 'true' | 'false', test: Expression<SqlBool>): Expression<SqlBool> =>
  flag === 'true' ? test : sql`not ${test}`;

/** A page of the school's people: by name or, where a name is sought, the closest first. */
export function listPeople(db: Db, member: Member, query: Query): Promise<Page<ListedPerson>> {
  if (fold(query.q ?? '') !== '') return rankedPage(db, member, query);
  let rows = db
    .selectFrom('people')
    .select(SHOWN)
    .where('schoolKey', '=', member.schoolKey)
    .where('archived', '=', bit(query.archived === 'true'))
    .where('mergedIntoKey', 'is', null);
  if (query.archived === 'true') rows = rows.where('erased', '=', 0);
  if (query.hasAccount) rows = rows.where(asFlagged(query.hasAccount, HAS_ACCOUNT));
  if (query.inClass) rows = rows.where(asFlagged(query.inClass, isInClass(member)));
  return readPage(rows, query, { by: { nameKey: 'text', key: 'number' } }, (found) =>
    withClasses(db, member, found),
  );
}
