export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Instants are kept as milliseconds and sent as RFC 3339. */
export function toInstant(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}
