import {
  ENTRY_CATEGORIES,
  ENTRY_TYPES,
  financeForm,
  problem,
  typedAmount,
  writeAmount,
  type FinanceEntry,
} from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '../../components/FormScreen';
import { Button, Chips, DateField, Field, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useSend } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useNewId } from '../../hooks/useNewId';
import { useText } from '../../hooks/useText';
import { currentLanguage } from '../../i18n';

interface Props {
  entry?: FinanceEntry;
  onSaved(entry: FinanceEntry): void;
  onClose(): void;
}

export function EntryDialog({ entry, onSaved, onClose }: Props): ReactElement {
  const t = useText();
  const send = useSend();
  const { school, today } = useSchool();
  const newId = useNewId();
  const [deleting, setDeleting] = useState(false);
  const {
    id = newId,
    type = 'income',
    category = 'offering',
    date = today,
    note,
    amountCents,
  } = entry ?? {};
  const form = useForm({
    schema: financeForm.extend({
      amountCents: typedAmount(currentLanguage()).refine(
        (cents) => cents > 0,
        problem('amountZero'),
      ),
    }),
    initial: {
      type,
      category,
      date,
      note: note ?? '',
      amountCents: amountCents ? writeAmount(amountCents, currentLanguage()) : '',
    },
    async onSubmit(body) {
      if (deleting) await send('deleteFinanceEntry', { params: { id } });
      else
        onSaved(
          await (entry
            ? send('updateFinanceEntry', { params: { id }, body })
            : send('createFinanceEntry', { body: { ...body, id } })),
        );
      onClose();
    },
  });

  if (deleting) {
    return (
      <FormDialog
        danger
        form={form}
        title={t('finance.deleteTitle')}
        action={t('common.delete')}
        onClose={() => setDeleting(false)}
      >
        <Txt>{t('common.cannotUndo')}</Txt>
      </FormDialog>
    );
  }
  return (
    <FormDialog form={form} title={t(entry ? 'finance.edit' : 'finance.add')} onClose={onClose}>
      <Chips
        label={t('finance.type')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`finance.${value}`) }))}
        {...form.field('type')}
      />
      <Field
        label={t('finance.amountIn', { currency: school.currency })}
        icon="cash-outline"
        inputMode="decimal"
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
          onPress={() => (form.reset(), setDeleting(true))}
        />
      )}
    </FormDialog>
  );
}
