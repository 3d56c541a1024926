/* global self */
// Runs in the service worker: a tap on a notification opens its announcement.
self.addEventListener('notificationclick', (event) => {
  const { tag } = event.notification;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      if (!tab) return self.clients.openWindow(`/announcements?highlight=${tag}`);
      tab.postMessage({ tapped: tag });
      return tab.focus();
    }),
  );
});
