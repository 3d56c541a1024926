import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { shareLink } from '../device/shareLink';
import { useAction } from '../hooks/useAction';
import { useText } from '../hooks/useText';
import { flash } from '../state/prompts';
import { Button, Inline } from './UI';

interface Props {
  link: string;
  message: string;
  copy: { label: string; text: string };
}

/** Copy and share. Where there is no share sheet, sharing copies the link. */
export function ShareButtons({ link, message, copy }: Props): ReactElement {
  const t = useText();
  const { run } = useAction();
  async function toClipboard(text: string): Promise<void> {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused');
    flash(t('common.copied'));
  }
  return (
    <Inline wrap>
      <Button
        grow
        icon="copy-outline"
        label={copy.label}
        onPress={() => run(() => toClipboard(copy.text))}
      />
      <Button
        grow
        icon="share-social-outline"
        label={t('member.shareLink')}
        onPress={() => run(async () => (await shareLink(message, link)) || toClipboard(link))}
      />
    </Inline>
  );
}
