import { read, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { LIMITS } from '@sunday-school/core';
import { unzipSync, zipSync } from 'fflate';
import { Refusal } from '../../support/refusal';
import { isFilled, LAST_ROW, SHOWN_LENGTH, tooManyRows, type Row, type Table } from './rows';

/**
 * The workbook, packed again from what its directory declares. That bounds what it unpacks to,
 * which lies outside the heap and so outside the worker's cap.
 */
function boundedWorkbook(bytes: Buffer): Buffer {
  let unpacked = 0;
  const files = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpacked += Math.max(size, originalSize);
      if (unpacked > LIMITS.peopleFileUnpackedBytes) {
        throw new Refusal('file_unpacks_too_large', {
          megabytes: LIMITS.peopleFileUnpackedBytes / 1e6,
        });
      }
      return /^(xl\/.*\.(xml|rels)|\[Content_Types\]\.xml)$/i.test(name);
    },
  });
  const { buffer, byteOffset, byteLength } = zipSync(files, { level: 0 });
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** A date cell comes as the UTC time that it shows. A cell with an error says nothing. */
function cellText({ t: type, v: value }: CellObject): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return type === 'e' ? '' : String(value ?? '').trim();
}

function rowsOf(sheet: WorkSheet | undefined): Row[] {
  // The reader leaves out a tab that it cannot read.
  if (!sheet) throw new Refusal('file_unreadable');
  const lines = new Map<number, string[]>();
  for (const address of Object.keys(sheet)) {
    const text = address.startsWith('!') ? '' : cellText(sheet[address] as CellObject);
    if (!text) continue;
    const { r: row, c: column } = utils.decode_cell(address);
    if (row >= LAST_ROW || column >= LIMITS.peopleFileColumns) throw tooManyRows();
    const cells = lines.get(row + 1) ?? [];
    cells[column] = text;
    lines.set(row + 1, cells);
  }
  return Array.from(lines, ([line, cells]) => ({
    line,
    cells: Array.from(cells, (one = '') => one),
  }))
    .filter(isFilled)
    .sort((a, b) => a.line - b.line);
}

export function readWorkbook(bytes: Buffer): Table[] {
  try {
    const { SheetNames, Sheets } = read(boundedWorkbook(bytes), {
      cellDates: true,
      UTC: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
    return SheetNames.map((name) => ({
      name: name.trim().slice(0, SHOWN_LENGTH),
      rows: rowsOf(Sheets[name]),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}
