import {
  LEADERS,
  owesRoll,
  type DayRow,
  type Reminder,
  type SchoolClass,
} from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PhoneLine } from '../../components/people/PhoneLine';
import { Button, Card, Icon, Line, SectionTitle, Stack, Tap, Txt } from '../../components/UI';
import { TARGET } from '../../constants/shape';
import { useSchool } from '../../hooks/useAccount';
import { useClasses } from '../../hooks/useClasses';
import type { ShownReport } from '../../hooks/useDayReport';
import { useText } from '../../hooks/useText';
import { showMoment } from '../../utils/dates';
import { dotted, showAuthor } from '../../utils/wording';
import { RemindButton } from './RemindButton';
import { namesOf } from './wording';

const FIRST_SHOWN = 3;
const MORE_AT_ONCE = 20;

interface ClassProps {
  row: DayRow;
  klass?: SchoolClass;
  reminder?: Reminder;
  onOpen(): void;
}

function UnreportedClass({ row, klass, reminder, onOpen }: ClassProps): ReactElement {
  const t = useText();
  const { membership } = useSchool();
  const { teacherNames = [], teacherPhones = [], teacherMembershipIds = [] } = klass ?? {};
  return (
    <Card style={styles.card}>
      <Tap onPress={onOpen} meaning={row.id} style={styles.opener}>
        <Line
          title={row.name}
          detail={dotted(
            klass && (teacherNames.join(', ') || t('day.noTeacher')),
            row.status === 'figuresOnly' && t('sheet.figuresOnly'),
          )}
          trail={<Icon name="chevron-forward" size={18} />}
        />
      </Tap>
      {teacherMembershipIds.map((id, at) => {
        const [name = '', phone] = [teacherNames[at], teacherPhones[at]];
        if (!phone || id === membership.id) return null;
        return (
          <Stack key={id} gap={2}>
            {teacherNames.length > 1 && <Txt kind="small">{name}</Txt>}
            <PhoneLine name={name} phone={phone} />
          </Stack>
        );
      })}
      {reminder && (
        <Txt kind="small" tone="success">
          {t('day.reminded', {
            by: showAuthor(reminder.by),
            to: reminder.to.map(showAuthor).join(', '),
            time: showMoment(reminder.sentAt),
          })}
        </Txt>
      )}
    </Card>
  );
}

interface Props {
  report: ShownReport;
  onOpen(classId: string): void;
}

/** The classes whose roll is still to be taken, and the ways to reach their teachers. */
export function Unreported({ report, onOpen }: Props): ReactElement | null {
  const t = useText();
  const { is, today, membership } = useSchool();
  const classes = new Map(useClasses().data?.map((one) => [one.id, one]));
  const [shown, setShown] = useState(FIRST_SHOWN);
  const missing = report.classes.filter(owesRoll);
  if (missing.length === 0) return null;
  const reminders = new Map(report.reminders.map((one) => [one.classId, one]));
  const awaitsReminder = ({ id }: DayRow): boolean =>
    !reminders.has(id) &&
    !!classes.get(id)?.teacherMembershipIds.some((one) => one !== membership.id);
  return (
    <Stack gap={8}>
      <SectionTitle>{t('day.missing', { count: missing.length })}</SectionTitle>
      {is(LEADERS) && report.date <= today && missing.some(awaitsReminder) && (
        <RemindButton date={report.date} classIds={missing.map(({ id }) => id)} />
      )}
      {missing.slice(0, shown).map((row) => (
        <UnreportedClass
          key={row.id}
          row={row}
          klass={classes.get(row.id)}
          reminder={reminders.get(row.id)}
          onOpen={() => onOpen(row.id)}
        />
      ))}
      {missing.length > shown && (
        <Card style={styles.rest}>
          <Txt>{namesOf(missing.slice(shown))}</Txt>
          <Button
            kind="bare"
            label={t('common.showMore')}
            onPress={() => setShown(shown + MORE_AT_ONCE)}
          />
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10 },
  opener: { minHeight: TARGET, justifyContent: 'center' },
  rest: { gap: 0, paddingBottom: 4 },
});
