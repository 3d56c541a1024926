import type { Notifier } from '../types/push';

const supported = 'Notification' in window && 'serviceWorker' in navigator;

export const notifier: Notifier = {
  asksUnprompted: false,

  async permission(ask) {
    if (!supported) return 'denied';
    const answer = ask ? await Notification.requestPermission() : Notification.permission;
    return answer === 'default' ? 'unasked' : answer;
  },

  // A browser's push goes through its vendor's service, which this project does not use.
  deviceToken: async () => undefined,

  async show({ id, title, body }) {
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, { body, tag: id, icon: '/icon.png' });
  },

  onTap(listener) {
    const hear = ({ data }: MessageEvent<{ tapped?: string }>): void =>
      void (data.tapped && listener(data.tapped));
    navigator.serviceWorker?.addEventListener('message', hear);
    return () => navigator.serviceWorker?.removeEventListener('message', hear);
  },
};
