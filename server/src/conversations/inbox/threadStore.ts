import type { InboxFolder } from '@home-care-crm/core/conversations/inboxView';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { ThreadRow } from '../../platform/database/tables/conversations';
import { recount } from './counts';
import { presentThread } from './present';

export const ALL_READ = { unreadCount: 0, unreadSince: null } as const;

export function emptyThread(contact: ContactRow): ThreadRow {
  return {
    id: contact.threadId,
    businessId: contact.businessId,
    contactId: contact.id,
    contactType: contact.type,
    assigneeId: null,
    status: 'open',
    folder: null,
    lastMessageAt: contact.createdAt,
    lastMessage: null,
    channelBits: 0,
    unreadCount: 0,
    unreadSince: null,
    waitingSince: null,
    lastSettledBy: null,
    snoozedUntil: null,
    hasFailure: 0,
    version: 1,
  };
}

function folderFor({ lastMessage, status, snoozedUntil }: ThreadRow): InboxFolder | null {
  if (lastMessage === null) return null;
  return status === 'open' && snoozedUntil !== null ? 'snoozed' : status;
}

/** The one place where a thread's row changes. `before` must be its current row. */
export async function saveThread(
  tx: Tx,
  before: ThreadRow,
  change: Partial<ThreadRow>,
  contact?: ContactRow,
): Promise<ThreadRow> {
  const after = { ...before, ...change, version: before.version + 1 };
  after.folder = folderFor(after);
  // SQLite rewrites the index entries of every column that is set, changed or not.
  const changed = Object.entries(after).filter(
    ([column, value]) => before[column as keyof ThreadRow] !== value,
  );
  await tx.db
    .updateTable('threads')
    .set(Object.fromEntries(changed))
    .where('id', '=', before.id)
    .execute();
  const person = contact ?? (await getOwned(tx, 'contacts', after.contactId));
  tx.emit('thread:updated', presentThread(after, person));
  await recount(tx, before, after);
  return after;
}
