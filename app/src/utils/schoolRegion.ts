import type { School } from '@sunday-school/core';

type Region = Partial<Pick<School, 'timeZone' | 'currency'>>;

let region: Region = {};

/** The time zone and currency of the signed-in user's school, by which times and amounts are worded. */
export const schoolRegion = (): Region => region;

export function setSchoolRegion({ timeZone, currency }: Region = {}): void {
  region = { timeZone, currency };
}
