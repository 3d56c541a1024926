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
  { kind: 'erased', table: 'erasures', subject: 'new."subjectHash"', value: 'new.kind' },
];

export function restores(engine: Engine): string[] {
  const sqlite = engine === 'sqlite';
  const [seconds, greatest, joined] = sqlite
    ? [`unixepoch('subsec')`, 'max', 'group_concat']
    : ['extract(epoch from clock_timestamp())', 'greatest', 'string_agg'];
  const now = `cast(${seconds} * 1000 as bigint)`;
  // Revisions follow the clock, so this dates what an older release left.
  const lastWrite = '(select coalesce(max(revision), 0) from schools)';

  const note = ({ kind, subject, value, from, where = 'true' }: Watch, version: string): string =>
    `insert into ledger (kind, subject, value, version, copied)
      select distinct '${kind}', ${subject}, ${value}, (select ${version}), 0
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

    'alter table users add column "linkUsedIn" text',
    // Release 0.1.0 kept that a link was issued, and not whether it was used.
    `update users set "linkUsedIn" = (select s.id from decisions d
      join memberships m on m.key = d."membershipKey" join schools s on s.key = d."schoolKey"
      where d.kind = 'passwordLink' and m."userKey" = users.key order by d.key desc limit 1)`,

    `create table ledger (kind text not null, subject text not null, value text,
      version bigint not null, copied integer not null, primary key (kind, subject))
      ${sqlite ? 'without rowid' : ''}`,
    'create index ledger_uncopied on ledger (copied) where copied = 0',
    ...WATCHES.map(noteStored),
    note(teachers('true'), lastWrite),
    ...WATCHES.flatMap((watch) => trigger(watch.columns ? 'update' : 'insert', watch)),
    ...trigger('insert', teachers('c.key = new."classKey"')),
    ...trigger('delete', teachers('c.key = old."classKey"')),
    ...trigger('delete', { kind: 'password', table: 'users', subject: 'old.id', value: `''` }),
  ];
}
