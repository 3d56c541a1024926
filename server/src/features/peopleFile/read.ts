import {
  LIMITS,
  type DateOrder,
  type Day,
  type Language,
  type TabChoice,
  type TabReading,
} from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import { speaker } from '../../support/words';
import { classKey } from './classNames';
import { ofKind } from './column';
import { readEntries, type Entry } from './entries';
import { NAME_KINDS } from './headers';
import { tooManyRows } from './rows';
import { readTables } from './table';
import { readTabs, type Tab } from './tabs';

export { classKey, type Entry };

export interface FileReading {
  tabs: TabReading[];
  entries: Entry[];
  /** A cell that reads two ways while no order is given. Such entries have no birth date. */
  ambiguousDate: string | null;
}

const SAMPLES = 3;

function describe({ name, isRead, nameIsClass, headings, ...tab }: Tab): TabReading {
  return {
    name,
    isRead,
    rowCount: tab.listings.length,
    headerLine: tab.header?.line ?? null,
    columns: tab.columns.map(({ header, values, kind }) => ({
      header,
      samples: [...new Set(values)].slice(0, SAMPLES),
      kind,
    })),
    question: [...new Set(tab.questions)].join(' ') || null,
    nameIsClass,
    headings,
  };
}

/**
 * Every row of a CSV, a pasted text or a workbook as a person, and how each tab was read.
 * It takes and gives plain data, and refuses only a file that is unreadable or past a limit.
 */
export async function readPeopleFile(
  bytes: Buffer,
  choices: Record<string, TabChoice>,
  {
    order,
    today,
    language,
    knownClasses,
    knownEnrolments = 0,
  }: {
    order?: DateOrder;
    today: Day;
    language: Language;
    knownClasses: string[];
    knownEnrolments?: number;
  },
): Promise<FileReading> {
  const say = speaker(language);
  const known = new Set(knownClasses.map(classKey));
  const tabs = readTabs(await readTables(bytes), choices, known, say);
  const read = tabs.filter(({ isRead }) => isRead);
  if (read.reduce((sum, { listings }) => sum + listings.length, 0) > LIMITS.peopleFileRows)
    throw tooManyRows();
  const limit = LIMITS.peopleFileEnrolments;
  // The plan counts exactly. This stops a file that is too large even if it names all that are stored.
  let room = limit + knownEnrolments;
  function counted(entry: Entry): Entry {
    if (!entry.isProblem && !entry.archived) room -= entry.classNames.length;
    if (room < 0) throw new Refusal('file_too_many_enrolments', { limit });
    return entry;
  }
  const reading = { order, today, say, known, counted, hasOtherTabs: read.length > 1 };
  const results = tabs.flatMap((tab, index) =>
    tab.isRead && ofKind(tab.columns, ...NAME_KINDS).length > 0
      ? readEntries(tab, index, reading)
      : [],
  );
  return {
    tabs: tabs.map(describe),
    entries: results.flatMap(({ entries }) => entries),
    ambiguousDate: results.find(({ ambiguousDate }) => ambiguousDate)?.ambiguousDate ?? null,
  };
}
