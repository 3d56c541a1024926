import { SECRETARY } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { QrCode } from '../../components/school/QrCode';
import { Screen } from '../../components/page/Screen';
import { ShareButtons } from '../../components/school/ShareButtons';
import { Button, Card, Txt } from '../../components/UI';
import { useAccount, useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { joinPageLink } from '../../utils/links';

export function InviteScreen(): ReactElement {
  const t = useText();
  const send = useSend();
  const replacing = useAction();
  const {
    school: { id, name, joinCode: code = '' },
    is,
  } = useSchool();
  const link = joinPageLink({ server: useAccount().session.server, code });
  const question = {
    title: t('member.replaceTitle'),
    message: t('member.replaceText'),
    action: t('member.replaceCode'),
    danger: true,
  };
  return (
    <Screen title={t('member.invite')} subtitle={name}>
      <Card style={{ alignItems: 'center', borderRadius: 20 }}>
        <Txt kind="overline">{t('member.joinCode')}</Txt>
        <Txt
          kind="figure"
          tone="primary"
          selectable
          maxFontSizeMultiplier={1.1}
          style={{ fontSize: 40, letterSpacing: 4 }}
        >
          {code}
        </Txt>
        <QrCode text={link} label={t('member.qrCode')} />
        <Txt kind="small" centred>
          {t('member.inviteText')}
        </Txt>
      </Card>
      <ShareButtons
        copy={{ label: t('member.copyCode'), text: code }}
        link={link}
        message={t('member.invitation', { name, code })}
      />
      {is(SECRETARY) && (
        <Button
          danger
          kind="bare"
          icon="refresh"
          label={t('member.replaceCode')}
          busy={replacing.busy}
          onPress={() => replacing.run(() => send('replaceJoinCode', { params: { id } }), question)}
        />
      )}
    </Screen>
  );
}
