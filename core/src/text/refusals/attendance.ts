import type { RefusalTable } from './table';

export const attendanceRefusals = {
  sheet_in_future: [
    400,
    'The date is after tomorrow at the school, so it cannot have a sheet yet',
    'A data é posterior a amanhã na escola, por isso ainda não pode ter chamada',
  ],
  no_sheet: [404, 'No sheet was saved on this date', 'Nenhuma chamada foi salva nesta data'],
  sheet_exists: [
    409,
    'That class already has a sheet on that date',
    'Essa classe já tem uma chamada nessa data',
  ],
  sheet_changed: [
    409,
    'Someone else changed this sheet meanwhile. Look at it first.',
    'Outra pessoa alterou esta chamada nesse meio-tempo. Confira-a primeiro.',
  ],
  sheet_moved: [
    409,
    'This sheet was moved to another date or class',
    'Esta chamada foi movida para outra data ou classe',
  ],
  no_version: [404, 'This sheet has no such version', 'Esta chamada não tem essa versão'],
  not_look_alikes: [
    409,
    'These two are not flagged as one person on this sheet. A secretary can merge them in People.',
    'Estes dois não estão sinalizados como uma só pessoa nesta chamada. A secretaria pode uni-los em Pessoas.',
  ],
  recounts_sheets: [
    409,
    'This changes how many were present, out of how many, on saved sheets: {{sheets}}',
    'Isto altera o número de presentes e de esperados em chamadas já salvas: {{sheets}}',
  ],
  observation_in_future: [
    400,
    'An observation cannot be dated after today at the school',
    'Uma observação não pode ter data posterior a hoje na escola',
  ],
  no_observation: [
    404,
    'This observation was deleted, or never reached the server',
    'Esta observação foi excluída ou não chegou ao servidor',
  ],
  not_the_author: [
    403,
    'Only its author, a coordinator or a secretary can change an observation',
    'Só quem a escreveu, a coordenação ou a secretaria pode alterar uma observação',
  ],
  no_person: [
    404,
    'This person is not in the school’s records',
    'Esta pessoa não está no cadastro da escola',
  ],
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
