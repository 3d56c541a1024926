import type { RefusalTable } from './table';

export const accountRefusals = {
  wrong_password: [401, 'Wrong e-mail or password', 'E-mail ou senha incorretos'],
  email_taken: [
    409,
    'This e-mail already has an account. Sign in instead.',
    'Este e-mail já tem uma conta. Entre com ela.',
  ],
} as const satisfies RefusalTable;
