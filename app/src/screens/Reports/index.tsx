import { useState, type ReactElement } from 'react';
import { AttendanceReport } from '../../components/reports/AttendanceReport';
import { Screen } from '../../components/page/Screen';
import { Chips, SelectField } from '../../components/UI';
import { useClasses } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useText } from '../../hooks/useText';

export function ReportsScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const archived = useClasses({ archived: true }).data ?? [];
  const classes = [
    ...(useClasses().data ?? []),
    ...archived.map((one) => ({ ...one, detail: t('class.archived') })),
  ];
  const [by, setBy] = useState<'class' | 'student'>('class');
  const [classId, setClassId] = useState('');
  return (
    <Screen list title={t('report.title')}>
      <AttendanceReport
        by={by}
        of={by === 'student' ? classes.find(({ id }) => id === classId) : undefined}
        action={{
          label: t('sheet.take'),
          onPress: () => navigation.popTo('Home', { screen: 'Attendance' }),
        }}
        controls={
          <>
            <Chips
              label={t('report.title')}
              options={
                [
                  { value: 'class', label: t('report.byClass') },
                  { value: 'student', label: t('report.byStudent') },
                ] as const
              }
              value={by}
              onChange={setBy}
            />
            {by === 'student' && (
              <SelectField
                unlabelled
                optional
                icon="school-outline"
                label={t('class.one')}
                placeholder={t('class.all')}
                options={classes}
                value={classId}
                onChange={setClassId}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
