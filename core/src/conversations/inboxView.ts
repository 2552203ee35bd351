import type { ContactType } from '../contacts/types';
import type { Channel } from './channels';
import type { Thread } from './thread';

export const INBOX_FILTERS = ['all', 'needs-reply', 'unread', 'mine'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

/** Where a listed thread stands. A snoozed thread is open, and out of sight until it returns. */
export const INBOX_FOLDERS = ['open', 'snoozed', 'closed'] as const;
export type InboxFolder = (typeof INBOX_FOLDERS)[number];

export interface InboxView {
  filter: InboxFilter;
  status: InboxFolder;
  channel?: Channel;
  type?: ContactType;
}

/** Open threads that are unread, that need a reply, and that are assigned to each user. */
export type InboxCounter = 'unread' | 'needs-reply' | `mine:${string}`;
export type InboxCounts = Partial<Record<InboxCounter, number>>;

export function folderOf(thread: Thread): InboxFolder | null {
  if (!thread.lastMessage) return null;
  return thread.status === 'open' && thread.snoozedUntil ? 'snoozed' : thread.status;
}

/** The app's twin of `GET /threads`, by which it keeps a list right from events alone. */
export function belongsInView(thread: Thread, view: InboxView, userId: string): boolean {
  const passes: Record<InboxFilter, boolean> = {
    all: true,
    'needs-reply': thread.waitingSince !== null,
    unread: thread.unreadCount > 0,
    mine: thread.assigneeId === userId,
  };
  return (
    folderOf(thread) === view.status &&
    passes[view.filter] &&
    (!view.channel || thread.channels.includes(view.channel)) &&
    (!view.type || thread.contact.type === view.type)
  );
}

/** Longest wait first under Needs reply, otherwise newest first. */
export function compareInView(view: InboxView, first: Thread, second: Thread): number {
  const byWait = view.filter === 'needs-reply';
  const keyOf = (thread: Thread): string =>
    `${byWait ? thread.waitingSince : thread.lastMessageAt}${thread.id}`;
  if (keyOf(first) === keyOf(second)) return 0;
  return keyOf(first) < keyOf(second) === byWait ? -1 : 1;
}
