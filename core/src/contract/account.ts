import { z } from 'zod';
import { displayName, user } from './auth';
import { byId, done, id, instant, was } from './fields';
import type { RouteTable } from './route';

export const profileForm = z.object({ displayName });

/** How long the secretary has to say that a deleted account was linked to the wrong person. */
export const ERASURE_DAYS = 7;

export const accountRoutes = {
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Changes the caller's name",
    who: 'account',
    body: profileForm.extend({ was }),
    answer: user,
  },
  previewDeletion: {
    method: 'GET',
    path: '/deletion-requests/preview',
    summary: "The schools that hold a person whom the caller's account is or was linked to",
    who: 'account',
    answer: z.object({ schoolNames: z.array(z.string()) }),
  },
  requestDeletion: {
    method: 'POST',
    path: '/deletion-requests',
    summary: `Erases the caller's account now and, with erasePerson, the details of the person linked to it after ${ERASURE_DAYS} days. A school's only member must send eraseSchool.`,
    who: 'account',
    body: z
      .object({ eraseSchool: z.boolean().optional(), erasePerson: z.boolean().optional() })
      .nullish(),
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
