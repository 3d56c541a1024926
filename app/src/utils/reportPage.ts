import type { ReportRow, Tally } from '@sunday-school/core';
import { currentLanguage, translate as t } from '../i18n';
import { showRate } from './wording';

const escape = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export interface PrintedReport {
  title: string;
  subtitle: string;
  nameHeading: string;
  rows: ReportRow[];
  total: Tally & { rate: number };
}

const STYLE = `
  @page { margin: 18mm }
  body { font: 11pt system-ui, sans-serif; color: #222 }
  h1 { font-size: 16pt; margin: 0 }
  table { width: 100%; border-collapse: collapse }
  thead { display: table-header-group }
  tr { break-inside: avoid }
  th, td { padding: 4pt 6pt; border-bottom: 1px solid #ccc; text-align: right; white-space: nowrap }
  th { border-bottom: 2px solid #222 }
  tr > :first-child { text-align: left; white-space: normal; overflow-wrap: anywhere }
  .total { font-weight: bold }`;

/** A report's table as a page to print. Whatever users typed stays text. */
export function reportPage({ title, subtitle, nameHeading, rows, total }: PrintedReport): string {
  const cells = (tag: string, texts: string[]): string =>
    texts.map((text) => `<${tag}>${escape(text)}</${tag}>`).join('');
  const line = (name: string, { present, expected, rate }: PrintedReport['total']): string =>
    cells('td', [name, String(present), String(expected), showRate(rate)]);
  return `<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8">
    <title>${escape(title)}</title><style>${STYLE}</style>
    <h1>${escape(title)}</h1><p>${escape(subtitle)}</p>
    <table>
      <thead><tr>${cells('th', [nameHeading, t('report.present'), t('report.expected'), t('report.rate')])}</tr></thead>
      <tbody>
        ${rows.map((row) => `<tr>${line(row.name, row)}</tr>`).join('\n')}
        <tr class="total">${line(t('report.total'), total)}</tr>
      </tbody>
    </table></html>`;
}
