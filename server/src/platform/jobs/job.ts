import type { Context } from '../context';
import type { JobRow } from '../database/tables/platform';

/** Runs at least once, outside any transaction, so it must be safe to repeat. */
export interface Job<Payload = never> {
  kind: string;
  run(ctx: Context, payload: Payload, job: Pick<JobRow, 'businessId' | 'attempts'>): Promise<void>;
}
