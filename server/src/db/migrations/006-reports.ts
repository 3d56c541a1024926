export function reports(): string[] {
  return [
    'alter table observations add column contact integer not null default 0',
    'alter table enrollments add column "movedInOn" text',
    'alter table announcements add column "reminderFor" text',
    `create unique index one_reminder on announcements ("schoolKey", "reminderFor", "classKey")
      where "reminderFor" is not null`,
  ];
}
