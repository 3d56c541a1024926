import { isEmptySpan, type Day, type RosterSpan, type Span } from '@sunday-school/core';

/*
 * Users see one enrolment for each unbroken stay in a class. Sheets count it by its parts, which
 * remember what was begun or ended with default dates, and what came with a sheet.
 */

export interface Part extends RosterSpan {
  /** The sheet on which the person was added as a newcomer. The part goes where that sheet goes. */
  sheetKey?: number;
}

export const NO_DAYS: Span = { since: '1900-01-02', until: '1900-01-01' };

const [FIRST, LAST] = ['', '9999'];
const start = (part: Span): Day => part.since ?? FIRST;
const end = (part: Span): Day => part.until ?? LAST;
const isPlain = (part: Part): boolean =>
  (part.begunAt ?? part.endedAt ?? part.sheetKey) === undefined;

/** Whether any sheet can count it. */
export const canCount = (part: Part): boolean =>
  !isEmptySpan({ since: part.since, until: part.keptUntil ?? part.until });

export function readParts(row: Span & { parts: string | null }): Part[] {
  return row.parts ? (JSON.parse(row.parts) as Part[]) : [{ since: row.since, until: row.until }];
}

/** Null where the enrolment's own dates say it all. */
export function packParts(parts: readonly Part[]): string | null {
  return parts.every(isPlain) ? null : JSON.stringify(parts);
}

const contains = (a: Part, b: Part): boolean =>
  start(a) <= start(b) &&
  end(a) >= (b.keptUntil ?? end(b)) &&
  (a.begunAt ?? 0) <= (b.begunAt ?? 0) &&
  (a.sheetKey === undefined || a.sheetKey === b.sheetKey);

/** Without those that add nothing to the others. */
export function prune(parts: readonly Part[]): Part[] {
  return parts
    .filter(canCount)
    .reduce<Part[]>(
      (kept, next) =>
        kept.some((one) => contains(one, next))
          ? kept
          : [...kept.filter((one) => !contains(next, one)), next],
      [],
    );
}

/** An end with the default date: when it was made, and the last date that could have a sheet then. */
export type DefaultEnd = Required<Pick<Part, 'endedAt' | 'keptUntil'>>;

const untilOnly = ({ endedAt: _, keptUntil: __, ...part }: Part, until: Day | null): Part => ({
  ...part,
  until,
});

/** The part, ended on `last` at the latest. */
export function endPart(part: Part, last: Day, byDefault?: DefaultEnd): Part {
  if (end(part) <= last) {
    return !byDefault && part.keptUntil && part.keptUntil > last
      ? { ...part, keptUntil: last }
      : part;
  }
  if (!byDefault) return untilOnly(part, last);
  const keptUntil = end(part) < byDefault.keptUntil ? end(part) : byDefault.keptUntil;
  return { ...part, until: last, endedAt: byDefault.endedAt, keptUntil };
}

export const notBefore = (part: Part, since: Day | null): Part =>
  start(part) < (since ?? FIRST) ? { ...part, since } : part;

/** The parts after a user chose an enrolment's dates. An end that they left alone stays as it was. */
export function redate(parts: readonly Part[], was: Span, span: Span): Part[] {
  let left: Part[] = parts
    .filter((part) => !isEmptySpan(part) || span.until === was.until)
    .filter((part) => start(part) <= end(span) || span.until === was.until)
    .filter((part) => end(part) >= start(span))
    .map(({ sheetKey: _, ...part }) => part);
  if (left.length === 0) return [span];
  if (span.until !== was.until) {
    const latest = left.reduce((a, b) => (end(b) > end(a) ? b : a));
    left = left.map((part) =>
      part === latest ? untilOnly(part, span.until) : endPart(part, end(span)),
    );
  }
  if (span.since !== was.since) {
    const earliest = left.reduce((a, b) => (start(b) < start(a) ? b : a));
    const { begunAt: _, ...chosen } = { ...earliest, since: span.since };
    left = left.map((part) => (part === earliest ? chosen : notBefore(part, span.since)));
  }
  return left;
}
