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
    '{{by}} already rejected this request: {{reason}}',
    '{{by}} já recusou este pedido: {{reason}}',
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
  confirm_school_erasure: [
    409,
    'You are the only member of {{school}}. Deleting your data erases the school and all its records too.',
    'Você é o único membro de {{school}}. Excluir seus dados apaga também a escola e todos os registros dela.',
  ],
  school_has_members: [
    409,
    'The school has other members, so it cannot be deleted. Hand over to one of them, or remove them first.',
    'A escola tem outros membros, por isso não pode ser excluída. Passe o cargo a um deles ou remova-os primeiro.',
  ],
  not_your_announcement: [
    403,
    'Only its author, a coordinator or a secretary can cancel this announcement',
    'Só quem escreveu, a coordenação ou a secretaria pode cancelar este aviso',
  ],
  both_have_accounts: [
    409,
    'Both people have an active account. Remove or relink one of the members first.',
    'As duas pessoas têm conta ativa. Remova ou revincule um dos membros primeiro.',
  ],
  same_person: [409, 'These are already the same person', 'Estes registros já são a mesma pessoa'],
  person_merged: [409, 'This person was merged into {{name}}', 'Esta pessoa foi unida a {{name}}'],
  person_linked: [
    409,
    '{{name}} is already linked to another account',
    '{{name}} já tem vínculo com outra conta',
  ],
  person_has_account: [
    409,
    '{{name}} has an active account. Remove the member first.',
    '{{name}} tem uma conta ativa. Remova o membro primeiro.',
  ],
  person_in_other_class: [
    403,
    "{{name}} is enrolled in another teacher's class. Ask the secretary.",
    '{{name}} está na classe de outro professor. Peça à secretaria.',
  ],
} as const satisfies RefusalTable;
