import type { Day } from '@sunday-school/core';
import { useSyncExternalStore } from 'react';
import { onBetterChance, trueNow, useContact } from '../state/contact';
import { schoolDayAt } from '../utils/schoolRegion';

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, 30_000);
  const stop = onBetterChance(onChange);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The date at the school. */
export function useToday(): Day {
  useContact((contact) => contact.clockError);
  return useSyncExternalStore(subscribe, () => schoolDayAt(trueNow()));
}
