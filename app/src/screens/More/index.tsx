import { LEADERS, SECRETARY } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { ErasureNotices } from '../../components/people/ErasureNotices';
import { Screen } from '../../components/page/Screen';
import { Columns, Group, MenuRow, Pill } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAgenda } from '../../hooks/useAgenda';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePendingCount } from '../../hooks/usePendingCount';
import { useText } from '../../hooks/useText';
import { AsStudent } from './AsStudent';

export function MoreScreen(): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const { school, membership, is } = useSchool();
  const count = usePendingCount();
  const unseen = useAgenda().unseenAnnouncements;
  return (
    <Screen wide title={t('common.more')} subtitle={school.name}>
      <ErasureNotices />
      <Columns>
        <>
          <Group title={t('member.community')}>
            {is(SECRETARY) && (
              <MenuRow
                lead="shield-checkmark"
                title={t('member.title')}
                detail={count > 0 ? t('member.waitingCount', { count }) : undefined}
                trail={count > 0 && <Pill mood="warning" text={String(count)} />}
                onPress={() => navigation.navigate('Members')}
              />
            )}
            <MenuRow
              lead="people"
              title={t('people.title')}
              onPress={() => navigation.navigate('People')}
            />
            {is(LEADERS) && (
              <MenuRow
                lead="qr-code"
                title={t('member.invite')}
                onPress={() => navigation.navigate('Invite')}
              />
            )}
            <MenuRow
              lead="megaphone"
              title={t('news.title')}
              trail={
                unseen > 0 && <Pill mood="warning" text={t('student.unseen', { count: unseen })} />
              }
              onPress={() => navigation.navigate('Announcements')}
            />
          </Group>
          <AsStudent />
        </>
        <Group title={t('report.records')}>
          <MenuRow
            lead="bar-chart"
            title={t('report.title')}
            onPress={() => navigation.navigate('Reports')}
          />
          <MenuRow
            lead="call"
            title={t('absent.title')}
            onPress={() => navigation.navigate('Absentees')}
          />
          {is(SECRETARY) && (
            <MenuRow
              lead="wallet"
              title={t('finance.title')}
              onPress={() => navigation.navigate('Finance')}
            />
          )}
        </Group>
        <Group title={t('profile.settings')}>
          {is(SECRETARY) && (
            <MenuRow
              lead="home"
              title={t('profile.schoolSettings')}
              onPress={() => navigation.navigate('SchoolSettings')}
            />
          )}
          <MenuRow
            lead="person-circle"
            title={t('profile.title')}
            detail={t(`term.${membership.role}`)}
            onPress={() => navigation.navigate('Profile')}
          />
        </Group>
      </Columns>
    </Screen>
  );
}
