import type { IsoTime } from '@home-care-crm/core/common/types';
import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { ReplyTarget } from '@home-care-crm/core/conversations/replyTargets';

/** A reply or note that the server has not yet acknowledged. */
export interface OutboxItem {
  clientId: string;
  userId: string;
  threadId: string;
  /** Null for a note. */
  target: ReplyTarget | null;
  body: string;
  attachments: Attachment[];
  sendAt?: IsoTime;
  /** Always later than that of the item before it. */
  writtenAt: number;
  /** The time of the newest item that its author could see. */
  writtenAfter: IsoTime;
  /** A request is not yet answered, so the server may have it and it can no longer be taken back. */
  inDoubt?: boolean;
  /** Why the server will not take it. It then waits for Retry or Discard. */
  refusal?: string;
  /** Its author said Retry, so it goes whatever happened meanwhile. */
  confirmed?: boolean;
}
