import {
  check,
  headCount,
  typedAmount,
  typedCount,
  writeAmount,
  type Checked,
  type SheetFigure,
} from '@sunday-school/core';
import { z } from 'zod';
import { currentLanguage } from '../../i18n';
import type { SheetDraft } from '../../state/drafts';
import { schoolRegion } from '../../utils/schoolRegion';

const currency = (): string => schoolRegion().currency ?? 'USD';

/** Reads the numbers that were typed. An emptied field is 0, and one left alone is not sent. */
export function readFigures(
  typed: SheetDraft['typed'] = {},
): Checked<Partial<Record<SheetFigure, number>>> {
  const count = typedCount(headCount);
  const offering = typedAmount(currentLanguage(), { currency: currency(), blank: 0 });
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
