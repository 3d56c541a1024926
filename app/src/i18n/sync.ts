import type { Phrases } from '@sunday-school/core';

export const syncPhrases = {
  allSent: ['Everything is on the server', 'Tudo já está no servidor'],
  connectBy: [
    'Connect by {{date}}, or this browser may erase what waits',
    'Conecte-se até {{date}}, ou este navegador pode apagar o que está pendente',
  ],
  deleteObservation: ['You deleted an observation.', 'Você excluiu uma observação.'],
  deleteSheet: ['You deleted this sheet.', 'Você excluiu esta chamada.'],
  discardText: [
    'It will not reach the server, and cannot be brought back.',
    'Ela não chegará ao servidor e não poderá ser recuperada.',
  ],
  discardTitle: ['Discard this change?', 'Descartar esta alteração?'],
  earlierAccount: ['the account that was used here', 'a conta usada aqui'],
  joinSheets: ['Join the two sheets', 'Juntar as duas chamadas'],
  kept_one: [
    '{{count}} change is kept on this phone',
    '{{count}} alteração está guardada neste celular',
  ],
  kept_other: [
    '{{count}} changes are kept on this phone',
    '{{count}} alterações estão guardadas neste celular',
  ],
  lostClass: [
    '{{name}} is no longer one of your classes. This is sent by itself if you get it back. Or share it with the secretary.',
    '{{name}} não é mais uma classe sua. Isto será enviado sozinho se você voltar a ela. Ou compartilhe com a secretaria.',
  ],
  lostEitherClass: [
    '{{name}} or {{other}} is no longer one of your classes. This is sent by itself if you get it back.',
    '{{name}} ou {{other}} não é mais uma classe sua. Isto será enviado sozinho se você voltar a ela.',
  ],
  lostOnDelete_one: [
    '{{count}} change on this phone has not synced, and will be lost.',
    '{{count}} alteração deste celular não foi enviada e será perdida.',
  ],
  lostOnDelete_other: [
    '{{count}} changes on this phone have not synced, and will be lost.',
    '{{count}} alterações deste celular não foram enviadas e serão perdidas.',
  ],
  mergeNewcomers: [
    'You merged two newcomers into one person.',
    'Você juntou dois alunos novos em uma só pessoa.',
  ],
  move: ['Moved sheet', 'Chamada transferida'],
  moveAnyway: ['Move it anyway', 'Transferir mesmo assim'],
  movesTo: ['To {{name}}, {{date}}', 'Para {{name}}, {{date}}'],
  needAttention_one: ['{{count}} change needs attention', '{{count}} alteração precisa de atenção'],
  needAttention_other: [
    '{{count}} changes need attention',
    '{{count}} alterações precisam de atenção',
  ],
  needsAttention: ['Needs attention', 'Precisa de atenção'],
  notSaved: ['Not saved', 'Não salva'],
  observation: ['Observation', 'Observação'],
  observationEdit: ['Edited observation', 'Observação editada'],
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
  openSheet: ['Open the sheet', 'Abrir a chamada'],
  otherDetails: ['Its date or its student was changed.', 'A data ou o aluno foi alterado.'],
  putBackSheet: [
    'You put back an earlier version of this sheet.',
    'Você voltou esta chamada a uma versão anterior.',
  ],
  redo: ['Correction', 'Correção'],
  restoreSheet: ['You brought this sheet back.', 'Você recuperou esta chamada.'],
  reviewed: ["You looked at this sheet's notices.", 'Você conferiu os avisos desta chamada.'],
  rightDate: ['The right date', 'A data certa'],
  saveUnderDate: ['Save under this date', 'Salvar nesta data'],
  sendNow: ['Send now', 'Enviar agora'],
  sending_one: ['Sending {{count}} change…', 'Enviando {{count}} alteração…'],
  sending_other: ['Sending {{count}} changes…', 'Enviando {{count}} alterações…'],
  shareAsText: ['Share as text', 'Compartilhar texto'],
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
  signOutUnsaved_one: [
    '{{count}} sheet has taps that are not saved. They stay on this phone, and count only once you save them.',
    '{{count}} chamada tem marcações não salvas. Elas ficam neste celular e só contam depois de salvas.',
  ],
  signOutUnsaved_other: [
    '{{count}} sheets have taps that are not saved. They stay on this phone, and count only once you save them.',
    '{{count}} chamadas têm marcações não salvas. Elas ficam neste celular e só contam depois de salvas.',
  ],
  skippedMarks: [
    'The rest of the sheet was saved. These marks were not, because the people are not in the class. Enrol them, then try again.',
    'O resto da chamada foi salvo. Estas marcações não, porque as pessoas não estão na classe. Matricule-as e tente novamente.',
  ],
  storageFull: [
    "Not saved: this phone's storage refused it. Free some space and save again. Keep this screen open.",
    'Não foi salvo: o armazenamento deste celular recusou. Libere espaço e salve de novo. Mantenha esta tela aberta.',
  ],
  strandedTaps: [
    'These taps were not saved, and the class is no longer yours. They come back if it does.',
    'Estas marcações não foram salvas, e a classe não é mais sua. Elas voltam se você voltar à classe.',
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
  waitForSignIn_one: [
    '{{count}} change waits on this phone. To send it, sign in with {{account}}.',
    '{{count}} alteração aguarda neste celular. Para enviá-la, entre com {{account}}.',
  ],
  waitForSignIn_other: [
    '{{count}} changes wait on this phone. To send them, sign in with {{account}}.',
    '{{count}} alterações aguardam neste celular. Para enviá-las, entre com {{account}}.',
  ],
} as const satisfies Phrases;
