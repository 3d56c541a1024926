import type { RefusalTable } from './table';

export const commonRefusals = {
  invalid_input: [400, '{{field}}: {{problem}}', '{{field}}: {{problem}}'],
  unreadable_request: [
    400,
    'The request could not be read. Send valid JSON, with its content type.',
    'Não foi possível ler o pedido. Envie JSON válido, com o tipo de conteúdo.',
  ],
  signed_out: [401, 'Sign-in failed, try again', 'Falha ao entrar, tente novamente'],
  account_erased: [401, 'Your data was deleted', 'Seus dados foram excluídos'],
  forbidden: [403, 'You do not have permission for this', 'Você não tem permissão para isto'],
  https_required: [
    403,
    'Use the https address of this server',
    'Use o endereço https deste servidor',
  ],
  not_found: [404, 'There is nothing at this address', 'Não há nada neste endereço'],
  changed_meanwhile: [
    409,
    'Someone changed this meanwhile, so your change was not saved',
    'Alguém alterou isto nesse meio-tempo, por isso sua alteração não foi salva',
  ],
  stored_differently: [
    409,
    'An earlier try was saved, and this correction was not',
    'Uma tentativa anterior foi salva, e esta correção não',
  ],
  deleted_meanwhile: [409, 'This has been deleted', 'Isto foi excluído'],
  offerings_changed: [
    409,
    "This day's offerings have just changed, so nothing was recorded. Check the new amount.",
    'As ofertas deste dia acabaram de mudar, por isso nada foi lançado. Confira o novo valor.',
  ],
  too_large: [
    413,
    'This is larger than the limit of {{megabytes}} MB',
    'Isto passa do limite de {{megabytes}} MB',
  ],
  too_many_tries: [
    429,
    'Too many tries. Wait {{minutes}} min and try again.',
    'Muitas tentativas. Aguarde {{minutes}} min e tente novamente.',
  ],
  server_fault: [
    500,
    'The server could not finish this. Try again.',
    'O servidor não conseguiu concluir. Tente novamente.',
  ],
  disk_refused: [
    507,
    "The server's disk is full or failing, so this was not saved. Tell whoever runs the server.",
    'O disco do servidor está cheio ou com defeito, por isso isto não foi salvo. Avise quem administra o servidor.',
  ],
  daily_limit: [
    429,
    'A school can add {{megabytes}} MB of data a day on this server. Try again tomorrow. Attendance is still saved.',
    'Neste servidor, uma escola pode adicionar {{megabytes}} MB de dados por dia. Tente de novo amanhã. A chamada continua sendo salva.',
  ],
} as const satisfies RefusalTable;
