import { z } from 'zod';
import { readAmount } from '../rules/money';
import type { Language } from '../text/phrases';
import { problem } from '../text/problems';

/** Reads a text field as cents, in the user's language. `blank` is what an empty field means. */
export function typedAmount(language: Language, blank?: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = text.trim() ? readAmount(text, language) : undefined;
    if (reading && 'cents' in reading) return reading.cents;
    if (!reading && blank !== undefined) return blank;
    context.addIssue({ code: 'custom', ...problem(reading?.problem ?? 'required') });
    return z.NEVER;
  });
}

/** Reads a text field as a whole number, which `schema` then checks. An empty field is 0. */
export function typedCount(schema: z.ZodType<number, number>): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => /^\d{0,15}$/.test(text), problem('wholeNumber'))
    .transform(Number)
    .pipe(schema);
}
