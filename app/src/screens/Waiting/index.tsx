import type { ReactElement } from 'react';
import { ExitRows } from '../../components/account/ExitRows';
import { Screen } from '../../components/page/Screen';
import { Button, Card, EmptyState, MenuRow, Notice } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useOpenInvitation } from '../../hooks/useOpenInvitation';
import { useText } from '../../hooks/useText';

export function WaitingScreen(): ReactElement | null {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { membership, school } = useAccount().me ?? {};
  const [refreshing, cancelling] = [useAction(), useAction()];
  useOpenInvitation();
  if (!membership || !school) return null;
  const { id, status, role, rejectReason } = membership;

  return (
    <Screen greeting title={school.name} subtitle={school.city}>
      <Card>
        {status === 'pending' ? (
          <EmptyState
            icon="hourglass"
            mood="warning"
            title={t('access.waiting')}
            text={t('access.waitingText', { role: t(`term.${role}`) })}
            action={{
              label: t('access.refresh'),
              icon: 'refresh',
              busy: refreshing.busy,
              onPress: () => refreshing.run(() => send('getMe')),
            }}
          />
        ) : (
          <>
            <EmptyState
              icon="close-circle"
              mood="error"
              title={t(status === 'rejected' ? 'access.rejected' : 'access.removed')}
            />
            {!!rejectReason && <Notice mood="error" icon="chatbubble" text={rejectReason} />}
            <Button
              kind="main"
              label={t('access.askAgain')}
              onPress={() => navigation.navigate('JoinSchool')}
            />
            <Button
              kind="bare"
              label={t('access.create')}
              onPress={() => navigation.navigate('CreateSchool')}
            />
          </>
        )}
      </Card>
      <ExitRows>
        {status === 'pending' && (
          <MenuRow
            lead="close-circle-outline"
            title={t('access.cancelRequest')}
            onPress={() =>
              cancelling.run(() => send('endMembership', { params: { id } }), {
                title: t('access.cancelTitle'),
                action: t('access.cancelRequest'),
                danger: true,
              })
            }
          />
        )}
      </ExitRows>
    </Screen>
  );
}
