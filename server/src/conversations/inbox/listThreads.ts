import type { Page } from '@home-care-crm/core/common/types';
import type { InboxQuery } from '@home-care-crm/core/conversations/inboxSchemas';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/db';
import { newestFirst, readPage } from '../../platform/database/paging';
import type { ThreadRow } from '../../platform/database/tables/conversations';
import type { SignedInCall } from '../../platform/http/route';
import { contactMatcher } from '../../search/findContacts';
import { channelBit, presentThread } from './present';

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

export async function listThreads(call: SignedInCall, query: InboxQuery): Promise<Page<Thread>> {
  const { filter, status, channel, type, q } = query;
  const matches = await contactMatcher(call, q);
  let threads = call.db
    .selectFrom('threads')
    .selectAll()
    .where(matches('threads.contactId', 'threads.businessId'))
    .where(eb =>
      q && !status ? eb('folder', 'is not', null) : eb('folder', '=', status ?? 'open'),
    )
    .where(eb => eb.and({ contactType: type }));
  if (channel) threads = threads.where(sql`"channelBits" & ${channelBit(channel)}`, '!=', 0);
  if (filter === 'unread') threads = threads.where('unreadSince', 'is not', null);
  if (filter === 'mine') threads = threads.where('assigneeId', '=', call.actor.userId);
  const page =
    filter === 'needs-reply'
      ? await readPage(
          threads.where('waitingSince', 'is not', null).$narrowType<{ waitingSince: number }>(),
          { ...newestFirst('waitingSince'), direction: 'asc' },
          query,
        )
      : await readPage(threads, newestFirst('lastMessageAt'), query);
  return { ...page, items: await withContacts(call.db, page.items) };
}
