import type { Engine } from '../connection';

const offeringOf = (sheet: 'old' | 'new'): string =>
  `case when ${sheet}."deletedIn" is null then ${sheet}."offeringCents" else 0 end`;

export function office(engine: Engine): string[] {
  const sqlite = engine === 'sqlite';

  /** Keeps a day's total in step with its sheets, whichever code writes them. */
  function trigger(event: 'insert' | 'update', change: string): string[] {
    const name = `offering_${event}`;
    const head = `create trigger ${name} after ${event} on sheets for each row when (${change} <> 0)`;
    const add = `insert into "offeringDays" values (new."schoolKey", new.date, ${change}, 0)
      on conflict ("schoolKey", date)
      do update set "sheetCents" = "offeringDays"."sheetCents" + excluded."sheetCents"`;
    return sqlite
      ? [`${head} begin ${add}; end`]
      : [
          `create function ${name}() returns trigger language plpgsql as $$ begin
            ${add}; return null; end $$`,
          `${head} execute function ${name}()`,
        ];
  }

  return [
    `create table "offeringDays" (
      "schoolKey" integer not null references schools (key) on delete cascade,
      date text ${sqlite ? '' : 'collate "C"'} not null, "sheetCents" bigint not null,
      "withoutEntryCents" bigint not null, primary key ("schoolKey", date))
      ${sqlite ? 'without rowid' : ''}`,
    // Release 0.1.0 told secretaries to enter offerings by hand, so its sheets count as recorded.
    `insert into "offeringDays" select "schoolKey", date, sum("offeringCents"), sum("offeringCents")
      from sheets where "deletedIn" is null and "offeringCents" > 0 group by "schoolKey", date`,
    ...trigger('insert', offeringOf('new')),
    ...trigger('update', `${offeringOf('new')} - ${offeringOf('old')}`),

    `alter table "financeEntries" add column "offeringDate" text ${sqlite ? '' : 'collate "C"'}`,
    `create index finance_offerings on "financeEntries" ("schoolKey", "offeringDate", type, "amountCents")
      where "offeringDate" is not null`,
    `create index finance_totals on "financeEntries" ("schoolKey", type, category, date, "amountCents")`,

    'alter table memberships add column "announcementsSeenIn" bigint not null default 0',
    // What was sent before the upgrade is not news.
    `update memberships set "announcementsSeenIn" =
      (select revision from schools where schools.key = "schoolKey")`,
    `create index announcements_feed on announcements ("schoolKey", "sendAt", key)
      where "sentIn" is not null`,
  ];
}
