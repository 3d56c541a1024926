import {
  translationOptions,
  type ErrorAnswer,
  type Language,
  type Problem,
  type RefusalCode,
  type TextKey,
} from '@sunday-school/core';
import { createInstance } from 'i18next';
import { InvalidInput, type Refusal } from './refusal';

export type Say = (key: TextKey, values?: Record<string, unknown>) => string;

const i18n = createInstance();
void i18n.init(translationOptions());

export function speaker(language: Language): Say {
  return (key, replace) => i18n.t(key, { lng: language, replace });
}

export function wordProblems(say: Say, problems: Record<string, Problem>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(problems).map(([field, { key, limit }]) => [
      field,
      say(`problem.${key}`, { limit }),
    ]),
  );
}

export function wordRefusal(
  say: Say,
  error: Refusal | InvalidInput,
): ErrorAnswer & { code: RefusalCode } {
  if (!(error instanceof InvalidInput))
    return { code: error.code, message: say(`refusal.${error.code}`, error.values) };
  const fields = wordProblems(say, error.problems);
  const message = Object.entries(fields).map(([field, problem]) =>
    say('refusal.invalid_input', { field, problem }),
  );
  return { code: 'invalid_input', message: message.join('; '), fields };
}
