import { guardCell, listSeparatorOf, type Day } from '@sunday-school/core';
import { currentLanguage } from '../i18n';

type Cell = string | number | { day: Day };

/** A table as CSV for a spreadsheet in the user's language: texts stay text, and numbers add up. */
export function reportCsv(rows: readonly (readonly Cell[])[]): string {
  const language = currentLanguage();
  const numbers = new Intl.NumberFormat(language, { useGrouping: false });
  function write(value: Cell): string {
    if (typeof value === 'string') return guardCell(value).replace(/"/g, '""');
    return typeof value === 'number' ? numbers.format(value) : value.day;
  }
  // Quoted throughout, so that a spreadsheet that splits at the other separator starts no new cell.
  const cell = (value: Cell): string => `"${write(value)}"`;
  // Without the mark, Excel reads UTF-8 as the system's code page.
  return `\ufeff${rows.map((row) => `${row.map(cell).join(listSeparatorOf(language))}\r\n`).join('')}`;
}
