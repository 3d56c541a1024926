import { fold, LIMITS } from '@sunday-school/core';

export interface Row {
  /** Its place in the file, from 1. */
  line: number;
  cells: string[];
}

/** Headers by meaning, matched after folding and with the spaces taken out. */
const HEADERS = {
  id: /^(person|pessoa)?id$/,
  name: /^((full|display|students?|members?|childs?|persons?)?names?|student|person|member|nomes?(completo|d[oa](alun[oa]a?|membro|pessoa|crianca))?|alun[oa]a?|pessoa|membro)$/,
  first: /^(first(name)?|givenname|forename|primeironome|nomeproprio)$/,
  middle: /^(middle(name)?|additionalname|nomedomeio)$/,
  last: /^(last(name)?|surname|familyname|sobrenome|ultimonome)$/,
  birth:
    /^(birth(date|day)?|dateofbirth|dob|born|(data|dt)?(de|do)?(nasc(imento)?|aniversario))([dmya]{6,8})?$/,
  mobile: /^((mobile|cell)(phone)?(number|no)?|(telefone)?(celular|movel)|cel|telemovel|whatsapp)$/,
  phone:
    /^((home|primary|contact)?(tele)?phone\d?(number|no|value)?|(numerode)?(tele)?fone\d?(fixo|residencial|decontato)?|tel)$/,
  classes: /^((sundayschool)?class(es|name)?|classe|turmas?)$/,
  archived: /^(archived|arquivad[oa])$/,
};

export type Column = keyof typeof HEADERS;

export interface Header {
  /** Its position among the rows. */
  index: number;
  cells: string[];
  /** The positions of each recognised column. */
  columns: Partial<Record<Column, number[]>>;
  /** Higher for a row that looks more like a header. */
  fit: number;
}

export const HEADER_SEARCH_ROWS = 30;

function columnOf(cell: string): Column | undefined {
  const text = fold(cell.slice(0, 80)).replaceAll(' ', '');
  return (Object.keys(HEADERS) as Column[]).find((column) => HEADERS[column].test(text));
}

/** The row near the top that names the most columns, one of them a name. */
export function findHeader(rows: Row[]): Header | undefined {
  let best: Header | undefined;
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const columns: Header['columns'] = {};
    for (const [position, cell] of cells.slice(0, LIMITS.peopleFileColumns).entries()) {
      const column = columnOf(cell);
      if (column) (columns[column] ??= []).push(position);
    }
    const fit = Object.keys(columns).length + Math.min(cells.length, 99) / 100;
    if ((columns.name || columns.first) && fit > (best?.fit ?? 0))
      best = { index, cells, columns, fit };
  }
  return best;
}
