import type { ClassAttendance } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { UnitProgress } from '../../components/classes/UnitProgress';
import { Forbidden, Loaded } from '../../components/page/Loaded';
import { Screen } from '../../components/page/Screen';
import { ClassAttendanceCard } from '../../components/reports/ClassAttendanceCard';
import { DatedMarks, MARKS_PER_PAGE } from '../../components/reports/DatedMarks';
import { Button, Columns, SectionTitle, Stack } from '../../components/UI';
import { usePages, useRead } from '../../hooks/useRead';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';

function MarksAndUnits({ attendance }: { attendance: ClassAttendance }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { classId, enrolled, expected } = attendance;
  const marks = usePages('listMyMarks', {
    params: { id: classId },
    query: { limit: MARKS_PER_PAGE },
  });
  const units = usePages(
    'listUnits',
    { query: { classId, as: 'student', limit: 8 } },
    { enabled: enrolled },
  );
  return (
    <Columns>
      <>
        <ClassAttendanceCard attendance={attendance} />
        {expected > 0 && <DatedMarks marks={marks} />}
      </>
      {enrolled && !!units.data?.length && (
        <Stack>
          <SectionTitle>{t('class.units')}</SectionTitle>
          {units.data.map((unit) => (
            <UnitProgress
              key={unit.id}
              unit={unit}
              onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
            />
          ))}
          {units.more && <Button kind="bare" label={t('common.showMore')} onPress={units.more} />}
        </Stack>
      )}
    </Columns>
  );
}

/** A class as its student sees it: their mark on every roll, and its units. */
export function MyClassScreen({ route: { params } }: ScreenProps<'MyClass'>): ReactElement {
  const t = useText();
  const classes = useRead('getMyAttendance');
  const attendance = classes.data?.items.find(({ classId }) => classId === params.classId);
  return (
    <Screen wide title={t('student.myClass')}>
      <Loaded reading={classes}>
        {() => (attendance ? <MarksAndUnits attendance={attendance} /> : <Forbidden />)}
      </Loaded>
    </Screen>
  );
}
