import { groupBy, type Disagreement, type Register, type Sheet } from '@sunday-school/core';
import type { Output } from '../api/client';
import type { Kept } from './kept';

/* The answers that release 0.1.0 kept, in today's shapes. All of its sheets are taken. */

type HeldSheet = Register['sheets'][number];
type FirstRegister = Omit<Register, 'lessons' | 'sheets'> & {
  sheets: Omit<HeldSheet, 'takenAt' | 'absent'>[];
};
type FirstSheet = Pick<Sheet, 'classId' | 'date' | 'revision' | 'deleted' | 'students'> & {
  session: Pick<HeldSheet, 'visitors' | 'bibles' | 'offeringCents'> | null;
  disagreements: Omit<Disagreement, 'unticked'>[];
};
type DaySheets = Output<'getDaySheets'>;

/** No server has it, so the register is fetched anew at the first chance. */
const NO_VERSION = -1;

/** That release kept each sheet that was opened beside its register. Here they become one. */
function carryRegister(register: FirstRegister, opened: FirstSheet[]): Register {
  const sheets = new Map(register.sheets.map((sheet) => [sheet.date, sheet]));
  for (const { date, revision, deleted, session, students, disagreements } of opened) {
    if (revision < (sheets.get(date)?.revision ?? 1)) continue;
    const came = new Set(students.flatMap(({ personId, present }) => (present ? [personId] : [])));
    const { visitors = 0, bibles = 0, offeringCents = 0 } = session ?? {};
    sheets.set(date, {
      ...{ date, revision, deleted, visitors, bibles, offeringCents },
      present: register.students.flatMap(({ personId }, at) => (came.has(personId) ? [at] : [])),
      disagreements: disagreements.map((one) => ({ ...one, unticked: false })),
    });
  }
  return {
    ...register,
    version: NO_VERSION,
    lessons: [],
    sheets: [...sheets.values()]
      .sort((a, b) => (a.date < b.date ? 1 : -1))
      .map((sheet) => ({ ...sheet, takenAt: 0, absent: [] })),
  };
}

/** Given all that is stored in that format, gives how to carry over each. One that is damaged is dropped. */
export function fromFirstFormat(all: Kept[]): (kept: Kept) => Kept | undefined {
  const opened = groupBy(
    all.flatMap(({ key, data }) => (key[0] === 'getSheet' ? [data as FirstSheet] : [])),
    ({ classId }) => classId,
  );
  function carry({ key: [name], data }: Kept): unknown {
    if (name === 'register') {
      const register = data as FirstRegister;
      return carryRegister(register, opened.get(register.classId) ?? []);
    }
    if (name !== 'getDaySheets') return data;
    const day = data as DaySheets;
    return { ...day, items: day.items.map((one) => ({ ...one, taken: true, flagged: false })) };
  }
  return (kept) => {
    try {
      return { ...kept, data: carry(kept) };
    } catch {
      return undefined;
    }
  };
}
