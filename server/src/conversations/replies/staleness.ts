import type { HoldReason } from '@home-care-crm/core/conversations/message';
import type { ReplyInput } from '@home-care-crm/core/conversations/messageSchemas';
import type { Actor, Tx } from '../../platform/context';

/** What happened in a thread, unseen by its author, that a reply written offline must wait for. */
export async function missedWhileOffline(
  tx: Tx,
  actor: Actor,
  threadId: string,
  { writtenAfter, sendAt }: ReplyInput,
): Promise<HoldReason | null> {
  if (!writtenAfter) return null;
  const unseen = tx.db
    .selectFrom('messages')
    .select('messages.id')
    .where('messages.threadId', '=', threadId)
    .where('createdAt', '>', Date.parse(writtenAfter))
    .where('kind', '=', 'message')
    .limit(1);

  const answer = await unseen
    .leftJoin('calls', 'calls.id', 'messages.callId')
    .where(eb =>
      eb.or([
        eb.and([
          eb.and({ origin: 'staff', callId: null, holdReason: null, sendAt: null }),
          eb('status', '!=', 'failed'),
          eb('authorId', '!=', actor.userId),
        ]),
        eb('calls.outcome', '=', 'answered').and('calls.userId', '!=', actor.userId),
      ]),
    )
    .executeTakeFirst();
  if (answer) return 'colleague_answered';
  return sendAt && (await unseen.where('origin', '=', 'contact').executeTakeFirst())
    ? 'contact_wrote'
    : null;
}
