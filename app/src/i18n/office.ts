import type { Phrases } from '@sunday-school/core';

export const financePhrases = {
  add: ['Add entry', 'Adicionar lançamento'],
  amountIn: ['Amount ({{currency}})', 'Valor ({{currency}})'],
  balance: ['Balance of the period', 'Saldo do período'],
  category: ['Category', 'Categoria'],
  collection: ['Collection', 'Coleta'],
  deleteTitle: ['Delete this entry?', 'Excluir este lançamento?'],
  donation: ['Donation', 'Doação'],
  edit: ['Edit entry', 'Editar lançamento'],
  event: ['Event', 'Evento'],
  expense: ['Expense', 'Despesa'],
  income: ['Income', 'Receita'],
  material: ['Material', 'Material'],
  none: ['No entries in this period – add one', 'Nenhum lançamento neste período – adicione um'],
  note: ['Note (optional)', 'Nota (opcional)'],
  offering: ['Offering', 'Oferta'],
  other: ['Other', 'Outros'],
  running: ['Running balance', 'Saldo acumulado'],
  savedElsewhere: ['Saved under {{date}}', 'Salvo em {{date}}'],
  sheetOfferings: [
    'Offerings on attendance sheets, not counted here: {{amount}}',
    'Ofertas nas chamadas, não somadas aqui: {{amount}}',
  ],
  title: ['Finance', 'Finanças'],
  type: ['Type', 'Tipo'],
} as const satisfies Phrases;

export const newsPhrases = {
  audience: ['Audience', 'Para quem'],
  body: ['Message', 'Mensagem'],
  cancel: ['Cancel announcement', 'Cancelar aviso'],
  cancelTitle: ['Cancel this announcement?', 'Cancelar este aviso?'],
  compose: ['New announcement', 'Novo aviso'],
  keep: ['Keep', 'Manter'],
  later: ['Send later', 'Enviar depois'],
  new: ['New', 'Novo'],
  none: ['No announcements yet', 'Nenhum aviso ainda'],
  noneText: [
    'Reminders from your teachers appear here.',
    'Os lembretes dos seus professores aparecem aqui.',
  ],
  schedule: ['Schedule', 'Agendar'],
  scheduledFor: ['scheduled for {{time}}', 'agendado para {{time}}'],
  send: ['Send', 'Enviar'],
  sendAt: ['Send on', 'Enviar em'],
  storedText: [
    'To: {{audience}}\n{{time}}\n\n{{title}}\n{{body}}\n\nYour correction was not sent. If you send it, it goes as a second announcement.',
    'Para: {{audience}}\n{{time}}\n\n{{title}}\n{{body}}\n\nSua correção não foi enviada. Se você a enviar, ela irá como um segundo aviso.',
  ],
  title: ['Announcements', 'Avisos'],
  wasScheduled: ['Your first try is already scheduled', 'Sua primeira tentativa já está agendada'],
  wentOut: ['Your first try already went out', 'Sua primeira tentativa já foi enviada'],
  wholeSchool: ['Whole school', 'Escola toda'],
} as const satisfies Phrases;

export const troublePhrases = {
  backup: [
    'The server cannot make its daily backup, so recent records have no spare copy.',
    'O servidor não consegue fazer o backup diário, e os registros recentes estão sem cópia.',
  ],
  damage: [
    "The server's database is damaged, and needs to be restored from a backup.",
    'O banco de dados do servidor está danificado e precisa ser restaurado de um backup.',
  ],
  disk: [
    "The server's disk is full or failing, so it saves nothing. Attendance waits on the phones.",
    'O disco do servidor está cheio ou com defeito, e nada é salvo. As chamadas aguardam nos celulares.',
  ],
  ledger: [
    'The server cannot write to its backup folder.',
    'O servidor não consegue gravar na pasta de backups.',
  ],
  tell: ['Tell whoever runs the server today.', 'Avise hoje quem administra o servidor.'],
  tellAt: [
    'Tell whoever runs the server today: {{contact}}',
    'Avise hoje quem administra o servidor: {{contact}}',
  ],
} as const satisfies Phrases;
