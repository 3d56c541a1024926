import type { LessonTitle } from './lessons';

/* A list of lesson titles, as it is pasted from a magazine, a message or a spreadsheet. */

const INVISIBLE = /[\u200b\u200e\u200f\u2060]/g;
const EMPHASIS = /(^|\s)(\*\*|[*_])([^\s*_].*?)\2/g;
const EMOJI = /^(?:[\u2600-\u27bf\ud800-\udfff][\ufe0f\u200d]*)+\s+/;
/** As in a table of contents. */
const PAGE_NUMBER = /\s*(?:(?:\. ?){4,}|…{2,}\.*)\s*\d+$/;
const BULLET = /^(?:[-–—*+>•·◦▪■●○‣►➢✓\uf0a7\uf0b7]+\ufe0f?|o\t)\s*/;
/** The form writes stored titles so, and must read them back whole. */
const AS_WRITTEN = /^\d\d?\. /;

const DATE = String.raw`\(?(?:\d\d?/\d\d?(?:/\d{2,4})?|\d{4}-\d\d-\d\d)\)?`;
const DATE_CELL = new RegExp(`^${DATE}$`);
const LEADING_DATE = new RegExp(String.raw`^${DATE}(?:\s*[-–—:|]\s*|\s+)`);

const WORD = '(?:lesson|week|session|chapter|li[çc][ãa]o|aula|semana|estudo|cap[íi]tulo)';
const BREAK = String.raw`\s*[-–—.:)|]+\s*`;
const AFTER_WORD = String.raw`(?:${BREAK}|\s+|$)(?:${DATE}(?:${BREAK}|$))?`;
/** "Lição 1 –", "1ª lição:", and a number that punctuation or a tab sets apart: not "3:16" or "5.000". */
const NUMBERINGS = [
  new RegExp(String.raw`^${WORD}\s*(?:n[º°.]+\s*|#)?(\d\d?)${AFTER_WORD}`, 'i'),
  new RegExp(String.raw`^(\d\d?)[ªº°a]\s*${WORD}${AFTER_WORD}`, 'i'),
  /^[(#]?(\d\d?)[ªº°]?(?: *[-–—.:)|]+(?:\s+|$)|(?:[–—.:)]| [-–—])(?!\d)|\ufe0f?\u20e3\s*|\t|$)/,
];
/** It may belong to the title, as in "1 Samuel" and "40-day fast". */
const BARE_NUMBER = /^(\d\d?)[ªº°]?[ -]+/;

function tidy(line: string): string {
  const cells = line.split('\t').map((cell) => cell.trim());
  const kept = cells.filter((cell) => cell && !DATE_CELL.test(cell)).join('\t');
  const plain = AS_WRITTEN.test(kept) ? kept : kept.replace(EMPHASIS, '$1$3');
  return plain.replace(BULLET, '').replace(EMOJI, '').replace(PAGE_NUMBER, '');
}

function linesOf(text: string): string[] {
  const pasted = text.normalize().replace(INVISIBLE, '');
  const lines = pasted
    .split(/[\r\n\v\u2028]/)
    .map(tidy)
    .filter(Boolean);
  // One row of a spreadsheet holds a title in each cell.
  if (lines.length === 1) return lines.flatMap((line) => line.split('\t'));
  // On one line alone it belongs to the title, as in "24/7 prayer".
  const isDated = lines.every((line) => LEADING_DATE.test(line));
  return isDated ? lines.map((line) => line.replace(LEADING_DATE, '')) : lines;
}

/** Whether the lines start with 1, 2, 3 and so on, and are not John's three letters. */
function countsUp(lines: string[]): boolean {
  return (
    lines.length >= 3 &&
    lines.every((line, at) => parseInt(line, 10) === at + 1) &&
    !/^3\S? (john|jo[ãa]o)/i.test(lines.at(-1) ?? '')
  );
}

/**
 * A line's number says which lesson it is, and a line without one follows the line before. A list
 * that starts past the unit's `lessonCount`, as a second quarter's 14 to 26 does, counts from 1.
 */
export function readLessonList(text: string, lessonCount: number): LessonTitle[] {
  const lines = linesOf(text);
  const numberings = countsUp(lines) ? [...NUMBERINGS, BARE_NUMBER] : NUMBERINGS;
  const lessons: LessonTitle[] = [];
  let index = 1;
  for (const line of lines) {
    const numbering = numberings.map((pattern) => pattern.exec(line)).find(Boolean);
    if (numbering) index = Number(numbering[1]);
    const title = line.slice(numbering?.[0].length).replace(/\t/g, ' – ').replace(/\s+/g, ' ');
    if (title) lessons.push({ index: index++, title });
  }
  lessons.sort((a, b) => a.index - b.index);
  const first = lessons[0]?.index ?? 1;
  const shift = first < 1 || first > lessonCount ? first - 1 : 0;
  return lessons.map(({ index, title }) => ({ index: index - shift, title }));
}

export const writeLessonList = (lessons: readonly LessonTitle[]): string =>
  lessons.map(({ index, title }) => `${index}. ${title}`).join('\n');
