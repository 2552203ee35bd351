/** What a device says of itself: the thread that it shows, if any. */
export interface PresenceReport {
  threadId: string | null;
  typing: boolean;
}

/** What the others who show that thread are told. It is never stored, and has no `seq`. */
export interface ThreadPresence {
  threadId: string;
  userId: string;
  /** One person may have the thread open on two devices. */
  connectionId: string;
  /** `arrived` asks those who were there first to report again. */
  activity: 'arrived' | 'viewing' | 'typing' | 'left';
}

export const PRESENCE_REPEAT_MS = 20_000;
