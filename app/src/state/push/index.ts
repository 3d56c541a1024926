import { create } from 'zustand';
import { reportError } from '../../device/crashReports';
import { notifier } from '../../device/notifier';
import { readJson, writeJson } from '../../kv';
import type { NotificationPermission, PushGateway, PushMessage } from '../../types/push';
import { onBetterChance } from '../contact';
import { keepTrying } from '../retrying';
import { usePreferences } from '../preferences';

export const useNotificationPermission = create<{ permission: NotificationPermission }>(() => ({
  permission: 'unasked',
}));

/** Android answers alike before its question and after a first refusal, so the phone keeps note. */
const ASKED = 'notificationsAsked';

export async function checkPermission(ask: boolean): Promise<NotificationPermission> {
  if (ask) writeJson(ASKED, true).catch(reportError);
  const permission = await notifier.permission(ask).catch((): NotificationPermission => 'denied');
  useNotificationPermission.setState({ permission });
  return permission;
}

/** Raises a system notification. Where that is not allowed, `inApp` shows the message instead. */
export async function present(
  message: PushMessage,
  inApp?: (message: PushMessage) => void,
): Promise<void> {
  if (!usePreferences.getState().notifications) return;
  if ((await checkPermission(false)) === 'granted') await notifier.show(message).catch(reportError);
  else inApp?.(message);
}

/** Keeps the phone's token registered for as long as notifications are on and allowed. Returns how to stop. */
export function startPush(gateway: PushGateway, inApp: (message: PushMessage) => void): () => void {
  let registered: string | null | undefined;
  const registration = keepTrying(async () => {
    const { notifications } = usePreferences.getState();
    let permission = await checkPermission(false);
    if (
      notifications &&
      permission === 'unasked' &&
      notifier.asksUnprompted &&
      !(await readJson(ASKED))
    )
      permission = await checkPermission(true);
    const device =
      notifications && permission === 'granted' ? await notifier.deviceToken() : undefined;
    if ((device?.token ?? null) !== registered) {
      await (device ? gateway.register(device.token, device.platform) : gateway.unregister());
      registered = device?.token ?? null;
    }
    return true;
  });
  registration.nudge();
  const stops = [
    registration.stop,
    gateway.onMessage((message) => present(message, inApp)),
    onBetterChance(registration.nudge),
    usePreferences.subscribe(registration.nudge),
    useNotificationPermission.subscribe(
      (now, before) => now.permission !== before.permission && registration.nudge(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
