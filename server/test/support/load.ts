import { addDays } from '@sunday-school/core';
import { expect } from 'vitest';
import { httpClient, signUpAt } from './client';
import { foundSchool } from './school';

const CLASS_SIZE = 25;

/** A school at a running server, with a way to save many sheets and then audit them. */
export async function schoolUnderLoad(origin) {
  const school = await foundSchool((name) => signUpAt(origin, name));
  const klass = await school.addClass(
    'Juniors',
    Array.from({ length: CLASS_SIZE }, (_, n) => `Student ${n}`),
  );
  const at = (address) => httpClient(address, school.secretary.token);
  const marks = klass.students.map((personId) => ({ personId, present: true }));
  const attempts = [];

  /** Saves a new sheet, and says whether the server acknowledged it. */
  async function save(address) {
    const attempt = { params: { id: klass.id, date: addDays('1950-01-01', attempts.length) } };
    attempts.push(attempt);
    const body = { updatedAt: new Date().toISOString(), marks, visitors: 7 };
    const answer = await at(address)
      .try('saveSheet', { ...attempt, body })
      .catch(() => ({}));
    return (attempt.acknowledged = answer.status === 200);
  }

  /** Each acknowledged sheet is whole. Each of the others is whole, or not there at all. */
  async function audit(address) {
    const client = at(address);
    const unchecked = attempts.filter((attempt) => !attempt.checked);
    for (const attempt of unchecked) {
      const sheet = await client.getSheet(attempt);
      const history = (await client.listSheetHistory(attempt)).items;
      const stored = [
        sheet.students.filter((one) => one.present).length,
        sheet.session?.visitors,
        history[0]?.changes.length,
      ];
      expect(stored).toEqual(
        attempt.acknowledged || sheet.session
          ? [CLASS_SIZE, 7, CLASS_SIZE + 1]
          : [0, undefined, undefined],
      );
      attempt.checked = true;
    }
    return unchecked.filter((attempt) => attempt.acknowledged).length;
  }

  return { school, klass, at, save, audit };
}
