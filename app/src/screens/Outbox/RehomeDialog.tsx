import { fold } from '@sunday-school/core';
import { useState, type ReactElement } from 'react';
import { Dialog, Notice, SelectField, Txt } from '../../components/UI';
import { useClasses } from '../../hooks/useClasses';
import { useHeldRegisters } from '../../hooks/useRegisters';
import { useText } from '../../hooks/useText';
import type { Entry, NewEntry } from '../../state/outbox/entries';
import { rehome } from '../../state/outbox/rehome';
import { nameOf } from './describe';

interface Props {
  entry: Entry;
  onSave(entry: NewEntry): void;
  onClose(): void;
}

/** Saves a change in a class that was made anew, or whose students were. */
export function RehomeDialog({ entry, onSave, onClose }: Props): ReactElement {
  const t = useText();
  const classes = useClasses().data ?? [];
  const [classId, setClassId] = useState(entry.classId);
  const klass =
    classes.find(({ id }) => id === classId) ??
    classes.find(({ name }) => fold(name) === fold(entry.className));
  const register = useHeldRegisters().get(klass?.id ?? '');
  const { change, missing = [] } = register ? rehome(entry, register.students) : {};
  const names = missing.map(nameOf).join(', ');

  function save(): void {
    if (!klass || !change) return;
    onSave({ classId: klass.id, className: klass.name, change });
    onClose();
  }

  return (
    <Dialog
      title={t('sync.rehome')}
      onClose={onClose}
      action={{ label: t('common.save'), disabled: !change, onPress: save }}
    >
      <Txt kind="small">{t('sync.rehomeText')}</Txt>
      <SelectField
        label={t('sheet.class')}
        icon="school-outline"
        placeholder={t('sync.chooseClass')}
        options={classes}
        value={klass?.id ?? ''}
        onChange={setClassId}
      />
      {klass && !register && <Notice mood="warning" text={t('common.connectionNeeded')} />}
      {missing.length > 0 && (
        <Notice
          mood="warning"
          text={t(change?.kind === 'sheet' ? 'sync.unmatched' : 'sync.unmatchedAbout', { names })}
        />
      )}
    </Dialog>
  );
}
