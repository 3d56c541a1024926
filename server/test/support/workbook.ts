import { strToU8, zipSync } from 'fflate';

const xml = (body) => strToU8(`<?xml version="1.0" encoding="UTF-8"?>${body}`);
const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const part = (name, type = name) =>
  `<Override PartName="/xl/${name}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

function cellXml(address, value) {
  if (typeof value === 'number') return `<c r="${address}" s="1"><v>${value}</v></c>`;
  if ('shared' in Object(value)) return `<c r="${address}" t="s"><v>${value.shared}</v></c>`;
  if (value.iso) return `<c r="${address}" s="1" t="d"><v>${value.iso}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function sheetXml(cells, formattedRows, afterData) {
  const rows = {};
  for (const [address, value] of Object.entries(cells))
    (rows[address.replace(/\D/g, '')] ??= []).push(cellXml(address, value));
  const data = Object.entries(rows).map(
    ([number, all]) => `<row r="${number}">${all.join('')}</row>`,
  );
  for (let n = data.length + 1; n <= formattedRows; n++)
    data.push(`<row r="${n}"><c r="A${n}" s="1"/></row>`);
  return xml(`<worksheet ${MAIN}><sheetData>${data.join('')}</sheetData>${afterData}</worksheet>`);
}

/**
 * A small XLSX file of named tabs. Each maps addresses to text, to a number that is shown as a
 * date, to `{ iso }` for a date cell, or to `{ shared }` for a place in `strings`.
 */
export function tabbedWorkbook(
  tabs,
  { moreFiles = {}, formattedRows = 0, date1904 = '0', strings = [], afterData = '' } = {},
) {
  const names = Object.keys(tabs);
  const sheets = names.map((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`);
  const path = (n) => `worksheets/sheet${n + 1}.xml`;
  const links = names.map(
    (_, n) => `<Relationship Id="s${n}" Type="${RELATIONS}/worksheet" Target="${path(n)}"/>`,
  );
  return zipSync({
    '[Content_Types].xml': xml(
      `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">${part('workbook', 'sheet.main')}${part('styles')}${part('sharedStrings')}</Types>`,
    ),
    'xl/sharedStrings.xml': xml(
      `<sst ${MAIN}>${strings.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
    ),
    'xl/workbook.xml': xml(
      `<workbook ${MAIN} xmlns:r="${RELATIONS}"><workbookPr date1904="${date1904}"/><sheets>${sheets.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': xml(
      `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${links.join('')}<Relationship Id="b" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    ),
    'xl/styles.xml': xml(
      `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ),
    ...Object.fromEntries(
      names.map((name, n) => [`xl/${path(n)}`, sheetXml(tabs[name], formattedRows, afterData)]),
    ),
    ...moreFiles,
  });
}

/** The same with one tab. */
export const workbook = (cells, moreFiles = {}, formattedRows = 0) =>
  tabbedWorkbook({ People: cells }, { moreFiles, formattedRows });
