import { dayIn, type Day } from '@sunday-school/core';
import { useSyncExternalStore } from 'react';
import { onBetterChance, trueNow, useContact } from '../state/contact';
import { toDay } from '../utils/dates';

function todayIn(timeZone: string | undefined): Day {
  try {
    if (timeZone) return dayIn(timeZone, trueNow());
  } catch {
    // Hermes does not know every valid zone. The phone is most likely in the school's anyway.
  }
  return toDay(new Date(trueNow()));
}

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, 30_000);
  const stop = onBetterChance(onChange);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The date at the school. */
export function useToday(timeZone: string | undefined): Day {
  useContact((contact) => contact.clockError);
  return useSyncExternalStore(subscribe, () => todayIn(timeZone));
}
