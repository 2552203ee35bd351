import { INVITE_GAP_MS } from '@home-care-crm/core/reviews/invites';
import { RESULTS_KEY } from '@home-care-crm/core/reviews/queryKeys';
import { contactDeleting, contactsMerging, identitySplit } from '../contacts/hooks';
import { statusChanged } from '../conversations/hooks';
import { retryRequested } from '../conversations/outgoing/queue';
import { practiceClearing } from '../numbers/hooks';
import type { Reaction, Tx } from '../platform/context';
import { getOwned } from '../platform/database/owned';
import { Refusal } from '../platform/errors';
import { obstacleFor, standingsOf } from './asking/standing';
import { explain, noReviewLink } from './invites/refusals';
import { queuedInvites, stopInvites } from './invites/stop';
import { askingChanged, belongsToLine, invitesChanged } from './scope';

/** Two contacts that turn out to be one person may each have been invited. */
async function stopSurplus(tx: Tx, contactId: string, isPaused: boolean): Promise<void> {
  const theirs = queuedInvites(tx).where('reviewInvites.contactId', '=', contactId);
  const first = await tx.db
    .selectFrom('reviewInvites')
    .select('id')
    .where('contactId', '=', contactId)
    .where('sentAt', '>', tx.now - INVITE_GAP_MS)
    .where(eb => eb('status', '!=', 'failed').or('failure', '=', 'maybe_sent'))
    .where(belongsToLine(tx, 'reviewInvites'))
    .orderBy('sentAt')
    .limit(1)
    .executeTakeFirst();
  if (isPaused) await stopInvites(tx, theirs);
  else if (first) await stopInvites(tx, theirs.where('reviewInvites.id', '!=', first.id));
}

export const reviewReactions: Reaction[] = [
  statusChanged.reaction(async (tx, { before, after }) => {
    if (after.origin !== 'invite') return;
    const { status, failure } = after;
    // A receipt says nothing new about when the text left.
    const isAttempt = before.status === 'queued' || status === 'queued';
    await tx.db
      .updateTable('reviewInvites')
      .set({ status, failure, ...(isAttempt && { sentAt: tx.now }) })
      .where('messageId', '=', after.id)
      .execute();
    invitesChanged(tx);
    if (isAttempt || status === 'failed') askingChanged(tx);
  }),

  retryRequested.reaction(async (tx, message) => {
    if (message.origin !== 'invite') return;
    if (!tx.business.reviewLink) throw noReviewLink();
    const { contactId } = await getOwned(tx, 'threads', message.threadId);
    const [contact] = await standingsOf(tx, [contactId]);
    const obstacle = contact && obstacleFor(tx, contact);
    if (!obstacle) return;
    throw new Refusal(409, obstacle.reason, explain(contact.name, obstacle, tx.business.timeZone));
  }),

  contactDeleting.reaction(async (tx, { id }) => {
    await stopInvites(tx, queuedInvites(tx).where('reviewInvites.contactId', '=', id));
    // One that the carrier has at this moment loses its message, and with it the answer.
    await tx.db
      .updateTable('reviewInvites')
      .set({ status: 'failed', failure: 'maybe_sent' })
      .where(eb => eb.and({ contactId: id, status: 'queued' }))
      .execute();
    // Left to the cascade, PostgreSQL would check each of the two keys while the other dangles.
    await tx.db
      .updateTable('reviewInvites')
      .set({ contactId: null, messageId: null })
      .where('contactId', '=', id)
      .execute();
    tx.emit('records:changed', { key: RESULTS_KEY });
  }),

  contactsMerging.reaction(async (tx, { kept, folded }) => {
    const { db } = tx;
    const contactId = kept.id;
    await db
      .updateTable('reviewInvites')
      .set({ contactId })
      .where('contactId', '=', folded.id)
      .execute();

    const [both, other] = await standingsOf(tx, [kept.id, folded.id]);
    if (other?.pausedFor && !both?.pausedFor) {
      await db
        .updateTable('reviewPauses')
        .set({ contactId })
        .where('contactId', '=', folded.id)
        .execute();
    }
    await stopSurplus(tx, contactId, Boolean(both?.pausedFor ?? other?.pausedFor));
  }),

  // A review that is split off was not theirs after all.
  identitySplit.reaction(async ({ db }, { to }) => {
    await db
      .updateTable('reviewInvites')
      .set({ reviewId: null })
      .where(
        'reviewId',
        'in',
        db.selectFrom('reviews').select('id').where('threadId', '=', to.threadId),
      )
      .execute();
  }),

  practiceClearing.reaction(async ({ db, businessId }) => {
    await db
      .deleteFrom('reviewInvites')
      .where(eb => eb.and({ businessId, practice: 1 }))
      .execute();
  }),
];
