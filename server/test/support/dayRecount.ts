import { addDays } from '@sunday-school/core';
import { expect } from 'vitest';
import { heldReport } from '../../../app/src/state/dayReport';
import { layOver } from '../../../app/src/state/overlay';

/** Fetches what a user's phone would hold. It gives that phone's report of a date, with entries that wait. */
export async function phoneOf(user, without = []) {
  const { items: classes } = await user.listClasses({ query: { archived: 'any' } });
  const ids = classes
    .filter((one) => !one.archived && !without.includes(one.id))
    .map(({ id }) => id);
  const { items } = await user.listRegisters({ query: { classIds: ids.join() } });
  const registerOf = (id) => items.find(({ classId }) => classId === id);
  return (date, entries = []) =>
    heldReport(layOver(registerOf, entries), classes, registerOf, date);
}

function countOnPaper(paper, which) {
  const [sheets, lines] = [paper.sheets().filter(which), paper.lines().filter(which)];
  const sum = (figure) =>
    sheets.length ? sheets.reduce((all, one) => all + one[figure], 0) : null;
  const came = lines.filter((line) => line.present);
  const [enrolled, present] = [lines, came].map(
    (some) => new Set(some.map((one) => one.person)).size,
  );
  const ifTaken = (count) => (sheets.some((sheet) => sheet.taken) ? count : null);
  return {
    enrolled: ifTaken(enrolled),
    present: ifTaken(present),
    absent: ifTaken(enrolled - present),
    attending: ifTaken(present + sum('visitors')),
    visitors: sum('visitors'),
    bibles: sum('bibles'),
    offeringCents: sum('offeringCents'),
    rate: lines.length ? came.length / lines.length : null,
  };
}

/** Holds each date's report, the server's and the phone's, to a count on paper. */
export async function checkDayReports({ paper, secretary, classIds, today }) {
  const onPhone = await phoneOf(secretary);
  for (const date of new Set([addDays(today, 1), ...paper.sheets().map((one) => one.date)])) {
    const { reminders, ...report } = await secretary.getDayReport({ params: { date } });
    const rows = classIds.map((id) => ({
      id,
      ...countOnPaper(paper, (one) => one.date === date && one.klass === id),
    }));
    const earlier = paper.sheets().filter((one) => one.taken && one.date < date);
    const before = earlier
      .map((one) => one.date)
      .sort()
      .at(-1);
    const leaders = ['rate', 'bibles', 'offeringCents', 'visitors'].flatMap((by) => {
      const best = rows.filter((row) => row[by] > 0 && !rows.some((other) => other[by] > row[by]));
      return best.length ? [{ by, value: best[0][by], classIds: best.map(({ id }) => id) }] : [];
    });
    expect(report).toMatchObject({
      classes: rows,
      totals: countOnPaper(paper, (one) => one.date === date),
      previous: before
        ? { date: before, ...countOnPaper(paper, (one) => one.date === before) }
        : null,
      leaders,
    });
    const held = onPhone(date);
    if (held.isWhole || date >= today) expect(held.report).toEqual(report);
  }
}
