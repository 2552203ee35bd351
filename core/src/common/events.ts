import type { Call } from '../calls/types';
import type { InboxCounts } from '../conversations/inboxView';
import type { Message } from '../conversations/message';
import type { Thread } from '../conversations/thread';

export interface CampaignCounts {
  sent: number;
  delivered: number;
  failed: number;
  replied: number;
}

/** What the server tells all of a business's staff, after the change has been committed. */
export interface BusinessEvents {
  'message:new': Message;
  'message:status': Pick<Message, 'id' | 'threadId' | 'status' | 'failure' | 'version'>;
  /** Anything but its status changed: it was held or released, or its call or review changed. */
  'message:updated': Message;
  'message:removed': Pick<Message, 'id' | 'threadId'>;
  'call:missed': Call;
  'thread:updated': Thread;
  'thread:removed': { id: string; mergedInto?: string };
  /** Only the counters that changed. */
  'inbox:counts': { counts: InboxCounts };
  'campaign:counts': { id: string; counts: CampaignCounts };
  /** Queries whose key starts with `key` are out of date. An empty key means all of them. */
  'records:changed': { key: string[] };
}

/** Each event and the heartbeat carry the business's sequence number, so a gap shows. */
export type Sequenced<Payload> = Payload & { seq: number };
