import {
  BOOK_MARKS,
  chunks,
  covers,
  pool,
  routes,
  SHEET_FIGURES,
  withRate,
  type Period,
  type RollBook,
  type SheetFigure,
  type Span,
  type Tally,
} from '@sunday-school/core';
import { ownClass } from '../../access/classes';
import type { Db } from '../../db/schema';
import { keyIn } from '../../db/sql';
import { yieldThread } from '../../support/thread';
import { readRoll } from '../rolls/packed';
import { loadStudents } from '../attendance/sheets';
import type { Feature } from '../feature';

const ROLLS_AT_ONCE = 30;
const [PRESENT, ABSENT] = [BOOK_MARKS.present.charCodeAt(0), BOOK_MARKS.absent.charCodeAt(0)];

type Line = Tally & { marks: Buffer };

function reaches(span: Span, { from, to }: Period): boolean {
  const first = span.since !== null && span.since > from ? span.since : from;
  return first <= to && covers(span, first);
}

async function readRollBook(db: Db, classKey: number, period: Period): Promise<RollBook> {
  const live = db.selectFrom('sheets').where('deletedIn', 'is', null).orderBy('date');
  const found = await live
    .select('key')
    .where('classKey', '=', classKey)
    .where('date', '>=', period.from)
    .where('date', '<=', period.to)
    .execute();
  const keys = found.map(({ key }) => key);
  const lines = new Map<number, Line>();
  const lineOf = (personKey: number): Line =>
    lines.get(personKey) ?? {
      present: 0,
      expected: 0,
      marks: Buffer.alloc(keys.length, BOOK_MARKS.notOnRoll),
    };

  const dates: RollBook['dates'] = [];
  for (const some of chunks(keys, ROLLS_AT_ONCE)) {
    const sheets = await live
      .select(['date', 'takenAt', 'roll', 'present', 'expected', ...SHEET_FIGURES])
      .where(keyIn('key', some))
      .execute();
    for (const { roll, takenAt, ...sheet } of sheets) {
      for (const [personKey, present] of readRoll(roll)) {
        const line = lineOf(personKey);
        line.marks[dates.length] = present ? PRESENT : ABSENT;
        line.present += Number(present);
        line.expected++;
        lines.set(personKey, line);
      }
      dates.push(withRate({ ...sheet, taken: takenAt !== null }));
      await yieldThread();
    }
  }

  const students = (await loadStudents(db, classKey))
    .filter(({ key, spans }) => lines.has(key) || spans.some((span) => reaches(span, period)))
    .map(({ key, personId, fullName, birthDate }) => {
      const line = lineOf(key);
      const marks = line.marks.toString('ascii', 0, dates.length);
      return withRate({ personId, fullName, birthDate, ...line, marks });
    });
  const sum = (figure: SheetFigure): number => dates.reduce((all, one) => all + one[figure], 0);
  return {
    dates,
    students,
    ...withRate(pool(dates)),
    visitors: sum('visitors'),
    bibles: sum('bibles'),
    offeringCents: sum('offeringCents'),
  };
}

export const rollBook: Feature = ({ serve, db }) => {
  serve(routes.getRollBook, async ({ caller, params, query }) =>
    readRollBook(db, (await ownClass(db, caller, params.id)).key, query),
  );
};
