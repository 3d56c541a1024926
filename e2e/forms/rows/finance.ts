import { button, card, field, today } from '../../support/screen';
import { dialogCloses, named, NEW_RECORD, save, types } from './steps';

const AMOUNT = 'Amount (USD)';

const entries = {
  file: 'screens/Finance/EntryDialog.tsx',
  path: () => '/finance',
  ends: dialogCloses,
  stored: async ({ secretary }) =>
    (await secretary.listFinance()).items.map(({ amountCents, note }) => [amountCents, note]),
};

const arrange = async ({ secretary }) => ({
  entry: await secretary.createFinanceEntry({
    body: { type: 'income', category: 'donation', amountCents: 1000, date: today() },
  }),
});

export const FINANCE_ROWS = [
  {
    ...entries,
    name: 'Add entry',
    route: 'createFinanceEntry',
    async fill(page) {
      await button(page, 'Add entry').first().click();
      await field(page, AMOUNT).fill('15.00');
    },
    leave: 'Cancel',
    control: save,
    saved: [[1500, null]],
    retry: { correct: types(AMOUNT, '150.00'), saved: [[15000, null]] },
    colleague: NEW_RECORD,
  },
  {
    ...entries,
    name: 'Edit entry',
    route: 'updateFinanceEntry',
    arrange,
    async fill(page) {
      await card(page, 'Donation').click();
      await field(page, AMOUNT).fill('15.00');
    },
    leave: 'Cancel',
    control: save,
    saved: [[1500, null]],
    // Going back to the first value is a change too, since the lost save is stored.
    retry: { correct: types(AMOUNT, '10.00'), saved: [[1000, null]] },
    colleague: {
      acts: ({ secretary, entry }) =>
        secretary.updateFinanceEntry({ params: entry, body: { amountCents: 900, note: 'Cash' } }),
      clash: /Amount \(USD\)\s+Saved: 9.00\s+Yours: 15.00/,
      saved: [[1500, 'Cash']],
    },
  },
  {
    ...entries,
    name: 'Delete entry',
    route: 'deleteFinanceEntry',
    arrange,
    fill: (page) => card(page, 'Donation').click(),
    control: named('Delete'),
    asks: 'Delete',
    saved: [],
    colleague: { acts: ({ secretary, entry }) => secretary.deleteFinanceEntry({ params: entry }) },
  },
];
