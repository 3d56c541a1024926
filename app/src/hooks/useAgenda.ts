import { HOUR } from '@sunday-school/core';
import { useEffect, useReducer } from 'react';
import { onBetterChance, trueNow, useContact } from '../state/contact';
import { agendaAt, type AgendaNow } from '../utils/agenda';
import { useSchool } from './useAccount';
import { useRead } from './useRead';

/** What is next, open and new for this user. It follows the clock, also without signal. */
export function useAgenda({ optional = true } = {}): AgendaNow & { isLoading: boolean } {
  const { today } = useSchool();
  const { data, error, refetch } = useRead('getMyAgenda', undefined, { optional });
  const [looks, lookAgain] = useReducer((count: number) => count + 1, 0);
  const clockError = useContact((contact) => contact.clockError);
  const agenda = agendaAt(data, today, trueNow());
  const { changesAt } = agenda;

  useEffect(() => {
    if (changesAt === Infinity) return undefined;
    // A timer cannot wait for weeks, and stands still while the phone sleeps.
    const timer = setTimeout(lookAgain, Math.min(changesAt - trueNow(), HOUR));
    const stop = onBetterChance(lookAgain);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [changesAt, looks, clockError]);

  // An enrolment starts or ends with a day, of which the feed of changes says nothing.
  const isOld = !!data && data.today < today;
  useEffect(() => {
    if (isOld) void refetch();
  }, [isOld, refetch]);

  return { ...agenda, isLoading: !data && !error };
}
