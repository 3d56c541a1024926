import { hasKey, type Test } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { trueNow } from '../../state/contact';
import { ClosingDialog } from './ClosingDialog';

/** Publishes, closes or reopens a test, whichever comes next. */
export function StatusButton({ test }: { test: Test }): ReactElement {
  const t = useText();
  const send = useSend();
  const action = useAction();
  const [late, setLate] = useState<{ label: string; warning?: string }>();
  const params = { id: test.id };
  const step = test.phase === 'draft' ? 'publish' : test.phase === 'closed' ? 'reopen' : 'close';
  const isOneOfMany = step === 'publish' && !!test.draftCopies?.length;
  const label = t(isOneOfMany ? 'test.publishHere' : `test.${step}`);

  function act(): void {
    if (step === 'close') {
      const sure = { title: t('test.closeTitle'), message: t('test.closeText'), action: label };
      return action.run(() => send('closeTest', { params }), { ...sure, danger: true });
    }
    const keyShown = step === 'reopen' && hasKey(test.questions);
    const warning = keyShown ? t('test.keyShown') : undefined;
    if (Date.parse(test.closesAt) <= trueNow()) return setLate({ label, warning });
    const sure = { title: t('test.reopenTitle'), message: warning, action: label };
    action.run(() => send('publishTest', { params }), keyShown ? sure : undefined);
  }

  return (
    <>
      <Button
        kind={step === 'publish' && !isOneOfMany ? 'main' : 'plain'}
        label={label}
        busy={action.busy}
        onPress={act}
      />
      {late && <ClosingDialog test={test} {...late} onClose={() => setLate(undefined)} />}
    </>
  );
}
