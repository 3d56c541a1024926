import { addDays, type Day } from './dates';

/** The days on which a person belongs to a class. Both ends count; `null` is an open end. */
export interface Span {
  since: Day | null;
  until: Day | null;
}

export function covers({ since, until }: Span, day: Day): boolean {
  return (since === null || since <= day) && (until === null || day <= until);
}

export function endedBefore({ until }: Span, day: Day): boolean {
  return until !== null && until < day;
}

/** True of an enrolment that was ended before it began. It covers no day. */
export function isEmptySpan({ since, until }: Span): boolean {
  return since !== null && until !== null && until < since;
}

const endsBefore = (a: Span, b: Span): boolean =>
  a.until !== null && b.since !== null && addDays(a.until, 1) < b.since;

/** Whether two spans overlap or meet, so that they are one unbroken enrolment. */
export function touches(a: Span, b: Span): boolean {
  return !endsBefore(a, b) && !endsBefore(b, a);
}

export function joinSpans(a: Span, b: Span): Span {
  return {
    since: a.since && b.since && (a.since < b.since ? a.since : b.since),
    until: a.until && b.until && (a.until > b.until ? a.until : b.until),
  };
}
