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
  title: ['Announcements', 'Avisos'],
  wholeSchool: ['Whole school', 'Escola toda'],
} as const satisfies Phrases;
