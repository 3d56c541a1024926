import type { Phrases } from '@sunday-school/core';

export const financePhrases = {
  add: ['Add entry', 'Adicionar lançamento'],
  amountIn: ['Amount ({{currency}})', 'Valor ({{currency}})'],
  balance: ['Balance of the period', 'Saldo do período'],
  balanceAfter: ['Balance {{amount}}', 'Saldo {{amount}}'],
  balanceColumn: ['Balance', 'Saldo'],
  byCategory: ['Totals by category', 'Totais por categoria'],
  byHand: [
    'Offerings entered by hand for that day: {{byHand}}',
    'Ofertas lançadas à mão nesse dia: {{byHand}}',
  ],
  category: ['Category', 'Categoria'],
  changedMeanwhile: [
    'An entry changed while the statement was being made. Try again.',
    'Um lançamento mudou enquanto o extrato era gerado. Tente de novo.',
  ],
  closing: ['Totals and closing balance', 'Totais e saldo final'],
  collection: ['Collection', 'Coleta'],
  deleteTitle: ['Delete this entry?', 'Excluir este lançamento?'],
  description: ['Description', 'Histórico'],
  donation: ['Donation', 'Doação'],
  earlierDays: ['Show earlier days', 'Mostrar dias anteriores'],
  edit: ['Edit entry', 'Editar lançamento'],
  event: ['Event', 'Evento'],
  expense: ['Expense', 'Despesa'],
  fromSheets: ['Sheets of {{date}}', 'Chamadas de {{date}}'],
  income: ['Income', 'Receita'],
  mark: ['Mark as recorded', 'Marcar como lançado'],
  marked: ['{{date}} is marked as recorded', 'Dia {{date}} marcado como lançado'],
  markText: [
    '{{amount}} of {{date}} leaves this list for good. No entry is added, and the balance stays as it is.',
    'O valor de {{amount}}, de {{date}}, sai desta lista de vez. Nenhum lançamento é criado, e o saldo não muda.',
  ],
  markTitle: ['Mark as recorded, with no entry?', 'Marcar como já lançado?'],
  material: ['Material', 'Material'],
  none: ['No entries in this period – add one', 'Nenhum lançamento neste período – adicione um'],
  note: ['Note (optional)', 'Observação (opcional)'],
  offering: ['Offering', 'Oferta'],
  opening: ['Opening balance', 'Saldo anterior'],
  other: ['Other', 'Outros'],
  record: ['Record', 'Lançar'],
  recorded: ['{{amount}} recorded under {{date}}', 'Lançado em {{date}}: {{amount}}'],
  recordedBefore: [
    'The offerings of {{date}} were already recorded',
    'As ofertas de {{date}} já tinham sido lançadas',
  ],
  running: ['Running balance', 'Saldo acumulado'],
  sameMoney: ['It is the same money', 'É o mesmo dinheiro'],
  savedElsewhere: ['Saved under {{date}}', 'Salvo em {{date}}'],
  sheetsLowered: ['Correction to the sheets of {{date}}', 'Estorno das chamadas de {{date}}'],
  soFar: [
    'On the sheets: {{sheets}} · recorded: {{recorded}}',
    'Nas chamadas: {{sheets}} · lançado: {{recorded}}',
  ],
  statement: ['Cash flow', 'Fluxo de caixa'],
  title: ['Finance', 'Finanças'],
  twiceText: [
    '{{byHand}} of offerings was entered by hand for {{date}}. If that is the same money, it would count twice.',
    'Já há {{byHand}} em ofertas lançadas à mão em {{date}}. Se for o mesmo dinheiro, ele será contado duas vezes.',
  ],
  twiceTitle: ['Record {{sheets}} as well?', 'Lançar mais {{sheets}}?'],
  type: ['Type', 'Tipo'],
  unrecorded: ['Sheet offerings to record', 'Ofertas das chamadas a lançar'],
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
