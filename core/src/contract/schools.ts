import { z } from 'zod';
import { isTimeZone } from '../rules/dates';
import { LEADERS, ROLES, SECRETARY } from '../rules/rights';
import { problem } from '../text/problems';
import { addresses } from './addresses';
import { newPassword, user } from './auth';
import { byId, editOf, id, instant, line, pageOf, paging } from './fields';
import { membership } from './members';
import type { RouteTable } from './route';
import { epoch } from './server';

export const school = z.object({
  id,
  name: z.string(),
  city: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  createdAt: instant,
  /** Sent to secretaries and coordinators only. */
  joinCode: z.string().optional(),
});
export type School = z.output<typeof school>;

export const schoolForm = z.object({
  name: line(3, 80),
  city: line(1, 80),
  timeZone: z.string().trim().max(64).refine(isTimeZone, problem('timeZone')).optional(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => /^[A-Z]{3}$/.test(code), problem('currency'))
    .optional(),
});

export const newSchoolForm = schoolForm.extend({
  /** Where `needsNewPassword`. */
  newPassword: newPassword.optional(),
});

export const me = z.object({
  user,
  epoch,
  membership: membership.nullable(),
  /** Someone who is not an active member gets the name and the city alone. */
  school: z.union([school, school.pick({ name: true, city: true })]).nullable(),
  /** For someone free to choose a school: one school's link has been used on the account. */
  needsNewPassword: z.boolean().optional(),
  /** For the same: a new school takes the operator's link, and this is whom to ask. */
  needsSchoolLink: z.object({ contact: z.string().nullable() }).optional(),
});
export type Me = z.output<typeof me>;

export const schoolRoutes = {
  getMe: {
    ...addresses.getMe,
    summary: "The caller's account, latest membership and school",
    who: 'account',
    answer: me,
  },
  listSchools: {
    ...addresses.listSchools,
    summary: "The caller's school, as a list of one",
    who: ROLES,
    query: z.object(paging),
    answer: pageOf(school),
  },
  getFirstSteps: {
    ...addresses.getFirstSteps,
    summary: 'Which of the steps that set a school up have been taken',
    who: LEADERS,
    answer: z.object({
      /** Someone is listed who did not come with an account. */
      people: z.boolean(),
      classes: z.boolean(),
      /** Someone has asked to join. */
      invitation: z.boolean(),
      roll: z.boolean(),
    }),
  },
  createSchool: {
    ...addresses.createSchool,
    summary: 'Creates a school, with the caller as its secretary, once for each id',
    who: 'account',
    body: newSchoolForm.extend({ id: id.optional(), link: line(1, 200).optional() }),
    answer: school,
  },
  updateSchool: {
    ...addresses.updateSchool,
    summary: "Changes the school's name, city, time zone or currency",
    who: SECRETARY,
    params: byId,
    body: editOf(schoolForm),
    answer: school,
  },
  replaceJoinCode: {
    ...addresses.replaceJoinCode,
    summary: 'Replaces the join code. The old one stops working; waiting requests stay.',
    who: SECRETARY,
    params: byId,
    answer: school,
  },
} as const satisfies RouteTable;
