import { expect } from '@playwright/test';
import { button, card, field, text, today } from '../../support/screen';
import { dialogCloses, named, NEW_RECORD, save, types } from './steps';

const AMOUNT = 'Amount ($)';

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

const give = (klass, offeringCents) =>
  klass.save(today(), { offeringCents, updatedAt: new Date().toISOString() });

const offerings = {
  ...entries,
  file: 'screens/Finance/Offerings.tsx',
  route: 'recordOfferings',
  async arrange(school) {
    const klass = await school.addClass('Juniors');
    await give(klass, 1250);
    return { klass };
  },
  ends: (page) => expect(text(page, 'Sheet offerings to record')).toBeHidden(),
};

export const FINANCE_ROWS = [
  {
    ...offerings,
    name: "Record a day's offerings",
    control: named(/^Record, /),
    saved: [[1250, null]],
    colleague: {
      acts: ({ klass }) => give(klass, 1300),
      says: /^This day's offerings have just changed/,
      saved: [],
    },
  },
  {
    ...offerings,
    name: "Mark a day's offerings as recorded",
    control: named(/^Mark as recorded, /),
    asks: 'Mark as recorded',
    warns: 'No entry is added',
    stored: async (world) => [
      ...(await world.secretary.listUnrecordedOfferings()).items,
      ...(await entries.stored(world)),
    ],
    saved: [],
    colleague: {
      acts: ({ secretary }) =>
        secretary.recordOfferings({ body: { date: today(), sheetCents: 1250, recordedCents: 0 } }),
      says: /were already recorded$/,
      saved: [[1250, null]],
    },
  },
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
      clash: /Amount \(\$\)\s+Saved: 9.00\s+Yours: 15.00/,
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
