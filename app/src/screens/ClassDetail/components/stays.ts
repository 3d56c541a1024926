import { isEmptySpan, joinSpans, touches, type Register, type Span } from '@sunday-school/core';

/** One unbroken time of a student in the class. */
export type Stay = Omit<Register['students'][number], 'spans'> & Span;

export function staysOf({ spans, ...student }: Register['students'][number]): Stay[] {
  let joined: Span[] = [];
  for (const span of spans.filter((one) => !isEmptySpan(one))) {
    const touching = joined.filter((one) => touches(one, span));
    joined = [...joined.filter((one) => !touching.includes(one)), touching.reduce(joinSpans, span)];
  }
  return joined.map(({ since, until }) => ({ ...student, since, until }));
}
