import { hasCents, SHEET_FIGURES, type SheetFigure } from '@sunday-school/core';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { TIGHT_GAP } from '../../../components/page/Screen';
import { Inline, NumberTile } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useText } from '../../../hooks/useText';
import { useDrafts } from '../../../state/drafts';
import type { SheetView } from '../../../state/sheetView';
import { showCurrency } from '../../../utils/wording';
import { readFigures, writeFigure } from '../figures';
import type { Marking } from '../useMarking';

const SHARES: Record<SheetFigure, number> = { visitors: 3, bibles: 3, offeringCents: 4 };

/** Visitors, Bibles and the offering. They stand right above Save, where they cannot be missed. */
export const Figures = memo(function Figures({
  view,
  marking,
}: {
  view: SheetView;
  marking: Marking;
}) {
  const t = useText();
  const { currency } = useSchool().school;
  const typed = useDrafts(useShallow(({ drafts }) => drafts[marking.draftId]?.typed ?? {}));
  const { problems = {} } = readFigures(view, typed);
  return (
    <Inline gap={TIGHT_GAP} style={{ alignItems: 'stretch' }}>
      {SHEET_FIGURES.map((figure) => {
        const isMoney = figure === 'offeringCents';
        return (
          <NumberTile
            key={figure}
            share={SHARES[figure]}
            label={
              isMoney
                ? t('sheet.offeringIn', { currency: showCurrency(currency) })
                : t(`sheet.${figure}`)
            }
            inputMode={isMoney && hasCents(currency) ? 'decimal' : 'numeric'}
            placeholder={writeFigure(figure, 0)}
            value={typed[figure] ?? (view[figure] ? writeFigure(figure, view[figure]) : '')}
            invalid={!!problems[figure]}
            onChange={(text) => marking.type(figure, text)}
          />
        );
      })}
    </Inline>
  );
});
