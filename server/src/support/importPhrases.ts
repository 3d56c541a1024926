import type { Phrases } from '@sunday-school/core';

export const importPhrases = {
  line: ['Line {{line}}', 'Linha {{line}}'],
  lineOfTab: ['{{tab}}, line {{line}}', '{{tab}}, linha {{line}}'],
  sameAsRow: [
    'The same person as another row ({{place}})',
    'A mesma pessoa de outra linha ({{place}})',
  ],
  notEnrolled: ['Archived, so not enrolled', 'No arquivo, por isso sem matrícula'],
  comesArchived: [
    'Marked inactive, so added to the archive',
    'Consta como inativa, por isso vai para o arquivo',
  ],
  staysArchived: ['Is in the archive, and stays there', 'Está no arquivo, e continua lá'],
  staysActive: [
    'The file says inactive. They stay active until you archive them in People.',
    'Consta como inativa, mas continua ativa até você arquivá-la em Pessoas.',
  ],
  erased: [
    "This person's details were erased, so they are not brought back",
    'Os dados desta pessoa foram apagados, por isso não voltam',
  ],
} as const satisfies Phrases;
