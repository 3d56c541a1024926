import type { SchoolClass } from '@sunday-school/core';
import type { ReactElement } from 'react';
import { FormDialog } from '../../../components/page/FormScreen';
import { useAccount } from '../../../hooks/useAccount';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useText } from '../../../hooks/useText';
import type { ShownObservation } from '../../../hooks/useWaitingObservations';
import { ObservationFields, observationUpTo } from './ObservationFields';

interface Props {
  of: SchoolClass;
  observation: ShownObservation;
  onClose(): void;
}

/** Edits an observation through the queue, so it works offline, also on one that waits. */
export function ObservationDialog({ of, observation, onClose }: Props): ReactElement {
  const t = useText();
  const { session, today } = useAccount();
  const form = useRecordForm({
    schema: observationUpTo(today),
    record: observation,
    valuesOf: ({ date, text, personId }: ShownObservation = observation) => ({
      date,
      text,
      personId: personId ?? '',
    }),
    update: (_, { was, ...edits }) =>
      session.outbox.add({
        classId: of.id,
        className: of.name,
        change: {
          kind: 'observationEdit',
          of: observation.saveId,
          date: edits.date ?? observation.date,
          edits,
          was,
        },
      }),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('class.editObservation')} onClose={onClose}>
      <ObservationFields classId={of.id} form={form} />
    </FormDialog>
  );
}
