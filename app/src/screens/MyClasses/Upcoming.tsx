import { wordLesson } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Group, MenuRow } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import type { AgendaNow } from '../../utils/agenda';
import { showDay, showMoment } from '../../utils/dates';
import { dotted } from '../../utils/wording';

export function Upcoming({ openTests, nextLessons }: AgendaNow): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { today } = useSchool();
  return (
    <>
      {openTests.length > 0 && (
        <Group title={t('student.openTest', { count: openTests.length })}>
          {openTests.map(({ id, title, className, closesAt }) => (
            <MenuRow
              key={id}
              lead="document-text"
              mood="warning"
              title={title}
              detail={dotted(className, t('test.until', { time: showMoment(closesAt) }))}
              onPress={() => navigation.navigate('TakeTest', { testId: id })}
            />
          ))}
        </Group>
      )}
      {nextLessons.length > 0 && (
        <Group title={t('student.nextLesson', { count: nextLessons.length })}>
          {nextLessons.map((lesson) => (
            <MenuRow
              key={lesson.id}
              lead="book"
              title={wordLesson(lesson, t)}
              detail={dotted(
                lesson.date === today ? t('common.today') : showDay(lesson.date, 'weekday'),
                lesson.className,
                lesson.unitTitle,
              )}
              onPress={() => navigation.navigate('Unit', { unitId: lesson.unitId })}
            />
          ))}
        </Group>
      )}
    </>
  );
}
