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

export interface ReviewTables {
  reviews: ReviewRow;
}
