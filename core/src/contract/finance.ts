import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { SECRETARY } from '../rules/rights';
import { addresses } from './addresses';
import {
  authorName,
  byId,
  day,
  done,
  editOf,
  id,
  line,
  optional,
  pageOf,
  paging,
  period,
} from './fields';
import type { RouteTable } from './route';

export const ENTRY_TYPES = ['income', 'expense'] as const;
export const ENTRY_CATEGORIES = [
  'offering',
  'collection',
  'donation',
  'material',
  'event',
  'other',
] as const;

export const financeForm = z.object({
  type: z.enum(ENTRY_TYPES),
  category: z.enum(ENTRY_CATEGORIES),
  amountCents: z.int().min(1).max(LIMITS.amountCents),
  date: day,
  note: optional(line(1, 500)),
});

const financeEntry = financeForm.extend({
  id,
  schoolId: id,
  note: z.string().nullable(),
  /** The day whose sheets' offerings it records; null for an entry that was typed in. */
  offeringDate: day.nullable(),
  /** The author's membership. */
  createdBy: id,
  authorName,
});
export type FinanceEntry = z.output<typeof financeEntry>;

const statementLine = financeEntry.extend({
  /** Counted from the school's first entry, whatever the period or the page. */
  balanceAfterCents: z.int(),
});
export type StatementLine = z.output<typeof statementLine>;

const financeSummary = z.object({
  openingBalanceCents: z.int(),
  incomeCents: z.int(),
  expenseCents: z.int(),
  balanceCents: z.int(),
  runningBalanceCents: z.int(),
  /** Those that have entries, income first. */
  byCategory: z.array(
    financeForm.pick({ type: true, category: true }).extend({ amountCents: z.int() }),
  ),
  /** Typed on attendance sheets, whether recorded or not. */
  sheetOfferingCents: z.int(),
});
export type FinanceSummary = z.output<typeof financeSummary>;

const offeringDay = z.object({
  date: day,
  sheetCents: z.int().min(0),
  /** What its entries hold now, with what counts as recorded without one. */
  recordedCents: z.int(),
  /** Offering income of that date that was typed in. */
  byHandCents: z.int(),
  /** How much of what is left to record may be that same money. */
  overlapCents: z.int(),
});
export type OfferingDay = z.output<typeof offeringDay>;

/** The amounts are those that the secretary saw. Where the day has changed since, the answer is 409. */
const offeringRecording = offeringDay.omit({ byHandCents: true, overlapCents: true }).extend({
  id: id.optional(),
  /** Adds no entry, and counts this much of the difference as recorded: it is in the books already. */
  withoutEntryCents: z.int().optional(),
});
export type OfferingRecording = z.output<typeof offeringRecording>;

export const financeRoutes = {
  listFinance: {
    ...addresses.listFinance,
    summary: 'Entries, latest first, each with the balance after it',
    who: SECRETARY,
    query: z.object({ from: day.optional(), to: day.optional(), ...paging }),
    answer: pageOf(statementLine),
  },
  getFinanceSummary: {
    ...addresses.getFinanceSummary,
    summary: "A period's totals, and the balance carried from the first entry to its end",
    who: SECRETARY,
    query: period,
    answer: financeSummary,
  },
  listUnrecordedOfferings: {
    ...addresses.listUnrecordedOfferings,
    summary: "Days whose sheets' offerings differ from what is recorded, latest first",
    who: SECRETARY,
    query: z.object(paging),
    answer: pageOf(offeringDay),
  },
  recordOfferings: {
    ...addresses.recordOfferings,
    summary: "Records what is left of a day's offerings: as income or, if they fell, as an expense",
    who: SECRETARY,
    body: offeringRecording,
    answer: z.object({
      /** What this request recorded. It is 0 for a repeat, and where a colleague came first. */
      differenceCents: z.int(),
      /** What is still to record of that day. */
      restCents: z.int(),
    }),
  },
  createFinanceEntry: {
    ...addresses.createFinanceEntry,
    summary: 'Adds an income or an expense, once for each id',
    who: SECRETARY,
    body: financeForm.extend({ id: id.optional() }),
    answer: financeEntry,
  },
  updateFinanceEntry: {
    ...addresses.updateFinanceEntry,
    summary: 'Corrects an entry',
    who: SECRETARY,
    params: byId,
    body: editOf(financeForm),
    answer: financeEntry,
  },
  deleteFinanceEntry: {
    ...addresses.deleteFinanceEntry,
    summary: 'Deletes an entry',
    who: SECRETARY,
    params: byId,
    answer: done,
  },
} as const satisfies RouteTable;
