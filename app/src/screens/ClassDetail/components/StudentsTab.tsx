import {
  endedBefore,
  isEmptySpan,
  joinSpans,
  LIMITS,
  touches,
  type Register,
  type SchoolClass,
  type Span,
} from '@sunday-school/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { List } from '../../../components/List';
import { Unanswered } from '../../../components/Loaded';
import { Avatar, Button, Chips, Dialog, Inline, ItemCard, Txt } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useStudents } from '../../../hooks/useClasses';
import { useGo } from '../../../hooks/useGo';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { showDay } from '../../../utils/dates';
import { personTags } from '../../../utils/namesakes';
import { dotted, showAge } from '../../../utils/wording';
import { EnrolmentDialog } from './EnrolmentDialog';

/** One unbroken time of a student in the class. */
type Stay = Omit<Register['students'][number], 'spans'> & Span;

function staysOf({ spans, ...student }: Register['students'][number]): Stay[] {
  let joined: Span[] = [];
  for (const span of spans.filter((one) => !isEmptySpan(one))) {
    const touching = joined.filter((one) => touches(one, span));
    joined = [...joined.filter((one) => !touching.includes(one)), touching.reduce(joinSpans, span)];
  }
  return joined.map(({ since, until }) => ({ ...student, since, until }));
}

/** The list is the phone's own, and only the server knows the enrolment behind a row. */
function StayDialog({
  classId,
  stay,
  onClose,
}: {
  classId: string;
  stay: Stay;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const enrolments = usePages('listEnrollments', {
    params: { id: classId },
    query: { limit: LIMITS.pageSize },
  });
  const { data, more } = enrolments;
  const found = data?.find((one) => one.personId === stay.personId && touches(one, stay));
  // It stays open when its own removal, or a colleague's, comes through.
  const [enrolment, setEnrolment] = useState(found);
  if (found && !enrolment) setEnrolment(found);
  useEffect(() => (enrolment ? undefined : more?.()), [enrolment, more, data]);
  if (enrolment) return <EnrolmentDialog enrolment={enrolment} onClose={onClose} />;
  return (
    <Dialog title={stay.fullName} onClose={onClose}>
      {data && !more ? <Txt>{t('class.enrolmentWaits')}</Txt> : <Unanswered reading={enrolments} />}
    </Dialog>
  );
}

export function StudentsTab({ of: { id: classId, archived } }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const go = useGo();
  const { today } = useSchool();
  const students = useStudents(classId);
  const stays = useMemo(() => students.data?.flatMap(staysOf), [students.data]);
  const tag = useMemo(() => personTags(students.data), [students.data]);
  const [wantsFormer, setFormer] = useState(false);
  const [editing, setEditing] = useState<Stay>();
  const former = stays?.filter((one) => endedBefore(one, today)) ?? [];
  const current = stays?.filter((one) => !endedBefore(one, today));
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
        reading={{ ...students, data: showsFormer ? former : current }}
        keyOf={({ personId, since }) => personId + since}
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
              tag(item.personId),
              showAge(item.birthDate, today),
              item.since && t('class.since', { date: showDay(item.since) }),
              item.until && t('class.until', { date: showDay(item.until) }),
            )}
            onPress={() => setEditing(item)}
          />
        )}
      />
      {editing && (
        <StayDialog classId={classId} stay={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
