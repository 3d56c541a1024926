import { fold } from '@sunday-school/core';
import { isDate } from './birthDates';

/** The ways of writing "nothing here". "Na" and "Null" are surnames, and are not among them. */
export const isBlank = (cell: string): boolean =>
  /^(|[-–—?._]+|0000(-00-00)?|n\/a|#n\/[ad]|#(ref|value|name|div\/0)[!?]|\(?(unknown|blank|empty)\)?|desconhecid[oa])$/i.test(
    cell,
  ) || /^(NULL|null|NaN|\\N)$/.test(cell);

/** The same for a cell that holds no name. */
export const isNothing = (cell: string): boolean =>
  isBlank(cell) || /^(na|n\.a\.?|none|null|nil|nenhuma?)$/i.test(cell);

export const isYes = (cell: string): boolean =>
  /^(y|yes|s|sim|s[ií]|t|true|verdadeiro|1(\.0+)?|x|✓|✔)$/i.test(cell);
export const isNo = (cell: string): boolean => /^(n|no|n[aã]o|f|false|falso|0(\.0+)?)$/i.test(cell);
export const isYesOrNo = (cell: string): boolean => isYes(cell) || isNo(cell);

/** Whether a status, a heading or a tab's name says that its people have left or died. */
export const saysGone = (text: string): boolean =>
  /^(inactive|not active|archived?|deceased|dead|died|former|left|moved( away)?|removed|withdrawn|dropped|transferred( out)?|ex (membro|alun[oa])s?|(inativ|inactiv|arquivad|falecid|fallecid|desligad|transferid|afastad|excluid)[oa]s?)( (members?|students?|people|attender|a))?$/.test(
    fold(text).replace(/^(membros?|alun[oa]s?) /, ''),
  );

export const digitCount = (cell: string): number => cell.replace(/\D/g, '').length;

export const isPhone = (cell: string): boolean =>
  /^'?[+(\d][\d\s().+/-]+$/.test(cell) && digitCount(cell) >= 7 && !isDate(cell);

/** A list's number or bullet, before a name. */
const MARKER =
  /^(?:\(?\d{1,5}(?:\s?[.)º°:–-]{1,2}\s*|\s+)|[-–—*•·▪◦●○‣☐☑✓✔✅>]\ufe0f?\s*)(?=["'(]?\p{L})/u;
// Messengers and word processors leave these in what is copied from them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export const visible = (cell: string): string => cell.replace(INVISIBLE, '').trim();
export const hasMarker = (cell: string): boolean => MARKER.test(cell);
export const withoutMarker = (cell: string): string => cell.replace(MARKER, '');

export const isSeveralWords = (cell: string): boolean => withoutMarker(cell).includes(' ');

export function isName(cell: string): boolean {
  const name = withoutMarker(cell);
  const words = name.split(' ');
  const isSentence =
    /^\p{Lu}/u.test(name) &&
    words.filter(
      (word) => /^\p{Ll}{3,}$/u.test(word) && !/^(d[ao]s|del|van|von|de[rn]|bin)$/.test(word),
    ).length > 1;
  return (
    /^\p{L}[\p{L}\p{M} .,'’"()-]*$/u.test(name) &&
    words.length <= 8 &&
    !isSentence &&
    !isYesOrNo(name)
  );
}

/** Whether more than half of the values pass. */
export const mostly = <T>(values: T[], passes: (value: T) => boolean): boolean =>
  values.filter(passes).length * 2 > values.length;

/** The ID that this app's export gives. The cells of such a row are read to the letter. */
export const isOwnId = (cell: string): boolean =>
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(cell);
