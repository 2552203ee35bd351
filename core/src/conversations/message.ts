import type { Call } from '../calls/types';
import type { IsoTime } from '../common/types';
import type { Review } from '../reviews/types';
import type { Channel } from './channels';
import type { FailureCode } from './failures';

export type Direction = 'in' | 'out';
export type MessageKind = 'message' | 'note' | 'event';
export type MessageStatus = 'queued' | 'sent' | 'delivered' | 'failed' | 'received';

/** Only `contact` and `staff` messages are conversation: they alone order the inbox. */
export type MessageOrigin = 'contact' | 'staff' | 'auto' | 'invite' | 'campaign' | 'import';

/** Why a queued message waits for someone to send or discard it. */
export type HoldReason = 'contact_wrote' | 'colleague_answered' | 'number_changed';

export interface Attachment {
  id: string;
  name: string;
  mimeType: string;
  size: number;
}

export type ThreadEvent =
  | { type: 'assigned'; assigneeName: string | null }
  | { type: 'closed' | 'reopened' | 'opted_in' }
  /** `mayMeanShift`: a bare "Cancel" from a caregiver, which someone should follow with a call. */
  | { type: 'opted_out'; mayMeanShift?: boolean }
  | { type: 'merged' | 'split'; otherName: string };

/** One item of a thread's timeline. Notes and events have no channel and never leave. */
export interface Message {
  id: string;
  threadId: string;
  kind: MessageKind;
  channel: Channel | null;
  direction: Direction;
  origin: MessageOrigin;
  body: string;
  status: MessageStatus;
  externalId: string | null;
  clientId: string | null;
  authorId: string | null;
  authorName: string | null;
  identityId: string | null;
  /** The number that it came from or goes to. */
  phone: string | null;
  /** The site's name, such as Facebook. */
  sourceName: string | null;
  replyToId: string | null;
  attachments: Attachment[];
  /** When a scheduled message leaves. */
  sendAt: IsoTime | null;
  holdReason: HoldReason | null;
  failure: FailureCode | null;
  practice: boolean;
  /** Grows with each change; of two copies, the higher is the newer. */
  version: number;
  createdAt: IsoTime;
  call?: Call;
  review?: Review;
  event?: ThreadEvent;
}

export function isConversation(message: Pick<Message, 'kind' | 'origin'>): boolean {
  return message.kind === 'message' && (message.origin === 'contact' || message.origin === 'staff');
}
