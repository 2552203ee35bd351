import type { Tx } from '../context';
import { toJson } from '../database/tables/values';
import { newId } from '../ids';
import type { Job } from './job';
import { jobRunner } from './runner';

interface Timing {
  runAt?: number;
  /** Replaces a job of this kind with the same key. A running job can so schedule its next run. */
  key?: string;
}

/** Writes a job in the same transaction as its cause. */
export async function scheduleJob<Payload>(
  tx: Tx,
  job: Job<Payload>,
  payload: Payload,
  { runAt = tx.now, key }: Timing = {},
): Promise<void> {
  const fresh = { id: newId(), payload: toJson<unknown>(payload), runAt, attempts: 0 };
  await tx.db
    .insertInto('jobs')
    .values({ ...fresh, businessId: tx.businessId, kind: job.kind, key: key ?? fresh.id })
    .onConflict(conflict => conflict.columns(['kind', 'key']).doUpdateSet(fresh))
    .execute();
  tx.afterCommit(() => jobRunner(tx.ctx).worker.wake());
}
