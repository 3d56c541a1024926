import { groupBy, LIMITS } from '@sunday-school/core';
import { parse, type CsvError } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { Refusal } from '../../support/refusal';
import { findHeader } from './headers';
import { HEADER_SEARCH_ROWS, isFilled, LAST_ROW, tooManyRows, type Row, type Table } from './rows';
import { readWorkbook } from './workbook';

const LONGEST_ROW = 100_000;

/** The first `most` rows, empty ones counted but left out, and why the text cannot be used, if so. */
function splitRows(
  text: Buffer,
  delimiter: string,
  most: number,
): { rows: Row[]; fault?: Refusal } {
  const rows: Row[] = [];
  let [line, bytes] = [1, 0];
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      max_record_size: LONGEST_ROW,
      on_record(cells, info) {
        if (cells.length > LIMITS.peopleFileColumns || info.records > most) throw tooManyRows();
        // A quotation mark that was never closed has run on to another one, lines later.
        if (cells.some((cell) => /^".*\n/.test(cell)))
          throw new Refusal('file_open_quote', { line });
        const row = { line: info.lines, cells: cells.map((cell) => cell.trim()) };
        if (isFilled(row)) rows.push(row);
        [line, bytes] = [info.lines + 1, info.bytes];
        return null;
      },
    });
  } catch (error) {
    // Excel may pad a file with a million rows of separators alone.
    if (!isFilled({ line, cells: [text.toString('utf8', bytes)] })) return { rows };
    if (error instanceof Refusal) return { rows, fault: error };
    const tooLong = (error as CsvError).code === 'CSV_MAX_RECORD_SIZE';
    return { rows, fault: new Refusal(tooLong ? 'file_long_row' : 'file_open_quote', { line }) };
  }
  return { rows };
}

// The comma comes last, so that a tie leaves a name such as "Souza, Ana" whole.
const DELIMITERS = ['\t', ';', '|', ' - ', ','];

/** How well a separator splits rows: by the header that it shows, or else by how evenly it cuts. */
function fitOf(rows: Row[]): number {
  const split = rows.filter(({ cells }) => cells.length > 1);
  const widths = [...groupBy(split, ({ cells }) => cells.length).values()];
  const evenness = Math.max(0, ...widths.map(({ length }) => length / rows.length));
  return findHeader(rows)?.fit ?? (split.length * 2 >= rows.length ? evenness : 0);
}

function readText(bytes: Buffer): Row[] {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'],
    maxBytes: bytes.length || 1,
  });
  if (!encoding) throw new Refusal('file_unreadable');
  const text = Buffer.from(
    iconv.decode(bytes, encoding.replace(/-sig$/i, '')).replace(/\r\n?/g, '\n'),
  );
  const fit = (delimiter: string): number =>
    fitOf(splitRows(text.subarray(0, LONGEST_ROW), delimiter, 2 * HEADER_SEARCH_ROWS).rows);
  const delimiter = DELIMITERS.reduce((best, next) => (fit(next) > fit(best) ? next : best));
  const { rows, fault } = splitRows(text, delimiter, LAST_ROW);
  if (fault) throw fault;
  return rows;
}

/** The tabs of a CSV, a pasted table or an XLSX workbook. */
export async function readTables(bytes: Buffer): Promise<Table[]> {
  const isWorkbook = bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));
  return isWorkbook ? readWorkbook(bytes) : [{ name: '', rows: readText(bytes) }];
}
