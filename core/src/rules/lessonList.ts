import type { LessonTitle } from './lessons';

/* A list of lesson titles, as it is pasted from a magazine, a message or a spreadsheet. */

const INVISIBLE = /[\u200b\u200e\u200f\u2060]/g;
const BOLD = /^\*(\S.*?)\*/;
const BULLET = /^(?:[-–—*+>•·◦▪■●○‣►➢✓\uf0a7\uf0b7]+\ufe0f?|o\t)\s*/;
const DATE = /^(\d\d?\/\d\d?(\/\d{2,4})?|\d{4}-\d\d-\d\d)$/;

const WORD = '(?:lesson|week|session|li[çc][ãa]o|aula|semana|estudo)';
const AFTER_WORD = String.raw`(?:\s*[-–—.:)|]+\s*|\s+|$)`;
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
  const kept = cells.filter((cell) => cell && !DATE.test(cell)).join('\t');
  return kept.replace(BOLD, '$1').replace(BULLET, '');
}

function linesOf(text: string): string[] {
  const pasted = text.normalize().replace(INVISIBLE, '');
  const lines = pasted
    .split(/[\r\n\v\u2028]/)
    .map(tidy)
    .filter(Boolean);
  // One row of a spreadsheet holds a title in each cell.
  return lines.length === 1 ? lines.flatMap((line) => line.split('\t')) : lines;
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
