import { chunks, escapeHtml } from '@sunday-school/core';
import { currentLanguage } from '../i18n';
import type { PrintedPage } from '../types/files';

export interface PrintedTable {
  heading?: string;
  columns: readonly string[];
  rows: readonly (readonly string[])[];
  /** Rows in bold, at the foot. */
  totals?: readonly (readonly string[])[];
  /** How many columns at the start hold words, which wrap. The rest hold figures. One by default. */
  wordColumns?: number;
  /** Draws every cell's box, to be filled in by hand. */
  ruled?: boolean;
  startsPage?: boolean;
}

export interface PrintedReport {
  title: string;
  subtitle: string;
  /** Tables and paragraphs, in order. */
  parts: readonly (PrintedTable | string)[];
  landscape?: boolean;
  /** Shrinks the type to fit one page, as far as it stays readable. */
  onePage?: boolean;
}

/** In points. The sizes lie within the margins of both A4 and US Letter. */
const MARGIN = 36;
const PORTRAIT = { width: 520, height: 720, rows: 26 };
const LANDSCAPE = { width: 720, height: 520, rows: 20 };
const LINE = { usual: 20, least: 6 };
/** In ems: a letter of a wide typeface, and a cell's padding. */
const [LETTER, PADDING] = [0.6, 0.8];

const typeSize = (line: number): number => Math.min(10, line * 0.75);

const style = (line: number, landscape?: boolean): string => `
  @page { margin: ${MARGIN}pt; size: ${landscape ? 'landscape' : 'portrait'} }
  body { font: ${typeSize(line)}pt/1.15 system-ui, sans-serif; color: #222; margin: 0 }
  h1 { font-size: 16pt; margin: 0 }
  h2 { font-size: 1.1em; margin: 1em 0 0; break-after: avoid }
  p { margin: 0.5em 0; overflow-wrap: anywhere }
  section + section { break-inside: avoid }
  section.turned { break-before: page }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid; height: ${line}pt }
  th, td { padding: 0 0.4em; border-bottom: 0.5pt solid #bbb; text-align: right }
  th { border-bottom: 1.5pt solid #222; font-size: 0.85em }
  td { white-space: nowrap }
  .words { text-align: left; white-space: normal; overflow-wrap: anywhere; min-width: 10em }
  .ruled th, .ruled td { border: 0.5pt solid #888 }
  .ruled tr > :not(.words) { text-align: center; min-width: 1.8em; padding: 0 0.2em }
  .total { font-weight: bold }`;

const element = (tag: string, text: string, kind?: string): string =>
  `<${tag}${kind ? ` class="${kind}"` : ''}>${escapeHtml(text)}</${tag}>`;

/** WebKit, which prints on iOS, repeats no header, so each page gets a table of its own. */
function tables(table: PrintedTable, rowsOnPage: number): string {
  const { heading, columns, rows, totals = [], wordColumns = 1, ruled, startsPage } = table;
  const cells = (tag: string, texts: readonly string[]): string =>
    texts.map((text, at) => element(tag, text, at < wordColumns ? 'words' : '')).join('');
  const pages = rows.length > rowsOnPage ? chunks(rows, rowsOnPage) : [rows];
  const foot = totals.map((row) => `<tr class="total">${cells('td', row)}</tr>`).join('');
  return pages
    .map(
      (page, at) => `<section${at > 0 || startsPage ? ' class="turned"' : ''}>
        ${heading ? element('h2', heading) : ''}<table${ruled ? ' class="ruled"' : ''}>
        <thead><tr>${cells('th', columns)}</tr></thead>
        <tbody>${page.map((row) => `<tr>${cells('td', row)}</tr>`).join('')}
        ${at === pages.length - 1 ? foot : ''}</tbody></table></section>`,
    )
    .join('');
}

/** About how high a part is, with the words that wrap in the room which the figures leave. */
function heightOf(part: PrintedTable | string, line: number, width: number): number {
  const size = typeSize(line);
  const wrapped = (text: string, ems: number): number =>
    Math.max(line, Math.ceil((text.length * LETTER) / ems) * size * 1.2);
  if (typeof part === 'string') return wrapped(part, width / size) + size / 2;
  const rows = [...part.rows, ...(part.totals ?? [])];
  const taken = part.columns.slice(1).reduce((ems, title, at) => {
    const texts = [...title.split(' '), ...rows.map((row) => row[at + 1] ?? '')];
    return ems + PADDING + LETTER * Math.max(...texts.map(({ length }) => length));
  }, PADDING);
  const left = Math.max(10, width / size - taken);
  return rows.reduce((sum, [words = '']) => sum + wrapped(words, left), 3 * line);
}

function fittingLine(parts: PrintedReport['parts'], { width, height }: typeof PORTRAIT): number {
  const needs = (line: number): number =>
    parts.reduce((sum, part) => sum + heightOf(part, line, width), 5 * line);
  let line = LINE.usual;
  while (line > LINE.least && needs(line) > height) line -= 0.25;
  return line;
}

/** A report as a page to print. Every text stays text. */
export function reportPage(report: PrintedReport): PrintedPage {
  const { title, subtitle, parts, landscape, onePage } = report;
  const paper = landscape ? LANDSCAPE : PORTRAIT;
  const body = parts.map((part) =>
    typeof part === 'string' ? element('p', part) : tables(part, onePage ? Infinity : paper.rows),
  );
  const html = `<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8">
    ${element('title', title)}<style>${style(onePage ? fittingLine(parts, paper) : LINE.usual, landscape)}</style>
    ${element('h1', title)}${element('p', subtitle)}${body.join('')}</html>`;
  return { html, margin: MARGIN, landscape };
}
