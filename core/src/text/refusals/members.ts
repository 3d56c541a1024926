import type { RefusalTable } from './table';

export const memberRefusals = {
  unknown_code: [
    404,
    'No school has this code. Check it with the secretary.',
    'Nenhuma escola tem este código. Confira com a secretaria.',
  ],
  already_in_school: [
    409,
    'You already belong to a school, or are waiting for one. Leave it first.',
    'Você já pertence a uma escola, ou aguarda uma. Saia dela primeiro.',
  ],
  already_approved: [
    409,
    '{{by}} already approved this request as {{role}}, linked to {{name}}',
    '{{by}} já aprovou este pedido como {{role}}, com vínculo a {{name}}',
  ],
  already_rejected: [
    409,
    '{{by}} already rejected this request{{reason}}',
    '{{by}} já recusou este pedido{{reason}}',
  ],
  membership_ended: [
    409,
    'This request or membership has already ended',
    'Este pedido ou vínculo já foi encerrado',
  ],
  not_active: [409, 'This is not an active member', 'Este não é um membro ativo'],
  last_secretary: [
    409,
    'A school needs at least one secretary. To hand over, open Members and make someone else secretary first.',
    'A escola precisa de pelo menos um secretário. Para passar o cargo, abra Membros e torne outra pessoa secretária primeiro.',
  ],
  not_your_announcement: [
    403,
    'Only its author, a coordinator or a secretary can cancel this announcement',
    'Só quem escreveu, a coordenação ou a secretaria pode cancelar este aviso',
  ],
  listed_meanwhile: [
    409,
    '{{name}} has just been added to People, and may be this applicant. Look at the suggestions and choose again.',
    '{{name}} acaba de entrar em Pessoas e pode ser quem fez este pedido. Veja as sugestões e escolha de novo.',
  ],
  person_linked: [
    409,
    '{{name}} is already linked to another account',
    '{{name}} já tem vínculo com outra conta',
  ],
} as const satisfies RefusalTable;
