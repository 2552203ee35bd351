import type { PushAddress } from '@home-care-crm/core/alerts/pushAddress';
import { dismissAllNotificationsAsync, requestPermissionsAsync } from 'expo-notifications';
import UnifiedPush, { subscribeDistributorMessages, type Distributor } from 'expo-unified-push';
import type { PushDevice } from '../../types/pushDevice';
import { permissionObstacle } from './phonePermission';

/** The library's internal distributor goes through Firebase, so only installed ones count. */
function chooseDistributor(): Distributor | undefined {
  const installed = UnifiedPush.getDistributors().filter(({ isInternal }) => !isInternal);
  return installed.find(({ isSaved }) => isSaved) ?? installed[0];
}

function register(publicKey: string): Promise<PushAddress> {
  let stopListening: () => void;
  return new Promise<PushAddress>((resolve, reject) => {
    stopListening = subscribeDistributorMessages(({ action, data }) => {
      if (action === 'registrationFailed') reject(new Error(data.reason));
      if (action !== 'registered') return;
      resolve({ service: 'webpush', pushToken: data.url, p256dh: data.pubKey, auth: data.auth });
    });
    UnifiedPush.registerDevice(publicKey).catch(reject);
  }).finally(() => stopListening());
}

export const pushDevice: PushDevice = {
  obstacle: async () => (chooseDistributor() ? permissionObstacle() : 'needsDistributor'),
  askPermission: () => requestPermissionsAsync(),

  address({ publicKey }) {
    const distributor = chooseDistributor();
    if (distributor && !distributor.isSaved) UnifiedPush.saveDistributor(distributor.id);
    return register(publicKey);
  },

  async forget() {
    UnifiedPush.unregisterDevice();
    await dismissAllNotificationsAsync();
  },

  // Android opens the alert's link itself, and the navigator follows links.
  onTap: () => () => undefined,
};
