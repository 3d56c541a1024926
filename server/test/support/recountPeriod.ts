import { addDays } from '@sunday-school/core';
import { expect } from 'vitest';

const NAMES = ['A', 'B'];

const peopleIn = (list) => new Set(list.map(({ person }) => person));

function tally(lines) {
  const present = lines.filter((line) => line.present).length;
  return { present, expected: lines.length, rate: present / (lines.length || 1) };
}

/** Holds both reports to the paper school, over a day, a week and several stretches. */
export async function checkPeriods({ paper, secretary, classIds, today }) {
  for (const offsets of [
    [0, 0],
    [-7, -1],
    [-92, 99],
  ]) {
    const [from, to] = offsets.map((days) => addDays(today, days));
    const within = ({ date }) => from <= date && date <= to;
    const [lines, sheets] = [paper.lines().filter(within), paper.sheets().filter(within)];
    const enrolled = paper.enrolled(from, to);
    const columns = (which) => {
      const sum = (figure) => sheets.filter(which).reduce((all, sheet) => all + sheet[figure], 0);
      return {
        ...tally(lines.filter(which)),
        enrolled: peopleIn(enrolled.filter(which)).size,
        visitors: sum('visitors'),
        bibles: sum('bibles'),
        offeringCents: sum('offeringCents'),
      };
    };
    const report = (by) => secretary.getAttendanceReport({ query: { from, to, by } });
    expect(await report('class')).toEqual({
      rows: classIds.map((id, at) => ({
        id,
        name: NAMES[at],
        ...columns(({ klass }) => klass === id),
      })),
      ...columns(() => true),
      peoplePresent: peopleIn(lines.filter(({ present }) => present)).size,
    });

    const places = [...lines, ...enrolled];
    const { rows, ...whole } = await report('student');
    expect(whole).toEqual(tally(lines));
    expect(rows.map(({ id }) => id).sort()).toEqual([...peopleIn(places)].sort());
    expect(rows).toMatchObject(
      rows.map(({ id }) => ({
        ...tally(lines.filter(({ person }) => person === id)),
        classNames: NAMES.filter((_, at) =>
          places.some(({ klass, person }) => person === id && klass === classIds[at]),
        ),
      })),
    );
  }
}
