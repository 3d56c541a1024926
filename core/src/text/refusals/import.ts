import type { RefusalTable } from './table';

export const importRefusals = {
  file_too_many_classes: [
    413,
    'A file can name at most {{limit}} classes',
    'Um arquivo pode citar no máximo {{limit}} classes',
  ],
  ambiguous_dates: [
    400,
    'The file has the date {{value}}. Does the day or the month come first?',
    'O arquivo tem a data {{value}}. O que vem primeiro, o dia ou o mês?',
  ],
  file_has_problems: [
    400,
    'Nothing was stored. {{place}}: {{cause}}',
    'Nada foi gravado. {{place}}: {{cause}}',
  ],
  file_too_many_enrolments: [
    413,
    'One import can make at most {{limit}} enrolments. Split the file.',
    'Uma importação pode fazer no máximo {{limit}} matrículas. Divida o arquivo.',
  ],
  file_too_many_namesakes: [
    413,
    'More than {{limit}} rows have the name {{name}}',
    'Mais de {{limit}} linhas têm o nome {{name}}',
  ],
  file_class_too_large: [
    413,
    'The class {{name}} would have more than {{limit}} students',
    'A classe {{name}} ficaria com mais de {{limit}} alunos',
  ],
  import_unsure_columns: [
    400,
    'Nothing was stored. {{question}}',
    'Nada foi gravado. {{question}}',
  ],
  import_unsure_row: [
    400,
    'Nothing was stored. {{place}}: say whether {{name}} is a new person, or one who is listed already.',
    'Nada foi gravado. {{place}}: diga se {{name}} é uma pessoa nova ou alguém que já está na lista.',
  ],
  import_changed: [
    409,
    'People or classes changed after this preview, so nothing was stored. Check it again.',
    'Pessoas ou classes mudaram depois desta prévia, e nada foi gravado. Confira de novo.',
  ],
} as const satisfies RefusalTable;
