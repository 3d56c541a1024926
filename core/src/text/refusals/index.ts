import type { Phrase } from '../phrases';
import { accountRefusals } from './accounts';
import { attendanceRefusals } from './attendance';
import { commonRefusals } from './common';
import { importRefusals } from './import';
import { memberRefusals } from './members';
import { peopleRefusals } from './people';
import { peopleFileRefusals } from './peopleFile';
import { teachingRefusals } from './teaching';

const refusals = {
  ...commonRefusals,
  ...accountRefusals,
  ...attendanceRefusals,
  ...memberRefusals,
  ...peopleRefusals,
  ...peopleFileRefusals,
  ...importRefusals,
  ...teachingRefusals,
};

/** The `code` of an error answer. */
export type RefusalCode = keyof typeof refusals;

export function refusalStatus(code: RefusalCode): number {
  return refusals[code][0];
}

export const refusalPhrases = Object.fromEntries(
  Object.entries(refusals).map(([code, [, en, pt]]): [string, Phrase] => [code, [en, pt]]),
) as Record<RefusalCode, Phrase>;
