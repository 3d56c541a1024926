import { LIMITS, STAFF } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { ClassAttendanceCard } from '../../components/reports/ClassAttendanceCard';
import { List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { Stack } from '../../components/UI';
import { UnitProgress } from '../../components/classes/UnitProgress';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { firstNameOf } from '../../utils/wording';

export function MyClassesScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { school, membership, is } = useSchool();
  const classes = useRead('getMyAttendance');
  const units =
    useRead('listUnits', { query: { as: 'student', limit: LIMITS.pageSize } }).data?.items ?? [];
  return (
    <Screen
      list
      greeting={!is(STAFF)}
      title={
        is(STAFF)
          ? t('class.mine')
          : t('report.greeting', { name: firstNameOf(membership.displayName ?? '') })
      }
      subtitle={school.name}
    >
      <List
        reading={{ ...classes, data: classes.data?.items }}
        keyOf={({ classId }) => classId}
        empty={{ icon: 'school', title: t('class.noneOfMine'), text: t('class.noneOfMineText') }}
        renderItem={({ item }) => (
          <Stack gap={8} style={{ marginBottom: 12 }}>
            <ClassAttendanceCard attendance={item} />
            {units
              .filter(({ classId }) => classId === item.classId)
              .map((unit) => (
                <UnitProgress
                  key={unit.id}
                  unit={unit}
                  onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
                />
              ))}
          </Stack>
        )}
      />
    </Screen>
  );
}
