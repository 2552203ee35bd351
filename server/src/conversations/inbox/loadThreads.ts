import type { Thread } from '@home-care-crm/core/conversations/thread';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../../platform/context';
import type { ThreadRow } from '../../platform/database/tables/conversations';
import { withContacts } from './present';

export type ThreadVersion = Pick<ThreadRow, 'id' | 'version'>;

const recentThreads = perServer(() => new LRUCache<string, Thread>({ max: 3000 }));

/**
 * The threads that a list found, in its order. Any change to a thread or its contact raises its
 * version, so one that was presented at this version is still right, whichever server wrote last.
 */
export async function loadThreads(ctx: Context, found: ThreadVersion[]): Promise<Thread[]> {
  const recent = recentThreads(ctx);
  const threads = new Map(found.map(({ id }) => [id, recent.get(id)]));
  const stale = found.filter(({ id, version }) => threads.get(id)?.version !== version);
  if (stale.length > 0) {
    const ids = stale.map(({ id }) => id);
    for (const id of ids) threads.set(id, undefined);
    const rows = await ctx.db.selectFrom('threads').selectAll().where('id', 'in', ids).execute();
    for (const thread of await withContacts(ctx.db, rows)) {
      recent.set(thread.id, thread);
      threads.set(thread.id, thread);
    }
  }
  return [...threads.values()].filter(thread => thread !== undefined);
}
