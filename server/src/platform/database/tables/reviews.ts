import type { Language } from '@home-care-crm/core/common/language';
import type { FailureCode } from '@home-care-crm/core/conversations/failures';
import type { MessageStatus } from '@home-care-crm/core/conversations/message';
import type { PauseCause } from '@home-care-crm/core/reviews/invites';
import type { BusinessRecord, Flag } from './values';

export interface ReviewRow extends BusinessRecord {
  threadId: string | null;
  source: string;
  rating: number;
  text: string;
  author: string;
  url: string | null;
  canReply: Flag;
  practice: Flag;
  postedAt: number;
}

/** Outlives its contact, so that its link still leads on and its number is not asked again. */
export interface ReviewInviteRow extends BusinessRecord {
  contactId: string | null;
  messageId: string | null;
  batchId: string;
  code: string;
  phone: string;
  /** With `failure`, follows its message. */
  status: MessageStatus;
  failure: FailureCode | null;
  /** When it left; until then, when it is expected to. */
  sentAt: number;
  clickedAt: number | null;
  reviewId: string | null;
  practice: Flag;
  createdAt: number;
}

export interface ReviewTables {
  reviews: ReviewRow;
  reviewInvites: ReviewInviteRow;
  reviewTemplates: { businessId: string; language: Language; body: string };
  reviewPauses: { businessId: string; contactId: string; cause: PauseCause };
  /** Reviews that staff said none of the suggested people wrote. */
  unmatchedReviews: { businessId: string; reviewId: string };
}
