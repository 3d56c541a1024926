import { chunks, escapeHtml, type ReportRow, type Tally } from '@sunday-school/core';
import { currentLanguage, translate as t } from '../i18n';
import { showRate } from './wording';

export interface PrintedReport {
  title: string;
  subtitle: string;
  nameHeading: string;
  rows: ReportRow[];
  total: Tally & { rate: number };
}

/** WebKit, which prints on iOS, repeats no header, so each page gets a table of its own. */
const ROWS_ON_A_PAGE = 26;

const STYLE = `
  @page { margin: 18mm }
  body { font: 11pt system-ui, sans-serif; color: #222 }
  h1 { font-size: 16pt; margin: 0 }
  table { width: 100%; border-collapse: collapse }
  table + table { break-before: page }
  th + th { width: 15% }
  tr { break-inside: avoid }
  th, td { padding: 4pt 6pt; border-bottom: 1px solid #ccc; text-align: right; white-space: nowrap }
  th { border-bottom: 2px solid #222 }
  tr > :first-child { text-align: left; white-space: normal; overflow-wrap: anywhere }
  .total { font-weight: bold }`;

/** A report's table as a page to print. Whatever users typed stays text. */
export function reportPage({ title, subtitle, nameHeading, rows, total }: PrintedReport): string {
  const cells = (tag: string, texts: string[]): string =>
    texts.map((text) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('');
  const line = (name: string, { present, expected, rate }: PrintedReport['total']): string =>
    cells('td', [name, String(present), String(expected), showRate(rate)]);
  const headings = cells('th', [
    nameHeading,
    t('report.present'),
    t('report.expected'),
    t('report.rate'),
  ]);
  const lines = [
    ...rows.map((row) => `<tr>${line(row.name, row)}</tr>`),
    `<tr class="total">${line(t('report.total'), total)}</tr>`,
  ];
  const tables = chunks(lines, ROWS_ON_A_PAGE).map(
    (page) => `<table><thead><tr>${headings}</tr></thead><tbody>${page.join('')}</tbody></table>`,
  );
  return `<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8">
    <title>${escapeHtml(title)}</title><style>${STYLE}</style>
    <h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p>${tables.join('')}</html>`;
}
