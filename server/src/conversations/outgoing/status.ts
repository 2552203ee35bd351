import type { FailureCode } from '@home-care-crm/core/conversations/failures';
import type { MessageStatus } from '@home-care-crm/core/conversations/message';
import type { Tx } from '../../platform/context';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { statusChanged } from '../hooks';
import { storeMessageChange } from '../timeline/append';
import { flagUnsent } from './holds';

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
  if (status === 'failed' && after.origin === 'staff') await flagUnsent(tx, after);
  return after;
}
