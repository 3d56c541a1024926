import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { routes } from '@sunday-school/core';
import { afterAll, expect, test } from 'vitest';
import { version } from '../../package.json';
import { issueSchoolLink } from '../../server/src/features/schools/admission';
import { PASSWORD, pkce } from '../../server/test/support/client';
import { furnishedSchool } from '../../server/test/support/everyRoute';
import { cleanUp, scratchFolder } from '../../server/test/support/process';
import { FIXTURES } from '../../server/test/support/releases';
import { createWorld, TODAY } from '../../server/test/support/world';
import { fillPhone } from './phone';

afterAll(cleanUp);

/** Their answers say nothing of what is stored. */
const NOT_RECORDED = /^(health|getOpenApi|listRegions|pollChanges|show\w+Page)$/;

/** Uses what the furnished school and the phone have not. */
async function fillOtherTables(world, { callers, table, classId: id }) {
  const { secretary, teacher, student, otherStudent } = callers;
  const { items } = await secretary.listEnrollments({ params: { id } });
  const personId = randomUUID();
  await teacher.saveSheet({
    params: { id, date: TODAY },
    body: {
      updatedAt: world.at(),
      baseRevision: 0,
      marks: [
        { personId: items[0].personId, present: false },
        { personId, present: true },
      ],
      newcomers: [{ personId, fullName: 'Nia' }],
      offeringCents: 1250,
    },
  });
  await secretary.recordOfferings({
    body: { id: randomUUID(), date: TODAY, sheetCents: 1250, recordedCents: 0 },
  });
  const file = btoa('Name,Birth date\nIvo Imported,2015-11-02');
  const { plan } = await secretary.reviewImport({ body: { file } });
  await secretary.reviewImport({ body: { file, commit: { id: randomUUID(), plan } } });
  await secretary.issuePasswordLink(table.issuePasswordLink[1]);
  await student.registerDevice(table.registerDevice[1]);
  await otherStudent.requestDeletion({ body: { erasePerson: true } });
  await issueSchoolLink(world.db, '', world.now);
  await world.anyone.try('submitSignInPage', {
    body: { ...pkce().form, email: teacher.user.email, password: PASSWORD },
  });
}

async function recordAnswers({ callers, table }) {
  const answers = [];
  for (const [name, [allowed, input]] of Object.entries(table)) {
    if (routes[name].method !== 'GET' || NOT_RECORDED.test(name)) continue;
    for (const role of ['secretary', 'student'].filter((one) => allowed.includes(one))) {
      const caller = callers[role];
      answers.push({ name, token: caller.token, input, answer: await caller[name](input) });
    }
  }
  return answers;
}

test(`writes the fixtures of ${version}`, async () => {
  const folder = join(FIXTURES, version);
  expect(existsSync(folder), `${version} has its fixtures. Raise the version first.`).toBe(false);
  const file = join(scratchFolder(), 'school.sqlite');
  const world = await createWorld({}, file);
  const school = await furnishedSchool(world);
  const phone = await fillPhone(world, school);
  await fillOtherTables(world, school);
  const answers = await recordAnswers(school);
  const empty = Object.entries(await world.backUp()).filter(([, rows]) => rows.length === 0);
  expect(empty, 'Every table needs a row').toEqual([]);
  await world.close();

  mkdirSync(folder);
  const write = (name, content) => writeFileSync(join(folder, name), content);
  write('school.sqlite.gz', gzipSync(readFileSync(file), { level: 9 }));
  write('answers.json', `[\n${answers.map((one) => JSON.stringify(one)).join(',\n')}\n]\n`);
  write('phone.json', `${JSON.stringify(phone, null, 2)}\n`);
});
