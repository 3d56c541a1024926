import { z } from 'zod';
import { displayName, user } from './auth';
import { byId, done, id, instant, was } from './fields';
import type { RouteTable } from './route';

export const profileForm = z.object({ displayName });

export const accountRoutes = {
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Changes the caller's name",
    who: 'account',
    body: profileForm.extend({ was }),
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
  deleteSchool: {
    method: 'DELETE',
    path: '/schools/:id',
    summary: 'Erases a school at the request of its only member, whose account stays',
    // Whoever repeats the request has no school any more.
    who: 'account',
    params: byId,
    answer: done,
  },
} as const satisfies RouteTable;
