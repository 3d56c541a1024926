import type { Engine } from '../connection';

export function repeats(engine: Engine): string[] {
  return [
    `create table repeats (
      "schoolKey" integer not null references schools (key) on delete cascade, id text not null,
      "byKey" integer not null, requests text not null, outcome text not null,
      deleted integer not null, primary key ("schoolKey", id))
      ${engine === 'sqlite' ? 'without rowid' : ''}`,
  ];
}
