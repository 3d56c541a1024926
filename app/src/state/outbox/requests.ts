import type { QueueEntry } from '@sunday-school/core';
import type { Entry } from './entries';

/** An entry as it travels. What is kept only for showing stays on the phone. */
export function toWire({
  classId,
  saveId,
  queueId,
  sequence,
  updatedAt,
  epoch,
  receipt,
  change,
}: Entry): QueueEntry {
  const common = { saveId, classId, epoch, receipt };
  const origin = { ...common, queueId, sequence, updatedAt };
  switch (change.kind) {
    case 'sheet': {
      const { edits, newcomers, roll, ...rest } = change;
      return {
        ...origin,
        ...rest,
        ...edits,
        marks: Object.entries(edits.marks).map(([personId, present]) => ({ personId, present })),
        newcomers: newcomers?.map(({ personId, fullName, isNew }) => ({
          personId,
          ...(isNew && fullName && { fullName }),
        })),
      };
    }
    case 'move': {
      const { to, roll, ...rest } = change;
      return { ...origin, ...rest, toClassId: to.classId, toDate: to.date };
    }
    case 'student': {
      const { kind, personId, fullName, isNew, date: since } = change;
      return {
        ...common,
        kind,
        updatedAt,
        personId,
        since,
        ...(isNew && fullName && { fullName }),
      };
    }
    case 'observation':
      return { ...common, ...change };
    case 'observationEdit': {
      const { kind, of, edits, was } = change;
      return { ...common, kind, of, ...edits, was };
    }
    case 'redo':
      return { ...common, kind: 'redo', queueId, sequence, receipt: receipt ?? '' };
  }
}
