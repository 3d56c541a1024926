import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold, indexNames, proposeLink } from '../src';

function proposeAll(waiting, listed) {
  const people = listed.map((one) => Object.assign(one, { nameKey: fold(one.name) }));
  const index = indexNames(people, ({ nameKey }) => nameKey);
  return waiting.map((one) => proposeLink(one, waiting, index, ({ isTaken }) => !isTaken));
}

const YEARS = { a: '2010-03-04', b: '1971-05-05' };
/** "Ana Lima/a" is Ana Lima, born on day a. */
const read = (text) => ({
  text,
  name: text.split('/')[0],
  birthDate: YEARS[text.split('/')[1]] ?? null,
});

test.each([
  [['ana souza'], ['Ana Souza', 'Ana Paula de Souza'], ['Ana Souza']],
  [['Silva, Ana Lima'], ['Ana Lima da Silva'], ['Ana Lima da Silva']],
  [['Ana Silva Lima'], ['Ana Lima Silva'], [undefined]],
  [['Daniela Costa'], ['Daniel Costa'], [undefined]],
  [['Carol Moura/a'], ['Ana Moura/a'], [undefined]],
  [['Ana Lima Rocha'], ['Ana Paula Lima'], [undefined]],
  [['Bob Reed'], ['Robert Reed'], [undefined]],
  [['Ana Lima/a'], ['Ana Lima/b'], [undefined]],
  [['Ana Lima'], ['Ana Lima/a', 'Ana Lima/b'], [undefined]],
  [['Ana Lima/a'], ['Ana Lima', 'Ana Lima/b'], [undefined]],
  [['Ana Lima/a'], ['Ana Lima/a', 'Ana Lima/b'], ['Ana Lima/a']],
  [['Renata Alves/a', 'renata alves/a'], [], [undefined, 'new']],
  [['Bob Reed', 'Robert Reed'], [], [undefined, 'new']],
  [['Daniel Costa/a', 'Daniela Costa/b'], [], ['new', 'new']],
  [['Tom Berg/a', 'Tom Berg/a'], ['Tom Berg'], [undefined, 'Tom Berg']],
  [['Tom Berg/a', 'Tom Berg'], ['Tom Berg/a'], ['Tom Berg/a', undefined]],
  [['Tom Berg/a', 'Tom Berg/b'], ['Tom Berg'], [undefined, undefined]],
  [['Tom Berg', 'Tom Berg'], ['Tom Berg'], [undefined, undefined]],
])('requests %j among %j are proposed %j', (waiting, listed, expected) => {
  const proposals = proposeAll(waiting.map(read), listed.map(read));
  expect(proposals.map((one) => one?.text ?? one)).toEqual(expected);
});

// Few names and few days, so that namesakes, siblings and twins are the rule.
const CALLED = { Daniel: 'Dan', Daniela: 'Dani', Robert: 'Bob', Maria: 'Mariazinha', José: 'Zé' };
const human = fc.record({
  first: fc.constantFrom(...Object.keys(CALLED)),
  last: fc.constantFrom('Costa', 'Silva', 'Reed'),
  day: fc.constantFrom('2010-03-04', '2012-07-08', '1971-05-05'),
  listing: fc.constantFrom('none', 'none', 'dated', 'undated', 'taken'),
  requests: fc.array(fc.record({ form: fc.nat(3), isDated: fc.boolean(), place: fc.nat(9) }), {
    maxLength: 3,
  }),
});
const batch = fc
  .uniqueArray(human, {
    maxLength: 9,
    size: 'max',
    selector: (one) => one.first + one.last + one.day,
  })
  .map((humans) => {
    const all = humans.map((who) => ({ ...who, name: `${who.first} ${who.last}` }));
    const listed = all
      .filter(({ listing }) => listing !== 'none')
      .map((who) => ({
        who,
        name: who.name,
        birthDate: who.listing === 'undated' ? null : who.day,
        isTaken: who.listing === 'taken',
      }));
    const waiting = all.flatMap((who) =>
      who.requests.map(({ form, isDated, place }) => ({
        who,
        place,
        isVeryName: form < 3,
        name: [
          who.name,
          fold(who.name),
          `${who.last}, ${who.first}`,
          `${CALLED[who.first]} ${who.last}`,
        ][form],
        birthDate: isDated ? who.day : null,
      })),
    );
    return { listed, waiting: waiting.sort((a, b) => a.place - b.place) };
  });

const agree = (a, b) => !a.birthDate || !b.birthDate || a.birthDate === b.birthDate;
const holds = (check) =>
  fc.assert(
    fc.property(batch, ({ listed, waiting }) =>
      check(waiting, listed, proposeAll(waiting, listed)),
    ),
    { seed: 27, numRuns: 250 },
  );

test('accepting every proposal links nobody to another person, and lists nobody twice', () => {
  holds((waiting, listed, proposals) => {
    const made = waiting.filter((_, n) => proposals[n] === 'new');
    const everyone = [...listed, ...made].map(({ who }) => who);
    expect(new Set(everyone).size).toBe(everyone.length);
    const linked = proposals.filter((one) => one?.who);
    expect(new Set(linked).size).toBe(linked.length);
    waiting.forEach((request, n) => {
      const person = proposals[n];
      if (!person?.who) return;
      expect(person.isTaken).toBe(false);
      // No rule can know an unlisted namesake for whom one of the two birth dates is missing.
      const isUnknowable =
        request.who.listing === 'none' &&
        request.who.name === person.name &&
        !(request.birthDate && person.birthDate);
      if (!isUnknowable) expect(person.who).toBe(request.who);
    });
  });
});

test("the only person of an applicant's very name, with no other birth date, is always proposed", () => {
  let cases = 0;
  holds((waiting, listed, proposals) => {
    for (const person of listed) {
      const claims = waiting.filter(
        (one) => one.isVeryName && one.who.name === person.name && agree(one, person),
      );
      const isOnly = listed.filter(({ name }) => name === person.name).length === 1;
      const isOneClaimant =
        claims.length === 1 ||
        (claims.length > 1 && claims.every((one) => one.birthDate === person.who.day));
      if (!isOnly || person.isTaken || !isOneClaimant) continue;
      expect(proposals[waiting.indexOf(claims.at(-1))]).toBe(person);
      cases++;
    }
  });
  expect(cases).toBeGreaterThan(100);
});
