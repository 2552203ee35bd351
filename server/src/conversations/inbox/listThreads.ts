import type { Page } from '@home-care-crm/core/common/types';
import type { InboxFilter } from '@home-care-crm/core/conversations/inboxView';
import type { Thread } from '@home-care-crm/core/conversations/thread';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../platform/database/db';
import { newestFirst, readPage } from '../../platform/database/paging';
import { loadThreads } from './loadThreads';
import { viewCondition, type InboxCall } from './viewConditions';

const INDEXES: Record<InboxFilter, string> = {
  all: 'threadsAll',
  unread: 'threadsUnread',
  'needs-reply': 'threadsWaiting',
  mine: 'threadsAssigned',
};

function threadsByIndex({ ctx, query }: InboxCall): SelectQueryBuilder<Tables, 'threads', object> {
  if (!ctx.engine.takesIndexHints) return ctx.db.selectFrom('threads');
  const index = INDEXES[query.filter] + ((query.channel ?? query.type) ? 'Narrowed' : '');
  const hinted = sql`"threads"`.as(sql`"threads" indexed by ${sql.id(index)}`);
  return ctx.db.selectFrom(hinted as unknown as 'threads');
}

export async function listThreads(call: InboxCall): Promise<Page<Thread>> {
  const { query, actor } = call;
  const byWait = query.filter === 'needs-reply';
  const time = byWait ? 'waitingSince' : 'lastMessageAt';
  const threads = threadsByIndex(call)
    .select(['id', 'version', sql.ref<number>(time).as('time')])
    .where('businessId', '=', call.businessId)
    .where(viewCondition({ status: 'open', ...query }, actor.userId));
  const { items, nextCursor } = await readPage(
    threads,
    { ...newestFirst('time'), columns: [time, 'id'], direction: byWait ? 'asc' : 'desc' },
    query,
  );
  return { items: await loadThreads(call.ctx, items), nextCursor };
}
