import { LIMITS } from '@sunday-school/core';
import { unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/node';
import { Refusal } from '../../support/refusal';
import { isFilled, LAST_ROW, MOST_ROWS, SHOWN_LENGTH, tooManyRows, type Table } from './rows';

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

/** The reader knows the 1904 flag only as `1`, and reads an ISO date in the server's time zone. */
function withPlainDates(xml: string): string {
  return xml
    .replace(/(\sdate1904\s*=\s*["'])true/, (_, start: string) => `${start}1`)
    .replace(/(<(?:\w{1,20}:)?c\s(?:[^<>]{0,200}\s)?t=["'])d(?=["'])/g, '$1str');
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
    files[name] = Buffer.from(withPlainDates(xml), 'latin1');
  }
  return Buffer.from(zipSync(files, { level: 0 }));
}

// The reader gives a date cell as midnight UTC of the day that the cell shows.
const cellText = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '').trim();

export async function readWorkbook(bytes: Buffer): Promise<Table[]> {
  try {
    return (await readXlsx(boundedWorkbook(bytes))).map(({ sheet, data }) => ({
      name: sheet.trim().slice(0, SHOWN_LENGTH),
      rows: data
        .map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) }))
        .filter(isFilled),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}
