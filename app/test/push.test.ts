import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import config from '../app.config';
import { defineBackgroundWork } from '../src/device/background';
import { catchUpInBackground } from '../src/state/background';
import { prefer } from '../src/state/preferences';
import { checkPermission, startPush } from '../src/state/push';
import { serverGateway } from '../src/state/push/inbox';
import { launch, newSchool, sees, storeSession } from './support/app';
import { localGateway } from './support/localGateway';
import {
  blockNotifications,
  notifications,
  tapNotification,
  tapRemoteNotification,
} from './support/native/notifications';
import { wakeInBackground } from './support/native/system';

const MESSAGE = { id: 'one', title: 'Picnic', body: 'Bring a hat' };
const shownTitles = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);

beforeEach(() => {
  jest.clearAllMocks();
  prefer({ notifications: true });
  notifications.granted = true;
});

test('the token is registered while notifications are on, and a message raises a notification', async () => {
  const gateway = localGateway();
  const stop = startPush(gateway, jest.fn());
  await waitFor(() =>
    expect(gateway.device).toEqual({ token: 'device-token', platform: Platform.OS }),
  );
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );
  await gateway.fire(MESSAGE);
  prefer({ notifications: false });
  await waitFor(() => expect(gateway.device).toBeUndefined());
  await gateway.fire({ ...MESSAGE, title: 'Unwanted' });
  expect(shownTitles()).toEqual(['Picnic']);
  stop();
});

test('with permission denied nothing is registered, and the message shows in the app', async () => {
  blockNotifications();
  const [gateway, inApp] = [localGateway(), jest.fn()];
  const stop = startPush(gateway, inApp);
  await gateway.fire(MESSAGE);
  expect([gateway.device, shownTitles(), inApp.mock.calls]).toEqual([undefined, [], [[MESSAGE]]]);
  stop();
});

test('a build that gets no device token still shows messages', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No Firebase config'));
  const gateway = localGateway();
  const stop = startPush(gateway, jest.fn());
  await gateway.fire(MESSAGE);
  expect([gateway.device, shownTitles()]).toEqual([undefined, ['Picnic']]);
  stop();
});

test('a message that comes as the app stops listening waits for the next listener', async () => {
  const school = await newSchool();
  const ana = await school.admit('Ana', 'student');
  await storeSession(ana);
  await catchUpInBackground();
  await school.secretary.createAnnouncement({ body: { title: 'Picnic', body: 'Bring a hat' } });
  const gateway = serverGateway(ana.user.id);
  const stop = gateway.onMessage(jest.fn());
  const checked = gateway.check({ live: true });
  stop();
  await checked;
  await catchUpInBackground();
  expect(shownTitles()).toEqual(['Picnic']);
});

test('a closed app catches up in the background, shows each message once, and a tap opens it', async () => {
  const school = await newSchool();
  await storeSession(await school.admit('Ana', 'student'));
  await catchUpInBackground();
  await school.secretary.createAnnouncement({ body: { title: 'Picnic', body: 'Bring a hat' } });
  defineBackgroundWork(catchUpInBackground);
  expect([await wakeInBackground(), await wakeInBackground()]).toEqual([
    [BackgroundTaskResult.Success],
    [BackgroundTaskResult.Success],
  ]);
  await launch();
  await sees('You are not in a class yet');
  tapNotification(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.data);
  await sees('Bring a hat');
  expect(shownTitles()).toEqual(['Picnic']);
});

test('a fresh install asks once, and not again after a refusal', async () => {
  notifications.granted = false;
  for (let start = 0; start < 2; start++) {
    const gateway = { ...localGateway(), unregister: jest.fn() };
    const stop = startPush(gateway, jest.fn());
    await waitFor(() => expect(gateway.unregister).toHaveBeenCalled());
    stop();
    expect(notifications.asked).toBe(1);
  }
  // Android would show its question a second time, so Profile offers that.
  expect(await checkPermission(false)).toBe(Platform.OS === 'android' ? 'unasked' : 'denied');
});

test('a fresh install that is allowed registers its token', async () => {
  Object.assign(notifications, { granted: false, allows: true });
  const gateway = localGateway();
  const stop = startPush(gateway, jest.fn());
  await waitFor(() => expect(gateway.device?.token).toBe('device-token'));
  stop();
});

test("notifications that are off in the system's settings count as blocked", async () => {
  notifications.switchedOff = true;
  expect(await checkPermission(false)).toBe('denied');
});

/** The payload that the operator's manual gives for this platform, for this announcement. */
function manualPayload(id) {
  const manual = readFileSync(require.resolve('../../docs/operators.md'), 'utf8');
  return [...manual.matchAll(/```json\n([^`]+)```/g)]
    .map(([, json]) => JSON.parse(json.replaceAll('ANNOUNCEMENT_ID', id)))
    .find((payload) => (Platform.OS === 'ios' ? payload.aps : payload.message));
}

test("a tap on the manual's relay payload starts the app at that announcement", async () => {
  const school = await newSchool();
  const tom = await school.admit('Tom', 'teacher');
  const announce = (title) =>
    school.secretary.createAnnouncement({ body: { title, body: 'Soon' } });
  const { id } = await announce('Picnic');
  await announce('Choir');
  tapRemoteNotification(manualPayload(id));
  await launch(tom);
  await sees('New');
  expect(screen.getAllByText(/^(Picnic|Choir)$/).map(({ props }) => props.children)).toEqual([
    'Picnic',
    'Choir',
  ]);
  expect(notifications.lastTap).toBeNull();
});

if (Platform.OS === 'android') {
  test("the manual's channel is the one that the app makes, and the build's default", async () => {
    await checkPermission(false);
    const [, { defaultChannel }] = config.plugins.find(([name]) => name === 'expo-notifications');
    const { channel_id } = manualPayload('one').message.android.notification;
    expect([...new Set([...notifications.channels, defaultChannel, channel_id])]).toEqual([
      'announcements',
    ]);
  });
}
