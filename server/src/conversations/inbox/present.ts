import { CHANNELS, type Channel } from '@home-care-crm/core/conversations/channels';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { presentContact } from '../../contacts/present';
import { isoTime } from '../../platform/clock';
import type { Db } from '../../platform/database/db';
import type { ContactRow } from '../../platform/database/tables/contacts';
import type { ThreadRow } from '../../platform/database/tables/conversations';
import { fromJson } from '../../platform/database/tables/values';

export const channelBit = (channel: Channel): number => 1 << CHANNELS.indexOf(channel);

export function presentThread(row: ThreadRow, contact: ContactRow): Thread {
  return {
    id: row.id,
    businessId: row.businessId,
    contactId: row.contactId,
    contact: presentContact(contact),
    assigneeId: row.assigneeId,
    status: row.status,
    lastMessageAt: isoTime(row.lastMessageAt),
    lastMessage: row.lastMessage && fromJson(row.lastMessage),
    unreadCount: row.unreadCount,
    unreadSince: isoTime(row.unreadSince),
    waitingSince: isoTime(row.waitingSince),
    snoozedUntil: isoTime(row.snoozedUntil),
    hasFailure: row.hasFailure === 1,
    channels: CHANNELS.filter(channel => row.channelBits & channelBit(channel)),
    version: row.version,
  };
}

export async function withContacts(db: Db, threads: ThreadRow[]): Promise<Thread[]> {
  if (threads.length === 0) return [];
  const ids = threads.map(({ contactId }) => contactId);
  const contacts = await db.selectFrom('contacts').selectAll().where('id', 'in', ids).execute();
  const byId = new Map(contacts.map(contact => [contact.id, contact]));
  return threads.flatMap(thread => {
    const contact = byId.get(thread.contactId);
    return contact ? [presentThread(thread, contact)] : [];
  });
}
