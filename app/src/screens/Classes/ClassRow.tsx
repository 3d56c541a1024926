import type { SchoolClass } from '@sunday-school/core';
import { memo, type ReactElement } from 'react';
import { ItemCard, ProgressBar, Txt } from '../../components/UI';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';
import { dotted } from '../../utils/wording';

/** A class, and how far it has come in its current unit. */
export const ClassRow = memo(function ClassRow({ of }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { id, name, studentCount, ageGroup, room, teacherNames, currentUnit: unit } = of;
  const students = t('class.studentCount', { count: studentCount });
  const progress = unit && t('unit.progress', { done: unit.doneCount, count: unit.lessonCount });
  return (
    <ItemCard
      lead="school"
      title={name}
      detail={dotted(students, ageGroup, room, teacherNames.join(', '))}
      onPress={() => navigation.navigate('ClassDetail', { classId: id })}
    >
      {unit && <Txt kind="small">{dotted(unit.title, progress)}</Txt>}
      {unit && <ProgressBar fill="secondaryFill" share={unit.doneCount / unit.lessonCount} />}
    </ItemCard>
  );
});
