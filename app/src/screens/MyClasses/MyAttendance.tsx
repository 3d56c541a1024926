import type { ClassAttendance } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ClassAttendanceCard } from '../../components/reports/ClassAttendanceCard';
import { EmptyState, Icon, Inline, SectionTitle, Stack, Txt } from '../../components/UI';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { showDay } from '../../utils/dates';

/** As many as fit on one line of a small phone. */
const MARKS_SHOWN = 5;

function LatestMarks({ recent }: Pick<ClassAttendance, 'recent'>): ReactElement {
  const t = useText();
  const oldestFirst = recent.slice(0, MARKS_SHOWN).reverse();
  return (
    <Inline wrap>
      {oldestFirst.map(({ date, present }) => (
        <Stack
          key={date}
          accessible
          role="img"
          aria-label={`${showDay(date)}: ${t(present ? 'people.present' : 'people.absent')}`}
          gap={2}
          style={styles.mark}
        >
          <Icon
            name={present ? 'checkmark-circle' : 'close-circle-outline'}
            tone={present ? 'success' : 'error'}
          />
          <Txt kind="caption">{showDay(date, 'short')}</Txt>
        </Stack>
      ))}
    </Inline>
  );
}

export function MyAttendance({ classes }: { classes: ClassAttendance[] }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  if (classes.length === 0)
    return (
      <EmptyState icon="school" title={t('class.noneOfMine')} text={t('class.noneOfMineText')} />
    );
  const currentFirst = [...classes].sort((a, b) => Number(b.enrolled) - Number(a.enrolled));
  return (
    <>
      <SectionTitle>{t('student.attendance')}</SectionTitle>
      {currentFirst.map((one) => (
        <ClassAttendanceCard
          key={one.classId}
          attendance={one}
          onPress={() => navigation.navigate('MyClass', { classId: one.classId })}
        >
          {one.recent.length > 0 && <LatestMarks recent={one.recent} />}
          <Txt kind="label" tone="primary">
            {t('student.seeClass')}
          </Txt>
        </ClassAttendanceCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ mark: { minWidth: 48, alignItems: 'center' } });
