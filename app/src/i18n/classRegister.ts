import type { Phrases } from '@sunday-school/core';

export const classRegisterPhrases = {} as const satisfies Phrases;
