import { rateOf } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button, Inline, SummaryCard } from '../../../components/UI';
import { useText } from '../../../hooks/useText';
import type { SheetView } from '../../../state/roll';
import { showRate } from '../../../utils/wording';
import { usePresentCount, type Marking } from '../useMarking';

interface Props {
  view: SheetView;
  marking: Marking;
  onMarkEveryone(present: boolean): void;
}

export function LiveSummary({ view: { rows }, marking, onMarkEveryone }: Props): ReactElement {
  const t = useText();
  const present = usePresentCount(marking, rows);
  return (
    <SummaryCard
      figure={showRate(rateOf({ present, expected: rows.length }))}
      counts={[
        { label: t('sheet.present'), value: present, tone: 'success' },
        { label: t('sheet.absent'), value: rows.length - present, tone: 'error' },
      ]}
    >
      <Inline wrap>
        <Button
          grow
          icon="checkmark-done"
          label={t('sheet.allPresent')}
          onPress={() => onMarkEveryone(true)}
        />
        <Button grow label={t('sheet.clear')} onPress={() => onMarkEveryone(false)} />
      </Inline>
    </SummaryCard>
  );
}
