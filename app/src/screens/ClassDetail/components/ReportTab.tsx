import type { SchoolClass } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { AttendanceReport } from '../../../components/reports/AttendanceReport';
import { List } from '../../../components/page/List';
import { STATUS_LOOKS } from '../../../components/sheets/sheetStatus';
import { Badge, Chips, ItemCard } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { showDay } from '../../../utils/dates';
import { RollBookView } from '../rollBook';

type View = 'rollBook' | 'students' | 'sheets';

export function ReportTab({ of }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { today } = useSchool();
  const [view, setView] = useState<View>('rollBook');
  const sheets = usePages(
    'listSheets',
    { params: { id: of.id }, query: {} },
    { enabled: view === 'sheets' },
  );
  const open = (date: string): void => navigation.navigate('Sheet', { classId: of.id, date });
  const action = { label: t('sheet.take'), onPress: () => open(today) };
  const controls = (
    <Chips<View>
      tight
      label={t('class.report')}
      options={[
        { value: 'rollBook', label: t('rollBook.title') },
        { value: 'students', label: t('report.byStudent') },
        { value: 'sheets', label: t('report.everySheet') },
      ]}
      value={view}
      onChange={setView}
    />
  );
  if (view === 'rollBook') return <RollBookView of={of} action={action} controls={controls} />;
  if (view === 'students')
    return <AttendanceReport by="student" of={of} action={action} controls={controls} />;
  return (
    <List
      reading={sheets}
      keyOf={({ date }) => date}
      header={controls}
      empty={{ icon: 'calendar', title: t('report.noSheetsEver'), action }}
      renderItem={({ item }) => (
        <ItemCard
          lead={
            <Badge
              {...STATUS_LOOKS[item.deleted ? 'deleted' : item.taken ? 'synced' : 'untaken']}
            />
          }
          title={showDay(item.date, 'long')}
          detail={
            item.deleted
              ? t(item.moved ? 'class.sheetMoved' : 'sheet.deleted')
              : item.taken
                ? t('report.presentOf', item)
                : t('class.figuresOnly')
          }
          onPress={() => open(item.date)}
        />
      )}
    />
  );
}
