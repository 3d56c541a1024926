import { compareKeys, type Observation } from '@sunday-school/core';
import { useOutbox } from '../state/outbox';
import { isWaiting } from '../state/outbox/entries';
import { useSchool } from './useAccount';

export type ShownObservation = Observation & { waiting?: boolean };

/** These observations, newest first, with all that wait to be sent laid over them, of any class. */
export function useWaitingObservations(stored: Observation[] = []): ShownObservation[] {
  const { membership } = useSchool();
  const waiting = useOutbox((outbox) => outbox.entries).filter(isWaiting);
  const all = new Map<string, ShownObservation>(
    stored.map((one) => [one.saveId, one] as const).reverse(),
  );
  for (const { saveId, classId, change } of waiting) {
    if (change.kind === 'observation' && !all.has(saveId)) {
      all.set(saveId, {
        ...change,
        ...{ id: saveId, saveId, classId, contact: !!change.contact, personName: null },
        ...{ authorId: membership.id, authorName: membership.displayName, waiting: true },
      });
    }
    const edited = change.kind === 'observationEdit' && all.get(change.of);
    if (edited) all.set(change.of, { ...edited, ...change.edits, waiting: true });
  }
  return [...all.values()].reverse().sort((a, b) => compareKeys(b.date, a.date));
}
