import type { IsoTime } from '../common/types';
import type { Contact } from '../contacts/types';
import type { FailureCode } from '../conversations/failures';
import type { Review } from './types';

export const DAYS_BETWEEN_INVITES = 30;

/** Whole days of 24 hours, so a clock change never brings the next invitation closer. */
export const INVITE_GAP_MS = DAYS_BETWEEN_INVITES * 24 * 60 * 60 * 1000;

export const PAUSE_CAUSES = ['hospital', 'bereavement', 'other'] as const;
export type PauseCause = (typeof PAUSE_CAUSES)[number];

/** Why someone will not get an invitation. */
export type Obstacle =
  | { reason: 'opted_out' | 'no_phone' | 'practice_contact' | 'already_queued' }
  | { reason: 'paused'; cause: PauseCause }
  | { reason: 'asked_recently'; askedAt: IsoTime; againAt: IsoTime };

/** Worth a second look, but no reason to hold the invitation back. */
export type Caution =
  | { type: 'caregiver' | 'reviewed' }
  /** `name` is in the same care circle, and was asked lately or is being asked too. */
  | { type: 'same_circle'; name: string };

export type Person = Pick<Contact, 'id' | 'threadId' | 'name' | 'named' | 'phone'>;

/** It holds no rating: whom to ask must never depend on how happy they seem. */
export interface Candidate extends Person, Pick<Contact, 'type' | 'language'> {
  obstacle: Obstacle | null;
  cautions: Caution[];
}

export interface Recipient extends Candidate {
  /** Exactly what they will get, link included. */
  text: string;
}

export interface InvitePreview {
  recipients: Recipient[];
  /** When the send window opens, while it is shut. */
  opensAt: IsoTime | null;
  /** False when the review link itself is sent, so that taps cannot be counted. */
  countsClicks: boolean;
}

/** Null stands for more than fit on the largest page. */
export type CandidateCounts = Record<'ready' | Contact['type'], number | null>;

export interface CandidateSelection {
  contactIds: string[];
  /** The list is longer than one request can invite. */
  more: boolean;
}

/** Where one contact stands, for their contact panel. */
export interface ReviewStanding extends Candidate {
  lastReview: Pick<Review, 'rating' | 'postedAt'> | null;
}

export type InviteStatus = 'queued' | 'sent' | 'failed' | 'clicked';

export interface ReviewInvite {
  id: string;
  /** Null, like `contact` and `messageId`, once the contact is deleted. */
  contactId: string | null;
  contact: Person | null;
  messageId: string | null;
  batchId: string;
  status: InviteStatus;
  delivered: boolean;
  failure: FailureCode | null;
  /** When it left; until then, when it is expected to. */
  sentAt: IsoTime;
  clickedAt: IsoTime | null;
  review: Pick<Review, 'id' | 'rating' | 'source'> | null;
  createdAt: IsoTime;
}

export interface SkippedContact {
  contactId: string;
  reason: Obstacle['reason'] | 'not_found';
  message: string;
}

export interface InvitesSent {
  invites: ReviewInvite[];
  skipped: SkippedContact[];
}

/** The invitations of one request, while some are still queued. */
export interface InviteBatch {
  id: string;
  total: number;
  queued: number;
  nextAt: IsoTime;
}
