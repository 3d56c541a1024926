import type { SheetEvent } from '@sunday-school/core';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Button, ItemCard, Notice, Txt } from '../../components/UI';
import { useSchool } from '../../hooks/useAccount';
import { useAction, useSend } from '../../hooks/useAction';
import { useClass } from '../../hooks/useClasses';
import { usePages, useRead } from '../../hooks/useRead';
import { useText } from '../../hooks/useText';
import { useOutbox } from '../../state/outbox';
import { keepSheet } from '../../state/receipts';
import { sheetInput } from '../../state/registers';
import { hasWaitingSave } from '../../state/roll';
import type { ScreenProps } from '../../types/routes';
import { showDay, showMoment } from '../../utils/dates';
import { showSubject, showValue } from '../../utils/sheetValues';
import { dotted, showAuthor } from '../../utils/wording';

const ICONS = { save: 'create', delete: 'trash', restore: 'arrow-undo' } as const;

function EventCard({
  event: { kind, by, madeAt, receivedAt, changes },
}: {
  event: SheetEvent;
}): ReactElement {
  const t = useText();
  const { currency } = useSchool().school;
  const [made, received] = [showMoment(madeAt), showMoment(receivedAt)];
  // First marks are many, and are listed by name. Corrections and disputes each get a line.
  const isFirst = ({ field, was }: SheetEvent['changes'][number]): boolean =>
    field === 'present' && was === null;
  return (
    <ItemCard
      lead={ICONS[kind]}
      mood={kind === 'delete' ? 'error' : 'primary'}
      title={t(`sheet.${kind}By`, { name: showAuthor(by) })}
      detail={dotted(made, made !== received && t('sheet.receivedAt', { time: received }))}
    >
      {[1, 0].map((value) => {
        const names = changes
          .filter((change) => isFirst(change) && change.value === value)
          .map(showSubject);
        return (
          names.length > 0 && (
            <Txt
              key={value}
              kind="small"
              tone="text"
            >{`${showValue({ field: 'present' }, value, currency)}: ${names.join(', ')}`}</Txt>
          )
        );
      })}
      {changes
        .filter((change) => !isFirst(change))
        .map((change) => {
          const { value, was, applied, disputed } = change;
          const [to, from] = [value, was].map(
            (one) => one !== null && showValue(change, one, currency),
          );
          const text = `${showSubject(change)}: ${applied ? [from, to].filter(Boolean).join(' → ') : t('sheet.overruled', { to, from })}`;
          const key = change.field + change.personId;
          return disputed ? (
            <Notice
              key={key}
              mood="warning"
              icon="git-compare"
              text={dotted(text, t('sheet.unseen'))}
            />
          ) : (
            <Txt key={key} kind="small" tone="text">
              {text}
            </Txt>
          );
        })}
    </ItemCard>
  );
}

export function SheetHistoryScreen({
  route: {
    params: { classId, date },
  },
}: ScreenProps<'SheetHistory'>): ReactElement {
  const t = useText();
  const send = useSend();
  const client = useQueryClient();
  const action = useAction();
  const input = sheetInput(classId, date);
  const sheet = useRead('getSheet', input).data;
  const history = usePages('listSheetHistory', { ...input, query: { limit: 20 } });
  const waiting = useOutbox(({ entries }) => hasWaitingSave(classId, date, entries));
  const change = (route: 'deleteSheet' | 'restoreSheet') => async (): Promise<void> =>
    keepSheet(client, await send(route, input));
  const question = {
    title: t('sheet.deleteTitle'),
    message: t('sheet.deleteText'),
    action: t('sheet.delete'),
    danger: true,
  };

  return (
    <Screen
      list
      title={t('sheet.history')}
      subtitle={dotted(useClass(classId).data?.name, showDay(date, 'weekday'))}
      dock={
        waiting ? (
          <Notice text={t('sheet.historyWaits')} />
        ) : sheet?.deleted ? (
          <Button
            kind="main"
            icon="arrow-undo"
            label={t('sheet.restore')}
            busy={action.busy}
            onPress={() => action.run(change('restoreSheet'))}
          />
        ) : (
          sheet?.session && (
            <Button
              danger
              icon="trash-outline"
              label={t('sheet.delete')}
              busy={action.busy}
              onPress={() => action.run(change('deleteSheet'), question)}
            />
          )
        )
      }
    >
      <List
        reading={history}
        keyOf={({ revision }) => String(revision)}
        renderItem={({ item }) => <EventCard event={item} />}
        empty={{ icon: 'time', title: t('sheet.noHistory') }}
      />
    </Screen>
  );
}
