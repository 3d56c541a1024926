import { fold, LIMITS } from '@sunday-school/core';
import { HEADER_SEARCH_ROWS, type Row } from './rows';

/** Headers by meaning, matched after folding and with the spaces taken out. */
const HEADERS = {
  id: /^(person|pessoa)?id$/,
  name: /^((full|display|students?|members?|childs?|persons?)?names?|nomes?(completo|d[oa](alun[oa]a?|membro|pessoa|crianca))?)$/,
  /** Holds names only where no other column does: beside one, it is a yes or no. */
  who: /^(student|person|member|alun[oa]a?|pessoa|membro)$/,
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
    const name = columns.name ?? (columns.first ? undefined : columns.who);
    delete columns.who;
    // A second column of names is somebody else's, such as a parent's.
    if (name) columns.name = name.slice(0, 1);
    const fit = Object.keys(columns).length + Math.min(cells.length, 99) / 100;
    if ((columns.name || columns.first) && fit > (best?.fit ?? 0))
      best = { index, cells, columns, fit };
  }
  return best;
}
