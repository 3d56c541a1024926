import type { SchoolClass } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { AttendanceReport } from '../../../components/AttendanceReport';
import { List } from '../../../components/List';
import { STATUS_LOOKS } from '../../../components/sheetStatus';
import { Badge, Chips, ItemCard } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useGo } from '../../../hooks/useGo';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { showDay } from '../../../utils/dates';

export function ReportTab({ of }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const go = useGo();
  const { today } = useSchool();
  const [listsSheets, setListsSheets] = useState(false);
  const sheets = usePages(
    'listSheets',
    { params: { id: of.id }, query: {} },
    { enabled: listsSheets },
  );
  const open = (date: string): void => go.navigate('Sheet', { classId: of.id, date });
  const action = { label: t('sheet.take'), onPress: () => open(today) };
  const controls = (
    <Chips
      label={t('class.report')}
      options={[
        { value: false, label: t('report.byStudent') },
        { value: true, label: t('report.everySheet') },
      ]}
      value={listsSheets}
      onChange={setListsSheets}
    />
  );
  if (!listsSheets)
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
