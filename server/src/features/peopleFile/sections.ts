import { fold, type TabChoice, type TabReading } from '@sunday-school/core';
import type { Say } from '../../support/words';
import { isDate } from './birthDates';
import {
  classKey,
  classOfHeading,
  hasListWord,
  isListTitle,
  soundsLikeClass,
  type KnownClasses,
} from './classNames';
import { ofKind, type Column } from './column';
import { isHeaderLike, meaningOf, NAME_KINDS } from './headers';
import { shown, type Row } from './rows';
import {
  hasMarker,
  isName,
  isOwnId,
  isPhone,
  isSeveralWords,
  mostly,
  saysGone,
  visible,
} from './values';

type Heading = TabReading['headings'][number];

/** A person's row, with what the heading above it says. */
export interface Listing {
  row: Row;
  className?: string;
  /** A heading such as "Inactive". */
  goneUnder?: string;
}

export interface Sections {
  listings: Listing[];
  headings: Heading[];
  questions: string[];
}

interface Layout {
  header: Row | undefined;
  columns: Column[];
  known: KnownClasses;
  say: Say;
}

type Verdict = {
  readAs: Heading['readAs'];
  doubt?: 'askPerson' | 'askNotPerson' | 'askSecondHeader';
};

const FOOTER =
  /^((sub ?|grand )?totals?( geral| de [a-z]+| [a-z]+s| people)?( \d+( [a-z]+)?)?|count( \d+)?|\d+ (people|rows|records|students|members|pessoas|alunos|registros)|(page|pagina) \d+.*|(printed|generated|exported|updated|impresso|gerado|exportado|atualizado) .*|end of (report|list))$/;

const textsOf = ({ cells }: Row): string[] =>
  cells.filter(Boolean).map((cell) => visible(shown(cell)));
const isCapitals = (text: string): boolean => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
const isDetail = (text: string): boolean => isDate(text) || isPhone(text);

/** Returns a judge of rows, which says nothing of one that is plainly a person's. */
function judgeOf(
  rows: Row[],
  { header, columns, known }: Layout,
): (row: Row, next?: Row) => Verdict | undefined {
  const nameColumns = ofKind(columns, ...NAME_KINDS);
  const [id] = ofKind(columns, 'id');
  const names = nameColumns[0]?.values ?? [];
  const nameOf = (row?: Row): string =>
    visible(shown(row?.cells[nameColumns[0]?.position ?? 0] ?? ''));
  const usual = {
    marker: mostly(names, hasMarker),
    capitals: mostly(names, isCapitals),
    severalWords: mostly(names, isSeveralWords) || nameColumns.length > 1,
  };
  const namesClass = (text: string): boolean =>
    known.has(classKey(classOfHeading(text, known))) || soundsLikeClass(text);
  const first = rows[0];

  function judgeLone(row: Row, text: string, next?: Row): Verdict | undefined {
    const at = columns.find(({ position }) => row.cells[position]);
    const isNameCell = !!at && nameColumns.includes(at);
    if (hasMarker(text) && isNameCell && !namesClass(text)) return undefined;
    if (saysGone(text)) return { readAs: 'unread' };
    // A class may be called after someone, such as Samuel.
    if (namesClass(text))
      return {
        readAs: 'class',
        doubt: isNameCell && !soundsLikeClass(text) && isName(text) ? 'askNotPerson' : undefined,
      };
    if (at?.kind === 'class') return { readAs: 'class' };
    if (!isNameCell)
      return {
        readAs: 'unread',
        doubt: isName(text) && isSeveralWords(text) ? 'askNotPerson' : undefined,
      };
    const opens = row === first && !header;
    if (
      (opens && meaningOf(text)) ||
      (isListTitle(text) && (opens || (isSeveralWords(text) && !header)))
    )
      return { readAs: 'unread', doubt: isName(text) ? 'askNotPerson' : undefined };
    if (
      text.endsWith(':') ||
      (usual.marker && /^(1\D|\D)/.test(nameOf(next)) && hasMarker(nameOf(next)))
    )
      return { readAs: 'class', doubt: 'askNotPerson' };
    const isShort = usual.severalWords && !isSeveralWords(text);
    if (/^(#|\/\/)/.test(text)) return { readAs: 'unread' };
    if (!isName(text) && !/^\p{L}+( \p{L}+)* \d+$/u.test(text) && mostly(names, isName))
      return { readAs: 'person', doubt: 'askPerson' };
    if (
      (isCapitals(text) && !usual.capitals && next) ||
      (opens && (isShort || columns.length > 1 || hasListWord(text)))
    )
      return { readAs: 'person', doubt: 'askPerson' };
    return isShort || opens ? { readAs: 'person' } : undefined;
  }

  return (row, next) => {
    if (id && isOwnId(row.cells[id.position] ?? '')) return undefined;
    const texts = textsOf(row);
    const [text = ''] = texts;
    if (header && row.line < header.line) {
      const isPerson =
        isName(nameOf(row)) && (columns.length === 1 ? !isListTitle(text) : texts.some(isDetail));
      if (texts.length <= 2 && namesClass(texts.join(' '))) return { readAs: 'class' };
      return { readAs: 'unread', doubt: isPerson ? 'askNotPerson' : undefined };
    }
    if (FOOTER.test(fold(text)) && !texts.slice(1).some(isDetail)) return { readAs: 'unread' };
    if (texts.length === 1) return /\p{L}/u.test(text) ? judgeLone(row, text, next) : undefined;
    if (meaningOf(nameOf(row)) && isHeaderLike(row))
      return { readAs: 'unread', doubt: 'askSecondHeader' };
    if (
      row === first &&
      !header &&
      !texts.some(isDetail) &&
      texts.filter((one) => /\p{L}/u.test(one)).length > 1
    )
      return { readAs: 'person', doubt: 'askPerson' };
    return undefined;
  };
}

/** Sorts a tab's rows into people and the titles, headings and totals around them. */
export function readSections(
  all: Row[],
  layout: Layout,
  chosen: TabChoice['headings'] = {},
): Sections {
  const { header, columns, known, say } = layout;
  const read = columns.filter(({ kind }) => kind !== 'unread' && kind !== 'id');
  const headerText = header && textsOf(header).join().toLowerCase();
  // A printed list repeats its header on each page, and numbers the lines that nobody filled in.
  const rows = all.filter((row) => {
    const text = textsOf(row).join().toLowerCase();
    if (text === headerText || /^\d{1,5}[.)]?$/.test(text)) return false;
    return /\p{L}/u.test(text) || read.some(({ position }) => row.cells[position]);
  });
  const judge = judgeOf(rows, layout);
  const lastName = ofKind(columns, ...NAME_KINDS).at(-1)?.position ?? 0;
  const sections: Sections = { listings: [], headings: [], questions: [] };
  let under: Omit<Listing, 'row'> = {};
  for (const [index, row] of rows.entries()) {
    const verdict = judge(row, rows[index + 1]);
    const readAs = chosen[row.line] ?? verdict?.readAs;
    if (readAs) {
      const text = shown(textsOf(row).join(' '));
      sections.headings.push({ line: row.line, text, readAs });
      if (verdict?.doubt && !chosen[row.line] && sections.questions.length < 3)
        sections.questions.push(say(`file.${verdict.doubt}`, { line: row.line, text }));
      const isAboveHeader = row.line < (header?.line ?? 0);
      if (readAs === 'class') under = { className: classOfHeading(text, known) };
      else if (readAs === 'unread' && saysGone(text)) under = { goneUnder: text };
      // A remark in a far column does not end a class's rows, and a heading or a total does.
      else if (
        readAs === 'unread' &&
        !isAboveHeader &&
        row.cells.findIndex(Boolean) <= lastName &&
        verdict?.doubt !== 'askSecondHeader'
      )
        under = {};
    }
    if (!readAs || readAs === 'person') sections.listings.push({ row, ...under });
  }
  return sections;
}
