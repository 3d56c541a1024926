import { guardCell, LIST_SEPARATOR } from '@sunday-school/core';
import { currentLanguage } from '../i18n';

/** A table as CSV for a spreadsheet in the user's language: texts stay text, and numbers add up. */
export function reportCsv(rows: readonly (readonly (string | number)[])[]): string {
  const language = currentLanguage();
  const numbers = new Intl.NumberFormat(language, { useGrouping: false });
  // Quoted throughout, so that a spreadsheet that splits at the other separator starts no new cell.
  const cell = (value: string | number): string =>
    `"${typeof value === 'number' ? numbers.format(value) : guardCell(value).replace(/"/g, '""')}"`;
  // Without the mark, Excel reads UTF-8 as the system's code page.
  return `\ufeff${rows.map((row) => `${row.map(cell).join(LIST_SEPARATOR[language])}\r\n`).join('')}`;
}
