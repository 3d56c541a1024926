/* global self */
// Runs in the service worker, beside what Workbox generates.

// Where the browser allows it, calls to the API go to the network without waking this worker.
self.addEventListener('install', (event) => {
  event.addRoutes?.({ condition: { urlPattern: { pathname: '/api/*' } }, source: 'network' });
});

// A tap on a notification opens its announcement.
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
