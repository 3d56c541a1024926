import {
  problemPhrases,
  refusalPhrases,
  termPhrases,
  translationOptions,
  type Language,
  type Phrases,
  type Problem,
  type ErrorAnswer,
  type RefusalCode,
} from '@sunday-school/core';
import { createInstance } from 'i18next';
import { filePhrases } from './filePhrases';
import { importPhrases } from './importPhrases';
import { privacyPhrases } from './privacyPhrases';
import { InvalidInput, type Refusal } from './refusal';

const pagePhrases = {
  signIn: ['Sign in', 'Entrar'],
  signUp: ['Create account', 'Criar conta'],
  displayName: ['Your full name', 'Seu nome completo'],
  email: ['E-mail', 'E-mail'],
  password: ['Password', 'Senha'],
  passwordHint: ['At least 8 characters', 'Pelo menos 8 caracteres'],
  forgot: [
    "Forgot your password? Ask your school's secretary for a password link.",
    'Esqueceu a senha? Peça um link de senha à secretaria da sua escola.',
  ],
  badRedirect: [
    'This sign-in link does not lead back to the app. Open the app and try again.',
    'Este link de entrada não volta para o aplicativo. Abra o aplicativo e tente novamente.',
  ],
  newPassword: ['New password', 'Nova senha'],
  newPasswordFor: ['Choose a new password for {{email}}', 'Escolha uma nova senha para {{email}}'],
  savePassword: ['Save password', 'Salvar senha'],
  passwordSaved: [
    'Your password is saved. Open the app and sign in with it.',
    'Sua senha foi salva. Abra o aplicativo e entre com ela.',
  ],
  privacy: ['Privacy', 'Privacidade'],
  signInFailed: ['Sign-in failed, try again', 'Falha ao entrar, tente novamente'],
  failed: ['The server could not finish this', 'O servidor não conseguiu concluir'],
  tryAgain: ['Try again', 'Tentar novamente'],
  openApp: ['Open the app', 'Abrir o aplicativo'],
  deadLink: [
    'This link was used or has expired. Ask the secretary for a new one.',
    'Este link já foi usado ou expirou. Peça outro à secretaria.',
  ],
} as const satisfies Phrases;

const reminderPhrases = {
  title: ['Please take the roll: {{name}}', 'Faça a chamada, por favor: {{name}}'],
  body: [
    "The report for {{day}} is waiting for this class's roll.",
    'O relatório de {{day}} aguarda a chamada desta classe.',
  ],
} as const satisfies Phrases;

const groups = {
  refusal: refusalPhrases,
  problem: problemPhrases,
  term: termPhrases,
  page: pagePhrases,
  reminder: reminderPhrases,
  privacy: privacyPhrases,
  file: filePhrases,
  import: importPhrases,
};

type Groups = typeof groups;
type Key = { [G in keyof Groups]: `${G}.${keyof Groups[G] & string}` }[keyof Groups];

export type Say = (key: Key, values?: Record<string, unknown>) => string;

const i18n = createInstance();
void i18n.init(translationOptions(groups));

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
