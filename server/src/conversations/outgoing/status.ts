import type { FailureCode } from '@home-care-crm/core/conversations/failures';
import type { MessageStatus } from '@home-care-crm/core/conversations/message';
import type { Tx } from '../../platform/context';
import { getOwned } from '../../platform/database/owned';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { statusChanged } from '../hooks';
import { withdrawAnswer } from '../inbox/needsReply';
import { saveThread } from '../inbox/threadStore';
import { storeMessageChange } from '../timeline/append';

export type Progress =
  | { status: 'sent' | 'delivered'; externalId?: string }
  | { status: 'failed'; failure: FailureCode };

const ALLOWED_FROM: Record<Progress['status'], MessageStatus[]> = {
  sent: ['queued'],
  failed: ['queued', 'sent'],
  // A receipt settles a doubt: "may have been sent" can still become delivered.
  delivered: ['queued', 'sent', 'failed'],
};

/** The one place where a status changes. */
export async function storeStatus(
  tx: Tx,
  before: MessageRow,
  change: Partial<MessageRow> & Pick<MessageRow, 'status'>,
): Promise<MessageRow> {
  const after = await storeMessageChange(tx, before, { claimedAt: null, failure: null, ...change });
  const { id, threadId, status, failure, version } = after;
  tx.emit('message:status', { id, threadId, status, failure, version });
  await statusChanged.announce(tx, { before, after });
  return after;
}

async function showFailure(tx: Tx, reply: MessageRow): Promise<void> {
  const thread = await getOwned(tx, 'threads', reply.threadId);
  const waitingSince = await withdrawAnswer(tx, thread.id, reply.id);
  await saveThread(tx, thread, { waitingSince, hasFailure: 1, status: 'open', snoozedUntil: null });
}

/** Moves a status forwards. A report that comes late or twice changes nothing. */
export async function advanceStatus(
  tx: Tx,
  message: MessageRow,
  progress: Progress,
): Promise<MessageRow> {
  const isSurelyFailed = message.status === 'failed' && message.failure !== 'maybe_sent';
  if (isSurelyFailed || !ALLOWED_FROM[progress.status].includes(message.status)) return message;
  const outcome =
    progress.status === 'failed'
      ? { failure: progress.failure }
      : { externalId: progress.externalId ?? message.externalId };
  const { status } = progress;
  const after = await storeStatus(tx, message, {
    status,
    dueAt: null,
    holdReason: null,
    ...outcome,
  });
  if (status === 'failed' && after.origin === 'staff') await showFailure(tx, after);
  return after;
}
