import { LIMITS } from '@sunday-school/core';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../../support/refusal';
import { findHeader, HEADER_SEARCH_ROWS, type Row } from './columns';

const tooManyRows = (): Refusal =>
  new Refusal('file_too_many_rows', {
    rows: LIMITS.peopleFileRows,
    columns: LIMITS.peopleFileColumns,
  });

/** Room for the header and a title above it. */
const MOST_ROWS = LIMITS.peopleFileRows + HEADER_SEARCH_ROWS;

const isFilled = ({ cells }: Row): boolean => cells.some(Boolean);

function splitRows(
  text: string,
  delimiter: string,
  most: number,
): { rows: Row[]; openQuote?: number } {
  const rows: Row[] = [];
  let line = 0;
  let openQuote: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // In chunks, so that a file of a million short lines is never held as a million arrays.
    chunkSize: 1 << 18,
    step({ data, errors }, parser) {
      const row = {
        line: ++line,
        cells: data.length > LIMITS.peopleFileColumns ? data : data.map((cell) => cell.trim()),
      };
      if (errors.some(({ type }) => type === 'Quotes') && data.some((cell) => cell.includes('\n')))
        openQuote ??= line;
      if (isFilled(row) && rows.push(row) >= most) parser.abort();
    },
  } as Papa.ParseConfig<string[]>);
  return { rows, openQuote };
}

// Tab comes first: in a file of one column, it leaves a name such as "Souza, Ana" whole.
const DELIMITERS = ['\t', ',', ';', '|'];

function readText(bytes: Buffer): Row[] {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'],
    maxBytes: bytes.length || 1,
  });
  if (!encoding) throw new Refusal('file_unreadable');
  const text = iconv.decode(bytes, encoding.replace(/-sig$/i, '')).replace(/\r\n?/g, '\n');
  // The separator is the one under which the header reads best. Counting them fails on a title row.
  const fit = (delimiter: string): number =>
    findHeader(splitRows(text.slice(0, 100_000), delimiter, HEADER_SEARCH_ROWS).rows)?.fit ?? 0;
  const delimiter = DELIMITERS.reduce((best, next) => (fit(next) > fit(best) ? next : best));
  const { rows, openQuote } = splitRows(text, delimiter, MOST_ROWS + 1);
  if (openQuote) throw new Refusal('file_open_quote', { line: openQuote });
  return rows;
}

/** Excel allows this many rows, and formatting often reaches the last of them. */
const LAST_EXCEL_ROW = 1_048_576;
const MOST_CELLS = 5_000_000;

/** The reader fills every gap up to a sheet's farthest cell, so one stray cell could take gigabytes. */
function requireModestGrid(xml: string): void {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', digits] of xml.matchAll(
    /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g,
  )) {
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  for (const [, digits] of xml.matchAll(/<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g)) {
    if (Number(digits) > LAST_EXCEL_ROW) throw tooManyRows();
  }
  if (columns > LIMITS.peopleFileColumns || rows * columns > MOST_CELLS) throw tooManyRows();
}

/** The workbook, packed again from what its directory declares, which bounds what it unpacks to. */
function boundedWorkbook(bytes: Buffer): Buffer {
  let unpacked = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked > LIMITS.peopleFileUnpackedBytes) {
        throw new Refusal('file_unpacks_too_large', {
          megabytes: LIMITS.peopleFileUnpackedBytes / 1e6,
        });
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
  for (const file of Object.values(files)) requireModestGrid(Buffer.from(file).toString('latin1'));
  return Buffer.from(zipSync(files, { level: 0 }));
}

// The reader gives a date cell as midnight UTC of the day that the cell shows.
const cellText = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '').trim();

/** The first sheet that has a column of names. */
async function readSheets(bytes: Buffer): Promise<Row[]> {
  try {
    const sheets = (await readWorkbook(boundedWorkbook(bytes))).map(({ data }) =>
      data
        .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
        .filter(isFilled),
    );
    return sheets.find((rows) => findHeader(rows)) ?? [];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}

/** The rows of a CSV, a pasted table or an XLSX workbook, without the empty ones. */
export async function readTable(bytes: Buffer): Promise<Row[]> {
  const isWorkbook = bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'));
  const rows = isWorkbook ? await readSheets(bytes) : readText(bytes);
  const below = rows.length - 1 - (findHeader(rows)?.index ?? 0);
  if (
    below > LIMITS.peopleFileRows ||
    rows.some(({ cells }) => cells.length > LIMITS.peopleFileColumns)
  ) {
    throw tooManyRows();
  }
  return rows;
}
