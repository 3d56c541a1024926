export function reports(): string[] {
  return ['alter table observations add column contact integer not null default 0'];
}
