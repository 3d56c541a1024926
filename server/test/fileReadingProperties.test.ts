import { classForm, COLUMN_KINDS, fullName, personForm, phoneNumber } from '@sunday-school/core';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { peopleCsv } from '../src/features/peopleFile/export';
import { classKey } from '../src/features/peopleFile/read';
import { read } from './support/reading';

const RUNS = { seed: 7, numRuns: 300 };
const AWKWARD = [
  'Total',
  'NA',
  'N/A',
  '=x',
  "'=x",
  '1. A',
  '- B',
  '123',
  '?',
  'Name',
  'Youth',
  'Inactive',
  '"',
  '"Q" R',
  'A, B; C',
  '|',
  'A | B',
  ' | ',
  '王小明',
  'مُحَمَّد',
  '\u200b',
  '5.5E+12',
  '555 0101 / 555 0102',
];
const text = fc.oneof(
  fc
    .array(fc.constantFrom(...AWKWARD), { minLength: 1, maxLength: 2 })
    .map((parts) => parts.join('')),
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.string(),
);
const accepted = (schema) => text.map((one) => schema.safeParse(one).data).filter(Boolean);
const birthDate = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2027-01-10'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('whatever the forms accept imports back from the export', async () => {
  const person = fc.record({
    id: fc.uuid(),
    fullName: accepted(fullName),
    birthDate: fc.option(birthDate),
    phone: fc.option(accepted(phoneNumber)),
    archived: fc.boolean(),
    classNames: fc.uniqueArray(accepted(classForm.shape.name), {
      selector: classKey,
      maxLength: 3,
    }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(person, { maxLength: 5 }),
      fc.constantFrom('en', 'pt'),
      fc.boolean(),
      async (people, language, isSameSchool) => {
        const knownClasses = isSameSchool ? people.flatMap(({ classNames }) => classNames) : [];
        const { entries, tab } = await read(peopleCsv(people, language), {}, { knownClasses });
        expect(entries).toMatchObject(
          people.map(({ id, ...rest }) => ({ ...rest, sourceId: id, isProblem: false, notes: [] })),
        );
        expect(tab.question).toBeNull();
      },
    ),
    RUNS,
  );
});

test('whatever the columns are said to hold, a row that is no problem passes the forms', async () => {
  const cell = fc.oneof(text, birthDate, fc.constantFrom('2031-01-01', '31/2/10', 'x'.repeat(130)));
  const rows = fc.array(fc.array(cell, { minLength: 4, maxLength: 4 }), { maxLength: 6 });
  const kinds = fc.array(fc.constantFrom(...COLUMN_KINDS), { minLength: 3, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(rows, kinds, async (cells, columns) => {
      const file = stringify([['Name', 'DOB', 'Phone', 'Class'], ...cells], {
        quoted: true,
        bom: true,
      });
      const { entries } = await read(
        file,
        { 0: { columns: ['fullName', ...columns] } },
        { order: 'dmy' },
      );
      for (const entry of entries.filter(({ isProblem }) => !isProblem)) {
        expect(entry).toMatchObject(personForm.parse(entry));
        expect((entry.birthDate ?? '') <= '2027-01-10').toBe(true);
        for (const name of entry.classNames) expect(classForm.shape.name.parse(name)).toBe(name);
      }
    }),
    RUNS,
  );
});
