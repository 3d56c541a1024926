import { LEADERS, SECRETARY } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { ErasureNotices } from '../../components/ErasureNotices';
import { Screen } from '../../components/Screen';
import { Group, MenuRow, Pill } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useGo } from '../../hooks/useGo';
import { usePendingCount } from '../../hooks/usePendingCount';
import { useText } from '../../hooks/useText';
import { AsStudent } from './AsStudent';

export function MoreScreen(): ReactElement {
  const t = useText();
  const go = useGo();
  const { school, membership, is } = useSchool();
  const count = usePendingCount();
  return (
    <Screen title={t('common.more')} subtitle={school.name}>
      <ErasureNotices />
      <Group title={t('member.community')}>
        {is(SECRETARY) && (
          <MenuRow
            lead="shield-checkmark"
            title={t('member.title')}
            detail={count > 0 ? t('member.waitingCount', { count }) : undefined}
            trail={count > 0 && <Pill mood="warning" text={String(count)} />}
            onPress={() => go.navigate('Members')}
          />
        )}
        <MenuRow lead="people" title={t('people.title')} onPress={() => go.navigate('People')} />
        {is(LEADERS) && (
          <MenuRow
            lead="qr-code"
            title={t('member.invite')}
            onPress={() => go.navigate('Invite')}
          />
        )}
        <MenuRow
          lead="megaphone"
          title={t('news.title')}
          onPress={() => go.navigate('Announcements')}
        />
      </Group>
      <AsStudent />
      <Group title={t('report.records')}>
        <MenuRow
          lead="bar-chart"
          title={t('report.title')}
          onPress={() => go.navigate('Reports')}
        />
        <MenuRow lead="call" title={t('absent.title')} onPress={() => go.navigate('Absentees')} />
        {is(SECRETARY) && (
          <MenuRow
            lead="wallet"
            title={t('finance.title')}
            onPress={() => go.navigate('Finance')}
          />
        )}
      </Group>
      <Group title={t('profile.settings')}>
        {is(SECRETARY) && (
          <MenuRow
            lead="home"
            title={t('profile.schoolSettings')}
            onPress={() => go.navigate('SchoolSettings')}
          />
        )}
        <MenuRow
          lead="person-circle"
          title={t('profile.title')}
          detail={t(`term.${membership.role}`)}
          onPress={() => go.navigate('Profile')}
        />
      </Group>
    </Screen>
  );
}
