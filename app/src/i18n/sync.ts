import type { Phrases } from '@sunday-school/core';

export const syncPhrases = {
  allSent: ['Everything is on the server', 'Tudo já está no servidor'],
  connectBy: [
    'Connect by {{date}}, or this browser may erase what waits',
    'Conecte-se até {{date}}, ou este navegador pode apagar o que está pendente',
  ],
  discardText: [
    'It will not reach the server, and cannot be brought back.',
    'Ela não chegará ao servidor e não poderá ser recuperada.',
  ],
  discardTitle: ['Discard this change?', 'Descartar esta alteração?'],
  kept_one: [
    '{{count}} change is kept on this phone',
    '{{count}} alteração está guardada neste celular',
  ],
  kept_other: [
    '{{count}} changes are kept on this phone',
    '{{count}} alterações estão guardadas neste celular',
  ],
  lostOnDelete_one: [
    '{{count}} change on this phone has not synced, and will be lost.',
    '{{count}} alteração deste celular não foi enviada e será perdida.',
  ],
  lostOnDelete_other: [
    '{{count}} changes on this phone have not synced, and will be lost.',
    '{{count}} alterações deste celular não foram enviadas e serão perdidas.',
  ],
  needAttention_one: ['{{count}} change needs attention', '{{count}} alteração precisa de atenção'],
  needAttention_other: [
    '{{count}} changes need attention',
    '{{count}} alterações precisam de atenção',
  ],
  needsAttention: ['Needs attention', 'Precisa de atenção'],
  observation: ['Observation', 'Observação'],
  offline: ['Offline', 'Offline'],
  offlinePending_one: [
    'Offline – {{count}} change pending',
    'Offline – {{count}} alteração pendente',
  ],
  offlinePending_other: [
    'Offline – {{count}} changes pending',
    'Offline – {{count}} alterações pendentes',
  ],
  offlineText: [
    'The server cannot be reached. Saved changes stay on this phone, and are sent by themselves when it can.',
    'O servidor está fora de alcance. As alterações salvas ficam neste celular e são enviadas sozinhas quando for possível.',
  ],
  rightDate: ['The right date', 'A data certa'],
  saveUnderDate: ['Save under this date', 'Salvar nesta data'],
  sendNow: ['Send now', 'Enviar agora'],
  sending_one: ['Sending {{count}} change…', 'Enviando {{count}} alteração…'],
  sending_other: ['Sending {{count}} changes…', 'Enviando {{count}} alterações…'],
  sheet: ['Attendance', 'Chamada'],
  signOutText: [
    'Unsynced changes stay on this phone, and are sent when you sign in here again with this account.',
    'As alterações não enviadas ficam neste celular e são enviadas quando você entrar aqui de novo com esta conta.',
  ],
  signOutTitle_one: ['{{count}} change has not synced', '{{count}} alteração não foi enviada'],
  signOutTitle_other: [
    '{{count}} changes have not synced',
    '{{count}} alterações não foram enviadas',
  ],
  skippedMarks: [
    'The rest of the sheet was saved. These marks were not, because the people are not in the class. Enrol them, then try again.',
    'O resto da chamada foi salvo. Estas marcações não, porque as pessoas não estão na classe. Matricule-as e tente novamente.',
  ],
  storageFull: [
    "Not saved: this phone's storage refused it. Free some space and save again. Keep this screen open.",
    'Não foi salvo: o armazenamento deste celular recusou. Libere espaço e salve de novo. Mantenha esta tela aberta.',
  ],
  student: ['New student', 'Novo aluno'],
  tapsUnkept: [
    "This phone's storage is full, so these changes would be lost if the app closed.",
    'O armazenamento deste celular está cheio; estas alterações se perdem se o aplicativo fechar.',
  ],
  title: ['Pending changes', 'Alterações pendentes'],
  unreadable: ['A change cannot be read', 'Uma alteração não pode ser lida'],
  unreadableText: [
    'It is set aside on this phone. A newer version of the app may be able to send it.',
    'Ela está guardada à parte neste celular. Uma versão mais nova do aplicativo talvez consiga enviá-la.',
  ],
  unsentOnLeave_one: [
    '{{count}} change has not synced, and the school will no longer accept it.',
    '{{count}} alteração não foi enviada, e a escola não a aceitará mais.',
  ],
  unsentOnLeave_other: [
    '{{count}} changes have not synced, and the school will no longer accept them.',
    '{{count}} alterações não foram enviadas, e a escola não as aceitará mais.',
  ],
} as const satisfies Phrases;
