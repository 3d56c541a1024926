import type { Engine } from '../connection';

export function people(engine: Engine): string[] {
  return [
    'alter table people add column erased integer not null default 0',
    `update people set erased = 1 where archived = 1 and coalesce("mergedIntoKey", key) in
      (select "personKey" from decisions where kind = 'erased')
      and "fullName" in ('Removed person', 'Pessoa removida')`,
    'alter table people add column "eraseAt" bigint',
    'create index people_to_erase on people ("eraseAt") where "eraseAt" is not null',

    `create table "importedRows" (
      "schoolKey" integer not null references schools (key) on delete cascade,
      digest text not null,
      "personKey" integer not null references people (key) on delete cascade,
      primary key ("schoolKey", digest, "personKey")) ${engine === 'sqlite' ? 'without rowid' : ''}`,
    'create index imported_person on "importedRows" ("personKey")',
  ];
}
