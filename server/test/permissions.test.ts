import { routes } from '@sunday-school/core';
import { expect, test } from 'vitest';
import { furnishedSchool } from './support/everyRoute';
import { useWorld } from './support/world';

const world = useWorld();

/** These are refused for a reason other than permission: the state of the school, or a bad form. */
const MAY_FAIL = /Page$|^(requestDeletion|changePassword|createSchool|joinSchool)$/;

test.each(Object.keys(routes))('%s admits only whom the table names', async (name) => {
  let school = await furnishedSchool(world);
  expect(school.table, 'Add this route to the permission table').toHaveProperty(name);
  const [allowed] = school.table[name];

  for (const caller of Object.keys(school.callers).filter((one) => !allowed.includes(one))) {
    const { status, body } = await school.callers[caller].try(name, school.table[name][1]);
    const expected = caller === 'signedOut' || name === 'signIn' ? 401 : 403;
    expect([caller, status, Object.keys(body)]).toEqual([caller, expected, ['code', 'message']]);
  }
  for (const caller of allowed) {
    const { status, body } = await school.callers[caller].try(name, school.table[name][1]);
    expect(MAY_FAIL.test(name) ? [200, 400, 404, 409] : [200], `${caller}: ${body.code}`).toContain(
      status,
    );
    if (
      ['pending', 'rejected', 'removed', 'outsider', 'otherTeacher', 'otherStudent'].includes(
        caller,
      )
    ) {
      expect(JSON.stringify(body), caller).not.toMatch(new RegExp(`Class A|${school.classId}`));
    }
    // Later callers need again what this one has used up.
    if (routes[name].method === 'DELETE' || /^(addStudent)$/.test(name))
      school = await furnishedSchool(world);
  }
});
