import type { Page } from '@home-care-crm/core/common/types';
import type { InboxFilter } from '@home-care-crm/core/conversations/inboxView';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../platform/database/db';
import { newestFirst, readPage, type PageOrder } from '../../platform/database/paging';
import type { ThreadRow } from '../../platform/database/tables/conversations';
import { withContacts } from './present';
import { viewCondition, type InboxCall } from './viewConditions';

const INDEXES: Record<InboxFilter, string> = {
  all: 'threadsAll',
  unread: 'threadsUnread',
  'needs-reply': 'threadsWaiting',
  mine: 'threadsAssigned',
};

const LONGEST_WAIT_FIRST: PageOrder<ThreadRow, 'waitingSince' | 'id'> = {
  ...newestFirst('waitingSince'),
  direction: 'asc',
  keyOf: ({ waitingSince, id }) => [waitingSince ?? 0, id],
};

function threadsByIndex({ ctx, query }: InboxCall): SelectQueryBuilder<Tables, 'threads', object> {
  if (!ctx.engine.takesIndexHints) return ctx.db.selectFrom('threads');
  const index = INDEXES[query.filter] + ((query.channel ?? query.type) ? 'Narrowed' : '');
  const hinted = sql`"threads"`.as(sql`"threads" indexed by ${sql.id(index)}`);
  return ctx.db.selectFrom(hinted as unknown as 'threads');
}

export async function listThreads(call: InboxCall): Promise<Page<Thread>> {
  const { query, actor } = call;
  const threads = threadsByIndex(call)
    .selectAll()
    .where('businessId', '=', call.businessId)
    .where(viewCondition({ status: 'open', ...query }, actor.userId));
  const order = query.filter === 'needs-reply' ? LONGEST_WAIT_FIRST : newestFirst('lastMessageAt');
  const { items, nextCursor } = await readPage(threads, order, query);
  return { items: await withContacts(call.db, items), nextCursor };
}
