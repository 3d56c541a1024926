import { useState, type ReactElement } from 'react';
import { checkServer } from '../../api/client';
import { Failure } from '../../api/failure';
import { Button, Field, Stack } from '../../components/UI';
import { explain, useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { acceptInvitation } from '../../state/invitation';
import { hostOf, readInvitation } from '../../utils/links';

/** Asks which church's server to use. `onDone` is there where the app has one already. */
export function ServerForm({ onDone }: { onDone?(): void }): ReactElement {
  const t = useText();
  const { run, busy } = useAction();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function connect(): Promise<void> {
    const invitation = readInvitation(text);
    if (typeof invitation === 'string') return setError(t(`access.${invitation}`));
    try {
      await checkServer(invitation.server);
    } catch (failure) {
      const isOurs = failure instanceof Failure && failure.kind === 'busy';
      const host = hostOf(invitation.server);
      return setError(isOurs ? explain(failure) : t('access.noServerAt', { host }));
    }
    if (await acceptInvitation(invitation)) onDone?.();
  }

  return (
    <Stack>
      <Field
        label={t('access.linkOrAddress')}
        icon="link-outline"
        hint={t('access.linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onChange={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={() => run(connect)}
      />
      <Button kind="main" label={t('access.continue')} busy={busy} onPress={() => run(connect)} />
      {onDone && <Button kind="bare" label={t('common.cancel')} onPress={onDone} />}
    </Stack>
  );
}
