import { endedBefore, type SchoolClass } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../../components/page/List';
import { Avatar, Button, Card, Chips, IconButton, Inline, Line, Tap } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useStudents } from '../../../hooks/useClasses';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useText } from '../../../hooks/useText';
import { showDay } from '../../../utils/dates';
import { personTags } from '../../../utils/namesakes';
import { dotted, showAge } from '../../../utils/wording';
import { StayDialog } from './StayDialog';
import { staysOf, type Stay } from './stays';

export function StudentsTab({ of: { id: classId, archived } }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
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
        onPress: () => navigation.navigate('Enrol', { classId }),
      } as const);

  return (
    <>
      <List
        reading={{ ...students, data: showsFormer ? former : current }}
        keyOf={({ personId, since }) => personId + since}
        rowHeight={95}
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
                  onPress={() => navigation.navigate('MoveStudents', { classId })}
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
          <Card style={styles.card}>
            <Tap
              style={styles.person}
              onPress={() => navigation.push('Person', { personId: item.personId })}
            >
              <Line
                lead={<Avatar name={item.fullName} />}
                title={item.fullName}
                detail={dotted(
                  tag(item.personId),
                  showAge(item.birthDate, today),
                  item.since && t('class.since', { date: showDay(item.since) }),
                  item.until && t('class.until', { date: showDay(item.until) }),
                )}
              />
            </Tap>
            <IconButton
              icon="calendar-outline"
              label={t('people.enrolmentOf', { name: item.fullName })}
              onPress={() => setEditing(item)}
            />
          </Card>
        )}
      />
      {editing && (
        <StayDialog classId={classId} stay={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: 8 },
  person: { flex: 1, padding: 16, paddingRight: 4 },
});
