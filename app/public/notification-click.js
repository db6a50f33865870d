// Runs in the service worker: a tap on a notification brings the app forward, at that alert.
self.addEventListener('notificationclick', (event) => {
  const { target, url } = event.notification.data;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([app]) => {
      app?.postMessage({ openNotice: target });
      return app ? app.focus() : self.clients.openWindow(url);
    }),
  );
});
