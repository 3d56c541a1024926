import { read, type CellObject, type WorkSheet } from '@e965/xlsx';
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
  const rows: Row[] = [];
  // These arrays have gaps, which `forEach` skips.
  sheet['!data']?.forEach((stored, index) => {
    const cells: string[] = [];
    stored.forEach((cell, column) => {
      // One character more shows that it is too long, should its column be read.
      const text = cellText(cell).slice(0, LIMITS.peopleFileCellLength + 1);
      if (!text) return;
      if (index >= LAST_ROW || column >= LIMITS.peopleFileColumns) throw tooManyRows();
      while (cells.length < column) cells.push('');
      cells.push(text);
    });
    if (cells.length > 0) rows.push({ line: index + 1, cells });
  });
  return rows.filter(isFilled);
}

export function readWorkbook(bytes: Buffer): Table[] {
  try {
    const { SheetNames, Sheets } = read(boundedWorkbook(bytes), {
      dense: true,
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
