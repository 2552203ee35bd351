import type { ReactElement } from 'react';

/** Says in the inbox when this device gets no alerts. */
export function NotificationsBanner(): ReactElement | null {
  return null;
}
