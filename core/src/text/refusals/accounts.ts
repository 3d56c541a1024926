import type { RefusalTable } from './table';

export const accountRefusals = {
  wrong_password: [401, 'Wrong e-mail or password', 'E-mail ou senha incorretos'],
  email_taken: [
    409,
    'This e-mail already has an account. Sign in instead.',
    'Este e-mail já tem uma conta. Entre com ela.',
  ],
  // Not a 401, which would sign the app out.
  wrong_current_password: [400, 'This is not your current password', 'Esta não é sua senha atual'],
  same_password: [
    400,
    'Choose a password other than your current one',
    'Escolha uma senha diferente da atual',
  ],
  new_password_needed: [
    409,
    'Choose a new password to enter another school',
    'Escolha uma nova senha para entrar em outra escola',
  ],
  password_not_asked: [
    409,
    'No new password is needed here. Use Change password.',
    'Aqui não é preciso uma nova senha. Use Alterar senha.',
  ],
  school_link_needed: [
    403,
    "A new school on this server needs a link. Ask the server's operator{{contact}} for one.",
    'Uma nova escola neste servidor precisa de um link. Peça um ao operador do servidor{{contact}}.',
  ],
  school_link_dead: [
    403,
    "This link has been used or has expired. Ask the server's operator{{contact}} for another.",
    'Este link já foi usado ou expirou. Peça outro ao operador do servidor{{contact}}.',
  ],
  too_many_today: [
    429,
    'Too many of these came from your account or network today. Try again in {{hours}} h.',
    'Sua conta ou rede já fez isto vezes demais hoje. Tente de novo em {{hours}} h.',
  ],
} as const satisfies RefusalTable;
