import { LEADERS, type Observation, type SchoolClass } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { byId, List } from '../../../components/List';
import { IconButton, ItemCard, Pill, Txt } from '../../../components/UI';
import { useSchool } from '../../../hooks/useAccount';
import { useAction, useSend } from '../../../hooks/useAction';
import { useRegister } from '../../../hooks/useClasses';
import { useGo } from '../../../hooks/useGo';
import { usePages } from '../../../hooks/useRead';
import { useText } from '../../../hooks/useText';
import { useOutbox } from '../../../state/outbox';
import { showDay } from '../../../utils/dates';
import { dotted, showAuthor } from '../../../utils/wording';

type Shown = Omit<Observation, 'classId' | 'personId'> & { waiting?: boolean };

export function ObservationsTab({ of: { id: classId } }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const go = useGo();
  const send = useSend();
  const { run } = useAction();
  const { membership, is } = useSchool();
  const students = useRegister(classId).data?.students;
  const stored = usePages('listObservations', { params: { id: classId }, query: { limit: 30 } });
  const queued = useOutbox((outbox) => outbox.entries).flatMap(
    ({ classId: id, saveId, change, parked }): Shown[] => {
      if (
        id !== classId ||
        change.kind !== 'observation' ||
        parked ||
        stored.data?.some((one) => one.saveId === saveId)
      )
        return [];
      const personName =
        students?.find(({ personId }) => personId === change.personId)?.fullName ?? null;
      return [
        {
          ...change,
          id: saveId,
          saveId,
          personName,
          authorId: membership.id,
          authorName: membership.displayName,
          waiting: true,
        },
      ];
    },
  );
  // Writing works offline, so a list that cannot be fetched is shown as far as the phone knows it.
  const data: Shown[] | undefined =
    stored.data || stored.error ? [...queued.reverse(), ...(stored.data ?? [])] : undefined;
  const question = {
    title: t('class.deleteObservationTitle'),
    action: t('common.delete'),
    danger: true,
  };

  return (
    <List
      reading={{ ...stored, data }}
      keyOf={byId}
      repeatsAction
      empty={{
        icon: 'chatbox',
        title: t(stored.data ? 'class.noObservations' : 'class.observationsOffline'),
        action: {
          label: t('class.observe'),
          icon: 'add',
          onPress: () => go.navigate('ObservationForm', { classId }),
        },
      }}
      renderItem={({ item: { id, date, text, personName, authorId, authorName, waiting } }) => (
        <ItemCard
          title={personName ?? t('class.wholeClass')}
          detail={dotted(showDay(date), showAuthor(authorName))}
          trail={
            waiting ? (
              <Pill mood="warning" text={t('sheet.waiting')} />
            ) : (
              (authorId === membership.id || is(LEADERS)) && (
                <IconButton
                  icon="trash-outline"
                  tone="quiet"
                  label={t('common.delete')}
                  onPress={() => run(() => send('deleteObservation', { params: { id } }), question)}
                />
              )
            )
          }
        >
          <Txt selectable>{text}</Txt>
        </ItemCard>
      )}
    />
  );
}
