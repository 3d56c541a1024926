import type { ReactElement } from 'react';
import { TallyCard } from '../../../components/TallyCard';
import { Button, Inline } from '../../../components/UI';
import { useText } from '../../../hooks/useText';
import type { SheetView } from '../../../state/roll';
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
    <TallyCard tally={{ present, expected: rows.length }}>
      <Inline wrap>
        <Button
          grow
          icon="checkmark-done"
          label={t('sheet.allPresent')}
          onPress={() => onMarkEveryone(true)}
        />
        <Button grow label={t('sheet.clear')} onPress={() => onMarkEveryone(false)} />
      </Inline>
    </TallyCard>
  );
}
