import * as Notifications from 'expo-notifications';
import type { PushDevice } from '../../types/pushDevice';
import { permissionObstacle } from './phonePermission';

const SHOWN_IN_APP = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** An iPhone, which the server reaches through APNs with the phone's own token. */
export const pushDevice: PushDevice = {
  obstacle: async server => (server.reachesIphones ? permissionObstacle() : 'needsAppleKey'),
  askPermission: () => Notifications.requestPermissionsAsync(),

  async address() {
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(SHOWN_IN_APP),
    });
    const token = await Notifications.getDevicePushTokenAsync();
    return { service: 'apns', pushToken: String(token.data) };
  },

  async forget() {
    await Notifications.unregisterForNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(open) {
    const follow = (tap: Notifications.NotificationResponse | null): void => {
      const threadId = tap?.notification.request.content.data?.threadId;
      if (typeof threadId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(threadId);
    };
    // The tap that started the app came before anything was listening.
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
