import type { Engine } from '../connection';

export function roll(engine: Engine): string[] {
  const clustered = engine === 'sqlite' ? 'without rowid' : '';
  const ofSheet = '"sheetKey" integer not null references sheets (key) on delete cascade';
  return [
    'alter table enrollments add column parts text',

    'alter table sheets add column "takenAt" bigint',
    'alter table sheets add column "beganIn" integer not null default 1',
    'alter table sheets add column "movedIn" integer',
    'alter table sheets add column "movedToKey" integer',
    'alter table sheets add column "revivedIn" integer',
    // Every earlier save took the roll.
    'update sheets set "takenAt" = "updatedAt"',

    'alter table "sheetEvents" add column "rollAt" bigint',
    'alter table "sheetEvents" add column "startsOver" integer not null default 0',
    'alter table "sheetEvents" add column detail text',
    `update "sheetEvents" set "rollAt" = cast(rank as bigint) where kind = 'save'`,
    // A save of a deleted sheet began it afresh if it found no value, and no older mark is left.
    `update "sheetEvents" set "startsOver" = 1 where kind = 'save'
      and exists (select 1 from "sheetEvents" e where e."sheetKey" = "sheetEvents"."sheetKey"
        and e.revision = "sheetEvents".revision - 1 and e.kind = 'delete')
      and (changes = '[]' or changes like '%null%')
      and not exists (select 1 from marks m where m."sheetKey" = "sheetEvents"."sheetKey"
        and m.revision < "sheetEvents".revision)`,

    `create table disagreements (${ofSheet}, field text not null, "personKey" integer not null,
      revision integer not null, kept integer not null, "keptByKey" integer not null,
      other integer not null, "otherByKey" integer not null, unticked integer not null,
      looked integer not null,
      primary key ("sheetKey", field, "personKey", "otherByKey")) ${clustered}`,
    `insert into disagreements select "sheetKey", field, "personKey", revision, kept, "keptByKey",
      other, "otherByKey", case when field = 'present' then 1 else 0 end, 0 from disputes`,
    'drop table disputes',

    `create table newcomers (${ofSheet}, "personKey" integer not null, created integer not null,
      revision integer not null, source text not null, "likeKey" integer, "likeIn" integer,
      withdrawn text, primary key ("sheetKey", "personKey")) ${clustered}`,
    'create index newcomers_person on newcomers ("personKey")',
  ];
}
