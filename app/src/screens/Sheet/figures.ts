import {
  check,
  headCount,
  SHEET_FIGURES,
  typedAmount,
  typedCount,
  writeAmount,
  type Checked,
  type SheetFigure,
} from '@sunday-school/core';
import { z } from 'zod';
import { currentLanguage, translate, wordProblem } from '../../i18n';
import type { SheetDraft } from '../../state/drafts';
import type { SheetView } from '../../state/sheetView';
import { schoolRegion } from '../../utils/schoolRegion';

const currency = (): string => schoolRegion().currency ?? 'USD';

/** Reads the numbers that were typed. An emptied field is 0, and one left alone is not sent. */
export function readFigures(
  view: SheetView,
  typed: SheetDraft['typed'] = {},
): Checked<Partial<Record<SheetFigure, number>>> {
  // A sheet opens without building any schema.
  if (Object.keys(typed).length === 0) return { value: {} };
  const count = typedCount(headCount);
  const stored = view.offeringCents;
  const offering = typedAmount(currentLanguage(), { currency: currency(), blank: 0, stored });
  return check(
    z.object({ visitors: count, bibles: count, offeringCents: offering }).partial(),
    typed,
  );
}

export function writeFigure(figure: SheetFigure, value: number): string {
  return figure === 'offeringCents'
    ? writeAmount(value, currentLanguage(), currency())
    : String(value);
}

/** What is wrong with the first typed figure that cannot be read. */
export function figureProblem(view: SheetView, typed?: SheetDraft['typed']): string | undefined {
  const { problems = {} } = readFigures(view, typed);
  return SHEET_FIGURES.flatMap((figure) => {
    const problem = problems[figure];
    return problem ? `${translate(`sheet.${figure}`)}: ${wordProblem(problem)}` : [];
  })[0];
}
