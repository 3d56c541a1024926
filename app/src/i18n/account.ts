import type { Phrases } from '@sunday-school/core';

export const accessPhrases = {
  askAgain: ['Make a new request', 'Fazer novo pedido'],
  askToJoin: ['Ask to join', 'Pedir para entrar'],
  badLink: ['This link cannot be opened', 'Não é possível abrir este link'],
  cancelRequest: ['Cancel request', 'Cancelar pedido'],
  cancelTitle: ['Cancel your request?', 'Cancelar seu pedido?'],
  chooseSchool: ['Join your school, or start one.', 'Entre na sua escola ou crie uma.'],
  city: ['City', 'Cidade'],
  codeHint: [
    "Six letters and digits, from your school's secretary.",
    'Seis letras e números, fornecidos pela secretaria.',
  ],
  continue: ['Continue', 'Continuar'],
  create: ['Create school', 'Criar escola'],
  createHint: [
    'You become its secretary. The time zone and the currency are taken from this phone, and can be changed in School settings.',
    'Você ficará com a secretaria. O fuso e a moeda vêm deste celular e podem ser alterados em Ajustes da escola.',
  ],
  createText: ['For the secretary who sets it up', 'Para quem vai organizar a escola'],
  insecure: [
    'This address is not secure. It must start with https://',
    'Este endereço não é seguro. Ele deve começar com https://',
  ],
  install: ['Install', 'Instalar'],
  installFromMenu: [
    "To keep offline rolls safe, choose Install or Add to Home screen in the browser's menu.",
    'Para proteger as chamadas offline, escolha Instalar ou Adicionar à tela inicial no menu do navegador.',
  ],
  installOnApple: [
    'Safari erases unsent rolls after 7 days. To keep them, tap Share, then Add to Home Screen, and sign in there.',
    'O Safari apaga chamadas não enviadas após 7 dias. Para evitar, toque em Compartilhar, Adicionar à Tela de Início e entre por lá.',
  ],
  installWhy: [
    'Install the app, so that rolls taken offline stay safe.',
    'Instale o aplicativo para que as chamadas feitas offline fiquem seguras.',
  ],
  invited: [
    'Sign in first. Your invitation opens next.',
    'Entre primeiro. Seu convite abre em seguida.',
  ],
  join: ['Join with code', 'Entrar com código'],
  joinAs: ['I am joining as', 'Estou entrando como'],
  joinText: ['For teachers and students', 'Para professores e alunos'],
  linkHint: [
    "Paste the link from your school's secretary, or scan its code with your camera.",
    'Cole o link enviado pela secretaria ou leia o código dele com a câmera.',
  ],
  linkNeeded: ['A new school needs a link', 'Uma nova escola precisa de um link'],
  linkNeededText: [
    "Ask the server's operator for one, and open it on this device. If your school is here already, join it with its code.",
    'Peça um ao operador do servidor e abra-o neste aparelho. Se sua escola já está aqui, entre com o código dela.',
  ],
  linkOrAddress: ['Invitation link or server address', 'Link do convite ou endereço do servidor'],
  noServerAt: [
    'No Sunday School server answers at {{host}}. Check the address and your connection.',
    'Nenhum servidor da Escola Dominical responde em {{host}}. Confira o endereço e sua conexão.',
  ],
  notNow: ['Not now', 'Agora não'],
  note: [
    'How the secretary may know you (optional)',
    'Como a secretaria reconhece você (opcional)',
  ],
  noteHint: [
    "For example, your class or a parent's name.",
    'Por exemplo, sua classe ou o nome de um dos pais.',
  ],
  openInApp: ['Open in the app', 'Abrir no aplicativo'],
  openInAppHint: [
    'If the app is installed on this phone.',
    'Se o aplicativo estiver instalado neste celular.',
  ],
  otherIssuer: [
    'The sign-in page belonged to another address. Use the link from your secretary.',
    'A página de entrada era de outro endereço. Use o link enviado pela secretaria.',
  ],
  otherServer: ['Use another server', 'Usar outro servidor'],
  refresh: ['Refresh', 'Atualizar'],
  rejected: ['Your request was not approved', 'Seu pedido não foi aprovado'],
  removed: ['You are no longer a member', 'Você não é mais membro'],
  schoolName: ['School name', 'Nome da escola'],
  serverTooNew: [
    'This app is too old for the server. Update the app.',
    'Este aplicativo é antigo demais para o servidor. Atualize o aplicativo.',
  ],
  serverTooOld: [
    'The server is too old for this app. Ask your school to update it.',
    'O servidor é antigo demais para este aplicativo. Peça à escola que o atualize.',
  ],
  signIn: ['Sign in', 'Entrar'],
  signInHint: [
    'New here? You can create an account on the next page.',
    'Primeira vez? Você cria sua conta na próxima página.',
  ],
  switch: ['Switch', 'Trocar'],
  switchSignsOut: [
    'You will be signed out of {{from}}. Go on only if you trust the new address.',
    'Você sairá da sua conta em {{from}}. Continue só se confiar no novo endereço.',
  ],
  switchText: [
    'This app is set to {{from}}. Go on only if you trust the new address.',
    'Este aplicativo usa {{from}}. Continue só se confiar no novo endereço.',
  ],
  switchTitle: ['Switch to {{to}}?', 'Trocar para {{to}}?'],
  switchUnsent_one: [
    '{{count}} change has not been sent to {{from}}. It stays on this phone until you sign in there again.',
    '{{count}} alteração não foi enviada para {{from}}. Ela fica neste celular até você entrar lá de novo.',
  ],
  switchUnsent_other: [
    '{{count}} changes have not been sent to {{from}}. They stay on this phone until you sign in there again.',
    '{{count}} alterações não foram enviadas para {{from}}. Elas ficam neste celular até você entrar lá de novo.',
  ],
  tagline: [
    'Take the roll in seconds, with or without a signal.',
    'Faça a chamada em segundos, com ou sem sinal.',
  ],
  unreadable: [
    'Give the whole invitation link, or an address such as school.example.org',
    'Informe o link do convite inteiro ou um endereço como escola.example.org',
  ],
  waiting: ['Waiting for approval', 'Aguardando aprovação'],
  waitingText: [
    'You asked to join as {{role}}. This screen moves on by itself once the secretary approves.',
    'Você pediu para entrar como {{role}}. Esta tela avança sozinha quando a secretaria aprovar.',
  ],
  welcome: ['Welcome, {{name}}', 'Boas-vindas, {{name}}'],
  whyNewPassword: [
    'Someone at your former school may know your password, because it was once reset with their link. Choose a new one.',
    'Alguém da sua escola anterior pode saber sua senha, pois ela já foi redefinida com um link de lá. Escolha uma nova.',
  ],
} as const satisfies Phrases;

export const profilePhrases = {
  account: ['Account', 'Conta'],
  allow: ['Allow', 'Permitir'],
  changeName: ['Change your name', 'Alterar seu nome'],
  changePassword: ['Change password', 'Alterar senha'],
  clockOf: ['{{city}} time', 'Horário de {{city}}'],
  currency: ['Currency', 'Moeda'],
  currencyHint: ['Amounts are not converted.', 'Os valores não são convertidos.'],
  currentPassword: ['Current password', 'Senha atual'],
  dark: ['Dark', 'Escuro'],
  deleteAction: ['Delete my data', 'Excluir meus dados'],
  deleteSchool: ['Delete school', 'Excluir escola'],
  deleteSchoolText: [
    'You are its only member, so leaving deletes the school with all its people, classes, attendance and finance. Your account stays. This cannot be undone.',
    'Você é o único membro, por isso sair exclui a escola com todas as pessoas, classes, chamadas e finanças. Sua conta permanece. Isto não pode ser desfeito.',
  ],
  deleteSchoolTitle: ['Delete {{school}}?', 'Excluir {{school}}?'],
  deleteText: [
    'Your account, its sign-ins and your test answers are erased now. What you wrote for the school stays, by "removed user". This cannot be undone.',
    'Sua conta, seus acessos e suas respostas de provas são apagados agora. O que você escreveu para a escola permanece, como "usuário removido". Isto não pode ser desfeito.',
  ],
  deleteTitle: ['Delete your data?', 'Excluir seus dados?'],
  dropsRequests_one: [
    '{{count}} request to join is waiting, and goes with it.',
    '{{count}} pedido de entrada está aguardando e será excluído junto.',
  ],
  dropsRequests_other: [
    '{{count}} requests to join are waiting, and go with it.',
    '{{count}} pedidos de entrada estão aguardando e serão excluídos junto.',
  ],
  endsOthers: ['Your other devices will be signed out.', 'Seus outros aparelhos sairão da conta.'],
  erasePerson: [
    'Erase my name, birth date and phone too',
    'Apagar também meu nome, nascimento e telefone',
  ],
  eraseSchool: ['Erase the school too', 'Apagar a escola também'],
  eraseSchoolTitle: ['Erase the whole school?', 'Apagar a escola inteira?'],
  hidePassword: ['Hide password', 'Ocultar senha'],
  language: ['Language', 'Idioma'],
  leave: ['Leave school', 'Sair da escola'],
  leaveAlone: ['You are its only member', 'Você é o único membro'],
  leaveText: [
    'Your history stays with the school. To come back, you ask to join again.',
    'Seu histórico fica com a escola. Para voltar, faça um novo pedido.',
  ],
  leaveTitle: ['Leave {{school}}?', 'Sair de {{school}}?'],
  light: ['Light', 'Claro'],
  name: ['Name', 'Nome'],
  newPassword: ['New password', 'Nova senha'],
  notifications: ['Notifications', 'Notificações'],
  notificationsDenied: [
    "Notifications are blocked for this app. Allow them in your phone's or browser's settings. Announcements still appear in the feed.",
    'As notificações deste aplicativo estão bloqueadas. Permita nos ajustes do celular ou do navegador. Os avisos continuam aparecendo no mural.',
  ],
  notificationsUnasked: [
    'Announcements can be shown as notifications.',
    'Os avisos podem aparecer como notificações.',
  ],
  passwordChanged: ['Password changed', 'Senha alterada'],
  passwordHint: ['At least 8 characters.', 'Pelo menos 8 caracteres.'],
  personGoes: [
    "They are erased after {{days}} days, unless the secretary, who is told, finds that the record is somebody else's or still in use. Attendance counts without your name.",
    'Serão apagados após {{days}} dias, a menos que a secretaria, que é avisada, veja que o registro é de outra pessoa ou ainda está em uso. As presenças contam sem seu nome.',
  ],
  personStays: [
    "Otherwise they stay in the school's list of people until a secretary erases them.",
    'Caso contrário, eles ficam na lista de pessoas da escola até a secretaria apagá-los.',
  ],
  privacy: ['Privacy', 'Privacidade'],
  repeatedTime: [
    'The clocks go back that day and show {{time}} twice. This is the first.',
    'Nesse dia os relógios atrasam e marcam {{time}} duas vezes. Vale a primeira.',
  ],
  requestDeletion: ['Request data deletion', 'Solicitar exclusão de dados'],
  schoolDeleted: ['The school was deleted', 'A escola foi excluída'],
  schoolSettings: ['School settings', 'Ajustes da escola'],
  settings: ['Settings', 'Ajustes'],
  showPassword: ['Show password', 'Mostrar senha'],
  signOut: ['Sign out', 'Sair da conta'],
  skippedTime: [
    'The clocks go forward that day and skip this time. It counts as {{time}}.',
    'Nesse dia os relógios adiantam e pulam este horário. Ele vale como {{time}}.',
  ],
  system: ['Automatic', 'Automático'],
  theme: ['Theme', 'Tema'],
  timeZone: ['Time zone', 'Fuso horário'],
  timeZoneHint: [
    'It decides what "today" is, and every time that is shown. Search by city or by an offset such as GMT-3.',
    'Ele define o que é "hoje" e todos os horários exibidos. Busque pela cidade ou pela diferença, como GMT-3.',
  ],
  title: ['Profile', 'Perfil'],
  usePhoneZone: ["Use this phone's: {{zone}}", 'Usar o deste celular: {{zone}}'],
} as const satisfies Phrases;
