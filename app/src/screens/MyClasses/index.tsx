import { STAFF } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { Columns } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAgenda } from '../../hooks/useAgenda';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { firstNameOf } from '../../utils/wording';
import { MyAttendance } from './MyAttendance';
import { Upcoming } from './Upcoming';

export function MyClassesScreen(): ReactElement {
  const t = useText();
  const { school, membership, is } = useSchool();
  const attendance = useRead('getMyAttendance');
  const agenda = useAgenda({ optional: false });
  // The cards wait for what stands above them, so that none moves under a finger.
  const classes = agenda.isLoading ? undefined : attendance.data?.items;
  const hasUpcoming = agenda.openTests.length + agenda.nextLessons.length > 0;
  return (
    <Screen
      wide
      greeting={!is(STAFF)}
      title={
        is(STAFF)
          ? t('class.mine')
          : t('report.greeting', { name: firstNameOf(membership.displayName ?? '') })
      }
      subtitle={school.name}
    >
      <Columns>
        {hasUpcoming && <Upcoming {...agenda} />}
        <Loaded reading={{ ...attendance, data: classes }}>
          {(all) => <MyAttendance classes={all} />}
        </Loaded>
      </Columns>
    </Screen>
  );
}
