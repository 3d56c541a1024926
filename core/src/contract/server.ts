import { z } from 'zod';
import type { RouteTable } from './route';

/** Rises when the app comes to need something that an earlier server lacks. 0.1.0 is level 1. */
export const API_LEVEL = 2;

/** Empty until the database is first restored, and new after each restore. */
export const epoch = z.string().max(40);

/** What can be wrong with a server's storage, the worst first. */
export const TROUBLES = ['damage', 'disk', 'backup', 'ledger'] as const;
export type Trouble = (typeof TROUBLES)[number];

export const serverRoutes = {
  health: {
    method: 'GET',
    path: '/health',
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
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    who: 'anyone',
    answer: z.unknown(),
  },
  showPrivacyPage: {
    method: 'GET',
    path: '/privacy',
    summary: 'What is stored, who sees it, for how long, and how to delete it',
    who: 'anyone',
    query: z.object({ lang: z.string().max(35).optional() }),
    answer: z.string(),
    produces: 'text/html',
  },
} as const satisfies RouteTable;
