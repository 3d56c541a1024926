import type { SchoolClass } from '@sunday-school/core';
import type { ReactElement, ReactNode } from 'react';
import { call } from '../../../api/client';
import { List } from '../../../components/page/List';
import { usePeriodPicker } from '../../../components/reports/PeriodPicker';
import { Button, Columns, Inline, type EmptyProps } from '../../../components/UI';
import { sharePdf } from '../../../device/files';
import { useSchool } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useStudentsOn } from '../../../hooks/useClasses';
import { useRead } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { Grid } from './Grid';
import { blankPage, rollBookPage } from './pages';

interface Props {
  of: SchoolClass;
  /** More controls, above the period. */
  controls: ReactNode;
  action: EmptyProps['action'];
}

/** A class's students down and its dates across. The blank one prints from the phone's own copy. */
export function RollBookView({ of, controls, action }: Props): ReactElement {
  const t = useText();
  const { school, today } = useSchool();
  const [period, periodPicker] = usePeriodPicker('quarter');
  const input = { params: { id: of.id }, query: period };
  const reading = useRead('getRollBook', input);
  const books = reading.data && (reading.data.dates.length > 0 ? [reading.data] : []);
  const students = useStudentsOn(of.id, today).data;
  const [printing, printingBlank] = [useAction(), useAction()];
  const owner = { school, className: of.name };

  async function print(): Promise<void> {
    // Paper cannot say that it is out of date, so it is printed from a new answer.
    const page = rollBookPage(await call('getRollBook', input), period, owner);
    await sharePdf(`${t('fileName.register')}-${period.from}-${period.to}.pdf`, page);
  }
  const printBlank = (): Promise<void> =>
    sharePdf(
      `${t('fileName.blankRegister')}-${today}.pdf`,
      blankPage(students ?? [], today, owner),
    );

  return (
    <List
      oneColumn
      reading={{ ...reading, data: books }}
      keyOf={() => period.from + period.to}
      renderItem={({ item }) => <Grid book={item} classId={of.id} currency={school.currency} />}
      empty={{
        icon: 'calendar',
        title: t('report.noSheets'),
        text: t('report.noSheetsText'),
        action,
      }}
      header={
        <Columns>
          {controls}
          {periodPicker}
          <Inline>
            <Button
              grow
              low
              icon="print-outline"
              label={t('rollBook.print')}
              disabled={!books?.length}
              busy={printing.busy}
              onPress={() => printing.run(print)}
            />
            <Button
              grow
              low
              icon="grid-outline"
              label={t('rollBook.blank')}
              name={t('rollBook.blankName')}
              disabled={!students}
              busy={printingBlank.busy}
              onPress={() => printingBlank.run(printBlank)}
            />
          </Inline>
        </Columns>
      }
    />
  );
}
