import type { ConnectorChannel } from '@home-care-crm/core/connectors/types';
import type { BusinessRecord, Flag, JsonText } from './values';

export interface ConnectorRow extends BusinessRecord {
  name: string;
  channels: JsonText<ConnectorChannel[]>;
  replyUrl: string | null;
  carriesTexts: Flag;
  /** Both sides sign with it, so it cannot be kept as a digest. */
  secret: string;
  lastEventAt: number | null;
  createdAt: number;
}

export interface ConnectorTables {
  connectors: ConnectorRow;
  /** The `webhook-id` of each request that was taken lately, by which a replay is known. */
  connectorReceipts: { connectorId: string; webhookId: string; receivedAt: number };
}
