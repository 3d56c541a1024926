import { z } from 'zod';
import { addresses } from './addresses';
import { displayName, user } from './auth';
import { ERASURE_DAYS } from './constants';
import { byId, done, id, instant, was } from './fields';
import type { RouteTable } from './route';

export const profileForm = z.object({ displayName });

export const accountRoutes = {
  updateProfile: {
    ...addresses.updateProfile,
    summary: "Changes the caller's name",
    who: 'account',
    body: profileForm.extend({ was }),
    answer: user,
  },
  previewDeletion: {
    ...addresses.previewDeletion,
    summary: "The schools that hold a person whom the caller's account is or was linked to",
    who: 'account',
    answer: z.object({ schoolNames: z.array(z.string()) }),
  },
  requestDeletion: {
    ...addresses.requestDeletion,
    summary: `Erases the caller's account now and, with erasePerson, the details of the person linked to it after ${ERASURE_DAYS} days. A school's only member must send eraseSchool.`,
    who: 'account',
    body: z
      .object({ eraseSchool: z.boolean().optional(), erasePerson: z.boolean().optional() })
      .nullish(),
    answer: z.object({ id, userId: id, requestedAt: instant, status: z.enum(['open', 'done']) }),
  },
  deleteSchool: {
    ...addresses.deleteSchool,
    summary: 'Erases a school at the request of its only member, whose account stays',
    // Whoever repeats the request has no school any more.
    who: 'account',
    params: byId,
    answer: done,
  },
} as const satisfies RouteTable;
