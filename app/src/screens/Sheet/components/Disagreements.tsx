import type { Disagreement } from '@sunday-school/core';
import { type ReactElement } from 'react';
import { CheckRow, Dialog, Stack, Txt } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useText } from '../../../hooks/useText';
import { useDrafts } from '../../../state/drafts';
import type { SheetView } from '../../../state/roll';
import { showSubject, showValue } from '../../../utils/sheetValues';
import { dotted, showAuthor } from '../../../utils/wording';
import { writeFigure } from '../figures';
import type { Marking } from '../useMarking';

function Choice({
  disagreement,
  marking,
}: {
  disagreement: Disagreement;
  marking: Marking;
}): ReactElement {
  const t = useText();
  const { currency } = useSchool().school;
  const draft = useDrafts(({ drafts }) => drafts[marking.draftId]);
  const { field, personId, kept, other } = disagreement;
  return (
    <Stack gap={6} role="radiogroup" aria-label={showSubject(disagreement)}>
      <Txt kind="strong">{showSubject(disagreement)}</Txt>
      {[kept, other].map(({ value, by }) => (
        <CheckRow
          key={value}
          single
          title={showValue(disagreement, value, currency)}
          detail={dotted(showAuthor(by), value === kept.value && t('sheet.countsNow'))}
          checked={
            field === 'present'
              ? draft?.marks[personId ?? ''] === !!value
              : draft?.typed[field] === writeFigure(field, value)
          }
          onPress={() =>
            field === 'present'
              ? marking.mark({ [personId ?? '']: !!value })
              : marking.type(field, writeFigure(field, value))
          }
        />
      ))}
    </Stack>
  );
}

/** Where two people set different values without seeing each other's. A choice is an edit like any other. */
export function Disagreements({
  view,
  marking,
  onClose,
}: {
  view: SheetView;
  marking: Marking;
  onClose(): void;
}): ReactElement {
  const t = useText();
  return (
    <Dialog title={t('sheet.disagreeTitle')} closeLabel={t('common.done')} onClose={onClose}>
      <Txt kind="small">{t('sheet.disagreeText')}</Txt>
      {view.disagreements.map((one) => (
        <Choice key={one.field + one.personId} disagreement={one} marking={marking} />
      ))}
    </Dialog>
  );
}
