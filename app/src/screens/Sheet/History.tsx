import type { SheetEvent, SheetPlace } from '@sunday-school/core';
import { useMemo, useState, type ReactElement } from 'react';
import { List } from '../../components/page/List';
import { Screen } from '../../components/page/Screen';
import { Button, Inline, Notice } from '../../components/UI';
import { useAccount } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useClass } from '../../hooks/useClasses';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { usePages } from '../../hooks/useRead';
import { useSheet } from '../../hooks/useSheet';
import { useText } from '../../hooks/useText';
import { sheetDraftId, useDrafts } from '../../state/drafts';
import { useOutbox } from '../../state/outbox';
import type { TakeBack } from '../../state/outbox/recovery';
import { sheetInput } from '../../state/registers';
import { hasWaitingSave } from '../../state/sheetView';
import type { ScreenProps } from '../../types/routes';
import { showDay, showMoment } from '../../utils/dates';
import { showPlace } from '../../utils/sheetValues';
import { dotted } from '../../utils/wording';
import { EventCard } from './components/EventCard';
import { isSaved, MoveSheet } from './components/MoveSheet';
import { tagsIn } from './tags';

export function SheetHistoryScreen({
  route: {
    params: { classId, date },
  },
}: ScreenProps<'SheetHistory'>): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { session } = useAccount();
  const { run, busy } = useAction();
  const puttingBack = useAction();
  const [moving, setMoving] = useState(false);
  const input = sheetInput(classId, date);
  const className = useClass(classId).data?.name ?? '';
  const view = useSheet(classId, date).data?.view;
  const tag = useMemo(() => view && tagsIn(view), [view]);
  const history = usePages('listSheetHistory', { ...input, query: { limit: 20 } });
  const waiting = useOutbox(({ entries }) => hasWaitingSave(classId, date, entries));
  const drafted = useDrafts(({ drafts }) => !!drafts[sheetDraftId(classId, date)]);
  const isSettled = view?.status === 'synced' && !waiting;
  const latest = history.data?.[0]?.revision;
  const movedTo = view?.movedTo;

  const done =
    (action: TakeBack['change']['action']) =>
    async ({ receipt }: { receipt?: string }) => {
      await session.outbox.record({
        classId,
        className,
        receipt,
        change: { kind: 'redo', action, date },
      });
      await session.refreshClass(classId);
    };
  const open = (place: SheetPlace): void =>
    navigation.popTo('Sheet', { classId: place.classId, date: place.date });
  const remove = (): void =>
    run(() => send('deleteSheet', input).then(done('deleteSheet')), {
      title: t('sheet.deleteTitle'),
      message: t('sheet.deleteText'),
      action: t('sheet.delete'),
      danger: true,
    });
  const putBack = ({ revision, madeAt }: SheetEvent): void =>
    puttingBack.run(
      () =>
        send('putBackSheet', {
          ...input,
          body: { revision, baseRevision: latest, epoch: session.cache.epoch },
        }).then(done('putBackSheet')),
      {
        title: t('sheet.putBackTitle', { time: showMoment(madeAt) }),
        message: t('sheet.putBackText'),
        action: t('sheet.putBack'),
      },
    );
  const isEarlierVersion = ({ revision, kind }: SheetEvent): boolean =>
    isSettled && revision !== latest && kind !== 'delete' && kind !== 'moveOut';

  return (
    <Screen
      list
      wide={false}
      title={t('sheet.history')}
      subtitle={dotted(className, showDay(date, 'weekday'))}
      dock={
        <>
          {waiting && <Notice text={t('sheet.historyWaits')} />}
          {movedTo && (
            <Notice
              icon="arrow-redo"
              text={t('sheet.wasMoved', { place: showPlace(movedTo) })}
              onPress={() => open(movedTo)}
            />
          )}
          {view?.status === 'deleted' && (
            <Button
              kind="main"
              icon="arrow-undo"
              label={t('sheet.restore')}
              busy={busy}
              onPress={() => run(() => send('restoreSheet', input).then(done('restoreSheet')))}
            />
          )}
          {view && (isSaved(view) || drafted) && (
            <Inline wrap>
              <Button
                grow
                icon="arrow-redo-outline"
                label={t('sheet.move')}
                onPress={() => setMoving(true)}
              />
              {isSettled && (
                <Button
                  grow
                  danger
                  icon="trash-outline"
                  label={t('sheet.delete')}
                  busy={busy}
                  onPress={remove}
                />
              )}
            </Inline>
          )}
        </>
      }
    >
      <List
        reading={history}
        keyOf={({ revision }) => String(revision)}
        renderItem={({ item }) => (
          <EventCard
            event={item}
            tag={tag}
            onPutBack={isEarlierVersion(item) ? () => putBack(item) : undefined}
          />
        )}
        empty={{ icon: 'time', title: t('sheet.noHistory') }}
      />
      {moving && view && (
        <MoveSheet
          from={{ classId, className, date }}
          view={view}
          onClose={() => setMoving(false)}
          onMoved={(to) => {
            setMoving(false);
            open(to);
          }}
        />
      )}
    </Screen>
  );
}
