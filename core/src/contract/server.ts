import { z } from 'zod';
import { addresses } from './addresses';
import { TROUBLES } from './constants';
import type { RouteTable } from './route';

/** Empty until the database is first restored, and new after each restore. */
export const epoch = z.string().max(40);

export const serverRoutes = {
  health: {
    ...addresses.health,
    summary:
      'Whether the server and its database answer, which levels of app it serves, and its troubles',
    who: 'anyone',
    answer: z.object({
      status: z.literal('ok'),
      epoch,
      apiLevels: z.object({ oldest: z.int(), newest: z.int() }),
      troubles: z.array(z.enum(TROUBLES)).optional().describe('Left out while all is well'),
      operatorContact: z.string().optional().describe('Whom to tell of the troubles'),
    }),
  },
  getOpenApi: {
    ...addresses.getOpenApi,
    summary: 'This document',
    who: 'anyone',
    answer: z.unknown(),
  },
  showPrivacyPage: {
    ...addresses.showPrivacyPage,
    summary: 'What is stored, who sees it, for how long, and how to delete it',
    who: 'anyone',
    query: z.object({ lang: z.string().max(35).optional() }),
    answer: z.string(),
  },
} as const satisfies RouteTable;
