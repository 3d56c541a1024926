import { ERASURE_DAYS } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { countHeldChanges } from '../../hooks/useExits';
import { useText } from '../../hooks/useText';
import { CheckRow, Dialog, Txt } from '../UI';

interface Props {
  /** The schools that list the user as a person. While they are unknown, the choice is offered. */
  schoolNames?: string[];
  erasePerson: boolean;
  onChoose(erasePerson: boolean): void;
  onDelete(): void;
  onClose(): void;
}

export function DeletionDialog({
  schoolNames,
  erasePerson,
  onChoose,
  onDelete,
  onClose,
}: Props): ReactElement {
  const t = useText();
  const count = countHeldChanges();
  return (
    <Dialog
      title={t('profile.deleteTitle')}
      onClose={onClose}
      action={{ label: t('profile.deleteAction'), danger: true, onPress: onDelete }}
    >
      <Txt>{t('profile.deleteText')}</Txt>
      {count > 0 && <Txt>{t('sync.lostOnDelete', { count })}</Txt>}
      {schoolNames?.length !== 0 && (
        <>
          <CheckRow
            title={t('profile.erasePerson')}
            detail={schoolNames?.join(', ')}
            checked={erasePerson}
            onPress={() => onChoose(!erasePerson)}
          />
          <Txt kind="small" aria-live="polite">
            {t(erasePerson ? 'profile.personGoes' : 'profile.personStays', { days: ERASURE_DAYS })}
          </Txt>
        </>
      )}
    </Dialog>
  );
}
