import type { Day } from '@sunday-school/core';
import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useContact } from '../state/contact';
import { useOutbox } from '../state/outbox';
import { layOver, type Overlay } from '../state/overlay';
import type { ReadKey } from '../state/reads';
import { heldRegister, registerQuery, type HeldRegister } from '../state/registers';
import { useAccount } from './useAccount';
import type { Reading } from './useRead';

/** A class's register, which the writer keeps current meanwhile. With a date, it holds that sheet however old. */
export function useRegister(classId: string, date?: Day): Reading<HeldRegister> {
  const { watch, checkClass } = useAccount().session;
  useEffect(() => watch({ classId, date }), [watch, classId, date]);
  const { data } = useQuery(registerQuery(classId));
  const { error, refetch } = useQuery({
    queryKey: ['registerCheck', classId] satisfies ReadKey,
    queryFn: () => checkClass(classId).then(() => null),
  });
  return { data, error, refetch };
}

const dataOf = (reads: { data?: HeldRegister }[]): (HeldRegister | undefined)[] =>
  reads.map(({ data }) => data);

/** The registers that the phone holds of these classes, in their order. */
export const useHeldRegisters = (classIds: string[]): (HeldRegister | undefined)[] =>
  useQueries({ queries: classIds.map(registerQuery), combine: dataOf });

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
