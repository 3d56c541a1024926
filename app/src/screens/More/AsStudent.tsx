import type { ReactElement } from 'react';
import { Group, MenuRow, Pill } from '../../components/UI';
import { useAgenda } from '../../hooks/useAgenda';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

/** For staff who also attend a class. */
export function AsStudent(): ReactElement | null {
  const t = useText();
  const navigation = useStackNavigation();
  const classes = useRead('getMyAttendance', undefined, { optional: true }).data?.items ?? [];
  const count = useAgenda().openTests.length;
  if (classes.length === 0) return null;
  return (
    <Group title={t('common.asStudent')}>
      <MenuRow
        lead="school"
        title={t('class.mine')}
        detail={classes.map(({ name }) => name).join(', ')}
        onPress={() => navigation.navigate('AttendedClasses')}
      />
      <MenuRow
        lead="document-text"
        title={t('test.title')}
        trail={count > 0 && <Pill mood="warning" text={t('student.toAnswer', { count })} />}
        onPress={() => navigation.navigate('AttendedTests')}
      />
    </Group>
  );
}
