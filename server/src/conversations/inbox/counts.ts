import type { InboxCounter, InboxCounts } from '@home-care-crm/core/conversations/inboxView';
import type { Tx } from '../../platform/context';
import type { BusinessScope } from '../../platform/database/owned';
import type { ThreadRow } from '../../platform/database/tables/conversations';

function countersOf(thread: ThreadRow | null): InboxCounter[] {
  if (thread?.folder !== 'open') return [];
  const counters: InboxCounter[] = [];
  if (thread.unreadCount > 0) counters.push('unread');
  if (thread.waitingSince !== null) counters.push('needs-reply');
  if (thread.assigneeId) counters.push(`mine:${thread.assigneeId}`);
  return counters;
}

const byCounter = (rows: { counter: InboxCounter; count: number }[]): InboxCounts =>
  Object.fromEntries(rows.map(({ counter, count }) => [counter, count]));

/** Counts are kept as threads change, so reading them costs the same at any size. */
export async function recount(tx: Tx, before: ThreadRow, after: ThreadRow | null): Promise<void> {
  const [was, is] = [countersOf(before), countersOf(after)];
  const steps = [
    ...was.filter(counter => !is.includes(counter)).map(counter => ({ counter, count: -1 })),
    ...is.filter(counter => !was.includes(counter)).map(counter => ({ counter, count: 1 })),
  ];
  if (steps.length === 0) return;
  const changed = await tx.db
    .insertInto('inboxCounts')
    .values(steps.map(step => ({ ...step, businessId: tx.businessId })))
    .onConflict(conflict =>
      conflict
        .columns(['businessId', 'counter'])
        .doUpdateSet(eb => ({ count: eb('inboxCounts.count', '+', eb.ref('excluded.count')) })),
    )
    .returning(['counter', 'count'])
    .execute();
  tx.emit('inbox:counts', { counts: byCounter(changed) });
}

export async function readCounts({ db, businessId }: BusinessScope): Promise<InboxCounts> {
  const rows = await db
    .selectFrom('inboxCounts')
    .select(['counter', 'count'])
    .where('businessId', '=', businessId)
    .execute();
  return { unread: 0, 'needs-reply': 0, ...byCounter(rows) };
}
