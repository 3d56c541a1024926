import { z } from 'zod';
import { hasCents, readAmount } from '../rules/money';
import type { Language } from '../text/translations';
import { problem, type Problem } from '../text/problems';

interface AmountField {
  currency: string;
  /** What an empty field means. Without it, one is refused. */
  blank?: number;
  /** The amount on record, which may keep a fraction that its currency lacks. */
  stored?: number;
}

/** Reads a text field as cents, in the user's language. */
export function typedAmount(
  language: Language,
  { currency, blank, stored }: AmountField,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const refuse = (key: Problem['key']): never => {
      context.addIssue({ code: 'custom', ...problem(key) });
      return z.NEVER;
    };
    if (!text.trim()) return blank ?? refuse('required');
    const reading = readAmount(text, language);
    const whole = !hasCents(currency);
    if ('problem' in reading)
      return refuse(
        whole && reading.problem !== 'amountTooLarge' ? 'amountWhole' : reading.problem,
      );
    const { cents } = reading;
    return whole && cents % 100 !== 0 && cents !== stored ? refuse('amountWhole') : cents;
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
