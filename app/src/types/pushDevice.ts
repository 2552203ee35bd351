import type { PushAddress } from '@home-care-crm/core/alerts/pushAddress';
import type { OwnAlerts } from '@home-care-crm/core/alerts/types';

/** What stands between a device and its alerts. */
export type PushObstacle =
  | 'notAsked'
  | 'denied'
  | 'deniedInBrowser'
  | 'needsHomeScreen'
  | 'needsHttps'
  | 'needsDistributor'
  | 'needsAppleKey'
  | 'unsupported'
  | 'failed';

/** One platform's way to receive pushes. */
export interface PushDevice {
  obstacle(server: OwnAlerts): Promise<PushObstacle | null>;
  askPermission(): Promise<unknown>;
  address(server: OwnAlerts): Promise<PushAddress>;
  /** Gives the address up, so that nothing arrives even if the server was not told. */
  forget(): Promise<void>;
  onTap(open: (threadId: string) => void): () => void;
}
