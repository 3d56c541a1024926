import { expect } from 'vitest';

const tally = (lines) => ({
  present: lines.filter(({ present }) => present).length,
  expected: lines.length,
});

/** Holds each class's roll book to a paper school's lines. */
export async function checkRollBooks({ paper, secretary, classIds, today }) {
  const periods = [
    { from: '2020-01-01', to: '2035-01-01' },
    { from: today, to: today },
  ];
  for (const id of classIds) {
    for (const query of periods) {
      const isIn = ({ klass, date }) => klass === id && query.from <= date && date <= query.to;
      const lines = paper.lines().filter(isIn);
      const sheets = paper.sheets().filter(isIn);
      sheets.sort((a, b) => a.date.localeCompare(b.date));
      const sum = (figure) => sheets.reduce((total, sheet) => total + sheet[figure], 0);
      const book = await secretary.getRollBook({ params: { id }, query });
      const listed = book.students.map(({ personId }) => personId);
      expect(book).toMatchObject({
        ...tally(lines),
        ...{
          visitors: sum('visitors'),
          bibles: sum('bibles'),
          offeringCents: sum('offeringCents'),
        },
        dates: sheets.map(({ date, taken, visitors, bibles, offeringCents }) => ({
          ...{ date, taken, visitors, bibles, offeringCents },
          ...tally(lines.filter((line) => line.date === date)),
        })),
        students: [...new Set([...listed, ...lines.map(({ person }) => person)])].map(
          (personId) => {
            const own = lines.filter(({ person }) => person === personId);
            const marks = sheets
              .map(({ date }) => own.find((line) => line.date === date))
              .map((line) => (!line ? '-' : line.present ? 'P' : 'A'));
            return { personId, marks: marks.join(''), ...tally(own) };
          },
        ),
      });
    }
  }
}
