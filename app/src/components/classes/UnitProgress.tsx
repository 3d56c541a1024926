import type { UnitSummary } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { ItemCard, ProgressBar } from '../UI';

export function UnitProgress({
  unit,
  onPress,
}: {
  unit: UnitSummary;
  onPress?(): void;
}): ReactElement {
  const t = useText();
  const progress = t('unit.progress', { done: unit.doneCount, count: unit.lessonCount });
  return (
    <ItemCard lead="book" title={unit.title} detail={progress} onPress={onPress}>
      <ProgressBar fill="secondaryFill" share={unit.doneCount / unit.lessonCount} />
    </ItemCard>
  );
}
