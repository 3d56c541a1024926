import type { Phrases } from '@sunday-school/core';

export const syncPhrases = {
  adopt: ['Send from this account', 'Enviar por esta conta'],
  adoptText: [
    'What your earlier account left on this phone goes to {{school}}, in your name.',
    'O que sua conta anterior deixou neste celular vai para {{school}}, em seu nome.',
  ],
  adoptTitle_one: ['Send {{count}} change?', 'Enviar {{count}} alteração?'],
  adoptTitle_other: ['Send {{count}} changes?', 'Enviar {{count}} alterações?'],
  allSent: ['Everything is on the server', 'Tudo já está no servidor'],
  chooseClass: ['Choose a class', 'Escolha uma classe'],
  connectBy: [
    'Connect by {{date}}, or this browser may erase what waits',
    'Conecte-se até {{date}}, ou este navegador pode apagar o que está pendente',
  ],
  deleteObservation: ['You deleted an observation.', 'Você excluiu uma observação.'],
  deleteSheet: ['You deleted this sheet.', 'Você excluiu esta chamada.'],
  discardEarlierText: [
    'This phone holds the only copy of what your earlier account saved.',
    'Este celular tem a única cópia do que sua conta anterior salvou.',
  ],
  discardEarlierTitle_one: ['Discard {{count}} change?', 'Descartar {{count}} alteração?'],
  discardEarlierTitle_other: ['Discard {{count}} changes?', 'Descartar {{count}} alterações?'],
  discardText: [
    'It will not reach the server, and cannot be brought back.',
    'Ela não chegará ao servidor e não poderá ser recuperada.',
  ],
  discardTitle: ['Discard this change?', 'Descartar esta alteração?'],
  earlierAccount: ['the account that was used here', 'a conta usada aqui'],
  earlierText: [
    'The server was restored from a backup that is older than your earlier account. This phone still has what you did with that account.',
    'O servidor foi restaurado de uma cópia de segurança mais antiga que sua conta anterior. Este celular ainda tem o que você fez com ela.',
  ],
  earlierWaits: [
    'The server lost your earlier account, but this phone still has what you did with it. You can send that once you are approved to take attendance.',
    'O servidor perdeu sua conta anterior, mas este celular ainda tem o que você fez com ela. Você poderá enviar isso quando tiver aprovação para fazer a chamada.',
  ],
  fromEarlier_one: [
    '{{count}} change from your earlier account',
    '{{count}} alteração da sua conta anterior',
  ],
  fromEarlier_other: [
    '{{count}} changes from your earlier account',
    '{{count}} alterações da sua conta anterior',
  ],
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
  ofEarlier: ['Earlier account', 'Conta anterior'],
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
  rehome: ['Match by name', 'Associar pelo nome'],
  rehomeText: [
    'Where the class or its students were entered again after the restore, choose the class. Each student is found there by their full name.',
    'Se a classe ou os alunos foram cadastrados de novo depois da restauração, escolha a classe. Cada aluno é localizado nela pelo nome completo.',
  ],
  resending_one: [
    'This phone is sending {{count}} recent change again. If it cannot be applied, it waits under Pending changes.\n\nOnly attendance and observations come back this way. Anything else done since the backup must be entered again.',
    'Este celular está reenviando {{count}} alteração recente. Se não puder ser aplicada, ela fica em Alterações pendentes.\n\nSó chamadas e observações voltam assim. O restante feito desde a cópia de segurança precisa ser lançado de novo.',
  ],
  resending_other: [
    'This phone is sending {{count}} recent changes again. Any that cannot be applied wait under Pending changes.\n\nOnly attendance and observations come back this way. Anything else done since the backup must be entered again.',
    'Este celular está reenviando {{count}} alterações recentes. As que não puderem ser aplicadas ficam em Alterações pendentes.\n\nSó chamadas e observações voltam assim. O restante feito desde a cópia de segurança precisa ser lançado de novo.',
  ],
  restoreSheet: ['You brought this sheet back.', 'Você recuperou esta chamada.'],
  restoredSignIn: [
    'The server was restored from a backup, which signed everyone out. Sign in again. If your account is gone, create it again with the same e-mail.',
    'O servidor foi restaurado de uma cópia de segurança, e todos foram desconectados. Entre de novo. Se sua conta não existir mais, crie outra com o mesmo e-mail.',
  ],
  restoredTitle: ['The server was restored from a backup', 'O servidor foi restaurado'],
  restoredWithoutClass: [
    'Since the server was restored, {{name}} is not one of your classes. This is sent by itself once the secretary gives it back to you. If the class had to be created again, match it by name.',
    'Desde a restauração do servidor, {{name}} não é uma classe sua. Isto será enviado sozinho quando a secretaria devolvê-la a você. Se a classe teve de ser criada de novo, associe pelo nome.',
  ],
  restoredWithoutPeople: [
    'The rest of the sheet was saved. These people are not in the class since the server was restored. Once they are enrolled again, match them by name.',
    'O resto da chamada foi salvo. Estas pessoas não estão na classe desde a restauração do servidor. Depois de matriculadas de novo, associe pelo nome.',
  ],
  reviewed: ["You looked at this sheet's notices.", 'Você conferiu os avisos desta chamada.'],
  rightDate: ['The right date', 'A data certa'],
  saveUnderDate: ['Save under this date', 'Salvar nesta data'],
  sendNow: ['Send now', 'Enviar agora'],
  sending_one: ['Sending {{count}} change…', 'Enviando {{count}} alteração…'],
  sending_other: ['Sending {{count}} changes…', 'Enviando {{count}} alterações…'],
  shareAsText: ['Share as text', 'Compartilhar texto'],
  sheet: ['Attendance', 'Chamada'],
  signOutJournal: [
    "The server cannot be reached. Signing out erases this phone's spare copy of what you sent in the last {{days}} days, which is needed if the server has lost it.",
    'O servidor está fora de alcance. Sair apaga deste celular a cópia reserva do que você enviou nos últimos {{days}} dias, necessária se o servidor tiver perdido esses dados.',
  ],
  signOutOffline: ['Sign out while offline?', 'Sair sem conexão?'],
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
  unmatched: [
    'Not in this class, or not the only one of that name: {{names}}. Their marks go on waiting here.',
    'Fora desta classe, ou com nome repetido: {{names}}. Essas marcações continuam pendentes aqui.',
  ],
  unmatchedAbout: [
    'Not in this class, or not the only one of that name: {{names}}. The observation will be about the whole class.',
    'Fora desta classe, ou com nome repetido: {{names}}. A observação ficará para a classe toda.',
  ],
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
