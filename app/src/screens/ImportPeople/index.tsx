import { LIMITS, type DateOrder, type ImportResult } from '@sunday-school/core';
import { useRef, useState, type ReactElement } from 'react';
import { call } from '../../api/client';
import { Failure, failedWith } from '../../api/failure';
import { Screen } from '../../components/Screen';
import { Button, Dialog, Field, SectionTitle, Txt } from '../../components/UI';
import { pickFile } from '../../device/files';
import { explain, useAction } from '../../hooks/useAction';
import { useGo } from '../../hooks/useGo';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../hooks/useText';
import { ImportPreview, type Upload } from './ImportPreview';

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

export function ImportPeopleScreen(): ReactElement {
  const t = useText();
  const action = useAction({ quiet: true });
  const [pasted, setPasted] = useState('');
  const [headless, setHeadless] = useState(false);
  const [undecided, setUndecided] = useState<{ body: Uint8Array; question: string }>();
  const [preview, setPreview] = useState<{ upload: Upload; result: ImportResult }>();
  const go = useGo();
  const stored = useRef(false);
  useLeaveGuard({ dirty: !!preview || pasted.trim() !== '', isHandedOver: () => stored.current });

  async function read(body: Uint8Array, dateOrder?: DateOrder): Promise<void> {
    setUndecided(undefined);
    try {
      setPreview({
        upload: { body, dateOrder },
        result: await call('importPeople', { body, query: { dateOrder } }),
      });
    } catch (error) {
      if (!failedWith(error, 'ambiguous_dates')) throw error;
      setUndecided({ body, question: explain(error) });
    }
  }

  async function readFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    if (file.size > LIMITS.peopleFileBytes) {
      throw new Failure('refused', {
        code: 'too_large',
        message: t('refusal.too_large', { megabytes: LIMITS.peopleFileBytes / 1e6 }),
      });
    }
    await read(await file.bytes());
  }

  const readPasted = (): Promise<void> =>
    read(bytesOf(pasted)).catch((error: unknown) => {
      setHeadless(failedWith(error, 'file_no_names'));
      throw error;
    });

  function finish(): void {
    stored.current = true;
    go.goBack();
  }

  if (preview)
    return <ImportPreview {...preview} onStored={finish} onCancel={() => setPreview(undefined)} />;
  return (
    <Screen title={t('import.title')} failure={action.error}>
      <Txt>{t('import.intro')}</Txt>
      <Button
        kind="main"
        icon="document-attach-outline"
        label={t('import.chooseFile')}
        busy={action.busy}
        onPress={() => action.run(readFile)}
      />
      <SectionTitle>{t('import.orPaste')}</SectionTitle>
      <Field
        multiline
        label={t('import.pasted')}
        hint={t('import.pastedHint')}
        autoCorrect={false}
        value={pasted}
        onChange={(text) => (setPasted(text), setHeadless(false))}
      />
      <Button
        label={t('import.preview')}
        disabled={!pasted.trim() || action.busy}
        onPress={() => action.run(readPasted)}
      />
      {headless && (
        <Button
          label={t('import.justNames')}
          onPress={() => action.run(() => read(bytesOf(`Name\n${pasted}`)))}
        />
      )}
      {undecided && (
        <Dialog
          title={t('import.dateOrder')}
          closeLabel={t('common.cancel')}
          onClose={() => setUndecided(undefined)}
        >
          <Txt>{undecided.question}</Txt>
          {(['dmy', 'mdy'] as const).map((order) => (
            <Button
              key={order}
              label={t(`import.${order}`)}
              onPress={() => action.run(() => read(undecided.body, order))}
            />
          ))}
        </Dialog>
      )}
    </Screen>
  );
}
