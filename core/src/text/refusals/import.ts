import type { RefusalTable } from './table';

export const importRefusals = {
  file_too_many_classes: [
    413,
    'A file can name at most {{limit}} classes',
    'Um arquivo pode citar no máximo {{limit}} classes',
  ],
  ambiguous_dates: [
    400,
    'Line {{line}} has the date {{value}}. Does the day or the month come first?',
    'A linha {{line}} tem a data {{value}}. O que vem primeiro, o dia ou o mês?',
  ],
  file_has_problems: [
    400,
    'Nothing was stored. Line {{line}}: {{cause}}',
    'Nada foi gravado. Linha {{line}}: {{cause}}',
  ],
} as const satisfies RefusalTable;
