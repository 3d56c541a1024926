import type { Test } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { Button } from '../../components/UI';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { trueNow } from '../../state/contact';
import { flash } from '../../state/prompts';

/** Publishes a test in every class that holds it as a draft. */
export function PublishCopiesButton({ test }: { test: Test }): ReactElement | null {
  const t = useText();
  const send = useSend();
  const action = useAction();
  const { id, status, closesAt, draftCopies = [] } = test;
  if (draftCopies.length === 0 || Date.parse(closesAt) <= trueNow()) return null;
  const drafts = status === 'draft' ? [test, ...draftCopies] : draftCopies;
  const count = drafts.length;
  const question = {
    title: t('test.publishInTitle', { count }),
    message: drafts
      .map(({ className }) => className)
      .sort()
      .join(', '),
    action: t('test.publish'),
  };

  async function publish(): Promise<void> {
    const copyIds = draftCopies.map((copy) => copy.id);
    await send('publishTestCopies', { params: { id }, body: { copyIds } });
    flash(t('test.publishedIn', { count }));
  }

  return (
    <Button
      kind="main"
      label={t('test.publishIn', { count })}
      busy={action.busy}
      onPress={() => action.run(publish, question)}
    />
  );
}
