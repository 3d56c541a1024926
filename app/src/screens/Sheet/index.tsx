import { day } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../types/routes';
import { RollCall } from './RollCall';

export function SheetScreen({ route: { params } }: ScreenProps<'Sheet'>): ReactElement {
  const navigation = useStackNavigation();
  const { today } = useSchool();
  return (
    <RollCall
      classId={params.classId}
      date={day.safeParse(params.date).data ?? today}
      onDate={(date) => navigation.setParams({ date })}
    />
  );
}
