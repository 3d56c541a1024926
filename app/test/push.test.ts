import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { catchUpInBackground } from '../src/state/background';
import { prefer } from '../src/state/preferences';
import { startPush } from '../src/state/push';
import { serverGateway } from '../src/state/push/inbox';
import { launch, newSchool, sees, storeSession } from './support/app';
import { localGateway } from './support/localGateway';

const MESSAGE = { id: 'one', title: 'Picnic', body: 'Bring a hat' };
const shownTitles = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);

function permit(granted) {
  for (const ask of [Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync]) {
    ask.mockResolvedValue({ granted, status: granted ? 'granted' : 'denied' });
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  prefer({ notifications: true });
  permit(true);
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
  permit(false);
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
  const { id } = await school.secretary.createAnnouncement({
    body: { title: 'Picnic', body: 'Bring a hat' },
  });
  await catchUpInBackground();
  await catchUpInBackground();
  await launch();
  await sees('You are not in a class yet');
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  onTap({ notification: { request: { content: { data: { id } } } } });
  await sees('Bring a hat');
  expect(shownTitles()).toEqual(['Picnic']);
});
