import { TRANSLATIONS, type Language } from './translations';

// A spreadsheet would run the first kind as a formula, and round the second or turn it into a date.
const NEEDS_GUARD = /^(?:'*[=+\-@\t\r＝＋－＠]|'*[\d./E-]+$)/;

/** Makes a spreadsheet keep a cell as text. */
export const guardCell = (cell: string): string => (NEEDS_GUARD.test(cell) ? `'${cell}` : cell);

export const unguardCell = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

/** Excel splits a CSV at its language's list separator. */
export const listSeparatorOf = (language: Language): string =>
  TRANSLATIONS[language].locale.listSeparator;
