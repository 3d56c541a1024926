import { problem, testForm, type Test } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FormDialog } from '../../components/page/FormScreen';
import { Notice, Txt } from '../../components/UI';
import { MomentField } from '../../components/UI/DateField';
import { useSend } from '../../hooks/useAction';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useText } from '../../hooks/useText';
import { trueNow } from '../../state/contact';
import { fromWallTime, showMoment } from '../../utils/dates';
import { toWallTime } from '../../utils/schoolRegion';

const schema = z.object({
  closesAt: testForm.shape.closesAt.refine((at) => Date.parse(at) > trueNow(), problem('past')),
});

/** Publishes or reopens a test whose closing time has passed. */
export function ClosingDialog({
  test,
  label,
  warning,
  onClose,
}: {
  test: Test;
  label: string;
  warning?: string;
  onClose(): void;
}): ReactElement {
  const t = useText();
  const send = useSend();
  const [passed] = useState(test.closesAt);
  const form = useRecordForm({
    schema,
    record: test,
    valuesOf: ({ closesAt }: Test = test) => ({ closesAt: toWallTime(closesAt) }),
    prepare: ({ closesAt }) => ({ closesAt: fromWallTime(closesAt) }),
    update: (id, body) => send('updateTest', { params: { id }, body }),
    onSaved: () => send('publishTest', { params: { id: test.id } }).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('test.newClosing')} action={label} onClose={onClose}>
      <Txt>{t('test.newClosingText', { time: showMoment(passed) })}</Txt>
      <MomentField label={t('test.closes')} {...form.field('closesAt')} />
      {!!warning && <Notice mood="warning" text={warning} />}
    </FormDialog>
  );
}
