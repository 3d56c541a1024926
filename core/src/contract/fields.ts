import { z } from 'zod';
import { daysBetween, type Day } from '../rules/dates';
import { LIMITS } from '../rules/limits';
import { VIEWS } from '../rules/rights';
import { problem } from '../text/problems';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

const inOurEra = (value: string): boolean => value >= '1900' && value < '2200';

export const day = z.iso.date().refine(inOurEra, problem('date'));

/** RFC 3339, with any offset. */
export const instant = z.iso.datetime({ offset: true });

/** An instant that a user chose, as opposed to one read off a clock that may be wrong. */
export const chosenTime = instant.refine(inOurEra, problem('date'));

// PostgreSQL cannot store NUL, and neither engine stores half of a surrogate pair unchanged.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;
const isStorable = (value: string): boolean => !UNSTORABLE.test(value);

/** Free text, which may run over several lines. */
export function prose(min: number, max: number): z.ZodString {
  return z.string().trim().min(min).max(max).refine(isStorable, problem('hiddenCharacters'));
}

/** One line of text. Runs of white space become one space. */
export function line(min: number, max: number): z.ZodString {
  return z
    .string()
    .overwrite((value) => value.replace(/\s+/g, ' ').trim())
    .min(min)
    .max(max)
    .refine(isStorable, problem('hiddenCharacters'));
}

/** A field that may be left out, or emptied with `null` or `""`. */
export function optional<S extends z.ZodType<string, string>>(
  schema: S,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return z
    .preprocess(
      (value: string | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional();
}

/**
 * In an edit: the values that its fields had when its author saw them. Where one has changed since,
 * to another value than the edit's, the answer is 409 with the record in `stored`.
 */
export const was = z.record(z.string(), z.unknown()).optional();

/** The body of an edit: any of a form's fields. */
export function editOf<Shape extends z.ZodRawShape>(
  form: z.ZodObject<Shape>,
): z.ZodObject<{ [Name in keyof Shape]: z.ZodOptional<Shape[Name]> } & { was: typeof was }> {
  return form.partial().extend({ was }) as ReturnType<typeof editOf<Shape>>;
}

/** A yes or no in a query string. */
export const flag = z.enum(['true', 'false']);

/** Narrows a read to the classes that the caller runs, or to those that they attend. */
export const view = { as: z.enum(VIEWS).optional() };

export const paging = {
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(100),
  cursor: z.string().max(4_000).optional(),
};

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<S extends z.ZodType>(item: S): z.ZodType<Page<z.output<S>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Both ends count. */
export interface Period {
  from: Day;
  to: Day;
}

/** A query over a period. Add to it with `safeExtend`, which keeps its checks. */
export const period = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, problem('endBeforeStart', { field: 'to' }))
  .refine(
    ({ from, to }) => !(daysBetween(from, to) > LIMITS.reportYears * 365.25),
    problem('periodTooLong', { field: 'to', limit: LIMITS.reportYears }),
  );

export const done = z.object({});

/** A member's name, or null once their account is erased. */
export const authorName = z.string().nullable();

export const counts = { present: z.int(), expected: z.int(), rate: z.number().min(0).max(1) };
