import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importsOf } from './support/importing';
import { TODAY, useWorld } from './support/world';

const world = useWorld();

const row = fc.tuple(
  fc.constantFrom('José Lima', 'Jose Lima', 'Josê Lima', 'Eva Reis', 'eva reis', 'Tom Obi'),
  fc.constantFrom('', '', '2015-01-20', '1980-05-30'),
  fc.constantFrom('', '', '555-0100', '555-0101'),
  fc.constantFrom('', 'A+', 'A-', 'Youth'),
  fc.constantFrom('', '', '', '7', '8'),
  fc.constantFrom('', '', '', '', 'yes'),
);
const edition = fc.record({
  rows: fc.array(row, { minLength: 1, maxLength: 7 }),
  picks: fc.array(fc.nat(3), { minLength: 7, maxLength: 7 }),
  details: fc.boolean(),
});

/** Answers each doubt in turn, as a user would. */
async function answered({ review }, file, { picks, details }) {
  const choices = { rows: {}, otherChanges: { details } };
  for (;;) {
    const preview = await review(file, choices);
    const open = preview.rows.find(({ doubt }) => doubt?.answer === null);
    if (!open) return { choices, preview };
    choices.rows[open.key] = open.doubt.candidates[picks[open.line - 2]]?.id ?? 'new';
  }
}

test('a commit stores its preview, and the same file again asks nothing and changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(edition, { minLength: 1, maxLength: 3 }), async (editions) => {
      const school = importsOf(await world.school());
      const state = async () => ({
        people: [...(await school.people()), ...(await school.people('true'))],
        rolls: await school.rolls(TODAY),
      });
      const detailsOf = ({ fullName, birthDate, phone }) => [fullName, birthDate, phone].join();
      for (const one of editions) {
        const file = ['Name,Birthdate,Phone,Class,Person ID,Archived', ...one.rows].join('\n');
        const before = await state();
        const { choices, preview } = await answered(school, file, one);
        expect(await school.accept(file, choices)).toEqual({ ...preview, committed: true });

        const after = await state();
        expect(after.people).toHaveLength(before.people.length + preview.counts.new);
        expect(Object.keys(after.rolls).sort()).toEqual(
          [...Object.keys(before.rolls), ...preview.newClasses].sort(),
        );
        const made = preview.rows.flatMap(({ changes = [] }) =>
          changes.filter(({ isMade }) => isMade),
        );
        for (const was of before.people) {
          const now = after.people.find(({ id }) => id === was.id);
          for (const field of ['fullName', 'birthDate', 'phone'].filter(
            (name) => now[name] !== was[name],
          ))
            expect(made).toContainEqual(expect.objectContaining({ field, to: now[field] }));
          expect(now.archived).toBe(was.archived);
        }

        const again = await school.commit(file);
        expect(again.body).toMatchObject({ counts: { new: 0, problem: 0 }, updated: 0 });
        const last = await state();
        expect([last.people.map(detailsOf), last.rolls]).toEqual([
          after.people.map(detailsOf),
          after.rolls,
        ]);
      }
    }),
    { seed: 13, numRuns: Number(process.env.RUNS ?? 40) },
  );
}, 60_000);
