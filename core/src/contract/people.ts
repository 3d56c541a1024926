import { z } from 'zod';
import { MATCH_REASONS } from '../rules/matching';
import { ROLES, SECRETARY, STAFF } from '../rules/rights';
import { problem } from '../text/problems';
import { addresses } from './addresses';
import {
  byId,
  counts,
  day,
  flag,
  editOf,
  id,
  instant,
  line,
  optional,
  pageOf,
  paging,
} from './fields';
import type { RouteTable } from './route';

export const person = z.object({
  id,
  schoolId: id,
  fullName: z.string(),
  birthDate: day.nullable(),
  phone: z.string().nullable(),
  archived: z.boolean(),
  hasAccount: z.boolean(),
  /** The name is a stand-in, and the record is kept only so that its marks count. */
  erased: z.boolean(),
  /** When the details are to be erased, as their deleted account asked. Sent to secretaries only. */
  eraseAt: instant.nullable(),
});
export type Person = z.output<typeof person>;

/** Sent to secretaries only. */
const account = z.object({ membershipId: id, email: z.string(), role: z.enum(ROLES) }).nullable();

const listedPerson = person.extend({
  /** The classes that they are in or are about to begin, of those that the caller may see. */
  classNames: z.array(z.string()),
});
export type ListedPerson = z.output<typeof listedPerson>;

export const personMatch = person.extend({
  account,
  /** Their present classes, of those that the caller may see. */
  classNames: z.array(z.string()),
  reasons: z.array(z.enum(MATCH_REASONS)),
});
export type PersonMatch = z.output<typeof personMatch>;

export const classAttendance = z.object({
  classId: id,
  name: z.string(),
  enrolled: z.boolean(),
  ...counts,
  /** The latest marks, newest first. */
  recent: z.array(z.object({ date: day, present: z.boolean() })),
});
export type ClassAttendance = z.output<typeof classAttendance>;

export const personMark = z.object({
  date: day,
  classId: id,
  className: z.string(),
  present: z.boolean(),
});
export type PersonMark = z.output<typeof personMark>;

export const fullName = line(1, 120);
export const phoneNumber = line(1, 40).refine((phone) => /\d/.test(phone), problem('phone'));

export const personForm = z.object({
  fullName,
  birthDate: optional(day),
  phone: optional(phoneNumber),
});
export type PersonDetails = z.output<typeof personForm>;

const mergeTarget = z.object({ intoPersonId: id });

export const peopleRoutes = {
  listPeople: {
    ...addresses.listPeople,
    summary:
      'People by name, without the erased. With q, the closest first: names whose words start with those of q, then other spellings, familiar names, parts of words and typos.',
    who: STAFF,
    query: z.object({
      q: line(0, 120).optional(),
      archived: flag.default('false'),
      hasAccount: flag.optional(),
      /** Of the classes that the caller may see: for a teacher, their own. */
      inClass: flag.optional(),
      ...paging,
    }),
    answer: pageOf(listedPerson),
  },
  listErasures: {
    ...addresses.listErasures,
    summary: 'The people whose deleted account asked for their details to be erased, soonest first',
    who: SECRETARY,
    answer: pageOf(person),
  },
  listSimilarPeople: {
    ...addresses.listSimilarPeople,
    summary: 'The people whom a name may mean, likeliest first',
    who: STAFF,
    query: z.object({ name: fullName, birthDate: day.optional() }),
    answer: pageOf(personMatch),
  },
  getPerson: {
    ...addresses.getPerson,
    summary: "A person with their classes and attendance. A merged person's id gives the survivor.",
    who: STAFF,
    params: byId,
    answer: person.extend({
      account,
      classes: z.array(classAttendance),
    }),
  },
  listPersonMarks: {
    ...addresses.listPersonMarks,
    summary: "A person's mark on each roll of the caller's classes, newest first",
    who: STAFF,
    params: byId,
    query: z.object(paging),
    answer: pageOf(personMark),
  },
  createPerson: {
    ...addresses.createPerson,
    summary: 'Adds a person, once for each id',
    who: STAFF,
    body: personForm.extend({ id: id.optional(), archived: z.boolean().optional() }),
    answer: person,
  },
  updatePerson: {
    ...addresses.updatePerson,
    summary: 'Edits, archives or restores a person',
    who: STAFF,
    params: byId,
    body: editOf(personForm.extend({ archived: z.boolean() })),
    answer: person,
  },
  previewMerge: {
    ...addresses.previewMerge,
    summary: 'What merging this person into another would move',
    who: SECRETARY,
    params: byId,
    query: mergeTarget,
    answer: z.object({
      survivor: person,
      /** The merged person's details that differ from the survivor's, and would be lost. */
      dropped: person.pick({ birthDate: true, phone: true }),
      classNames: z.array(z.string()),
      presentMarks: z.int(),
      /** Sheets that count both people today, and would count one. */
      sharedSheets: z.int(),
      observations: z.int(),
      movesAccount: z.boolean(),
    }),
  },
  mergePeople: {
    ...addresses.mergePeople,
    summary: 'Moves all that is recorded of this person to another, and answers with that one',
    who: SECRETARY,
    params: byId,
    body: mergeTarget.extend({
      /** What the survivor is to have, in place of their own. */
      birthDate: day.optional(),
      phone: phoneNumber.optional(),
      /** Goes on although the erasure of either was asked for, which calls it off. */
      keepDetails: z.boolean().optional(),
    }),
    answer: person,
  },
  erasePerson: {
    ...addresses.erasePerson,
    summary: "Erases a person's name, birth date and phone, and archives them. Their marks count.",
    who: SECRETARY,
    params: byId,
    answer: person,
  },
  callOffErasure: {
    ...addresses.callOffErasure,
    summary: "Keeps a person's details: the account that asked to erase them was somebody else's",
    who: SECRETARY,
    params: byId,
    answer: person,
  },
} as const satisfies RouteTable;
