import type { Phrases } from '@sunday-school/core';

export const importPhrases = {
  sameAsLine: ['The same person as line {{line}}', 'A mesma pessoa da linha {{line}}'],
  notEnrolled: ['Archived, so not enrolled', 'No arquivo, por isso sem matrícula'],
} as const satisfies Phrases;
