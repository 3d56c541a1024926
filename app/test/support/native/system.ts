// The clipboard, haptics, the region, the splash screen and background tasks.
const initial = () => ({
  clipboard: '',
  locale: { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
  timeZone: 'UTC',
  splashShown: true,
});
const mockSystem = { ...initial(), definedTasks: new Map(), registeredTasks: new Map() };
export const system = mockSystem;

afterEach(() => Object.assign(system, initial()));

jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => {
    mockSystem.clipboard = text;
    return true;
  },
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [mockSystem.locale],
  getCalendars: () => [{ timeZone: mockSystem.timeZone }],
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: () => void (mockSystem.splashShown = false),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => void mockSystem.definedTasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!mockSystem.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    mockSystem.registeredTasks.set(name, options);
  },
}));

/** Runs the registered tasks as the system would, and gives their results. */
export const wakeInBackground = () =>
  Promise.all([...system.registeredTasks.keys()].map((name) => system.definedTasks.get(name)()));
