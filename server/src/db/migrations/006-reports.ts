import type { Engine } from '../connection';

export function reports(engine: Engine): string[] {
  return [
    'alter table observations add column contact integer not null default 0',
    'alter table enrollments add column "movedInOn" text',
    'alter table announcements add column "reminderFor" text',
    `create unique index one_reminder on announcements ("schoolKey", "reminderFor", "classKey")
      where "reminderFor" is not null`,
    // Reports read years of sheets from this alone. PostgreSQL's indexes cannot hold a long roll.
    ...(engine === 'sqlite'
      ? [
          `create index sheets_rolls on sheets ("schoolKey", date, "classKey", roll,
            visitors, bibles, "offeringCents", "takenAt", "deletedIn")
            where "deletedIn" is null`,
        ]
      : []),
  ];
}
