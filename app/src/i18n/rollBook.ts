import type { Phrases } from '@sunday-school/core';

export const rollBookPhrases = {
  absent: ['Absent', 'Falta'],
  absentLetter: ['A', 'F'],
  asOf: ['Students as of {{date}}', 'Alunos em {{date}}'],
  blank: ['Print blank', 'Em branco'],
  blankName: ['Print blank register', 'Imprimir caderneta em branco'],
  date: ['Date', 'Data'],
  emptyCell: ['Empty', 'Vazio'],
  figuresOnly: ['Figures only', 'Só os números'],
  notOnRoll: ['Not on that roll', 'Fora daquela chamada'],
  openSheet: ['Open the sheet of {{date}}', 'Abrir a chamada de {{date}}'],
  present: ['Present', 'Presente'],
  print: ['Print', 'Imprimir'],
  title: ['Register', 'Caderneta'],
  wholePeriod: ['Whole period', 'Todo o período'],
} as const satisfies Phrases;
