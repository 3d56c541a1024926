import type { Phrases } from '@sunday-school/core';

export const absenteePhrases = {} as const satisfies Phrases;
