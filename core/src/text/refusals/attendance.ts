import type { RefusalTable } from './table';

export const attendanceRefusals = {
  sheet_in_future: [
    400,
    'The date is after tomorrow at the school, so it cannot have a sheet yet',
    'A data é posterior a amanhã na escola, por isso ainda não pode ter chamada',
  ],
  no_sheet: [404, 'No sheet was saved on this date', 'Nenhuma chamada foi salva nesta data'],
  person_archived: [
    409,
    '{{name}} is archived. Restore them in People first.',
    '{{name}} está no arquivo. Restaure em Pessoas primeiro.',
  ],
  class_archived: [
    409,
    'This class is archived. Restore it first.',
    'Esta classe está arquivada. Restaure-a primeiro.',
  ],
  not_enrolled: [
    409,
    '{{name}} is not in this class on that date',
    '{{name}} não está nesta classe nessa data',
  ],
  sheet_too_large: [
    409,
    'A class can hold at most {{limit}} students',
    'Uma classe comporta no máximo {{limit}} alunos',
  ],
  not_a_teacher: [
    409,
    'Only active staff can be assigned to a class',
    'Só membros ativos da equipe podem assumir uma classe',
  ],
} as const satisfies RefusalTable;
