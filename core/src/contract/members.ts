import { z } from 'zod';
import { MATCH_REASONS } from '../rules/matching';
import { REQUESTABLE_ROLES, ROLES, SECRETARY } from '../rules/rights';
import { problem } from '../text/problems';
import { addresses } from './addresses';
import { newPassword } from './auth';
import {
  authorName,
  byId,
  day,
  editOf,
  id,
  instant,
  line,
  optional,
  pageOf,
  paging,
  prose,
} from './fields';
import { personForm, personMatch } from './people';
import type { RouteTable } from './route';

const role = z.enum(ROLES);

const membershipStatus = z.enum(['pending', 'active', 'rejected', 'removed']);
export type MembershipStatus = z.output<typeof membershipStatus>;

export const membership = z.object({
  id,
  schoolId: id,
  /** Null, like the name and the e-mail, once the account is erased. */
  userId: id.nullable(),
  /** The name and the e-mail are as the applicant typed them; nobody has checked either. */
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  personId: id.nullable(),
  role,
  status: membershipStatus,
  rejectReason: z.string().nullable(),
  requestedAt: instant,
  birthDate: day.nullable(),
  note: z.string().nullable(),
});
export type Membership = z.output<typeof membership>;

const DECISION_KINDS = [
  'approved',
  'rejected',
  'cancelled',
  'roleChanged',
  'relinked',
  'removed',
  'left',
  'passwordLink',
  'merged',
  'erased',
  'erasureAsked',
  'erasureCalledOff',
] as const;

/** A membership as the secretary sees it. */
export const member = membership.extend({
  personName: z.string().nullable(),
  /** How the same account's previous request or membership in this school ended. */
  earlier: z
    .object({ kind: z.enum(DECISION_KINDS), reason: z.string().nullable(), at: instant })
    .nullable(),
});
export type MemberRecord = z.output<typeof member>;

const decision = z.object({
  id: z.string(),
  kind: z.enum(DECISION_KINDS),
  at: instant,
  by: authorName,
  /** A command or a restore did it, and no member. */
  byOperator: z.boolean().optional(),
  /** The member concerned or, for a merge, the person who was merged away. */
  subject: z.string().nullable(),
  role: role.nullable(),
  personName: z.string().nullable(),
  reason: z.string().nullable(),
});
export type Decision = z.output<typeof decision>;

/** No 0, 1, I, L or O, which look alike. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 6;

export const joinForm = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .refine((code) => code.length === JOIN_CODE_LENGTH && /^\w+$/.test(code), problem('joinCode')),
  role: z.enum(REQUESTABLE_ROLES),
  birthDate: optional(day),
  /** A line that helps the secretary recognise the applicant. */
  note: optional(line(1, 200)),
  /** After the refusal `new_password_needed`. */
  newPassword: newPassword.optional(),
});

export const rejectForm = z.object({ reason: prose(1, 500) });

const suggestions = z.object({
  items: z.array(personMatch),
  nextCursor: z.string().nullable(),
  /** What may be preselected, with all waiting requests in mind: a person's id, or a new person. */
  proposal: z.union([id, z.literal('new')]).nullable(),
  /** Other waiting requests that may be from the same person. */
  alike: z.array(
    z.object({
      membershipId: id,
      name: z.string(),
      email: z.string(),
      birthDate: day.nullable(),
      reasons: z.array(z.enum(MATCH_REASONS)),
    }),
  ),
  /** Marks the list of people that this answer was drawn from. */
  listedUpTo: z.int(),
});
export type Suggestions = z.output<typeof suggestions>;

const seen = z.object({
  listedUpTo: z.int32().min(0),
  /** People who were listed since, and are known to be somebody else. */
  personIds: z.array(id).max(500).optional(),
});
export type Seen = z.output<typeof seen>;

const linkConsents = z.object({
  /** Restores the person in the same step, if they are archived. */
  restore: z.boolean().optional(),
  /** Calls off the erasure of the person's details, if one is asked for. */
  keepDetails: z.boolean().optional(),
});
export type LinkConsents = z.output<typeof linkConsents>;

const relinkPreview = z.object({
  restores: z.boolean(),
  /** The person's classes, which become the account's. */
  classNames: z.array(z.string()),
  /** What the account submitted. It is dropped where the person has a submission already. */
  tests: z.array(
    z.object({
      title: z.string(),
      className: z.string(),
      fate: z.enum(['moved', 'movedOutsideClass', 'dropped']),
    }),
  ),
});
export type RelinkPreview = z.output<typeof relinkPreview>;

export const memberRoutes = {
  joinSchool: {
    ...addresses.joinSchool,
    summary: 'Asks to join a school; a repeat answers with the same membership',
    who: 'account',
    body: joinForm,
    answer: membership,
  },
  listMemberships: {
    ...addresses.listMemberships,
    summary: 'Requests, oldest first, or members by name. q searches names and e-mails.',
    who: SECRETARY,
    query: z.object({
      status: membershipStatus.optional(),
      role: role.optional(),
      q: line(0, 120).optional(),
      ...paging,
    }),
    answer: pageOf(member),
  },
  countMemberships: {
    ...addresses.countMemberships,
    summary: 'How many requests and members there are of each role',
    who: SECRETARY,
    answer: z.object({ pending: z.record(role, z.int()), active: z.record(role, z.int()) }),
  },
  listDecisions: {
    ...addresses.listDecisions,
    summary: 'Who decided what about members, newest first',
    who: SECRETARY,
    query: z.object(paging),
    answer: pageOf(decision),
  },
  getMembership: {
    ...addresses.getMembership,
    summary: 'One request or member',
    who: SECRETARY,
    params: byId,
    answer: member,
  },
  listSuggestions: {
    ...addresses.listSuggestions,
    summary: 'The people whom an applicant may be, likeliest first',
    who: SECRETARY,
    params: byId,
    answer: suggestions,
  },
  approveMembership: {
    ...addresses.approveMembership,
    summary: 'Admits an applicant with a role, linked to an existing or a new person',
    who: SECRETARY,
    params: byId,
    body: z
      .object({
        role,
        personId: id.optional(),
        newPerson: personForm.optional(),
        /** Enrols a student in these classes, or assigns staff to them. */
        classIds: z.array(id).max(100).optional(),
        /** The person's present membership, which is removed so that this one takes its place. */
        replacesMembershipId: id.optional(),
        /** From the suggestions. A new person is refused if somebody like them was listed since. */
        seen: seen.optional(),
        ...linkConsents.shape,
      })
      .refine(
        ({ personId, newPerson }) => !personId !== !newPerson,
        problem('required', { field: 'personId' }),
      ),
    answer: member,
  },
  rejectMembership: {
    ...addresses.rejectMembership,
    summary: 'Turns an applicant down, with a reason that they will see',
    who: SECRETARY,
    params: byId,
    body: rejectForm,
    answer: member,
  },
  previewRelink: {
    ...addresses.previewRelink,
    summary: 'What linking an active member to another person would change',
    who: SECRETARY,
    params: byId,
    query: z.object({ personId: id }),
    answer: relinkPreview,
  },
  updateMembership: {
    ...addresses.updateMembership,
    summary: "Changes an active member's role, or links them and their tests to another person",
    who: SECRETARY,
    params: byId,
    body: editOf(z.object({ role, personId: id })).extend(linkConsents.shape),
    answer: member,
  },
  endMembership: {
    ...addresses.endMembership,
    summary: "A secretary removes a member. On one's own: leaves, or cancels the request.",
    who: 'account',
    params: byId,
    answer: membership,
  },
  issuePasswordLink: {
    ...addresses.issuePasswordLink,
    summary: 'A link with which an active member sets a new password, once, within a day',
    who: SECRETARY,
    params: byId,
    answer: z.object({ url: z.string(), expiresAt: instant }),
  },
} as const satisfies RouteTable;
