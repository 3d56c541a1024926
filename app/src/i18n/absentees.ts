import type { Phrases } from '@sunday-school/core';

export const absenteePhrases = {
  allClasses: ['All classes', 'Todas as classes'],
  asOf: ['as of {{time}}', 'em {{time}}'],
  call: ['Call {{name}}, {{phone}}', 'Ligar para {{name}}, {{phone}}'],
  cannotDial: [
    'This device has no app for that. The number is {{phone}}.',
    'Este aparelho não tem aplicativo para isso. O número é {{phone}}.',
  ],
  class: ['Class', 'Classe'],
  contact: ['contact', 'contato'],
  contacted: ['Contacted by {{name}} on {{date}}', 'Contato feito por {{name}} em {{date}}'],
  counted_one: [
    '{{count}} person with {{atLeast}}+ absences in a row',
    '{{count}} pessoa com {{atLeast}}+ faltas seguidas',
  ],
  counted_other: [
    '{{count, number}} people with {{atLeast}}+ absences in a row',
    '{{count, number}} pessoas com {{atLeast}}+ faltas seguidas',
  ],
  lastCame: ['Last came on {{date}}', 'Última presença em {{date}}'],
  lastCameToYou: [
    'Last came to your class on {{date}}',
    'Última presença na sua classe em {{date}}',
  ],
  length: ['Absences in a row', 'Faltas seguidas'],
  neverCame: ['Never marked present', 'Nenhuma presença registrada'],
  neverCameToYou: ['Never marked present in your class', 'Nenhuma presença na sua classe'],
  noPhone: ['No phone number', 'Sem telefone'],
  nobody: [
    'Nobody with {{atLeast}}+ absences in a row',
    'Ninguém com {{atLeast}}+ faltas seguidas',
  ],
  nobodyText: [
    'Keep taking the roll. Whoever stops coming appears here.',
    'Continue fazendo a chamada. Quem deixar de vir aparece aqui.',
  ],
  notContacted: ['Not contacted yet', 'Ainda sem contato'],
  note: ['Note a contact', 'Registrar contato'],
  noteFor: ['Note a contact: {{name}}', 'Registrar contato: {{name}}'],
  noteHint: ['Saved as an observation in {{name}}.', 'Fica como observação em {{name}}.'],
  noteText: ['What did you hear? (optional)', 'O que você soube? (opcional)'],
  people_one: ['{{count}} person', '{{count}} pessoa'],
  people_other: ['{{count, number}} people', '{{count, number}} pessoas'],
  plainNote: ['Contacted about their absence.', 'Contato feito por causa das faltas.'],
  text: ['Text {{name}}, {{phone}}', 'Enviar SMS para {{name}}, {{phone}}'],
  title: ['Stopped coming', 'Deixaram de vir'],
  uncounted: [
    'People with {{atLeast}}+ absences in a row',
    'Pessoas com {{atLeast}}+ faltas seguidas',
  ],
  unsent: [
    'Sheets that wait on this phone are not counted here yet.',
    'As chamadas que aguardam neste celular ainda não contam aqui.',
  ],
} as const satisfies Phrases;
