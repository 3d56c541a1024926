import { strToU8, zipSync } from 'fflate';

const xml = (body) => strToU8(`<?xml version="1.0" encoding="UTF-8"?>${body}`);
const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A small XLSX file. `cells` maps addresses to text, or to a number that is shown as a date. */
export function workbook(cells, moreFiles = {}, formattedRows = 0) {
  const rows = {};
  for (const [address, value] of Object.entries(cells)) {
    const cell =
      typeof value === 'number'
        ? `<c r="${address}" s="1"><v>${value}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
    (rows[address.replace(/\D/g, '')] ??= []).push(cell);
  }
  const data = Object.entries(rows).map(
    ([number, all]) => `<row r="${number}">${all.join('')}</row>`,
  );
  for (let n = data.length + 1; n <= formattedRows; n++)
    data.push(`<row r="${n}"><c r="A${n}" s="1"/></row>`);
  return zipSync({
    'xl/workbook.xml': xml(
      `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets><sheet name="People" sheetId="1" r:id="a"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': xml(
      `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships"><Relationship Id="a" Type="${RELATIONS}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="b" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    ),
    'xl/styles.xml': xml(
      `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ),
    'xl/worksheets/sheet1.xml': xml(
      `<worksheet ${MAIN}><sheetData>${data.join('')}</sheetData></worksheet>`,
    ),
    ...moreFiles,
  });
}
