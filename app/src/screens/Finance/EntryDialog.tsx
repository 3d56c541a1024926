import {
  ENTRY_CATEGORIES,
  ENTRY_TYPES,
  financeForm,
  hasCents,
  problem,
  typedAmount,
  writeAmount,
  type Day,
  type FinanceEntry,
} from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/page/FormScreen';
import { Button, Chips, Field } from '../../components/UI';
import { DateField } from '../../components/UI/DateField';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { currentLanguage } from '../../i18n';
import { showCurrency } from '../../utils/wording';

interface Props {
  entry?: FinanceEntry;
  defaultDate: Day;
  onSaved(entry: FinanceEntry): void;
  onClose(): void;
}

export function EntryDialog({ entry, defaultDate, onSaved, onClose }: Props): ReactElement {
  const t = useText();
  const send = useSend();
  const { currency } = useSchool().school;
  const deleting = useAction();
  const form = useRecordForm({
    schema: financeForm.extend({
      amountCents: typedAmount(currentLanguage(), { currency, stored: entry?.amountCents }).refine(
        (cents) => cents > 0,
        problem('amountZero'),
      ),
    }),
    record: entry,
    valuesOf: (stored?: FinanceEntry) => ({
      type: stored?.type ?? 'income',
      category: stored?.category ?? 'offering',
      date: stored?.date ?? defaultDate,
      note: stored?.note ?? '',
      amountCents: stored ? writeAmount(stored.amountCents, currentLanguage(), currency) : '',
    }),
    create: (body) => send('createFinanceEntry', { body }),
    update: (id, body) => send('updateFinanceEntry', { params: { id }, body }),
    onSaved(saved) {
      onSaved(saved);
      onClose();
    },
  });
  const question = {
    title: t('finance.deleteTitle'),
    message: t('common.cannotUndo'),
    action: t('common.delete'),
    danger: true,
  };

  return (
    <FormDialog form={form} title={t(entry ? 'finance.edit' : 'finance.add')} onClose={onClose}>
      <Chips
        label={t('finance.type')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`finance.${value}`) }))}
        {...form.field('type')}
      />
      <Field
        label={t('finance.amountIn', { currency: showCurrency(currency) })}
        icon="cash-outline"
        inputMode={hasCents(currency) ? 'decimal' : 'numeric'}
        {...form.field('amountCents')}
      />
      <Chips
        labelled
        label={t('finance.category')}
        options={ENTRY_CATEGORIES.map((value) => ({ value, label: t(`finance.${value}`) }))}
        {...form.field('category')}
      />
      <DateField label={t('common.date')} {...form.field('date')} />
      <Field label={t('finance.note')} icon="create-outline" {...form.field('note')} />
      {entry && (
        <Button
          danger
          kind="bare"
          icon="trash-outline"
          label={t('common.delete')}
          busy={deleting.busy}
          onPress={() =>
            deleting.run(
              () => send('deleteFinanceEntry', { params: { id: entry.id } }).then(onClose),
              question,
            )
          }
        />
      )}
    </FormDialog>
  );
}
