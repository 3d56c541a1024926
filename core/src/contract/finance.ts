import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { SECRETARY } from '../rules/rights';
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
  /** The author's membership. */
  createdBy: id,
  authorName,
});
export type FinanceEntry = z.output<typeof financeEntry>;

export const financeRoutes = {
  listFinance: {
    method: 'GET',
    path: '/finance',
    summary: 'Entries, latest first',
    who: SECRETARY,
    query: z.object({ from: day.optional(), to: day.optional(), ...paging }),
    answer: pageOf(financeEntry),
  },
  getFinanceSummary: {
    method: 'GET',
    path: '/finance/summary',
    summary: "A period's totals, and the balance carried from the first entry to its end",
    who: SECRETARY,
    query: period,
    answer: z.object({
      incomeCents: z.int(),
      expenseCents: z.int(),
      balanceCents: z.int(),
      runningBalanceCents: z.int(),
      /** Typed on attendance sheets. It is no part of the other totals. */
      sheetOfferingCents: z.int(),
    }),
  },
  createFinanceEntry: {
    method: 'POST',
    path: '/finance',
    summary: 'Adds an income or an expense, once for each id',
    who: SECRETARY,
    body: financeForm.extend({ id: id.optional() }),
    answer: financeEntry,
  },
  updateFinanceEntry: {
    method: 'PATCH',
    path: '/finance/:id',
    summary: 'Corrects an entry',
    who: SECRETARY,
    params: byId,
    body: editOf(financeForm),
    answer: financeEntry,
  },
  deleteFinanceEntry: {
    method: 'DELETE',
    path: '/finance/:id',
    summary: 'Deletes an entry',
    who: SECRETARY,
    params: byId,
    answer: done,
  },
} as const satisfies RouteTable;
