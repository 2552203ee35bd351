import type { AlertTap, PushPayload } from '@home-care-crm/core/alerts/types';

declare const self: ServiceWorkerGlobalScope;

const inApp = (path: string): string => new URL(path, self.registration.scope).href;

async function openAlert(threadId: string | null): Promise<void> {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) {
    await self.clients.openWindow(inApp(threadId ? `threads/${threadId}` : 'inbox'));
    return;
  }
  // Loading the address in the tab would hang up a call that is under way there.
  if (threadId) tab.postMessage({ type: 'alert-tap', threadId } satisfies AlertTap);
  await tab.focus();
}

self.addEventListener('push', event => {
  if (!event.data) return;
  const { id, title, body, threadId } = event.data.json() as PushPayload;
  const icon = inApp('icon-192.png');
  const options = { body, icon, tag: String(id), renotify: true, data: threadId };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification.data as string | null));
});
