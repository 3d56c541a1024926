import { hasCents, SHEET_FIGURES } from '@sunday-school/core';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Field, Inline, Stack } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useText } from '../../../hooks/useText';
import { wordProblem } from '../../../i18n';
import { useDrafts } from '../../../state/drafts';
import type { SheetView } from '../../../state/roll';
import { readFigures, writeFigure } from '../figures';
import type { Marking } from '../useMarking';

const ICONS = {
  visitors: 'hand-left-outline',
  bibles: 'book-outline',
  offeringCents: 'cash-outline',
} as const;

/** Visitors, Bibles and the offering. */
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
  const { problems = {} } = readFigures(typed);
  return (
    <Inline wrap gap={12} style={{ alignItems: 'flex-start' }}>
      {SHEET_FIGURES.map((figure) => {
        const isMoney = figure === 'offeringCents';
        const problem = problems[figure];
        return (
          <Stack key={figure} style={{ flex: 1, minWidth: isMoney ? 200 : 120 }}>
            <Field
              label={isMoney ? t('sheet.offeringIn', { currency }) : t(`sheet.${figure}`)}
              icon={ICONS[figure]}
              inputMode={isMoney && hasCents(currency) ? 'decimal' : 'numeric'}
              placeholder={writeFigure(figure, 0)}
              selectTextOnFocus
              value={typed[figure] ?? (view[figure] ? writeFigure(figure, view[figure]) : '')}
              error={problem && wordProblem(problem)}
              onChange={(text) => marking.type(figure, text)}
            />
          </Stack>
        );
      })}
    </Inline>
  );
});
