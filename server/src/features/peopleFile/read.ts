import { fold, type DateOrder, type Day, type Language } from '@sunday-school/core';
import type { TabChoice, TabReading } from '@sunday-school/core';
import { Refusal } from '../../support/refusal';
import { speaker } from '../../support/words';
import { findHeader } from './columns';
import { readEntries } from './entries';
import { readTable } from './table';

export { classKey } from './classNames';

/** A row of a file, read as a person. */
export interface Entry {
  tab: number;
  line: number;
  fullName: string;
  birthDate: Day | null;
  phone: string | null;
  classNames: string[];
  sourceId: string;
  archived: boolean;
  isProblem: boolean;
  notes: string[];
}

export interface FileReading {
  tabs: TabReading[];
  entries: Entry[];
  ambiguousDate: string | null;
}

export async function readPeopleFile(
  bytes: Buffer,
  _choices: Record<string, TabChoice>,
  reading: { order?: DateOrder; today: Day; language: Language; knownClasses: string[] },
): Promise<FileReading> {
  const rows = await readTable(bytes);
  const header = findHeader(rows);
  const tabOf = (rowCount: number): TabReading => ({
    name: '',
    isRead: true,
    rowCount,
    headerLine: rows[header?.index ?? -1]?.line ?? null,
    columns: header?.cells.map((text) => ({ header: text, samples: [], kind: 'unread' })) ?? [],
    question: null,
    nameIsClass: false,
    headings: [],
  });
  try {
    const entries = readEntries(rows, {
      order: reading.order,
      today: reading.today,
      say: speaker(reading.language),
      knownClasses: new Set(reading.knownClasses.map(fold)),
    }).entries.map(({ status, ...entry }) => ({
      ...entry,
      tab: 0,
      isProblem: status === 'problem',
    }));
    return { tabs: [tabOf(entries.length)], entries, ambiguousDate: null };
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== 'ambiguous_dates') throw error;
    return { tabs: [tabOf(0)], entries: [], ambiguousDate: String(error.values.value) };
  }
}
