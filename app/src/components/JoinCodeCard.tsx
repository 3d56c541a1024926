import type { ReactElement } from 'react';
import { useSchool } from '../hooks/useAccount';
import { useGo } from '../hooks/useGo';
import { useText } from '../hooks/useText';
import { ItemCard, Txt } from './UI';

export function JoinCodeCard(): ReactElement | null {
  const t = useText();
  const go = useGo();
  const { joinCode } = useSchool().school;
  if (!joinCode) return null;
  return (
    <ItemCard
      lead="qr-code"
      title={t('member.joinCode')}
      detail={t('member.tapToInvite')}
      trail={
        <Txt kind="title" tone="primary" maxFontSizeMultiplier={1.2} style={{ letterSpacing: 1.5 }}>
          {joinCode}
        </Txt>
      }
      onPress={() => go.navigate('Invite')}
    />
  );
}
