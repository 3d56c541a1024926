import { LIMITS } from '@sunday-school/core';
import { useRef, useState, type ReactElement } from 'react';
import { call } from '../../api/client';
import { Failure } from '../../api/failure';
import { Screen } from '../../components/page/Screen';
import { Button, Field, SectionTitle, Txt } from '../../components/UI';
import { pickFile } from '../../device/files';
import { useAction } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../hooks/useText';
import { ImportPreview } from './ImportPreview';
import type { Upload } from './useReview';

/** A call takes only so many arguments. */
const PIECE = 8_192;

function inBase64(bytes: Uint8Array): string {
  let text = '';
  for (let at = 0; at < bytes.length; at += PIECE)
    text += String.fromCharCode(...bytes.subarray(at, at + PIECE));
  return btoa(text);
}

export function ImportPeopleScreen(): ReactElement {
  const t = useText();
  const action = useAction({ quiet: true });
  const [pasted, setPasted] = useState('');
  const [upload, setUpload] = useState<Upload>();
  const [unconfirmed, setUnconfirmed] = useState(false);
  const navigation = useStackNavigation();
  const stored = useRef(false);
  useLeaveGuard({
    dirty: !!upload || pasted.trim() !== '',
    unconfirmed,
    isHandedOver: () => stored.current,
  });

  async function read(bytes: Uint8Array): Promise<void> {
    const file = inBase64(bytes);
    setUpload({ file, result: await call('reviewImport', { body: { file } }) });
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

  const readPasted = (): Promise<void> => read(new TextEncoder().encode(pasted));

  function finish(): void {
    stored.current = true;
    navigation.goBack();
  }

  if (upload) {
    return (
      <ImportPreview
        upload={upload}
        unconfirmed={unconfirmed}
        onUnconfirmed={() => setUnconfirmed(true)}
        onStored={finish}
        onCancel={() => {
          setUpload(undefined);
          setUnconfirmed(false);
        }}
      />
    );
  }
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
        onChange={setPasted}
      />
      <Button
        label={t('import.preview')}
        disabled={!pasted.trim() || action.busy}
        onPress={() => action.run(readPasted)}
      />
    </Screen>
  );
}
