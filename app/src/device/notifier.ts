import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '../i18n';
import type { Notifier } from '../types/push';

/** Also named in `app.config.ts`, and in the manual's payload for FCM. */
const CHANNEL = 'announcements';

// An open app hears of a message from the server and shows it itself, so the relay's copy is hidden.
Notifications.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    const shown = !(trigger && 'type' in trigger && trigger.type === 'push');
    return {
      shouldShowBanner: shown,
      shouldShowList: shown,
      shouldPlaySound: shown,
      shouldSetBadge: false,
    };
  },
});

export const notifier: Notifier = {
  asksUnprompted: true,

  async permission(ask) {
    // Android 13 shows its question only to an app that has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: translate('news.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted, status, canAskAgain } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    // On Android, `granted` stays true while notifications are off in the settings, and a fresh
    // install's status is "denied".
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    return canAskAgain && !granted ? 'unasked' : 'denied';
  },

  async deviceToken() {
    if (isRunningInExpoGo()) return undefined;
    // It rejects on an Android build without Firebase's config file.
    const device = await Notifications.getDevicePushTokenAsync().catch(() => undefined);
    return (
      device && { token: String(device.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' }
    );
  },

  async show({ id, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { id } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  onTap(listener) {
    function hear(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(String(response.notification.request.content.data?.id ?? ''));
    }
    // The tap that started the app came before anything could listen.
    hear(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
