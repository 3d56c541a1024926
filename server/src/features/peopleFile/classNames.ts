import { fold, wordsOf } from '@sunday-school/core';

/** What makes two names one class: case, accents and spaces do not matter, and punctuation does. */
export const classKey = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s]/g, '');

/** The school's classes, by their keys. */
export type KnownClasses = ReadonlySet<string>;

const SEPARATOR = ' | ';

/** Several classes in one cell. A bar in a name is doubled, so that it separates nothing. */
export const joinClasses = (names: string[]): string =>
  names.map((name) => name.replaceAll('|', '||')).join(SEPARATOR);

export function splitClasses(cell: string, known: KnownClasses): string[] {
  const isKnown = (name: string): boolean => known.has(classKey(name));
  const parts = cell.split(SEPARATOR).map((part) => part.replaceAll('||', '|'));
  if (parts.every(isKnown)) return parts;
  if (isKnown(cell)) return [cell];
  // Other marks may be part of a name, so they separate only classes that the school has.
  const listed = cell.split(/[,;/|\n]/);
  return listed.every(isKnown) ? listed : parts;
}

const CLASS_WORD = /^(class|classe|clase|turma|sala|group|grupo|grade) .| (class|grade|group)$/;
const USUAL_CLASS =
  /^(nursery|creche|toddlers|preschool|kindergarten|beginners|primary|primaries|juniors|teens|youth|(young )?adults|seniors|bercario|maternal|jardim( de infancia)?|primarios|juniores|(pre )?adolescentes|juvenis|jovens|adultos|senhoras|casais|discipulado)( \w{1,2})?$/;

export const soundsLikeClass = (text: string): boolean =>
  [CLASS_WORD, USUAL_CLASS].some((pattern) => pattern.test(fold(text)));

const LIST_WORD =
  /^(sheet|planilha|plan|folha|hoja|feuil|feuille|tabelle|tab|table|tabela|page|pagina|aba|data|dados|export\w*|import\w*|report|relatorio|list|lista|roster|roll|register|directory|cadastro|chamada|presenca|attendance|rol|members?|membership|membros|people|persons?|pessoas|individuals|contacts|contatos|names|nomes|students|alunos|teachers|professores|staff|visitors|visitantes|all|todos|geral|main|master|active|ativos|new|novos|old|copy|copia|form|formulario|responses|respostas|church|igreja|sunday|school|escola|biblica|dominical|ebd|our|the|of|de|da|do|ao|january|february|march|april|may|june|july|august|september|october|november|december|janeiro|fevereiro|marco|abril|maio|junho|julho|agosto|setembro|outubro|novembro|dezembro|[a-z])?\d*$/;

/** A title such as "Sheet1" or "Members 2026", which names no class. */
export const isListTitle = (text: string): boolean =>
  wordsOf(text).every((word) => LIST_WORD.test(word));

export const hasListWord = (text: string): boolean =>
  wordsOf(text).some((word) => word.length > 3 && LIST_WORD.test(word));

/** "Class: Juniors" names Juniors, and so does "CLASS JUNIORS" where the school has that class. */
export function classOfHeading(text: string, known: KnownClasses): string {
  const whole = text.replace(/^[*_#\s]+|[*_:\s]+$/g, '');
  const bare = whole.replace(/^(classe?|clase|turma|sala)\b[\s:–-]*(d[eao]s? )?|\sclass$/i, '');
  const isLabelled = /^\p{L}+\s?:/u.test(whole);
  return !known.has(classKey(whole)) && (isLabelled || known.has(classKey(bare))) ? bare : whole;
}
