import { sql, type RawBuilder } from 'kysely';
import { numbersOf } from '../contacts/identities';
import { deleteContact, saveContact } from '../contacts/store';
import { rebuildThread } from '../conversations/inbox/threadEffects';
import type { Context, Tx } from '../platform/context';
import { getOwned, type BusinessScope } from '../platform/database/owned';
import { flag } from '../platform/database/tables/values';
import { practiceClearing } from './hooks';
import { undoPracticeOptOuts } from './practiceOptOuts';

const BATCH = 50;

type FlaggedTable = 'messages' | 'calls' | 'reviews' | 'contacts' | 'identities';

/** The flag is written out and not bound, so that the partial indexes serve it. */
const practiceOf = ({ businessId }: BusinessScope): RawBuilder<boolean> =>
  sql`"businessId" = ${businessId} and "practice" = 1`;

async function nextIds(scope: BusinessScope, table: FlaggedTable): Promise<string[]> {
  const flagged = scope.db.selectFrom(table).select('id').where(practiceOf(scope));
  return (await flagged.limit(BATCH).execute()).map(row => row.id);
}

export async function hasPracticeData(scope: BusinessScope): Promise<boolean> {
  for (const table of ['messages', 'contacts', 'reviews'] as const) {
    if ((await nextIds(scope, table)).length > 0) return true;
  }
  return false;
}

/** The thread's row as if the deleted messages had never come. */
async function mendThread(tx: Tx, threadId: string): Promise<void> {
  const thread = await getOwned(tx, 'threads', threadId);
  const left = tx.db.selectFrom('messages').select('createdAt').where('threadId', '=', threadId);
  const unread = await left
    .where('origin', '=', 'contact')
    .where('createdAt', '>=', thread.unreadSince ?? Number.MAX_SAFE_INTEGER)
    .orderBy('createdAt')
    .limit(thread.unreadCount)
    .execute();
  const failed = await left
    .where(eb => eb.and({ origin: 'staff', status: 'failed' }))
    .limit(thread.hasFailure)
    .execute();
  await rebuildThread(tx, thread, {
    unreadCount: unread.length,
    unreadSince: unread[0]?.createdAt ?? null,
    hasFailure: flag(failed.length > 0),
  });
}

async function removeMessages(tx: Tx, ids: string[]): Promise<void> {
  const removed = await tx.db
    .deleteFrom('messages')
    .where('id', 'in', ids)
    .returning(['id', 'threadId'])
    .execute();
  for (const message of removed) tx.emit('message:removed', message);
  for (const threadId of new Set(removed.map(row => row.threadId))) await mendThread(tx, threadId);
}

/** One that something real was merged into is kept, and becomes real. */
async function removeContacts(tx: Tx, ids: string[]): Promise<void> {
  for (const id of ids) {
    const contact = await getOwned(tx, 'contacts', id);
    const heardFrom = await tx.db
      .selectFrom('messages')
      .select('id')
      .where(eb => eb.and({ threadId: contact.threadId, direction: 'in' }))
      .limit(1)
      .executeTakeFirst();
    await (heardFrom ? saveContact(tx, contact, { practice: 0 }) : deleteContact(tx, contact));
  }
}

/** Those that a merge left on real contacts. */
async function removeIdentities(tx: Tx, ids: string[]): Promise<void> {
  const removed = await tx.db
    .deleteFrom('identities')
    .where('id', 'in', ids)
    .returning('contactId')
    .execute();
  for (const { contactId } of removed) {
    const contact = await getOwned(tx, 'contacts', contactId);
    const numbers = await numbersOf(tx.db, contactId);
    const phone = numbers.find(number => number === contact.phone) ?? numbers[0] ?? null;
    await saveContact(tx, contact, { phone });
  }
}

const REMOVALS: [FlaggedTable, (tx: Tx, ids: string[]) => Promise<unknown>][] = [
  ['messages', removeMessages],
  ['calls', (tx, ids) => tx.db.deleteFrom('calls').where('id', 'in', ids).execute()],
  ['reviews', (tx, ids) => tx.db.deleteFrom('reviews').where('id', 'in', ids).execute()],
  ['contacts', removeContacts],
  ['identities', removeIdentities],
];

/** In small commits, so that the server keeps answering. If cut short, it can be run again. */
export async function clearPracticeData(ctx: Context, businessId: string): Promise<void> {
  await ctx.write(businessId, async tx => {
    await practiceClearing.announce(tx);
    await undoPracticeOptOuts(tx);
    await tx.db.deleteFrom('practiceOutbox').where('businessId', '=', businessId).execute();
  });
  for (const [table, remove] of REMOVALS) {
    for (let isDone = false; !isDone;) {
      isDone = await ctx.write(businessId, async tx => {
        const ids = await nextIds(tx, table);
        if (ids.length > 0) await remove(tx, ids);
        return ids.length < BATCH;
      });
    }
  }
  await ctx.write(businessId, tx => Promise.resolve(tx.emit('records:changed', { key: [] })));
}
