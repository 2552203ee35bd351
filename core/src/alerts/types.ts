import type { AlertPreferences } from './preferences';

export interface OwnAlerts {
  preferences: AlertPreferences;
  /** False once this person has chosen for themselves. */
  followsAgency: boolean;
  /** The server's VAPID key, which a browser or an Android phone subscribes with. */
  publicKey: string;
  reachesIphones: boolean;
}

export interface AgencyAlerts {
  /** They hold for everyone who has not chosen otherwise. */
  defaults: AlertPreferences;
  staff: { id: string; displayName: string; devices: number; preferences: AlertPreferences }[];
  /** Whether a message in an unassigned conversation would reach any device. */
  isAnyoneAlerted: boolean;
}

export interface TestAlertResult {
  devices: number;
  accepted: number;
}

/** All that a push carries. Android shows it unaided, and fixes the first four names. */
export interface PushPayload {
  /** An alert replaces an earlier one with the same id. */
  id: number;
  title: string;
  body: string;
  url: string;
  threadId: string | null;
}

/** What the service worker tells an open tab when an alert is tapped. */
export interface AlertTap {
  type: 'alert-tap';
  threadId: string;
}
