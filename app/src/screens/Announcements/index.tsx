import { STAFF, type Announcement } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { byId, List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { Button, IconButton, ItemCard, Pill } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePages, useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import type { ScreenProps } from '../../types/routes';
import { showMoment } from '../../utils/dates';
import { dotted, showAuthor } from '../../utils/wording';
import { LinkedText } from './LinkedText';
import { useSeeing } from './useSeeing';

function AnnouncementCard({
  announcement,
  isNew,
}: {
  announcement: Announcement;
  isNew: boolean;
}): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const action = useAction();
  const { id, title, body, className, authorName, sendAt, sent, mayCancel } = announcement;
  const { classId, reminderFor: date } = announcement;
  const question = {
    title: t('news.cancelTitle'),
    action: t('news.cancel'),
    keep: t('news.keep'),
    danger: true,
  };
  return (
    <ItemCard
      lead={sent ? 'megaphone' : 'time'}
      mood={sent ? 'primary' : 'warning'}
      title={title}
      detail={dotted(
        className ?? t('news.wholeSchool'),
        showAuthor(authorName),
        sent ? showMoment(sendAt) : t('news.scheduledFor', { time: showMoment(sendAt) }),
      )}
      trail={isNew && <Pill mood="success" text={t('news.new')} />}
    >
      <LinkedText>{body}</LinkedText>
      {classId && date && (
        <Button
          label={t('day.openSheet')}
          onPress={() => navigation.navigate('Sheet', { classId, date })}
        />
      )}
      {mayCancel && (
        <Button
          danger
          kind="bare"
          label={t('news.cancel')}
          busy={action.busy}
          onPress={() => action.run(() => send('cancelAnnouncement', { params: { id } }), question)}
        />
      )}
    </ItemCard>
  );
}

export function AnnouncementsScreen({
  route: { params },
}: ScreenProps<'Announcements'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const writes = useSchool().is(STAFF);
  const feed = usePages('listAnnouncements', { query: { limit: 30 } });
  const newIds = useSeeing(feed.data);
  const scheduled =
    useRead('listAnnouncements', { query: { scheduled: 'true' } }, { enabled: writes }).data
      ?.items ?? [];
  const compose = writes
    ? ({
        label: t('news.compose'),
        icon: 'add-circle',
        onPress: () => navigation.navigate('Compose'),
      } as const)
    : undefined;
  const isOpened = ({ id }: Announcement): boolean => id === params?.highlight;
  // The one whose notification was tapped comes first.
  const all = [
    ...new Map([...scheduled, ...(feed.data ?? [])].map((one) => [one.id, one])).values(),
  ];
  all.sort((a, b) => Number(isOpened(b)) - Number(isOpened(a)));
  return (
    <Screen
      list
      wide={false}
      title={t('news.title')}
      actions={compose && <IconButton {...compose} />}
    >
      <List
        reading={{ ...feed, data: feed.data && all }}
        keyOf={byId}
        rowHeight={130}
        empty={{
          icon: 'megaphone',
          title: t('news.none'),
          text: writes ? undefined : t('news.noneText'),
          action: compose && { ...compose, icon: 'add' },
        }}
        renderItem={({ item }) => (
          <AnnouncementCard
            announcement={item}
            isNew={isOpened(item) || newIds.includes(item.id)}
          />
        )}
      />
    </Screen>
  );
}
