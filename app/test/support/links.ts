// Stand-ins for the build's preset server, links and the sign-in browser.
jest.mock('../../src/constants/server', () => ({ SERVER_URL: process.env.TEST_SERVER_URL }));
jest.mock('expo-linking', () => ({ useLinkingURL: () => null }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
