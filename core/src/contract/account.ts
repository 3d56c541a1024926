import { z } from 'zod';
import { displayName, user } from './auth';
import { id, instant } from './fields';
import type { RouteTable } from './route';

export const profileForm = z.object({ displayName });

export const accountRoutes = {
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Changes the caller's name",
    who: 'account',
    body: profileForm,
    answer: user,
  },
  requestDeletion: {
    method: 'POST',
    path: '/deletion-requests',
    summary: "Erases the caller's account now. A school's only member must send eraseSchool.",
    who: 'account',
    body: z.object({ eraseSchool: z.boolean().optional() }).nullish(),
    answer: z.object({ id, userId: id, requestedAt: instant, status: z.enum(['open', 'done']) }),
  },
} as const satisfies RouteTable;
