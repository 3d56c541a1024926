import type { Input, Output } from '../../api/client';
import type { Entry } from './entries';

type Name = 'saveSheet' | 'addStudent' | 'addObservation';

export type Delivery = { [N in Name]: { name: N; input: Input<N> } }[Name];
export type Receipt = Output<Name>;

/** The request that delivers an entry. `sentAt` is the phone's own clock, as `updatedAt` was. */
export function deliveryOf(
  { classId: id, saveId, queueId, sequence, updatedAt, change }: Entry,
  sentAt: string,
): Delivery {
  switch (change.kind) {
    case 'sheet': {
      const { date, baseRevision, edits } = change;
      const marks = Object.entries(edits.marks).map(([personId, present]) => ({
        personId,
        present,
      }));
      const body = { ...edits, marks, saveId, queueId, sequence, updatedAt, sentAt, baseRevision };
      return { name: 'saveSheet', input: { params: { id, date }, body } };
    }
    case 'student': {
      const { personId, fullName, isNew, date: since } = change;
      const body = { saveId, personId, since, ...(isNew && { fullName }) };
      return { name: 'addStudent', input: { params: { id }, body } };
    }
    case 'observation': {
      const { date, text, personId } = change;
      return {
        name: 'addObservation',
        input: { params: { id }, body: { saveId, date, text, personId } },
      };
    }
  }
}
