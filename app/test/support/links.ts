// Stand-ins for the build's preset server, links and the sign-in browser.
jest.mock('../../src/constants/server', () => ({ PRESET_SERVER: process.env.TEST_SERVER_URL }));

jest.mock('expo-linking', () => {
  const listeners = new Set();
  let latest = null;
  return {
    getLinkingURL: () => latest,
    addEventListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** Not the module's: the system hands a link to the app, which may not be running yet. */
    deliver(url) {
      latest = url;
      if (url) for (const listener of listeners) listener({ url });
    },
  };
});

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

afterEach(() => require('expo-linking').deliver(null));
