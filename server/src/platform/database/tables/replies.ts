import type { BusinessRecord } from './values';

export interface SavedReplyRow extends BusinessRecord {
  title: string;
  /** The title with its case and accents folded, by which the list is ordered. */
  sortKey: string;
  body: string;
}

export interface ReplyTables {
  savedReplies: SavedReplyRow;
}
