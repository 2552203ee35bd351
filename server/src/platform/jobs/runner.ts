import { HOUR, SECOND } from '../clock';
import { perServer, type Context } from '../context';
import type { JobRow } from '../database/tables/platform';
import { fromJson } from '../database/tables/values';
import { CLAIM_MS, Worker } from '../worker';
import type { Job } from './job';

const MOST_AT_ONCE = 64;
const MOST_ATTEMPTS = 20;

const backoffMs = (attempts: number): number => Math.min(SECOND * 2 ** (attempts - 1), HOUR);

class JobRunner {
  readonly worker: Worker;
  private readonly kinds = new Map<string, Job>();
  /** The end of each running job's claim. */
  private readonly claims = new Map<string, number>();

  constructor(private readonly ctx: Context) {
    this.worker = new Worker('Running jobs', ctx.log, () => this.round());
  }

  start(jobs: Job[]): () => Promise<void> {
    for (const job of jobs) this.kinds.set(job.kind, job);
    return this.worker.start();
  }

  private async round(): Promise<number> {
    const { db, clock } = this.ctx;
    await this.renewClaims();
    const next = await db.selectFrom('jobs').select('runAt').orderBy('runAt').limit(1).execute();
    const restMs = (next[0]?.runAt ?? Infinity) - clock.now();
    if (restMs > 0) return restMs;
    if (this.claims.size >= MOST_AT_ONCE) return Infinity;
    for (const row of await this.claimDue()) {
      if (!this.claims.has(row.id)) this.worker.carry(this.run(row));
    }
    return 0;
  }

  private async renewClaims(): Promise<void> {
    const runAt = this.ctx.clock.now() + CLAIM_MS;
    const ids = [...this.claims].filter(([, end]) => runAt - end >= SECOND).map(([id]) => id);
    if (ids.length === 0) return;
    for (const id of ids) this.claims.set(id, runAt);
    await this.ctx.db.updateTable('jobs').set({ runAt }).where('id', 'in', ids).execute();
  }

  private claimDue(): Promise<JobRow[]> {
    const { db, clock, engine } = this.ctx;
    const due = db
      .selectFrom('jobs')
      .select('id')
      .where('runAt', '<=', clock.now())
      .orderBy('runAt')
      .limit(MOST_AT_ONCE - this.claims.size)
      .$if(engine.locksRows, query => query.forUpdate().skipLocked());
    return db
      .updateTable('jobs')
      .set(eb => ({ runAt: clock.now() + CLAIM_MS, attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', due)
      .returningAll()
      .execute();
  }

  private async run(row: JobRow): Promise<void> {
    const { ctx } = this;
    this.claims.set(row.id, row.runAt);
    let retry = false;
    try {
      await this.kinds.get(row.kind)?.run(ctx, fromJson(row.payload) as never, row);
    } catch (err) {
      retry = row.attempts < MOST_ATTEMPTS;
      ctx.log.warn({ err, kind: row.kind, retry }, 'A job failed');
    }
    const runAt = ctx.clock.now() + backoffMs(row.attempts);
    // Through the business's writes, so that jobs which end together share a commit.
    await ctx
      .write(row.businessId, async ({ db }) => {
        if (retry) await db.updateTable('jobs').set({ runAt }).where('id', '=', row.id).execute();
        else await db.deleteFrom('jobs').where('id', '=', row.id).execute();
      })
      .finally(() => this.claims.delete(row.id));
  }
}

export const jobRunner = perServer(ctx => new JobRunner(ctx));
