import type { SelectQueryBuilder } from 'kysely';
import { advanceStatus } from '../../conversations/outgoing/status';
import type { Tx } from '../../platform/context';
import type { Tables } from '../../platform/database/db';
import type { MessageRow } from '../../platform/database/tables/conversations';
import { notFound } from '../../platform/errors';
import type { SignedInCall } from '../../platform/http/route';

const STOPS_PER_WRITE = 50;

type QueuedInvites = SelectQueryBuilder<Tables, 'reviewInvites' | 'messages', MessageRow>;

/** The texts that can still be held back: not one that the carrier has at this moment. */
export function queuedInvites({ db }: Tx): QueuedInvites {
  return db
    .selectFrom('reviewInvites')
    .innerJoin('messages', 'messages.id', 'reviewInvites.messageId')
    .selectAll('messages')
    .where('reviewInvites.status', '=', 'queued')
    .where('messages.claimedAt', 'is', null);
}

export async function stopInvites(tx: Tx, queued: QueuedInvites): Promise<number> {
  const messages = await queued.execute();
  for (const message of messages) {
    await advanceStatus(tx, message, { status: 'failed', failure: 'stopped' });
  }
  return messages.length;
}

/** From the back of the line, so that none moves up and leaves between two writes. */
export async function stopBatch(call: SignedInCall, batchId: string): Promise<number> {
  const anyOne = await call.db
    .selectFrom('reviewInvites')
    .select('businessId')
    .where('batchId', '=', batchId)
    .limit(1)
    .executeTakeFirst();
  if (anyOne?.businessId !== call.businessId) throw notFound();

  for (let stopped = 0; ;) {
    const more = await call.write(tx =>
      stopInvites(
        tx,
        queuedInvites(tx)
          .where('reviewInvites.batchId', '=', batchId)
          .orderBy('reviewInvites.sentAt', 'desc')
          .limit(STOPS_PER_WRITE),
      ),
    );
    stopped += more;
    if (more < STOPS_PER_WRITE) return stopped;
  }
}
