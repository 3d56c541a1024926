import type { ColumnKind } from '@sunday-school/core';
import { meaningOf, type Meaning } from './headers';
import { shown, type Row } from './rows';
import { isBlank, visible } from './values';

export interface Column {
  position: number;
  header: string;
  meaning: Meaning | undefined;
  /** Its first values, without the blank ones. */
  values: string[];
  kind: ColumnKind;
}

const MOST_VALUES = 200;

/** The columns of a tab, none of them read yet. */
export function columnsOf(header: Row | undefined, body: Row[]): Column[] {
  const width = [...body, ...(header ? [header] : [])].reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    0,
  );
  return Array.from({ length: width }, (_, position) => {
    const values: string[] = [];
    for (const { cells } of body) {
      const cell = cells[position] && visible(shown(cells[position]));
      if (cell && !isBlank(cell) && values.push(cell) === MOST_VALUES) break;
    }
    const text = shown(header?.cells[position] ?? '');
    return { position, header: text, meaning: meaningOf(text), values, kind: 'unread' };
  });
}

export const ofKind = (columns: Column[], ...kinds: ColumnKind[]): Column[] =>
  columns.filter(({ kind }) => kinds.includes(kind));
