import { useQueryClient, type Query } from '@tanstack/react-query';
import { useState } from 'react';
import { classOf } from '../state/reads';
import { useAccount } from './useAccount';
import { useScreenKey } from './useFailedReads';

/**
 * Fetches again what this screen reads, and what screens share: the user, the classes and the
 * registers in view. Answers are only replaced, so whatever is typed or marked stays.
 */
export function useRefresh(): { refreshing: boolean; onRefresh(): void } {
  const client = useQueryClient();
  const { refreshClass } = useAccount().session;
  const screen = useScreenKey();
  const [refreshing, setRefreshing] = useState(false);

  const isRead = ({ observers }: Query): boolean =>
    observers.some(({ options }) => (options.meta?.screen ?? screen) === screen);

  function onRefresh(): void {
    setRefreshing(true);
    const registers = client.getQueryCache().findAll({ queryKey: ['register'], predicate: isRead });
    void Promise.all([
      client.refetchQueries({ predicate: isRead }),
      ...registers.flatMap(({ queryKey }) => classOf(queryKey) ?? []).map(refreshClass),
    ]).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
