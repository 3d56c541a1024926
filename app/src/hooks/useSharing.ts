import { setStringAsync } from 'expo-clipboard';
import { shareLink } from '../device/shareLink';
import { translate as t } from '../i18n';
import { flash } from '../state/prompts';
import { useAction } from './useAction';

async function toClipboard(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused');
  flash(t('common.copied'));
}

/** Where there is no share sheet, sharing copies the link or, without one, the text. */
export function useSharing(): {
  copy(text: string): void;
  share(text: string, link?: string): void;
} {
  const { run } = useAction();
  return {
    copy: (text) => run(() => toClipboard(text)),
    share: (text, link) =>
      run(async () => (await shareLink(text, link)) || toClipboard(link ?? text)),
  };
}
