import type { Phrases } from '@sunday-school/core';

export const accessPhrases = {
  askAgain: ['Make a new request', 'Fazer novo pedido'],
  askToJoin: ['Ask to join', 'Pedir para entrar'],
  cancelRequest: ['Cancel request', 'Cancelar pedido'],
  cancelTitle: ['Cancel your request?', 'Cancelar seu pedido?'],
  chooseSchool: ['Join your school, or start one.', 'Entre na sua escola ou crie uma.'],
  city: ['City', 'Cidade'],
  codeHint: [
    "Six letters and digits, from your school's secretary.",
    'Seis letras e números, fornecidos pela secretaria.',
  ],
  create: ['Create school', 'Criar escola'],
  createHint: [
    'You become its secretary. The time zone and the currency are taken from this phone, and can be changed in School settings.',
    'Você ficará com a secretaria. O fuso e a moeda vêm deste celular e podem ser alterados em Ajustes da escola.',
  ],
  createText: ['For the secretary who sets it up', 'Para quem vai organizar a escola'],
  invited: [
    'Sign in first. Your join code will be filled in.',
    'Entre primeiro. Seu código já estará preenchido.',
  ],
  join: ['Join with code', 'Entrar com código'],
  joinAs: ['I am joining as', 'Estou entrando como'],
  joinText: ['For teachers and students', 'Para professores e alunos'],
  note: [
    'How the secretary may know you (optional)',
    'Como a secretaria reconhece você (opcional)',
  ],
  noteHint: [
    "For example, your class or a parent's name.",
    'Por exemplo, sua classe ou o nome de um dos pais.',
  ],
  refresh: ['Refresh', 'Atualizar'],
  rejected: ['Your request was not approved', 'Seu pedido não foi aprovado'],
  removed: ['You are no longer a member', 'Você não é mais membro'],
  schoolName: ['School name', 'Nome da escola'],
  signIn: ['Sign in', 'Entrar'],
  signInHint: [
    'New here? You can create an account on the next page.',
    'Primeira vez? Você cria sua conta na próxima página.',
  ],
  tagline: [
    'Take the roll in seconds, with or without a signal.',
    'Faça a chamada em segundos, com ou sem sinal.',
  ],
  waiting: ['Waiting for approval', 'Aguardando aprovação'],
  waitingText: [
    'You asked to join as {{role}}. This screen moves on by itself once the secretary approves.',
    'Você pediu para entrar como {{role}}. Esta tela avança sozinha quando a secretaria aprovar.',
  ],
  welcome: ['Welcome, {{name}}', 'Boas-vindas, {{name}}'],
} as const satisfies Phrases;

export const profilePhrases = {
  account: ['Account', 'Conta'],
  allow: ['Allow', 'Permitir'],
  changeName: ['Change your name', 'Alterar seu nome'],
  currency: ['Currency', 'Moeda'],
  currencyHint: [
    'A three-letter code, such as USD. Amounts are not converted.',
    'Um código de três letras, como BRL. Os valores não são convertidos.',
  ],
  dark: ['Dark', 'Escuro'],
  deleteAction: ['Delete my data', 'Excluir meus dados'],
  deleteText: [
    'Your account, its sign-ins and your test answers are erased now. What you wrote for the school stays, by "removed user". Your record in the school\'s list of people stays until a secretary erases it. This cannot be undone.',
    'Sua conta, seus acessos e suas respostas de provas são apagados agora. O que você escreveu para a escola permanece, como "usuário removido". Seu registro na lista de pessoas fica até a secretaria apagá-lo. Isto não pode ser desfeito.',
  ],
  deleteTitle: ['Delete your data?', 'Excluir seus dados?'],
  deleted: ['Your data was deleted', 'Seus dados foram excluídos'],
  eraseSchool: ['Erase the school too', 'Apagar a escola também'],
  eraseSchoolTitle: ['Erase the whole school?', 'Apagar a escola inteira?'],
  language: ['Language', 'Idioma'],
  leave: ['Leave school', 'Sair da escola'],
  leaveText: [
    'Your history stays with the school. To come back, you ask to join again.',
    'Seu histórico fica com a escola. Para voltar, faça um novo pedido.',
  ],
  leaveTitle: ['Leave {{school}}?', 'Sair de {{school}}?'],
  light: ['Light', 'Claro'],
  name: ['Name', 'Nome'],
  notifications: ['Notifications', 'Notificações'],
  notificationsDenied: [
    "Notifications are blocked for this app. Allow them in your phone's or browser's settings. Announcements still appear in the feed.",
    'As notificações deste aplicativo estão bloqueadas. Permita nos ajustes do celular ou do navegador. Os avisos continuam aparecendo no mural.',
  ],
  notificationsUnasked: [
    'Announcements can be shown as notifications.',
    'Os avisos podem aparecer como notificações.',
  ],
  requestDeletion: ['Request data deletion', 'Solicitar exclusão de dados'],
  schoolSettings: ['School settings', 'Ajustes da escola'],
  settings: ['Settings', 'Ajustes'],
  signOut: ['Sign out', 'Sair da conta'],
  system: ['Automatic', 'Automático'],
  theme: ['Theme', 'Tema'],
  timeZone: ['Time zone', 'Fuso horário'],
  timeZoneHint: [
    'It decides what "today" is on attendance sheets.',
    'Ele define o que é "hoje" nas chamadas.',
  ],
  title: ['Profile', 'Perfil'],
  usePhoneZone: ['Use {{zone}}', 'Usar {{zone}}'],
} as const satisfies Phrases;
