import { fold, type ColumnKind } from '@sunday-school/core';
import { HEADER_SEARCH_ROWS, shown, type Row } from './rows';
import { isName, isSeveralWords } from './values';

/** What a header says of its column. The values have the last word. */
export interface Meaning {
  kind: ColumnKind;
  /** Whose detail it is, where the header says: "Child's name", "Telefone da mãe". */
  owner?: 'student' | 'other';
  /** The header often means something else: "Family name", "Group", "Year". */
  isLoose: boolean;
}

const STUDENT =
  /\b(student|child|kid|pupil|learner|alun[oa]|alumn[oa]|crianca|estudante|estudiante|nin[oa]|filh[oa])s?\b|\bchildrens?\b/g;
const OTHER =
  /\b(parent|guardian|mother|father|mum|mom|dad|carer|spouse|teacher|emergency|household|responsavel|responsaveis|mae|pai|madre|padre|conjuge|professora?|emergencia)s?\b/g;
const FILLER =
  /\b(person|member|individual|participant|membro|pessoa|what|qual|best|your|seu|sua|the|of|or|ou|e|is|d[aeo]s?|del|la|a|o|\d+|required|optional|[dmya]{2,4}\b(?<!day|may))s?\b/g;

/** Matched against a header without its owner, its small words and its spaces. */
const PLAIN: Partial<Record<ColumnKind, RegExp>> = {
  id: /^((breeze|record|contact)?id|importkey|matricula)$/,
  fullName:
    /^((full|display|complete|contact)?names?|nomes?(completo|sobrenome)?|nombres?(completo|yapellidos?)?|nom(complet)?|(first(name)?andlast|firstlast|lastfirst)name|nameandsurname|name(lastfirst|firstlast))$/,
  firstName:
    /^(first(names?)?|fname|(given|christian|fore)names?|primeironome|nomeproprio|primernombre|prenom|vorname)$/,
  middleName: /^(middle(names?|initial)?|(additional|other)names?|nomemeio|segundonombre)$/,
  lastName:
    /^(last(name)?|lname|surname|sobrenome|ultimonome|(primer|segundo)?apellidos?([pm]aterno)?|nomfamille|nachname)$/,
  suffix: /^((name)?suffix|sufixo|agnome)$/,
  birthDate:
    /^(birth(date|day)?|datebirth|dob|db|bday|born|(data|dt|fecha|date)?(nasc(imento)?|aniversario|nacimiento|naissance)|cumpleanos|geburts(datum|tag))$/,
  birthDay: /^(daybirth|dobday|dia(nasc(imento)?|nacimiento|aniversario))$/,
  birthMonth: /^((birth|dob)month|monthbirth|mes(nasc(imento)?|nacimiento|aniversario))$/,
  birthYear: /^((birth|dob)year|year(birth|born)|ano(nasc(imento)?|nacimiento))$/,
  phone:
    /^(numero)?(mobile|cell|cel|celular|movel|movil|telemovel|whatsapp|home|work|primary|main|contact|contato|(tele)?(phone|fone)|telefono?|tel){1,3}s?(fixo|residencial|comercial|number|num|no|value)?$/,
  class:
    /^((sundayschool|ss|current)?class(es|name)?|(nome)?(classes?|turmas?)(ebd|atual)?|clases?|klasse)$/,
  status:
    /^((record|membership)?status|situacao|(in)?(active|ativ[oa]|activ[oa])|archived|arquivad[oa]|deceased(date)?|datedeath|deathdate|datedeceased|falecid[oa]|(data)?(falecimento|obito))$/,
};

const LOOSE: Partial<Record<ColumnKind, RegExp>> = {
  lastName: /^(familyname|nomefamilia)$/,
  birthDay: /^(day|dia)$/,
  birthMonth: /^(month|mes)$/,
  birthYear: /^(year|ano)$/,
  class: /^(sala|room|classroom|group|grupo)$/,
};

/** Headers that hold names only if their values are names: beside those, they are a yes or no. */
const WHO = /^(persons?|people|members?|participants?|pessoas?|membros?|participantes?)$/;

export function meaningOf(header: string): Meaning | undefined {
  const words = fold(shown(header).replace(/(\p{Ll})(\p{Lu}|\d)/gu, '$1 $2'));
  const owner = words.match(OTHER) ? 'other' : words.match(STUDENT) ? 'student' : undefined;
  const text = words
    .replace(OTHER, '')
    .replace(STUDENT, '')
    .replace(FILLER, '')
    .replaceAll(' ', '');
  if (WHO.test(words) || (!text && owner)) return { kind: 'fullName', owner, isLoose: true };
  for (const patterns of [PLAIN, LOOSE]) {
    const kind = (Object.keys(patterns) as ColumnKind[]).find((one) => patterns[one]?.test(text));
    if (kind) return { kind, owner, isLoose: patterns === LOOSE };
  }
  return undefined;
}

export const NAME_KINDS: ColumnKind[] = ['fullName', 'firstName', 'middleName', 'lastName'];

/** Whether two rows both start with a person's whole name. */
const startsLike = (...rows: (Row | undefined)[]): boolean =>
  rows.every((row) => {
    const cell = shown(row?.cells[0] ?? '');
    return isName(cell) && isSeveralWords(cell) && !meaningOf(cell);
  });

/** The row near the top that names the most kinds of column, one of them a name. Its fit is over 1. */
export function findHeader(rows: Row[]): { row: Row; fit: number } | undefined {
  let best: { row: Row; fit: number } | undefined;
  let widest = 0;
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  for (const [index, row] of top.entries()) {
    const filled = row.cells.filter(Boolean);
    const meanings = filled.flatMap((cell) => meaningOf(cell) ?? []);
    const kinds = new Set(meanings.map(({ kind }) => kind));
    // "Student" in a row like those around it is somebody's role.
    const standsOut =
      kinds.size > 1 || (filled.length > widest && !startsLike(row, top[index + 1]));
    const hasNames = meanings.some(
      ({ kind, owner, isLoose }) =>
        NAME_KINDS.includes(kind) && owner !== 'other' && (!isLoose || standsOut),
    );
    const fit = kinds.size + Math.min(filled.length, 99) / 100;
    if (hasNames && fit > (best?.fit ?? 0)) best = { row, fit };
    widest = Math.max(widest, filled.length);
  }
  // Of two tables on one tab, the first gives the header.
  const first = top.find((row) => row === best?.row || isHeaderLike(row));
  return best && first && { row: first, fit: best.fit };
}

/** A row that is nearly all headers, one of them a name. */
export function isHeaderLike({ cells }: Row): boolean {
  const filled = cells.filter(Boolean);
  const kinds = filled.flatMap((cell) => {
    const meaning = meaningOf(cell);
    return meaning && !meaning.isLoose ? meaning.kind : [];
  });
  return (
    kinds.length > 1 &&
    kinds.length * 2 > filled.length &&
    kinds.some((kind) => NAME_KINDS.includes(kind))
  );
}
