import { strToU8, unzipSync } from 'fflate';
import { workbook } from './workbook';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function sheetOf(rows) {
  const cells = rows.flatMap((row, line) =>
    row.map((cell, at) => [`${'ABCDEFGH'[at]}${line + 1}`, cell]),
  );
  return unzipSync(workbook(Object.fromEntries(cells)))['xl/worksheets/sheet1.xml'];
}

/** An XLSX file of tabs, each a list of rows, by name. */
export function tabbedWorkbook(tabs) {
  const each = (write) =>
    Object.keys(tabs)
      .map((name, at) => write(at + 1, name))
      .join('');
  const sheets = each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="s${n}"/>`);
  const links = each(
    (n) =>
      `<Relationship Id="s${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  );
  return workbook(
    {},
    {
      'xl/workbook.xml': strToU8(
        `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${sheets}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${links}</Relationships>`,
      ),
      ...Object.fromEntries(
        Object.values(tabs).map((rows, at) => [`xl/worksheets/sheet${at + 1}.xml`, sheetOf(rows)]),
      ),
    },
  );
}
