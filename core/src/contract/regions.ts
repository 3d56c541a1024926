import { z } from 'zod';
import { SECRETARY } from '../rules/rights';
import { addresses } from './addresses';
import type { RouteTable } from './route';

const regions = z.object({
  /** `offset` is how many minutes the zone is ahead of GMT today. */
  timeZones: z.array(z.object({ id: z.string(), name: z.string(), offset: z.int() })),
  currencies: z.array(z.object({ id: z.string(), name: z.string() })),
});
export type Regions = z.output<typeof regions>;

export const regionRoutes = {
  listRegions: {
    ...addresses.listRegions,
    summary:
      "The time zones and currencies that a school can choose, named in the caller's language",
    who: SECRETARY,
    answer: regions,
  },
} as const satisfies RouteTable;
