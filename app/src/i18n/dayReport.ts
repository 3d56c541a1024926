import type { Phrases } from '@sunday-school/core';

export const dayReportPhrases = {} as const satisfies Phrases;
