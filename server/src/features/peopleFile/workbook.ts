import { LIMITS } from '@sunday-school/core';
import { unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/node';
import { Refusal } from '../../support/refusal';
import { findHeader } from './columns';
import { isFilled, LAST_ROW, MOST_ROWS, tooManyRows, type Row } from './rows';

const MOST_CELLS = 3_000_000;

const columnNumber = (letters: string): number =>
  [...letters.toUpperCase()].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** Formatting often reaches Excel's last row, and the reader takes a minute over a million empty ones. */
function withoutBlanks(xml: string): string {
  return xml
    .replace(/<(?:\w{1,20}:)?c r="\w+"[^<>]*\/>/g, '')
    .replace(/<(?:\w{1,20}:)?row(?=[\s/>])[^<>]*(?:\/>|><\/(?:\w{1,20}:)?row>)/g, '');
}

/** The reader fills every gap up to a sheet's farthest cell, so one stray cell could take gigabytes. */
function gridSize(xml: string): number {
  let [rows, row, column, lastColumn] = [0, 0, 0, 1];
  for (const [, tag, attributes = ''] of xml.matchAll(
    /<(?:\w{1,20}:)?(row|c)(?=[\s/>])([^<>]*)>/g,
  )) {
    // A row or a cell without an address follows the one before it.
    const [, letters, digits] = /\sr\s*=\s*["']([A-Za-z]*)(\d+)/.exec(attributes) ?? [];
    if (tag === 'row') [rows, row, column] = [rows + 1, Number(digits ?? row + 1), 0];
    else column = letters ? columnNumber(letters) : column + 1;
    lastColumn = Math.max(lastColumn, column);
    if (rows > MOST_ROWS || row > LAST_ROW || lastColumn > LIMITS.peopleFileColumns)
      throw tooManyRows();
  }
  return row * lastColumn;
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
  let cells = 0;
  for (const [name, file] of Object.entries(files)) {
    const xml = withoutBlanks(Buffer.from(file).toString('latin1'));
    cells += gridSize(xml);
    if (cells > MOST_CELLS) throw tooManyRows();
    files[name] = Buffer.from(xml, 'latin1');
  }
  return Buffer.from(zipSync(files, { level: 0 }));
}

// The reader gives a date cell as midnight UTC of the day that the cell shows.
const cellText = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '').trim();

/** The first sheet that has a column of names. */
export async function readWorkbook(bytes: Buffer): Promise<Row[]> {
  try {
    const sheets = (await readXlsx(boundedWorkbook(bytes))).map(({ data }) =>
      data
        .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
        .filter(isFilled),
    );
    return sheets.find((rows) => findHeader(rows)) ?? [];
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}
