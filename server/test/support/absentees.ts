import { expect } from 'vitest';

/** Holds the list of absentees to a plain recount of the paper school's rolls. */
export async function checkAbsentees({ paper, secretary, classIds, today }) {
  const [lines, enrolled] = [paper.lines(), paper.enrolled(today)];
  const dates = (person, present) =>
    lines
      .filter((line) => line.person === person && line.present === present)
      .map(({ date }) => date)
      .sort();
  for (const classId of [undefined, classIds[0]]) {
    const expected = {};
    for (const { person } of enrolled.filter(({ klass }) => !classId || klass === classId)) {
      const lastPresent = dates(person, true).at(-1) ?? null;
      const missed = new Set(dates(person, false).filter((date) => date > (lastPresent ?? '')));
      if (missed.size > 0) expected[person] = [missed.size, [...missed][0], lastPresent];
    }
    const { items } = await secretary.listAbsentees({
      query: { atLeast: 1, ...(classId && { classId }) },
    });
    const found = items.map((one) => [
      one.personId,
      [one.absences, one.absentSince, one.lastPresent],
    ]);
    expect(Object.fromEntries(found)).toEqual(expected);
    expect(items.map(({ absences }) => absences)).toEqual(
      Object.values(expected)
        .map(([run]) => run)
        .sort((a, b) => b - a),
    );
  }
}
