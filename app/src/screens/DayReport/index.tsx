import { day } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { AbsenteeCount } from '../../components/reports/AbsenteeCount';
import { DayDialog } from '../../components/sheets/DayChips';
import { byId, List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { Columns, IconButton, Notice, SectionTitle, Stack } from '../../components/UI';
import { useNoClassesPrompt } from '../../components/classes/useNoClassesPrompt';
import { useSchool } from '../../hooks/useAccount';
import { useDayReport } from '../../hooks/useDayReport';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSheetDrafts } from '../../hooks/useSheetDrafts';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { showDay } from '../../utils/dates';
import { ClassCard } from './ClassCard';
import { Leaders } from './Leaders';
import { ShareDock } from './ShareDock';
import { Totals } from './Totals';
import { Unreported } from './Unreported';
import { hasSheet, showUnknown } from './wording';

export function DayReportScreen({ route: { params } }: ScreenProps<'DayReport'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { today } = useSchool();
  const date = day.safeParse(params.date).data ?? today;
  const reading = useDayReport(date);
  const unsaved = useSheetDrafts((sheet) => sheet.date === date && !!sheet.className);
  const noClasses = useNoClassesPrompt();
  const [choosingDay, setChoosingDay] = useState(false);
  const report = reading.data?.classes.length ? reading.data : undefined;
  // A single class's figures are the totals.
  const cards = report && report.classes.length > 1 ? report.classes.filter(hasSheet) : [];
  const unknown = report && showUnknown(report);
  const openSheet = (classId: string): void => navigation.push('Sheet', { classId, date });

  return (
    <Screen
      list
      title={t('day.title')}
      subtitle={showDay(date, 'long')}
      actions={
        <IconButton
          icon="calendar-outline"
          label={t('sheet.otherDate')}
          onPress={() => setChoosingDay(true)}
        />
      }
      dock={report && <ShareDock report={report} />}
    >
      <List
        reading={{ ...reading, data: reading.data && cards }}
        keyOf={byId}
        rowHeight={700}
        empty={report ? undefined : noClasses}
        header={
          report && (
            <>
              {unsaved.map(({ classId, className: name }) => (
                <Notice
                  key={classId}
                  mood="warning"
                  text={t('day.unsaved', { name })}
                  onPress={() => openSheet(classId)}
                />
              ))}
              <Columns>
                <Totals report={report} />
                <Stack>
                  {!!unknown && <Notice mood="warning" icon="help-circle" text={unknown} />}
                  {report.classes.length === 1 && <AbsenteeCount />}
                  <Unreported report={report} onOpen={openSheet} />
                  <Leaders report={report} />
                </Stack>
              </Columns>
              {cards.length > 0 && <SectionTitle>{t('day.classes')}</SectionTitle>}
            </>
          )
        }
        renderItem={({ item }) => <ClassCard row={item} onPress={() => openSheet(item.id)} />}
      />
      {choosingDay && (
        <DayDialog
          value={date}
          recent={report?.previous ? [report.previous.date] : []}
          onChange={(chosen) => navigation.setParams({ date: chosen })}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </Screen>
  );
}
