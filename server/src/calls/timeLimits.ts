import { RING_SECONDS } from '@home-care-crm/core/calls/rules';
import { HOUR, MINUTE, SECOND } from '../platform/clock';
import type { Tx } from '../platform/context';
import { findOwned } from '../platform/database/owned';
import type { CallRow } from '../platform/database/tables/calls';
import type { Job } from '../platform/jobs/job';
import { scheduleJob } from '../platform/jobs/schedule';
import { lineFor } from './lines';
import { endCall, isRinging } from './outcomes';

/** Long enough for an older client to reach the phone, or for their voicemail to pick up. */
const RING_OUT_MS = MINUTE;
/** A practice call has no sound whose loss would show that everyone has left it. */
const LONGEST_PRACTICE_MS = HOUR;

export const stopRinging: Job<{ id: string }> = {
  kind: 'stop-ringing',
  async run(ctx, { id }, { businessId }) {
    const unanswered = await ctx.write(businessId, async tx => {
      const call = await findOwned(tx, 'calls', id);
      if (call && isRinging(call)) return endCall(tx, call);
      if (call?.practice && call.endedAt === null) {
        await scheduleJob(tx, endPractice, { id }, { runAt: tx.now + LONGEST_PRACTICE_MS });
      }
      return null;
    });
    if (!unanswered) return;
    const line = lineFor(ctx, unanswered);
    await (unanswered.direction === 'in' ? line.release(id, businessId) : line.hangUp(id));
  },
};

export const endPractice: Job<{ id: string }> = {
  kind: 'end-practice-call',
  run: (ctx, { id }, { businessId }) =>
    ctx.write(businessId, async tx => {
      const call = await findOwned(tx, 'calls', id);
      if (call) await endCall(tx, call);
    }),
};

export function limitRinging(tx: Tx, { id, practice, direction }: CallRow): Promise<void> {
  const ringMs = direction === 'out' && !practice ? RING_OUT_MS : RING_SECONDS * SECOND;
  return scheduleJob(tx, stopRinging, { id }, { runAt: tx.now + ringMs });
}
