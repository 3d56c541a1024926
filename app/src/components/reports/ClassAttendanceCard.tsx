import type { ClassAttendance } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { useText } from '../../hooks/useText';
import { MarkDots } from '../sheets/MarkDots';
import { RateLine } from '../charts/RateLine';
import { Card, Inline, Pill, Txt } from '../UI';

/** One person's attendance in one class. */
export function ClassAttendanceCard({
  attendance,
  onPress,
}: {
  attendance: ClassAttendance;
  onPress?(): void;
}): ReactElement {
  const t = useText();
  const marks = attendance.recent.map(({ present }) => present).reverse();
  return (
    <Card onPress={onPress}>
      <RateLine row={attendance} lead="school" />
      {(marks.length > 0 || !attendance.enrolled) && (
        <Inline wrap>
          {marks.length > 0 && <Txt kind="small">{t('sheet.latest')}</Txt>}
          <MarkDots
            marks={marks}
            label={t('sheet.lately', {
              present: marks.filter(Boolean).length,
              total: marks.length,
            })}
          />
          {!attendance.enrolled && <Pill mood="warning" text={t('class.formerClass')} />}
        </Inline>
      )}
    </Card>
  );
}
