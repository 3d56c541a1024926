import type { ReactElement } from 'react';
import { Group, MenuRow } from '../../components/UI';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';

/** For staff who also attend a class. */
export function AsStudent(): ReactElement | null {
  const t = useText();
  const navigation = useStackNavigation();
  const classes = useRead('getMyAttendance', undefined, { optional: true }).data?.items ?? [];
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
        onPress={() => navigation.navigate('AttendedTests')}
      />
    </Group>
  );
}
