import { useContext } from 'react';
import { NO_LEGACY, useLegacies } from '../state/predecessors';
import { AccountContext } from './useAccount';

/** What the user's earlier account left on this phone, with how many changes that is. */
export function useLegacy(): typeof NO_LEGACY & { count: number } {
  const account = useContext(AccountContext)?.session.account ?? '';
  const legacy = useLegacies((all) => all[account] ?? NO_LEGACY);
  return { ...legacy, count: legacy.entries.length + legacy.unsaved };
}
