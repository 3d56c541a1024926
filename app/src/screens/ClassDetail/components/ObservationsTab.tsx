import { LEADERS, type SchoolClass } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { List } from '../../../components/page/List';
import {
  Button,
  IconButton,
  Inline,
  ItemCard,
  Notice,
  Skeleton,
  Txt,
} from '../../../components/UI';
import { useAccount, useSchool } from '../../../hooks/useAccount';
import { explain, useAction, useSend } from '../../../hooks/useAction';
import { useReportFailure } from '../../../hooks/useFailedReads';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useText } from '../../../hooks/useText';
import type { ShownObservation } from '../../../hooks/useWaitingObservations';
import { showDay } from '../../../utils/dates';
import { dotted, showAuthor } from '../../../utils/wording';
import { ObservationDialog } from './ObservationDialog';
import { useObservations } from './useObservations';

export function ObservationsTab({ of }: { of: SchoolClass }): ReactElement {
  const t = useText();
  const navigation = useStackNavigation();
  const send = useSend();
  const { outbox } = useAccount().session;
  const { run } = useAction();
  const { membership, is } = useSchool();
  const { shown, stored } = useObservations(of.id);
  useReportFailure(stored.error);
  const [editing, setEditing] = useState<ShownObservation>();
  const write = {
    label: t('class.observe'),
    icon: 'add',
    onPress: () => navigation.navigate('ObservationForm', { classId: of.id }),
  } as const;
  const question = {
    title: t('class.deleteObservationTitle'),
    action: t('common.delete'),
    danger: true,
  };

  async function remove({ id, saveId, date }: ShownObservation): Promise<void> {
    const { receipt } = await send('deleteObservation', { params: { id } });
    const change = { kind: 'redo', action: 'deleteObservation', date, of: saveId } as const;
    await outbox.record({ classId: of.id, className: of.name, receipt, change });
  }

  return (
    <>
      <List
        reading={{ ...stored, data: shown }}
        keyOf={({ saveId }) => saveId}
        rowHeight={130}
        // Writing works offline, so it does not wait for the earlier ones.
        header={<Button {...write} />}
        footer={
          !stored.data &&
          (stored.error ? (
            <Notice
              icon="cloud-offline"
              text={t('class.earlierMissing', { cause: explain(stored.error) })}
            />
          ) : (
            <Skeleton cards={1} />
          ))
        }
        empty={stored.data && { icon: 'chatbox', title: t('class.noObservations') }}
        renderItem={({ item }) => {
          const { date, text, personName, authorId, authorName, contact, waiting } = item;
          return (
            <ItemCard
              title={personName ?? t('class.wholeClass')}
              detail={dotted(
                showDay(date),
                showAuthor(authorName),
                contact && t('absent.contact'),
                waiting && t('sheet.waiting'),
              )}
              trail={
                (authorId === membership.id || is(LEADERS)) && (
                  <Inline gap={0}>
                    <IconButton
                      icon="create-outline"
                      label={t('class.editObservation')}
                      onPress={() => setEditing(item)}
                    />
                    {!waiting && (
                      <IconButton
                        icon="trash-outline"
                        tone="quiet"
                        label={t('common.delete')}
                        onPress={() => run(() => remove(item), question)}
                      />
                    )}
                  </Inline>
                )
              }
            >
              <Txt selectable>{text}</Txt>
            </ItemCard>
          );
        }}
      />
      {editing && (
        <ObservationDialog of={of} observation={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
