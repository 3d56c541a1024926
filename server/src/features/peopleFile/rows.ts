import { LIMITS } from '@sunday-school/core';
import { Refusal } from '../../support/refusal';

export interface Row {
  /** Its place in the file, from 1. */
  line: number;
  cells: string[];
}

/** A tab of a workbook, without its empty rows. A text is one tab without a name. */
export interface Table {
  name: string;
  rows: Row[];
}

export const HEADER_SEARCH_ROWS = 30;

export const tooManyRows = (): Refusal =>
  new Refusal('file_too_many_rows', {
    rows: LIMITS.peopleFileRows,
    columns: LIMITS.peopleFileColumns,
  });

/** Room for the header and a title above it. */
export const MOST_ROWS = LIMITS.peopleFileRows + HEADER_SEARCH_ROWS;

/** Counting empty rows too, since a list may have one after each person. */
export const LAST_ROW = 2 * MOST_ROWS;

/** A row of dashes or other marks alone is as good as empty. */
export const isFilled = ({ cells }: Row): boolean =>
  cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));

/** As much of a cell as a preview quotes, and as a guess looks at. */
export const SHOWN_LENGTH = 100;

export const shown = (cell: string): string => cell.slice(0, SHOWN_LENGTH).replace(/\s+/g, ' ');
