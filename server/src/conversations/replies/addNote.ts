import { mentionsIn } from '@home-care-crm/core/conversations/mentions';
import type { NoteInput } from '@home-care-crm/core/conversations/messageSchemas';
import { raiseAlert } from '../../notifications/raiseAlert';
import type { Actor, Tx } from '../../platform/context';
import { findOwned } from '../../platform/database/owned';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { appendMessage } from '../timeline/append';
import { threadGone } from './sendReply';
import { storeWritten } from './storeWritten';

async function alertMentioned(tx: Tx, { body, threadId, authorId }: MessageRow): Promise<void> {
  if (!body.includes('@')) return;
  const staff = await tx.db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('businessId', '=', tx.businessId)
    .execute();
  const userIds = mentionsIn(body, staff)
    .flatMap(mention => mention.userIds)
    .filter(id => id !== authorId);
  if (userIds.length > 0) await raiseAlert(tx, { kind: 'mention', threadId, userIds });
}

/** A note has no channel and no transport, so the outgoing door never sees it. */
export async function addNote(
  tx: Tx,
  actor: Actor,
  threadId: string,
  input: NoteInput,
): Promise<MessageRow> {
  if (!(await findOwned(tx, 'threads', threadId))) throw threadGone();
  const note = await storeWritten(tx, actor, input, written =>
    appendMessage(tx, { ...written, kind: 'note', threadId }),
  );
  await alertMentioned(tx, note);
  return note;
}
