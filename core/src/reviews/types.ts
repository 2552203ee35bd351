import type { IsoTime } from '../common/types';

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
