import type { Day } from '@sunday-school/core';
import { notifyManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useContact } from '../state/contact';
import { useOutbox } from '../state/outbox';
import { layOver, type Overlay } from '../state/overlay';
import type { ReadKey } from '../state/reads';
import {
  heldRegister,
  heldRegisters,
  isRegister,
  LAST_CHECK,
  registerQuery,
  type HeldRegister,
} from '../state/registers';
import { useAccount } from './useAccount';
import type { Reading } from './useRead';
import { useSight } from './useSight';

/** A class's register, which the writer keeps current meanwhile. With a date, it holds that sheet however old. */
export function useRegister(classId: string, date?: Day): Reading<HeldRegister> {
  const { watch, checkClass } = useAccount().session;
  useEffect(() => watch({ classId, date }), [watch, classId, date]);
  const { data } = useQuery(registerQuery(classId));
  const { error, refetch } = useQuery({
    queryKey: ['registerCheck', classId] satisfies ReadKey,
    queryFn: () => checkClass(classId).then(() => null),
  });
  return { data, error, refetch, queryKey: LAST_CHECK };
}

/**
 * The registers that the phone holds, by class. One subscription serves any number of them, and it
 * rests while the screen is out of sight.
 */
export function useHeldRegisters(): ReadonlyMap<string, HeldRegister> {
  const client = useQueryClient();
  const sight = useSight();
  const select = useShallow(heldRegisters);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const soon = notifyManager.batchCalls(onChange);
      const stops = [
        client
          .getQueryCache()
          .subscribe(({ query }) => isRegister(query) && sight.isInSight() && soon()),
        sight.onReturn(onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [client, sight],
  );
  const registers = useSyncExternalStore(subscribe, () => select(client));
  return useMemo(() => new Map(registers.map((one) => [one.classId, one])), [registers]);
}

/** The held registers with the waiting entries laid over them. `shown` is what the caller watches of those. */
export function useOverlay(shown: unknown): Overlay {
  const client = useQueryClient();
  const entries = useOutbox((outbox) => outbox.entries);
  const clockError = useContact((contact) => contact.clockError);
  const { epoch } = useAccount().session.cache;
  return useMemo(
    () => layOver((classId) => heldRegister(client, classId), entries, clockError, epoch),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the client gives `shown` when it is asked
    [client, entries, clockError, epoch, shown],
  );
}
