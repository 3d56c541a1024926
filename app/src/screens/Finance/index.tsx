import { signedCents, type FinanceEntry } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { byId, List } from '../../components/page/List';
import { usePeriodPicker } from '../../components/reports/PeriodPicker';
import { Screen } from '../../components/page/Screen';
import { Updated } from '../../components/page/Updated';
import { Columns, IconButton, ItemCard, Stack, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { usePages, useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import { showDay } from '../../utils/dates';
import { dotted, showAuthor, showMoney } from '../../utils/wording';
import { EntryDialog } from './EntryDialog';
import { Exports } from './Exports';
import { Offerings } from './Offerings';
import { Totals } from './Totals';
import { describeEntry, showChange, TONE_OF } from './wording';

export function FinanceScreen(): ReactElement {
  const t = useText();
  const { school, today } = useSchool();
  const { currency } = school;
  const [period, periodPicker] = usePeriodPicker('month');
  const summary = useRead('getFinanceSummary', { query: period });
  const entries = usePages('listFinance', { query: period });
  const unrecorded = usePages('listUnrecordedOfferings', { query: {} });
  const [editing, setEditing] = useState<FinanceEntry | 'new'>();
  const nearestDay = today < period.from ? period.from : today > period.to ? period.to : today;
  const add = {
    label: t('finance.add'),
    icon: 'add-circle',
    onPress: () => setEditing('new'),
  } as const;

  function onSaved({ date }: FinanceEntry): void {
    if (date < period.from || date > period.to)
      flash(t('finance.savedElsewhere', { date: showDay(date) }));
  }

  return (
    <Screen list needsConnection title={t('finance.title')} actions={<IconButton {...add} />}>
      <List
        oneColumn
        reading={entries}
        keyOf={byId}
        rowHeight={180}
        empty={{ icon: 'wallet', title: t('finance.none'), action: { ...add, icon: 'add' } }}
        header={
          <>
            {periodPicker}
            {summary.data && (
              <>
                <Columns>
                  <Totals summary={summary.data}>
                    <Updated of={summary} />
                  </Totals>
                  {!!unrecorded.data?.length && <Offerings days={unrecorded} />}
                </Columns>
                <Exports period={period} />
              </>
            )}
          </>
        }
        renderItem={({ item }) => (
          <ItemCard
            title={t(`finance.${item.category}`)}
            detail={dotted(showDay(item.date), describeEntry(item), showAuthor(item.authorName))}
            trail={
              <Stack gap={2} style={styles.amounts}>
                <Txt kind="strong" tone={TONE_OF[item.type]}>
                  {showChange(signedCents(item), currency)}
                </Txt>
                <Txt kind="caption">
                  {t('finance.balanceAfter', {
                    amount: showMoney(item.balanceAfterCents, currency),
                  })}
                </Txt>
              </Stack>
            }
            onPress={() => setEditing(item)}
          />
        )}
      />
      {editing && (
        <EntryDialog
          entry={editing === 'new' ? undefined : editing}
          defaultDate={nearestDay}
          onSaved={onSaved}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });
