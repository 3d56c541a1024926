import type { Phrases } from '@sunday-school/core';

export const studentPhrases = {
  attendance: ['My attendance', 'Minha frequência'],
  cannotOpenLink: [
    'No browser on this phone could open {{address}}',
    'Nenhum navegador deste celular conseguiu abrir {{address}}',
  ],
  myClass: ['My class', 'Minha classe'],
  nextLesson_one: ['Next lesson', 'Próxima lição'],
  nextLesson_other: ['Next lessons', 'Próximas lições'],
  openTest_one: ['Test to answer', 'Prova para responder'],
  openTest_other: ['Tests to answer', 'Provas para responder'],
  seeClass: ['See the class', 'Ver a classe'],
  toAnswer: ['{{count}} to answer', '{{count}} para responder'],
  unseen_one: ['{{count}} new', '{{count}} novo'],
  unseen_other: ['{{count}} new', '{{count}} novos'],
  waiting: ['{{count}} waiting', '{{count}} aguardando'],
} as const satisfies Phrases;
