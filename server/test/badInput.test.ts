import { LIMITS, routes } from '@sunday-school/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { furnishedSchool } from './support/everyRoute';
import { refusal, TODAY, useWorld } from './support/world';

const world = useWorld();

const AWKWARD = [
  ...[
    null,
    true,
    [],
    {},
    [[]],
    [null],
    '',
    ' ',
    '\0',
    'a\0b',
    '%',
    '_',
    '\\',
    "'; --",
    '{{x}}',
    '$t(term.appName)',
  ],
  ...[
    '😀',
    'x'.repeat(5_000),
    '__proto__',
    'constructor',
    -1,
    0,
    1.5,
    2 ** 31,
    2 ** 53 - 1,
    -(2 ** 53),
    1e308,
  ],
  ...[
    '0000-01-01',
    '1900-01-01',
    '2199-12-31',
    '9999-12-31',
    '2027-02-30',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[
    '0000-01-01T00:00:00+23:59',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    'W10',
    'WzFd',
    'WyJhIiwxZTMwXQ',
    'WyJhIiwzMDAwMDAwMDAwXQ',
  ],
];

/** The path of every value inside a request. */
const pathsIn = (value, path = []) =>
  value && typeof value === 'object'
    ? [path, ...Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]))]
    : [path];

const replaced = (value, [key, ...rest], by) =>
  key === undefined
    ? by
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value?.[key], rest, by),
      });

test.each(Object.keys(routes))('%s answers no generated input with a 5xx', async (name) => {
  const { callers, table } = await furnishedSchool(world);
  const [allowed, valid = {}] = table[name];
  const caller = callers[allowed[0] ?? 'signedOut'];
  const isText = (path) => path[0] !== 'body' || routes[name].consumes;
  const paths = [...pathsIn(valid), ['query', 'cursor'], ['query', 'limit']].filter(
    (path) => path.length > (isText(path) ? 1 : 0),
  );
  const generated = fc.sample(
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
    { seed: 7, numRuns: 15 },
  );
  for (const path of paths) {
    for (const value of [...AWKWARD, ...generated, ...(isText(path) ? [] : ['\ud800'])]) {
      const { status } = await caller.try(
        name,
        replaced(
          valid,
          path,
          isText(path)
            ? JSON.stringify(value).replace(/^"|"$/g, '').replace('\\u0000', '\0')
            : value,
        ),
      );
      if (status >= 500) expect.fail(`${path.join('.')} = ${JSON.stringify(value).slice(0, 60)}`);
    }
  }
  expect(paths.length).toBeGreaterThan(1);
});

test('bad input names each field, in the language asked for', async () => {
  const user = await world.signUp('Ana');
  const { status, body } = await user.try(
    'createSchool',
    { body: { name: 'ab' } },
    { 'accept-language': 'pt-BR,en;q=0.5' },
  );
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    name: 'Use pelo menos 3 caracteres',
    city: 'Este campo é obrigatório',
  });
  expect(body.message).toContain('name');
});

test('input past a limit is refused with the cause', async () => {
  const school = await world.school();
  const { secretary } = school;
  const params = { id: (await school.addClass('A')).id, date: TODAY };
  const marks = Array(LIMITS.marksPerSheet + 1).fill({ personId: params.id, present: true });
  expect(
    (await secretary.try('saveSheet', { params, body: { updatedAt: world.at(), marks } })).body
      .fields,
  ).toEqual({ marks: 'Give at most 5000' });
  expect(
    await secretary.try('createPerson', { body: { fullName: 'x'.repeat(LIMITS.bodyBytes) } }),
  ).toEqual(refusal(413, 'too_large'));
  const report = (to) => secretary.try('getDashboard', { query: { from: '2007-01-01', to } });
  expect((await report('2027-01-01')).status).toBe(200);
  expect((await report('2027-01-02')).body.fields).toEqual({ to: 'Choose 20 years or fewer' });
});

test.each([
  ['application/json', '{"name":'],
  ['application/json', '['.repeat(200_000) + ']'.repeat(200_000)],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/xml', '<a/>'],
])('an unreadable %s body gets a 400', async (type, body) => {
  const { token } = await world.signUp('Ana');
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  expect(
    (await world.app.inject({ method: 'POST', url: '/api/schools', headers, body })).statusCode,
  ).toBe(400);
});
