/** What an entry, or a total of entries, does to the balance. */
export const signedCents = (entry: { type: 'income' | 'expense'; amountCents: number }): number =>
  entry.type === 'income' ? entry.amountCents : -entry.amountCents;
