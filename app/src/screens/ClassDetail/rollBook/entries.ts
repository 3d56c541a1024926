import { BOOK_MARKS, decimalsOf, rateOf, type RollBook, type Tally } from '@sunday-school/core';
import { currentLanguage, translate as t } from '../../../i18n';
import { showDay } from '../../../utils/dates';
import { personTags } from '../../../utils/namesakes';
import { dotted, showCurrency, showNumber, showRate } from '../../../utils/wording';

/* What the screen and the paper both say. */

export const CELL_KINDS = ['present', 'absent', 'notOnRoll', 'figuresOnly'] as const;
export type CellKind = (typeof CELL_KINDS)[number];

export function kindOf(mark: string | undefined, { taken }: { taken: boolean }): CellKind {
  if (!taken) return 'figuresOnly';
  if (mark === BOOK_MARKS.present) return 'present';
  return mark === BOOK_MARKS.absent ? 'absent' : 'notOnRoll';
}

export type Named = Pick<RollBook['students'][number], 'personId' | 'fullName' | 'birthDate'>;

/** Gives each name with what tells it from a namesake's: the birth date, and a tag if need be. */
export function distinctNames(students: readonly Named[]): (student: Named) => string {
  const hasNamesake = personTags(students.map((one) => ({ ...one, birthDate: null })));
  const tag = personTags(students);
  return ({ personId, fullName, birthDate }) =>
    dotted(
      fullName,
      hasNamesake(personId) && birthDate && t('sheet.born', { date: showDay(birthDate) }),
      tag(personId),
    );
}

/** Stands where nobody was expected, since a zero would say that nobody came. */
const NO_COUNT = '–';

export const absentOf = ({ present, expected }: Tally): number => expected - present;

export const showTally = (tally: Tally): string =>
  tally.expected > 0
    ? dotted(`${tally.present}/${tally.expected}`, showRate(rateOf(tally)))
    : NO_COUNT;

type Totals = Omit<RollBook, 'dates' | 'students'>;

interface TotalLine {
  title: string;
  show(totals: Totals): string;
}

/** The totals of a date, or of the whole period. */
export function totalLines(currency: string): TotalLine[] {
  const ofRoll = (title: string, show: TotalLine['show']): TotalLine => ({
    title,
    show: (totals) => (totals.expected > 0 ? show(totals) : NO_COUNT),
  });
  return [
    ofRoll(t('sheet.present'), ({ present }) => showNumber(present)),
    ofRoll(t('sheet.absent'), (totals) => showNumber(absentOf(totals))),
    ofRoll(t('report.rate'), ({ rate }) => showRate(rate)),
    { title: t('sheet.visitors'), show: ({ visitors }) => showNumber(visitors) },
    { title: t('sheet.bibles'), show: ({ bibles }) => showNumber(bibles) },
    {
      // The currency is named once, since its sign would widen every date's column.
      title: t('sheet.offeringIn', { currency: showCurrency(currency) }),
      show: ({ offeringCents }) =>
        (offeringCents / 100).toLocaleString(currentLanguage(), {
          minimumFractionDigits: decimalsOf(offeringCents, currency),
        }),
    },
  ];
}
