import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { wire } from '../api/client';

/** `reachable` is whether the latest request reached the server. */
export const useContact = create<{ reachable: boolean }>(() => ({ reachable: true }));

let clockError = 0;

/** The time by the server's clock, once it has answered; a cheap phone's own can be far off. */
export const trueNow = (): number => Date.now() - clockError;

wire({
  onContact(reachable, serverTime) {
    if (serverTime) clockError = Date.now() - serverTime;
    if (reachable !== useContact.getState().reachable) useContact.setState({ reachable });
  },
});

export const inForeground = (): boolean => AppState.currentState !== 'background';

/** Calls `listener` whenever a request has a better chance than before. Returns how to stop. */
export function onBetterChance(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(({ isConnected }) =>
      isConnected ? listener() : useContact.setState({ reachable: false }),
    ),
    {
      remove: useContact.subscribe(
        ({ reachable }, before) => reachable && !before.reachable && listener(),
      ),
    },
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
