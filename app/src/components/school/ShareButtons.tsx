import type { ReactElement } from 'react';
import { useSharing } from '../../hooks/useSharing';
import { useText } from '../../hooks/useText';
import { Button, Inline } from '../UI';

interface Props {
  link: string;
  message: string;
  copy: { label: string; text: string };
}

export function ShareButtons({ link, message, copy }: Props): ReactElement {
  const t = useText();
  const sharing = useSharing();
  return (
    <Inline wrap>
      <Button grow icon="copy-outline" label={copy.label} onPress={() => sharing.copy(copy.text)} />
      <Button
        grow
        icon="share-social-outline"
        label={t('member.shareLink')}
        onPress={() => sharing.share(message, link)}
      />
    </Inline>
  );
}
