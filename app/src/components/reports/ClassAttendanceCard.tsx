import type { ClassAttendance } from '@sunday-school/core';
import type { ReactElement, ReactNode } from 'react';
import { useText } from '../../hooks/useText';
import { RateLine } from '../charts/RateLine';
import { Card, Inline, Pill } from '../UI';

/** One person's attendance in one class. */
export function ClassAttendanceCard({
  attendance,
  onPress,
  children,
}: {
  attendance: ClassAttendance;
  onPress?(): void;
  children?: ReactNode;
}): ReactElement {
  const t = useText();
  return (
    <Card onPress={onPress}>
      <RateLine row={attendance} lead="school" />
      {!attendance.enrolled && (
        <Inline>
          <Pill mood="warning" text={t('class.formerClass')} />
        </Inline>
      )}
      {children}
    </Card>
  );
}
