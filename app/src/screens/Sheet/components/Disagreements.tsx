import type { Disagreement } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { CheckRow, Dialog, Notice, Stack, Txt } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useText } from '../../../hooks/useText';
import { useDrafts } from '../../../state/drafts';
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
  disagreements,
  marking,
}: {
  disagreements: Disagreement[];
  marking: Marking;
}): ReactElement | null {
  const t = useText();
  const [open, setOpen] = useState(false);
  if (disagreements.length === 0) return null;
  return (
    <>
      <Notice
        mood="warning"
        icon="git-compare"
        text={t('sheet.disagreed', { count: disagreements.length })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('sheet.disagreeTitle')}
          closeLabel={t('common.done')}
          onClose={() => setOpen(false)}
        >
          <Txt kind="small">{t('sheet.disagreeText')}</Txt>
          {disagreements.map((one) => (
            <Choice key={one.field + one.personId} disagreement={one} marking={marking} />
          ))}
        </Dialog>
      )}
    </>
  );
}
