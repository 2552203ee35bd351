import type { Flag } from './values';

export interface ChatTables {
  /** A business with no row has its chat on, with the widget's own greeting. */
  chatSettings: { businessId: string; enabled: Flag; greeting: string | null };
  chatVisits: { identityId: string; businessId: string; lastSeenAt: number };
}
