import type { Phrases } from '@sunday-school/core';

/** The privacy page. A change to what is stored, shown or erased changes its sentence here. */
export const privacyPhrases = {
  language: ['English', 'Português'],

  onServer: ['What this server stores', 'O que este servidor guarda'],
  account: [
    'Your account: your name, your e-mail and a hash of your password, never the password itself. After a password link, the school that issued it.',
    'Sua conta: seu nome, seu e-mail e um hash da sua senha, nunca a própria senha. Após um link de senha, a escola que o gerou.',
  ],
  membership: [
    "Your place in a school: your role, the birth date and note that you may give when you ask to join, and the secretary's decisions.",
    'Seu vínculo com uma escola: sua função, a data de nascimento e o recado que você pode informar ao pedir para entrar, e as decisões da secretaria.',
  ],
  people: [
    "The school's people, including children and others without an account: name, classes and, if entered, birth date and phone. For someone who came from a file, a hash of their row, to recognise it again.",
    'As pessoas da escola, inclusive crianças e outras sem conta: nome, classes e, se informados, data de nascimento e telefone. De quem veio de um arquivo, um hash da sua linha, para reconhecê-la de novo.',
  ],
  records: [
    "The school's records: attendance and who marked it, offerings, teachers' observations, lessons, tests with their answers and scores, announcements and finance.",
    'Os registros da escola: a presença e quem a marcou, ofertas, observações dos professores, lições, provas com respostas e notas, avisos e finanças.',
  ],
  technical: [
    "When each of your sign-ins was last used, and your phone's token for notifications, if it has one. To stop guessing, tries at signing in and joining are counted for up to a day, under a hash of the e-mail, account or network address. A hash of each browser and address where you signed in is kept for {{familiarDays}} days, so that guessers cannot lock you out.",
    'Quando cada sessão sua foi usada pela última vez e o token de notificações do seu celular, se houver. Para impedir adivinhações, as tentativas de entrar na conta ou em uma escola são contadas por até um dia, sob um hash do e-mail, da conta ou do endereço de rede. Um hash de cada navegador e endereço em que você entrou é guardado por {{familiarDays}} dias, para que ninguém bloqueie seu acesso errando a senha.',
  ],

  onPhone: ['What your phone or browser stores', 'O que seu celular ou navegador guarda'],
  phoneCopy: [
    "To work without a signal: your sign-in, the server's address, your preferences, a copy of school data that your role may see, your drafts, and changes that are waiting to be sent. Rolls and observations that it has sent stay for {{journalDays}} days, with their names, in case the server must be restored from a backup.",
    'Para funcionar sem sinal: sua sessão, o endereço do servidor, suas preferências, uma cópia de dados da escola que sua função pode ver, seus rascunhos e as alterações que aguardam envio. As chamadas e observações já enviadas ficam por {{journalDays}} dias, com os nomes, caso o servidor precise ser restaurado de um backup.',
  ],
  phoneSignOut: [
    'Signing out by choice removes the copy and what was sent. Drafts and unsent changes stay for your next sign-in. Deleting your account removes them from the device on which you do it.',
    'Sair da conta por vontade própria remove a cópia e o que já foi enviado. Rascunhos e alterações não enviadas ficam para quando você entrar de novo. Excluir a conta os remove do aparelho em que você fizer isso.',
  ],

  whoSees: ['Who sees it', 'Quem vê'],
  secretaries: [
    "Secretaries see all of their school's records, and the e-mails of its members and applicants. They can issue a link that sets a new password for a member.",
    'A secretaria vê todos os registros da sua escola e os e-mails dos membros e de quem pediu para entrar. Ela pode gerar um link que define uma nova senha para um membro.',
  ],
  leaders: [
    "Coordinators see the people and the records of every class. They and the secretaries can export the school's list of people.",
    'Os coordenadores veem as pessoas e os registros de todas as classes. Eles e a secretaria podem exportar a lista de pessoas da escola.',
  ],
  teachers: [
    "Teachers see the school's people, with birth dates and phones, and the records of their own classes.",
    'Os professores veem as pessoas da escola, com datas de nascimento e telefones, e os registros das suas próprias classes.',
  ],
  students: [
    'Students see their own classes, attendance and tests, and the announcements for them.',
    'Os alunos veem suas próprias classes, presença e provas, e os avisos destinados a eles.',
  ],
  operator: [
    "Whoever runs this server can read its database and backups. Other schools on it see nothing of your school's.",
    'Quem administra este servidor pode ler o banco de dados e os backups. As outras escolas que o usam não veem nada da sua.',
  ],

  thirdParties: ['What goes to others', 'O que vai para terceiros'],
  noTracking: [
    'The app has no advertising and sets no cookies.',
    'O aplicativo não tem anúncios e não usa cookies.',
  ],
  crashReports: [
    "A phone app that was built with crash reports sends them to Google's Firebase Crashlytics: the error, where in the code it happened, the phone's model and system, and an identifier of the installation. The app adds nothing of your account to them. The web app sends none.",
    'Um aplicativo de celular compilado com relatórios de falhas os envia ao Firebase Crashlytics, do Google: o erro, o ponto do código em que ocorreu, o modelo e o sistema do celular e um identificador da instalação. O aplicativo não acrescenta a eles nada da sua conta. A versão web não envia nenhum.',
  ],
  relay: [
    "To notify phones, this server sends each announcement's title and text, with the tokens of its recipients' phones, to a push relay that its operator chose. Notifications reach phones through Apple or Google.",
    'Para notificar os celulares, este servidor envia o título e o texto de cada aviso, com os tokens dos celulares dos destinatários, a um serviço de push escolhido por quem o administra. As notificações chegam aos celulares por meio da Apple ou do Google.',
  ],
  noRelay: [
    'This server uses no push relay: announcements go from it straight to the app.',
    'Este servidor não usa serviço de push: os avisos vão dele direto para o aplicativo.',
  ],

  howLong: ['For how long', 'Por quanto tempo'],
  kept: [
    "Your account and the school's records stay until they are deleted. Leaving a school does not delete them. A deleted attendance sheet is kept, with the names of those who were added on it, so that it can be restored.",
    'Sua conta e os registros da escola ficam até serem excluídos. Sair de uma escola não os exclui. Uma chamada excluída fica guardada, com os nomes de quem foi adicionado nela, para poder ser restaurada.',
  ],
  sessions: [
    'A sign-in ends when you sign out, or after {{sessionDays}} days without use.',
    'Uma sessão termina quando você sai da conta, ou após {{sessionDays}} dias sem uso.',
  ],
  backups: [
    "The server's automatic backups are deleted after {{backupDays}} days, and until then hold what was erased since. The newest sound one stays until there is a newer, and a server that was switched off may take two days to catch up. A restore erases again. Any other copy is the operator's to delete.",
    'Os backups automáticos do servidor são excluídos após {{backupDays}} dias e, até lá, contêm o que foi apagado nesse meio-tempo. O mais recente em bom estado fica até haver outro, e um servidor que ficou desligado pode levar dois dias para se atualizar. Uma restauração apaga de novo o que já havia sido apagado. Outras cópias ficam a cargo de quem administra o servidor.',
  ],
  operatorBackups: [
    'Backups of this server are up to its operator, who decides how long they are kept. They may hold what was erased since.',
    'Os backups deste servidor ficam a cargo de quem o administra, que decide por quanto tempo são guardados. Eles podem conter o que foi apagado nesse meio-tempo.',
  ],

  howToDelete: ['How to delete it', 'Como excluir'],
  deleteAccount: [
    'In the app, on a phone or in a browser, choose "Request data deletion" in Profile, or on the screens where you choose a school or wait for approval. Your account, your sign-ins, your test answers and scores, and what you gave when you asked to join are erased at once.',
    'No aplicativo, no celular ou no navegador, escolha "Solicitar exclusão de dados" em Perfil ou nas telas em que você escolhe uma escola ou aguarda aprovação. Sua conta, suas sessões, suas respostas e notas de provas e o que você informou ao pedir para entrar são apagados na hora.',
  ],
  whatStays: [
    'What you wrote for the school stays, by "{{removedUser}}".',
    'O que você escreveu para a escola permanece, como de "{{removedUser}}".',
  ],
  deleteRecord: [
    "You choose whether the name, birth date and phone in your record among the school's people go too, also in a school that you have left. If so, the secretary is shown whose record it is, and they are erased after {{erasureDays}} days, or sooner by the secretary. They stay if the secretary finds that the record is somebody else's or chooses to link or merge it, and while another account is linked to it.",
    'Você escolhe se o nome, a data de nascimento e o telefone do seu cadastro entre as pessoas da escola também são apagados, mesmo em uma escola da qual já saiu. Se sim, a secretaria vê de quem é o cadastro, e eles são apagados após {{erasureDays}} dias, ou antes, por ela. Eles ficam se a secretaria concluir que o cadastro é de outra pessoa ou decidir vinculá-lo ou uni-lo a outro, e enquanto outra conta estiver vinculada a ele.',
  ],
  deletePerson: [
    "You can also ask the secretary to erase those details, or your child's. Either way, attendance then counts without a name. Observations stay until the school deletes them.",
    'Você também pode pedir à secretaria que apague esses dados, ou os de seu filho ou filha. Nos dois casos, a presença passa a contar sem nome. As observações ficam até a escola excluí-las.',
  ],
  deleteSchool: [
    "A school's last secretary hands over the role first. Its only member erases the whole school with their account, or deletes the school alone by leaving it.",
    'A última pessoa da secretaria precisa antes passar a função a outra. O único membro de uma escola apaga a escola inteira junto com a conta, ou exclui só a escola ao sair dela.',
  ],

  contact: ['Contact', 'Contato'],
  askOperator: [
    'With a question about your data, contact whoever runs this server:',
    'Se tiver dúvidas sobre seus dados, fale com quem administra este servidor:',
  ],
  askSecretary: [
    "With a question about your data, ask your school's secretary.",
    'Se tiver dúvidas sobre seus dados, fale com a secretaria da sua escola.',
  ],
} as const satisfies Phrases;
