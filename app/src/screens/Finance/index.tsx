import type { FinanceEntry } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { byId, List } from '../../components/page/List';
import { usePeriodPicker } from '../../components/reports/PeriodPicker';
import { Screen } from '../../components/page/Screen';
import { IconButton, ItemCard, SummaryCard, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { usePages, useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { flash } from '../../state/prompts';
import { showDay } from '../../utils/dates';
import { dotted, showAuthor, showMoney } from '../../utils/wording';
import { EntryDialog } from './EntryDialog';

export function FinanceScreen(): ReactElement {
  const t = useText();
  const { currency } = useSchool().school;
  const [period, periodPicker] = usePeriodPicker('month');
  const summary = useRead('getFinanceSummary', { query: period }).data;
  const entries = usePages('listFinance', { query: period });
  const [editing, setEditing] = useState<FinanceEntry | 'new'>();
  const money = (cents: number): string => showMoney(cents, currency);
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
        reading={entries}
        keyOf={byId}
        empty={{ icon: 'wallet', title: t('finance.none'), action: { ...add, icon: 'add' } }}
        header={
          <>
            {periodPicker}
            {summary && (
              <SummaryCard
                figure={money(summary.balanceCents)}
                tone={summary.balanceCents < 0 ? 'error' : 'primary'}
                caption={t('finance.balance')}
                counts={[
                  {
                    label: t('finance.income'),
                    value: money(summary.incomeCents),
                    tone: 'success',
                  },
                  {
                    label: t('finance.expense'),
                    value: money(summary.expenseCents),
                    tone: 'error',
                  },
                  { label: t('finance.running'), value: money(summary.runningBalanceCents) },
                ]}
              >
                <Txt kind="small" centred>
                  {t('finance.sheetOfferings', { amount: money(summary.sheetOfferingCents) })}
                </Txt>
              </SummaryCard>
            )}
          </>
        }
        renderItem={({ item }) => {
          const income = item.type === 'income';
          return (
            <ItemCard
              title={t(`finance.${item.category}`)}
              detail={dotted(showDay(item.date), item.note, showAuthor(item.authorName))}
              trail={
                <Txt
                  kind="strong"
                  tone={income ? 'success' : 'error'}
                >{`${income ? '+' : '−'}${money(item.amountCents)}`}</Txt>
              }
              onPress={() => setEditing(item)}
            />
          );
        }}
      />
      {editing && (
        <EntryDialog
          entry={editing === 'new' ? undefined : editing}
          onSaved={onSaved}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
