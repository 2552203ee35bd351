import type { AlertTap } from '@home-care-crm/core/alerts/types';
import type { PushDevice, PushObstacle } from '../../types/pushDevice';

const BY_PERMISSION: Record<NotificationPermission, PushObstacle | null> = {
  granted: null,
  default: 'notAsked',
  denied: 'deniedInBrowser',
};

const hasPush = (): boolean =>
  'serviceWorker' in navigator && 'PushManager' in window && 'Notification' in window;

function findObstacle(): PushObstacle | null {
  if (!window.isSecureContext) return 'needsHttps';
  if (hasPush()) return BY_PERMISSION[Notification.permission];
  // Safari on an iPhone or iPad has this flag, and gives pushes only to apps on the Home Screen.
  return 'standalone' in navigator && !navigator.standalone ? 'needsHomeScreen' : 'unsupported';
}

async function subscribe(publicKey: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey: publicKey };
  try {
    return await pushManager.subscribe(options);
  } catch (error) {
    // A subscription made with another key, as before a fresh install of the server, is in the way.
    if (!(error instanceof DOMException) || error.name !== 'InvalidStateError') throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  }
}

export const pushDevice: PushDevice = {
  obstacle: () => Promise.resolve(findObstacle()),
  askPermission: () => Notification.requestPermission(),

  async address({ publicKey }) {
    const { endpoint = '', keys } = (await subscribe(publicKey)).toJSON();
    return { service: 'webpush', pushToken: endpoint, p256dh: keys?.p256dh, auth: keys?.auth };
  },

  async forget() {
    const worker = hasPush() ? await navigator.serviceWorker.getRegistration() : undefined;
    if (!worker) return;
    for (const shown of await worker.getNotifications()) shown.close();
    await (await worker.pushManager.getSubscription())?.unsubscribe();
  },

  onTap(open) {
    if (!hasPush()) return () => undefined;
    const follow = ({ data }: MessageEvent<AlertTap | null>): void => {
      if (data?.type === 'alert-tap') open(data.threadId);
    };
    navigator.serviceWorker.addEventListener('message', follow);
    return () => navigator.serviceWorker.removeEventListener('message', follow);
  },
};
