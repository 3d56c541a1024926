import { randomUUID } from 'node:crypto';
import type { Engine } from '../connection';

/** What the ledger notes of a row, which the expressions call `new`. */
interface Watch {
  kind: string;
  table: string;
  /** The columns whose change is noted. Without any, a new row is. */
  columns?: string[];
  subject: string;
  value: string;
  from?: string;
  where?: string;
  /** When it happened, where the row says so. */
  at?: string;
}

const WATCHES: Watch[] = [
  {
    kind: 'membership',
    table: 'memberships',
    columns: ['status', 'role', 'isCurrent'],
    subject: 'new.id',
    value: `new.status || ' ' || new.role || ' ' || new."isCurrent"`,
  },
  {
    kind: 'link',
    table: 'decisions',
    subject: 'm.id',
    value: 'p.id',
    from: 'memberships m, people p',
    where: `new.kind = 'relinked' and m.key = new."membershipKey" and p.key = m."personKey"`,
  },
  {
    kind: 'password',
    table: 'users',
    columns: ['passwordHash'],
    subject: 'new.id',
    value: 'new."passwordHash"',
  },
  {
    kind: 'linkUsed',
    table: 'users',
    columns: ['linkUsedIn'],
    subject: 'new.id',
    value: 'new."linkUsedIn"',
  },
  {
    kind: 'joinCode',
    table: 'schools',
    columns: ['joinCode'],
    subject: 'new.id',
    value: 'new."joinCode"',
  },
  {
    kind: 'eraseAt',
    table: 'people',
    columns: ['eraseAt'],
    subject: 'p.id',
    value: 'cast(new."eraseAt" as text)',
    from: 'people p',
    where: 'p."schoolKey" = new."schoolKey" and new.key in (p.key, p."mergedIntoKey")',
  },
  {
    kind: 'erased',
    table: 'erasures',
    subject: 'new."subjectHash"',
    value: 'new.kind',
    at: 'new."erasedAt"',
  },
];

/** What an older release deleted, and its backups may still hold. */
const DELETED: Watch[] = [
  {
    kind: 'turn',
    table: 'sheets',
    subject: `c.id || ' ' || s.date || ' ' || (100000000000000 + e.turn)`,
    value: `'{"kind":"delete","epoch":"","classId":"' || c.id || '","date":"' || s.date
      || '","by":"' || m.id || '","at":' || e.turn || ',"revision":' || e.revision || '}'`,
    from: `sheets s join classes c on c.key = s."classKey"
      join "sheetEvents" e on e."sheetKey" = s.key and e.revision = s."deletedIn"
      join memberships m on m.key = e."byKey"`,
    where: 'e.turn is not null',
  },
  {
    kind: 'observation',
    table: 'receipts',
    subject: `s.id || ' ' || r."saveId"`,
    value: `'deleted'`,
    from: `(select "schoolKey", "saveId" from receipts
      except select "schoolKey", "saveId" from observations) r
      join schools s on s.key = r."schoolKey"`,
  },
];

export function restores(engine: Engine): string[] {
  const sqlite = engine === 'sqlite';
  const [seconds, greatest, joined] = sqlite
    ? [`unixepoch('subsec')`, 'max', 'group_concat']
    : ['extract(epoch from clock_timestamp())', 'greatest', 'string_agg'];
  const now = `cast(${seconds} * 1000 as bigint)`;
  // Revisions follow the clock, so this dates what an older release left.
  const lastWrite = '(select coalesce(max(revision), 0) from schools)';

  const note = (
    { kind, subject, value, from, where = 'true', at }: Watch,
    version: string,
  ): string =>
    `insert into ledger (kind, subject, value, version, copied)
      select distinct '${kind}', ${subject}, ${value}, (select ${at ?? version}), 0
      ${from ? `from ${from}` : ''} where ${where}
      on conflict (kind, subject) do update set value = excluded.value, copied = 0,
        version = ${greatest}(ledger.version + 1, excluded.version)`;

  function trigger(event: string, watch: Watch): string[] {
    const { kind, table, columns = [] } = watch;
    const name = `"ledger_${kind}_${event}"`;
    const of = columns.map((column) => `"${column}"`);
    const differs = of.map((column) => `old.${column} is distinct from new.${column}`);
    const head = `create trigger ${name} after ${event} ${of.length > 0 ? `of ${of.join()}` : ''}
      on "${table}" for each row when (${differs.join(' or ') || 'true'})`;
    return sqlite
      ? [`${head} begin ${note(watch, now)}; end`]
      : [
          `create function ${name}() returns trigger language plpgsql as $$ begin
            ${note(watch, now)}; return null; end $$`,
          `${head} execute function ${name}()`,
        ];
  }

  function noteStored({ from, where = 'true', ...watch }: Watch): string {
    const isSet = watch.columns ? `new."${watch.columns[0]}" is not null` : 'true';
    const rows = [`${watch.table} as new`, from].filter(Boolean).join();
    return note({ ...watch, from: rows, where: `${isSet} and ${where}` }, lastWrite);
  }

  const teachers = (where: string): Watch => ({
    kind: 'teachers',
    table: 'classTeachers',
    subject: 'c.id',
    value: `(select ${joined}(m.id, ' ') from "classTeachers" t
      join memberships m on m.key = t."membershipKey" where t."classKey" = c.key)`,
    from: 'classes c',
    where,
  });

  return [
    'create table installation (id text primary key, epoch text not null)',
    `insert into installation values ('${randomUUID()}', '')`,

    'create table "schoolLinks" ("tokenHash" text primary key, "expiresAt" bigint not null)',

    `alter table "sheetEvents" add column epoch text not null default ''`,
    'alter table "sheetEvents" add column turn bigint',
    `update "sheetEvents" set turn = "receivedAt" where kind = 'delete'
      and ("sheetKey", revision) in (select key, "deletedIn" from sheets)`,
    'alter table observations add column edits text',
    'create index people_erased on people ("schoolKey") where erased = 1',

    'alter table users add column "linkUsedIn" text',
    // Release 0.1.0 kept that a link was issued, and not whether it was used.
    `update users set "linkUsedIn" = (select s.id from decisions d
      join memberships m on m.key = d."membershipKey" join schools s on s.key = d."schoolKey"
      where d.kind = 'passwordLink' and m."userKey" = users.key order by d.key desc limit 1)`,

    `create table ledger (kind text not null,
      subject text ${sqlite ? '' : 'collate "C"'} not null, value text,
      version bigint not null, copied integer not null, primary key (kind, subject))
      ${sqlite ? 'without rowid' : ''}`,
    'create index ledger_uncopied on ledger (copied) where copied = 0',
    ...WATCHES.map(noteStored),
    note(teachers('true'), lastWrite),
    ...DELETED.map((watch) => note(watch, '1')),
    ...WATCHES.flatMap((watch) => trigger(watch.columns ? 'update' : 'insert', watch)),
    ...trigger('insert', teachers('c.key = new."classKey"')),
    ...trigger('delete', teachers('c.key = old."classKey"')),
    ...trigger('delete', { kind: 'password', table: 'users', subject: 'old.id', value: `''` }),
  ];
}
