import type { z } from 'zod';
import type { Translation } from './translations';

/** What is wrong with one field. Forms and the server word it alike. */
export interface Problem {
  key: keyof Translation['problem'];
  limit?: number;
}

/** The options that make a zod refinement report a problem, on `field` if it checks an object. */
export function problem(
  key: Problem['key'],
  { field, limit }: { field?: string; limit?: number } = {},
): { params: Problem; path?: string[] } {
  return { params: { key, limit }, ...(field && { path: [field] }) };
}

const BOUNDS = {
  too_small: { string: 'tooShort', array: 'tooFew', number: 'tooSmall' },
  too_big: { string: 'tooLong', array: 'tooMany', number: 'tooLarge' },
} as const;

function describe(issue: z.core.$ZodIssue): Problem {
  switch (issue.code) {
    case 'custom':
      return (issue.params as Problem | undefined) ?? { key: 'invalid' };
    case 'too_small':
    case 'too_big': {
      const limit = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
      const kind = (['string', 'array'] as const).find((name) => name === issue.origin) ?? 'number';
      const key = BOUNDS[issue.code][kind];
      return key === 'tooShort' && limit === 1 ? { key: 'required' } : { key, limit };
    }
    case 'invalid_format': {
      if (issue.input === '') return { key: 'required' };
      const formats: Record<string, Problem['key']> = {
        email: 'email',
        date: 'date',
        datetime: 'instant',
      };
      return { key: formats[issue.format] ?? 'invalid' };
    }
    default:
      if (issue.input === undefined || issue.input === null) return { key: 'required' };
      return { key: 'expected' in issue && issue.expected === 'int' ? 'wholeNumber' : 'invalid' };
  }
}

const MOST_PROBLEMS = 20;

export type Checked<T> =
  { value: T; problems?: never } | { value?: never; problems: Record<string, Problem> };

/** Parses `input`, or gives the first problem of each field, keyed by its dotted path. */
export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const problems: Record<string, Problem> = {};
  for (const issue of result.error.issues.slice(0, MOST_PROBLEMS)) {
    problems[issue.path.join('.') || 'body'] ??= describe(issue);
  }
  return { problems };
}
