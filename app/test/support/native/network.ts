// After NetworkModule.kt, which reports the whole state at any change, even of signal strength.
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const mockNetwork = { state: WIFI, listeners: new Set() };

afterEach(() => reportNetwork());

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => mockNetwork.state,
  addNetworkStateListener(listener) {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));

/** Reports working Wi-Fi, except for what is given. */
export function reportNetwork(change = {}) {
  mockNetwork.state = { ...WIFI, ...change };
  [...mockNetwork.listeners].forEach((listener) => listener({ ...mockNetwork.state }));
}
