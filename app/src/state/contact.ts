import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { wire } from '../api/client';
import { reportError } from '../device/crashReports';

interface Contact {
  /** Whether the latest request reached the server. */
  reachable: boolean;
  /** How far this phone's clock is ahead of the server's. */
  clockError: number;
}

export const useContact = create<Contact>(() => ({ reachable: true, clockError: 0 }));

/** Less than this may be only the time that an answer took. */
const NOTABLE_CLOCK_ERROR_MS = 30_000;

/** The time by the server's clock, once it has answered; a cheap phone's own can be far off. */
export const trueNow = (): number => Date.now() - useContact.getState().clockError;

wire({
  onContact(reachable, serverTime) {
    if (serverTime && Math.abs(trueNow() - serverTime) > NOTABLE_CLOCK_ERROR_MS) {
      useContact.setState({ clockError: Date.now() - serverTime });
    }
    if (reachable !== useContact.getState().reachable) useContact.setState({ reachable });
  },
});

export const inForeground = (): boolean => AppState.currentState !== 'background';

/** The network as the system last reported it. Android does so at every change of signal strength. */
const useNetwork = create<NetworkState>(() => ({}));

function noteNetwork(network: NetworkState): void {
  useNetwork.setState(network, true);
  if (!network.isConnected) useContact.setState({ reachable: false });
}

addNetworkStateListener(noteNetwork);
getNetworkStateAsync().then(
  (network) => useNetwork.setState((reported) => ({ ...network, ...reported })),
  reportError,
);

/** Whether the phone has joined a network, changed to another, or got through to the internet. */
function isNewWay(now: NetworkState, before: NetworkState): boolean {
  if (!now.isConnected || before.isConnected === undefined) return false;
  return (
    !before.isConnected ||
    now.type !== before.type ||
    (!!now.isInternetReachable && !before.isInternetReachable)
  );
}

/** Calls `listener` whenever a request has a better chance than before. Returns how to stop. */
export function onBetterChance(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    { remove: useNetwork.subscribe((now, before) => isNewWay(now, before) && listener()) },
    {
      remove: useContact.subscribe(
        ({ reachable }, before) => reachable && !before.reachable && listener(),
      ),
    },
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
