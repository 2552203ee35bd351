import { rebuildThread } from '../../conversations/inbox/threadEffects';
import { ALL_READ } from '../../conversations/inbox/threadStore';
import { appendEvent, type Author } from '../../conversations/timeline/append';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { ContactRow, IdentityRow } from '../../platform/database/tables/contacts';
import type { ThreadRow } from '../../platform/database/tables/conversations';
import { flag } from '../../platform/database/tables/values';
import { notFound, Refusal } from '../../platform/errors';
import { identitySplit } from '../hooks';
import { identitiesOf } from '../identities';
import { createContact, saveContact } from '../store';
import { dismissMatch } from './matches';

async function getSplittable(tx: Tx, contactId: string, identityId: string): Promise<IdentityRow> {
  const identities = await identitiesOf(tx.db, contactId);
  const identity = identities.find(({ id }) => id === identityId);
  if (!identity) throw notFound();
  if (identity.kind !== 'phone' && identities.length > 1) return identity;
  throw new Refusal(409, 'cannot_split', {
    en: 'Only a chat, social or review account can be split off, and not a contact’s only one.',
    es: 'Solo se puede separar una cuenta de chat, red social o reseñas, y no si es la única.',
  });
}

async function moveMessages(tx: Tx, from: string, to: string, identityId: string): Promise<void> {
  await tx.db
    .updateTable('messages')
    .set({ threadId: to })
    .where(eb => eb.and({ threadId: from, identityId }))
    .execute();
  await tx.db
    .updateTable('reviews')
    .set({ threadId: to })
    .where('id', 'in', tx.db.selectFrom('messages').select('reviewId').where('threadId', '=', to))
    .execute();
}

/** Each side's share of what was unread, or had failed, in the thread that they were. */
async function shareOf(tx: Tx, whole: ThreadRow, threadId: string): Promise<Partial<ThreadRow>> {
  const messages = tx.db
    .selectFrom('messages')
    .select('createdAt')
    .where(eb => eb.and({ threadId, kind: 'message' }));
  const unread = await messages
    .where('origin', '=', 'contact')
    .where('createdAt', '>=', whole.unreadSince ?? 0)
    .orderBy('createdAt', 'desc')
    .limit(whole.unreadCount)
    .execute();
  const failed = await messages
    .where(eb => eb.and({ origin: 'staff', status: 'failed' }))
    .limit(whole.hasFailure)
    .execute();
  const oldest = unread.at(-1);
  return {
    ...(oldest ? { unreadCount: unread.length, unreadSince: oldest.createdAt } : ALL_READ),
    hasFailure: flag(failed.length > 0),
    status: whole.status,
  };
}

/** Gives a wrongly attached account, and the messages to and from it, a contact of its own. */
export async function splitIdentity(
  tx: Tx,
  from: ContactRow,
  identityId: string,
  author: Author,
): Promise<ContactRow> {
  const { displayName, sourceName, practice } = await getSplittable(tx, from.id, identityId);
  const name = displayName ?? sourceName ?? undefined;
  const to = await createContact(tx, { name, practice: practice === 1, identities: [] });
  await tx.db
    .updateTable('identities')
    .set({ contactId: to.id })
    .where('id', '=', identityId)
    .execute();
  await moveMessages(tx, from.threadId, to.threadId, identityId);
  await identitySplit.announce(tx, { from, to, identityId });
  await dismissMatch(tx, from.id, to.id);

  const whole = await getOwned(tx, 'threads', from.threadId);
  for (const [{ threadId }, other] of [
    [from, to],
    [to, from],
  ] as const) {
    const thread = await getOwned(tx, 'threads', threadId);
    await rebuildThread(tx, thread, await shareOf(tx, whole, threadId));
    await appendEvent(tx, threadId, { type: 'split', otherName: other.name }, author, practice);
  }
  await saveContact(tx, from, {});
  tx.emit('records:changed', { key: [] });
  return to;
}
