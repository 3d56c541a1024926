import { endedBefore, LIMITS, type Enrollment, type SchoolClass } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { byId, List } from '../../../components/List';
import { Avatar, Button, Chips, Inline, ItemCard } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useGo } from '../../../hooks/useGo';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { showDay } from '../../../utils/dates';
import { dotted, showAge } from '../../../utils/wording';
import { EnrolmentDialog } from './EnrolmentDialog';

export function StudentsTab({ of: { id: classId, archived } }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const go = useGo();
  const { today } = useSchool();
  const enrolments = usePages('listEnrollments', {
    params: { id: classId },
    query: { limit: LIMITS.pageSize },
  });
  const [wantsFormer, setFormer] = useState(false);
  const [editing, setEditing] = useState<Enrollment>();
  const hasLeft = (one: Enrollment): boolean => endedBefore(one, today);
  const former = enrolments.data?.filter(hasLeft) ?? [];
  const current = enrolments.data?.filter((one) => !hasLeft(one));
  const showsFormer = wantsFormer && former.length > 0;
  const enrol = archived
    ? undefined
    : ({
        label: t('class.enrol'),
        icon: 'person-add-outline',
        onPress: () => go.navigate('Enrol', { classId }),
      } as const);

  return (
    <>
      <List
        reading={{ ...enrolments, data: showsFormer ? former : current }}
        keyOf={byId}
        empty={{ icon: 'people', title: t('class.noStudents'), action: enrol }}
        header={
          <>
            {!!current?.length && (
              <Inline wrap>
                {enrol && <Button grow {...enrol} />}
                <Button
                  grow
                  icon="swap-horizontal"
                  label={t('class.move')}
                  onPress={() => go.navigate('MoveStudents', { classId })}
                />
              </Inline>
            )}
            {former.length > 0 && (
              <Chips
                label={t('common.filter')}
                options={[
                  { value: false, label: t('class.current'), count: current?.length },
                  { value: true, label: t('class.former'), count: former.length },
                ]}
                value={showsFormer}
                onChange={setFormer}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <ItemCard
            lead={<Avatar name={item.fullName} />}
            title={item.fullName}
            detail={dotted(
              showAge(item.birthDate, today),
              item.since && t('class.since', { date: showDay(item.since) }),
              item.until && t('class.until', { date: showDay(item.until) }),
            )}
            onPress={() => setEditing(item)}
          />
        )}
      />
      {editing && <EnrolmentDialog enrolment={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
