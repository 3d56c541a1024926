import type { RefusalTable } from './table';

export const peopleRefusals = {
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
  both_have_accounts: [
    409,
    'Both people have an active account. Remove or relink one of the members first.',
    'As duas pessoas têm conta ativa. Remova ou revincule um dos membros primeiro.',
  ],
  same_person: [409, 'These are already the same person', 'Estes registros já são a mesma pessoa'],
  person_merged: [409, 'This person was merged into {{name}}', 'Esta pessoa foi unida a {{name}}'],
  person_erased: [
    409,
    "This person's details were erased, so the record cannot be used or changed. If they come back, add them as a new person.",
    'Os dados desta pessoa foram apagados, por isso o cadastro não pode ser usado nem alterado. Se ela voltar, adicione-a como nova pessoa.',
  ],
  erasure_requested: [
    409,
    'The account that was linked to {{name}} asked for that name, birth date and phone to be erased, which happens on {{date, datetime(dateStyle: long; timeZone: UTC)}}. Going on keeps them, and calls the erasure off.',
    'A conta que estava vinculada a {{name}} pediu que esse nome, a data de nascimento e o telefone fossem apagados, o que acontece em {{date, datetime(dateStyle: long; timeZone: UTC)}}. Continuar mantém esses dados e cancela a exclusão.',
  ],
  merge_in_people: [
    409,
    'Only a secretary can merge these two, in People.',
    'Só a secretaria pode unir estes dois registros, em Pessoas.',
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
