import { useEffect } from 'react';
import { checkDeviceAgain, useDeviceAlerts } from '../../hooks/alerts/useDeviceAlerts';
import { useBeforeSignOut } from '../../hooks/useSession';
import { navigationRef, openThread } from '../../navigation/navigate';
import { pushDevice } from '../../services/alerts/pushDevice';
import { watchDeviceSignals } from '../../services/network/deviceSignals';

/** A tap can start the app, and so come before its screens exist. */
function openWhenReady(threadId: string): void {
  if (navigationRef.isReady()) return openThread({ threadId });
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    openThread({ threadId });
  });
}

/** Keeps this device registered while someone is signed in, and follows a tapped alert. */
export function AlertReceiver(): null {
  useDeviceAlerts();
  // Permission is changed outside the app, so it is read again on each return.
  useEffect(() => watchDeviceSignals(checkDeviceAgain), []);
  useEffect(() => pushDevice.onTap(openWhenReady), []);
  useBeforeSignOut(() => pushDevice.forget());
  return null;
}
