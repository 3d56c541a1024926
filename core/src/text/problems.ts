import type { z } from 'zod';
import type { Phrases } from './phrases';

/** What can be wrong with one field. Forms and the server both word it from here. */
export const problemPhrases = {
  required: ['This is required', 'Este campo é obrigatório'],
  invalid: ['This value is not valid', 'Este valor não é válido'],
  tooShort: ['Use at least {{limit}} characters', 'Use pelo menos {{limit}} caracteres'],
  tooLong: ['Use at most {{limit}} characters', 'Use no máximo {{limit}} caracteres'],
  tooSmall: ['Must be at least {{limit}}', 'Deve ser no mínimo {{limit}}'],
  tooLarge: ['Must be at most {{limit}}', 'Deve ser no máximo {{limit}}'],
  tooFew: ['Give at least {{limit}}', 'Informe pelo menos {{limit}}'],
  tooMany: ['Give at most {{limit}}', 'Informe no máximo {{limit}}'],
  wholeNumber: ['Type a whole number', 'Digite um número inteiro'],
  hiddenCharacters: ['Remove the control characters', 'Remova os caracteres de controle'],
  email: ['Type an e-mail address', 'Digite um endereço de e-mail'],
  phone: ['Type a phone number', 'Digite um número de telefone'],
  date: [
    'Give a real date from 1900 to 2199, as YYYY-MM-DD',
    'Informe uma data real de 1900 a 2199, como AAAA-MM-DD',
  ],
  instant: ['Give a date and time with an offset', 'Informe data e hora com o fuso'],
  future: ['This date is in the future', 'Esta data está no futuro'],
  past: ['This time has already passed', 'Este horário já passou'],
  endBeforeStart: ['The end is before the start', 'O fim é anterior ao início'],
  periodTooLong: ['Choose {{limit}} years or fewer', 'Escolha no máximo {{limit}} anos'],
  repeated: ['The same one is given twice', 'O mesmo item aparece duas vezes'],
  timeZone: [
    'Give a time zone such as America/Sao_Paulo',
    'Informe um fuso como America/Sao_Paulo',
  ],
  currency: [
    'Give the code of a real currency, such as USD',
    'Informe o código de uma moeda existente, como BRL',
  ],
  joinCode: ['The code has 6 letters and digits', 'O código tem 6 letras e números'],
  lessonTwice: [
    'Two lines would be lesson {{limit}}. Keep one line for each lesson, and no heading.',
    'Duas linhas ficariam como lição {{limit}}. Deixe uma linha por lição, sem cabeçalho.',
  ],
  titlesPastEnd: [
    'The list of titles goes up to lesson {{limit}}',
    'A lista de títulos vai até a lição {{limit}}',
  ],
  oneCorrect: ['Pick the correct option', 'Escolha a opção correta'],
  time: ['Type a time such as 09:30', 'Digite um horário como 09:30'],
  amountZero: ['The amount must be more than zero', 'O valor deve ser maior que zero'],
  amountUnreadable: ['Type an amount such as 12.50', 'Digite um valor como 12,50'],
  amountAmbiguous: [
    'This could be thousands or cents. Type it as 1234.00 or 1.23',
    'Isto pode ser milhares ou centavos. Digite 1234,00 ou 1,23',
  ],
  amountWhole: ['Type a whole amount, such as 1200', 'Digite um valor inteiro, como 1200'],
  amountTooLarge: ['The most for one entry is 100,000', 'O máximo por lançamento é 100.000'],
} as const satisfies Phrases;

export interface Problem {
  key: keyof typeof problemPhrases;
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
