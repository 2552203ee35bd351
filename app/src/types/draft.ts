import type { Attachment } from '@home-care-crm/core/conversations/message';
import type { ReplyTarget } from '@home-care-crm/core/conversations/replyTargets';

/** What is in a thread's composer. */
export interface Draft {
  body: string;
  attachments: Attachment[];
  /** Fixed at the first letter, so that a message arriving meanwhile cannot redirect it. */
  target: ReplyTarget | null;
}
