import { REFUSED_ENDING } from '@home-care-crm/core/practice/schemas';
import { advanceStatus } from '../../conversations/outgoing/status';
import type { Transport } from '../../platform/context';
import { findOwned } from '../../platform/database/owned';
import type { Job } from '../../platform/jobs/job';
import { scheduleJob } from '../../platform/jobs/schedule';

const RECEIPT_DELAY_MS = 400;

export const practiceReceipt: Job<{ messageId: string }> = {
  kind: 'practice-receipt',
  run: (ctx, { messageId }, { businessId }) =>
    ctx.write(businessId, async tx => {
      const message = await findOwned(tx, 'messages', messageId);
      if (message) await advanceStatus(tx, message, { status: 'delivered' });
    }),
};

/** A simulated carrier: what it is handed lands in the practice outbox and nowhere else. */
export const practiceTransport: Transport = {
  name: 'practice',
  repeatable: true,
  carriesFiles: false,
  async send(ctx, { id, businessId, phone, identityId, channel, body }) {
    if (phone?.endsWith(REFUSED_ENDING)) return { status: 'failed', failure: 'cannot_receive' };
    await ctx.write(businessId, async tx => {
      const to = phone ?? (await findOwned(tx, 'identities', identityId ?? ''))?.displayName ?? '';
      await tx.db
        .insertInto('practiceOutbox')
        .values({ id, businessId, to, channel: channel ?? 'sms', body, sentAt: tx.now })
        .onConflict(conflict => conflict.column('id').doNothing())
        .execute();
      const runAt = tx.now + RECEIPT_DELAY_MS;
      await scheduleJob(tx, practiceReceipt, { messageId: id }, { runAt });
      tx.emit('records:changed', { key: ['practice'] });
    });
    return { status: 'sent' };
  },
};
