// After NotificationPermissionsModule.kt on Android 13, NotificationSerializer.java and
// NotificationRecords.swift.
import { Platform } from 'react-native';

const freshInstall = () => ({
  /** What the user answers to the system's question. */
  allows: false,
  granted: false,
  /** Android lets the user turn them off while the permission stands. */
  switchedOff: false,
  /** How often the system's question was shown. */
  asked: 0,
  channels: [],
  lastTap: null,
});
const mockSystem = { ...freshInstall(), listeners: new Set() };
export const notifications = mockSystem;

afterEach(() => Object.assign(notifications, freshInstall()));

jest.mock('expo-notifications', () => {
  const android = require('react-native').Platform.OS === 'android';
  const canAsk = () => !mockSystem.granted && mockSystem.asked < (android ? 2 : 1);
  function permission() {
    const { granted, switchedOff } = mockSystem;
    const refused = !android && canAsk() ? 'undetermined' : 'denied';
    return {
      granted,
      status: granted && !switchedOff ? 'granted' : refused,
      canAskAgain: granted || canAsk(),
    };
  }
  return {
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
    setNotificationHandler() {},
    setNotificationChannelAsync: jest.fn(async (id) => void mockSystem.channels.push(id)),
    getPermissionsAsync: jest.fn(async () => permission()),
    requestPermissionsAsync: jest.fn(async () => {
      if (canAsk())
        Object.assign(mockSystem, { asked: mockSystem.asked + 1, granted: mockSystem.allows });
      return permission();
    }),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: () => mockSystem.lastTap,
    clearLastNotificationResponse: () => void (mockSystem.lastTap = null),
    addNotificationResponseReceivedListener(listener) {
      mockSystem.listeners.add(listener);
      return { remove: () => mockSystem.listeners.delete(listener) };
    },
  };
});

/** The user has refused as often as the system lets an app ask. */
export const blockNotifications = () => Object.assign(notifications, { granted: false, asked: 2 });

/** Taps a notification with this data, whether or not the app runs. */
export function tapNotification(data) {
  const tap = { notification: { request: { content: { data } } } };
  notifications.lastTap = tap;
  notifications.listeners.forEach((listener) => listener(tap));
}

/** Taps the notification that APNs or FCM made of this payload. */
export const tapRemoteNotification = (payload) =>
  tapNotification(Platform.OS === 'ios' ? payload.body : payload.message.data);
