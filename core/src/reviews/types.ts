import type { IsoTime } from '../common/types';
import type { RowNote } from '../imports/files';

export interface Review {
  id: string;
  threadId: string | null;
  source: string;
  rating: number;
  text: string;
  author: string;
  postedAt: IsoTime;
  /** Where it can be read, and answered if it takes no replies from here. */
  url: string | null;
  canReply: boolean;
}

/** Someone who was invited shortly before a review under a name like theirs. */
export interface LikelyAuthor {
  inviteId: string;
  name: string;
  invitedAt: IsoTime;
}

export interface ListedReview extends Review {
  messageId: string | null;
  unanswered: boolean;
  /** Staff added or imported it, so staff can remove it. */
  removable: boolean;
  /** The name of the person whose invitation it is credited to. */
  creditedTo: string | null;
  likelyAuthors: LikelyAuthor[];
}

export interface ReviewImportResult {
  created: number;
  /** Reviews that were here already. */
  known: number;
  skipped: RowNote[];
  warnings: RowNote[];
}
